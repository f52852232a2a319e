// Reruns the year's taxes with one thing changed.
import type { Cents } from "../money";
import type { Profile } from "../records/setup";
import { money } from "../steps/figure";
import type { Basis } from "./basis";
import { type GigTaxes, gigTaxes, type TaxLine } from "./gig-taxes";
import { householdOf } from "./household";

/** The taxes if `cost` had not been deducted. */
export function taxesWithoutCost({ household, profit: { activity } }: Basis, cost: Cents): GigTaxes {
  return gigTaxes(household, { ...activity, profit: money(activity.profit.value + cost, "net profit") });
}

export type DeductionSwitch = "claimQbi" | "claimTips";

export interface DeductionSaving {
  soFar: Cents;
  /** For the whole year at this pace. */
  projected: Cents;
}

/** How much less tax there is with the switch on than off, with the other switch as it stands. */
export function deductionSaving({ records, profit, taxes, outlook }: Basis, name: DeductionSwitch): DeductionSaving {
  const isOn = records.profile[name];
  const profile: Profile = { ...records.profile, [name]: !isOn };
  const flipped = householdOf({ ...records, profile });
  const saving = (now: GigTaxes, other: GigTaxes): Cents =>
    Math.max(0, isOn ? other.total - now.total : now.total - other.total);
  return {
    soFar: saving(taxes, gigTaxes(flipped, profit.activity)),
    projected: saving(outlook.taxes, gigTaxes(flipped, outlook.activity)),
  };
}

const SEARCH_STEP: Cents = 10_00;
const MOST_STEPS = 2 ** 15;

/** How much more profit starts a tax that is now $0, to the next $10. Null when no likely amount would. */
export function profitUntilTaxed({ household, profit: { activity } }: Basis, line: TaxLine): Cents | null {
  const isTaxed = (steps: number): boolean => {
    const more = steps * SEARCH_STEP;
    const gross = money(activity.gross.value + more, "gross earnings");
    return (
      gigTaxes(household, { ...activity, gross, profit: money(activity.profit.value + more, "net profit") })[line]
        .result.value > 0
    );
  };
  if (!isTaxed(MOST_STEPS)) return null;
  let [untaxed, taxed] = [0, MOST_STEPS];
  while (taxed - untaxed > 1) {
    const middle = (untaxed + taxed) / 2;
    if (isTaxed(middle)) taxed = middle;
    else untaxed = middle;
  }
  return taxed * SEARCH_STEP;
}
