import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { GUTTER, useIsWide } from "@/lib/theme/theme";

import { Text } from "./Text";

interface Props extends ViewProps {
  gap?: number;
  /** Takes the rest of its row. */
  fill?: boolean;
}

export function Column({ gap = 12, fill, style, ...props }: Props): ReactNode {
  return <View {...props} style={[{ gap }, fill && styles.fill, style]} />;
}

/** With `spread`, the ends go to the edges, and wrap when large text leaves no room. */
export function Row({
  gap = 12,
  fill,
  wrap,
  spread,
  style,
  ...props
}: Props & { wrap?: boolean; spread?: boolean }): ReactNode {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { columnGap: gap, rowGap: spread ? 0 : gap },
        fill && styles.fill,
        (wrap || spread) && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

/** A group under a small upper-case label. */
export function Section({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Column gap={8} style={styles.section}>
      <Text variant="label" color="muted" level={2}>
        {label}
      </Text>
      {children}
    </Column>
  );
}

/** Side by side on a wide screen, and one under the other on a phone. */
export function TwoColumns({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  const isWide = useIsWide();
  return (
    <View style={isWide ? styles.columns : styles.stacked}>
      <Column fill={isWide}>{first}</Column>
      {second && <Column fill={isWide}>{second}</Column>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
  section: { marginTop: 8 },
  columns: { flexDirection: "row", alignItems: "flex-start", gap: GUTTER },
  stacked: { gap: 12 },
});
