// Profit by line of Schedule C (Form 1040).
import type { TaxTable } from "@/data/schema/table";

import type { Basis } from "../estimate/basis";
import type { Category } from "../records/setup";
import { groupTotals } from "../records/summary";
import { plus } from "../steps/arithmetic";
import { type Calculation, cite } from "../steps/calculation";
import { type Figure, money } from "../steps/figure";
import { say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";

const CAR_LINE = "9";

/** Part II in the form's order, up to Other expenses, whose number comes from the year's table. */
const LINE_NAMES = new Map([
  ["8", "Advertising"],
  [CAR_LINE, "Car and truck expenses"],
  ["10", "Commissions and fees"],
  ["11", "Contract labor"],
  ["15", "Insurance"],
  ["17", "Legal and professional services"],
  ["18", "Office expense"],
  ["20a", "Rent of vehicles and equipment"],
  ["20b", "Rent of other property"],
  ["21", "Repairs and maintenance"],
  ["22", "Supplies"],
  ["23", "Taxes and licenses"],
  ["24a", "Travel"],
  ["24b", "Deductible meals"],
  ["25", "Utilities"],
]);

export interface FormLine {
  line: string;
  calculation: Calculation;
}

export interface ExpenseLine extends FormLine {
  /** The mileage and categories that it adds up. */
  parts: Figure[];
}

export interface ScheduleC {
  gross: FormLine;
  /** Only the lines that have an amount, in the form's order. */
  expenses: ExpenseLine[];
  totalExpenses: FormLine;
  netProfit: FormLine;
}

/** A backup can name any line, such as 27a, where older forms had Other expenses. */
export function lineOfCategory({ isCustom, scheduleCLine }: Category, table: TaxTable): string {
  return isCustom || !LINE_NAMES.has(scheduleCLine) ? table.federal.otherExpensesLine : scheduleCLine;
}

const sourceFor = (line: string, taxYear: number): string =>
  `Schedule C (Form 1040), line ${line}, tax year ${taxYear}`;

function expenseLine(taxYear: number, line: string, title: string, parts: Figure[]): ExpenseLine {
  const sheet = new Worksheet();
  const total = sheet.work(title, say`Add up the costs that go on this line.`, plus(money(0, title), ...parts));
  if (parts.length === 1) sheet.tell(say`The only cost on this line is ${total} for ${total.name}.`);
  const calculation = sheet.finish(total, `line ${line}`, {
    title,
    summary: say`Schedule C sorts costs by kind, and these go on line ${line}.`,
    source: sourceFor(line, taxYear),
  });
  return { line, calculation, parts };
}

function totalLine(taxYear: number, lines: readonly FormLine[]): FormLine {
  const sheet = new Worksheet();
  const amounts = lines.map(({ calculation }) => cite(calculation));
  const total = sheet.work("total expenses", say`Add up the expense lines.`, plus(money(0, "expenses"), ...amounts));
  if (lines.length === 0) sheet.tell(say`You have logged no expenses or miles for ${taxYear}.`);
  if (lines.length === 1) sheet.tell(say`All ${total} of your costs are on ${total.name}.`);
  const calculation = sheet.finish(total, "total expenses", {
    title: "Total expenses",
    summary: say`This is all of your costs, mileage included.`,
    source: sourceFor("28", taxYear),
  });
  return { line: "28", calculation };
}

export function scheduleC({ records, household, profit }: Basis): ScheduleC {
  const { taxYear, months, categories } = records;
  const { table } = household.filer;
  const spent = new Map(groupTotals(months.flatMap((month) => month.categories)));
  const costs = [
    { line: CAR_LINE, amount: cite(profit.mileage, "Mileage") },
    ...categories.map((each) => ({
      line: lineOfCategory(each, table),
      amount: money(spent.get(each.id)?.expenses ?? 0, each.name),
    })),
  ].filter(({ amount }) => amount.value > 0);

  const expenses = [...LINE_NAMES, [table.federal.otherExpensesLine, "Other expenses"] as const].flatMap(
    ([line, title]) => {
      const parts = costs.filter((cost) => cost.line === line).map(({ amount }) => amount);
      return parts.length > 0 ? expenseLine(taxYear, line, title, parts) : [];
    },
  );
  return {
    gross: { line: "1", calculation: profit.gross },
    expenses,
    totalExpenses: totalLine(taxYear, expenses),
    netProfit: { line: "31", calculation: profit.netProfit },
  };
}
