import { minus } from "../steps/arithmetic";
import type { Step, Working } from "../steps/calculation";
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

/** Shows one gauge for both returns: the one with gig profit, marked with how far wages alone fill it. */
function withWagesMarked(steps: readonly Step[], withoutGig: readonly Step[]): Step[] {
  const fromWages = withoutGig.find((step) => step.gauge)?.gauge?.taxable ?? 0;
  return steps.map((step) => (step.gauge ? { ...step, gauge: { ...step.gauge, fromWages } } : step));
}

/** The tax that gig profit adds: the tax with it, less the tax without it, and never below $0. */
export function gigShare(sheet: Worksheet, withGig: Working, withoutGig: Working): Figure {
  const steps = withWagesMarked(withGig.steps, withoutGig.steps);
  if (withoutGig.result.value === 0) {
    const tax = sheet.include({ ...withGig, steps });
    if (tax.value > 0) sheet.tell(say`Without gig profit this tax would be $0, so all of it comes from gig work.`);
    return tax;
  }

  sheet.section("With your gig profit");
  const taxWith = renamed(sheet.include({ ...withGig, steps }), "tax with gig profit");
  sheet.section("Without your gig profit");
  const plainSteps = withoutGig.steps.map((step) => (step.gauge ? { ...step, gauge: undefined } : step));
  const taxWithout = renamed(sheet.include({ ...withoutGig, steps: plainSteps }), "tax without it");
  sheet.section("The difference");
  return sheet.workOrZero(
    "tax from gig work",
    say`You would owe ${taxWithout} anyway. Only the rest comes from gig work.`,
    minus(taxWith, taxWithout),
    say`The tax is ${taxWith} with gig profit and ${taxWithout} without it, so gig work adds nothing.`,
  );
}
