// Every later release must open these files as they are. Add new fixtures beside them; never rewrite these.
import { readFileSync } from "node:fs";

import { summarize } from "@/lib/services/records/summary";
import { keychain } from "@/test-support/native/secure-store";
import { disk } from "@/test-support/native/sqlite";
import { wipeStorage } from "@/test-support/storage";

import { readBackup } from "../backup/read";
import { openDatabase } from "../open";
import keys from "./fixtures/database-v1-keychain.json";

const fixture = (name) => new Uint8Array(readFileSync(`${__dirname}/fixtures/${name}`));

test("a version 1 backup opens", () => {
  expect(readBackup(fixture("backup-v1.json")).records).toMatchObject({
    setup: {
      activeTaxYear: 2026,
      profiles: [{ locality: "Yonkers", priorYearTax: 2875_40, claimQbi: false }],
      w2Jobs: [{ payPerPeriod: 820_00, withheldToDate: { federal: 1440_00, state: 910_55, local: 152_00 } }],
      payments: [{ jurisdiction: "state", amount: 60_00 }],
    },
    entries: [
      { kind: "earning", date: "2024-11-02" },
      { kind: "earning", amount: 2310_07, tips: 41_50, hours: 9.25, note: "Snow day, jalapeño poppers" },
      { kind: "expense", categoryId: "bags", amount: 34_19 },
      { kind: "trip", miles: 61.7, endLocation: "White Plains" },
    ],
  });
});

test("a version 1 database opens, with the records of that backup", async () => {
  await wipeStorage();
  disk.reset(fixture("database-v1.sqlite"));
  for (const [name, key] of Object.entries(keys)) keychain.set(name, key);

  const database = await openDatabase();
  const { records } = readBackup(fixture("backup-v1.json"));
  expect(await database.readRecords()).toEqual(records);
  expect(database.snapshot().months).toEqual(summarize(records.entries));
  expect(database.snapshot().device.biometricLock).toBe(true);
});
