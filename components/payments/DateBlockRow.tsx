import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge, type BadgeColor } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { Column } from "@/components/ui/Layout";
import { Tap } from "@/components/ui/Tap";
import { Text } from "@/components/ui/Text";
import { type Day, dayOfMonth, monthName } from "@/lib/services/calendar";
import { type Status, STATUS_LABELS } from "@/lib/services/payments/status";
import type { ColorName } from "@/lib/theme/palette";
import { themedStyles, useColors } from "@/lib/theme/theme";

export const STATUS_LOOKS: Record<Status, { edge: ColorName; badge: BadgeColor; solid?: boolean }> = {
  behind: { edge: "danger", badge: "danger", solid: true },
  dueToday: { edge: "danger", badge: "danger", solid: true },
  dueSoon: { edge: "danger", badge: "danger" },
  partPaid: { edge: "gold", badge: "accent" },
  upcoming: { edge: "gold", badge: "accent" },
  unknown: { edge: "chartGray", badge: "muted" },
  paidLate: { edge: "chartGreen", badge: "success" },
  paid: { edge: "chartGreen", badge: "success" },
  nothingDue: { edge: "chartGray", badge: "muted" },
};

export function StatusBadge({ status, isCalm }: { status: Status; isCalm?: boolean }): ReactNode {
  const { badge, solid } = STATUS_LOOKS[status];
  return <Badge label={STATUS_LABELS[status]} color={isCalm ? "muted" : badge} solid={solid && !isCalm} />;
}

/** Puts a colored edge down the left of a card. */
export function Edged({ color, children }: { color: ColorName; children: ReactNode }): ReactNode {
  return <View style={{ borderLeftWidth: 4, borderLeftColor: useColors()[color] }}>{children}</View>;
}

interface Props {
  day: Day;
  /** All that the row says, for a screen reader. */
  spoken: string;
  isUrgent?: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A row of a `RuledCard` that starts with a date, as on a calendar page. */
export function DateBlockRow({ day, spoken, isUrgent, onPress, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tap aria-label={spoken} onPress={() => onPress()} style={[styles.row, isUrgent && styles.urgent]}>
      <View style={styles.date}>
        <Text variant="label" color={isUrgent ? "danger" : "muted"}>
          {monthName(day).slice(0, 3)}
        </Text>
        <Text variant="figure" color={isUrgent ? "danger" : "ink"}>
          {dayOfMonth(day)}
        </Text>
      </View>
      <Column fill gap={3}>
        {children}
      </Column>
      <Icon name="chevron-forward" size={16} />
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 12, paddingLeft: 12, paddingRight: 16 },
  urgent: { backgroundColor: colors.dangerTint },
  date: { minWidth: 40, alignItems: "center" },
}));
