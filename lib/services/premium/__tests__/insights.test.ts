import { estimateYear } from "@/lib/services/estimate/estimate";
import { booksOf } from "@/lib/services/records/books";
import { money } from "@/lib/services/steps/figure";
import { makeRecords } from "@/test-support/records";

import { compareYears, describeChange, yearsWithData } from "../insights";

const books = booksOf(
  makeRecords({
    earnings: [
      ["2024-05-01", 1],
      ["2025-03-10", 300],
      ["2025-03-11", 40_000],
      ["2026-01-20", 200, 100],
      ["2026-03-25", 50_000],
    ],
    trips: [["2025-08-01", 100]],
  }),
);
const valuesOf = (figures) => Object.values(figures).map(({ value }) => value);

test("only years that hold entries and can be estimated count", () => {
  expect(yearsWithData(books, "2027-01-06")).toEqual([2025, 2026]);
  expect(yearsWithData(books, "2025-12-31")).toEqual([2025]);
});

test("a part year meets the same part of the other, taxed the same way", () => {
  const { earlier, later, notes } = compareYears(books, 2025, 2026, "2026-03-10");
  expect(valuesOf(earlier)).toEqual([300_00, 300_00, 0, 42_39]);
  expect(valuesOf(later)).toEqual(valuesOf(earlier));
  expect(notes).toEqual(["Both years count January 1 through March 10.", "Your 2025 entries start in March."]);
});

test("finished years match their own estimates", () => {
  const { earlier, later } = compareYears(books, 2025, 2026, "2027-01-06");
  for (const [year, figures] of [
    [2025, earlier],
    [2026, later],
  ]) {
    const { lines, profit, taxes } = estimateYear(books, year, "2027-01-06");
    const expected = [lines.gross.result.value, lines.netProfit.result.value, profit.totals.miles, taxes.total];
    expect(valuesOf(figures)).toEqual(expected);
  }
});

test("February 29 meets all of the other year's February", () => {
  const leap = booksOf(
    makeRecords({
      earnings: [
        ["2027-02-28", 5],
        ["2027-03-01", 7],
        ["2028-02-29", 9],
      ],
    }),
  );
  const { earlier, later } = compareYears(leap, 2027, 2028, "2028-02-29");
  expect([earlier.Earnings.value, later.Earnings.value]).toEqual([5_00, 9_00]);
});

test.each([
  [100_00, 112_00, "Up $12.00 (12%)"],
  [100_00, -50_00, "Down $150.00 (150%)"],
  [0, 5_00, "Up $5.00"],
  [-5_00, 5_00, "Up $10.00"],
  [5_00, 5_00, "No change"],
])("%d to %d reads %s", (earlier, later, words) => {
  expect(describeChange(money(earlier, ""), money(later, ""))).toBe(words);
});
