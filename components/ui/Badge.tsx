import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/lib/theme/theme";

import { Text } from "./Text";

export type BadgeColor = "muted" | "accent" | "danger" | "success";

/** A short status. `solid` is for the one that needs action now. */
export function Badge({
  label,
  color = "muted",
  solid,
}: {
  label: string;
  color?: BadgeColor;
  solid?: boolean;
}): ReactNode {
  const tone = useColors()[color];
  return (
    <View style={[styles.badge, { borderColor: tone }, solid && { backgroundColor: tone }]}>
      <Text variant="label" color={solid ? "surface" : color} style={styles.text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: "flex-start", maxWidth: "100%", borderWidth: 1, paddingHorizontal: 6, paddingVertical: 2 },
  text: { letterSpacing: 0.4 },
});
