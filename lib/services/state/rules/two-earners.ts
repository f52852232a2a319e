// Rules for a joint return on which both spouses have income.
import type { Rule } from "@/data/schema/state";

import { bracketSlices } from "../../income-tax/brackets";
import { atMost, takeCredit } from "../../income-tax/credit";
import { TableFigures } from "../../income-tax/table-figures";
import { dividedBy, minus, plus, sumOfBoth, type Term, times } from "../../steps/arithmetic";
import type { Bracket } from "../../steps/calculation";
import { count, type Figure, renamed, smaller } from "../../steps/figure";
import { say } from "../../steps/sentence";
import { Worksheet } from "../../steps/worksheet";
import type { Deduction, ReturnFacts, TaxableFacts } from "../return-facts";

export const hasTwoEarners = ({ filer, ownIncome }: ReturnFacts): boolean =>
  filer.spouseWages.value > 0 && ownIncome.value > 0;

export function ownIncomeOf(sheet: Worksheet, ownIncome: Term): Figure {
  return sheet.work("your own income", say`Find your own income, apart from your spouse's.`, ownIncome);
}

/** The income of the spouse who earns less. */
export function lowerIncomeOf(sheet: Worksheet, { filer, ownIncome }: ReturnFacts): Figure {
  return ownIncome.value < filer.spouseWages.value ? ownIncomeOf(sheet, ownIncome) : filer.spouseWages;
}

export function halfOf(sheet: Worksheet, taxableIncome: Figure): Figure {
  return sheet.work(
    "first part",
    say`Your two incomes are close enough to split the taxable income in half.`,
    dividedBy(taxableIncome, count(2, "to get half")),
  );
}

/** Runs `first` and the rest of `taxableIncome` through the brackets apart, and adds the two taxes. */
export function taxInTwoParts(sheet: Worksheet, taxableIncome: Figure, first: Figure, brackets: Bracket[]): Figure {
  const second = sheet.workOrZero(
    "second part",
    say`The rest of the taxable income is the second part.`,
    minus(taxableIncome, first),
    say`No taxable income is left for a second part.`,
  );
  const [lowest, next] = brackets;
  const how =
    next && lowest!.rate.value === 0 ? say`Its first ${next.start} is not taxed.` : say`Start from the lowest bracket.`;
  const taxOn = (part: Figure, which: string): Figure =>
    part.value === 0
      ? part
      : sheet.work(
          `tax on ${which} part`,
          say`Tax the ${which} part, ${part}, by itself. ${how}`,
          bracketSlices(part, brackets),
        );
  return sheet.work(
    "tax in two parts",
    say`Add the two taxes.`,
    sumOfBoth(taxOn(first, "first"), taxOn(second, "second")),
  );
}

export function secondEarnerDeduction(facts: ReturnFacts, rule: Rule<"secondEarner">): Deduction | undefined {
  if (!hasTwoEarners(facts)) return undefined;
  const sheet = new Worksheet();
  const cap = new TableFigures(facts.filer, rule).dollars(rule.cap, "limit");
  const amount =
    facts.ownIncome.value < cap.value ? lowerIncomeOf(sheet, facts) : smaller(cap, facts.filer.spouseWages);
  return {
    ...sheet.working(renamed(amount, "two-income deduction")),
    why: say`You both have income, so ${facts.state} makes up to ${cap} of the lower one tax-free.`,
  };
}

export function secondEarnerCredit(
  sheet: Worksheet,
  facts: TaxableFacts,
  rule: Rule<"secondEarnerCredit">,
  tax: Figure,
): Figure {
  const { filer, federal, state } = facts;
  if (tax.value === 0 || !hasTwoEarners(facts)) return tax;
  const figures = new TableFigures(filer, rule);
  const rate = figures.percent(rule.rate, "credit rate");
  const ownIncome = rule.beforeHalfSeTax ? plus(filer.wages, federal.gig.profit) : facts.ownIncome;
  const credit = sheet.work(
    rule.name,
    say`You both have income, so ${state} gives a ${rule.name}. It is ${rate} of the lower income.`,
    times(lowerIncomeOf(sheet, { ...facts, ownIncome }), rate),
  );
  return takeCredit(sheet, tax, atMost(sheet, credit, figures.dollars(rule.max, "limit")));
}

/** Gives back what a couple pays beyond the tax on two single filers. It adds steps only when there is a credit. */
export function marriageCredit(
  sheet: Worksheet,
  facts: TaxableFacts,
  rule: Rule<"marriageCredit">,
  tax: Figure,
): Figure {
  const { filer, rules, state, taxableIncome } = facts;
  if (tax.value === 0 || !hasTwoEarners(facts)) return tax;
  const figures = new TableFigures(filer, rule);
  const draft = new Worksheet();
  draft.tell(
    say`You both have income, so ${state} gives a ${rule.name}. To find it, split your taxable income into two parts and tax each like a single filer.`,
  );
  const lower = lowerIncomeOf(draft, facts);
  const qualifies =
    lower.value > figures.dollars(rule.lowerIncomeOver, "limit").value &&
    taxableIncome.value > figures.dollars(rule.taxableIncomeOver, "limit").value;
  if (!qualifies) return tax;

  const allowance = figures.dollars(rule.allowance, "tax-free amount");
  const reduced = minus(lower, allowance);
  const first =
    rule.upToHalf && reduced.value > taxableIncome.value / 2
      ? halfOf(draft, taxableIncome)
      : draft.work("first part", say`The lower income, less a tax-free ${allowance}, is the first part.`, reduced);
  const single = new TableFigures(filer, rules.rates, "S").brackets(rules.rates.brackets);
  const apart = taxInTwoParts(draft, taxableIncome, first, single);
  if (apart.value >= tax.value) return tax;

  const saving = draft.work(rule.name, say`The ${rule.name} is what that would save.`, minus(tax, apart));
  const credit = atMost(draft, renamed(saving, rule.name), figures.dollars(rule.max, "limit"));
  return takeCredit(sheet, tax, sheet.include(draft.working(credit)));
}
