import { addDays, type Day, yearOf } from "../calendar";
import { asksForNothing, type Bill, billFor } from "../payments/bill";
import { deadlinesOf, isCovered } from "../payments/deadlines";
import { installmentsIn } from "../payments/live-years";
import { NOTICE_DAYS } from "../payments/status";
import type { Books } from "../records/books";
import { reminderText } from "./wording";

export interface Reminder {
  /** The same in every plan. A due date has at most one reminder a day. */
  id: string;
  /** On the user's own clock, as `YYYY-MM-DDTHH:MM`. */
  at: string;
  dueOn: Day;
  /** The year of the payment that a tap opens. */
  taxYear: number;
  title: string;
  body: string;
}

/** A request to be reminded of a due date again `on` another day. */
export interface Snooze {
  dueOn: Day;
  on: Day;
}

export const NUDGE_DAYS = 3;

/**
 * The dates that still call for a reminder, from last tax year through next, earliest first. Those of different
 * years that share a day are grouped. Tax due with a return counts only when some is known to be owed.
 */
export function openDates(books: Books, today: Day): Map<Day, Bill[]> {
  const years = books.setup.profiles.length > 0 ? [1, 0, -1].map((offset) => yearOf(today) + offset) : [];
  const open = years.flatMap((year) => {
    const installments = installmentsIn(books, year, today);
    return deadlinesOf(installments)
      .filter((deadline) => (deadline.withReturn ? deadline.remaining : !isCovered(deadline)))
      .map((deadline) => billFor(installments, deadline, today));
  });
  const days = [...new Set(open.map(({ deadline }) => deadline.dueOn))].sort();
  return new Map(days.map((day) => [day, open.filter(({ deadline }) => deadline.dueOn === day)]));
}

/** Every reminder from the morning of `today` on, earliest first. */
export function planReminders(books: Books, today: Day, snoozes: readonly Snooze[] = []): Reminder[] {
  const { enabled, time, showAmounts, nudgeAfterMissed } = books.setup.reminders;
  if (!enabled) return [];

  const reminders = [...openDates(books, today)].flatMap(([dueOn, bills]) => {
    const days = new Set([
      addDays(dueOn, -NOTICE_DAYS),
      dueOn,
      ...(nudgeAfterMissed && !bills.every(asksForNothing) ? [addDays(dueOn, NUDGE_DAYS)] : []),
      ...snoozes.filter((snooze) => snooze.dueOn === dueOn).map(({ on }) => on),
    ]);
    return [...days]
      .filter((day) => day >= today)
      .map((day) => ({
        id: `${day}/${dueOn}`,
        at: `${day}T${time}`,
        dueOn,
        taxYear: bills[0]!.deadline.taxYear,
        ...reminderText(bills, day, showAmounts ? today : null),
      }));
  });
  return reminders.sort((a, b) => (a.id < b.id ? -1 : 1));
}
