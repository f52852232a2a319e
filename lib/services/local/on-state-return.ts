import { aboutWholeTax, gigShare } from "../income-tax/gig-share";
import type { StateReturn } from "../state/state-return";
import type { About, Calculation, Working } from "../steps/calculation";
import type { Figure } from "../steps/figure";
import { say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";

/** A local tax's whole amount for one state return. */
export type ReturnTax = (sheet: Worksheet, stateReturn: StateReturn) => Figure;

/** For a local tax that is worked out from the state's return: its tax on wages, and the part that gig profit adds. */
export function onStateReturn(
  { title, source }: About,
  stateOnWages: StateReturn,
  taxOn: ReturnTax,
): { onWages: Calculation; gigPart: ReturnTax } {
  const worked = (stateReturn: StateReturn): Working => {
    const sheet = new Worksheet();
    return sheet.working(taxOn(sheet, stateReturn));
  };
  const sheet = new Worksheet();
  const onWages = sheet.finish(taxOn(sheet, stateOnWages), "local tax on wages", aboutWholeTax(title, false, source));
  const withoutGig = { ...onWages, taxableIncome: stateOnWages.taxableIncome };
  return {
    onWages,
    gigPart: (lineSheet, withGig) => gigShare(lineSheet, worked(withGig), withoutGig, stateOnWages.federal.agi),
  };
}

/** Brings in the state's taxable income, which the local tax shares. */
export function stateTaxableIncome(sheet: Worksheet, { taxableIncome }: StateReturn): Figure {
  sheet.tell(
    taxableIncome.value > 0
      ? say`Start from the taxable income on your state return, ${taxableIncome}.`
      : say`The state's deductions cover all of your income, so there is no taxable income.`,
  );
  return taxableIncome;
}
