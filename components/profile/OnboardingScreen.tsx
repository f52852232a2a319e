import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { RestoreButton } from "@/components/export/RestoreButton";
import { ChoiceField } from "@/components/form/Fields";
import { SaveButton } from "@/components/form/FormScreen";
import { type Form, useSchemaForm } from "@/components/form/useSchemaForm";
import { Column } from "@/components/ui/Layout";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { FIRST_TAX_YEAR } from "@/data/tables";
import { newId } from "@/lib/hooks/new-id";
import { useIsOnboarded, useToday } from "@/lib/hooks/useCurrent";
import { useCommit } from "@/lib/hooks/useDatabase";
import { monthNumberOf, yearOf } from "@/lib/services/calendar";
import { profileSchema, type ProfileValues, profileValues } from "@/lib/services/input/profile";
import { PROFILE_DEFAULTS } from "@/lib/services/records/defaults";

import { PriorYearFields, StatusFields } from "./HouseholdFields";
import { PlaceFields } from "./PlaceFields";

function YearField({ form }: { form: Form<ProfileValues> }): ReactNode {
  const today = useToday();
  const year = yearOf(today);
  const options = [year - 1, year]
    .filter((value) => value >= FIRST_TAX_YEAR)
    .map((value) => ({ value, label: `${value}` }));
  const hint =
    monthNumberOf(today) === 1
      ? `January's tax payment is for ${year - 1}. Choose ${year - 1} to work it out, or ${year} to log new work. You can keep both years and switch at any time.`
      : undefined;
  return <ChoiceField form={form} name="taxYear" label="Tax year" look="segments" options={options} hint={hint} />;
}

export function OnboardingScreen(): ReactNode {
  const commit = useCommit();
  const form = useSchemaForm({
    schema: profileSchema,
    initial: profileValues(Math.max(FIRST_TAX_YEAR, yearOf(useToday()))),
    onSave: (input) =>
      commit({
        setup: (setup) => ({
          ...setup,
          activeTaxYear: input.taxYear,
          profiles: [{ ...PROFILE_DEFAULTS, ...input, id: newId() }],
        }),
      }),
  });
  if (useIsOnboarded()) return <Redirect href="/" />;

  return (
    <Screen title="Gig Tax Set Aside" kind="lone" footer={<SaveButton form={form} label="Get started" />}>
      <Column gap={4}>
        <Text variant="title" level={2}>
          Know what to save for tax
        </Text>
        <Text color="muted">
          A few answers set your tax rates. There is no account, and they stay on this device, encrypted.
        </Text>
        <RestoreButton look="link" />
      </Column>
      <PlaceFields form={form} brief />
      <YearField form={form} />
      <StatusFields form={form} />
      <PriorYearFields form={form} />
    </Screen>
  );
}
