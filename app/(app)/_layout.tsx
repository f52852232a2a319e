import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { ScreenStack } from "@/components/shell/Root";
import { useIsOnboarded } from "@/lib/hooks/useCurrent";
import { useEntitlementRefresh } from "@/lib/hooks/useEntitlementRefresh";
import { useReminderResponses } from "@/lib/hooks/useReminderResponses";

/** A screen opened by a link or a notification has the tabs under it. */
export const unstable_settings = { anchor: "(tabs)" };

export default function AppLayout(): ReactNode {
  useEntitlementRefresh();
  useReminderResponses();
  return useIsOnboarded() ? <ScreenStack /> : <Redirect href="/onboarding" />;
}
