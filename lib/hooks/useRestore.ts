import { checkBackupSize } from "@/lib/db/backup/decode";
import type { Backup } from "@/lib/db/backup/format";
import { readBackupInSlices } from "@/lib/db/backup/read";
import { restoreDatabase } from "@/lib/db/open";
import { APP_VERSION } from "@/lib/device/app-version";
import { pickFile } from "@/lib/device/pick-file";
import { formatDay, localDayOf } from "@/lib/services/calendar";
import { describeContents } from "@/lib/services/export/contents";
import { useCurrent } from "@/lib/store/current";
import { confirm, toast } from "@/lib/store/feedback";
import { usePreferences } from "@/lib/store/preferences";

import { reloadDatabase } from "./useDatabase";
import { type LongJob, useLongJob } from "./useLongJob";

function confirmRestore({ records, exportedAt }: Backup): Promise<boolean> {
  const isNewInstall = useCurrent.getState().snapshot?.setup.profiles.length === 0;
  const contents = [`Saved on ${formatDay(localDayOf(new Date(exportedAt)))}`, ...describeContents(records)];
  const warning = "\n\nIt will replace everything that is in the app now. This cannot be undone.";
  return confirm({
    title: "Restore this backup?",
    message: contents.map((line) => `• ${line}`).join("\n") + (isNewInstall ? "" : warning),
    action: isNewInstall ? "Restore" : "Replace my data",
    destructive: !isNewInstall,
  });
}

/** Picks a file, checks all of it, shows what it holds, asks, and only then replaces the records. */
export function useRestore(): LongJob {
  return useLongJob(async (stages) => {
    const bytes = await pickFile(checkBackupSize);
    if (!bytes) return;
    const backup = await stages.run("Checking the file", readBackupInSlices(bytes, APP_VERSION));
    stages.pause();
    if (!(await confirmRestore(backup))) return;

    await restoreDatabase(backup.records, stages.begin("Restoring"));
    await reloadDatabase();
    if (backup.theme) usePreferences.setState({ theme: backup.theme });
    toast("Your backup is restored.");
  });
}
