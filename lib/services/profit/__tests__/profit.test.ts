import { outlookAsOf } from "@/lib/services/estimate/basis";
import { plainCalculation } from "@/lib/services/steps/plain";
import { amountsOf, makeEstimate } from "@/test-support/records";

test("the mileage rate follows the trip's date", () => {
  const estimate = makeEstimate({
    earnings: [["2026-03-02", 900, 100]],
    expenses: [["2026-03-02", 1.5]],
    trips: [
      ["2026-06-30", 100],
      ["2026-07-01", 100],
    ],
  });
  expect(amountsOf(estimate)).toMatchObject({ gross: 1000, expenses: 1.5, mileage: 148.5, netProfit: 850 });
});

test("an unpublished mileage rate is the last known one, and is flagged", () => {
  const { amount, steps } = plainCalculation(makeEstimate({ year: 2027, trips: [["2027-01-04", 100]] }).lines.mileage);
  expect([amount, steps[0].provisional]).toEqual([76, ["mileage rate"]]);
});

test("an entry counts in the year of its date", () => {
  expect(
    amountsOf(
      makeEstimate({
        earnings: [
          ["2026-01-01", 700],
          ["2026-12-31", 300],
          ["2025-12-31", 50],
          ["2027-01-01", 5],
        ],
      }),
    ).gross,
  ).toBe(1000);
});

test("a loss owes nothing", () => {
  const estimate = makeEstimate({
    profile: { state: "IL" },
    earnings: [["2026-03-02", 500]],
    expenses: [["2026-03-03", 200]],
    trips: [["2026-03-04", 1000]],
    job: { pay: 4000, asOf: "2026-12-31" },
  });
  expect(amountsOf(estimate)).toMatchObject({ netProfit: -425, seTax: 0, federal: 0, state: 0, setAside: 0 });
});

describe("the projection", () => {
  const projected = (today, earnings, year = 2026) =>
    makeEstimate({ year, earnings }, today).outlook.calculation.result.value / 100;

  test("starts on day 15", () => {
    expect(projected("2026-01-14", [["2026-01-02", 1500]])).toBe(1500);
    expect(projected("2026-01-15", [["2026-01-02", 1500]])).toBe(36_500);
  });

  test("never shrinks, even on a leap year's last day, and uses actuals after the year", () => {
    expect(projected("2028-12-31", [["2028-03-02", 1000]], 2028)).toBe(1000);
    expect(projected("2027-01-20", [["2026-03-02", 1000]])).toBe(1000);
  });

  test("adds entries dated after today unscaled", () => {
    expect(
      projected("2026-03-14", [
        ["2026-03-14", 1000],
        ["2026-03-15", 300],
      ]),
    ).toBe(5300);
    expect(
      projected("2026-01-05", [
        ["2026-01-02", 1000],
        ["2026-03-15", 300],
      ]),
    ).toBe(1300);
    expect(projected("2025-12-20", [["2026-01-02", 1000]])).toBe(1000);
  });

  test("as of an earlier day leaves out what came later", () => {
    const estimate = makeEstimate(
      {
        earnings: [
          ["2026-03-31", 900],
          ["2026-04-01", 5000],
        ],
      },
      "2026-09-01",
    );
    expect(outlookAsOf(estimate, "2026-03-31").calculation.result.value).toBe(3650_00);
  });
});
