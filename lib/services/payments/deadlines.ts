import { type Day, daysBetween, formatMonthDay, weekdayName } from "../calendar";
import { type Cents, sum } from "../money";
import type { Quarter } from "../records/setup";
import type { DueDate } from "./due-dates";
import { type Installment, remainingOf } from "./installments";
import { periodMonths } from "./periods";
import { type Status, STATUSES } from "./status";

/** The installments of one tax year that share a date. */
export interface Deadline extends DueDate {
  taxYear: number;
  quarter: Quarter;
  withReturn: boolean;
  periodEnded: boolean;
  installments: Installment[];
  status: Status;
  /** Null while nothing is logged for the year. */
  remaining: Cents | null;
}

function deadlineOf(installments: Installment[]): Deadline {
  const { dueOn, shiftReason, taxYear, quarter, withReturn, periodEnded, amounts } = installments[0]!;
  const status = STATUSES.find((candidate) => installments.some((installment) => installment.status === candidate))!;
  const isPartPaid =
    (status === "dueSoon" || status === "upcoming") && installments.some((other) => other.status === "paid");
  return {
    dueOn,
    shiftReason,
    taxYear,
    quarter,
    withReturn,
    periodEnded,
    installments,
    status: isPartPaid ? "partPaid" : status,
    remaining: amounts && sum(installments.map(remainingOf)),
  };
}

/** One year's installments grouped by date, earliest first. */
export function deadlinesOf(installments: readonly Installment[]): Deadline[] {
  const dates: Day[] = [...new Set(installments.map(({ dueOn }) => dueOn))].sort();
  return dates.map((date) => deadlineOf(installments.filter(({ dueOn }) => dueOn === date)));
}

/** Its months are over and recorded payments cover it. A date with nothing due and nothing paid is not covered. */
export function isCovered({ periodEnded, installments }: Deadline): boolean {
  const isPaidUp = ({ amounts, paidInYear }: Installment): boolean =>
    amounts !== null && paidInYear >= amounts.required.result.value;
  return periodEnded && installments.every(isPaidUp) && installments.some(({ amounts }) => amounts!.credit > 0);
}

/** "September to December 2026" */
export function coverageOf({ withReturn, quarter, taxYear }: Deadline): string {
  return withReturn ? `With your ${taxYear} return` : `${periodMonths(quarter)} ${taxYear}`;
}

/** "in 9 days", "today" or "3 days ago" */
export function timeLeft(today: Day, dueOn: Day): string {
  const days = daysBetween(today, dueOn);
  if (days === 0) return "today";
  if (Math.abs(days) === 1) return days > 0 ? "tomorrow" : "yesterday";
  return days > 0 ? `in ${days} days` : `${-days} days ago`;
}

/** "Friday, January 15" */
export const formatDueDate = (day: Day): string => `${weekdayName(day)}, ${formatMonthDay(day)}`;
