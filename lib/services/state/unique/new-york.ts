// New York's tax benefit recapture: Tax Law 601, and the tax computation worksheets of Form IT-201.
import type { Rule } from "@/data/schema/state";

import { TableFigures } from "../../income-tax/table-figures";
import { toCents } from "../../money";
import { dividedBy, minus, plus, times } from "../../steps/arithmetic";
import type { Figure } from "../../steps/figure";
import { say } from "../../steps/sentence";
import type { Worksheet } from "../../steps/worksheet";
import type { TaxableFacts } from "../return-facts";

export function newYorkRecapture(
  sheet: Worksheet,
  { filer, income, taxableIncome }: TaxableFacts,
  rule: Rule<"newYorkRecapture">,
  tax: Figure,
): Figure {
  const figures = new TableFigures(filer, rule);
  const start = figures.dollars(rule.start, "take-back start");
  if (income.value <= start.value) return tax;

  const width = figures.dollars(rule.width, "phase-in range");
  const phasedIn = (saving: Figure, from: Figure): Figure =>
    income.value - from.value >= width.value
      ? saving
      : sheet.work(
          "taken back",
          say`The take-back grows over the ${width} of AGI after ${from}, so only part of it applies.`,
          dividedBy(times(saving, minus(income, from)), width),
        );
  const why = say`Above ${start} of AGI, New York takes back what its lower brackets saved you.`;

  const tier = figures
    .pick(rule.tiers)
    .filter(([over]) => taxableIncome.value > toCents(over))
    .at(-1);
  if (!tier) {
    const rate = figures.percent(rule.flatRate, "flat rate");
    const saving = sheet.work(
      "saving",
      say`${why} That saving is the gap between a flat ${rate} and your tax.`,
      minus(times(taxableIncome, rate), tax),
    );
    return sheet.work("tax with take-back", say`Add the take-back to the tax.`, plus(tax, phasedIn(saving, start)));
  }

  const from = figures.dollars(tier[0], "bracket start");
  const base = figures.dollars(tier[1], "earlier saving");
  const saving = figures.dollars(tier[2], "latest saving");
  sheet.tell(say`${why} Its table lists ${base} from earlier brackets, and ${saving} more once you pass ${from}.`);
  return sheet.work("tax with take-back", say`Add both to the tax.`, plus(tax, base, phasedIn(saving, from)));
}
