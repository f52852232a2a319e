import type { Day } from "../calendar";
import type { Cents } from "../money";

interface EntryBase {
  id: string;
  date: Day;
  /** Stands for a whole month that was not logged day by day. It is never shown as a shift or a trip. */
  isMonthlyTotal?: boolean;
}

export interface Earning extends EntryBase {
  kind: "earning";
  platformId: string;
  /** Pay without tips. */
  amount: Cents;
  tips: Cents;
  /** 0 when not given. */
  hours: number;
  note: string;
}

export interface Expense extends EntryBase {
  kind: "expense";
  categoryId: string;
  platformId: string | null;
  amount: Cents;
  note: string;
}

export interface Trip extends EntryBase {
  kind: "trip";
  miles: number;
  platformId: string | null;
  purpose: string | null;
  startLocation: string | null;
  endLocation: string | null;
}

export type Entry = Earning | Expense | Trip;
export type EntryKind = Entry["kind"];

/** Enough to find a stored entry. An id is unique only among entries of one kind. */
export type EntryRef = Pick<Entry, "kind" | "id" | "date">;

export const isSameEntry = (a: EntryRef, b: EntryRef): boolean =>
  a.id === b.id && a.kind === b.kind && a.date === b.date;
