import type { Month } from "@/lib/services/calendar";
import { type Entry, type EntryRef, isSameEntry } from "@/lib/services/records/entries";
import { adjustSummary } from "@/lib/services/records/summary";

import { type Chunk, chunkRow, cutIntoChunks, readChunk, type StoredMonth, writeChunk } from "./chunks";
import type { Vault } from "./vault";

interface Slot {
  /** Null for the first chunk of a new month. */
  chunk: Chunk | null;
  /** Null until the chunk is opened. */
  entries: Entry[] | null;
  changed: boolean;
}

/** Edits to one month. It opens and rewrites only the chunks that the edits touch. */
export class MonthDraft {
  private readonly slots: Slot[];
  private readonly added: Entry[] = [];
  private readonly removed: Entry[] = [];

  constructor(
    private readonly vault: Vault,
    private readonly month: Month,
    private readonly stored: StoredMonth | undefined,
  ) {
    this.slots = (stored?.chunks ?? [null]).map((chunk) => ({ chunk, entries: null, changed: false }));
  }

  /** Resolves to whether the entry was there. */
  async remove(ref: EntryRef): Promise<boolean> {
    for (const slot of this.slots) {
      const { chunk } = slot;
      const mayHold = slot.entries !== null || (chunk !== null && chunk.first <= ref.date && ref.date <= chunk.last);
      const entries = mayHold ? await this.open(slot) : [];
      const index = entries.findIndex((entry) => isSameEntry(entry, ref));
      if (index < 0) continue;
      this.removed.push(...entries.splice(index, 1));
      slot.changed = true;
      return true;
    }
    return false;
  }

  async add(entry: Entry): Promise<void> {
    const slot = this.slots.findLast(({ chunk }) => chunk !== null && chunk.first <= entry.date) ?? this.slots[0]!;
    (await this.open(slot)).push(entry);
    this.added.push(entry);
    slot.changed = true;
  }

  /** Replaces entries where they stand. `update` must keep the date, and returns the same object for no change. */
  async updateAll(update: (entry: Entry) => Entry): Promise<void> {
    for (const slot of this.slots) {
      slot.entries = (await this.open(slot)).map((entry) => {
        const updated = update(entry);
        if (updated !== entry) {
          this.removed.push(entry);
          this.added.push(updated);
          slot.changed = true;
        }
        return updated;
      });
    }
  }

  /** Writes the changed chunks. Resolves to undefined when the month is left with no entries. */
  async save(): Promise<StoredMonth | undefined> {
    if (!this.slots.some(({ changed }) => changed)) return this.stored;
    let lastNumber = Math.max(...this.slots.map(({ chunk }) => chunk?.number ?? 0));
    const chunks: Chunk[] = [];
    for (const { chunk, entries, changed } of this.slots) {
      if (!changed) {
        chunks.push(chunk!);
        continue;
      }
      const parts = cutIntoChunks(entries!);
      if (chunk && parts.length === 0) await this.vault.remove(chunkRow(this.month, chunk.number));
      for (const [index, part] of parts.entries()) {
        chunks.push(await writeChunk(this.vault, this.month, chunk && index === 0 ? chunk.number : ++lastNumber, part));
      }
    }
    const summary = adjustSummary(this.stored?.summary, this.added, this.removed);
    return summary && { summary, chunks };
  }

  private async open(slot: Slot): Promise<Entry[]> {
    slot.entries ??= slot.chunk ? await readChunk(this.vault, this.month, slot.chunk) : [];
    return slot.entries;
  }
}
