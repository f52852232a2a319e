import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Tap } from "@/components/ui/Tap";
import { Text } from "@/components/ui/Text";
import { themedStyles, useIsWide } from "@/lib/theme/theme";

export const TABS: { name: string; label: string; icon: IconName; activeIcon: IconName }[] = [
  { name: "index", label: "Home", icon: "home-outline", activeIcon: "home" },
  { name: "entries", label: "Entries", icon: "receipt-outline", activeIcon: "receipt" },
  { name: "payments", label: "Payments", icon: "calendar-outline", activeIcon: "calendar" },
  { name: "tools", label: "Tools", icon: "calculator-outline", activeIcon: "calculator" },
  { name: "more", label: "More", icon: "menu-outline", activeIcon: "menu" },
];

/** Bottom tabs on a phone, and a side rail on a wide screen. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const current = state.routes[state.index]!.name;
  return (
    <View
      role="navigation"
      style={
        isWide
          ? [styles.rail, { paddingTop: insets.top, paddingLeft: insets.left }]
          : [styles.bar, { paddingBottom: insets.bottom }]
      }
    >
      <View role="tablist" style={!isWide && styles.tabs}>
        {TABS.map(({ name, label, icon, activeIcon }) => {
          const isActive = name === current;
          const color = isActive ? "accent" : "muted";
          return (
            <Tap
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={isWide ? [styles.railTab, isActive && styles.activeRailTab] : styles.tab}
            >
              {isActive && <View style={isWide ? styles.railMark : styles.mark} />}
              <Icon name={isActive ? activeIcon : icon} size={22} color={color} />
              <Text variant={isWide ? "strong" : "tab"} color={color}>
                {label}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.rule },
  tabs: { flexDirection: "row" },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: 8 },
  mark: { position: "absolute", top: 0, width: 24, height: 3, backgroundColor: colors.gold },
  rail: { backgroundColor: colors.surface, borderRightWidth: 1, borderRightColor: colors.rule },
  railTab: {
    flexDirection: "row",
    justifyContent: "flex-start",
    alignItems: "center",
    gap: 12,
    minHeight: 54,
    paddingLeft: 16,
    paddingRight: 28,
  },
  activeRailTab: { backgroundColor: colors.tint },
  railMark: { position: "absolute", left: 0, top: 0, bottom: 0, width: 3, backgroundColor: colors.gold },
}));
