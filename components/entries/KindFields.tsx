import type { ReactNode } from "react";

import { ChoiceField, TextField } from "@/components/form/Fields";
import { FieldPair } from "@/components/form/Labeled";
import type { Form } from "@/components/form/useSchemaForm";
import type { Option } from "@/components/ui/Choices";
import { type EntryValues, PHONE_CATEGORY } from "@/lib/services/input/entry";

interface Props {
  form: Form<EntryValues>;
  autoFocus: boolean;
}

export function EarningFields({ form, autoFocus }: Props): ReactNode {
  return (
    <>
      <TextField form={form} name="pay" label="Pay, without tips" kind="money" autoFocus={autoFocus} />
      <FieldPair>
        <TextField form={form} name="tips" label="Tips" kind="money" optional />
        <TextField form={form} name="hours" label="Hours" kind="number" optional />
      </FieldPair>
    </>
  );
}

const NO_CAR_COSTS =
  "Gas, repairs and car insurance are not here, because the mileage rate already covers them. Log your miles as a trip.";

const FEES_HINT =
  "Only if you logged your pay before the platform took its fees. If you logged what it paid out, they are already off.";

export function ExpenseFields({ form, autoFocus, categories }: Props & { categories: Option<string>[] }): ReactNode {
  const { categoryId } = form.values;
  return (
    <>
      <TextField form={form} name="amount" label="Amount" kind="money" autoFocus={autoFocus} />
      <ChoiceField
        form={form}
        name="categoryId"
        label="Category"
        options={categories}
        hint={categoryId === "fees" ? FEES_HINT : NO_CAR_COSTS}
      />
      {categoryId === PHONE_CATEGORY && (
        <TextField
          form={form}
          name="workShare"
          label="Share used for work"
          kind="percent"
          hint="Only this share of the amount is saved and deducted."
        />
      )}
    </>
  );
}

/** The mileage log's fields are Premium. After a lapse, those already filled in can be read but not changed. */
export type TripLog = "required" | "readOnly" | "hidden";

export function TripFields({ form, autoFocus, log }: Props & { log: TripLog }): ReactNode {
  const readOnly = log === "readOnly";
  return (
    <>
      <TextField
        form={form}
        name="miles"
        label="Miles"
        kind="number"
        autoFocus={autoFocus}
        hint="Count the miles that you drove for work. A commute does not count."
      />
      {log !== "hidden" && (
        <>
          <TextField
            form={form}
            name="purpose"
            label="Business purpose"
            readOnly={readOnly}
            hint={readOnly ? "Changing the purpose and places needs Premium." : undefined}
          />
          <FieldPair>
            <TextField form={form} name="startLocation" label="Start" readOnly={readOnly} />
            <TextField form={form} name="endLocation" label="End" readOnly={readOnly} />
          </FieldPair>
        </>
      )}
    </>
  );
}
