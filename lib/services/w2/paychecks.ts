import { type Day, dayOfMonth, dayOfYear, daysBetween, lastDayOfYear, monthNumberOf, yearOf } from "../calendar";
import type { PayFrequency, W2Job } from "../records/setup";

export interface Paychecks {
  /** Up to and including the stub's own. */
  soFar: number;
  left: number;
}

export const DAYS_APART = { 52: 7, 26: 14 } as const;

/** The year's paydays up to and after a pay date. Twice a month means one in each half of the month. */
function paydaysAround(payDate: Day, frequency: PayFrequency): Paychecks {
  if (frequency === 52 || frequency === 26) {
    const gap = DAYS_APART[frequency];
    const daysLeft = daysBetween(payDate, lastDayOfYear(yearOf(payDate)));
    return { soFar: Math.ceil(dayOfYear(payDate) / gap), left: Math.floor(daysLeft / gap) };
  }
  const month = monthNumberOf(payDate);
  const soFar = frequency === 12 ? month : month * 2 - (dayOfMonth(payDate) <= 15 ? 1 : 0);
  return { soFar, left: frequency - soFar };
}

/**
 * Some years hold a 27th or 53rd payday. Without pay to date the year's wages count only the usual number,
 * so withholding must not count the extra one either.
 */
export function paychecksOf({ asOf, periodsPerYear, payToDate, hasEnded }: Omit<W2Job, "id">): Paychecks {
  const { soFar, left } = paydaysAround(asOf, periodsPerYear);
  if (hasEnded) return { soFar, left: 0 };
  return { soFar, left: payToDate === null ? Math.max(0, periodsPerYear - soFar) : left };
}
