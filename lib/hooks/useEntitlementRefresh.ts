import { useEffect } from "react";
import { AppState } from "react-native";

import { billing } from "@/lib/device/billing/store";
import { isOffline } from "@/lib/device/network";
import { type StoreEntitlement, withStoreAnswer } from "@/lib/services/premium/entitlement";
import { recheckEntitlement } from "@/lib/store/premium";

import { database, showStored } from "./useDatabase";

let lastAsked = 0;
let lastKept = 0;

/** Asks the store, and stores its answer. One that a later answer has overtaken is not stored. */
export async function refreshEntitlement(): Promise<StoreEntitlement> {
  const turn = ++lastAsked;
  const answer = await billing.getEntitlement();
  const opened = await database();
  if (turn < lastKept) return answer;
  lastKept = turn;

  const stored = opened.snapshot().device.entitlement;
  const entitlement = withStoreAnswer(stored, answer, Date.now());
  if (entitlement !== stored) showStored(await opened.commit({ device: (device) => ({ ...device, entitlement }) }));
  return answer;
}

async function refreshQuietly(): Promise<void> {
  recheckEntitlement();
  try {
    // Offline, a store answers from its cache, and an empty cache would look like a lapse.
    if (!(await isOffline())) await refreshEntitlement();
  } catch {
    // The stored entitlement stands until the store answers.
  }
}

/** Keeps the entitlement current: on launch, on resume, and when the store reports a change. */
export function useEntitlementRefresh(): void {
  useEffect(() => {
    void refreshQuietly();
    const resume = AppState.addEventListener("change", (state) => state === "active" && void refreshQuietly());
    const stopWatching = billing.watch(refreshQuietly);
    return () => {
      resume.remove();
      stopWatching();
    };
  }, []);
}
