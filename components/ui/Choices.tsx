import type { ReactNode } from "react";
import { View } from "react-native";

import { themedStyles } from "@/lib/theme/theme";

import { Icon } from "./Icon";
import { Column } from "./Layout";
import { Tap } from "./Tap";
import { Text } from "./Text";

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

export interface ChoicesProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Chips wrap, segments share one row, and a list shows each option's detail. */
  look?: "chips" | "segments" | "list";
}

export function Choices<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  look = "chips",
}: ChoicesProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles[look]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const radio = { role: "radio", "aria-checked": isChosen, onPress: () => onChange(option.value) } as const;
        return look === "list" ? (
          <Tap key={option.value} {...radio} style={[styles.item, isChosen && styles.chosenItem]}>
            <Icon name={isChosen ? "radio-button-on" : "radio-button-off"} color={isChosen ? "accent" : "muted"} />
            <OptionText option={option} isChosen={isChosen} />
          </Tap>
        ) : (
          <Tap
            key={option.value}
            {...radio}
            style={[styles.chip, look === "segments" && styles.segment, isChosen && styles.chosenChip]}
          >
            <Text variant={isChosen ? "strong" : "body"} color={isChosen ? "onStrong" : "ink"}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

export function OptionText({ option, isChosen }: { option: Option<unknown>; isChosen?: boolean }): ReactNode {
  return (
    <Column fill gap={0}>
      <Text variant={isChosen ? "strong" : "body"}>{option.label}</Text>
      {option.detail !== undefined && (
        <Text variant="small" color="muted">
          {option.detail}
        </Text>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => {
  const box = { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface, paddingHorizontal: 12 };
  return {
    chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
    segments: { flexDirection: "row", flexWrap: "wrap", paddingLeft: 1 },
    list: { gap: 6 },
    chip: { ...box, alignItems: "center", maxWidth: "100%" },
    segment: { flexGrow: 1, marginLeft: -1, paddingHorizontal: 6 },
    chosenChip: { backgroundColor: colors.strong, borderColor: colors.strong },
    item: { ...box, flexDirection: "row", alignItems: "center", gap: 10, paddingVertical: 8 },
    chosenItem: { backgroundColor: colors.tint, borderColor: colors.accent },
  };
});
