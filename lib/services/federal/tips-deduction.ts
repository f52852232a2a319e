// The qualified tips deduction: Schedule 1-A (Form 1040), Part II, 26 U.S.C. 224.
import type { Filer, GigIncome } from "../income-tax/filer";
import { minus, times } from "../steps/arithmetic";
import { count, dollars, type Figure, money, renamed } from "../steps/figure";
import { say } from "../steps/sentence";
import type { Worksheet } from "../steps/worksheet";
import { isCarried } from "./table";

const NAME = "tips deduction";

/** The law leaves out separate filers, and ends the deduction after a set year. */
export function mayDeductTips({ profile, table, taxYear }: Filer): boolean {
  return profile.filingStatus !== "MFS" && taxYear <= table.federal.tips.lastYear;
}

function allowedTips(sheet: Worksheet, filer: Filer, { tips, profit }: GigIncome, halfSeTax: Figure): Figure {
  const cap = dollars(filer.table.federal.tips.cap, "yearly limit", isCarried(filer, "tips"));
  const businessIncome = minus(profit, halfSeTax);
  if (businessIncome.value < Math.min(tips.value, cap.value)) {
    return sheet.work(
      NAME,
      say`You may deduct your ${tips} of tips, but no more than your profit less half of your self-employment tax.`,
      businessIncome,
    );
  }
  sheet.tell(
    tips.value > cap.value
      ? say`You may deduct your ${tips} of tips, up to a limit of ${cap}.`
      : say`You may deduct all ${tips} of your tips.`,
  );
  return tips.value > cap.value ? cap : tips;
}

export function tipsDeduction(sheet: Worksheet, filer: Filer, gig: GigIncome, halfSeTax: Figure, agi: Figure): Figure {
  if (!filer.profile.claimTips || !mayDeductTips(filer) || gig.tips.value === 0 || gig.profit.value <= 0) {
    return money(0, NAME);
  }
  const allowed = renamed(allowedTips(sheet, filer, gig, halfSeTax), NAME);

  // Lines 9 to 13: only whole steps above the start count.
  const rule = filer.table.federal.tips;
  const carried = isCarried(filer, "tips");
  const start = dollars(rule.phaseOutStart[filer.profile.filingStatus], "phase-out start", carried);
  const step = dollars(rule.phaseOutStep, "step", carried);
  const reduction = dollars(rule.reductionPerStep, "cut per step", carried);
  const steps = count(Math.floor((agi.value - start.value) / step.value), "whole steps");
  if (steps.value <= 0) return allowed;
  const why = say`It shrinks by ${reduction} for each whole ${step} of AGI above ${start}.`;
  return sheet.workOrZero(NAME, why, minus(allowed, times(steps, reduction)), say`${why} At your AGI, none is left.`);
}
