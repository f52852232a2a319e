import type { Rule } from "@/data/schema/state";

import { bracketTax } from "../../income-tax/brackets";
import { TableFigures } from "../../income-tax/table-figures";
import type { Bracket } from "../../steps/calculation";
import { type Figure, renamed } from "../../steps/figure";
import { say } from "../../steps/sentence";
import type { Worksheet } from "../../steps/worksheet";
import type { TaxableFacts } from "../return-facts";
import { arkansasTax } from "../unique/arkansas";
import { taxByIncomeShare } from "../unique/missouri";
import { ohioTax } from "../unique/ohio";
import { halfOf, hasTwoEarners, lowerIncomeOf, taxInTwoParts } from "./two-earners";

/** Spouses share deductions freely. They save most by giving them to the higher earner until the incomes are level. */
function levelledTax(sheet: Worksheet, facts: TaxableFacts, brackets: Bracket[]): Figure {
  const { filer, state, ownIncome, taxableIncome } = facts;
  sheet.tell(
    say`${state} lets a couple split their taxable income into two parts, one for each spouse. Each part starts in the lowest bracket.`,
  );
  if (Math.min(ownIncome.value, filer.spouseWages.value) > taxableIncome.value / 2) {
    return taxInTwoParts(sheet, taxableIncome, halfOf(sheet, taxableIncome), brackets);
  }
  const lower = renamed(lowerIncomeOf(sheet, facts), "first part");
  sheet.tell(say`The lower income, ${lower}, is the first part. The deductions go to the spouse who earns more.`);
  return taxInTwoParts(sheet, taxableIncome, lower, brackets);
}

function plainBracketTax(sheet: Worksheet, facts: TaxableFacts, rule: Rule<"brackets">): Figure {
  const brackets = new TableFigures(facts.filer, rule).brackets(rule.brackets);
  if (!rule.spouses || !hasTwoEarners(facts)) return bracketTax(sheet, "income tax", facts.taxableIncome, brackets);
  return rule.spouses === "levelled" ? levelledTax(sheet, facts, brackets) : taxByIncomeShare(sheet, facts, brackets);
}

/** The tax on taxable income, before credits and add-ons. */
export function applyRates(sheet: Worksheet, facts: TaxableFacts): Figure {
  const { rates } = facts.rules;
  if (facts.taxableIncome.value === 0) return renamed(facts.taxableIncome, "income tax");
  switch (rates.kind) {
    case "brackets":
      return plainBracketTax(sheet, facts, rates);
    case "arkansas":
      return arkansasTax(sheet, facts, rates);
    case "ohio":
      return ohioTax(sheet, facts, rates);
  }
}
