import type { Change } from "@/lib/db/contract";
import { describeMovement } from "@/lib/services/estimate/movement";
import { useCurrent } from "@/lib/store/current";
import { toast } from "@/lib/store/feedback";

import { useCommit } from "./useDatabase";

/** Like `useCommit`, and then says what was `done` and how much that year's set-aside moved. */
export function useReportedCommit(): (change: Change, done: string, taxYear: number) => Promise<void> {
  const commit = useCommit();
  return async (change, done, taxYear) => {
    const { snapshot: before, today } = useCurrent.getState();
    const after = await commit(change);
    toast(`${done}. ${describeMovement(before!, after, taxYear, today)}`);
  };
}
