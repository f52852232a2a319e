import type { StateCode } from "@/data/schema/common";
import { tableFor } from "@/data/tables";

/** Whether the state taxes wages and gig profit. */
export function hasIncomeTax(state: StateCode, taxYear: number): boolean {
  return tableFor(taxYear).states[state] !== null;
}
