import type { Snapshot } from "@/lib/db/contract";
import type { Day } from "@/lib/services/calendar";
import { cachedEstimate } from "@/lib/services/estimate/cached";
import type { Estimate } from "@/lib/services/estimate/estimate";
import { useCurrent } from "@/lib/store/current";

/** The phone's local day, kept up to date on resume and at midnight. */
export function useToday(): Day {
  return useCurrent((current) => current.today);
}

/** The setup, month summaries and device state. For screens, which show only once the database is open. */
export function useSnapshot(): Snapshot {
  return useCurrent((current) => current.snapshot)!;
}

export function useIsOnboarded(): boolean {
  return useCurrent((current) => current.estimate !== null);
}

/** The estimate for the active year, or for `taxYear`. For screens behind onboarding. */
export function useEstimate(taxYear?: number): Estimate {
  const { snapshot, estimate, today } = useCurrent();
  return taxYear === undefined ? estimate! : cachedEstimate(snapshot!, taxYear, today);
}
