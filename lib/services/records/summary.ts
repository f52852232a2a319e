import { type Day, type Month, monthOf } from "../calendar";
import { groupBy } from "../group-by";
import type { Cents } from "../money";
import type { Entry } from "./entries";

export interface Totals {
  entries: number;
  /** Earnings without tips. */
  pay: Cents;
  tips: Cents;
  /** Pay and tips of the earnings that have hours. */
  timedGross: Cents;
  hours: number;
  expenses: Cents;
  miles: number;
}

/** A month's entries added up. The engine reads only these, so its cost does not grow with the number of entries. */
export interface MonthSummary {
  month: Month;
  totals: Totals;
  /** In date order. */
  days: [Day, Totals][];
  /** Expenses and trips that name no platform are under `null`. */
  platforms: [string | null, Totals][];
  categories: [string, Totals][];
}

/** Some or all of one month's entries, added up. */
export type MonthTotals = Pick<MonthSummary, "month" | "totals">;

export const NO_TOTALS: Totals = { entries: 0, pay: 0, tips: 0, timedGross: 0, hours: 0, expenses: 0, miles: 0 };

/** Hours and miles are added in whole thousandths, so that the order of entries cannot change a total. */
function sumTotals(parts: readonly Totals[]): Totals {
  let { entries, pay, tips, timedGross, hours, expenses, miles } = NO_TOTALS;
  for (const part of parts) {
    entries += part.entries;
    pay += part.pay;
    tips += part.tips;
    timedGross += part.timedGross;
    hours += Math.round(part.hours * 1000);
    expenses += part.expenses;
    miles += Math.round(part.miles * 1000);
  }
  return { entries, pay, tips, timedGross, hours: hours / 1000, expenses, miles: miles / 1000 };
}

export function totalsOver(months: readonly MonthTotals[]): Totals {
  return sumTotals(months.map(({ totals }) => totals));
}

/** The months' totals up to and including `last`. */
export function monthsThrough(months: readonly MonthSummary[], last: Day): MonthTotals[] {
  return months
    .filter(({ month }) => month <= last)
    .map(({ month, totals, days }) => ({
      month,
      totals: days.at(-1)![0] <= last ? totals : sumTotals(days.filter(([day]) => day <= last).map(([, own]) => own)),
    }));
}

function totalsOf(entry: Entry): Totals {
  switch (entry.kind) {
    case "earning": {
      const { amount, tips, hours } = entry;
      return { ...NO_TOTALS, entries: 1, pay: amount, tips, hours, timedGross: hours > 0 ? amount + tips : 0 };
    }
    case "expense":
      return { ...NO_TOTALS, entries: 1, expenses: entry.amount };
    case "trip":
      return { ...NO_TOTALS, entries: 1, miles: entry.miles };
  }
}

/** Adds up the rows that share a key. The result is sorted by key. */
export function groupTotals<Key extends string | null>(rows: readonly [Key, Totals][]): [Key, Totals][] {
  return [...groupBy(rows, (row) => row[0])]
    .map(([key, own]): [Key, Totals] => [key, sumTotals(own.map((row) => row[1]))])
    .sort(([a], [b]) => ((a ?? "") < (b ?? "") ? -1 : 1));
}

/** Joins summaries of one month into one. */
function joinSummaries(month: Month, parts: readonly MonthSummary[]): MonthSummary {
  return {
    month,
    totals: totalsOver(parts),
    days: groupTotals(parts.flatMap((part) => part.days)),
    platforms: groupTotals(parts.flatMap((part) => part.platforms)),
    categories: groupTotals(parts.flatMap((part) => part.categories)),
  };
}

/** One summary for each month among `parts`, in date order. */
export function mergeSummaries(parts: readonly MonthSummary[]): MonthSummary[] {
  const byMonth = groupBy(parts, ({ month }) => month);
  return [...byMonth.keys()].sort().map((month) => joinSummaries(month, byMonth.get(month)!));
}

/** One summary for each month that has entries, in date order. */
export function summarize(entries: readonly Entry[]): MonthSummary[] {
  return mergeSummaries(
    entries.map((entry) => {
      const totals = totalsOf(entry);
      return {
        month: monthOf(entry.date),
        totals,
        days: [[entry.date, totals]],
        platforms: [[entry.platformId, totals]],
        categories: entry.kind === "expense" ? [[entry.categoryId, totals]] : [],
      };
    }),
  );
}

function negateTotals(totals: Totals): Totals {
  return Object.fromEntries(Object.entries(totals).map(([name, value]) => [name, -value])) as unknown as Totals;
}

/** Applies `change` to each of a summary's groupings. */
function mapGroups(summary: MonthSummary, change: <Key>(rows: [Key, Totals][]) => [Key, Totals][]): MonthSummary {
  const { days, platforms, categories } = summary;
  return { ...summary, days: change(days), platforms: change(platforms), categories: change(categories) };
}

function negateSummary(summary: MonthSummary): MonthSummary {
  const negated = mapGroups(summary, (rows) => rows.map(([key, totals]) => [key, negateTotals(totals)]));
  return { ...negated, totals: negateTotals(summary.totals) };
}

/** One month's summary after some of its entries come and go, without reading the rest. Undefined if none remain. */
export function adjustSummary(
  summary: MonthSummary | undefined,
  added: readonly Entry[],
  removed: readonly Entry[],
): MonthSummary | undefined {
  const changes = [...summarize(added), ...summarize(removed).map(negateSummary)];
  const [merged] = mergeSummaries(summary ? [summary, ...changes] : changes);
  if (!merged?.totals.entries) return undefined;
  return mapGroups(merged, (rows) => rows.filter(([, { entries }]) => entries > 0));
}
