import { getDocumentAsync } from "expo-document-picker";

export async function pickFile(checkSize: (byteCount: number) => void): Promise<Uint8Array | null> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset?.file) return null;
  URL.revokeObjectURL(asset.uri);
  checkSize(asset.file.size);
  return new Uint8Array(await asset.file.arrayBuffer());
}
