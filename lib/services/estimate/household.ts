import { tableFor } from "@/data/tables";

import { lastDayOfYear } from "../calendar";
import { type FederalReturn, federalReturn } from "../federal/federal-return";
import { type Filer, NO_GIG_INCOME } from "../income-tax/filer";
import type { Government } from "../records/setup";
import type { YearRecords } from "../records/years";
import { type StateAndLocalRules, stateAndLocalRules } from "../state/state-and-local";
import { money } from "../steps/figure";
import { type ExcessWithholding, excessWithholding, type WageTax } from "../w2/excess";
import { yearWages } from "../w2/wages";

/** All that does not depend on gig income, worked out once for any number of estimates. */
export interface Household {
  filer: Filer;
  withoutGig: FederalReturn;
  stateAndLocal: StateAndLocalRules;
  /** The whole year's excess withholding. */
  excess: Record<Government, ExcessWithholding>;
}

export function householdOf(records: YearRecords): Household {
  const { taxYear, today, profile, job } = records;
  const filer: Filer = {
    taxYear,
    table: tableFor(taxYear),
    yearEnded: today > lastDayOfYear(taxYear),
    profile,
    wages: yearWages(job, taxYear),
    spouseWages: money(profile.filingStatus === "MFJ" ? profile.spouseIncome : 0, "spouse's wages"),
  };
  const withoutGig = federalReturn(filer, NO_GIG_INCOME);
  const stateAndLocal = stateAndLocalRules(filer, withoutGig);
  const wageTaxes: WageTax[] = [
    { stubLine: "federal", collector: "federal", tax: withoutGig },
    ...stateAndLocal.wageTaxes,
  ];
  const excessFor = (government: Government): ExcessWithholding => excessWithholding(records, government, wageTaxes);
  return {
    filer,
    withoutGig,
    stateAndLocal,
    excess: { federal: excessFor("federal"), state: excessFor("state"), local: excessFor("local") },
  };
}
