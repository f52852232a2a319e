// Answers are model-computed from each place's rules, apart from the engine.
import { tableFor } from "@/data/tables";
import { householdAmounts, householdEstimate, householdText } from "@/test-support/households";

import { sum, toDollars } from "../../money";
import { money } from "../../steps/figure";
import { provisionalFigures } from "../../steps/provisional";
import { cityBusinessTax } from "../city-business-tax";

const localTax = (household) => householdAmounts(household).local;

/** The local tax on wages that leave exactly `taxable` after the state's deductions. */
function taxOnTaxable(place, deductions, taxable) {
  const { household } = householdEstimate({ ...place, year: 2025, profit: 1, wages: taxable + deductions });
  const { tax } = household.stateAndLocal.wageTaxes.find(({ stubLine }) => stubLine === "local");
  return toDollars(tax.result.value);
}

/** What the state and a local office each collect of the local line. */
function collected(household) {
  const { lines, taxes } = householdEstimate(household);
  const total = (government) => sum(taxes.byGovernment[government].map(({ value }) => value));
  return { state: toDollars(total("state") - lines.state.result.value), local: toDollars(total("local")) };
}

describe("Maryland and Indiana", () => {
  test.each([
    ["Anne Arundel County", 60_000, 1_644],
    ["Frederick County", 50_000, 1_375],
    ["Frederick County", 50_001, 1_480.03],
  ])("%s on $%i of taxable income is $%d", (locality, taxable, tax) => {
    expect(taxOnTaxable({ state: "MD", locality }, 6_550, taxable)).toBe(tax);
  });

  test("Frederick County reprices every dollar", () => {
    expect(localTax({ state: "MD", locality: "Frederick County", year: 2025, profit: 62_000 })).toBe(1_511.67);
  });

  test("the state collects a county's tax", () => {
    expect(collected({ state: "IN", locality: "Adams County", profit: 40_000 })).toEqual({ state: 578.79, local: 0 });
  });

  test("a typed rate replaces the county's, on the same base", () => {
    expect(localTax({ state: "IN", locality: "Adams County", profit: 40_000, localRatePercent: 1 })).toBe(361.74);
    expect(collected({ state: "IN", profit: 40_000, localRatePercent: 1 })).toEqual({ state: 361.74, local: 0 });
    expect(localTax({ state: "MD", locality: "Kent County", profit: 40_000, localRatePercent: 0 })).toBe(0);
  });
});

describe("New York", () => {
  const city = { state: "NY", locality: "New York City" };
  const yonkers = { state: "NY", locality: "Yonkers" };

  test("the city's brackets", () => {
    expect(taxOnTaxable(city, 8_000, 60_000)).toBe(2_200.77);
  });

  test.each([
    [100_000, 0],
    [120_000, 1_680],
    [150_000, 5_400],
  ])("the business tax on $%i of profit is $%i", (profit, tax) => {
    const filer = { taxYear: 2026, table: tableFor(2026), profile: { filingStatus: "S" } };
    expect(cityBusinessTax(filer, money(profit * 100, "profit")).result.value).toBe(tax * 100);
  });

  test("the business tax goes to the city, and its credit lowers what the state collects", () => {
    expect(collected({ ...city, profit: 120_000 })).toEqual({ state: 3_003.51, local: 1_680 });
  });

  test("the transit tax joins the city's", () => {
    expect(localTax({ ...city, year: 2025, profit: 80_000 })).toBeCloseTo(2_890.11, 1);
  });

  test.each([
    [2025, 238],
    [2026, 0],
  ])("in %i Yonkers adds its share of state tax and $%i of transit tax on $70,000 of net earnings", (year, transit) => {
    const { state, local } = householdAmounts({ ...yonkers, year, profit: 75_798.59 });
    expect(local).toBeCloseTo(state * 0.1675 + transit, 1);
  });

  test("a typed rate is not used in the city, and the line says so", () => {
    const household = { ...city, profit: 40_000, localRatePercent: 9 };
    expect(localTax(household)).toBe(localTax({ ...city, profit: 40_000 }));
    expect(householdText(household, "local")).toContain("9% local rate that you entered is not used");
  });
});

describe("Pennsylvania", () => {
  const town = { state: "PA", locality: "010201", profit: 20_000 };

  test("a local collector takes the town's rate on the whole profit", () => {
    expect(collected(town)).toEqual({ state: 0, local: 300 });
    expect(localTax({ ...town, localRatePercent: 2 })).toBe(400);
  });

  test("the school district decides the rate", () => {
    expect(["700102", "730105"].map((locality) => localTax({ ...town, locality }))).toEqual([600, 300]);
  });

  test("the register's rates are provisional in any other year", () => {
    const flagged = (year) => provisionalFigures(householdEstimate({ ...town, year }).lines.local.steps);
    expect([2025, 2026, 2027].map(flagged)).toEqual([["resident rate"], [], ["resident rate"]]);
  });

  test("Philadelphia owes NPT and BIRT", () => {
    const household = { state: "PA", locality: "Philadelphia", profit: 30_000, costs: 10_000 };
    expect(collected(household)).toEqual({ state: 0, local: 1_854.3 });
  });
});

describe("local withholding", () => {
  const offset = (place) =>
    householdAmounts({ ...place, profit: 10_000, wages: 60_000, withheld: { local: 1_000 } }).w2Offset;

  test("is excess beyond the tax on wages", () => {
    expect(offset({ state: "PA", locality: "010201" })).toBe(100);
  });

  test.each([{ state: "OH" }, { state: "OH", localRatePercent: 1 }, { state: "PA", locality: "Philadelphia" }])(
    "offsets nothing for %j, where the tables do not give that tax",
    (place) => expect(offset(place)).toBe(0),
  );
});

test("where nothing is bundled, a typed rate applies to net profit", () => {
  expect(collected({ state: "MI", profit: 25_000, localRatePercent: 1 })).toEqual({ state: 0, local: 250 });
  expect(localTax({ state: "TX", profit: 25_000, localRatePercent: 1 })).toBe(250);
});

test.each("AL DE IA IN KY MD MI MO OH OR PA".split(" "))(
  "a missing local tax in %s never passes as a plain $0",
  (state) => {
    expect(householdText({ state, profit: 25_000 }, "local")).toMatch(
      /^Local income tax \(not included\).*tax profile/s,
    );
  },
);
