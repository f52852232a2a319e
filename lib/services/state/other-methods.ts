// Other ways that a state lets a return be worked out. The filer uses whichever costs least.
import { TableFigures } from "../income-tax/table-figures";
import { sumOfBoth } from "../steps/arithmetic";
import type { Working } from "../steps/calculation";
import { type Figure, renamed } from "../steps/figure";
import { say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";
import type { ReturnFacts, TaxableFacts } from "./return-facts";
import { applyAdjustments } from "./rules/adjustments";
import { takeDeductions } from "./rules/deductions";
import { applyRates } from "./rules/rates";
import { hasTwoEarners, ownIncomeOf } from "./rules/two-earners";

/** Each spouse is taxed as a separate filer, on one return. */
export function spousesApart(facts: ReturnFacts): Working | undefined {
  const { filer, rules, state } = facts;
  if (!rules.separateReturns || !hasTwoEarners(facts)) return undefined;
  const pooled = rules.separateReturns === "pooledCredits";
  const separateFiler = { ...filer, profile: { ...filer.profile, filingStatus: "MFS" as const } };
  const sheet = new Worksheet();

  const taxOn = (income: Figure, whose: ReturnFacts["whose"]): { facts: TaxableFacts; tax: Figure } => {
    sheet.tell(say`Work out ${whose} tax, on ${income} of income.`);
    const taxable = takeDeductions(sheet, { ...facts, filer: separateFiler, income, whose, spousesApart: true });
    const tax = applyRates(sheet, taxable);
    return { facts: taxable, tax: renamed(pooled ? tax : applyAdjustments(sheet, taxable, tax), `${whose} tax`) };
  };
  sheet.tell(say`${state} lets spouses be taxed apart on one return. That costs you less, so it is used here.`);
  const own = taxOn(ownIncomeOf(sheet, facts.ownIncome), "your");
  const spouse = taxOn(filer.spouseWages, "your spouse's");

  let total = sheet.work("tax for both", say`Add the two taxes.`, sumOfBoth(own.tax, spouse.tax));
  for (const each of pooled ? [own.facts, spouse.facts] : []) {
    if (total.value > 0) sheet.tell(say`Next come ${each.whose} credits.`);
    total = applyAdjustments(sheet, each, total);
  }
  // One gauge cannot show two people's brackets.
  const { steps } = sheet.working(total);
  return { result: total, steps: steps.map((step) => ({ ...step, gauge: undefined })) };
}

/** The tax is read from a table by income, with no deductions. */
export function byLowIncomeTable(facts: ReturnFacts): Working | undefined {
  const { filer, rules, state, income } = facts;
  const table = rules.lowIncomeTable;
  if (!table) return undefined;
  const figures = new TableFigures(filer, table);
  const limit = figures.dollars(table.upTo, "income limit");
  if (income.value > limit.value) return undefined;

  const sheet = new Worksheet();
  const tax = figures.dollars(figures.tier(table.taxes, income)!.value, "table tax");
  sheet.tell(
    say`${state} has a lower tax table for incomes up to ${limit}. It lists ${tax} of tax for your ${income}.`,
  );
  return sheet.working(applyAdjustments(sheet, { ...facts, taxableIncome: income, deducted: [] }, tax));
}
