import { router } from "expo-router";

import type { PremiumStatus } from "@/lib/services/premium/entitlement";
import { useEntitlement } from "@/lib/store/premium";

interface Premium {
  status: PremiumStatus;
  isPremium: boolean;
  openPaywall: () => void;
}

const openPaywall = (): void => router.navigate("/paywall");

export function usePremium(): Premium {
  const status = useEntitlement((premium) => premium.status);
  return { status, isPremium: status === "active", openPaywall };
}
