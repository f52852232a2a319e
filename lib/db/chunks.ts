// A month's entries are stored in bounded chunks, so a save or a page costs the same however busy the month is.
import type { Day, Month } from "@/lib/services/calendar";
import type { Entry, EntryKind } from "@/lib/services/records/entries";
import type { MonthSummary } from "@/lib/services/records/summary";

import { StorageError } from "./errors";
import type { Vault } from "./vault";

const CHUNK_SIZE = 100;

/** What is known about a chunk without opening it. */
export interface Chunk {
  number: number;
  first: Day;
  last: Day;
  count: number;
  kinds: EntryKind[];
}

export interface StoredMonth {
  summary: MonthSummary;
  /** Entries run through the chunks by date, and within a day in the order saved. */
  chunks: Chunk[];
}

export const chunkRow = (month: Month, number: number): string => `entries/${month}/${number}`;

export async function readChunk(vault: Vault, month: Month, chunk: Chunk): Promise<Entry[]> {
  const entries = await vault.read<Entry[]>(chunkRow(month, chunk.number));
  if (entries.length !== chunk.count) throw new StorageError("damaged");
  return entries;
}

export async function writeChunk(vault: Vault, month: Month, number: number, entries: Entry[]): Promise<Chunk> {
  await vault.write(chunkRow(month, number), entries);
  const kinds = [...new Set(entries.map(({ kind }) => kind))];
  return { number, first: entries[0]!.date, last: entries.at(-1)!.date, count: entries.length, kinds };
}

/** Puts entries in date order, keeping the order within a day, and cuts them into chunks of even size. */
export function cutIntoChunks(entries: readonly Entry[]): Entry[][] {
  const sorted = [...entries].sort((a, b) => (a.date < b.date ? -1 : a.date > b.date ? 1 : 0));
  const count = Math.ceil(sorted.length / CHUNK_SIZE);
  const start = (index: number): number => Math.floor((index * sorted.length) / count);
  return Array.from({ length: count }, (_, index) => sorted.slice(start(index), start(index + 1)));
}
