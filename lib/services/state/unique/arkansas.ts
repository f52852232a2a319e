// Arkansas Form AR1000F: the upper rate table, with the adjustment that eases the move onto it.
import type { Rule } from "@/data/schema/state";

import { bracketTax } from "../../income-tax/brackets";
import { TableFigures } from "../../income-tax/table-figures";
import { minus, times } from "../../steps/arithmetic";
import type { Figure } from "../../steps/figure";
import { say } from "../../steps/sentence";
import type { Worksheet } from "../../steps/worksheet";
import type { TaxableFacts } from "../return-facts";
import { stepsOver } from "../rules/phase-out";

export function arkansasTax(sheet: Worksheet, { filer, taxableIncome }: TaxableFacts, rule: Rule<"arkansas">): Figure {
  const figures = new TableFigures(filer, rule);
  const high = rule.highIncome;
  const above = figures.dollars(high.above, "upper table start");
  if (taxableIncome.value <= above.value) {
    return bracketTax(sheet, "income tax", taxableIncome, figures.brackets(rule.brackets));
  }

  const rate = figures.percent(high.rate, "tax rate");
  const fixed = figures.dollars(high.minus, "set amount");
  const tax = sheet.work(
    "income tax",
    say`Above ${above} of taxable income, Arkansas taxes all of it at ${rate}, less a set ${fixed}.`,
    minus(times(taxableIncome, rate), fixed),
  );
  const steps = stepsOver(taxableIncome, above, figures.dollars(high.step, "step"));
  const adjustment = figures.dollars(Math.max(0, high.adjustment - high.cut * (steps.value - 1)), "table adjustment");
  return sheet.work(
    "income tax",
    say`This income is just over that line, so the state's table takes off ${adjustment} more.`,
    minus(tax, adjustment),
  );
}
