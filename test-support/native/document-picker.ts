// expo-document-picker. It is canceled unless a test has called `pickNext`.
import { File, Paths } from "expo-file-system";

export const getDocumentAsync = jest.fn(async () => ({ canceled: true, assets: null }));

/** The next pick gives a copy of this text in the cache, as a phone does. */
export function pickNext(text, size = text.length) {
  getDocumentAsync.mockImplementationOnce(async () => {
    const file = new File(Paths.cache, "DocumentPicker", "picked.json");
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    return { canceled: false, assets: [{ uri: file.uri, name: file.name, size }] };
  });
}
