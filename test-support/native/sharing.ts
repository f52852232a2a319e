// expo-sharing. It reads each file while the sheet is open, as the receiving app would.
import { File } from "expo-file-system";

/** `{ name, mimeType, text }` for each file shared. */
export const sharedFiles = [];

export const shareAsync = jest.fn(async (uri, { mimeType }) => {
  const file = new File(uri);
  sharedFiles.push({ name: file.name, mimeType, text: await file.text() });
});
