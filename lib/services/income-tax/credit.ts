import { minus } from "../steps/arithmetic";
import type { Figure } from "../steps/figure";
import { type Sentence, say } from "../steps/sentence";
import type { Worksheet } from "../steps/worksheet";

/** The tax less a credit, and never below $0. `why` introduces the credit, unless earlier steps have. */
export function takeCredit(sheet: Worksheet, tax: Figure, credit: Figure, why?: Sentence): Figure {
  if (credit.value === 0) return tax;
  return sheet.workOrZero(
    "tax after credit",
    why ? say`${why} It comes straight off the tax.` : say`Take the ${credit.name} off the tax.`,
    minus(tax, credit),
    why
      ? say`${why} That covers all ${tax} of the tax.`
      : say`The ${credit.name} of ${credit} covers all ${tax} of the tax.`,
  );
}

/** The amount, or `max` with a step that says so. */
export function atMost(sheet: Worksheet, amount: Figure, max: Figure): Figure {
  if (amount.value <= max.value) return amount;
  sheet.tell(say`The ${amount.name} cannot be more than ${max}, so use that.`);
  return { ...max, name: amount.name };
}
