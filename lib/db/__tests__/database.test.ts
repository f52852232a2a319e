import fc from "fast-check";

import { EMPTY_SETUP } from "@/lib/services/records/defaults";
import { NEW_DEVICE } from "@/lib/services/records/device-state";
import { summarize } from "@/lib/services/records/summary";
import { disk } from "@/test-support/native/sqlite";
import { anyEntry, anyRecords, anySetup } from "@/test-support/random-records";
import { makeRecords } from "@/test-support/records";
import { freshDatabase, reopenDatabase } from "@/test-support/storage";

import { readBackup } from "../backup/read";
import { writeBackup } from "../backup/write";

const byDate = (entries) => [...entries].sort((a, b) => a.date.localeCompare(b.date));
const byId = (entries) => [...entries].sort((a, b) => a.id - b.id);
const busyDay = (count) => makeRecords({ earnings: Array(count).fill(["2026-03-02", 10]) });

async function allPages(database, filter, cursor) {
  const { entries, next } = await database.readPage(filter, cursor);
  return next === null ? entries : [...entries, ...(await allPages(database, filter, next))];
}

test("a new install is empty", async () => {
  expect((await freshDatabase()).snapshot()).toEqual({ setup: EMPTY_SETUP, device: NEW_DEVICE, months: [] });
});

test("the file, and everything ever sent to SQLite, holds none of the typed text", async () => {
  const { setup, entries } = makeRecords({
    profile: { state: "NY", locality: "Yonkers" },
    earnings: [["2026-03-17", 987_654.32, 0, 0, "zeppelin"]],
  });
  const database = await freshDatabase();
  await database.commit({ setup: () => setup, add: [{ ...entries[0], note: "Aunt Matilda" }] });
  const rows = await disk.run("SELECT value FROM sealed");
  const decoded = rows.map(({ value }) => atob(value));
  const raw = [JSON.stringify(disk.log), Buffer.from(disk.cutPower()).toString("latin1"), ...decoded].join();
  expect(rows).toHaveLength(5);
  expect(raw).not.toMatch(/Yonkers|zeppelin|Matilda|98765432|2026-03-17/i);
});

test("a save and a first page touch a few bounded rows, however busy the month is", async () => {
  const records = busyDay(3000);
  await freshDatabase(records);
  disk.log = [];
  const database = await reopenDatabase();
  const chunksTouched = () => disk.log.splice(0).filter(({ params }) => /entries\//.test(params[0])).length;
  expect(chunksTouched()).toBe(0);
  await database.readPage({});
  expect(chunksTouched()).toBe(1);
  await database.commit({ add: [{ ...records.entries[0], id: "new", date: "2026-03-03" }] });
  expect(chunksTouched()).toBeLessThanOrEqual(3);
});

test("a repeated save stores one entry, and a stale edit or a dangling reference is refused", async () => {
  const records = busyDay(1);
  const [entry] = records.entries;
  const database = await freshDatabase(records);
  const moveTo = (date) => database.commit({ remove: [entry], add: [{ ...entry, date }] });
  await Promise.all([moveTo("2026-04-01"), moveTo("2026-04-01")]);
  await expect(moveTo("2026-05-01")).rejects.toMatchObject({ problem: "entryGone" });
  await expect(database.commit({ setup: (setup) => ({ ...setup, platforms: [] }) })).rejects.toMatchObject({
    problem: "unknownReference",
  });
  expect(await database.readEntry(entry)).toBeNull();
  expect(await database.readEntries({})).toEqual([{ ...entry, date: "2026-04-01" }]);
});

test("after any commits, entries, pages and summaries match a plain list", async () => {
  const date = fc.constantFrom("2026-02-28", "2026-03-01", "2026-03-02", "2026-03-31");
  const step = fc.record({
    add: fc.array(fc.tuple(anyEntry, date), { maxLength: 150, size: "max" }),
    removeEvery: fc.constantFrom(1, 2, 7, 1000),
    reassign: fc.constantFrom(
      undefined,
      { field: "platformId", from: "a", to: "null" },
      { field: "categoryId", from: "own", to: "tolls" },
    ),
  });
  const property = fc.asyncProperty(anySetup, fc.array(step, { maxLength: 8 }), async (setup, steps) => {
    let database = await freshDatabase({ setup, entries: [] });
    let model = [];
    for (const [n, { removeEvery, reassign, ...rest }] of steps.entries()) {
      const add = rest.add.map(([entry, day], i) => ({ ...entry, date: day, id: `${n}/${i}` }));
      const remove = model.filter((_, i) => i % removeEvery === 0);
      await database.commit({ add, remove, reassign });
      model = byDate([...model.filter((entry) => !remove.includes(entry)), ...add]).map((entry) =>
        reassign && entry[reassign.field] === reassign.from ? { ...entry, [reassign.field]: reassign.to } : entry,
      );
      expect(database.snapshot().months).toEqual(summarize(model));
    }
    database = await reopenDatabase();
    expect(database.snapshot().months).toEqual(summarize(model));
    expect(await allPages(database, {})).toEqual([...model].reverse());
    expect(
      await allPages(database, { kind: "trip", platformId: "null", from: "2026-03-01", to: "2026-03-02" }),
    ).toEqual(model.filter((e) => e.kind === "trip" && e.platformId === "null" && /03-0/.test(e.date)).reverse());
  });
  await fc.assert(property, { seed: 1, numRuns: 15, endOnFailure: true });
});

test("any data, exported and restored on a clean install, gives identical records and totals", async () => {
  const property = fc.asyncProperty(anyRecords, async ({ setup, entries }) => {
    const first = await freshDatabase();
    const { months } = await first.commit({ setup: () => setup, add: entries });
    const records = await first.readRecords();
    const text = writeBackup({ records, appVersion: "1.0.0", exportedAt: "2027-01-06T12:00:00Z" });

    await freshDatabase(readBackup(new TextEncoder().encode(text), "1.0.0").records);
    const second = await reopenDatabase();
    expect(second.snapshot()).toEqual({ setup, months, device: NEW_DEVICE });
    expect(byId(await second.readEntries({}))).toEqual(entries);
  });
  await fc.assert(property, { seed: 2, numRuns: 40, endOnFailure: true });
});
