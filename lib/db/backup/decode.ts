// From bytes to the JSON of a backup that this version of the app can read.
import { formatVersion } from "./fields";
import { FORMAT, FORMAT_VERSION } from "./format";
import { readAt } from "./refusal";
import { writerVersion } from "./schema";

const MAX_MEGABYTES = 50;
const NOT_A_BACKUP = "This file is not a Gig Tax Set Aside backup. Choose the .json file that the app saved.";

/** Call this with the file's size before reading it. */
export function checkBackupSize(byteCount: number): void {
  if (byteCount > MAX_MEGABYTES * 1024 * 1024) {
    throw new Error(`This file is too large. A backup can be up to ${MAX_MEGABYTES} MB.`);
  }
}

function textOf(bytes: Uint8Array): string {
  try {
    // With `stream`, a file that stops in the middle of a letter is reported as cut off, not as the wrong encoding.
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes, { stream: true }).trim();
  } catch {
    throw new Error("This file is not UTF-8 text. Choose the .json file that the app saved, or save it as UTF-8.");
  }
}

function isCutOff(text: string): boolean {
  const outsideStrings = text.replace(/\\./g, "").replace(/"[^"]*("|$)/g, "");
  return outsideStrings.split("{").length > outsideStrings.split("}").length;
}

function jsonOf(text: string): unknown {
  if (text === "") throw new Error("This file is empty.");
  try {
    return JSON.parse(text);
  } catch (error) {
    if (!text.startsWith("{") && !text.includes(`"${FORMAT}"`)) throw new Error(NOT_A_BACKUP);
    if (isCutOff(text)) throw new Error("This file is cut off before its end. Copy or download it again.");
    throw new Error(`This file is not valid JSON: ${(error as Error).message.replace(/\s+/g, " ")}`);
  }
}

function isNewer(version: string, than: string): boolean {
  const [own, other] = [version, than].map((text) => text.split(/\D/, 3).map(Number)) as [number[], number[]];
  return (own.map((part, i) => part - other[i]!).find((difference) => difference !== 0) ?? 0) > 0;
}

export function decodeBackup(bytes: Uint8Array, ownVersion?: string): { file: unknown; appVersion: string } {
  checkBackupSize(bytes.length);
  const file = jsonOf(textOf(bytes));
  if ((file as { format?: unknown } | null)?.format !== FORMAT) throw new Error(NOT_A_BACKUP);

  // The versions come first, since a newer file may differ in any other way.
  const version = readAt(file, ["version"], formatVersion);
  if (version > FORMAT_VERSION) {
    throw new Error(`This backup is in a newer format (version ${version}). Update the app to restore it.`);
  }
  const appVersion = readAt(file, ["appVersion"], writerVersion);
  if (ownVersion !== undefined && isNewer(appVersion, ownVersion)) {
    throw new Error(`This backup is from a newer app (${appVersion}; this is ${ownVersion}). Update to restore it.`);
  }
  return { file, appVersion };
}
