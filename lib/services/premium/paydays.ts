import { addDays, type Day, dayOfMonth, lastDayOfMonth, lastDayOfYear, makeDay, monthOf, yearOf } from "../calendar";
import type { W2Job } from "../records/setup";
import { DAYS_APART } from "../w2/paychecks";

const MID_MONTH = 15;
const MONTH_END = 31;

/** The days of the month on which a monthly or twice-monthly job pays. The 15th pairs with the month's end. */
function daysOfMonth({ asOf, periodsPerYear }: W2Job): number[] {
  const day = asOf === lastDayOfMonth(monthOf(asOf)) ? MONTH_END : dayOfMonth(asOf);
  if (periodsPerYear === 12) return [day];
  if (day === MID_MONTH || day === MONTH_END) return [MID_MONTH, MONTH_END];
  return day < MID_MONTH ? [day, day + MID_MONTH] : [day - MID_MONTH, day];
}

function paydaysFromStub(job: W2Job): Day[] {
  const { asOf, periodsPerYear } = job;
  if (periodsPerYear === 52 || periodsPerYear === 26) {
    return Array.from({ length: periodsPerYear }, (_, i) => addDays(asOf, (i + 1) * DAYS_APART[periodsPerYear]));
  }
  return Array.from({ length: 12 }, (_, i) => makeDay(yearOf(asOf), i + 1, 1)).flatMap((first) => {
    const last = dayOfMonth(lastDayOfMonth(monthOf(first)));
    return daysOfMonth(job).map((day) => addDays(first, Math.min(day, last) - 1));
  });
}

/** The year's paychecks that a new W-4 could still change: those after both today and the stub. */
export function paychecksAfter(job: W2Job, today: Day): number {
  if (job.hasEnded) return 0;
  const yearEnd = lastDayOfYear(yearOf(job.asOf));
  return paydaysFromStub(job).filter((day) => day > today && day > job.asOf && day <= yearEnd).length;
}
