import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { themedStyles, useColors, useIsDark } from "@/lib/theme/theme";
import { TEXT_VARIANTS } from "@/lib/theme/type";

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  prefix?: string;
  suffix?: string;
  invalid?: boolean;
}

export function Input({ label, prefix, suffix, invalid, ...props }: Props): ReactNode {
  const styles = useInputStyles();
  const [focused, setFocused] = useState(false);
  const unit = (text?: string): ReactNode =>
    text !== undefined && (
      <Text variant="input" color="muted" aria-hidden style={styles.unit}>
        {text}
      </Text>
    );
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid, props.readOnly && styles.readOnly]}>
      {unit(prefix)}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        autoComplete="off"
        keyboardAppearance={useIsDark() ? "dark" : "light"}
        placeholderTextColor={useColors().muted}
        maxFontSizeMultiplier={TEXT_VARIANTS.input.maxScale}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...props}
        style={styles.input}
      />
      {unit(suffix)}
    </View>
  );
}

export const useInputStyles = themedStyles((colors) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: 48,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, outlineWidth: 1, outlineStyle: "solid", outlineColor: colors.accent },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  readOnly: { backgroundColor: colors.inset },
  unit: { flexShrink: 0 },
  input: {
    ...TEXT_VARIANTS.input.style,
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
}));
