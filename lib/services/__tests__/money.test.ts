import fc from "fast-check";

import {
  apportion,
  formatMoney,
  formatMoneyShort,
  formatNumber,
  formatPercent,
  roundHalfUp,
  sum,
  toCents,
} from "../money";

test("an amount times a rate rounds half up exactly as whole-number arithmetic does", () => {
  const rates = fc.oneof(
    fc.constantFrom(923_500, 153_000, 124_000, 29_000, 250_000, 30_780),
    fc.integer({ min: 1, max: 1e6 }),
  );
  const amounts = fc.oneof(
    fc.nat(1e8),
    fc.nat(1e5).map((n) => n * 250),
  );
  fc.assert(
    fc.property(amounts, rates, (cents, millionths) => {
      const exact = (BigInt(cents) * BigInt(millionths) + 500_000n) / 1_000_000n;
      expect(roundHalfUp(cents * (millionths / 10_000 / 100))).toBe(Number(exact));
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test("rounding never gives a negative zero", () => {
  expect([roundHalfUp(-0.2), roundHalfUp(-0), roundHalfUp(-2.5), toCents(1.005), toCents(19.99)]).toEqual([
    0, 0, -3, 101, 1999,
  ]);
});

test("figures print as Americans write them", () => {
  expect([0, 5, 100_005, 123_456_789, -42_500].map(formatMoney)).toEqual([
    "$0.00",
    "$0.05",
    "$1,000.05",
    "$1,234,567.89",
    "−$425.00",
  ]);
  expect([1_610_000, 1_610_050].map(formatMoneyShort)).toEqual(["$16,100", "$16,100.50"]);
  expect([1200, 88.4, 0.1 + 0.2].map(formatNumber)).toEqual(["1,200", "88.4", "0.3"]);
  expect([0.9235, 0.03078, 0.001395].map(formatPercent)).toEqual(["92.35%", "3.078%", "0.1395%"]);
});

test("shares add up to the total, and each is within a cent of exact", () => {
  fc.assert(
    fc.property(fc.nat(1e9), fc.array(fc.nat(1e7), { minLength: 1 }), (total, weights) => {
      fc.pre(sum(weights) > 0);
      const parts = apportion(total, weights);
      expect(sum(parts)).toBe(total);
      parts.forEach((part, i) => expect(Math.abs(part - (total * weights[i]) / sum(weights))).toBeLessThan(1));
    }),
    { seed: 2 },
  );
});
