// expo-document-picker. It is canceled unless a test has called `pickNext`.
import { File, Paths } from "expo-file-system";

export const pickedFile = () => new File(Paths.document, "picked.json");

export const getDocumentAsync = jest.fn(async () => ({ canceled: true, assets: null }));

/** The next pick gives a file that holds this text, at `pickedFile`. */
export function pickNext(text, size = text.length) {
  getDocumentAsync.mockImplementationOnce(async () => {
    const file = pickedFile();
    file.create({ overwrite: true });
    file.write(text);
    return { canceled: false, assets: [{ uri: file.uri, name: file.name, size }] };
  });
}
