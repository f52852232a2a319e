import { create } from "zustand";

import { type PremiumStatus, premiumStatus } from "@/lib/services/premium/entitlement";
import { type Entitlement, NEW_DEVICE } from "@/lib/services/records/device-state";

import { useCurrent } from "./current";

interface Premium {
  entitlement: Entitlement;
  status: PremiumStatus;
}

function premiumNow(): Premium {
  const { entitlement } = useCurrent.getState().snapshot?.device ?? NEW_DEVICE;
  return { entitlement, status: premiumStatus(entitlement, Date.now()) };
}

export const useEntitlement = create<Premium>(premiumNow);

/** Holds the stored entitlement against the clock again. */
export function recheckEntitlement(): void {
  useEntitlement.setState(premiumNow());
}

useCurrent.subscribe(recheckEntitlement);
