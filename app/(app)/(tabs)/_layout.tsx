import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { TabBar, TABS } from "@/components/shell/TabBar";
import { useIsWide } from "@/lib/theme/theme";

export default function TabsLayout(): ReactNode {
  const tabBarPosition = useIsWide() ? "left" : "bottom";
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false, tabBarPosition }}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
