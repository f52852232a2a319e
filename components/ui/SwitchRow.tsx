import type { ReactNode } from "react";
import { View } from "react-native";

import { themedStyles } from "@/lib/theme/theme";

import { OptionText } from "./Choices";
import { Tap } from "./Tap";

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch. It goes inside a `Card`. */
export function SwitchRow({ label, hint, value, onChange, disabled }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tap role="switch" aria-checked={value} disabled={disabled} onPress={() => onChange(!value)} style={styles.row}>
      <OptionText option={{ value, label, detail: hint }} isChosen />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  track: { width: 48, padding: 3, borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.inset },
  trackOn: { alignItems: "flex-end", backgroundColor: colors.gold, borderColor: colors.gold },
  thumb: { width: 20, height: 20, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onGold },
}));
