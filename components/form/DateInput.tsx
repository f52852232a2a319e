import DateTimePicker from "@react-native-community/datetimepicker";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useState } from "react";
import { Keyboard, Platform } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Tap } from "@/components/ui/Tap";
import { Text } from "@/components/ui/Text";
import { type Day, formatDay, localDayOf } from "@/lib/services/calendar";
import { useColors, useIsDark } from "@/lib/theme/theme";

import { useInputStyles } from "./Input";

export interface DateInputProps {
  label: string;
  value: Day;
  onChange: (day: Day) => void;
  invalid: boolean;
}

/** Opens the phone's own calendar: in place on iOS, and as a dialog on Android. */
export function DateInput({ label, value, onChange, invalid }: DateInputProps): ReactNode {
  const styles = useInputStyles();
  const { accent } = useColors();
  const isDark = useIsDark();
  const [open, setOpen] = useState(false);
  const toggle = (): void => {
    Keyboard.dismiss();
    setOpen(!open);
  };
  return (
    <>
      <Tap
        aria-label={`${label}, ${formatDay(value)}`}
        aria-expanded={open}
        onPress={toggle}
        style={[styles.box, { justifyContent: "space-between" }, invalid && styles.invalid]}
      >
        <Text variant="input">{formatDay(value)}</Text>
        <Icon name="calendar-outline" />
      </Tap>
      {open && (
        <DateTimePicker
          value={parseISO(value)}
          display={Platform.OS === "ios" ? "inline" : "default"}
          accentColor={accent}
          themeVariant={isDark ? "dark" : "light"}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            // Android's dialog has closed itself. On iOS a change of month or year also lands here, so it stays open.
            setOpen(Platform.OS === "ios");
            onChange(localDayOf(date));
          }}
        />
      )}
    </>
  );
}
