import { router } from "expo-router";
import type { ReactNode } from "react";

import { NotAdvice } from "@/components/estimate/NotAdvice";
import { ExportRow } from "@/components/export/ExportRow";
import { RuledCard } from "@/components/ui/Card";
import { Section } from "@/components/ui/Layout";
import { MenuRow } from "@/components/ui/MenuRow";
import { Screen } from "@/components/ui/Screen";
import { useEstimate } from "@/lib/hooks/useCurrent";
import { formatDay } from "@/lib/services/calendar";

import { ProfileRow } from "./ProfileRow";

export function MoreScreen(): ReactNode {
  const { job, taxYear } = useEstimate().records;
  return (
    <Screen title="More" kind="tab">
      <Section label={`Your taxes in ${taxYear}`}>
        <RuledCard>
          <ProfileRow />
          <MenuRow
            icon="briefcase-outline"
            title="W-2 job"
            hint={job ? `Pay stub of ${formatDay(job.asOf)}` : "Add a job that takes tax out of your pay"}
            onPress={() => router.navigate("/job")}
          />
        </RuledCard>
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
