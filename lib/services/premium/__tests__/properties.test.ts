import fc from "fast-check";

import { sum } from "@/lib/services/money";
import { explanationFaults } from "@/test-support/explanations";
import { anyYear } from "@/test-support/random-years";
import { makeEstimate } from "@/test-support/records";

import { safeHarbor } from "../safe-harbor";
import { scheduleC } from "../schedule-c";
import { w4Plan } from "../w4";

const cents = (max) => fc.option(fc.oneof(fc.constant(0), fc.noBias(fc.nat(max * 100))));
const anyEstimate = fc
  .tuple(anyYear, cents(30_000), cents(300_000))
  .map(([{ description, today }, priorYearTax, priorYearAGI]) =>
    makeEstimate({ ...description, profile: { ...description.profile, priorYearTax, priorYearAGI } }, today),
  );
const check = (...property) => fc.assert(fc.property(...property), { seed: 2210, numRuns: 400 });
const valueOf = ({ result }) => result.value;

test("the safe harbor's dates add up to what is left, and every step is true", () => {
  check(anyEstimate, (estimate) => {
    const harbor = safeHarbor(estimate);
    fc.pre(harbor !== null);
    const { thisYearTax, required, withholding, paid, left } = harbor;
    const dates = harbor.dates.map((date) => date.left);
    expect(sum(dates.map(valueOf))).toBe(valueOf(left));
    expect(valueOf(left)).toBe(Math.max(0, valueOf(required) - valueOf(withholding) - valueOf(paid)));
    const all = [thisYearTax ?? [], required, withholding, paid, left, dates].flat();
    expect(all.flatMap(explanationFaults)).toEqual([]);
  });
});

test("the W-4 amount covers the tax to within rounding, and every step is true", () => {
  check(anyEstimate, fc.constantFrom(0, 25_00), (estimate, current) => {
    const { paychecks, uncovered, toEnter } = w4Plan(estimate, current);
    expect([...Object.values(uncovered), toEnter ?? []].flat().flatMap(explanationFaults)).toEqual([]);
    if (!toEnter) return;
    const added = (valueOf(toEnter) - current) * paychecks;
    expect(Math.abs(added - valueOf(uncovered.federal))).toBeLessThanOrEqual(paychecks / 2);
  });
});

test("Schedule C's lines add up to Home's net profit, and every step is true", () => {
  check(anyEstimate, (estimate) => {
    const { gross, expenses, totalExpenses, netProfit } = scheduleC(estimate);
    const [income, total, profit, ...lines] = [gross, totalExpenses, netProfit, ...expenses].map((l) => l.calculation);
    expect(sum(lines.map(valueOf))).toBe(valueOf(total));
    expect(valueOf(income) - valueOf(total)).toBe(valueOf(estimate.lines.netProfit));
    expect([total, profit, ...lines].flatMap(explanationFaults)).toEqual([]);
  });
});
