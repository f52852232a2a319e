import { STATE_NAMES, type StateCode } from "@/data/schema/common";

/** The name as it reads in a sentence: "Ohio taxes…", "the DC standard deduction". */
export function stateName(state: StateCode): string {
  return state === "DC" ? "DC" : STATE_NAMES[state];
}
