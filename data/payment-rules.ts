// When each government wants estimated tax, and the balance below which it wants none.
// Federal: 26 U.S.C. 6654. California, Delaware and Hawaii: their estimated-tax instructions, read second-hand.
// Other states: published surveys of the 2026 state forms. Local: the collectors' own pages, read second-hand.
import type { FilingStatus, StateCode } from "./schema/common";

export interface ScheduledPayment {
  /** The income period that it pays for. The fourth is paid in the next year. */
  quarter: 1 | 2 | 3 | 4;
  /** `MM-DD`, before any shift for a weekend or holiday. */
  usualDay: string;
  /** The percent of the year's tax that must be in by then. */
  shareToDate: number;
  withReturn?: boolean;
}

export type Schedule = readonly ScheduledPayment[];

type Four<T> = readonly [T, T, T, T];

function quarterly(days: Four<string>, shares: Four<number> = [25, 50, 75, 100]): Schedule {
  return ([1, 2, 3, 4] as const).map((quarter, i) => ({ quarter, usualDay: days[i]!, shareToDate: shares[i]! }));
}

const FEDERAL_DAYS = ["04-15", "06-15", "09-15", "01-15"] as const;

export const FEDERAL_SCHEDULE = quarterly(FEDERAL_DAYS);

export const WITH_RETURN: ScheduledPayment = { quarter: 4, usualDay: "04-15", shareToDate: 100, withReturn: true };

/** Filing and paying in full by this day takes the place of the fourth federal payment: 26 U.S.C. 6654(h). */
export const EARLY_FILING_DAY = "01-31";

/** Every other state follows the federal schedule. */
export const STATE_SCHEDULES: Partial<Record<StateCode, Schedule>> = {
  CA: quarterly(FEDERAL_DAYS, [30, 70, 70, 100]),
  DE: quarterly(["04-30", "06-15", "09-15", "01-15"]),
  HI: quarterly(["04-20", "06-20", "09-20", "01-20"]),
  IA: quarterly(["04-30", "06-30", "09-30", "01-31"]),
  VA: quarterly(["05-01", "06-15", "09-15", "01-15"]),
  ID: [WITH_RETURN],
  UT: [WITH_RETURN],
};

export const PENNSYLVANIA_LOCAL_SCHEDULE = quarterly(["04-15", "07-15", "10-15", "01-15"]);

export const PHILADELPHIA_SCHEDULE: Schedule = [...FEDERAL_SCHEDULE.slice(0, 2), WITH_RETURN];

/** Pittsburgh School District's statute (24 P.S. 588.3) names the earlier, federal dates. */
export const PITTSBURGH_PSD_CODES: readonly string[] = ["700101", "700102"];

export interface Threshold {
  dollars: number;
  byStatus?: Partial<Record<FilingStatus, number>>;
  /** The years in which it was something else. */
  byYear?: Record<number, number>;
}

export const FEDERAL_THRESHOLD: Threshold = { dollars: 1000 };

export const NEW_YORK_CITY_THRESHOLD: Threshold = { dollars: 3400 };

const each = (dollars: number, states: StateCode[]): Partial<Record<StateCode, Threshold>> =>
  Object.fromEntries(states.map((state) => [state, { dollars }]));

/** Georgia tests income and not tax, so it has none. Sources give $100 and $500 for Missouri, and the safer one is used. */
export const STATE_THRESHOLDS: Partial<Record<StateCode, Threshold>> = {
  ...each(100, ["DC", "MO", "SC"]),
  ...each(200, ["MS"]),
  ...each(250, ["RI"]),
  ...each(300, ["NY"]),
  ...each(400, ["MA", "NJ"]),
  ...each(500, ["AL", "HI", "KS", "KY", "MD", "MI", "MN", "MT", "NE", "OH", "OK", "VT", "WI"]),
  ...each(600, ["WV"]),
  ...each(800, ["DE"]),
  ...each(1000, ["AR", "AZ", "CO", "CT", "IL", "IN", "ME", "NC", "ND", "NM", "OR"]),
  CA: { dollars: 500, byStatus: { MFS: 250 } },
  IA: { dollars: 1000, byYear: { 2025: 200 } },
  LA: { dollars: 1000, byStatus: { MFJ: 2000 } },
  PA: { dollars: 522, byYear: { 2025: 338, 2026: 430 } },
  VA: { dollars: 1000, byYear: { 2025: 150 } },
};

export const IRS_PAGES = {
  directPay: "https://www.irs.gov/payments/direct-pay-with-bank-account",
  allOptions: "https://www.irs.gov/payments",
} as const;
