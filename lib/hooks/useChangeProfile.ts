import type { Profile } from "@/lib/services/records/setup";
import { withProfile } from "@/lib/services/records/years";
import { toastError } from "@/lib/store/feedback";

import { useCommit } from "./useDatabase";

/** For a one-tap answer or a switch. The returned function shows its own failure. */
export function useChangeProfile(taxYear: number): (changes: Partial<Profile>) => void {
  const commit = useCommit();
  return (changes) => void commit({ setup: (setup) => withProfile(setup, taxYear, changes) }).catch(toastError);
}
