// One household's whole-year estimate, from amounts in dollars.
import { toCents } from "@/lib/services/money";
import { calculationText } from "@/lib/services/steps/plain";

import { amountsOf, makeEstimate } from "./records";

/** Any other field goes into the profile. `profit` is what is left of the pay after `costs`, and includes `tips`. */
export function householdEstimate({
  year = 2026,
  status = "S",
  profit,
  tips = 0,
  costs = 0,
  wages = 0,
  spouseWages = 0,
  withheld = {},
  ...profile
}) {
  return makeEstimate(
    {
      year,
      profile: { filingStatus: status, spouseIncome: toCents(spouseWages), ...profile },
      earnings: [[`${year}-03-02`, profit + costs - tips, tips]],
      expenses: costs > 0 ? [[`${year}-03-03`, costs]] : [],
      job: wages > 0 ? { pay: wages / 12, payToDate: wages, asOf: `${year}-12-31`, hasEnded: true, ...withheld } : null,
    },
    `${year + 1}-01-06`,
  );
}

export const householdAmounts = (household) => amountsOf(householdEstimate(household));
export const householdText = (household, line) => calculationText(householdEstimate(household).lines[line]);
