import { type AnyFormApi, revalidateLogic, useField, useForm, useStore } from "@tanstack/react-form";
import { useRef, useState } from "react";
import type { TextInput } from "react-native";
import type { z } from "zod";

/** A form whose fields hold `Values`: what the user typed or chose, before the schema reads it. */
export interface Form<Values> {
  api: AnyFormApi;
  values: Values;
  set<Name extends keyof Values & string>(name: Name, value: Values[Name]): void;
  submit: () => void;
  isSaving: boolean;
  /** Why the last submit did not save. */
  problem: string | null;
  /** Whether it holds input that leaving would lose. */
  isChanged: boolean;
  /** Ends the form once its work is done, and leaves without a question. */
  close: (leave: () => void) => void;
  isClosed: () => boolean;
  /** Each text field's input by name, so that the first one with an error can take the focus. */
  inputs: Map<string, TextInput | null>;
}

/** The names of the fields that hold a `Value`. */
export type FieldName<Values, Value> = {
  [Name in keyof Values & string]: Values[Name] extends Value ? Name : never;
}[keyof Values & string];

interface Options<Values, Parsed> {
  schema: z.ZodType<Parsed>;
  initial: Values;
  /** Checks from the first keystroke. Otherwise errors wait for the first submit. */
  live?: boolean;
  /** A rejection is shown and keeps the form filled. */
  onSave?: (parsed: Parsed) => Promise<unknown>;
}

export function useSchemaForm<Values extends object, Parsed>({
  schema,
  initial,
  live,
  onSave,
}: Options<Values, Parsed>): Form<Values> {
  const [defaultValues] = useState(initial);
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const [failure, setFailure] = useState<string | null>(null);
  const busy = useRef(false);
  const closed = useRef(false);

  const close = (leave: () => void): void => {
    closed.current = true;
    leave();
  };
  const api: AnyFormApi = useForm({
    defaultValues,
    validationLogic: revalidateLogic({ mode: live ? "change" : "submit" }),
    validators: { onDynamic: schema as z.ZodType<unknown, Values> },
    canSubmitWhenInvalid: true,
    onSubmit: ({ value }) => onSave?.(schema.parse(value)),
    onSubmitInvalid: () => [...inputs].find(([name]) => api.getFieldMeta(name)?.errors.length)?.[1]?.focus(),
  });

  // A second tap, during the save or while the screen slides away, must not save again.
  const submit = (): void => {
    if (busy.current || closed.current) return;
    busy.current = true;
    setFailure(null);
    api
      .handleSubmit()
      .catch((error: Error) => setFailure(error.message))
      .finally(() => (busy.current = false));
  };

  const values: Values = useStore(api.store, (state) => state.values);
  const isSaving = useStore(api.store, (state) => state.isSubmitting);
  const isRefused = useStore(api.store, (state) => state.submissionAttempts > 0 && !state.isValid);
  // Only the user's own typing and choosing marks a field dirty; `set` does not.
  const isChanged = useStore(api.store, () =>
    (Object.keys(values) as (keyof Values & string)[]).some(
      (name) => api.getFieldMeta(name)?.isDirty && api.getFieldValue(name) !== defaultValues[name],
    ),
  );
  return {
    api,
    values,
    set: (name, value) => api.setFieldValue(name, value as never, { dontUpdateMeta: true }),
    submit,
    isSaving,
    problem: isRefused ? "Not saved. A field above needs fixing." : failure,
    isChanged,
    close,
    isClosed: () => closed.current,
    inputs,
  };
}

interface Field<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

export function useFormField<Value>({ api }: { api: AnyFormApi }, name: string): Field<Value> {
  const field = useField({ form: api, name });
  const [issue] = field.state.meta.errors as ({ message: string } | undefined)[];
  return {
    value: field.state.value as Value,
    onChange: (value) => field.handleChange(value as never),
    error: issue?.message,
  };
}
