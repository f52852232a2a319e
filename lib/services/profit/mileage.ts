// The standard mileage rate: IRS Publication 463, chapter 4.
import { tableFor } from "@/data/tables";

import { makeDay, monthName, monthNumberOf } from "../calendar";
import { isCarried } from "../federal/table";
import { type MonthTotals, totalsOver } from "../records/summary";
import { plus, times } from "../steps/arithmetic";
import { count, type Figure, money, price } from "../steps/figure";
import { say } from "../steps/sentence";
import type { Worksheet } from "../steps/worksheet";

export interface MileagePeriod {
  /** "January to June", or null when one rate holds all year. */
  months: string | null;
  miles: Figure;
  rate: Figure;
}

/** The year's miles under each rate that it had. */
export function mileagePeriods(taxYear: number, months: readonly MonthTotals[]): MileagePeriod[] {
  const table = tableFor(taxYear);
  const carried = isCarried({ table, taxYear }, "mileage");
  const { mileage } = table.federal;
  // A year with no table takes only the last known rate, not the old year's mid-year change.
  const rates = table.year === taxYear ? mileage : [{ ...mileage[mileage.length - 1]!, fromMonth: 1 }];
  const nameOf = (month: number): string => monthName(makeDay(taxYear, month, 1));

  return rates.map(({ fromMonth, centsPerMile }, i) => {
    const toMonth = (rates[i + 1]?.fromMonth ?? 13) - 1;
    const { miles } = totalsOver(
      months.filter(({ month }) => monthNumberOf(month) >= fromMonth && monthNumberOf(month) <= toMonth),
    );
    return {
      months: rates.length > 1 ? `${nameOf(fromMonth)} to ${nameOf(toMonth)}` : null,
      miles: count(miles, "you drove", "miles"),
      rate: price(centsPerMile, "mileage rate", carried),
    };
  });
}

export function mileageDeduction(sheet: Worksheet, taxYear: number, months: readonly MonthTotals[]): Figure {
  const parts = mileagePeriods(taxYear, months)
    .filter(({ miles }) => miles.value > 0)
    .map(({ months: period, miles, rate }) =>
      sheet.work(
        period ?? "mileage",
        period ? say`Each work mile from ${period} is worth ${rate}.` : say`Each work mile is worth ${rate}.`,
        times(miles, rate),
      ),
    );
  return sheet.work("mileage", say`Add the parts of the year.`, plus(money(0, "mileage"), ...parts));
}
