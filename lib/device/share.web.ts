import type { ExistingFile, TextFile } from "./share-types";

/** Safari starts reading a download some time after the click. */
const RELEASE_AFTER_MS = 60_000;

/** A download leaves nothing in the app's storage. */
export function clearSharedFiles(): void {}

export async function shareExistingFile({ name, uri }: ExistingFile): Promise<void> {
  Object.assign(document.createElement("a"), { href: uri, download: name }).click();
}

export async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const uri = URL.createObjectURL(new Blob([text], { type: mimeType }));
  await shareExistingFile({ name, mimeType, uri });
  setTimeout(() => URL.revokeObjectURL(uri), RELEASE_AFTER_MS);
}
