import { type Cents, toDollars } from "@/lib/services/money";
import type { Entry, EntryKind } from "@/lib/services/records/entries";
import type { Profile, W2Job } from "@/lib/services/records/setup";
import { eachSlice, runAtOnce, type Sliced } from "@/lib/services/slices";

import { type Backup, ENTRY_LISTS, FORMAT, FORMAT_VERSION } from "./format";

const dollarsOrNull = (cents: Cents | null): number | null => (cents === null ? null : toDollars(cents));

function profileRow(profile: Profile): object {
  const { spouseWithholding: withheld } = profile;
  return {
    ...profile,
    spouseIncome: toDollars(profile.spouseIncome),
    spouseWithholding: withheld && {
      federal: toDollars(withheld.federal),
      state: toDollars(withheld.state),
      local: toDollars(withheld.local),
    },
    priorYearTax: dollarsOrNull(profile.priorYearTax),
    priorYearAGI: dollarsOrNull(profile.priorYearAGI),
  };
}

function jobRow({ withheldToDate, ...job }: W2Job): object {
  return {
    ...job,
    payPerPeriod: toDollars(job.payPerPeriod),
    payToDate: dollarsOrNull(job.payToDate),
    fedWithheldYTD: toDollars(withheldToDate.federal),
    stateWithheldYTD: toDollars(withheldToDate.state),
    localWithheldYTD: toDollars(withheldToDate.local),
  };
}

/** JSON leaves out the undefined `kind`, which the entry's list already tells. */
function entryRow(entry: Entry): object {
  return {
    ...entry,
    kind: undefined,
    ...(entry.kind !== "trip" && { amount: toDollars(entry.amount) }),
    ...(entry.kind === "earning" && { tips: toDollars(entry.tips) }),
  };
}

const lines = (rows: readonly object[]): string[] => rows.map((row) => JSON.stringify(row));

/** One record a line keeps the file small and still easy to read and compare. */
function listText(key: string, rows: readonly string[]): string {
  return rows.length === 0 ? `"${key}": []` : `"${key}": [\n    ${rows.join(",\n    ")}\n  ]`;
}

export function* writeBackupInSlices({ records, theme, appVersion, exportedAt }: Backup): Sliced<string> {
  const { activeTaxYear, reminders, profiles, platforms, categories, w2Jobs, payments } = records.setup;
  const entryLines: Record<EntryKind, string[]> = { earning: [], expense: [], trip: [] };
  yield* eachSlice(records.entries, (slice) => {
    for (const entry of slice) entryLines[entry.kind].push(JSON.stringify(entryRow(entry)));
  });

  const settings = { theme, reminders };
  const head = { format: FORMAT, version: FORMAT_VERSION, appVersion, exportedAt, activeTaxYear, settings };
  const parts = [
    ...Object.entries(head).map(([key, value]) => `"${key}": ${JSON.stringify(value)}`),
    listText("profiles", lines(profiles.map(profileRow))),
    listText("platforms", lines(platforms)),
    listText("categories", lines(categories)),
    listText("w2Jobs", lines(w2Jobs.map(jobRow))),
    listText("payments", lines(payments.map((payment) => ({ ...payment, amount: toDollars(payment.amount) })))),
    ...Object.entries(ENTRY_LISTS).map(([kind, key]) => listText(key, entryLines[kind as EntryKind])),
  ];
  return `{\n  ${parts.join(",\n  ")}\n}\n`;
}

export function writeBackup(backup: Backup): string {
  return runAtOnce(writeBackupInSlices(backup));
}
