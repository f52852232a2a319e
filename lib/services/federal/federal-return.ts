// The household's federal income tax before credits: Form 1040, lines 11 to 16.
import { adjustedGrossIncome, halfOfSeTax } from "../income-tax/adjusted-income";
import { bracketsOf, bracketTax } from "../income-tax/brackets";
import { type Filer, FILER_PHRASES, type GigIncome } from "../income-tax/filer";
import { gigShare, noProfitNoTax } from "../income-tax/gig-share";
import { minus } from "../steps/arithmetic";
import type { Calculation } from "../steps/calculation";
import { dollars, type Figure } from "../steps/figure";
import { say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";
import { qbiDeduction } from "./qbi-deduction";
import { isCarried } from "./table";
import { tipsDeduction } from "./tips-deduction";

/** The whole return's tax, with the figures that state returns start from. */
export interface FederalReturn extends Calculation {
  gig: GigIncome;
  halfSeTax: Figure;
  agi: Figure;
  standardDeduction: Figure;
  tipsDeduction: Figure;
  qbiDeduction: Figure;
  taxableIncome: Figure;
}

const sourceFor = (filer: Filer): string => `Form 1040, line 16, tax year ${filer.taxYear}`;

export function federalReturn(filer: Filer, gig: GigIncome): FederalReturn {
  const sheet = new Worksheet();
  const { federal } = filer.table;
  const status = filer.profile.filingStatus;

  const halfSeTax = halfOfSeTax(sheet, gig);
  const agi = adjustedGrossIncome(sheet, filer, gig, halfSeTax);
  const tips = tipsDeduction(sheet, filer, gig, halfSeTax, agi);
  const standard = dollars(
    federal.standardDeduction[status],
    "standard deduction",
    isCarried(filer, "standardDeduction"),
  );
  const allowance = say`The standard deduction makes ${standard} tax-free for ${FILER_PHRASES[status]}.`;
  const income = sheet.workOrZero(
    filer.profile.claimQbi && gig.profit.value > 0 ? "income left" : "taxable income",
    tips.value > 0 ? say`${allowance} Take it and your tips off.` : say`${allowance} Take it off.`,
    minus(agi, standard, tips),
    tips.value > 0
      ? say`${allowance} With your tips, that covers all ${agi} of your income, so none is taxed.`
      : say`${allowance} That covers all ${agi} of your income, so none is taxed.`,
  );

  const qbi = qbiDeduction(sheet, filer, { profit: gig.profit, halfSeTax, tipsDeduction: tips, income });
  const taxableIncome =
    qbi.value === 0
      ? income
      : sheet.workOrZero(
          "taxable income",
          say`Take the QBI deduction off. What is left is your taxable income.`,
          minus(income, qbi),
          say`That covers the rest of your income, so none is taxed.`,
        );

  const brackets = bracketsOf(federal.brackets[status], isCarried(filer, "brackets"));
  const tax = taxableIncome.value > 0 ? bracketTax(sheet, "income tax", taxableIncome, brackets) : taxableIncome;

  const hasGig = gig.profit.value > 0;
  const calculation = sheet.finish(tax, hasGig ? "federal income tax" : "federal tax on wages", {
    title: hasGig ? "Federal income tax on all income" : "Federal income tax on wages",
    summary: hasGig
      ? say`This is the federal income tax on your whole year's income, gig profit included.`
      : say`This is the federal income tax you would owe with no gig work.`,
    source: sourceFor(filer),
  });
  return Object.assign(calculation, {
    gig,
    halfSeTax,
    agi,
    standardDeduction: standard,
    tipsDeduction: tips,
    qbiDeduction: qbi,
    taxableIncome,
  });
}

/** The estimate's federal line: the part of the return's tax that gig profit causes. */
export function federalGigTax(filer: Filer, withGig: FederalReturn, withoutGig: FederalReturn): Calculation {
  const sheet = new Worksheet();
  const { profit } = withGig.gig;
  const tax = profit.value > 0 ? gigShare(sheet, withGig, withoutGig, withoutGig.agi) : noProfitNoTax(sheet, profit);
  return sheet.finish(tax, "federal tax", {
    title: "Federal income tax",
    summary:
      withoutGig.agi.value > 0
        ? say`Gig profit stacks on top of wages, so this is the extra federal income tax that it causes.`
        : say`The IRS taxes your profit as income, once it passes a tax-free amount.`,
    source: sourceFor(filer),
  });
}
