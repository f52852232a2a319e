// Gig income and costs: Schedule C (Form 1040).
import type { Activity } from "../income-tax/filer";
import { groupTotals, type Totals, totalsOver } from "../records/summary";
import type { YearRecords } from "../records/years";
import { minus, plus } from "../steps/arithmetic";
import { type Calculation, cite } from "../steps/calculation";
import { type Figure, money } from "../steps/figure";
import { say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";
import { mileageDeduction } from "./mileage";

export interface Profit {
  totals: Totals;
  gross: Calculation;
  expenses: Calculation;
  mileage: Calculation;
  netProfit: Calculation;
  activity: Activity;
}

function grossLine(taxYear: number, totals: Totals): Calculation {
  const sheet = new Worksheet();
  const pay = money(totals.pay, "pay");
  const tips = money(totals.tips, "tips");
  const gross = sheet.work(
    "gross earnings",
    say`Add up the pay and tips that you logged. Tips are income too.`,
    plus(pay, tips),
  );
  if (gross.value === 0) sheet.tell(say`You have logged no earnings for ${taxYear} yet.`);
  else if (pay.value === 0 || tips.value === 0) sheet.tell(say`The earnings that you logged add up to ${gross}.`);
  return sheet.finish(gross, "gross earnings", {
    title: "Gross earnings",
    summary: say`This is everything that gig work paid you in ${taxYear}, before any costs.`,
    source: `Schedule C (Form 1040), line 1, tax year ${taxYear}`,
    entries: { kind: "earning", taxYear },
  });
}

function expensesLine({ taxYear, months, categories }: YearRecords): Calculation {
  const sheet = new Worksheet();
  const parts = groupTotals(months.flatMap((month) => month.categories))
    .filter(([, { expenses }]) => expenses > 0)
    .map(([id, { expenses }]) => money(expenses, categories.find((category) => category.id === id)?.name ?? "Other"));
  const total = sheet.work(
    "expenses",
    say`Add up the expenses that you logged, by kind.`,
    plus(money(0, "expenses"), ...parts),
  );
  if (parts.length === 0)
    sheet.tell(say`You have logged no expenses. Parking, tolls, supplies and the work share of your phone all count.`);
  if (parts.length === 1) sheet.tell(say`You logged ${total} under ${total.name}.`);
  return sheet.finish(total, "expenses", {
    title: "Expenses",
    summary: say`Money that you spend to do the work is not taxed, so it comes off your earnings.`,
    source: `Schedule C (Form 1040), Part II, tax year ${taxYear}`,
    entries: { kind: "expense", taxYear },
  });
}

function mileageLine({ taxYear, months }: YearRecords, totals: Totals): Calculation {
  const sheet = new Worksheet();
  if (totals.miles === 0)
    sheet.tell(say`You have logged no miles. Each mile that you drive for work would lower your profit.`);
  return sheet.finish(mileageDeduction(sheet, taxYear, months), "mileage", {
    title: "Mileage",
    summary: say`The IRS lets you deduct a set amount for each work mile, in place of gas, repairs and insurance.`,
    source: `Schedule C (Form 1040), line 9, and the IRS standard mileage rate, tax year ${taxYear}`,
    entries: { kind: "trip", taxYear },
  });
}

export function profitAfterCosts(sheet: Worksheet, gross: Figure, expenses: Figure, mileage: Figure): Figure {
  if (expenses.value + mileage.value === 0)
    sheet.tell(say`With no costs logged, all ${gross} that you earned is profit.`);
  return sheet.work("net profit", say`Take your costs from what you earned.`, minus(gross, expenses, mileage));
}

export function profitOf(records: YearRecords): Profit {
  const { taxYear } = records;
  const totals = totalsOver(records.months);
  const gross = grossLine(taxYear, totals);
  const expenses = expensesLine(records);
  const mileage = mileageLine(records, totals);

  const sheet = new Worksheet();
  const profit = profitAfterCosts(sheet, cite(gross), cite(expenses), cite(mileage));
  const netProfit = sheet.finish(profit, "net profit", {
    title: "Net profit",
    summary: say`You are taxed on what is left after costs, not on all that you earn.`,
    source: `Schedule C (Form 1040), line 31, tax year ${taxYear}`,
  });
  const activity = {
    gross: cite(gross),
    tips: { ...money(totals.tips, "tips"), from: gross },
    profit: cite(netProfit),
  };
  return { totals, gross, expenses, mileage, netProfit, activity };
}
