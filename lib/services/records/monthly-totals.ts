// Months that were not logged day by day. Each is stored as up to one earning, one expense and one trip.
import { type Day, dayOfMonth, lastDayOfMonth, makeDay, type Month, monthOf } from "../calendar";
import { apportion, type Cents } from "../money";
import type { Entry } from "./entries";
import type { Platform } from "./setup";
import { summarize } from "./summary";

export interface MonthFigures {
  /** With tips. */
  earnings: Cents;
  tips: Cents;
  expenses: Cents;
  miles: number;
}

export type FiguresByMonth = Map<Month, MonthFigures>;

/** An earning needs a platform, and a total covers them all. It is not offered when logging. */
export const TOTALS_PLATFORM = { id: "monthly-totals", name: "Monthly totals" } as const;

export const loggablePlatforms = (platforms: readonly Platform[]): Platform[] =>
  platforms.filter(({ id }) => id !== TOTALS_PLATFORM.id);

/** The year's months that have begun. */
export function monthsSoFar(taxYear: number, today: Day): Month[] {
  return Array.from({ length: 12 }, (_, i) => monthOf(makeDay(taxYear, i + 1, 1))).filter((month) => month <= today);
}

const dateOf = (month: Month, today: Day): Day => (month === monthOf(today) ? today : lastDayOfMonth(month));

/** Even shares that add up exactly. The current month counts only for the days that have passed. */
export function spread(total: MonthFigures, months: readonly Month[], today: Day): FiguresByMonth {
  const weights = months.map((month) => dayOfMonth(dateOf(month, today)) / dayOfMonth(lastDayOfMonth(month)));
  const pay = apportion(total.earnings - total.tips, weights);
  const tips = apportion(total.tips, weights);
  const expenses = apportion(total.expenses, weights);
  const miles = apportion(Math.floor(total.miles), weights);
  miles[0] = Number((miles[0]! + (total.miles % 1)).toFixed(6));
  return new Map(
    months.map((month, i) => [
      month,
      { earnings: pay[i]! + tips[i]!, tips: tips[i]!, expenses: expenses[i]!, miles: miles[i]! },
    ]),
  );
}

export function figuresOf(entries: readonly Entry[]): FiguresByMonth {
  return new Map(
    summarize(entries).map(({ month, totals: { pay, tips, expenses, miles } }) => [
      month,
      { earnings: pay + tips, tips, expenses, miles },
    ]),
  );
}

interface Filing {
  today: Day;
  platformId: string;
  categoryId: string;
}

function entriesFor(month: Month, figures: MonthFigures, { today, platformId, categoryId }: Filing): Entry[] {
  const { earnings, tips, expenses, miles } = figures;
  const total = { id: `total/${month}`, date: dateOf(month, today), isMonthlyTotal: true };
  const noLog = { purpose: null, startLocation: null, endLocation: null };
  const entries: (Entry | false)[] = [
    earnings > 0 && { ...total, kind: "earning", platformId, amount: earnings - tips, tips, hours: 0, note: "" },
    expenses > 0 && { ...total, kind: "expense", platformId: null, categoryId, amount: expenses, note: "" },
    miles > 0 && { ...total, kind: "trip", platformId: null, miles, ...noLog },
  ];
  return entries.filter((entry) => entry !== false);
}

/** Replaces the totals of the months in `figures`, and leaves every other month and all logged entries alone. */
export function replaceTotals(
  existing: readonly Entry[],
  figures: FiguresByMonth,
  filing: Filing,
): { remove: Entry[]; add: Entry[] } {
  return {
    remove: existing.filter(({ date, isMonthlyTotal }) => isMonthlyTotal && figures.has(monthOf(date))),
    add: [...figures].flatMap(([month, own]) => entriesFor(month, own, filing)),
  };
}
