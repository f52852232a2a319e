import { router } from "expo-router";
import type { ReactNode } from "react";

import { RuledCard } from "@/components/ui/Card";
import { Section } from "@/components/ui/Layout";
import { MenuRow } from "@/components/ui/MenuRow";

import { FEATURES } from "./features";
import { PdfRow } from "./PdfRow";
import { useIsLocked } from "./PremiumGate";

const SCREENS = [
  [FEATURES.scheduleC, "/schedule-c", "tool"],
  [FEATURES.mileageLog, "/mileage-log", "records"],
  [FEATURES.categories, "/categories", "records"],
  [FEATURES.safeHarbor, "/safe-harbor", "tool"],
  [FEATURES.w4, "/w4", "tool"],
  [FEATURES.insights, "/insights", "tool"],
] as const;

export function PremiumTools(): ReactNode {
  const locked = { tool: useIsLocked("tool"), records: useIsLocked("records") };
  return (
    <Section label="Premium">
      <RuledCard>
        {SCREENS.map(([feature, route, kind]) => (
          <MenuRow key={route} {...feature} locked={locked[kind]} onPress={() => router.navigate(route)} />
        ))}
        <PdfRow />
      </RuledCard>
    </Section>
  );
}
