import { toDollars } from "@/lib/services/money";
import { plainCalculation } from "@/lib/services/steps/plain";
import { printSentence } from "@/lib/services/steps/print";
import { makeEstimate } from "@/test-support/records";

import { requiredPayment } from "../required-payment";
import { safeHarbor } from "../safe-harbor";

const dollarsOf = ({ result }) => toDollars(result.value);
const lastYear = (tax, agi) => ({
  priorYearTax: tax === null ? null : tax * 100,
  priorYearAGI: agi === null ? null : agi * 100,
});
const harborOf = (description, today) => safeHarbor(makeEstimate(description, today));

/** The required payment when this year's tax is exactly `tax`. */
function requiredFor(tax, profile) {
  const thisYear = { result: { value: tax * 100, unit: "money", name: "this year's tax" } };
  return plainCalculation(requiredPayment(makeEstimate({ profile }), thisYear));
}

describe("the required payment", () => {
  test("matches the example in IRS Publication 505", () => {
    const { amount, steps } = requiredFor(71_253, lastYear(42_581, 180_000));
    expect(steps.flatMap(({ equation }) => equation ?? [])).toEqual([
      "$71,253.00 × 90% = $64,127.70",
      "$42,581.00 × 110% = $46,839.10",
    ]);
    expect(Math.round(amount)).toBe(46_839);
  });

  test("is last year's $4,000 against a projected $10,000", () => {
    expect(requiredFor(10_000, lastYear(4000, 60_000)).amount).toBe(4000);
  });

  test("is 90% of this year's tax when that is less", () => {
    expect(requiredFor(4000, lastYear(4000, 60_000)).amount).toBe(3600);
  });

  test.each([
    ["S", 150_000, 20_000],
    ["S", 150_001, 22_000],
    ["MFJ", 150_000, 20_000],
    ["MFJ", 150_001, 22_000],
    ["HOH", 75_001, 20_000],
    ["MFS", 75_000, 20_000],
    ["MFS", 75_001, 22_000],
  ])("for %s with an AGI of %d is %d", (filingStatus, agi, expected) => {
    expect(requiredFor(50_000, { ...lastYear(20_000, agi), filingStatus }).amount).toBe(expected);
  });

  test("is 0 after a year with no tax, but 90% with a note after a blank", () => {
    expect(requiredFor(10_000, lastYear(0, null)).amount).toBe(0);
    const blank = requiredFor(10_000, lastYear(null, 60_000));
    expect(blank.amount).toBe(9000);
    expect(blank.notes[0]).toMatch("Last year's tax is blank");
  });

  test("takes the higher share while last year's AGI is blank", () => {
    const { amount, notes } = requiredFor(10_000, lastYear(4000, null));
    expect(amount).toBe(4400);
    expect(notes[0]).toMatch("Enter last year's AGI");
  });
});

describe("this year's tax", () => {
  test("includes self-employment tax", () => {
    // 2027, single, $40,000 of profit: $5,651.82 of self-employment tax and $2,212.89 of income tax.
    const { thisYearTax } = harborOf({ year: 2027, earnings: [["2027-01-05", 40_000]] }, "2028-01-03");
    expect(dollarsOf(thisYearTax)).toBe(7864.71);
  });

  test("is projected while the year runs", () => {
    const { thisYearTax } = harborOf({ year: 2027, earnings: [["2027-01-05", 8000]] }, "2027-03-14");
    expect(dollarsOf(thisYearTax)).toBe(7864.71);
  });

  test("includes the tax on both spouses' wages, with its Additional Medicare tax", () => {
    const { thisYearTax } = harborOf({
      profile: { filingStatus: "MFJ", spouseIncome: 150_000_00 },
      job: { pay: 12_500, asOf: "2026-12-31" },
      earnings: [["2026-01-05", 0]],
    });
    // $267,800 is taxable: $35,932 through the 22% bracket, and 24% of $56,400. Then 0.9% of $50,000.
    expect(dollarsOf(thisYearTax)).toBe(35_932 + 13_536 + 450);
  });

  test("comes with last year's amount as the one that cannot rise", () => {
    const { required } = harborOf({ year: 2027, profile: lastYear(4000, 60_000), earnings: [["2027-01-05", 300]] });
    expect(plainCalculation(required).notes).toContain("To be safe whatever you earn, reach $4,000.");
  });

  test("is never taken for $0 when nothing is logged", () => {
    expect(harborOf({})).toBeNull();
    const { thisYearTax, required } = harborOf({ profile: lastYear(4000, 60_000) });
    expect([thisYearTax, dollarsOf(required)]).toEqual([null, 4000]);
  });
});

describe("what is left", () => {
  const year = { profile: lastYear(8000, 60_000), earnings: [["2026-01-05", 90_000]] };
  const byDate = ({ dates }) => dates.map(({ left }) => dollarsOf(left));

  test("falls on the four federal dates", () => {
    expect(harborOf(year).dates.map(({ dueOn, isPast }) => [dueOn, isPast])).toEqual([
      ["2026-04-15", true],
      ["2026-06-15", true],
      ["2026-09-15", true],
      ["2027-01-15", false],
    ]);
  });

  test("spreads withholding evenly, and puts federal payments on the oldest date whatever their label", () => {
    const harbor = harborOf({
      ...year,
      job: { pay: 3000, asOf: "2026-12-31", federal: 4000, state: 900 },
      payments: [
        ["2026-09-15", 1500, 3],
        ["2026-09-15", 700, 3, "state"],
      ],
    });
    expect(dollarsOf(harbor.left)).toBe(2500);
    expect(byDate(harbor)).toEqual([0, 500, 1000, 1000]);
    expect(printSentence(harbor.cautions[0])).toMatch("past its date");
  });

  test("counts a spouse's withholding on a joint return only", () => {
    const spouse = { ...year.profile, spouseWithholding: { federal: 3000_00, state: 0, local: 0 } };
    const leftFor = (filingStatus) => dollarsOf(harborOf({ ...year, profile: { ...spouse, filingStatus } }).left);
    expect([leftFor("MFJ"), leftFor("MFS")]).toEqual([5000, 8000]);
  });

  test("says when the balance is too small for a penalty", () => {
    const { cautions } = harborOf({ earnings: [["2026-01-05", 5000]] });
    expect(printSentence(cautions[0])).toMatch("under $1,000");
  });
});
