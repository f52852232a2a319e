import type { Basis } from "../estimate/basis";
import { apportion, type Cents, sum } from "../money";
import { mileagePeriods } from "../profit/mileage";
import { groupTotals, NO_TOTALS, type Totals } from "../records/summary";

/** One platform's part of the year. Over all platforms, each figure adds up to the estimate's to the cent. */
export interface PlatformShare {
  id: string;
  totals: Totals;
  gross: Cents;
  /** Expenses and mileage tagged with it. */
  ownCosts: Cents;
  /** Its part of the untagged costs, by gross. */
  sharedCosts: Cents;
  /** Its part of the tax, by net. A platform with a loss bears none. */
  tax: Cents;
}

export function platformShares({ records: { months, taxYear }, profit, taxes }: Basis): PlatformShare[] {
  const groups = groupTotals(months.flatMap(({ platforms }) => platforms));
  const mileageValue = (id: string | null): number => {
    const own = months.map(({ month, platforms }) => ({
      month,
      totals: platforms.find(([key]) => key === id)?.[1] ?? NO_TOTALS,
    }));
    return sum(mileagePeriods(taxYear, own).map(({ miles, rate }) => miles.value * rate.value));
  };
  const mileage = apportion(
    profit.mileage.result.value,
    groups.map(([id]) => mileageValue(id)),
  );
  const costs = groups.map(([, { expenses }], i) => expenses + mileage[i]!);

  const tagged = groups.flatMap(([id, totals], i) =>
    id === null ? [] : { id, totals, gross: totals.pay + totals.tips, ownCosts: costs[i]! },
  );
  const untagged = sum(costs) - sum(tagged.map(({ ownCosts }) => ownCosts));
  const hasGross = tagged.some(({ gross }) => gross > 0);
  const shared = apportion(
    untagged,
    tagged.map(({ gross }) => (hasGross ? gross : 1)),
  );
  const tax = apportion(
    taxes.total,
    tagged.map(({ gross, ownCosts }, i) => Math.max(0, gross - ownCosts - shared[i]!)),
  );
  return tagged.map((share, i) => ({ ...share, sharedCosts: shared[i]!, tax: tax[i]! }));
}
