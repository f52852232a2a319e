import { yearOf } from "../calendar";
import { formatNumber } from "../money";
import type { Records } from "../records/books";
import type { EntryKind } from "../records/entries";

const counted = (count: number, noun: string): string => `${formatNumber(count)} ${noun}${count === 1 ? "" : "s"}`;

/** A few short lines by which to recognize a backup. */
export function describeContents({ setup, entries }: Records): string[] {
  const years = [
    ...new Set([...setup.profiles.map(({ taxYear }) => taxYear), ...entries.map(({ date }) => yearOf(date))]),
  ];
  const ofKind = (kind: EntryKind): string => counted(entries.filter((entry) => entry.kind === kind).length, kind);
  return [
    `${years.length === 1 ? "Tax year" : "Tax years"} ${years.sort((a, b) => a - b).join(", ")}`,
    `${ofKind("earning")}, ${ofKind("expense")} and ${ofKind("trip")}`,
    `${counted(setup.payments.length, "tax payment")} and ${counted(setup.w2Jobs.length, "W-2 job")}`,
  ];
}
