import type { ReactNode } from "react";

import { choose } from "@/lib/store/feedback";
import { themedStyles } from "@/lib/theme/theme";

import type { Option } from "./Choices";
import { Icon } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";

interface Props<Value> {
  label: string;
  message?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  inHeader?: boolean;
}

/** A compact button that shows the current option and offers the others in a dialog. */
export function Select<Value extends string | number>({
  label,
  message,
  options,
  value,
  onChange,
  inHeader,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const current = options.find((option) => option.value === value)?.label;
  const open = async (): Promise<void> => {
    const choices = options.map((option) => ({
      ...option,
      look: option.value === value ? ("primary" as const) : undefined,
    }));
    const chosen = await choose({ title: label, message, choices });
    if (chosen !== null && chosen !== value) onChange(chosen);
  };
  return (
    <Tap aria-label={`${label}: ${current}`} onPress={open} style={[styles.select, !inHeader && styles.boxed]}>
      <Text variant={inHeader ? "title" : "small"} color={inHeader ? "gold" : "ink"}>
        {current}
      </Text>
      <Icon name="chevron-down" size={16} color={inHeader ? "gold" : "muted"} />
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  select: { flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: 10, maxWidth: "100%" },
  boxed: {
    flexGrow: 1,
    justifyContent: "space-between",
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
