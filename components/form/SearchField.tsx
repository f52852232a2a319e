import { type ReactNode, useState } from "react";
import { Keyboard, ScrollView } from "react-native";

import { type Option, OptionText } from "@/components/ui/Choices";
import { Tap } from "@/components/ui/Tap";
import { Text } from "@/components/ui/Text";
import { themedStyles } from "@/lib/theme/theme";

import type { FieldProps } from "./Fields";
import { Input, useInputStyles } from "./Input";
import { Labeled } from "./Labeled";
import { useFormField } from "./useSchemaForm";

interface Props<Values> extends FieldProps<Values, string> {
  placeholder: string;
  search: (query: string) => readonly Option<string>[];
  describe: (value: string) => Option<string> | undefined;
  onPick?: (value: string) => void;
}

/** Picks one of many options by typing part of its name. An empty value means that none is picked. */
export function SearchField<Values>({
  form,
  name,
  placeholder,
  search,
  describe,
  onPick,
  ...labels
}: Props<Values>): ReactNode {
  const styles = useStyles();
  const { box, invalid } = useInputStyles();
  const { value, onChange, error } = useFormField<string>(form, name);
  const [query, setQuery] = useState<string | null>(null);

  if (query === null) {
    const picked = describe(value);
    return (
      <Labeled {...labels} error={error}>
        <Tap
          aria-label={`${labels.label}, ${picked?.label ?? "not chosen"}`}
          aria-expanded={false}
          onPress={() => setQuery("")}
          style={[box, styles.picked, error !== undefined && invalid]}
        >
          <OptionText option={picked ?? { value, label: placeholder }} isChosen={picked !== undefined} />
          <Text variant="smallStrong" color="accent" style={styles.action}>
            {picked ? "Change" : "Choose"}
          </Text>
        </Tap>
      </Labeled>
    );
  }

  const options = search(query);
  const pick = (option: Option<string>): void => {
    Keyboard.dismiss();
    setQuery(null);
    if (option.value === value) return;
    onChange(option.value);
    onPick?.(option.value);
  };
  return (
    <Labeled {...labels} error={error}>
      <Input
        label={`Search for ${labels.label}`}
        placeholder="Type to search"
        autoFocus
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => query.trim() && options[0] && pick(options[0])}
      />
      {options.length > 0 ? (
        <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" style={styles.options}>
          {options.map((option, i) => (
            <Tap key={`${option.value} ${i}`} onPress={() => pick(option)} style={styles.option}>
              <OptionText option={option} isChosen={option.value === value} />
            </Tap>
          ))}
        </ScrollView>
      ) : (
        <Text variant="small" color="muted">
          {query.trim() ? "Nothing matches that. Check the spelling, or type less." : "Start typing its name."}
        </Text>
      )}
    </Labeled>
  );
}

const useStyles = themedStyles((colors) => ({
  picked: { paddingVertical: 6 },
  action: { flexShrink: 0 },
  options: { maxHeight: 242, flexGrow: 0, borderWidth: 1, borderColor: colors.rule, backgroundColor: colors.surface },
  option: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
}));
