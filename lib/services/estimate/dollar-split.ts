import { apportion } from "../money";
import type { Basis } from "./basis";

export type DollarUse = "costs" | "selfEmployment" | "federal" | "stateAndLocal" | "left";

/** Where each dollar earned goes, in whole cents that add up to 100. Null unless something is left. */
export function dollarSplit({ profit, taxes }: Basis): { use: DollarUse; cents: number }[] | null {
  const left = profit.netProfit.result.value - taxes.total;
  if (left <= 0) return null;
  const amounts: [DollarUse, number][] = [
    ["costs", profit.expenses.result.value + profit.mileage.result.value],
    ["selfEmployment", taxes.seTax.result.value + taxes.additionalMedicare.result.value],
    ["federal", taxes.federal.result.value],
    ["stateAndLocal", taxes.state.result.value + taxes.local.result.value],
    ["left", left],
  ];
  const cents = apportion(
    100,
    amounts.map(([, amount]) => amount),
  );
  return amounts.flatMap(([use, amount], i) => (amount > 0 ? { use, cents: cents[i]! } : []));
}
