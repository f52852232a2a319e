// A household's whole state income tax, by the rules in the year's table.
import { STATE_NAMES } from "@/data/schema/common";
import type { StateRules } from "@/data/schema/state";

import type { FederalReturn } from "../federal/federal-return";
import type { Filer } from "../income-tax/filer";
import { aboutWholeTax, type TaxReturn } from "../income-tax/gig-share";
import { TableFigures, upToWords } from "../income-tax/table-figures";
import { type Calculation, citePart, type Working } from "../steps/calculation";
import { say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";
import { byLowIncomeTable, spousesApart } from "./other-methods";
import { amountOf, type ReturnFacts } from "./return-facts";
import { applyAdjustments } from "./rules/adjustments";
import { takeDeductions } from "./rules/deductions";
import { applyRates } from "./rules/rates";
import { startingIncome } from "./starting-income";
import { stateName } from "./state-name";

export interface StateReturn extends Calculation, TaxReturn {
  federal: FederalReturn;
}

export function stateSource({ profile, taxYear }: Filer, form: string): string {
  return `${STATE_NAMES[profile.state]} ${form}, tax year ${taxYear}`;
}

function underNoTaxLimit(facts: ReturnFacts): Working | undefined {
  const { filer, rules, state, income, incomeWord } = facts;
  if (!rules.noTax) return undefined;
  const limit = amountOf(facts, new TableFigures(filer, rules.noTax), rules.noTax.upTo, "no-tax limit");
  if (income.value > limit.value) return undefined;
  const sheet = new Worksheet();
  return sheet.working(
    sheet.zero("tax", say`${state} charges no tax when ${incomeWord} is ${upToWords(limit)}. Yours is ${income}.`),
  );
}

function usualMethod(facts: ReturnFacts): TaxReturn {
  const sheet = new Worksheet();
  const taxable = takeDeductions(sheet, facts);
  const tax = applyAdjustments(sheet, taxable, applyRates(sheet, taxable));
  return { ...sheet.working(tax), taxableIncome: taxable.taxableIncome };
}

function taxOnIncome(facts: ReturnFacts): TaxReturn {
  if (facts.income.value === 0) {
    const sheet = new Worksheet();
    return { ...sheet.working(sheet.zero("tax", say`There is no income to tax.`)), taxableIncome: facts.income };
  }
  const usual = usualMethod(facts);
  const cheapest =
    underNoTaxLimit(facts) ??
    [spousesApart(facts), byLowIncomeTable(facts)].reduce<Working>(
      (best, other) => (other && other.result.value < best.result.value ? other : best),
      usual,
    );
  return { ...cheapest, taxableIncome: usual.taxableIncome };
}

/** `federal` has a profit or no gig income at all. A loss owes no tax, so it never reaches a state return. */
export function stateReturn(filer: Filer, rules: StateRules, federal: FederalReturn): StateReturn {
  const sheet = new Worksheet();
  const worked = taxOnIncome(startingIncome(sheet, filer, federal, rules));
  const taxName = `${stateName(filer.profile.state)} income tax`;
  const hasGig = federal.gig.profit.value > 0;
  const calculation = sheet.finish(
    sheet.include(worked),
    hasGig ? "state tax" : "state tax on wages",
    aboutWholeTax(taxName, hasGig, stateSource(filer, rules.form)),
  );
  return Object.assign(calculation, {
    federal,
    taxableIncome: citePart(calculation, worked.taxableIncome, "taxable income"),
  });
}
