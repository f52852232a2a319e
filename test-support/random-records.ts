// Any records that the app can store, with awkward text and amounts up to the limits.
import fc from "fast-check";

import { addDays } from "@/lib/services/calendar";
import { BUILT_IN_CATEGORIES } from "@/lib/services/records/defaults";
import { LIMITS } from "@/lib/services/records/limits";

const record = (shape) => fc.record(shape, { noNullPrototype: true });
const one = fc.constantFrom;
const cents = fc.nat(LIMITS.dollars * 100);
const yearly = fc.nat(LIMITS.yearlyDollars * 100);
const hundredths = (max) => fc.nat(max * 100).map((n) => n / 100);
const text = fc.oneof(fc.string({ unit: "binary" }), one("", '"; DROP TABLE sealed; --', "a\r\nb\\", "\ud83d"));
const date = fc.nat(900).map((days) => addDays("2024-12-01", days));
const withholding = record({ federal: cents, state: cents, local: cents });
const platformId = one("a", "__proto__", "null");

export const anyEntry = fc.oneof(
  record({ kind: one("earning"), date, platformId, amount: cents, tips: cents, hours: hundredths(24), note: text }),
  record({
    kind: one("expense"),
    date,
    platformId: fc.option(platformId),
    categoryId: one("tolls", "own"),
    amount: cents,
    note: text,
  }),
  ...[
    { miles: hundredths(LIMITS.milesPerTrip) },
    { miles: hundredths(LIMITS.milesPerMonth), isMonthlyTotal: one(true) },
  ].map((own) =>
    record({
      kind: one("trip"),
      date,
      platformId: fc.option(platformId),
      purpose: fc.option(text),
      startLocation: fc.option(text),
      endLocation: fc.option(text),
      ...own,
    }),
  ),
);

const profile = (taxYear, state, locality) =>
  record({
    taxYear: one(taxYear),
    state: one(state),
    locality,
    localRatePercent: fc.option(hundredths(LIMITS.localRatePercent)),
    filingStatus: one("S", "MFJ", "HOH", "MFS"),
    spouseIncome: yearly,
    spouseWithholding: fc.option(withholding),
    priorYearTax: fc.option(yearly),
    priorYearAGI: fc.option(yearly),
    claimQbi: fc.boolean(),
    claimTips: fc.boolean(),
    earlierIncomeAnswered: fc.boolean(),
    totalMiles: fc.option(hundredths(99_000)),
  });

const job = record({
  payPerPeriod: cents,
  periodsPerYear: one(52, 26, 24, 12),
  withheldToDate: withholding,
  asOf: date,
  payToDate: fc.option(cents),
  hasEnded: fc.boolean(),
});

const payment = record({
  taxYear: one(2025, 2026),
  quarter: one(1, 2, 3, 4),
  jurisdiction: one("federal", "state", "local"),
  amount: cents,
  paidOn: date,
});

const withIds = (lists) => lists.map((list) => list.map((item, i) => ({ ...item, id: `${i}` })));

export const anySetup = record({
  activeTaxYear: one(2025, 2026, 2027),
  profiles: withIds(
    fc.tuple(profile(2025, "MD", one("Baltimore City")), profile(2026, "PA", one("Philadelphia", null))),
  ),
  w2Jobs: withIds(fc.array(job, { maxLength: 1 })),
  platforms: text.map((name) =>
    ["a", "__proto__", "null"].map((id) => ({ id, name: id + name, createdAt: "2025-01-01T12:00:00.000Z" })),
  ),
  categories: one([...BUILT_IN_CATEGORIES, { id: "own", name: "Own", scheduleCLine: "27b", isCustom: true }]),
  payments: withIds(fc.array(payment)),
  reminders: record({
    enabled: fc.boolean(),
    time: one("00:00", "23:59"),
    showAmounts: fc.boolean(),
    nudgeAfterMissed: fc.boolean(),
  }),
});

export const anyRecords = record({
  setup: anySetup,
  entries: withIds(fc.array(anyEntry, { maxLength: 40, size: "max" })),
});
