import Papa from "papaparse";

import { makeRecords } from "@/test-support/records";

import { runAtOnce } from "../../slices";
import { entriesCsv } from "../csv";

const rowsOf = (records) => Papa.parse(runAtOnce(entriesCsv(records)), { header: true, skipEmptyLines: true }).data;

test("each kind fills its own columns, under a byte-order mark and one header", () => {
  const records = makeRecords({
    earnings: [["2026-03-02", 1234.5, 6, 7.5]],
    expenses: [["2026-03-03", 0.07]],
    trips: [["2026-03-31", 2500]],
  });
  records.entries[2].isMonthlyTotal = true;
  expect(runAtOnce(entriesCsv(records)).split("\r\n")).toEqual([
    "\uFEFFDate,Type,Monthly total,Platform,Pay,Tips,Hours,Category,Expense,Miles,Purpose,From,To,Note",
    "2026-03-02,Earning,,Rides,1234.50,6.00,7.5,,,,,,,",
    "2026-03-03,Expense,,,,,,Supplies,0.07,,,,,",
    "2026-03-31,Trip,Yes,,,,,,,2500,,,,",
    "",
  ]);
});

test("text stays whole, and never starts a formula", () => {
  const plain = ['Café, "Zoë"\nline two', "a = b"];
  const formulas = ["=1+1", "+1", "-1", "@SUM(A1)", "=1\n+1", " =1", "\tx"];
  const records = makeRecords({ earnings: Array(9).fill(["2026-03-02", 1]) });
  for (const [i, note] of [...plain, ...formulas].entries()) records.entries[i].note = note;
  expect(rowsOf(records).map(({ Note }) => Note)).toEqual([...plain, ...formulas.map((note) => `'${note}`)]);
});

test("a long list has one row for each entry", () => {
  expect(rowsOf(makeRecords({ trips: Array(1001).fill(["2026-03-02", 1]) }))).toHaveLength(1001);
});
