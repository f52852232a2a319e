import { type Day, daysBetween, firstDayOfYear, formatMonthDay } from "../calendar";
import type { Activity } from "../income-tax/filer";
import { monthsThrough, type MonthTotals, totalsOver } from "../records/summary";
import type { YearRecords } from "../records/years";
import { dividedBy, plus, times } from "../steps/arithmetic";
import { type Calculation, cite } from "../steps/calculation";
import { count, type Figure, money } from "../steps/figure";
import { say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";
import { mileageDeduction } from "./mileage";
import { type Profit, profitAfterCosts } from "./profit";

const DAYS_IN_YEAR = 365;

/** The first two weeks are too few to show a pace. */
const FIRST_PROJECTED_DAY = 15;

export interface Projection {
  /** The projected net profit. */
  calculation: Calculation;
  /** The logged activity itself, and not a copy, when the projection leaves it as it is. */
  activity: Activity;
  isScaled: boolean;
}

export function activityIn(months: readonly MonthTotals[], taxYear: number, last: Day): Activity {
  const sheet = new Worksheet();
  const { pay, tips, expenses } = totalsOver(months);
  const gross = money(pay + tips, "gross earnings");
  const profit = profitAfterCosts(sheet, gross, money(expenses, "expenses"), mileageDeduction(sheet, taxYear, months));
  const calculation = sheet.finish(profit, `profit to ${formatMonthDay(last)}`, {
    title: `Profit through ${formatMonthDay(last)}`,
    summary: say`This counts only the entries dated from January 1 through ${formatMonthDay(last)}.`,
    source: `Your entries, as on Schedule C (Form 1040), tax year ${taxYear}`,
    entries: { kind: "earning", taxYear },
  });
  return { gross, tips: money(tips, "tips"), profit: cite(calculation) };
}

/**
 * The whole year at the pace kept through `asOf`. Seen from today, entries dated later are added unscaled.
 * Seen from an earlier day they are left out, since they were not yet earned.
 */
export function project({ taxYear, today, months }: YearRecords, logged: Profit, asOf: Day): Projection {
  const past = monthsThrough(months, asOf);
  const hasLater = totalsOver(past).entries < logged.totals.entries;
  const addsLater = hasLater && asOf >= today;
  const days = count(daysBetween(firstDayOfYear(taxYear), asOf) + 1, "days so far");
  const isScaled = days.value >= FIRST_PROJECTED_DAY && days.value < DAYS_IN_YEAR;
  const earned = hasLater && (isScaled || !addsLater) ? activityIn(past, taxYear, asOf) : logged.activity;

  const wholeYear = (sheet: Worksheet, part: keyof Activity, name: string): Figure => {
    const paced =
      earned[part].value === 0
        ? sheet.zero(name, say`There is no profit through ${formatMonthDay(asOf)}, so there is no pace to stretch.`)
        : sheet.work(
            name,
            say`${formatMonthDay(asOf)} is day ${days} of the year. Stretch the same pace over a full year.`,
            dividedBy(times(earned[part], count(DAYS_IN_YEAR, "days in a year")), days),
          );
    if (!addsLater) return paced;
    const later = money(logged.activity[part].value - earned[part].value, "entries dated later");
    if (paced.value === 0) sheet.tell(say`Entries dated after today add ${later}.`);
    return sheet.work(name, say`Add the entries dated after today, just as they are.`, plus(paced, later));
  };

  const sheet = new Worksheet();
  if (!isScaled) {
    sheet.tell(
      days.value >= DAYS_IN_YEAR
        ? say`The year is over, so this uses your actual profit of ${earned.profit}.`
        : say`A pace shows only from January ${FIRST_PROJECTED_DAY}. Until then this uses your profit so far, ${earned.profit}.`,
    );
  }
  const profit = isScaled ? wholeYear(sheet, "profit", "full-year profit") : earned.profit;
  const calculation = sheet.finish(profit, "full-year profit", {
    title: "Full-year profit",
    summary: say`This is your profit for all of ${taxYear} if you keep the same pace.`,
    source: `Your entries, annualized much as on Form 2210, Schedule AI, tax year ${taxYear}`,
  });
  if (!isScaled) return { calculation, activity: earned, isScaled };

  const scratch = new Worksheet();
  const gross = wholeYear(scratch, "gross", "full-year earnings");
  const tips = wholeYear(scratch, "tips", "full-year tips");
  return { calculation, activity: { gross, tips, profit: cite(calculation) }, isScaled };
}
