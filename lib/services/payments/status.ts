import { type Day, daysBetween } from "../calendar";
import type { Cents } from "../money";
import type { Amounts } from "./amounts";

/** How many days ahead a date counts as close. The first reminder comes then. */
export const NOTICE_DAYS = 7;

/** Most pressing first. A date that several governments share takes the first status that any of them has. */
export const STATUSES = [
  "behind",
  "dueToday",
  "partPaid",
  "dueSoon",
  "upcoming",
  "unknown",
  "paidLate",
  "paid",
  "nothingDue",
] as const;

export type Status = (typeof STATUSES)[number];

export const STATUS_LABELS: Record<Status, string> = {
  behind: "Behind",
  dueToday: "Due today",
  partPaid: "Part paid",
  dueSoon: "Due soon",
  upcoming: "Upcoming",
  unknown: "Not known yet",
  paidLate: "Paid late",
  paid: "Paid",
  nothingDue: "Nothing due",
};

/** `paidByThen` is all that the government had received for the year by the due date. */
export function statusOf(amounts: Amounts | null, paidByThen: Cents, dueOn: Day, today: Day): Status {
  if (!amounts) return "unknown";
  if (amounts.own === 0) return "nothingDue";
  if (amounts.remaining.result.value === 0) return paidByThen < amounts.required.result.value ? "paidLate" : "paid";
  if (dueOn < today) return "behind";
  if (dueOn === today) return "dueToday";
  if (amounts.credit > 0) return "partPaid";
  return daysBetween(today, dueOn) <= NOTICE_DAYS ? "dueSoon" : "upcoming";
}
