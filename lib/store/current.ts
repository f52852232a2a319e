import { create } from "zustand";

import type { Snapshot } from "@/lib/db/contract";
import { type Day, localDayOf } from "@/lib/services/calendar";
import { cachedEstimate } from "@/lib/services/estimate/cached";
import type { Estimate } from "@/lib/services/estimate/estimate";

interface Current {
  today: Day;
  /** Null until the database is open. */
  snapshot: Snapshot | null;
  /** The active year's. Null until onboarding is done. */
  estimate: Estimate | null;
}

export const useCurrent = create<Current>(() => ({ today: localDayOf(new Date()), snapshot: null, estimate: null }));

/** Sets the data and its estimate together, so that no screen shows one without the other. */
export function publish(snapshot: Snapshot | null): void {
  const today = localDayOf(new Date());
  const estimate = snapshot?.setup.profiles.length
    ? cachedEstimate(snapshot, snapshot.setup.activeTaxYear, today)
    : null;
  useCurrent.setState({ today, snapshot, estimate });
}

export function refreshToday(): void {
  const { today, snapshot } = useCurrent.getState();
  if (today !== localDayOf(new Date())) publish(snapshot);
}
