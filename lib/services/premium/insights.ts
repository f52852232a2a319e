import { FIRST_TAX_YEAR } from "@/data/tables";

import { type Day, formatMonthDay, lastDayOfYear, monthName, monthNumberOf, yearOf } from "../calendar";
import { gigTaxes } from "../estimate/gig-taxes";
import { householdOf } from "../estimate/household";
import { formatNumber } from "../money";
import { activityIn } from "../profit/projection";
import type { Books } from "../records/books";
import { monthsThrough, totalsOver } from "../records/summary";
import { yearRecords } from "../records/years";
import { count, type Figure, money } from "../steps/figure";
import { printFigure } from "../steps/print";

export const MEASURES = ["Earnings", "Profit", "Miles", "Gig taxes"] as const;

export type YearFigures = Record<(typeof MEASURES)[number], Figure>;

export interface Comparison {
  earlier: YearFigures;
  later: YearFigures;
  /** What was compared, and what could mislead. */
  notes: string[];
}

/** The years that can be compared, oldest first. */
export function yearsWithData({ months }: Books, today: Day): number[] {
  const years = new Set(months.filter(({ totals }) => totals.entries > 0).map(({ month }) => yearOf(month)));
  return [...years].filter((year) => year >= FIRST_TAX_YEAR && year <= yearOf(today));
}

/** A year as it stood on `last`, or whole. Each is taxed by its own table and profile. */
function figuresOf(books: Books, taxYear: number, today: Day, last: Day | null): YearFigures {
  const records = yearRecords(books, taxYear, last ?? today);
  const end = last ?? lastDayOfYear(taxYear);
  const months = monthsThrough(records.months, end);
  const activity = activityIn(months, taxYear, end);
  return {
    Earnings: activity.gross,
    Profit: activity.profit,
    Miles: count(totalsOver(months).miles, "miles"),
    "Gig taxes": money(gigTaxes(householdOf(records), activity).total, "gig taxes"),
  };
}

function lateStartNote({ months }: Books, year: number): string[] {
  const first = months.find(({ month, totals }) => yearOf(month) === year && totals.entries > 0)?.month;
  return first && monthNumberOf(first) > 1 ? [`Your ${year} entries start in ${monthName(first)}.`] : [];
}

/** While the later year is still running, both are cut off at today's date. */
export function compareYears(books: Books, earlier: number, later: number, today: Day): Comparison {
  const isPartYear = later === yearOf(today);
  const figures = (year: number): YearFigures =>
    figuresOf(books, year, today, isPartYear ? `${year}${today.slice(4)}` : null);
  return {
    earlier: figures(earlier),
    later: figures(later),
    notes: [
      isPartYear ? `Both years count January 1 through ${formatMonthDay(today)}.` : "Both years are counted in full.",
      ...lateStartNote(books, earlier),
      ...lateStartNote(books, later),
    ],
  };
}

/** "Up $1,200.00 (12%)". A percent of nothing, or of a loss, would mislead. */
export function describeChange(earlier: Figure, later: Figure): string {
  const size = Math.abs(later.value - earlier.value);
  if (size === 0) return "No change";
  const share = earlier.value > 0 ? ` (${formatNumber(Math.round((100 * size) / earlier.value))}%)` : "";
  return `${later.value > earlier.value ? "Up" : "Down"} ${printFigure({ ...later, value: size })}${share}`;
}
