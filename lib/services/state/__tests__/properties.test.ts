import fc from "fast-check";

import { FILING_STATUSES, STATE_CODES } from "@/data/schema/common";
import { tableFor } from "@/data/tables";
import { explanationFaults, reachableFrom } from "@/test-support/explanations";
import { PROFILE_DEFAULTS } from "@/lib/services/records/defaults";

import { federalReturn } from "../../federal/federal-return";
import { selfEmploymentTax } from "../../federal/self-employment";
import { NO_GIG_INCOME } from "../../income-tax/filer";
import { sum } from "../../money";
import { cite } from "../../steps/calculation";
import { money } from "../../steps/figure";
import { stateAndLocalRules } from "../state-and-local";

const YEARS = [2025, 2026, 2027, 2028];

const PLACES = [
  ...STATE_CODES.map((state) => [state, null]),
  ["MD", "Montgomery County"],
  ["MD", "Anne Arundel County"],
  ["MD", "Frederick County"],
  ["IN", "Marion County"],
  ["NY", "New York City"],
  ["NY", "Yonkers"],
  ["PA", "Philadelphia"],
  ["PA", "700102"],
];

/** Cents, spread over the ranges where different rules bite. */
const income = fc
  .tuple(fc.constantFrom(20, 3_000, 30_000, 60_000, 160_000, 400_000, 2_000_000), fc.noBias(fc.nat(1e6)))
  .map(([top, share]) => Math.round((top * share) / 1e4));
const incomeOrNone = fc.oneof(fc.constant(0), income);

const household = fc.record({
  pay: income,
  tips: incomeOrNone,
  costs: fc.oneof({ arbitrary: fc.constant(0), weight: 3 }, income),
  wages: incomeOrNone,
  spouseWages: income,
  yearEnded: fc.boolean(),
  claimQbi: fc.boolean(),
  claimTips: fc.boolean(),
  localRatePercent: fc.constantFrom(null, null, null, null, 0, 1.375),
});

function taxesOf(taxYear, { pay, tips, costs, wages, spouseWages, yearEnded, ...profile }) {
  const filer = {
    taxYear,
    table: tableFor(taxYear),
    yearEnded,
    profile: { ...PROFILE_DEFAULTS, taxYear, ...profile },
    wages: money(wages, "wages"),
    spouseWages: money(profile.filingStatus === "MFJ" ? spouseWages : 0, "spouse's wages"),
  };
  const profit = money(pay + tips - costs, "net profit");
  const seTax = selfEmploymentTax(filer, profit);
  const gig = {
    ...NO_GIG_INCOME,
    gross: money(pay + tips, "gross"),
    tips: money(tips, "tips"),
    profit,
    seEarnings: seTax.earnings,
    seTax: cite(seTax),
  };
  const { wageTaxes, gigTax } = stateAndLocalRules(filer, federalReturn(filer, NO_GIG_INCOME));
  return { profit, wageTaxes, ...gigTax(federalReturn(filer, gig)) };
}

function faultsOf({ profit, state, local, localParts, wageTaxes }) {
  const taxes = [state, local, ...wageTaxes.map(({ tax }) => tax)];
  const parts = localParts.map(({ amount }) => amount.value);
  const amounts = [...taxes.map(({ result }) => result.value), ...parts];
  const gauges = [...state.steps, ...local.steps].flatMap(({ gauge }) => gauge ?? []);
  return [
    ...reachableFrom(taxes).flatMap(explanationFaults),
    !amounts.every((cents) => Number.isInteger(cents) && cents >= 0) && `not whole cents from $0 up: ${amounts}`,
    sum(parts) !== local.result.value && "the local parts do not add up",
    profit.value <= 0 && state.result.value + local.result.value > 0 && "a loss is taxed",
    [state, local].some(({ result, steps }) => result.value > 0 && !steps.some((step) => step.equation)) &&
      "a tax shows no arithmetic",
    gauges.some(({ fromWages, taxable }) => fromWages > taxable) && "wages overfill a gauge",
  ].filter(Boolean);
}

test.each(PLACES)("%s %s: every tax is sound and explains itself, in each year and status", (state, locality) => {
  const seed = PLACES.findIndex((place) => place[0] === state && place[1] === locality);
  fc.assert(
    fc.property(fc.infiniteStream(household), (households) => {
      for (const taxYear of YEARS) {
        for (const filingStatus of FILING_STATUSES) {
          const facts = { ...households.next().value, state, locality, filingStatus };
          expect({ taxYear, facts, faults: faultsOf(taxesOf(taxYear, facts)) }).toEqual({ taxYear, facts, faults: [] });
        }
      }
    }),
    { seed, numRuns: 6 },
  );
});
