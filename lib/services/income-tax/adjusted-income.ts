import { dividedBy, minus, plus } from "../steps/arithmetic";
import { count, type Figure, money } from "../steps/figure";
import { type Sentence, say } from "../steps/sentence";
import type { Worksheet } from "../steps/worksheet";
import type { Filer, GigIncome } from "./filer";

/** Schedule SE, line 13. */
export function halfOfSeTax(sheet: Worksheet, { seTax }: GigIncome): Figure {
  if (seTax.value === 0) return money(0, "half of that tax");
  return sheet.work(
    "half of SE tax",
    say`You get to deduct half of your self-employment tax.`,
    dividedBy(seTax, count(2, "to get half")),
  );
}

/** Names the kinds of income that this return has: "your wages and gig profit". */
export function incomeWords({ wages, spouseWages }: Filer, { profit }: GigIncome): Sentence {
  const kinds = [
    wages.value > 0 && "wages",
    spouseWages.value > 0 && "spouse's wages",
    profit.value > 0 && "gig profit",
  ].filter((kind) => kind !== false);
  const last = kinds.pop() ?? "income";
  if (kinds.length === 0) return say`your ${last}`;
  // Without a second "your", the gig profit would read as the spouse's.
  return spouseWages.value > 0
    ? say`your ${kinds.join(", your ")} and your ${last}`
    : say`your ${kinds.join()} and ${last}`;
}

/** Federal AGI: Form 1040, line 11. Most states start from it too. */
export function adjustedGrossIncome(sheet: Worksheet, filer: Filer, gig: GigIncome, halfSeTax: Figure): Figure {
  const words = incomeWords(filer, gig);
  const otherIncome = filer.wages.value + filer.spouseWages.value;
  return sheet.work(
    "AGI",
    halfSeTax.value === 0
      ? say`Add up ${words}. This is your AGI.`
      : otherIncome === 0
        ? say`Take that from ${words}. What is left is your AGI.`
        : say`Add up ${words}, then take that half off. This is your AGI.`,
    minus(plus(filer.wages, filer.spouseWages, gig.profit), halfSeTax),
  );
}
