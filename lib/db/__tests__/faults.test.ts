import { summarize } from "@/lib/services/records/summary";
import { getItemAsync, keychain } from "@/test-support/native/secure-store";
import { disk } from "@/test-support/native/sqlite";
import { makeRecords } from "@/test-support/records";
import { freshDatabase, reopenDatabase, wipeStorage } from "@/test-support/storage";

import { MIGRATIONS } from "../migrations";
import { closeDatabase, eraseDatabase, openDatabase, restoreDatabase } from "../open";

const OLD = makeRecords({ earnings: [["2026-01-05", 5], ...Array(100).fill(["2026-03-02", 10])] });
const NEW = makeRecords({ year: 2027, trips: [...Array(120).fill(["2027-01-02", 3]), ["2027-02-01", 4]] });
const [january, march] = OLD.entries;

const FAULTS = {
  fails() {
    throw new Error("disk I/O error");
  },
  "loses power": () => disk.cutPower(),
};

async function expectStored(records) {
  const database = await reopenDatabase();
  expect(await database.readRecords()).toEqual(records);
  expect(database.snapshot().months).toEqual(summarize(records.entries));
}

/** Runs `work` with the fault at its first write, then at its second, and so on, until it gets through. */
async function faultEachWrite(fault, work, afterFault) {
  for (let target = 1; ; target++) {
    let writes = 0;
    disk.beforeWrite = () => ++writes === target && fault();
    const error = await work().then(
      () => null,
      (failure) => failure,
    );
    disk.beforeWrite = null;
    if (writes < target) return expect([error, writes > 3]).toEqual([null, true]);
    expect(error).toMatchObject({ name: "StorageError" });
    await afterFault();
  }
}

describe.each(Object.entries(FAULTS))("when each write in turn %s", (_, fault) => {
  beforeEach(() => freshDatabase(OLD));

  test("a save that moves an entry, splits a chunk and changes the setup is all or nothing", async () => {
    const moved = { ...january, date: march.date };
    const setup = { ...OLD.setup, activeTaxYear: 2027 };
    const save = async () => (await openDatabase()).commit({ setup: () => setup, remove: [january], add: [moved] });
    await faultEachWrite(fault, save, async () => {
      expect((await openDatabase()).snapshot()).toMatchObject({ setup: OLD.setup, months: summarize(OLD.entries) });
      await expectStored(OLD);
    });
    await expectStored({ setup, entries: [...OLD.entries.slice(1), moved] });
  });

  test("a restore is all or nothing", async () => {
    await faultEachWrite(
      fault,
      () => restoreDatabase(NEW),
      () => expectStored(OLD),
    );
    await expectStored(NEW);
  });

  test("a restore from the recovery screen is all or nothing", async () => {
    const restore = () => closeDatabase().then(() => restoreDatabase(NEW));
    await faultEachWrite(fault, restore, () => expectStored(OLD));
    await expectStored(NEW);
  });

  test("a migration is all or nothing", async () => {
    const addYear = async (sqlite, vault) => {
      await sqlite.exec("CREATE TABLE extra (id)");
      const setup = await vault.read("setup");
      await vault.write("setup", { ...setup, activeTaxYear: setup.activeTaxYear + 1 });
    };
    const asNextRelease = (work) => {
      MIGRATIONS.push(addYear);
      return work().finally(() => MIGRATIONS.pop());
    };
    await faultEachWrite(
      fault,
      () => asNextRelease(reopenDatabase),
      () => expectStored(OLD),
    );
    await asNextRelease(() => expectStored({ ...OLD, setup: { ...OLD.setup, activeTaxYear: 2027 } }));
  });

  test("a first launch can be tried again", async () => {
    await wipeStorage();
    await faultEachWrite(fault, openDatabase, async () => {
      expect(await disk.run("SELECT name FROM sqlite_master")).toEqual([]);
    });
  });
});

test("a full disk says so, and the same save works once there is room", async () => {
  const database = await freshDatabase(OLD);
  const before = database.snapshot();
  await disk.run("PRAGMA max_page_count = 1");
  const add = NEW.entries;
  await expect(database.commit({ add })).rejects.toThrow(/out of storage space/);
  expect(database.snapshot()).toBe(before);

  await disk.run("PRAGMA max_page_count = 100000");
  await database.commit({ add });
  await expectStored({ ...OLD, entries: [...OLD.entries, ...add] });
});

test.each([
  ["altered", "UPDATE sealed SET value = 'AAAA' || value WHERE name = ?"],
  ["lost", "DELETE FROM sealed WHERE name = ?"],
  ["swapped", "UPDATE sealed SET value = (SELECT value FROM sealed WHERE name LIKE 'entries/2026-03%') WHERE name = ?"],
])("a chunk that was %s gives an error and is not overwritten", async (_, damage) => {
  const database = await freshDatabase(OLD);
  await disk.run(damage, ["entries/2026-01/1"]);
  const rows = await disk.run("SELECT * FROM sealed");
  await expect(database.readRecords()).rejects.toMatchObject({ problem: "damaged" });
  await expect(database.commit({ add: [{ ...january, id: "new" }] })).rejects.toMatchObject({ problem: "damaged" });
  expect(await disk.run("SELECT * FROM sealed")).toEqual(rows);
  expect(await database.readEntries({ from: march.date })).toHaveLength(100);
  expect((await reopenDatabase()).snapshot().months).toEqual(summarize(OLD.entries));
});

describe.each([
  ["a missing key", "missingKey", () => keychain.clear()],
  ["another key", "damaged", () => keychain.set("database-key", btoa("k".repeat(32)))],
  ["a keychain that fails", "unavailable", () => getItemAsync.mockRejectedValueOnce(new Error("Keychain error"))],
  ["a lost month", "damaged", () => disk.run("DELETE FROM sealed WHERE name = 'month/2026-01'")],
  ["a lost format number", "damaged", () => disk.run("PRAGMA user_version = 0")],
  ["a newer format", "newerFormat", () => disk.run("PRAGMA user_version = 99")],
  ["a file that is not SQLite", "damaged", () => disk.reset(new Uint8Array(8192).fill(7))],
])("with %s", (_, problem, damage) => {
  beforeEach(async () => {
    await freshDatabase(OLD);
    await closeDatabase();
    await damage();
    const before = [Buffer.from(disk.cutPower()).toString("hex"), [...keychain]];
    await expect(openDatabase()).rejects.toMatchObject({ problem });
    expect([Buffer.from(disk.cutPower()).toString("hex"), [...keychain]]).toEqual(before);
  });

  test("opening changes nothing, and a backup can be restored", async () => {
    await restoreDatabase(NEW);
    await expectStored(NEW);
  });

  test("erasing leaves no file and no key", async () => {
    await eraseDatabase();
    expect([disk.cutPower(), keychain.size]).toEqual([null, 0]);
  });
});

test("200 overlapping saves all land in order, while the clock runs backward", async () => {
  const database = await freshDatabase(OLD);
  let now = Date.parse("2027-01-06");
  const clock = jest.spyOn(Date, "now").mockImplementation(() => (now -= 86_400_000));
  const added = Array.from({ length: 200 }, (_, i) => ({ ...march, id: `new${i}`, amount: i }));
  await Promise.all(added.flatMap((entry) => [database.commit({ add: [entry] }), database.readPage({})]));
  clock.mockRestore();
  await expectStored({ ...OLD, entries: [...OLD.entries, ...added] });
});
