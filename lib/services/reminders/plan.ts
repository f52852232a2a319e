import { addDays, type Day, yearOf } from "../calendar";
import { type Deadline, deadlinesOf, isCovered } from "../payments/deadlines";
import { installmentsOf } from "../payments/installments";
import { NOTICE_DAYS } from "../payments/status";
import type { Books } from "../records/books";
import { yearRecords } from "../records/years";
import { type Occasion, reminderText } from "./wording";

/** A time on the user's own clock, as `YYYY-MM-DDTHH:MM`. These compare correctly as strings. */
export type LocalTime = string;

export interface Reminder {
  /** The same for one date and occasion in every plan. */
  id: string;
  at: LocalTime;
  dueOn: Day;
  /** The year of the payment that a tap opens. */
  taxYear: number;
  title: string;
  body: string;
}

export const NUDGE_DAYS = 3;

const DAYS_FROM_DUE: Record<Occasion, number> = { ahead: -NOTICE_DAYS, due: 0, missed: NUDGE_DAYS };

/**
 * The dates that still call for a reminder, past ones too, from last tax year through next, earliest first.
 * Tax due with a return is named only when some is known to be owed.
 */
export function openDeadlines(books: Books, today: Day): Deadline[] {
  if (books.setup.profiles.length === 0) return [];
  return [-1, 0, 1]
    .flatMap((offset) => deadlinesOf(installmentsOf(yearRecords(books, yearOf(today) + offset, today))))
    .filter((deadline) => (deadline.withReturn ? deadline.remaining : !isCovered(deadline)))
    .sort((a, b) => a.dueOn.localeCompare(b.dueOn) || b.taxYear - a.taxYear);
}

/** Every reminder from `now` on, earliest first. Governments and years that share a date share its reminders. */
export function planReminders(books: Books, now: LocalTime): Reminder[] {
  const { enabled, time, showAmounts, nudgeAfterMissed } = books.setup.reminders;
  if (!enabled) return [];
  const today = now.slice(0, 10);
  const open = openDeadlines(books, today);

  return [...new Set(open.map(({ dueOn }) => dueOn))]
    .flatMap((dueOn) => {
      const deadlines = open.filter((deadline) => deadline.dueOn === dueOn);
      const nothingWasDue = deadlines.every(({ periodEnded, remaining }) => periodEnded && remaining === 0);
      const occasions: Occasion[] = nudgeAfterMissed && !nothingWasDue ? ["ahead", "due", "missed"] : ["ahead", "due"];
      return occasions.map((occasion) => ({
        id: `${dueOn}/${occasion}`,
        at: `${addDays(dueOn, DAYS_FROM_DUE[occasion])}T${time}`,
        dueOn,
        taxYear: deadlines[0]!.taxYear,
        ...reminderText(occasion, deadlines, showAmounts ? today : null),
      }));
    })
    .filter(({ at }) => at >= now)
    .sort((a, b) => a.at.localeCompare(b.at));
}
