import { yearOf } from "@/lib/services/calendar";
import { isSameName } from "@/lib/services/input/fields";
import { BUILT_IN_CATEGORIES } from "@/lib/services/records/defaults";
import type { Entry, EntryKind } from "@/lib/services/records/entries";
import type { Category, Setup } from "@/lib/services/records/setup";
import { eachSlice, runAtOnce, type Sliced } from "@/lib/services/slices";

import { decodeBackup } from "./decode";
import { type Backup, ENTRY_LISTS } from "./format";
import { readAt, refuse } from "./refusal";
import { fileSchema, LOGGED_ENTRY, MONTHLY_TOTAL } from "./schema";

const SETUP_LISTS = ["profiles", "platforms", "categories", "w2Jobs", "payments"] as const;

interface Row {
  kind: EntryKind;
  index: number;
  isMonthlyTotal: boolean;
}

/** Refuses the first record of a list whose key an earlier one has. */
function checkUnique(file: unknown, list: string, field: string, keys: readonly unknown[], expected: string): void {
  const seen = new Set<unknown>();
  for (const [index, key] of keys.entries()) {
    if (seen.has(key)) refuse(file, [list, index, field], expected);
    seen.add(key);
  }
}

function checkIds(file: unknown, list: string, records: readonly { id: string }[]): void {
  const ids = records.map(({ id }) => id);
  checkUnique(file, list, "id", ids, "unique, and this id is repeated");
}

function checkSetup(file: unknown, setup: Setup): void {
  for (const list of SETUP_LISTS) checkIds(file, list, setup[list]);
  const profileYears = setup.profiles.map(({ taxYear }) => taxYear);
  checkUnique(file, "profiles", "taxYear", profileYears, "a year that has no other profile");
  const jobYears = setup.w2Jobs.map(({ asOf }) => yearOf(asOf));
  checkUnique(file, "w2Jobs", "asOf", jobYears, "in a year that has no other W-2 job");
}

/** A file need not list the built-in categories, but the user must still have them. */
function withBuiltIns(categories: Category[]): Category[] {
  const isListed = ({ id, name }: Category): boolean =>
    categories.some((own) => own.id === id || (!own.isCustom && isSameName(own.name, name)));
  return [...categories, ...BUILT_IN_CATEGORIES.filter((builtIn) => !isListed(builtIn))];
}

function* readEntries(file: unknown, lists: Record<EntryKind, unknown[]>, setup: Setup): Sliced<Entry[]> {
  const platformIds = new Set(setup.platforms.map(({ id }) => id));
  const categoryIds = new Set(setup.categories.map(({ id }) => id));

  const readRow = ({ kind, index, isMonthlyTotal }: Row): Entry => {
    const path = [ENTRY_LISTS[kind], index];
    const entry = readAt<Entry>(file, path, (isMonthlyTotal ? MONTHLY_TOTAL : LOGGED_ENTRY)[kind]);
    if (entry.platformId !== null && !platformIds.has(entry.platformId)) {
      refuse(file, [...path, "platformId"], "the id of a platform in this backup");
    }
    if (entry.kind === "expense" && !categoryIds.has(entry.categoryId)) {
      refuse(file, [...path, "categoryId"], "the id of a category in this backup");
    }
    return entry;
  };

  const kinds = Object.keys(ENTRY_LISTS) as EntryKind[];
  const rows = kinds.flatMap((kind) =>
    lists[kind].map((row, index) => ({ kind, index, isMonthlyTotal: (row as Row | null)?.isMonthlyTotal === true })),
  );
  const entries: Entry[] = [];
  yield* eachSlice(rows, (slice) => entries.push(...slice.map(readRow)));
  for (const kind of kinds) {
    const own = entries.filter((entry) => entry.kind === kind);
    checkIds(file, ENTRY_LISTS[kind], own);
  }
  return entries;
}

/**
 * Checks the whole file, and throws a one-line message at its first fault.
 * Given `ownVersion`, it also refuses a file from a newer app.
 */
export function* readBackupInSlices(bytes: Uint8Array, ownVersion?: string): Sliced<Backup> {
  const { file, appVersion } = decodeBackup(bytes, ownVersion);
  const { exportedAt, settings, earnings, expenses, trips, ...own } = readAt(file, [], fileSchema);
  const setup = { ...own, categories: withBuiltIns(own.categories), reminders: settings.reminders };
  checkSetup(file, setup);
  const entries = yield* readEntries(file, { earning: earnings, expense: expenses, trip: trips }, setup);
  return { records: { setup, entries }, theme: settings.theme, appVersion, exportedAt };
}

export function readBackup(bytes: Uint8Array, ownVersion?: string): Backup {
  return runAtOnce(readBackupInSlices(bytes, ownVersion));
}
