import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";

import { TabBar, TABS } from "@/components/shell/TabBar";
import { useIsWide } from "@/lib/theme/theme";

// Phones have this on. Without it, a browser keeps hidden tabs laid out and within reach of the keyboard.
if (Platform.OS === "web") enableScreens();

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
