import { type Month, monthOf } from "@/lib/services/calendar";
import { groupBy } from "@/lib/services/group-by";
import type { Records } from "@/lib/services/records/books";
import type { DeviceState } from "@/lib/services/records/device-state";
import type { Setup } from "@/lib/services/records/setup";
import { type MonthSummary, mergeSummaries, summarize } from "@/lib/services/records/summary";

import { type Chunk, cutIntoChunks, type StoredMonth, writeChunk } from "./chunks";
import type { OnProgress } from "./contract";
import type { Vault } from "./vault";

/** In date order. */
export type StoredMonths = ReadonlyMap<Month, StoredMonth>;

/** Everything stored except the entries themselves. It is read once, on opening. */
export interface State {
  setup: Setup;
  device: DeviceState;
  months: StoredMonths;
}

const monthRow = (month: Month): string => `month/${month}`;

export function inDateOrder(months: Iterable<StoredMonth>): StoredMonths {
  const sorted = [...months].sort((a, b) => (a.summary.month < b.summary.month ? -1 : 1));
  return new Map(sorted.map((stored) => [stored.summary.month, stored]));
}

export async function readState(vault: Vault): Promise<State> {
  // The list of months is a row of its own, so that a lost month is noticed instead of lowering the totals.
  const [setup, device, months] = (await vault.readMany(["setup", "device", "months"])) as [
    Setup,
    DeviceState,
    Month[],
  ];
  return { setup, device, months: inDateOrder(await vault.readMany<StoredMonth>(months.map(monthRow))) };
}

/** Writes the parts of `state` that are not the very same as in `before`. */
export async function writeState(vault: Vault, state: State, before?: State): Promise<void> {
  if (state.setup !== before?.setup) await vault.write("setup", state.setup);
  if (state.device !== before?.device) await vault.write("device", state.device);
  for (const [month, stored] of state.months) {
    if (stored !== before?.months.get(month)) await vault.write(monthRow(month), stored);
  }
  const months = [...state.months.keys()];
  const monthsBefore = before && [...before.months.keys()];
  for (const month of monthsBefore ?? []) if (!state.months.has(month)) await vault.remove(monthRow(month));
  if (months.join() !== monthsBefore?.join()) await vault.write("months", months);
}

/** Replaces every row. It waits on the database after each chunk, which lets the screen draw. */
export async function writeRecords(
  vault: Vault,
  { setup, entries }: Records,
  device: DeviceState,
  onProgress?: OnProgress,
): Promise<State> {
  await vault.clear();
  const months: StoredMonth[] = [];
  let written = 0;
  for (const [month, own] of groupBy(entries, ({ date }) => monthOf(date))) {
    const chunks: Chunk[] = [];
    const summaries: MonthSummary[] = [];
    for (const part of cutIntoChunks(own)) {
      chunks.push(await writeChunk(vault, month, chunks.length + 1, part));
      summaries.push(...summarize(part));
      written += part.length;
      onProgress?.(written / entries.length);
    }
    months.push({ summary: mergeSummaries(summaries)[0]!, chunks });
  }
  const state = { setup, device, months: inDateOrder(months) };
  await writeState(vault, state);
  return state;
}
