import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { ExistingFile, TextFile } from "./share-types";

/**
 * On iOS the share sheet closes once the other app is done with the file. On Android it can close first, and an app
 * such as Drive or Gmail reads the file afterward, so the file must stay a little longer.
 */
const ANDROID_GRACE_MS = 2 * 60_000;

const outbox = (): Directory => new Directory(Paths.cache, "outbox");

let sweep: ReturnType<typeof setTimeout> | undefined;

/** Deletes every file that was handed to the share sheet. Call at launch too, in case the app was closed first. */
export function clearSharedFiles(): void {
  clearTimeout(sweep);
  if (outbox().exists) outbox().delete();
}

async function share(name: string, mimeType: string, fill: (file: File) => void | Promise<void>): Promise<void> {
  clearTimeout(sweep);
  const file = new File(outbox(), name);
  try {
    outbox().create({ idempotent: true });
    if (file.exists) file.delete();
    await fill(file);
    await shareAsync(file.uri, { mimeType });
  } catch (cause) {
    throw new Error("The file couldn't be shared. Check that this device has free space, then try again.", { cause });
  } finally {
    if (Platform.OS === "android") sweep = setTimeout(clearSharedFiles, ANDROID_GRACE_MS);
    else clearSharedFiles();
  }
}

export function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  return share(name, mimeType, (file) => file.write(text));
}

/** Shares a file under a new name. The original is moved, so it does not stay in the cache either. */
export function shareExistingFile({ name, mimeType, uri }: ExistingFile): Promise<void> {
  return share(name, mimeType, (file) => new File(uri).move(file));
}
