import { type Month, monthOf } from "@/lib/services/calendar";
import type { Entry, EntryRef } from "@/lib/services/records/entries";
import type { MonthSummary } from "@/lib/services/records/summary";

import type { Change } from "./contract";
import { StorageError } from "./errors";
import { MonthDraft } from "./month-draft";
import { inDateOrder, type State, type StoredMonths, writeState } from "./state";
import type { Vault } from "./vault";

type Reassignment = NonNullable<Change["reassign"]>;

function idsInUse(summary: MonthSummary, field: Reassignment["field"]): string[] {
  const groups = field === "platformId" ? summary.platforms : summary.categories;
  return groups.flatMap(([id]) => id ?? []);
}

function reassigned(entry: Entry, { field, from, to }: Reassignment): Entry {
  if (field === "platformId") return entry.platformId === from ? { ...entry, platformId: to } : entry;
  return entry.kind === "expense" && entry.categoryId === from ? { ...entry, categoryId: to } : entry;
}

async function changeEntries(vault: Vault, months: StoredMonths, change: Change): Promise<StoredMonths> {
  const { remove = [], add = [], reassign } = change;
  const drafts = new Map<Month, MonthDraft>();
  const draftOf = (month: Month): MonthDraft => {
    if (!drafts.has(month)) drafts.set(month, new MonthDraft(vault, month, months.get(month)));
    return drafts.get(month)!;
  };

  const missing: EntryRef[] = [];
  for (const ref of remove) if (!(await draftOf(monthOf(ref.date)).remove(ref))) missing.push(ref);
  for (const entry of add) {
    const draft = draftOf(monthOf(entry.date));
    // The same save made twice replaces itself. An edit of an entry that has since moved would leave two copies.
    const isRepeat = await draft.remove(entry);
    if (!isRepeat && missing.some(({ kind, id }) => kind === entry.kind && id === entry.id)) {
      throw new StorageError("entryGone");
    }
    await draft.add(entry);
  }
  if (reassign) {
    for (const [month, { summary }] of months) {
      if (idsInUse(summary, reassign.field).includes(reassign.from)) draftOf(month);
    }
    for (const draft of drafts.values()) await draft.updateAll((entry) => reassigned(entry, reassign));
  }
  if (drafts.size === 0) return months;

  const changed = new Map(months);
  for (const [month, draft] of drafts) {
    const stored = await draft.save();
    if (stored) changed.set(month, stored);
    else changed.delete(month);
  }
  return inDateOrder(changed.values());
}

/** A backup with a dangling reference could not be restored, so none is ever stored. */
function checkReferences({ setup, months }: State): void {
  const platforms = new Set(setup.platforms.map(({ id }) => id));
  const categories = new Set(setup.categories.map(({ id }) => id));
  for (const { summary } of months.values()) {
    const isWhole =
      idsInUse(summary, "platformId").every((id) => platforms.has(id)) &&
      idsInUse(summary, "categoryId").every((id) => categories.has(id));
    if (!isWhole) throw new StorageError("unknownReference");
  }
}

/** Call inside a transaction. `before` is left as it was. */
export async function applyChange(vault: Vault, before: State, change: Change): Promise<State> {
  const state = {
    setup: change.setup?.(before.setup) ?? before.setup,
    device: change.device?.(before.device) ?? before.device,
    months: await changeEntries(vault, before.months, change),
  };
  checkReferences(state);
  await writeState(vault, state, before);
  return state;
}
