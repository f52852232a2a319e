import type { Queue } from "@/lib/services/queue";
import { isSameEntry } from "@/lib/services/records/entries";

import { applyChange } from "./apply-change";
import type { Database, Snapshot } from "./contract";
import { readEntries, readPage } from "./queries";
import { type State, writeRecords } from "./state";
import type { Vault } from "./vault";

const summariesOf = ({ months }: State): Snapshot["months"] => [...months.values()].map(({ summary }) => summary);

/** Reads wait in the queue too: on one connection they would otherwise see a transaction that may yet fail. */
export function databaseOf(vault: Vault, opened: State, enqueue: Queue): Database {
  let state = opened;
  let snapshot: Snapshot = { setup: state.setup, device: state.device, months: summariesOf(state) };

  const write = (work: () => Promise<State>): Promise<Snapshot> =>
    enqueue(async () => {
      const next = await vault.transaction(work);
      const months = next.months === state.months ? snapshot.months : summariesOf(next);
      state = next;
      snapshot = { setup: next.setup, device: next.device, months };
      return snapshot;
    });

  return {
    snapshot: () => snapshot,
    commit: (change) => write(() => applyChange(vault, state, change)),
    replaceAll: (records, onProgress) => write(() => writeRecords(vault, records, state.device, onProgress)),
    readPage: (filter, cursor) => enqueue(() => readPage(vault, state.months, filter, cursor)),
    readEntries: (filter, onProgress) => enqueue(() => readEntries(vault, state.months, filter, onProgress)),
    readRecords: (onProgress, onDamage) =>
      enqueue(async () => ({
        setup: state.setup,
        entries: await readEntries(vault, state.months, {}, onProgress, onDamage),
      })),
    async readEntry(ref) {
      const sameDay = await enqueue(() => readEntries(vault, state.months, { from: ref.date, to: ref.date }));
      return sameDay.find((entry) => isSameEntry(entry, ref)) ?? null;
    },
  };
}
