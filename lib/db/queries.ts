import type { Day, Month } from "@/lib/services/calendar";
import { sum } from "@/lib/services/money";
import type { Entry } from "@/lib/services/records/entries";

import { type Chunk, readChunk } from "./chunks";
import type { Damage, EntryFilter, EntryPage, OnProgress } from "./contract";
import type { StorageError } from "./errors";
import type { StoredMonths } from "./state";
import type { Vault } from "./vault";

const PAGE_SIZE = 50;

const overlaps = ({ from, to }: EntryFilter, first: Day, last: Day): boolean =>
  (from === undefined || from <= last) && (to === undefined || first <= to);

function matches(entry: Entry, filter: EntryFilter): boolean {
  const { kind = entry.kind, platformId = entry.platformId } = filter;
  return entry.kind === kind && entry.platformId === platformId && overlaps(filter, entry.date, entry.date);
}

/** The chunks that may hold a match, oldest first. */
function chunksFor(months: StoredMonths, filter: EntryFilter): [Month, Chunk][] {
  const { kind, platformId } = filter;
  return [...months.values()]
    .filter(({ summary }) => platformId === undefined || summary.platforms.some(([id]) => id === platformId))
    .flatMap(({ summary, chunks }) =>
      chunks
        .filter(
          ({ kinds, first, last }) => (kind === undefined || kinds.includes(kind)) && overlaps(filter, first, last),
        )
        .map((chunk): [Month, Chunk] => [summary.month, chunk]),
    );
}

export async function readEntries(
  vault: Vault,
  months: StoredMonths,
  filter: EntryFilter,
  onProgress?: OnProgress,
  onDamage?: (damage: Damage) => void,
): Promise<Entry[]> {
  const chunks = chunksFor(months, filter);
  const total = sum(chunks.map(([, { count }]) => count));
  const entries: Entry[] = [];
  let done = 0;
  for (const [month, chunk] of chunks) {
    try {
      entries.push(...(await readChunk(vault, month, chunk)).filter((entry) => matches(entry, filter)));
    } catch (error) {
      if (!onDamage || (error as StorageError).problem !== "damaged") throw error;
      onDamage(chunk);
    }
    done += chunk.count;
    onProgress?.(done / total);
  }
  return entries;
}

/** A cursor is a day and how many of its entries were already listed, so it outlives a rewrite of the chunks. */
export async function readPage(
  vault: Vault,
  months: StoredMonths,
  filter: EntryFilter,
  cursor?: string,
): Promise<EntryPage> {
  const [to = filter.to, listed = "0"] = cursor?.split("/") ?? [];
  const rest = { ...filter, to };
  const found: Entry[] = [];
  let start = 0;
  for (const [month, chunk] of chunksFor(months, rest).reverse()) {
    for (const entry of (await readChunk(vault, month, chunk)).reverse()) {
      if (!matches(entry, rest)) continue;
      if (entry.date === to && start < Number(listed)) start++;
      found.push(entry);
    }
    if (found.length > start + PAGE_SIZE) break;
  }

  const end = start + PAGE_SIZE;
  const entries = found.slice(start, end);
  if (found.length <= end) return { entries, next: null };
  const lastDay = found[end - 1]!.date;
  return { entries, next: `${lastDay}/${found.slice(0, end).filter(({ date }) => date === lastDay).length}` };
}
