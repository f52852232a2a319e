import { router } from "expo-router";
import type { ReactNode } from "react";

import { PremiumTools } from "@/components/premium/PremiumTools";
import { YearSwitch } from "@/components/profile/YearSwitch";
import { RuledCard } from "@/components/ui/Card";
import { MenuRow } from "@/components/ui/MenuRow";
import { Screen } from "@/components/ui/Screen";

export function ToolsScreen(): ReactNode {
  return (
    <Screen title="Tools" kind="tab" headerRight={<YearSwitch />}>
      <RuledCard>
        <MenuRow
          icon="reader-outline"
          title="Estimate detail"
          hint="Every line, with its math in plain words"
          onPress={() => router.navigate("/estimate")}
        />
        <MenuRow
          icon="trending-up-outline"
          title="Simulator"
          hint="What more work would leave you"
          onPress={() => router.navigate("/simulator")}
        />
        <MenuRow
          icon="podium-outline"
          title="Platforms"
          hint="Compare pay per hour, after costs"
          onPress={() => router.navigate("/platforms")}
        />
      </RuledCard>
      <PremiumTools />
    </Screen>
  );
}
