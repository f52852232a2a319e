// The income periods of Form 2210, Schedule AI.
import type { Day } from "../calendar";
import type { Quarter } from "../records/setup";

const PERIODS: Record<Quarter, { months: string; lastDay: string }> = {
  1: { months: "January to March", lastDay: "03-31" },
  2: { months: "April and May", lastDay: "05-31" },
  3: { months: "June to August", lastDay: "08-31" },
  4: { months: "September to December", lastDay: "12-31" },
};

export const periodEnd = (taxYear: number, quarter: Quarter): Day => `${taxYear}-${PERIODS[quarter].lastDay}`;

export const periodMonths = (quarter: Quarter): string => PERIODS[quarter].months;
