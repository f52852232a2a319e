import type { ComponentType, ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useSnapshot } from "@/lib/hooks/useCurrent";
import { usePremium } from "@/lib/hooks/usePremium";

import { PaywallScreen } from "./PaywallScreen";

/** A `tool` works things out, and needs Premium. A screen of `records` stays open, read-only, after a lapse. */
export type FeatureKind = "tool" | "records";

export function useIsLocked(kind: FeatureKind): boolean {
  const { status } = usePremium();
  // A backup can bring Premium records to a phone that never had a subscription.
  const hasRecords = useSnapshot().setup.categories.some(({ isCustom }) => isCustom) || status === "lapsed";
  return status !== "active" && !(kind === "records" && hasRecords);
}

/** The screen, with the paywall in its place while it is locked. A purchase then leads straight to it. */
export function gated(kind: FeatureKind, Unlocked: ComponentType): ComponentType {
  return function PremiumGate(): ReactNode {
    return useIsLocked(kind) ? <PaywallScreen /> : <Unlocked />;
  };
}

export function ReadOnlyNotice(): ReactNode {
  const { isPremium, openPaywall } = usePremium();
  return isPremium ? null : (
    <Notice icon="lock-closed-outline" text="These records are kept, but changing them needs Premium.">
      <Button look="link" label="See Premium" onPress={openPaywall} />
    </Notice>
  );
}
