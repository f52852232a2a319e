import { FIRST_TAX_YEAR } from "@/data/tables";
import type { Change } from "@/lib/db/contract";
import { cachedEstimate } from "@/lib/services/estimate/cached";
import { describeMovement } from "@/lib/services/estimate/movement";
import { useCurrent } from "@/lib/store/current";
import { toast } from "@/lib/store/feedback";

import { useCommit } from "./useDatabase";

/** Like `useCommit`, and then says what was `done` and how much that year's set-aside moved. */
export function useReportedCommit(): (change: Change, done: string, taxYear: number) => Promise<void> {
  const commit = useCommit();
  return async (change, done, taxYear) => {
    const { snapshot, today } = useCurrent.getState();
    const before = taxYear >= FIRST_TAX_YEAR && cachedEstimate(snapshot!, taxYear, today);
    const stored = await commit(change);
    const effect = before
      ? describeMovement(before, cachedEstimate(stored, taxYear, today))
      : `Years before ${FIRST_TAX_YEAR} are kept, but not estimated.`;
    toast(`${done}. ${effect}`);
  };
}
