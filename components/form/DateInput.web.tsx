import type { ReactNode } from "react";
import { View } from "react-native";

import { useColors, useIsDark } from "@/lib/theme/theme";
import { TEXT_VARIANTS } from "@/lib/theme/type";

import type { DateInputProps } from "./DateInput";
import { useInputStyles } from "./Input";

/** The browser's own date field. Its value is `YYYY-MM-DD`, or empty while the date is incomplete. */
export function DateInput({ label, value, onChange, invalid }: DateInputProps): ReactNode {
  const styles = useInputStyles();
  const { fontFamily, fontSize } = TEXT_VARIANTS.input.style;
  const look = { fontFamily, fontSize, color: useColors().ink, colorScheme: useIsDark() ? "dark" : "light" };
  return (
    <View style={[styles.box, invalid && styles.invalid]}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{ ...look, flex: 1, minWidth: 0, minHeight: 46, padding: 0, border: 0, background: "none" }}
      />
    </View>
  );
}
