import type { ReactNode } from "react";
import { View } from "react-native";

import { sum } from "@/lib/services/money";
import type { ColorName } from "@/lib/theme/palette";
import { themedStyles, useColors } from "@/lib/theme/theme";

import { Row } from "./Layout";
import { Text } from "./Text";

export interface BarPart {
  size: number;
  color: ColorName;
}

/** Parts laid end to end on a track of length `whole`. It is decoration: put the same figures beside it in text. */
export function Bar({
  parts,
  whole,
  height = 10,
}: {
  parts: readonly BarPart[];
  whole: number;
  height?: number;
}): ReactNode {
  const colors = useColors();
  const shown = parts.filter(({ size }) => size > 0);
  const length = Math.max(whole, sum(shown.map(({ size }) => size)));
  return (
    <View aria-hidden style={[useStyles().track, { height }]}>
      {shown.map(({ size, color }, i) => (
        <View key={i} style={{ width: `${(100 * size) / length}%`, minWidth: 2, backgroundColor: colors[color] }} />
      ))}
    </View>
  );
}

export function BarKey({ color, label }: { color: ColorName; label: string }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={8} style={styles.key}>
      <View style={[styles.swatch, { backgroundColor: useColors()[color] }]} />
      <Text variant="small">{label}</Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: "row", overflow: "hidden", backgroundColor: colors.rule },
  key: { flexShrink: 1 },
  swatch: { width: 10, height: 10 },
}));
