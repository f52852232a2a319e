import type { FilingStatus, StateCode } from "@/data/schema/common";

import type { Day } from "../calendar";
import type { Cents } from "../money";

/** Who collects a tax. Local tax that the state collects counts as `state`. */
export type Government = "federal" | "state" | "local";

export const GOVERNMENTS: readonly Government[] = ["federal", "state", "local"];

export type Quarter = 1 | 2 | 3 | 4;

/** Income tax withheld, by the line of the pay stub that shows it. */
export type Withholding = Record<Government, Cents>;

/** There is one profile for each tax year. */
export interface Profile {
  id: string;
  taxYear: number;
  state: StateCode;
  /** A plain name such as "Montgomery County" or, in Pennsylvania outside Philadelphia, a PSD code. */
  locality: string | null;
  localRatePercent: number | null;
  filingStatus: FilingStatus;
  /** The spouse's wages and withholding for the whole year. They count on a joint return only. */
  spouseIncome: Cents;
  spouseWithholding: Withholding | null;
  priorYearTax: Cents | null;
  priorYearAGI: Cents | null;
  claimQbi: boolean;
  claimTips: boolean;
  /** The user has said whether there was gig income before the year's first entry. */
  earlierIncomeAnswered: boolean;
  /** Every mile the car was driven in the year, for Schedule C Part IV. */
  totalMiles: number | null;
}

export const PAY_FREQUENCIES = [52, 26, 24, 12] as const;
export type PayFrequency = (typeof PAY_FREQUENCIES)[number];

/** There is at most one job for each tax year, the year of `asOf`. */
export interface W2Job {
  id: string;
  payPerPeriod: Cents;
  periodsPerYear: PayFrequency;
  withheldToDate: Withholding;
  /** The pay date on the stub. */
  asOf: Day;
  payToDate: Cents | null;
  hasEnded: boolean;
}

export interface Platform {
  id: string;
  name: string;
  /** An ISO instant. */
  createdAt: string;
}

export interface Category {
  id: string;
  name: string;
  scheduleCLine: string;
  isCustom: boolean;
}

export interface Payment {
  id: string;
  taxYear: number;
  /** A label only: payments cover the oldest installment first. */
  quarter: Quarter;
  jurisdiction: Government;
  amount: Cents;
  paidOn: Day;
}

export interface ReminderSettings {
  enabled: boolean;
  /** Local time as `HH:MM`. */
  time: string;
  showAmounts: boolean;
  nudgeAfterMissed: boolean;
}

/** All of the user's records except entries. It has no profile until onboarding is done. */
export interface Setup {
  activeTaxYear: number;
  profiles: Profile[];
  w2Jobs: W2Job[];
  platforms: Platform[];
  categories: Category[];
  payments: Payment[];
  reminders: ReminderSettings;
}

/** The list with `record` in place of the one that has its id, or added at the end. */
export function upsert<T extends { id: string }>(list: readonly T[], record: T): T[] {
  return list.some(({ id }) => id === record.id)
    ? list.map((item) => (item.id === record.id ? record : item))
    : [...list, record];
}
