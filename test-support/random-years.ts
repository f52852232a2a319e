// Random descriptions for `makeRecords`, over every state, status and year.
import fc from "fast-check";

import { FILING_STATUSES, STATE_CODES } from "@/data/schema/common";
import { addDays } from "@/lib/services/calendar";

const LOCALITIES = {
  MD: ["Anne Arundel County", "Frederick County", "Montgomery County"],
  NY: [null, "New York City", "Yonkers"],
  PA: [null, "010201", "700102", "Philadelphia"],
  IN: [null, "Marion County"],
};

/** Mostly ordinary sizes, with some tiny and some huge. */
const dollarsUpTo = (max) =>
  fc
    .tuple(fc.constantFrom(0.001, 0.02, 0.1, 0.1, 0.3, 1), fc.noBias(fc.nat(max * 100)))
    .map(([scale, cents]) => Math.round(cents * scale) / 100);

export function yearsIn(state, filingStatus, year) {
  const day = fc.noBias(fc.nat(364)).map((offset) => addDays(`${year}-01-01`, offset));
  const platform = fc.constantFrom("rides", "food", "shop");
  const rows = (...columns) => fc.array(fc.tuple(day, ...columns), { maxLength: 4, size: "max" });
  const description = fc.record({
    year: fc.constant(year),
    profile: fc.record({
      state: fc.constant(state),
      filingStatus: fc.constant(filingStatus),
      locality: fc.constantFrom(...(LOCALITIES[state] ?? [null])),
      localRatePercent: fc.constantFrom(null, null, null, 1.25),
      spouseIncome: dollarsUpTo(400_000).map((amount) => Math.round(amount) * 100),
      claimQbi: fc.boolean(),
      claimTips: fc.boolean(),
    }),
    earnings: rows(dollarsUpTo(300_000), dollarsUpTo(30_000), fc.constantFrom(0, 0.25, 7.5), platform),
    expenses: rows(dollarsUpTo(10_000), fc.option(platform)),
    trips: rows(dollarsUpTo(2000), fc.option(platform)),
    payments: rows(dollarsUpTo(20_000), fc.constantFrom(1, 2, 3, 4), fc.constantFrom("federal", "state", "local")),
    job: fc.option(
      fc.record({
        pay: dollarsUpTo(15_000),
        periods: fc.constantFrom(52, 26, 24, 12),
        asOf: day,
        federal: dollarsUpTo(40_000),
        state: dollarsUpTo(10_000),
        local: dollarsUpTo(4000),
        payToDate: fc.option(dollarsUpTo(200_000), { freq: 2 }),
        hasEnded: fc.boolean(),
      }),
      { freq: 2 },
    ),
  });
  return fc.record({
    description,
    today: fc.noBias(fc.nat(480)).map((offset) => addDays(`${year - 1}-12-20`, offset)),
  });
}

/** 2028 stands for any year that has no table. */
export const YEARS = [2025, 2026, 2027, 2028];

export const anyYear = fc
  .tuple(
    fc.noBias(fc.constantFrom(...STATE_CODES, ...Object.keys(LOCALITIES))),
    fc.constantFrom(...FILING_STATUSES),
    fc.constantFrom(...YEARS),
  )
  .chain((household) => yearsIn(...household));
