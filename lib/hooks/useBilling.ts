import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { PlanOffer } from "@/lib/device/billing/contract";
import { billing } from "@/lib/device/billing/store";
import { isOffline } from "@/lib/device/network";
import type { Plan } from "@/lib/services/records/device-state";

import { refreshEntitlement } from "./useEntitlementRefresh";

export type { PlanOffer };
export type StoreRequest = Plan | "restore";
export type StoreOutcome = "subscribed" | "pending" | "canceled" | "nothingToRestore";

export const { manage: manageSubscription, warning: storeWarning } = billing;

const PLANS_TIMEOUT_MS = 15_000;

/** Longer, since the user may be typing a password into the store's sheet. */
const SHEET_TIMEOUT_MS = 90_000;

/** A timeout only ends the wait. The work goes on, so a purchase that finishes late still unlocks Premium. */
async function askStore<Answer>(work: () => Promise<Answer>, timeoutMs: number): Promise<Answer> {
  if (await isOffline()) throw new Error("There is no connection.");
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error("The store took too long.")), timeoutMs);
    void work()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function purchase(plan: Plan): Promise<StoreOutcome> {
  const outcome = await billing.purchase(plan);
  if (outcome !== "purchased") return outcome;
  return (await refreshEntitlement()).active ? "subscribed" : "pending";
}

async function restore(): Promise<StoreOutcome> {
  if (!(await billing.restore())) return "canceled";
  return (await refreshEntitlement()).active ? "subscribed" : "nothingToRestore";
}

export function usePlans(): UseQueryResult<PlanOffer[]> {
  return useQuery({ queryKey: ["plans"], queryFn: () => askStore(billing.getPlans, PLANS_TIMEOUT_MS) });
}

/** Buys a plan or restores one. After an error the entitlement is as it was. */
export function useStoreRequest(): UseMutationResult<StoreOutcome, Error, StoreRequest> {
  return useMutation({
    mutationFn: (request) => askStore(request === "restore" ? restore : () => purchase(request), SHEET_TIMEOUT_MS),
  });
}
