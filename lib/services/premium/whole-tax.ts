// The household's whole federal tax: Form 2210, lines 1 to 4.
import type { Basis } from "../estimate/basis";
import type { Filer } from "../income-tax/filer";
import { minus, plus, times } from "../steps/arithmetic";
import { type Calculation, cite } from "../steps/calculation";
import { dollars, type Figure, money, percent } from "../steps/figure";
import { say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";

/** Form 8959, Part I. The estimate leaves it out, since gig work does not cause it. */
function extraMedicareOnWages(sheet: Worksheet, { table, profile, wages, spouseWages }: Filer): Figure {
  const rule = table.federal.additionalMedicare;
  const threshold = dollars(rule.threshold[profile.filingStatus], "starting point");
  const over = minus(plus(wages, spouseWages), threshold);
  if (over.value <= 0) return money(0, "extra Medicare on wages");
  return sheet.work(
    "extra Medicare on wages",
    say`Wages above ${threshold} owe Additional Medicare tax. A job may take out some of it, which is not counted here.`,
    times(over, percent(rule.rate, "tax rate")),
  );
}

export function wholeFederalTax({ outlook, household, records }: Basis): Calculation {
  const sheet = new Worksheet();
  const profit = cite(outlook.calculation);
  sheet.tell(
    outlook.isScaled
      ? say`At your pace so far, a full year's gig profit is ${profit}.`
      : say`Your gig profit is ${profit}.`,
  );
  const { federalReturn, seTax, additionalMedicare } = outlook.taxes;
  const onWages = extraMedicareOnWages(sheet, household.filer);
  const tax = sheet.work(
    "this year's tax",
    say`Add up the federal taxes on all of the year's income.`,
    plus(cite(federalReturn), cite(seTax), cite(additionalMedicare), onWages),
  );
  if (tax.value === 0) sheet.tell(say`There is no federal tax on the year's income.`);
  else if (tax.from) sheet.tell(say`The only federal tax for the year is ${tax} of ${tax.name}.`);
  return sheet.finish(tax, "this year's tax", {
    title: household.filer.yearEnded ? "This year's federal tax" : "Projected federal tax",
    summary: say`The penalty rule looks at your whole return, so this counts wages as well as gig work.`,
    source: `Form 2210, line 4, tax year ${records.taxYear}`,
  });
}
