import { summarize } from "@/lib/services/records/summary";
import { makeRecords } from "@/test-support/records";

import { closeDatabase, openDatabase } from "../open";

test("round trip", async () => {
  const records = makeRecords({
    earnings: [
      ["2026-02-01", 10],
      ["2026-03-01", 20],
    ],
    trips: [["2026-02-01", 3]],
  });
  let db = await openDatabase();
  await db.replaceAll(records);
  await db.commit({ remove: [records.entries[1]], add: [{ ...records.entries[1], date: "2026-02-01" }] });
  await closeDatabase();
  db = await openDatabase();
  expect((await db.readPage({})).entries.map(({ id }) => id)).toEqual(["e1", "t0", "e0"]);
  expect(db.snapshot().months).toEqual(summarize(await db.readEntries({})));
});
