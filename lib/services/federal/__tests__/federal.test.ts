// The answers are model-computed from the IRS forms, apart from the engine.
import { plainCalculation } from "@/lib/services/steps/plain";
import { amountsOf, makeEstimate } from "@/test-support/records";

const yearOf = (year, pay, { tips = 0, wages, ...profile } = {}) => ({
  year,
  profile,
  earnings: [[`${year}-03-02`, pay, tips]],
  job: wages && { pay: wages / 12, asOf: `${year}-12-31` },
});
const finished = (description) => makeEstimate(description, `${description.year + 1}-01-06`);

test.each([
  [
    "wages use up the wage base",
    yearOf(2026, 100_000, { wages: 240_000 }),
    { seTax: 2678.15, additionalMedicare: 831.15 },
  ],
  ["wages use up part of it", yearOf(2026, 50_000, { wages: 180_000 }), { seTax: 1897.08, additionalMedicare: 235.58 }],
  ["profit alone passes it", yearOf(2026, 250_000), { seTax: 29_573.38, additionalMedicare: 277.88 }],
  [
    "a spouse's wages do not use it",
    yearOf(2026, 50_000, { filingStatus: "MFJ", spouseIncome: 190_000_00 }),
    { seTax: 7064.78, additionalMedicare: 0 },
  ],
  [
    "a spouse's wages count toward Additional Medicare",
    yearOf(2026, 50_000, { filingStatus: "MFJ", spouseIncome: 250_000_00 }),
    { additionalMedicare: 415.58 },
  ],
  [
    "a spouse's wages count only on a joint return",
    yearOf(2026, 50_000, { spouseIncome: 90_000_00 }),
    { federal: 3396.11 },
  ],
  ["a finished year under the $400 floor", yearOf(2026, 433), { seTax: 0 }],
  ["a finished year just over it", yearOf(2026, 434), { seTax: 61.32 }],
  ["the QBI deduction", yearOf(2026, 50_000, { claimQbi: true }), { federal: 2667.29 }],
  [
    "the QBI and tips deductions",
    yearOf(2026, 30_000, { tips: 10_000, claimQbi: true, claimTips: true }),
    { seTax: 5651.82, federal: 885.93 },
  ],
  ["neither deduction by default", yearOf(2026, 30_000, { tips: 10_000 }), { federal: 2280.89 }],
  [
    "no tips deduction for a separate filer",
    yearOf(2026, 30_000, { tips: 10_000, claimTips: true, filingStatus: "MFS" }),
    { federal: 2280.89 },
  ],
  ["2027's brackets", yearOf(2027, 40_000), { seTax: 5651.82, federal: 2212.89 }],
])("%s", (_name, description, expected) => {
  expect(amountsOf(finished(description))).toMatchObject(expected);
});

test.each([
  ["the QBI minimum", yearOf(2026, 1500, { wages: 48_000, claimQbi: true }), { qbiDeduction: 400 }],
  ["no QBI minimum in 2025", yearOf(2025, 1500, { wages: 48_000, claimQbi: true }), { qbiDeduction: 278.81 }],
  ["QBI is gone above its range", yearOf(2025, 300_000, { claimQbi: true }), { qbiDeduction: 0 }],
  [
    "tips stop at business income",
    yearOf(2025, 0, { tips: 10_000, wages: 48_000, claimQbi: true, claimTips: true }),
    { tipsDeduction: 9293.52, qbiDeduction: 0 },
  ],
  [
    "tips stop at the cap, and shrink by whole steps",
    yearOf(2026, 0, { tips: 30_000, wages: 132_000, claimTips: true }),
    { tipsDeduction: 24_100 },
  ],
  ["the tips deduction ends after 2028", yearOf(2029, 30_000, { tips: 10_000, claimTips: true }), { tipsDeduction: 0 }],
])("%s", (_name, description, expected) => {
  const { federalReturn } = finished(description).taxes;
  for (const [figure, dollars] of Object.entries(expected)) expect(federalReturn[figure].value / 100).toBe(dollars);
});

test("the first $1,000 owes $141.30, in two steps", () => {
  const { seTax } = makeEstimate(yearOf(2027, 1000)).lines;
  expect(plainCalculation(seTax).steps.map(({ equation }) => equation)).toEqual([
    "$1,000.00 × 92.35% = $923.50",
    "$923.50 × 15.3% = $141.30",
  ]);
});

test("the $400 floor waits for the year to end, and a step says so", () => {
  const { amount, steps } = plainCalculation(makeEstimate(yearOf(2027, 300)).lines.seTax);
  expect(amount).toBe(42.39);
  expect(steps.at(-1).text).toMatch(/under \$400, you will owe none/);
});

test("only someone with other income sees the tax with and without gig profit", () => {
  const headings = (description) => finished(description).lines.federal.steps.flatMap(({ heading }) => heading ?? []);
  expect(headings(yearOf(2026, 50_000))).toEqual([]);
  expect(headings(yearOf(2026, 5000, { wages: 48_000 }))).toEqual([
    "With your gig profit",
    "Without your gig profit",
    "The difference",
  ]);
});

test("a year with no table uses the newest one, and flags it", () => {
  const { amount, steps } = plainCalculation(finished(yearOf(2030, 40_000)).lines.federal);
  expect(amount).toBe(2212.89);
  expect(steps.flatMap(({ provisional }) => provisional ?? [])).toContain("standard deduction");
});
