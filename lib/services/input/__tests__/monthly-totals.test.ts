import fc from "fast-check";

import { sum } from "@/lib/services/money";
import { LIMITS } from "@/lib/services/records/limits";
import { figuresOf, monthsSoFar, replaceTotals, spread } from "@/lib/services/records/monthly-totals";
import { makeRecords } from "@/test-support/records";

import { totalsSchema, totalsValues } from "../monthly-totals";

const today = "2026-09-10";
const months = monthsSoFar(2026, today);
const filing = { today, platformId: "all", categoryId: "supplies" };
const read = (typed, entries = []) =>
  totalsSchema(months, today).safeParse({ ...totalsValues(months, entries, "supplies"), ...typed });

test("one total is spread to the cent, and no month passes the limit on miles", () => {
  const cents = fc.nat(50_000_000);
  fc.assert(
    fc.property(cents, cents, cents, fc.nat(620_000), fc.nat(8), (pay, tips, expenses, tenths, first) => {
      const total = { earnings: pay + tips, tips, expenses, miles: tenths / 10 };
      const parts = [...spread(total, months.slice(first), today).values()];
      for (const name of Object.keys(total)) expect(sum(parts.map((part) => part[name]))).toBeCloseTo(total[name], 5);
      expect(parts.every((part) => part.tips <= part.earnings && part.miles <= LIMITS.milesPerMonth)).toBe(true);
    }),
    { seed: 1099 },
  );
});

test("totals are marked and dated at each month's end, and this month counts only its days so far", () => {
  const { figures } = read({ from: "2026-08", earnings_whole: "$4,000", miles_whole: "8,000 mi" }).data;
  expect(replaceTotals([], figures, filing).add).toMatchObject([
    { kind: "earning", date: "2026-08-31", amount: 300_000, isMonthlyTotal: true },
    { kind: "trip", date: "2026-08-31", miles: 6000, isMonthlyTotal: true },
    { kind: "earning", date: today, amount: 100_000, isMonthlyTotal: true },
    { kind: "trip", date: today, miles: 2000, isMonthlyTotal: true },
  ]);
});

test("the months offered end before the first entry", () => {
  const { entries } = makeRecords({ earnings: [["2026-05-20", 100]] });
  expect(totalsValues(months, entries, "supplies")).toMatchObject({
    mode: "spread",
    from: "2026-01",
    through: "2026-04",
  });
});

test("saving again replaces the totals and leaves logged entries alone", () => {
  const totals = replaceTotals([], read({ earnings_whole: "900", expenses_whole: "50" }).data.figures, filing).add;
  const entries = [...totals, ...makeRecords({ earnings: [["2026-05-20", 100]] }).entries];
  const { remove, add } = replaceTotals(entries, read({}, entries).data.figures, filing);
  expect(remove).toEqual(totals);
  expect(figuresOf(add)).toEqual(figuresOf(totals));
});

test.each([
  [{}, "earnings_whole", "Enter what you earned."],
  [{ earnings_whole: "5", from: "2026-06", through: "2026-02" }, "through", "cannot come before"],
  [{ earnings_whole: "5", tips_whole: "6" }, "tips_whole", "part of your earnings"],
  [{ mode: "byMonth", "miles_2026-03": "70000" }, "miles_2026-03", "0 to 62,000"],
])("%j is refused", (typed, field, message) => {
  expect(read(typed).error.issues).toMatchObject([{ path: [field], message: expect.stringContaining(message) }]);
});
