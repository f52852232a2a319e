import { useEffect } from "react";

import { writeBackupInSlices } from "@/lib/db/backup/write";
import { APP_VERSION } from "@/lib/device/app-version";
import { clearSharedFiles, shareFile } from "@/lib/device/share";
import { localDayOf } from "@/lib/services/calendar";
import { entriesCsv } from "@/lib/services/export/csv";
import type { Records } from "@/lib/services/records/books";
import { usePreferences } from "@/lib/store/preferences";

import { database } from "./useDatabase";
import { type LongJob, type Stages, useLongJob } from "./useLongJob";

const fileName = (what: string, extension: string): string => `gig-tax-${what}-${localDayOf(new Date())}.${extension}`;

async function readRecords(stages: Stages): Promise<Records> {
  return (await database()).readRecords(stages.begin("Reading your entries"));
}

/** At launch, deletes any shared file that outlived the last run. */
export function useSharedFileCleanup(): void {
  useEffect(clearSharedFiles, []);
}

export function useCsvExport(): LongJob {
  return useLongJob(async (stages) => {
    const text = await stages.run("Writing the file", entriesCsv(await readRecords(stages)));
    stages.pause();
    await shareFile({ name: fileName("entries", "csv"), mimeType: "text/csv", text });
  });
}

export function useBackupExport(): LongJob {
  return useLongJob(async (stages) => {
    const backup = {
      records: await readRecords(stages),
      theme: usePreferences.getState().theme,
      appVersion: APP_VERSION,
      exportedAt: new Date().toISOString(),
    };
    const text = await stages.run("Writing the file", writeBackupInSlices(backup));
    stages.pause();
    await shareFile({ name: fileName("backup", "json"), mimeType: "application/json", text });
  });
}
