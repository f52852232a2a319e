// Rules that lower the tax. None takes it below $0.
import type { Rule } from "@/data/schema/state";

import { takeCredit } from "../../income-tax/credit";
import { TableFigures } from "../../income-tax/table-figures";
import { roundHalfUp } from "../../money";
import { minus, times } from "../../steps/arithmetic";
import { cite } from "../../steps/calculation";
import type { Figure } from "../../steps/figure";
import { say } from "../../steps/sentence";
import type { Worksheet } from "../../steps/worksheet";
import { amountOf, filerPhrase, type TaxableFacts } from "../return-facts";
import { phasedOut } from "./phase-out";

export function fixedCredit(sheet: Worksheet, facts: TaxableFacts, rule: Rule<"credit">, tax: Figure): Figure {
  if (tax.value === 0) return tax;
  const { filer, state } = facts;
  const figures = new TableFigures(filer, rule);
  const share = rule.share === undefined ? undefined : figures.percent(rule.share, "credit rate");
  const base = amountOf(facts, figures, rule.amount, share ? "standard deduction" : rule.name);
  const full = share
    ? sheet.work(
        rule.name,
        say`${state} gives a ${rule.name} of ${share} of the federal standard deduction.`,
        times(base, share),
      )
    : base;
  const tested = rule.phaseOutOnTaxableIncome
    ? { income: facts.taxableIncome, incomeWord: "taxable income" }
    : { income: facts.income, incomeWord: facts.incomeWord };
  const credit = phasedOut(sheet, filer, rule.phaseOut, { full, ...tested });
  if (share || credit.value < full.value) return takeCredit(sheet, tax, credit);
  return takeCredit(sheet, tax, credit, say`The ${state} ${rule.name} is ${credit} for ${filerPhrase(facts)}.`);
}

export function percentCredit(sheet: Worksheet, facts: TaxableFacts, rule: Rule<"percentCredit">, tax: Figure): Figure {
  const { filer, state, income, incomeWord } = facts;
  const figures = new TableFigures(filer, rule);
  const share = figures.percent(figures.tier(rule.shares, income)?.value ?? 0, "credit rate");
  if (tax.value === 0 || share.value === 0) return tax;
  const credit = sheet.work(
    rule.name,
    say`At your ${incomeWord}, the ${state} ${rule.name} is ${share} of the tax.`,
    times(tax, share),
  );
  return takeCredit(sheet, tax, credit);
}

/** Just above the income where tax starts, the tax is held to a share of the income over that line. */
export function incomeLimit(sheet: Worksheet, facts: TaxableFacts, rule: Rule<"incomeLimit">, tax: Figure): Figure {
  const { filer, state, income } = facts;
  const figures = new TableFigures(filer, rule);
  const start = figures.dollars(rule.start, "no-tax limit");
  const rate = figures.percent(rule.rate, "limit rate");
  const limit = times(minus(income, start), rate);
  if (income.value > figures.dollars(rule.end, "income limit").value || roundHalfUp(limit.value) >= tax.value)
    return tax;
  return sheet.work(
    "tax after credit",
    say`The ${state} ${rule.name} lowers that. It holds your tax to ${rate} of your income above ${start}.`,
    limit,
  );
}

export function federalLimit(sheet: Worksheet, { federal, state }: TaxableFacts, tax: Figure): Figure {
  const federalTax = cite(federal, "federal income tax");
  if (tax.value <= federalTax.value) return tax;
  const why = say`${state} tax cannot be more than your federal income tax, which is ${federalTax}.`;
  if (federalTax.value === 0) return sheet.zero("tax", say`${why} So none is owed.`);
  const over = sheet.work("amount over", say`${why} Find how far over it is.`, minus(tax, federalTax));
  return sheet.work("tax after limit", say`Take that off.`, minus(tax, over));
}
