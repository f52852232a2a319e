import { type ReactNode, useMemo } from "react";

import { ChoiceField } from "@/components/form/Fields";
import { FormScreen } from "@/components/form/FormScreen";
import { type Form, useSchemaForm } from "@/components/form/useSchemaForm";
import { Choices } from "@/components/ui/Choices";
import { goBack, Screen } from "@/components/ui/Screen";
import { LoadError, Loading } from "@/components/ui/States";
import { Text } from "@/components/ui/Text";
import { useEstimate, useToday } from "@/lib/hooks/useCurrent";
import { useLinkedYear } from "@/lib/hooks/useLinkedYear";
import { useSaveTotals, useYearEntries } from "@/lib/hooks/useMonthlyTotals";
import { yearOf } from "@/lib/services/calendar";
import {
  fieldName,
  type FigureName,
  totalsSchema,
  type TotalsValues,
  totalsValues,
  WHOLE,
} from "@/lib/services/input/monthly-totals";
import type { Entry } from "@/lib/services/records/entries";
import { figuresOf, monthsSoFar } from "@/lib/services/records/monthly-totals";

import { ByMonthFields, OneTotalFields } from "./TotalsFields";

const MODES = [
  { value: "spread", label: "One total" },
  { value: "byMonth", label: "By month" },
] as const;

function TotalsForm({ taxYear, entries }: { taxYear: number; entries: Entry[] }): ReactNode {
  const { today, profile, categories } = useEstimate(taxYear).records;
  const saveTotals = useSaveTotals(taxYear, entries);
  const { months, logged, saved, initial } = useMemo(() => {
    const begun = monthsSoFar(taxYear, today);
    const usualCategory = categories.find(({ id }) => id === "supplies") ?? categories[0];
    return {
      months: begun,
      logged: figuresOf(entries.filter(({ isMonthlyTotal }) => !isMonthlyTotal)),
      saved: figuresOf(entries.filter(({ isMonthlyTotal }) => isMonthlyTotal)),
      initial: totalsValues(begun, entries, usualCategory!.id),
    };
  }, [taxYear, today, entries, categories]);
  const form: Form<TotalsValues> = useSchemaForm({
    schema: totalsSchema(months, today),
    initial,
    onSave: async (input) => {
      await saveTotals(input);
      form.close(goBack);
    },
  });

  const isSpread = form.values.mode === "spread";
  // Tips change the tax only for someone who claims the tips deduction.
  const asksTips = profile.claimTips || [...saved.values()].some(({ tips }) => tips > 0);
  const figures: FigureName[] = asksTips
    ? ["earnings", "tips", "miles", "expenses"]
    : ["earnings", "miles", "expenses"];
  const hasExpenses = (isSpread ? [WHOLE] : months).some((scope) => form.values[fieldName(scope, "expenses")]);
  const Fields = isSpread ? OneTotalFields : ByMonthFields;
  return (
    <FormScreen title={`${taxYear} totals`} form={form}>
      <Text color="muted">For months that you did not log day by day. You can change these later.</Text>
      <Choices
        label="How to enter them"
        look="segments"
        options={MODES}
        value={form.values.mode}
        onChange={(mode) => form.set("mode", mode)}
      />
      <Fields form={form} months={months} figures={figures} logged={logged} saved={saved} />
      {hasExpenses && (
        <ChoiceField
          form={form}
          name="categoryId"
          label="Expenses were mostly"
          hint="The tax is the same for each kind."
          options={categories
            .filter(({ id, isCustom }) => !isCustom || id === initial.categoryId)
            .map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
    </FormScreen>
  );
}

export function TotalsScreen(): ReactNode {
  const taxYear = Math.min(useLinkedYear(), yearOf(useToday()));
  const { data: entries, error, refetch } = useYearEntries(taxYear);
  if (entries) return <TotalsForm taxYear={taxYear} entries={entries} />;
  return (
    <Screen title={`${taxYear} totals`}>{error ? <LoadError error={error} onRetry={refetch} /> : <Loading />}</Screen>
  );
}
