import { router } from "expo-router";
import type { ReactNode } from "react";

import { DateField, TextField } from "@/components/form/Fields";
import { FormScreen } from "@/components/form/FormScreen";
import { type Form, useSchemaForm } from "@/components/form/useSchemaForm";
import { confirmNewYear } from "@/components/profile/new-year";
import { Button } from "@/components/ui/Button";
import { Choices } from "@/components/ui/Choices";
import { goBack } from "@/components/ui/Screen";
import { useSnapshot, useToday } from "@/lib/hooks/useCurrent";
import { useDeleteEntry, useSaveEntry } from "@/lib/hooks/useEntryActions";
import { usePremium } from "@/lib/hooks/usePremium";
import { yearOf } from "@/lib/services/calendar";
import { editedEntryValues, entrySchema, type EntryValues, newEntryValues } from "@/lib/services/input/entry";
import { loggablePlatforms } from "@/lib/services/records/monthly-totals";
import type { Entry } from "@/lib/services/records/entries";
import { hasProfile } from "@/lib/services/records/years";

import { describeEntry, ENTRY_KINDS, KINDS } from "./describe-entry";
import { EarningFields, ExpenseFields, TripFields, type TripLog } from "./KindFields";
import { PlatformField } from "./PlatformField";

const KIND_OPTIONS = ENTRY_KINDS.map((value) => ({ value, label: KINDS[value].label }));

function tripLogFor(isPremium: boolean, original: Entry | undefined): TripLog {
  if (isPremium) return "required";
  return original?.kind === "trip" && (original.purpose ?? original.startLocation ?? original.endLocation)
    ? "readOnly"
    : "hidden";
}

/** Logs a new entry, or edits `original`. */
export function EntryForm({ original }: { original?: Entry }): ReactNode {
  const { setup } = useSnapshot();
  const today = useToday();
  const { isPremium } = usePremium();
  const saveEntry = useSaveEntry();
  const deleteEntry = useDeleteEntry();

  const form: Form<EntryValues> = useSchemaForm({
    schema: entrySchema({ activeTaxYear: setup.activeTaxYear, needsTripLog: isPremium, original }),
    initial: original
      ? editedEntryValues(original)
      : newEntryValues("earning", today, loggablePlatforms(setup.platforms)),
    onSave: async (input) => {
      const year = yearOf(input.entry.date);
      const startsYear = year > setup.activeTaxYear && input.entry.date !== original?.date && !hasProfile(setup, year);
      if (startsYear && !(await confirmNewYear(year, `This ${input.entry.kind} is dated in ${year}.`))) return;
      await saveEntry(input, original);
      form.close(startsYear ? () => router.replace("/profile?started=1") : goBack);
    },
  });

  const { kind, categoryId } = form.values;
  const fields = { form, autoFocus: !original };
  const categories = setup.categories
    .filter(({ id, isCustom }) => isPremium || !isCustom || id === categoryId)
    .map(({ id, name }) => ({ value: id, label: name }));
  const remove = async (entry: Entry): Promise<void> => {
    if (await deleteEntry(entry, describeEntry(entry, setup).whole)) form.close(goBack);
  };

  return (
    <FormScreen title={original ? `Edit ${kind}` : "Log an entry"} form={form}>
      {!original && (
        <Choices
          label="Kind of entry"
          look="segments"
          options={KIND_OPTIONS}
          value={kind}
          onChange={(next) => form.set("kind", next)}
        />
      )}
      {kind === "earning" && <EarningFields {...fields} />}
      {kind === "expense" && <ExpenseFields {...fields} categories={categories} />}
      {kind === "trip" && <TripFields {...fields} log={tripLogFor(isPremium, original)} />}
      <PlatformField form={form} />
      <DateField form={form} name="date" label="Date" />
      {kind !== "trip" && <TextField form={form} name="note" label="Note" optional multiline />}
      {original && (
        <Button look="danger" icon="trash-outline" label={`Delete this ${kind}`} onPress={() => remove(original)} />
      )}
    </FormScreen>
  );
}
