import { type Day, formatDay } from "../calendar";
import type { Books } from "../records/books";
import { openDates } from "./plan";
import { describePayment } from "./wording";

export interface CalendarEvent {
  /** The same in every file, so that a calendar updates the event and does not add it twice. */
  id: string;
  /** On the user's own clock, as `YYYY-MM-DDTHH:MM`. */
  at: string;
  title: string;
  description: string;
}

/** The due dates still to come. Calendars are often shared, so these carry no amounts. */
export function calendarEvents(books: Books, today: Day): CalendarEvent[] {
  return [...openDates(books, today)]
    .filter(([dueOn]) => dueOn >= today)
    .map(([dueOn, bills]) => ({
      id: `${dueOn}@gig-tax-set-aside`,
      at: `${dueOn}T${books.setup.reminders.time}`,
      title: `Pay ${describePayment(bills)}`,
      description: [
        `Due ${formatDay(dueOn)}.`,
        bills[0]!.deadline.shiftReason,
        "Open Gig Tax Set Aside to see how much.",
      ]
        .filter(Boolean)
        .join(" "),
    }));
}
