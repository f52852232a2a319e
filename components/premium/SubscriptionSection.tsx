import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Section } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { manageSubscription, storeWarning } from "@/lib/hooks/useBilling";
import { usePremium } from "@/lib/hooks/usePremium";
import { formatDay, localDayOf } from "@/lib/services/calendar";
import { PLAN_WORDS, type PremiumStatus } from "@/lib/services/premium/entitlement";
import type { Entitlement } from "@/lib/services/records/device-state";
import { toastError } from "@/lib/store/feedback";
import { useEntitlement } from "@/lib/store/premium";

function describe(status: PremiumStatus, { plan, expiresAt }: Entitlement): [title: string, detail: string] {
  switch (status) {
    case "free":
      return ["Free plan", "The calculator, your set-aside and reminders are always free."];
    case "lapsed":
      return ["Premium has ended", "Your mileage log and custom categories are kept, and are read-only."];
    case "active":
      // Google Play gives no renewal date, so this must not read as one.
      return [
        `Premium, ${PLAN_WORDS[plan!].name.toLowerCase()} plan`,
        `Works offline until ${formatDay(localDayOf(new Date(expiresAt!)))}. The store shows when it renews.`,
      ];
  }
}

export function SubscriptionSection(): ReactNode {
  const { status, isPremium, openPaywall } = usePremium();
  const [title, detail] = describe(status, useEntitlement().entitlement);
  return (
    <Section label="Subscription">
      <Card>
        <Column gap={2}>
          <Text variant="strong">{title}</Text>
          <Text variant="small" color="muted">
            {detail}
          </Text>
          {isPremium && storeWarning !== null && (
            <Text variant="small" color="accent">
              {storeWarning}
            </Text>
          )}
        </Column>
        {!isPremium && <Button look="secondary" label="See Premium" onPress={openPaywall} />}
        {status !== "free" && (
          <Button
            look="link"
            icon="open-outline"
            label={manageSubscription.label}
            onPress={() => manageSubscription.open().catch(toastError)}
          />
        )}
      </Card>
    </Section>
  );
}
