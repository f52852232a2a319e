// Ohio Form IT 1040 and its Schedule of Business Income: R.C. 5747.02 and 5747.025.
import type { DeductionRule, Rule } from "@/data/schema/state";

import { atMost, takeCredit } from "../../income-tax/credit";
import { TableFigures, upToWords } from "../../income-tax/table-figures";
import { roundHalfUp, sum } from "../../money";
import { minus, plus, times } from "../../steps/arithmetic";
import { type Figure, money, renamed, smaller } from "../../steps/figure";
import { say } from "../../steps/sentence";
import type { Worksheet } from "../../steps/worksheet";
import type { Deduction, ReturnFacts, TaxableFacts } from "../return-facts";

const DEDUCTION = "business deduction";

const businessIncomeOf = ({ federal, income }: ReturnFacts): Figure => smaller(federal.gig.profit, income);

function deducted(facts: TaxableFacts, kind: DeductionRule["kind"]): number {
  return sum(facts.deducted.filter((deduction) => deduction.kind === kind).map(({ amount }) => amount.value));
}

export function ohioBusinessDeduction(facts: ReturnFacts, rule: Rule<"ohioBusiness">): Deduction {
  const cap = new TableFigures(facts.filer, rule).dollars(rule.cap, DEDUCTION);
  return {
    result: renamed(smaller(businessIncomeOf(facts), cap), DEDUCTION),
    steps: [],
    why: say`Gig profit is business income, and Ohio does not tax the first ${cap} of it.`,
  };
}

/** Not a sum of slices: the tax jumps by a base amount as income enters a bracket. */
function taxOnOtherIncome(sheet: Worksheet, figures: TableFigures, rule: Rule<"ohio">, income: Figure): Figure {
  const brackets = figures.brackets(rule.brackets);
  const reached = brackets.filter(({ start }) => start.value < income.value).length - 1;
  const { start, rate } = brackets[reached]!;
  if (reached === 0) {
    return sheet.zero(
      "income tax",
      say`Ohio tax on wages starts above ${brackets[1]!.start}. Your taxable wages are ${income}, so they owe none.`,
    );
  }
  const base = figures.dollars(rule.baseTaxes[reached]!, "base tax");
  return sheet.work(
    "income tax",
    say`On taxable wages above ${start}, Ohio charges ${base} plus ${rate} of the part over that line.`,
    plus(base, times(minus(income, start), rate)),
  );
}

export function ohioTax(sheet: Worksheet, facts: TaxableFacts, rule: Rule<"ohio">): Figure {
  const { filer, taxableIncome } = facts;
  const figures = new TableFigures(filer, rule);
  const overCap = minus(businessIncomeOf(facts), money(deducted(facts, "ohioBusiness"), DEDUCTION));
  if (overCap.value === 0) return taxOnOtherIncome(sheet, figures, rule, taxableIncome);

  const rate = figures.percent(rule.businessRate, "business rate");
  const why = say`Ohio taxes business income at a flat ${rate}.`;
  if (overCap.value >= taxableIncome.value) {
    return sheet.work(
      "income tax",
      say`${why} All of your taxable income is business income.`,
      times(taxableIncome, rate),
    );
  }
  const business = sheet.work("business income", say`Find the profit that the deduction did not cover.`, overCap);
  const other = sheet.work(
    "taxable wages",
    say`The rest of your taxable income is wages.`,
    minus(taxableIncome, business),
  );
  const otherTax = taxOnOtherIncome(sheet, figures, rule, other);
  return sheet.work("income tax", say`${why} Add that to the tax on wages.`, plus(otherTax, times(business, rate)));
}

export function ohioCredits(sheet: Worksheet, facts: TaxableFacts, rule: Rule<"ohioCredits">, tax: Figure): Figure {
  const { filer, federal, income } = facts;
  if (tax.value === 0) return tax;
  const figures = new TableFigures(filer, rule);
  const tested = money(income.value - deducted(facts, "allowance"), "AGI less exemptions");

  const limit = figures.dollars(rule.personalUpTo, "income limit");
  const personal = figures.dollars(tested.value <= limit.value ? rule.personal : 0, "exemption credit");
  const why = say`Your AGI less exemptions is ${upToWords(limit)}, so Ohio gives you a ${personal} credit.`;
  const left = takeCredit(sheet, tax, personal, why);

  // Profit that the business deduction covers does not count toward the income that each spouse needs.
  const { joint } = rule;
  const needed = figures.dollars(joint.incomeEach, "income needed");
  const ownIncome = filer.wages.value + federal.gig.profit.value - deducted(facts, "ohioBusiness");
  const qualifies =
    Math.min(ownIncome, filer.spouseWages.value) >= needed.value &&
    income.value <= figures.dollars(joint.agiUpTo, "income limit").value;
  if (!qualifies || left.value === 0) return left;

  const share = figures.percent(figures.tier(joint.shares, tested)!.value, "credit rate");
  if (roundHalfUp(times(left, share).value) === 0) return left;
  const credit = sheet.work(
    "joint filing credit",
    say`You each have at least ${needed} of income that Ohio taxes, so you get a joint filing credit. At your AGI it is ${share} of the tax.`,
    times(left, share),
  );
  return takeCredit(sheet, left, atMost(sheet, credit, figures.dollars(joint.max, "limit")));
}
