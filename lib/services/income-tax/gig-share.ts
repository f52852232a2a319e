import { minus } from "../steps/arithmetic";
import type { About, Step, Working } from "../steps/calculation";
import { type Figure, renamed } from "../steps/figure";
import { say } from "../steps/sentence";
import type { Worksheet } from "../steps/worksheet";

/** Every tax line's one step when there is no profit. */
export function noProfitNoTax(sheet: Worksheet, profit: Figure): Figure {
  return sheet.zero(
    "tax",
    profit.value < 0
      ? say`Your costs are more than your earnings, so your net profit is ${profit}. A loss owes no tax.`
      : say`This tax falls on profit, and your net profit is ${profit} so far.`,
  );
}

/** A return's tax with its steps, and the income that its brackets tax. */
export interface TaxReturn extends Working {
  taxableIncome: Figure;
}

/** Shows one gauge for both returns: the one with gig profit, marked with how far wages alone fill it. */
function withWagesMarked(steps: readonly Step[], fromWages: Figure): Step[] {
  return steps.map((step) =>
    step.gauge ? { ...step, gauge: { ...step.gauge, fromWages: Math.min(fromWages.value, step.gauge.taxable) } } : step,
  );
}

/** The tax that gig profit adds to that on `otherIncome`: the tax with it, less the tax without it, never below $0. */
export function gigShare(sheet: Worksheet, withGig: Working, withoutGig: TaxReturn, otherIncome: Figure): Figure {
  const steps = withWagesMarked(withGig.steps, withoutGig.taxableIncome);
  if (withoutGig.result.value === 0) {
    const tax = sheet.include({ result: withGig.result, steps });
    if (tax.value > 0 && otherIncome.value > 0) {
      sheet.tell(say`Wages alone would owe none of this tax, so all of it comes from gig work.`);
    }
    return tax;
  }

  sheet.section("With your gig profit");
  const taxWith = renamed(sheet.include({ result: withGig.result, steps }), "tax with gig profit");
  sheet.section("Without your gig profit");
  const plainSteps = withoutGig.steps.map((step) => (step.gauge ? { ...step, gauge: undefined } : step));
  const taxWithout = renamed(sheet.include({ result: withoutGig.result, steps: plainSteps }), "tax without it");
  sheet.section("The difference");
  return sheet.workOrZero(
    "tax from gig work",
    say`You would owe ${taxWithout} anyway. Only the rest comes from gig work.`,
    minus(taxWith, taxWithout),
    say`The tax is ${taxWith} with gig profit and ${taxWithout} without it, so gig work adds nothing.`,
  );
}

/** Describes a tax on all of a household's income, with or without gig profit. `taxName` starts with a proper name. */
export function aboutWholeTax(taxName: string, hasGig: boolean, source: string): About {
  return {
    title: hasGig ? `${taxName} on all income` : `${taxName} on wages`,
    summary: hasGig
      ? say`This is the ${taxName} on your whole year's income, gig profit included.`
      : say`This is the ${taxName} you would owe with no gig work.`,
    source,
  };
}
