import type { DeductionRule } from "@/data/schema/state";

import { minus } from "../../steps/arithmetic";
import { say } from "../../steps/sentence";
import type { Worksheet } from "../../steps/worksheet";
import type { Deduction, ReturnFacts, TaxableFacts } from "../return-facts";
import { ohioBusinessDeduction } from "../unique/ohio";
import { allowance } from "./allowance";
import { federalTaxDeduction, qbiDeduction, tipsDeduction } from "./federal-deductions";
import { cappedPayrollTax } from "./payroll-tax";
import { secondEarnerDeduction } from "./two-earners";

function deductionFor(facts: ReturnFacts, rule: DeductionRule): Deduction | undefined {
  switch (rule.kind) {
    case "allowance":
      return allowance(facts, rule);
    case "tips":
      return tipsDeduction(facts);
    case "qbi":
      return qbiDeduction(facts, rule);
    case "federalTax":
      return federalTaxDeduction(facts, rule);
    case "payrollTax":
      return cappedPayrollTax(facts, rule);
    case "secondEarner":
      return secondEarnerDeduction(facts, rule);
    case "ohioBusiness":
      return ohioBusinessDeduction(facts, rule);
  }
}

/** Takes the state's deductions off in turn, until they or the income run out. */
export function takeDeductions(sheet: Worksheet, facts: ReturnFacts): TaxableFacts {
  const { rules, whose, income } = facts;
  const deductions = rules.deductions.flatMap((rule) => {
    const deduction = deductionFor(facts, rule);
    return deduction ? { ...deduction, kind: rule.kind } : [];
  });
  const last = deductions.filter(({ result }) => result.value > 0).at(-1);

  let left = income;
  for (const deduction of deductions) {
    if (left.value === 0) break;
    const { why } = deduction;
    const amount = sheet.include(deduction);
    const covered = left === income ? say`all ${left} of ${whose} income` : say`the ${left} that is left`;
    left = sheet.workOrZero(
      deduction === last ? "taxable income" : "income left",
      deduction === last ? say`${why} Take it off to get ${whose} taxable income.` : say`${why} Take it off.`,
      minus(left, amount),
      say`${why} That covers ${covered}, so none is taxed.`,
    );
  }
  return { ...facts, taxableIncome: left, deducted: deductions.map(({ kind, result }) => ({ kind, amount: result })) };
}
