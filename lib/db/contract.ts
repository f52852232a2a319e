import type { Day } from "@/lib/services/calendar";
import type { Books, Records } from "@/lib/services/records/books";
import type { DeviceState } from "@/lib/services/records/device-state";
import type { Entry, EntryKind, EntryRef } from "@/lib/services/records/entries";
import type { Setup } from "@/lib/services/records/setup";

/** What the app keeps in memory. Parts that a change leaves alone keep their identity. */
export interface Snapshot extends Books {
  device: DeviceState;
}

/** Everything in one change is stored, or none of it is. An edit removes the old entry and adds the new one. */
export interface Change {
  setup?: (current: Setup) => Setup;
  device?: (current: DeviceState) => DeviceState;
  remove?: readonly EntryRef[];
  add?: readonly Entry[];
  /** Moves every entry of one platform or category to another. */
  reassign?: { field: "platformId" | "categoryId"; from: string; to: string };
}

export interface EntryFilter {
  /** Both days are included. */
  from?: Day;
  to?: Day;
  kind?: EntryKind;
  platformId?: string;
}

export interface EntryPage {
  /** Newest first. */
  entries: Entry[];
  /** Pass it back for the next page. Null on the last one. */
  next: string | null;
}

/** Called with a share from 0 to 1 during long work. */
export type OnProgress = (done: number) => void;

/** A run of entries that can no longer be read. */
export interface Damage {
  first: Day;
  last: Day;
  count: number;
}

export interface Database {
  snapshot(): Snapshot;
  commit(change: Change): Promise<Snapshot>;
  readEntry(ref: EntryRef): Promise<Entry | null>;
  readPage(filter: EntryFilter, cursor?: string): Promise<EntryPage>;
  /** Oldest first. */
  readEntries(filter: EntryFilter, onProgress?: OnProgress): Promise<Entry[]>;
  /** The setup and every entry, as of one moment. Given `onDamage`, it reports damaged entries and reads on. */
  readRecords(onProgress?: OnProgress, onDamage?: (damage: Damage) => void): Promise<Records>;
  /** Replaces all records in one transaction, and keeps the device state. */
  replaceAll(records: Records, onProgress?: OnProgress): Promise<Snapshot>;
}
