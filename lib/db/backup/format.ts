import type { Records } from "@/lib/services/records/books";
import type { EntryKind } from "@/lib/services/records/entries";

export const FORMAT = "gig-tax-set-aside";
export const FORMAT_VERSION = 1;

export const THEMES = ["system", "light", "dark"] as const;

/** The list in the file that holds each kind of entry. */
export const ENTRY_LISTS = {
  earning: "earnings",
  expense: "expenses",
  trip: "trips",
} as const satisfies Record<EntryKind, string>;

/** What a backup file holds. The lock setting and the subscription are never part of it. */
export interface Backup {
  records: Records;
  /** Undefined when the file names none. */
  theme?: (typeof THEMES)[number];
  appVersion: string;
  /** An ISO instant. */
  exportedAt: string;
}
