import { router } from "expo-router";
import { memo, type ReactNode, useRef } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { openTotals } from "@/components/payments/links";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { IconSquare } from "@/components/ui/MenuRow";
import { Tap } from "@/components/ui/Tap";
import { Text } from "@/components/ui/Text";
import { FIRST_TAX_YEAR } from "@/data/tables";
import { useDeleteEntry } from "@/lib/hooks/useEntryActions";
import { yearOf } from "@/lib/services/calendar";
import type { Entry } from "@/lib/services/records/entries";
import type { Setup } from "@/lib/services/records/setup";
import { themedStyles } from "@/lib/theme/theme";

import { describeEntry, KINDS } from "./describe-entry";

/** A tap edits the entry, and a swipe to the left asks to delete it. The edit screen has a Delete button too. */
export const EntryRow = memo(function EntryRow({ entry, setup }: { entry: Entry; setup: Setup }): ReactNode {
  const styles = useStyles();
  const deleteEntry = useDeleteEntry();
  const swipeable = useRef<SwipeableMethods>(null);
  // With a mouse, the end of a swipe also fires the row's press.
  const isSwiped = useRef(false);
  const { title, detail, value, whole } = describeEntry(entry, setup);

  const edit = (): void => {
    if (isSwiped.current) return;
    if (entry.isMonthlyTotal && yearOf(entry.date) >= FIRST_TAX_YEAR) openTotals(yearOf(entry.date));
    else router.push({ pathname: "/edit-entry", params: { kind: entry.kind, id: entry.id, date: entry.date } });
  };
  const askToDelete = async (): Promise<void> => {
    await deleteEntry(entry, whole);
    swipeable.current?.close();
  };
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableWillOpen={askToDelete}
      onSwipeableClose={() => (isSwiped.current = false)}
      renderRightActions={() => (
        <View style={styles.delete}>
          <Icon name="trash-outline" size={22} color="surface" />
        </View>
      )}
    >
      <View style={styles.surface}>
        <Tap aria-label={[whole, detail].filter(Boolean).join(", ")} onPress={edit} style={styles.row}>
          <IconSquare name={KINDS[entry.kind].icon} />
          <Column fill gap={0}>
            <Row spread>
              <Text variant="strong">{title}</Text>
              <Text variant="amount" color={entry.kind === "earning" ? "success" : "ink"}>
                {value}
              </Text>
            </Row>
            {detail !== "" && (
              <Text variant="small" color="muted" numberOfLines={2}>
                {detail}
              </Text>
            )}
          </Column>
        </Tap>
      </View>
    </Swipeable>
  );
});

const useStyles = themedStyles((colors) => ({
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.rule },
  row: { flexDirection: "row", alignItems: "center", gap: 12, padding: 12 },
  delete: { width: 88, alignItems: "center", justifyContent: "center", backgroundColor: colors.danger },
}));
