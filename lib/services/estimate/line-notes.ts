import type { Calculation } from "../steps/calculation";
import { count, money } from "../steps/figure";
import { type Sentence, say } from "../steps/sentence";
import { type Estimate, LINE_IDS, type LineId } from "./estimate";
import { TAX_LINES, type TaxLine } from "./gig-taxes";
import { profitUntilTaxed, taxesWithoutCost } from "./what-if";

const FIRST_DOLLARS = 10_00;

function whenTaxStarts(estimate: Estimate, line: TaxLine): Sentence[] {
  const more = estimate.lines[line].result.value === 0 ? profitUntilTaxed(estimate, line) : null;
  if (more === null) return [];
  if (more <= FIRST_DOLLARS) return [say`This tax starts with your next few dollars of profit.`];
  const amount = money(more, "more profit");
  return [
    estimate.household.filer.yearEnded
      ? say`It would take about ${amount} more profit to owe this tax.`
      : say`This tax starts after about ${amount} more profit.`,
  ];
}

/** People often take a deduction for tax saved, so this gives both figures. */
function whatCostSaves(estimate: Estimate, line: "expenses" | "mileage"): Sentence[] {
  const cost = estimate.lines[line].result;
  if (cost.value === 0) return [];
  const saved = money(Math.max(0, taxesWithoutCost(estimate, cost.value).total - estimate.taxes.total), "tax saved");
  const what = line === "mileage" ? say`${count(estimate.profit.totals.miles, "miles", "miles")}` : say`expenses`;
  return [
    say`Your ${what} cut your profit by ${cost} and your tax by ${saved}. What you deduct is not money back: you save only the tax on it.`,
  ];
}

const isTaxLine = (line: LineId): line is TaxLine => (TAX_LINES as readonly LineId[]).includes(line);

/** A line with the remarks that take more runs of the engine, so they are worked out only when it is opened. */
export function lineWithNotes(estimate: Estimate, line: LineId): Calculation {
  const calculation = estimate.lines[line];
  const more = isTaxLine(line)
    ? whenTaxStarts(estimate, line)
    : line === "expenses" || line === "mileage"
      ? whatCostSaves(estimate, line)
      : [];
  return { ...calculation, notes: [...(calculation.notes ?? []), ...more] };
}

/** Which of the estimate's lines a calculation is, if any. */
export function lineOf({ lines }: Estimate, calculation: Calculation): LineId | undefined {
  return LINE_IDS.find((line) => lines[line].steps === calculation.steps);
}
