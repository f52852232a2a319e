import type { Day } from "../calendar";
import { type Profit, profitOf } from "../profit/profit";
import { project, type Projection } from "../profit/projection";
import type { YearRecords } from "../records/years";
import { type GigTaxes, gigTaxes } from "./gig-taxes";
import { type Household, householdOf } from "./household";

/** A projected year and the gig taxes on it. */
export interface Outlook extends Projection {
  taxes: GigTaxes;
}

/** One year's profit and taxes, which the set-aside, the installments and the tools all build on. */
export interface Basis {
  records: YearRecords;
  household: Household;
  profit: Profit;
  /** On the profit logged so far. */
  taxes: GigTaxes;
  /** As of today. */
  outlook: Outlook;
}

/** The year as projected from `asOf`, which is today or an earlier day. */
export function outlookAsOf({ records, household, profit, taxes }: Omit<Basis, "outlook">, asOf: Day): Outlook {
  const { calculation, activity, isScaled } = project(records, profit, asOf);
  return {
    calculation,
    activity,
    isScaled,
    taxes: activity === profit.activity ? taxes : gigTaxes(household, activity),
  };
}

export function basisOf(records: YearRecords): Basis {
  const household = householdOf(records);
  const profit = profitOf(records);
  const actual = { records, household, profit, taxes: gigTaxes(household, profit.activity) };
  return { ...actual, outlook: outlookAsOf(actual, records.today) };
}
