import { STATE_NAMES } from "@/data/schema/common";

import { FILING_STATUS_NAMES } from "../income-tax/filer";
import { findLocality } from "../local/places";
import type { Profile } from "../records/setup";

/** `Single · Montgomery County, Maryland` */
export function describeProfile({ filingStatus, state, locality }: Profile): string {
  const place = [locality && findLocality(state, locality)?.label, STATE_NAMES[state]].filter(Boolean).join(", ");
  return `${FILING_STATUS_NAMES[filingStatus]} · ${place}`;
}
