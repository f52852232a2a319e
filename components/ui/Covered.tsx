import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** While `when` holds, touch, keyboards and screen readers cannot reach the children. They stay mounted. */
export function Covered({ when, children }: { when: boolean; children: ReactNode }): ReactNode {
  // `inert` is the browser's word for this, and phones ignore it.
  return (
    <View aria-hidden={when} {...{ inert: when }} collapsable={false} style={[styles.fill, when && styles.untouchable]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, untouchable: { pointerEvents: "none" } });
