import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { readBackup } from "@/lib/db/backup/read";
import { writeBackup } from "@/lib/db/backup/write";
import { openDatabase } from "@/lib/db/open";
import { usePreferences } from "@/lib/store/preferences";
import { launchApp, press, renderApp } from "@/test-support/app";
import { pickedFile, pickNext } from "@/test-support/native/document-picker";
import { phone } from "@/test-support/native/notifications";
import { keychain } from "@/test-support/native/secure-store";
import { sharedFiles } from "@/test-support/native/sharing";
import { disk } from "@/test-support/native/sqlite";
import { makeRecords } from "@/test-support/records";
import { freshDatabase } from "@/test-support/storage";

const records = makeRecords({ year: 2027, earnings: [["2027-01-04", 1000]] });
const other = makeRecords({ earnings: [["2026-05-04", 9000]] });
const backup = writeBackup({ records, theme: "dark", appVersion: "0.0.1", exportedAt: "2027-01-05T12:00:00Z" });
const stored = async () => (await openDatabase()).readRecords();

test("a backup from the share sheet restores on a new install, with its theme but not the subscription", async () => {
  await renderApp({ records, url: "/export" });
  usePreferences.setState({ theme: "dark" });
  await press("Save a backup");
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  const [{ name, text }] = sharedFiles;
  expect(name).toBe("gig-tax-backup-2027-01-06.json");
  expect(text).not.toMatch(/entitlement|biometricLock/);

  screen.unmount();
  usePreferences.setState({ theme: "system" });
  await renderApp();
  pickNext(text);
  await press("Restore a backup");
  expect(await screen.findByText(/1 earning, 0 expenses and 0 trips/)).toBeVisible();
  await press("Restore");
  expect(await screen.findByTestId("set-aside")).toHaveTextContent("$141.30");
  await waitFor(() => expect(usePreferences.getState().theme).toBe("dark"));
  // The iOS copy is the app's to delete. The Android file is the user's own.
  expect(pickedFile().exists).toBe(Platform.OS === "android");
});

test("a canceled, cut-off, newer or oversized restore changes nothing", async () => {
  await renderApp({ records: other, url: "/export" });
  pickNext(backup);
  await press("Restore a backup");
  await press("Cancel");
  for (const [file, message] of [
    [[backup.slice(0, 300)], /cut off/],
    [[backup.replace("0.0.1", "99.0.0")], /newer app/],
    [[backup, 60_000_000], /up to 50 MB/],
  ]) {
    pickNext(...file);
    await press("Restore a backup");
    expect(await screen.findByText(message)).toBeVisible();
  }
  expect(await stored()).toEqual(other);
});

test("with a damaged chunk, the other entries can still be backed up, after a warning", async () => {
  const both = makeRecords({
    earnings: [
      ["2026-01-05", 5],
      ["2026-03-02", 10],
    ],
  });
  await renderApp({ records: both, url: "/export" });
  await disk.run("DELETE FROM sealed WHERE name = 'entries/2026-01/1'");
  await press("Save a backup");
  expect(await screen.findByText(/lack 1 of your entries from January 5, 2026/)).toBeVisible();
  await press("Save the rest");
  await waitFor(() => expect(sharedFiles.at(-1)?.name).toBe("gig-tax-backup-2027-01-06-partial.json"));
  expect(readBackup(Buffer.from(sharedFiles.at(-1).text)).records).toEqual({ ...both, entries: [both.entries[1]] });
});

test("erasing removes the records, the key, the flags and the reminders", async () => {
  phone.permission = "allowed";
  await renderApp({ records: other, url: "/settings" });
  await waitFor(() => expect(phone.pending.size).toBeGreaterThan(0));
  const oldKeys = [...keychain.values()];
  usePreferences.setState({ theme: "dark" });
  await press("Erase all data");
  await press("Erase everything");
  expect(await screen.findByRole("button", { name: "Get started" })).toBeVisible();
  expect((await stored()).entries).toEqual([]);
  expect([...keychain.values()]).not.toEqual(oldKeys);
  expect(await AsyncStorage.getItem("preferences")).toBeNull();
  await waitFor(() => expect(phone.pending.size).toBe(0));
});

describe("the recovery screen", () => {
  async function launchWithoutKey() {
    await freshDatabase(records);
    const keys = [...keychain];
    keychain.clear();
    await launchApp();
    expect(screen.getByText(/key that unlocks your records/)).toBeVisible();
    return keys;
  }

  test("opens the untouched records once the key is back", async () => {
    for (const [name, key] of await launchWithoutKey()) keychain.set(name, key);
    await press("Try again");
    expect(await screen.findByTestId("set-aside")).toHaveTextContent("$141.30");
  });

  test("restores a backup, after a first try that meets a full disk", async () => {
    await launchWithoutKey();
    disk.beforeWrite = () => {
      disk.beforeWrite = null;
      throw new Error("database or disk is full");
    };
    for (const outcome of [/out of storage space/, "Your backup is restored."]) {
      pickNext(backup);
      await press("Restore a backup");
      await press("Replace my data");
      await screen.findByText(outcome);
    }
    expect(await screen.findByTestId("set-aside")).toHaveTextContent("$141.30");
  });

  test("erases and starts over", async () => {
    await launchWithoutKey();
    await press("Erase all data");
    await press("Erase everything");
    expect(await screen.findByRole("button", { name: "Get started" })).toBeVisible();
  });
});
