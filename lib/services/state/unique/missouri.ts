// Missouri Form MO-1040: a couple splits taxable income by each spouse's share of income, to a whole percent.
import { roundHalfUp } from "../../money";
import { dividedBy, times } from "../../steps/arithmetic";
import type { Bracket } from "../../steps/calculation";
import { type Figure, percent } from "../../steps/figure";
import { say } from "../../steps/sentence";
import type { Worksheet } from "../../steps/worksheet";
import type { TaxableFacts } from "../return-facts";
import { ownIncomeOf, taxInTwoParts } from "../rules/two-earners";

export function taxByIncomeShare(sheet: Worksheet, facts: TaxableFacts, brackets: Bracket[]): Figure {
  const { state, income, ownIncome, taxableIncome } = facts;
  sheet.tell(say`${state} taxes each spouse on their own part of the income, on one return.`);
  const exact = dividedBy(ownIncomeOf(sheet, ownIncome), income);
  sheet.workPercent("your share", say`Find your share of the income.`, exact);
  const share = percent(roundHalfUp(exact.value * 100), "your share");
  const own = sheet.work(
    "first part",
    say`That rounds to ${share}. Your share of the taxable income is the first part.`,
    times(taxableIncome, share),
  );
  return taxInTwoParts(sheet, taxableIncome, own, brackets);
}
