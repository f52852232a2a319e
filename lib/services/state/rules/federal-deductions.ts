// State deductions whose amounts come from the federal return.
import type { Rule } from "@/data/schema/state";

import { overWords, TableFigures } from "../../income-tax/table-figures";
import { times } from "../../steps/arithmetic";
import { cite } from "../../steps/calculation";
import { renamed } from "../../steps/figure";
import { say } from "../../steps/sentence";
import { Worksheet } from "../../steps/worksheet";
import { type Deduction, fromFederal, type ReturnFacts } from "../return-facts";

export function tipsDeduction(facts: ReturnFacts): Deduction {
  const result = fromFederal(facts, facts.federal.tipsDeduction);
  return { result, steps: [], why: say`${facts.state} also allows your ${result} federal tips deduction.` };
}

export function qbiDeduction(facts: ReturnFacts, rule: Rule<"qbi">): Deduction {
  const { filer, federal, state, income } = facts;
  const sheet = new Worksheet();
  const federalAmount = fromFederal(facts, federal.qbiDeduction);
  const limit = rule.endsAbove && new TableFigures(filer, rule).dollars(rule.endsAbove, "income limit");
  const amount =
    limit && federalAmount.value > 0 && income.value > limit.value
      ? sheet.zero(federalAmount.name, say`${state} allows no QBI deduction when AGI is over ${limit}.`)
      : federalAmount;
  return { ...sheet.working(amount), why: say`${state} also allows your ${amount} federal QBI deduction.` };
}

/** Federal income tax, without self-employment tax. */
export function federalTaxDeduction(facts: ReturnFacts, rule: Rule<"federalTax">): Deduction | undefined {
  const { filer, federal, state, income } = facts;
  const federalTax = cite(federal, "federal income tax");
  if (federalTax.value === 0) return undefined;

  const sheet = new Worksheet();
  const figures = new TableFigures(filer, rule);
  const shareTier = rule.shares && figures.tier(rule.shares, income);
  const capTier = rule.caps && figures.tier(rule.caps, income);
  const endedAt = [shareTier, capTier].find((tier) => tier?.value === 0);
  if (endedAt) {
    const why = say`${state} has no deduction for federal income tax when AGI is ${overWords(endedAt.over)}.`;
    return { ...sheet.working(sheet.zero("federal tax deduction", why)), why };
  }

  const share = shareTier && figures.percent(shareTier.value, "share allowed");
  const allowed = share
    ? sheet.work(
        "federal tax deduction",
        say`At your AGI, ${state} lets you deduct ${share} of your federal income tax.`,
        times(federalTax, share),
      )
    : federalTax;
  const cap = capTier && figures.dollars(capTier.value, "limit");
  if (cap && cap.value < allowed.value) {
    return {
      ...sheet.working(renamed(cap, "federal tax deduction")),
      why: say`Your federal income tax is ${federalTax}. At your AGI, ${state} lets you deduct no more than ${cap} of it.`,
    };
  }
  const why = share ? say`So ${allowed} more is tax-free.` : say`${state} lets you deduct your federal income tax.`;
  return { ...sheet.working(allowed), why };
}
