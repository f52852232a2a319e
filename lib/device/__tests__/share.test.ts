import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { shareAsync, sharedFiles } from "@/test-support/native/sharing";

import { shareExistingFile, shareFile } from "../share";

const filesIn = (folder) => folder.list().flatMap((item) => (item instanceof Directory ? filesIn(item) : item.name));

beforeEach(() => jest.useFakeTimers());

test("a shared file leaves the cache: at once on iOS, and on Android after the other app has had time", async () => {
  const file = { name: "a.csv", mimeType: "text/csv", text: "é" };
  await shareFile(file);
  expect(sharedFiles.at(-1)).toEqual(file);
  expect(filesIn(Paths.cache)).toEqual(Platform.OS === "ios" ? [] : ["a.csv"]);
  jest.runOnlyPendingTimers();
  expect(filesIn(Paths.cache)).toEqual([]);
});

test("an existing file leaves the cache too, even when sharing fails", async () => {
  const printed = new File(Paths.cache, "print.pdf");
  printed.write("%PDF");
  shareAsync.mockRejectedValueOnce(new Error("No activity"));
  const sharing = shareExistingFile({ name: "b.pdf", mimeType: "application/pdf", uri: printed.uri });
  await expect(sharing).rejects.toThrow("couldn't be shared");
  jest.runOnlyPendingTimers();
  expect(filesIn(Paths.cache)).toEqual([]);
});
