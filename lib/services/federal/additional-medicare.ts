// Additional Medicare Tax on self-employment income: Form 8959, Part II.
import { type Filer, FILER_PHRASES } from "../income-tax/filer";
import { noProfitNoTax } from "../income-tax/gig-share";
import { minus, plus, times } from "../steps/arithmetic";
import type { Calculation } from "../steps/calculation";
import { dollars, type Figure, percent } from "../steps/figure";
import { say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";

function taxOnEarnings(sheet: Worksheet, filer: Filer, earnings: Figure): Figure {
  const { wages, spouseWages, profile } = filer;
  const rule = filer.table.federal.additionalMedicare;
  const threshold = dollars(rule.threshold[profile.filingStatus], "starting point");
  const rate = percent(rule.rate, "tax rate");
  const start = say`For ${FILER_PHRASES[profile.filingStatus]}, this tax starts at ${threshold} of pay.`;

  // Lines 9 to 12: wages count first, and on a joint return both spouses' do.
  const wagesPassIt = wages.value + spouseWages.value >= threshold.value;
  if (wagesPassIt) sheet.tell(say`${start} Wages already reach that, so all of your net earnings count.`);
  const over = wagesPassIt
    ? earnings
    : sheet.workOrZero(
        "pay above it",
        say`${start} Find how far above it you are.`,
        minus(plus(wages, spouseWages, earnings), threshold),
        say`${start} You are not above that.`,
      );
  return over.value > 0 ? sheet.work("extra Medicare", say`That is taxed at ${rate}.`, times(over, rate)) : over;
}

export function additionalMedicareTax(filer: Filer, profit: Figure, earnings: Figure): Calculation {
  const sheet = new Worksheet();
  const tax = profit.value > 0 ? taxOnEarnings(sheet, filer, earnings) : noProfitNoTax(sheet, profit);
  return sheet.finish(tax, "extra Medicare", {
    title: "Additional Medicare tax",
    summary: say`People with high pay owe a little more Medicare tax on the top part of it.`,
    source: `Form 8959, line 13, tax year ${filer.taxYear}`,
  });
}
