// The file's records, and how each becomes the app's own. A field with a default is optional in the file.
import { z } from "zod";

import { FILING_STATUSES, STATE_CODES, STATE_NAMES } from "@/data/schema/common";
import { FIRST_TAX_YEAR } from "@/data/tables";
import { findLocality, localityRule } from "@/lib/services/local/places";
import { DEFAULT_REMINDERS } from "@/lib/services/records/defaults";
import type { Earning, Expense, Trip } from "@/lib/services/records/entries";
import { LIMITS } from "@/lib/services/records/limits";
import { GOVERNMENTS, PAY_FREQUENCIES, type Profile, type W2Job } from "@/lib/services/records/setup";

import { day, flag, id, instant, list, money, name, note, oneOf, quantity, record, year } from "./fields";
import { THEMES } from "./format";

const amount = money();
const yearly = money(LIMITS.yearlyDollars);

const profile = record({
  id,
  taxYear: year(),
  state: oneOf(STATE_CODES, 'a state code like "TX"'),
  locality: z.string("a place or null").nullable(),
  localRatePercent: quantity(LIMITS.localRatePercent).nullable().default(null),
  filingStatus: oneOf(FILING_STATUSES),
  spouseIncome: yearly,
  spouseWithholding: record({ federal: amount, state: amount, local: amount }).nullable().default(null),
  priorYearTax: yearly.nullable(),
  priorYearAGI: yearly.nullable(),
  claimQbi: flag.default(false),
  claimTips: flag.default(false),
  earlierIncomeAnswered: flag.default(false),
  totalMiles: quantity(12 * LIMITS.milesPerMonth)
    .nullable()
    .default(null),
}).transform((own, context): Profile => {
  const rule = localityRule(own.state);
  if (own.locality === null && rule !== "required") return own;
  const place = own.locality === null ? undefined : findLocality(own.state, own.locality);
  if (place) return { ...own, locality: place.value };
  const state = STATE_NAMES[own.state];
  const message = rule === "none" ? `null for ${state}` : `a locality in ${state} that this app knows`;
  context.addIssue({ code: "custom", path: ["locality"], message });
  return z.NEVER;
});

const job = record({
  id,
  payPerPeriod: amount,
  periodsPerYear: oneOf(PAY_FREQUENCIES),
  fedWithheldYTD: amount,
  stateWithheldYTD: amount,
  localWithheldYTD: amount,
  asOf: day,
  payToDate: yearly.nullable().default(null),
  hasEnded: flag.default(false),
}).transform(({ fedWithheldYTD: federal, stateWithheldYTD: state, localWithheldYTD: local, ...rest }): W2Job => ({
  ...rest,
  withheldToDate: { federal, state, local },
}));

const SCHEDULE_C_LINE = 'a Schedule C line like "22" or "27a"';
const CLOCK_TIME = 'a time of day like "09:00"';
const APP_VERSION = 'a version like "1.2.0"';

const reminders = record({
  enabled: flag.default(DEFAULT_REMINDERS.enabled),
  time: z.iso.time({ precision: z.TimePrecision.Minute, error: CLOCK_TIME }).default(DEFAULT_REMINDERS.time),
  showAmounts: flag.default(DEFAULT_REMINDERS.showAmounts),
  nudgeAfterMissed: flag.default(DEFAULT_REMINDERS.nudgeAfterMissed),
});

export const writerVersion = z.string(APP_VERSION).regex(/^\d+\.\d+\.\d+([-+][\w.+-]{1,30})?$/, APP_VERSION);

/** Entries are left as they are here, to be checked a slice at a time. */
export const fileSchema = record({
  exportedAt: instant,
  activeTaxYear: year(FIRST_TAX_YEAR),
  settings: record({ theme: oneOf(THEMES).optional(), reminders: reminders.prefault({}) }).prefault({}),
  profiles: list(profile).min(1, "a list of at least one profile"),
  platforms: list(record({ id, name, createdAt: instant })),
  categories: list(
    record({
      id,
      name,
      scheduleCLine: z.string(SCHEDULE_C_LINE).regex(/^\d{1,2}[a-z]?$/, SCHEDULE_C_LINE),
      isCustom: flag,
    }),
  ),
  w2Jobs: list(job),
  payments: list(
    record({
      id,
      taxYear: year(),
      quarter: oneOf([1, 2, 3, 4]),
      jurisdiction: oneOf(GOVERNMENTS),
      amount,
      paidOn: day,
    }),
  ),
  earnings: list(z.unknown()),
  expenses: list(z.unknown()),
  trips: list(z.unknown()),
});

type EntrySchemas = { earning: z.ZodType<Earning>; expense: z.ZodType<Expense>; trip: z.ZodType<Trip> };

function entrySchemas(maxHours: number, maxMiles: number): EntrySchemas {
  const shared = { id, date: day, isMonthlyTotal: flag.optional() };
  const place = note.nullable();
  return {
    earning: record({ ...shared, platformId: id, amount, tips: amount, hours: quantity(maxHours), note }).transform(
      (row) => ({ kind: "earning", ...row }),
    ),
    expense: record({ ...shared, categoryId: id, platformId: id.nullable(), amount, note }).transform((row) => ({
      kind: "expense",
      ...row,
    })),
    trip: record({
      ...shared,
      miles: quantity(maxMiles),
      platformId: id.nullable(),
      purpose: place,
      startLocation: place,
      endLocation: place,
    }).transform((row) => ({ kind: "trip", ...row })),
  };
}

export const LOGGED_ENTRY = entrySchemas(LIMITS.hoursPerEntry, LIMITS.milesPerTrip);
export const MONTHLY_TOTAL = entrySchemas(31 * LIMITS.hoursPerEntry, LIMITS.milesPerMonth);
