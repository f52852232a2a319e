import type { ReactNode } from "react";
import { View } from "react-native";

import { themedStyles } from "@/lib/theme/theme";

import { Icon, type IconName } from "./Icon";
import { Column } from "./Layout";
import { Tap } from "./Tap";
import { Text } from "./Text";

export function IconSquare({ name }: { name: IconName }): ReactNode {
  return (
    <View style={useStyles().square}>
      <Icon name={name} size={18} color="accent" />
    </View>
  );
}

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  /** Shown under the hint, such as a `Badge`. */
  extra?: ReactNode;
  /** Shows a padlock in place of the chevron. */
  locked?: boolean;
  onPress: () => void;
}

/** A row of a menu, for a `RuledCard`. */
export function MenuRow({ icon, title, hint, extra, locked, onPress }: Props): ReactNode {
  return (
    <Tap
      onPress={() => onPress()}
      aria-label={locked ? [title, hint, "locked"].filter(Boolean).join(", ") : undefined}
      style={useStyles().row}
    >
      <IconSquare name={icon} />
      <Column fill gap={2}>
        <Text variant="strong">{title}</Text>
        {hint !== undefined && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )}
        {extra}
      </Column>
      <Icon name={locked ? "lock-closed-outline" : "chevron-forward"} size={16} />
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 14, padding: 14 },
  square: { width: 36, height: 36, alignItems: "center", justifyContent: "center", backgroundColor: colors.tint },
}));
