import type { ReactNode } from "react";
import type { TextInputProps } from "react-native";

import { Choices, type ChoicesProps } from "@/components/ui/Choices";
import { SwitchRow } from "@/components/ui/SwitchRow";

import { DateInput } from "./DateInput";
import { Input } from "./Input";
import { Labeled, type LabeledProps } from "./Labeled";
import { type FieldName, type Form, useFormField } from "./useSchemaForm";

export interface FieldProps<Values, Value> extends LabeledProps {
  form: Form<Values>;
  name: FieldName<Values, Value>;
}

const KEYPADS = {
  text: {},
  money: { inputMode: "decimal", prefix: "$" },
  number: { inputMode: "decimal" },
  percent: { inputMode: "decimal", suffix: "%" },
} as const;

interface TextFieldProps<Values>
  extends FieldProps<Values, string>, Pick<TextInputProps, "autoFocus" | "multiline" | "placeholder" | "readOnly"> {
  kind?: keyof typeof KEYPADS;
}

export function TextField<Values>({
  form,
  name,
  label,
  hint,
  optional,
  kind = "text",
  ...input
}: TextFieldProps<Values>): ReactNode {
  const { value, onChange, error } = useFormField<string>(form, name);
  return (
    <Labeled label={label} hint={hint} optional={optional} error={error}>
      <Input
        ref={(element) => void form.inputs.set(name, element)}
        label={label}
        value={value}
        onChangeText={onChange}
        invalid={error !== undefined}
        {...KEYPADS[kind]}
        {...input}
      />
    </Labeled>
  );
}

type ChoiceFieldProps<Values, Value> = FieldProps<Values, string | number> &
  Pick<ChoicesProps<Value>, "options" | "look">;

export function ChoiceField<Values, Value extends string | number>({
  form,
  name,
  options,
  look,
  ...labels
}: ChoiceFieldProps<Values, Value>): ReactNode {
  const { value, onChange, error } = useFormField<Value>(form, name);
  return (
    <Labeled {...labels} error={error}>
      <Choices label={labels.label} options={options} look={look} value={value} onChange={onChange} />
    </Labeled>
  );
}

export function DateField<Values>({ form, name, ...labels }: FieldProps<Values, string>): ReactNode {
  const { value, onChange, error } = useFormField<string>(form, name);
  return (
    <Labeled {...labels} error={error}>
      <DateInput label={labels.label} value={value} onChange={onChange} invalid={error !== undefined} />
    </Labeled>
  );
}

export function SwitchField<Values>({ form, name, label, hint }: FieldProps<Values, boolean>): ReactNode {
  const { value, onChange } = useFormField<boolean>(form, name);
  return <SwitchRow label={label} hint={hint} value={value} onChange={onChange} />;
}
