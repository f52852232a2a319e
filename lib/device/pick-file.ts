import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";

/** Lets the user choose a file, and reads it unless `checkSize` throws. Null when the user cancels. */
export async function pickFile(checkSize: (byteCount: number) => void): Promise<Uint8Array | null> {
  // Any type is offered, because Android often labels a .json file as plain bytes.
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: false })).assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  try {
    checkSize(asset.size ?? file.size);
    return await file.bytes().catch((cause) => {
      throw new Error("That file couldn't be opened. Save a copy on this device, then choose the copy.", { cause });
    });
  } finally {
    // iOS hands over a copy in the app's temporary folder. Android hands over the user's own file.
    if (Platform.OS === "ios" && file.exists) file.delete();
  }
}
