import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import type { ColorName } from "@/lib/theme/palette";
import { GUTTER, themedStyles, useColors } from "@/lib/theme/theme";

import { Icon, type IconName } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";

const INK = { primary: "onGold", secondary: "ink", danger: "danger", link: "accent" } satisfies Record<
  string,
  ColorName
>;

interface Props {
  label: string;
  onPress: () => void;
  look?: keyof typeof INK;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, when `label` alone does not say what it acts on. */
  spoken?: string;
}

export function Button({ label, onPress, look = "primary", icon, busy, disabled, spoken }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tap
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-label={spoken}
      aria-busy={busy}
      style={[styles.button, styles[look]]}
    >
      {busy ? (
        <ActivityIndicator color={colors[INK[look]]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={INK[look]} />
      )}
      <Text variant="strong" color={INK[look]} style={look !== "link" && styles.centered}>
        {label}
      </Text>
    </Tap>
  );
}

export function IconButton({
  icon,
  label,
  color,
  onPress,
}: {
  icon: IconName;
  label: string;
  color?: ColorName;
  onPress: () => void;
}): ReactNode {
  return (
    <Tap onPress={() => onPress()} aria-label={label} style={useStyles().icon}>
      <Icon name={icon} size={22} color={color} />
    </Tap>
  );
}

const useStyles = themedStyles((colors) => {
  const box = { minHeight: 48, paddingHorizontal: GUTTER, paddingVertical: 10, borderWidth: 1 };
  return {
    button: { flexDirection: "row", alignItems: "center", gap: 8 },
    primary: { ...box, backgroundColor: colors.gold, borderColor: colors.gold },
    secondary: { ...box, backgroundColor: colors.surface, borderColor: colors.outline },
    danger: { ...box, backgroundColor: colors.dangerTint, borderColor: colors.danger },
    link: { justifyContent: "flex-start", alignSelf: "flex-start", maxWidth: "100%" },
    centered: { textAlign: "center" },
    icon: { alignItems: "center" },
  };
});
