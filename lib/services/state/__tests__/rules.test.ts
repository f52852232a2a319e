// Answers are model-computed from each state's rules, apart from the engine.
import { householdAmounts, householdEstimate, householdText } from "@/test-support/households";

import { provisionalFigures } from "../../steps/provisional";
import { hasIncomeTax } from "../has-income-tax";

const stateTax = (household) => householdAmounts(household).state;
const provisional = (household) => provisionalFigures(householdEstimate(household).lines.state.steps);

test("a state with no income tax shows $0 and why", () => {
  expect([hasIncomeTax("TX", 2026), hasIncomeTax("DC", 2026)]).toEqual([false, true]);
  expect(householdText({ state: "TX", profit: 50_000 }, "state")).toMatch(/\$0\.00\n.*\n.*Texas does not tax wages/);
});

test("a loss owes nothing, even on top of wages", () => {
  const household = { state: "IL", profit: -425, costs: 925, wages: 48_000 };
  expect(stateTax(household)).toBe(0);
  expect(householdText(household, "state")).toContain("A loss owes no tax.");
});

test("Pennsylvania taxes the whole profit", () => {
  expect(stateTax({ state: "PA", profit: 20_000 })).toBe(614);
});

test("Ohio taxes only the profit over its business deduction", () => {
  expect(stateTax({ state: "OH", profit: 60_000 })).toBe(0);
  expect(stateTax({ state: "OH", profit: 60_000, wages: 80_000 })).toBe(0);
  expect(stateTax({ state: "OH", profit: 293_200.46 })).toBeCloseTo(778.06, 1);
});

test("New Jersey's tax starts in full one cent over its limit", () => {
  expect(stateTax({ state: "NJ", profit: 10_000 })).toBe(0);
  expect(stateTax({ state: "NJ", profit: 10_000.01 })).toBe(126);
});

test("Massachusetts eases in its tax above the no-tax limit", () => {
  expect(stateTax({ state: "MA", profit: 8_000 })).toBe(0);
  expect(stateTax({ state: "MA", profit: 8_500 })).toBe(50);
});

test("Nebraska's tax is never more than the federal tax", () => {
  const amounts = householdAmounts({ state: "NE", profit: 17_500 });
  expect(amounts.federal).toBeGreaterThan(0);
  expect(amounts.state).toBe(amounts.federal);
});

test("Arkansas uses its low-income table when that costs less", () => {
  expect(stateTax({ state: "AR", year: 2025, profit: 16_000 })).toBe(117 - 29 - 60);
});

test("Idaho's filing test counts pay before costs", () => {
  expect(stateTax({ state: "ID", profit: 9_000 })).toBe(0);
  expect(stateTax({ state: "ID", profit: 9_000, costs: 8_000 })).toBe(10);
});

test("Vermont's child care contribution is owed with no income tax", () => {
  expect(stateTax({ state: "VT", profit: 8_000 })).toBe(8.13);
});

test("Kentucky gives each spouse a deduction by taxing them apart", () => {
  expect(stateTax({ state: "KY", status: "MFJ", profit: 2_000, spouseWages: 30_000 })).toBe(0);
});

test("Utah's credit can run out without upsetting the last equation", () => {
  const { steps, result } = householdEstimate({ state: "UT", profit: 150_000 }).lines.state;
  expect(steps.findLast((step) => step.equation).equation.result.value).toBe(result.value);
});

test.each([
  ["AZ", 2026, 200],
  ["IN", 2025, 0],
  ["IN", 2026, 236],
  ["IN", 2027, 0],
  ["CA", 2026, 0],
])("in %s in %i, the tips deduction on $8,000 saves $%d", (state, year, saving) => {
  const household = { state, year, profit: 40_000, tips: 8_000 };
  expect(stateTax(household) - stateTax({ ...household, claimTips: true })).toBeCloseTo(saving, 1);
});

test("the QBI deduction lowers Colorado's tax, and a state that ignores it says so", () => {
  const household = { profit: 40_000, claimQbi: true };
  expect(stateTax({ ...household, state: "CO" })).toBe(741.81);
  expect(householdText({ ...household, state: "MT" }, "state")).toContain("QBI deduction is not taken off here");
});

test("a limit that the law words as 'under' is shown that way", () => {
  expect(householdText({ state: "VA", profit: 10_000 }, "state")).toContain("when AGI is under $11,950");
});

test("DC is never called a state", () => {
  const text = householdText({ state: "DC", status: "MFJ", profit: 40_000, spouseWages: 60_000 }, "state");
  expect(text).toContain("District of Columbia Form D-40, tax year 2026");
  expect(text).not.toMatch(/\bstate\b/i);
});

describe("carried figures", () => {
  test("are flagged one by one", () => {
    expect(provisional({ state: "IL", profit: 40_000 })).toEqual([]);
    expect(provisional({ state: "IL", year: 2027, profit: 40_000 })).toEqual(["personal exemption"]);
  });

  test("are flagged only for the statuses that carry them", () => {
    const household = { state: "MD", locality: "Kent County", profit: 40_000 };
    expect(provisional(household)).toEqual([]);
    expect(provisional({ ...household, status: "HOH" })).toEqual(["standard deduction"]);
  });

  test("are all of them in a year with no table", () => {
    expect(provisional({ state: "NC", year: 2027, profit: 40_000 })).toEqual([]);
    expect(provisional({ state: "NC", year: 2031, profit: 40_000 })).toEqual(
      expect.arrayContaining(["standard deduction", "tax rate"]),
    );
  });
});
