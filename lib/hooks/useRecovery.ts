import { Platform } from "react-native";

import { StorageError, type StorageProblem } from "@/lib/db/errors";
import { eraseDatabase } from "@/lib/db/open";
import { clearFlags } from "@/lib/device/flags";
import { clearSharedFiles } from "@/lib/device/share";
import { confirm, toast, toastError } from "@/lib/store/feedback";
import { usePreferences } from "@/lib/store/preferences";

import { reloadDatabase } from "./useDatabase";

/** Null for a failure that did not come from storage. */
export const storageProblemOf = (error: Error): StorageProblem | null =>
  error instanceof StorageError ? error.problem : null;

/** In a browser, SQLite's worker cannot start a second time after it has failed, so the page is loaded again. */
export async function tryOpeningAgain(): Promise<void> {
  if (Platform.OS === "web") location.reload();
  else await reloadDatabase();
}

/** Asks, then leaves the app as on a new install. Reminders follow the emptied records, and so are canceled. */
export async function eraseAllData(): Promise<void> {
  const agreed = await confirm({
    title: "Erase all data?",
    message:
      "Every entry, payment and setting on this device will be deleted. Only a backup can bring them back. Erasing does not cancel a subscription.",
    action: "Erase everything",
    destructive: true,
  });
  if (!agreed) return;
  try {
    await eraseDatabase();
    clearSharedFiles();
    usePreferences.setState(usePreferences.getInitialState());
    await clearFlags();
    toast("All data is erased.");
  } catch (error) {
    toastError(error);
  }
  await reloadDatabase();
}
