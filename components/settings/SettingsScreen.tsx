import Constants from "expo-constants";
import type { ReactNode } from "react";

import { NotAdvice } from "@/components/estimate/NotAdvice";
import { ExportRow } from "@/components/export/ExportRow";
import { LockSection } from "@/components/lock/LockSection";
import { SubscriptionSection } from "@/components/premium/SubscriptionSection";
import { ProfileRow } from "@/components/profile/HouseholdRows";
import { EraseButton } from "@/components/recovery/EraseButton";
import { RemindersSection } from "@/components/reminders/RemindersSection";
import { RuledCard } from "@/components/ui/Card";
import { Choices, type Option } from "@/components/ui/Choices";
import { Section } from "@/components/ui/Layout";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useEstimate } from "@/lib/hooks/useCurrent";
import { type ThemeChoice, usePreferences } from "@/lib/store/preferences";

const THEMES: Option<ThemeChoice>[] = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export function SettingsScreen(): ReactNode {
  const { theme } = usePreferences();
  return (
    <Screen title="Settings">
      <RuledCard>
        <ProfileRow records={useEstimate().records} />
      </RuledCard>

      <Section label="Theme">
        <Choices
          label="Theme"
          look="segments"
          options={THEMES}
          value={theme}
          onChange={(chosen) => usePreferences.setState({ theme: chosen })}
        />
      </Section>

      <RemindersSection />

      <LockSection />

      <SubscriptionSection />

      <Section label="Your data">
        <RuledCard>
          <ExportRow />
        </RuledCard>
        <EraseButton />
      </Section>

      <Section label="About">
        <NotAdvice />
        <Text variant="small" color="muted">
          Gig Tax Set Aside {Constants.expoConfig?.version}
        </Text>
      </Section>
    </Screen>
  );
}
