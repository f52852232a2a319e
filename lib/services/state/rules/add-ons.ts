// Rules that raise the tax.
import type { Rule } from "@/data/schema/state";

import { TableFigures } from "../../income-tax/table-figures";
import { roundHalfUp } from "../../money";
import { minus, plus, sumOfBoth, times } from "../../steps/arithmetic";
import type { Figure } from "../../steps/figure";
import { say } from "../../steps/sentence";
import type { Worksheet } from "../../steps/worksheet";
import type { TaxableFacts } from "../return-facts";
import { stepsOver } from "./phase-out";

const NAME = "tax with add-on";

export function surtax(sheet: Worksheet, facts: TaxableFacts, rule: Rule<"surtax">, tax: Figure): Figure {
  const { filer, state, taxableIncome } = facts;
  const figures = new TableFigures(filer, rule);
  const above = figures.dollars(rule.above, "surtax start");
  if (taxableIncome.value <= above.value) return tax;
  const rate = figures.percent(rule.rate, "surtax rate");
  return sheet.work(
    NAME,
    say`${state} adds another ${rate} on taxable income above ${above}.`,
    plus(tax, times(minus(taxableIncome, above), rate)),
  );
}

export function steppedAddOn(sheet: Worksheet, facts: TaxableFacts, rule: Rule<"steppedAddOn">, tax: Figure): Figure {
  const { filer, state, income, incomeWord } = facts;
  const figures = new TableFigures(filer, rule);
  const start = figures.dollars(rule.start, "add-on start");
  if (income.value <= start.value) return tax;

  const step = figures.dollars(rule.step, "step");
  const perStep = figures.dollars(rule.perStep, "add-on per step");
  const max = figures.dollars(rule.max, "full add-on");
  const addOn = times(stepsOver(income, start, step), perStep);
  const why = say`Above ${start} of ${incomeWord}, ${state} takes back some of what its lower rates saved you.`;
  if (addOn.value >= max.value) return sheet.work(NAME, say`${why} It adds the full ${max}.`, plus(tax, max));
  sheet.work("amount over", say`${why} Find how far over you are.`, minus(income, start));
  return sheet.work(
    NAME,
    say`Each ${step} over, or part of it, is one step. Each step adds ${perStep}.`,
    plus(tax, addOn),
  );
}

export function minimumTax(sheet: Worksheet, facts: TaxableFacts, rule: Rule<"minimumTax">, tax: Figure): Figure {
  const { filer, state, income, incomeWord } = facts;
  const figures = new TableFigures(filer, rule);
  const above = figures.dollars(rule.above, "income limit");
  const rate = figures.percent(rule.rate, "minimum rate");
  const minimum = times(income, rate);
  if (income.value <= above.value || roundHalfUp(minimum.value) <= tax.value) return tax;
  return sheet.work(
    "minimum tax",
    say`Above ${above} of ${incomeWord}, ${state} tax is at least ${rate} of it. That is more, so use it.`,
    minimum,
  );
}

/** A levy on net earnings from self-employment, owed even when there is no income tax. */
export function earningsTax(sheet: Worksheet, facts: TaxableFacts, rule: Rule<"earningsTax">, tax: Figure): Figure {
  const { filer, federal, state } = facts;
  const { seEarnings } = federal.gig;
  if (seEarnings.value === 0) return tax;
  const rate = new TableFigures(filer, rule).percent(rule.rate, "rate");
  const levy = sheet.work(
    rule.name,
    say`${state} also charges a ${rule.name}. It is ${rate} of the net earnings that self-employment tax is based on.`,
    times(seEarnings, rate),
  );
  return sheet.work(NAME, say`Add it to the income tax.`, plus(tax, levy));
}

/** A flat charge on everyone who must file. The filing test counts gig pay before expenses. */
export function filingTax(sheet: Worksheet, facts: TaxableFacts, rule: Rule<"filingTax">, tax: Figure): Figure {
  const { filer, federal, state } = facts;
  const figures = new TableFigures(filer, rule);
  const filingLine =
    filer.profile.filingStatus === "MFS"
      ? figures.dollars(rule.separateFilersFrom, "filing line")
      : federal.standardDeduction;
  if (plus(filer.wages, filer.spouseWages, federal.gig.gross).value < filingLine.value) return tax;
  const charge = figures.dollars(rule.amount, rule.name);
  return sheet.work(
    NAME,
    say`Your pay is at least ${filingLine}, so you must file in ${state}. Each return owes a ${charge} ${rule.name}.`,
    sumOfBoth(tax, charge),
  );
}
