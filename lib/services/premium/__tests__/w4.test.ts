import { toDollars } from "@/lib/services/money";
import { printSentence } from "@/lib/services/steps/print";
import { makeEstimate, makeJob } from "@/test-support/records";

import { paychecksAfter } from "../paydays";
import { w4Plan } from "../w4";

const dollarsOf = ({ result }) => toDollars(result.value);

test.each([
  [26, "2026-06-19", "2026-06-19", 13],
  [26, "2026-06-19", "2026-07-02", 13],
  [26, "2026-06-19", "2026-07-03", 12],
  [26, "2026-01-01", "2026-01-01", 26],
  [52, "2026-01-02", "2026-12-20", 1],
  [52, "2026-12-25", "2026-12-01", 0],
  [24, "2026-02-28", "2026-11-15", 3],
  [24, "2026-03-15", "2026-12-30", 1],
  [24, "2026-03-20", "2026-12-04", 2],
  [24, "2026-03-05", "2026-12-20", 0],
  [12, "2026-02-28", "2026-10-29", 3],
  [12, "2026-01-30", "2026-02-27", 11],
  [12, "2026-03-01", "2026-12-02", 0],
  [12, "2026-03-01", "2027-01-06", 0],
])("%d a year from a stub of %s, on %s: %d paychecks to come", (periods, asOf, today, expected) => {
  expect(paychecksAfter(makeJob({ pay: 1000, periods, asOf }), today)).toBe(expected);
});

// $48,000 of wages owe $3,580. By day 146, $4,000 of profit is a pace of $10,000, which owes $1,412.96 of
// self-employment tax and 12% of $9,293.52, or $1,115.22, of income tax. Eight paychecks come after May 26.
const TODAY = "2026-05-26";
const planFor = ({ job, ...rest } = {}, currentExtra = 0) =>
  w4Plan(
    makeEstimate(
      { earnings: [["2026-01-10", 4000]], job: { pay: 4000, asOf: "2026-03-31", federal: 900, ...job }, ...rest },
      TODAY,
    ),
    currentExtra * 100,
  );

test("spreads the projected gig tax, less extra withholding, over the paychecks after today and not the stub", () => {
  const { paychecks, uncovered, toEnter } = planFor();
  expect([paychecks, dollarsOf(uncovered.federal), dollarsOf(toEnter)]).toEqual([8, 2508.18, 313.52]);
});

test("counts federal payments only, and keeps state tax apart", () => {
  const { uncovered, toEnter } = planFor({
    profile: { state: "IL" },
    payments: [
      ["2026-04-15", 908.18, 1],
      ["2026-04-15", 100, 1, "state"],
    ],
  });
  expect(dollarsOf(toEnter)).toBe(200);
  // 4.95% of $9,293.52, less the payment.
  expect(dollarsOf(uncovered.state)).toBe(360.03);
});

test("counts the current Step 4(c) amount once", () => {
  const { toEnter } = planFor({ job: { federal: 900 + 3 * 100 } }, 100);
  // Four checks took $300 + $100, and eight will take $300 + this. The year owes $3,580 + $2,528.18.
  expect(4 * 400 + 8 * (300 + dollarsOf(toEnter))).toBeCloseTo(6108.18, 0);
});

test("keeps the current amount when the tax is already covered", () => {
  expect(dollarsOf(planFor({ job: { federal: 2400 } }, 500).toEnter)).toBe(500);
});

test("gives no W-4 amount once the job has ended", () => {
  const { toEnter, uncovered } = planFor({ job: { hasEnded: true, federal: 0 } });
  expect(toEnter).toBeNull();
  expect(dollarsOf(uncovered.federal)).toBeGreaterThan(1412);
});

test("warns of an amount above the pay, and of a job that withholds too little", () => {
  const { cautions } = planFor({ earnings: [["2026-01-10", 90_000]], job: { federal: 300 } });
  expect(cautions.map(printSentence).join()).toMatch(/more than your pay of \$4,000.*\$2,380 short/);
});
