import { router } from "expo-router";
import type { ReactNode } from "react";

import { NotAdvice } from "@/components/estimate/NotAdvice";
import { ExportRow } from "@/components/export/ExportRow";
import { HouseholdRows } from "@/components/profile/HouseholdRows";
import { RuledCard } from "@/components/ui/Card";
import { Section } from "@/components/ui/Layout";
import { MenuRow } from "@/components/ui/MenuRow";
import { Screen } from "@/components/ui/Screen";
import { useEstimate } from "@/lib/hooks/useCurrent";

export function MoreScreen(): ReactNode {
  const { records } = useEstimate();
  return (
    <Screen title="More" kind="tab">
      <Section label={`Your taxes in ${records.taxYear}`}>
        <HouseholdRows records={records} />
      </Section>
      <Section label="The app">
        <RuledCard>
          <ExportRow />
          <MenuRow
            icon="settings-outline"
            title="Settings"
            hint="Reminders, theme, lock and subscription"
            onPress={() => router.navigate("/settings")}
          />
        </RuledCard>
      </Section>
      <NotAdvice />
    </Screen>
  );
}
