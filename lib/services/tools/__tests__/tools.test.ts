import fc from "fast-check";

import { sum } from "@/lib/services/money";
import { explanationFaults, reachableFrom } from "@/test-support/explanations";
import { anyYear } from "@/test-support/random-years";
import { makeEstimate } from "@/test-support/records";

import { platformShares } from "../platform-shares";
import { comparePlatforms } from "../platforms";
import { simulate } from "../simulator";

const dollars = (calculation) => calculation && calculation.result.value / 100;

describe("the simulator", () => {
  test("gives what logging the same earning would", () => {
    fc.assert(
      fc.property(anyYear, fc.integer({ min: 1, max: 50_000 }), ({ description, today }, extra) => {
        const before = makeEstimate(description, today);
        const after = makeEstimate(
          { ...description, earnings: [...description.earnings, [`${description.year}-01-01`, extra]] },
          today,
        );
        const simulation = simulate(before, { gross: extra * 100, hours: 7.5 });
        expect(simulation.setAside.result.value).toBe(after.lines.setAside.result.value);
        expect(simulation.change.result.value).toBe(
          after.lines.setAside.result.value - before.lines.setAside.result.value,
        );
        expect(reachableFrom(Object.values(simulation)).flatMap(explanationFaults)).toEqual([]);
      }),
      { seed: 6, numRuns: 150 },
    );
  });

  test("takes its marginal rate before offsets", () => {
    const covered = makeEstimate({ earnings: [["2026-03-02", 5000]], payments: [["2026-04-15", 9000, 1]] });
    const { change, marginalRate, kept, keptPerHour } = simulate(covered, { gross: 500_00, hours: 20 });
    expect([dollars(change), marginalRate.result.value, dollars(kept), dollars(keptPerHour)]).toEqual([
      0, 0.1413, 429.35, 21.47,
    ]);
  });
});

describe("platforms", () => {
  const estimate = makeEstimate({
    earnings: [
      ["2026-08-01", 600, 0, 20, "rides"],
      ["2026-08-01", 100, 0, 2, "food"],
      ["2026-08-02", 100, 0, 0, "food"],
      ["2026-08-03", 200, 0, 0, "shop"],
    ],
    expenses: [["2026-08-01", 100]],
    trips: [["2026-08-01", 100, "rides"]],
  });

  test("are sorted by net per hour, which counts only earnings with hours and their share of costs", () => {
    const { rows, hourlyRate } = comparePlatforms(estimate);
    expect(
      rows.map(({ platform, costs, netPerHour, afterTaxPerHour }) => [
        platform.name,
        costs / 100,
        dollars(netPerHour),
        dollars(afterTaxPerHour),
      ]),
    ).toEqual([
      ["Food", 20, 45, 38.64],
      ["Rides", 136, 23.2, 19.92],
      ["Shop", 20, null, null],
    ]);
    expect(dollars(hourlyRate)).toBe(21.62);
  });

  test("have no hourly rate without hours", () => {
    expect(comparePlatforms(makeEstimate({ earnings: [["2026-08-01", 600]] })).hourlyRate).toBeNull();
  });

  test("have shares that add up to the estimate, and explanations that are true", () => {
    fc.assert(
      fc.property(anyYear, ({ description, today }) => {
        fc.pre(description.earnings.length > 0);
        const year = makeEstimate(description, today);
        const shares = platformShares(year);
        expect(sum(shares.map(({ gross, ownCosts, sharedCosts }) => gross - ownCosts - sharedCosts))).toBe(
          year.lines.netProfit.result.value,
        );
        expect(sum(shares.map(({ tax }) => tax))).toBe(year.taxes.total);
        const { rows, hourlyRate } = comparePlatforms(year);
        const explained = [hourlyRate, ...rows.flatMap((row) => [row.netPerHour, row.afterTaxPerHour])].filter(Boolean);
        expect(reachableFrom(explained).flatMap(explanationFaults)).toEqual([]);
      }),
      { seed: 7, numRuns: 200 },
    );
  });
});
