import type { ReactNode } from "react";
import { View } from "react-native";

import { GUTTER, themedStyles } from "@/lib/theme/theme";

import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";
import { Tap } from "./Tap";
import { Text } from "./Text";

export interface ValueRowProps {
  label: string;
  value: string;
  hint?: string;
  /** The gold-tinted last row of a sum. */
  total?: boolean;
  onPress?: () => void;
  /** Given for a row that opens in place. */
  expanded?: boolean;
}

/** A label and its value, for a `RuledCard`. */
export function ValueRow({ label, value, hint, total, onPress, expanded }: ValueRowProps): ReactNode {
  const styles = useStyles();
  const chevron: IconName = expanded === undefined ? "chevron-forward" : expanded ? "chevron-up" : "chevron-down";
  const style = [styles.row, total && styles.total];
  const content = (
    <View style={styles.text}>
      <Row spread>
        <Text variant={total || expanded ? "strong" : "body"}>{label}</Text>
        <Text variant={total ? "figure" : "amount"} color={total ? "accent" : "ink"} style={styles.value}>
          {value}
        </Text>
      </Row>
      {hint !== undefined && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Tap
      onPress={onPress}
      aria-expanded={expanded}
      aria-label={[label, value, hint].filter(Boolean).join(", ")}
      style={style}
    >
      {content}
      <Icon name={chevron} size={16} />
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12 },
  total: { backgroundColor: colors.tint },
  text: { flex: 1, minWidth: 0 },
  value: { marginLeft: "auto" },
}));
