import { formatDay, monthName } from "../../calendar";
import type { Basis } from "../../estimate/basis";
import { formatMoney, formatNumber, sum } from "../../money";
import { mileagePeriods } from "../../profit/mileage";
import type { Trip } from "../../records/entries";
import type { Calculation } from "../../steps/calculation";
import { plainCalculation } from "../../steps/plain";
import { printFigure, printSentence } from "../../steps/print";
import { type MileageLog, MONTHLY_TOTALS_NOTE, vehicleMiles } from "../mileage-log";
import { safeHarbor } from "../safe-harbor";
import { type FormLine, scheduleC } from "../schedule-c";
import { type AmountRow, amountTable, heading, type Html, markup, note } from "./html";

const rowOf = ({ title, result }: Calculation, look?: "total"): AmountRow => [title, printFigure(result), look];

function lineRow({ line, calculation }: FormLine, look?: "total"): AmountRow {
  return rowOf({ ...calculation, title: `Line ${line}: ${calculation.title}` }, look);
}

function rateRows({ records }: Basis): AmountRow[] {
  return mileagePeriods(records.taxYear, records.months).map(({ months, miles, rate }) => [
    `${months ?? "All year"}, at ${printFigure(rate)} a mile${rate.carried ? " (provisional: the last known rate)" : ""}`,
    formatNumber(miles.value),
    "part",
  ]);
}

export function scheduleCPage(basis: Basis): Html[] {
  const { gross, expenses, totalExpenses, netProfit } = scheduleC(basis);
  const expenseRows = expenses.flatMap((line) => [
    lineRow(line),
    ...line.parts
      .filter((part) => line.parts.length > 1 || part.name !== line.calculation.title)
      .map((part): AmountRow => [part.name, printFigure(part), "part"]),
  ]);
  const [business, ...otherMiles] = vehicleMiles(basis);
  return [
    heading("Parts I and II: income and expenses"),
    amountTable(
      ["Line", "Amount"],
      [lineRow(gross), ...expenseRows, lineRow(totalExpenses, "total"), lineRow(netProfit, "total")],
    ),
    note(
      `Gross earnings include ${formatMoney(basis.profit.totals.tips)} of tips. Any Other expenses are listed again in Part V of the form.`,
    ),
    heading("Part IV: your vehicle"),
    amountTable(["Use", "Miles"], [business!, ...rateRows(basis), ...otherMiles]),
    note("The form also asks for commuting miles apart from other miles, and for the date that business use began."),
  ];
}

function stepsOf(calculation: Calculation): Html[] {
  const { steps, notes, source } = plainCalculation(calculation);
  return [
    markup`<ol>${steps.map(({ text, equation }) => markup`<li>${text}${equation ? markup`<br><b>${equation}</b>` : ""}</li>`)}</ol>`,
    ...[...notes, `Source: ${source}.`].map(note),
  ];
}

function paymentsTable({ records }: Basis): Html[] {
  const rows = records.payments
    .filter(({ jurisdiction }) => jurisdiction === "federal")
    .sort((a, b) => Date.parse(a.paidOn) - Date.parse(b.paidOn))
    .map(({ paidOn, amount }): AmountRow => [formatDay(paidOn), formatMoney(amount)]);
  return [
    heading("Federal payments recorded"),
    rows.length > 0 ? amountTable(["Paid on", "Amount"], rows) : note("None."),
  ];
}

export function safeHarborPage(basis: Basis): Html[] {
  const harbor = safeHarbor(basis);
  if (!harbor)
    return [
      note("Not known yet: nothing is logged for the year, and last year's tax is blank."),
      ...paymentsTable(basis),
    ];
  const { thisYearTax, required, withholding, paid, left, dates, cautions } = harbor;
  const rows = [thisYearTax, required, withholding, paid].flatMap((line) => (line ? [rowOf(line)] : []));
  return [
    amountTable(["Federal tax", "Amount"], [...rows, rowOf(left, "total")]),
    heading("How the required amount was worked out"),
    ...stepsOf(required),
    heading("Left to pay by each due date"),
    amountTable(
      ["Due date", "Amount"],
      dates.map((date) => rowOf(date.left)),
    ),
    ...cautions.map(printSentence).map(note),
    ...paymentsTable(basis),
  ];
}

const milesOf = (trips: readonly Trip[]): string => formatNumber(sum(trips.map(({ miles }) => miles)));

/** Goes on the Schedule C page, so that the log's sheets hold nothing but trips. */
export function logSummary({ trips, incomplete, monthlyTotals }: MileageLog): Html[] {
  const monthRows = monthlyTotals.map(({ date, miles }): AmountRow => [
    `${monthName(date)}, monthly total`,
    formatNumber(miles),
  ]);
  return [
    heading("Records behind the business miles"),
    amountTable(
      ["Record", "Miles"],
      [[`Trips in the mileage log: ${formatNumber(trips.length)}`, milesOf(trips)], ...monthRows],
    ),
    ...(incomplete > 0
      ? [note(`Incomplete trips: ${formatNumber(incomplete)}. The log marks what each is missing.`)]
      : []),
    ...(monthRows.length > 0 ? [note(MONTHLY_TOTALS_NOTE)] : []),
  ];
}
