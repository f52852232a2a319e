// Estimated-tax due dates: 26 U.S.C. 6654(c)(2), moved off weekends and District of Columbia holidays by 26 U.S.C. 7503.
import { FEDERAL_SCHEDULE, type ScheduledPayment } from "@/data/payment-rules";

import { addDays, type Day, dayOfMonth, formatMonthDay, monthNumberOf, weekdayName, weekdayOf } from "../calendar";
import type { Quarter } from "../records/setup";

export const QUARTERS: readonly Quarter[] = [1, 2, 3, 4];

export interface DueDate {
  dueOn: Day;
  /** Why this is later than the usual day: "January 15 is a Saturday, and January 17 is Martin Luther King Jr. Day." */
  shiftReason: string | null;
}

const [SUNDAY, MONDAY, FRIDAY, SATURDAY] = [0, 1, 5, 6];

/** Only these two holidays can reach a due date. Emancipation Day is kept on the nearest weekday (D.C. Code 28-2701). */
function holidayOn(day: Day): string | null {
  const [month, date, weekday] = [monthNumberOf(day), dayOfMonth(day), weekdayOf(day)];
  if (month === 1 && weekday === MONDAY && date >= 15 && date <= 21) return "Martin Luther King Jr. Day";
  if (month === 4 && (date === 16 || (date === 15 && weekday === FRIDAY) || (date === 17 && weekday === MONDAY))) {
    return "the Emancipation Day holiday in Washington, DC";
  }
  return null;
}

const isWeekend = (day: Day): boolean => [SATURDAY, SUNDAY].includes(weekdayOf(day));

/** The usual day or, when offices are closed on it, the next business day. */
function businessDayFrom(usual: Day): DueDate {
  const reasons = isWeekend(usual) ? [`${formatMonthDay(usual)} is a ${weekdayName(usual)}`] : [];
  let dueOn = usual;
  for (; isWeekend(dueOn) || holidayOn(dueOn); dueOn = addDays(dueOn, 1)) {
    if (!isWeekend(dueOn)) reasons.push(`${formatMonthDay(dueOn)} is ${holidayOn(dueOn)}`);
  }
  return { dueOn, shiftReason: reasons.length > 0 ? `${reasons.join(", and ")}.` : null };
}

/** The fourth payment for a tax year falls in the year after it. */
export function dueDate(
  taxYear: number,
  { quarter, usualDay }: Pick<ScheduledPayment, "quarter" | "usualDay">,
): DueDate {
  return businessDayFrom(`${quarter === 4 ? taxYear + 1 : taxYear}-${usualDay}`);
}

/** The four federal dates of any tax year, in order. */
export function federalDueDates(taxYear: number): DueDate[] {
  return FEDERAL_SCHEDULE.map((payment) => dueDate(taxYear, payment));
}
