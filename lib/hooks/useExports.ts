import { useEffect } from "react";

import { writeBackupInSlices } from "@/lib/db/backup/write";
import type { Damage } from "@/lib/db/contract";
import { APP_VERSION } from "@/lib/device/app-version";
import { clearSharedFiles, shareFile } from "@/lib/device/share";
import { formatDay, localDayOf } from "@/lib/services/calendar";
import { entriesCsv } from "@/lib/services/export/csv";
import { formatNumber, sum } from "@/lib/services/money";
import type { Records } from "@/lib/services/records/books";
import type { Sliced } from "@/lib/services/slices";
import { confirm } from "@/lib/store/feedback";
import { usePreferences } from "@/lib/store/preferences";

import { database } from "./useDatabase";
import { type LongJob, useLongJob } from "./useLongJob";

/** At launch, deletes any shared file that outlived the last run. */
export function useSharedFileCleanup(): void {
  useEffect(clearSharedFiles, []);
}

function confirmPartial(damage: readonly Damage[]): Promise<boolean> {
  const count = formatNumber(sum(damage.map((run) => run.count)));
  const dates = `${formatDay(damage[0]!.first)} to ${formatDay(damage.at(-1)!.last)}`;
  return confirm({
    title: "Some entries are damaged",
    message: `The file will lack ${count} of your entries from ${dates}, so its totals will be off. Keep any older backup too.`,
    action: "Save the rest",
  });
}

interface FileKind {
  what: string;
  extension: string;
  mimeType: string;
  write(records: Records): Sliced<string>;
}

function useExport({ what, extension, mimeType, write }: FileKind): LongJob {
  return useLongJob(async (stages) => {
    const damage: Damage[] = [];
    const records = await (
      await database()
    ).readRecords(stages.begin("Reading your entries"), (run) => damage.push(run));
    const text = await stages.run("Writing the file", write(records));
    stages.pause();
    const isPartial = damage.length > 0;
    if (isPartial && !(await confirmPartial(damage))) return;
    const name = `gig-tax-${what}-${localDayOf(new Date())}${isPartial ? "-partial" : ""}.${extension}`;
    await shareFile({ name, mimeType, text });
  });
}

export function useCsvExport(): LongJob {
  return useExport({ what: "entries", extension: "csv", mimeType: "text/csv", write: entriesCsv });
}

function backupText(records: Records): Sliced<string> {
  const { theme } = usePreferences.getState();
  return writeBackupInSlices({ records, theme, appVersion: APP_VERSION, exportedAt: new Date().toISOString() });
}

export function useBackupExport(): LongJob {
  return useExport({ what: "backup", extension: "json", mimeType: "application/json", write: backupText });
}
