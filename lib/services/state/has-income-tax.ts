import type { StateCode } from "@/data/schema/common";

const WITHOUT_INCOME_TAX: readonly StateCode[] = ["AK", "FL", "NV", "NH", "SD", "TN", "TX", "WA", "WY"];

/** Whether the state taxes wages and gig profit. */
export function hasIncomeTax(state: StateCode, _taxYear: number): boolean {
  return !WITHOUT_INCOME_TAX.includes(state);
}
