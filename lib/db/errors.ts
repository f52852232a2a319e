const MESSAGES = {
  missingKey: "The key that unlocks your records is no longer on this device.",
  damaged: "Some of your saved records are damaged and can't be read. Restore a backup to get them back.",
  newerFormat: "Your records were saved by a newer version of this app. Update the app to open them.",
  otherTab: "Your records are open in another tab.",
  diskFull: "This device is out of storage space. Free up some space, then try again.",
  unavailable: "This device's storage isn't responding. Nothing was changed. Try again.",
  entryGone: "This entry was already changed or deleted. Go back and open it again.",
  unknownReference: "Some entries would be left without their platform or category, so nothing was changed.",
} as const;

export type StorageProblem = keyof typeof MESSAGES;

/** A failure whose message is fit to show the user. */
export class StorageError extends Error {
  constructor(
    readonly problem: StorageProblem,
    cause?: unknown,
  ) {
    super(MESSAGES[problem], { cause });
    this.name = "StorageError";
  }
}

/** expo-sqlite passes on SQLite's message but not its result code. */
function problemOf(error: unknown): StorageProblem {
  const message = String(error);
  if (/disk is full|QuotaExceeded/.test(message)) return "diskFull";
  return /malformed|not a database|no such table/.test(message) ? "damaged" : "unavailable";
}

/** For `catch`: rethrows any failure of the device's storage as a `StorageError`. */
export function failStorage(error: unknown): never {
  throw error instanceof StorageError ? error : new StorageError(problemOf(error), error);
}
