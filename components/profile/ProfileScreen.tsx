import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { TextField } from "@/components/form/Fields";
import { FormScreen } from "@/components/form/FormScreen";
import { type Form, useSchemaForm } from "@/components/form/useSchemaForm";
import { Notice } from "@/components/ui/Notice";
import { goBack } from "@/components/ui/Screen";
import { useEstimate } from "@/lib/hooks/useCurrent";
import { useLinkedYear } from "@/lib/hooks/useLinkedYear";
import { useReportedCommit } from "@/lib/hooks/useReportedCommit";
import { profileSchema, type ProfileValues, profileValues } from "@/lib/services/input/profile";
import { withProfile } from "@/lib/services/records/years";

import { PriorYearFields, SpouseWithholdingFields, StatusFields } from "./HouseholdFields";
import { PlaceFields } from "./PlaceFields";

export function ProfileScreen(): ReactNode {
  const { started } = useLocalSearchParams<{ started?: string }>();
  const { profile, taxYear } = useEstimate(useLinkedYear()).records;
  const commit = useReportedCommit();
  const form: Form<ProfileValues> = useSchemaForm({
    schema: profileSchema,
    initial: profileValues(taxYear, profile),
    onSave: async (input) => {
      await commit({ setup: (setup) => withProfile(setup, input.taxYear, input) }, "Saved", input.taxYear);
      form.close(goBack);
    },
  });

  return (
    <FormScreen title={`${taxYear} tax profile`} form={form}>
      {started && (
        <Notice
          title={`Check your details for ${taxYear}`}
          text="They are copied from your other year. Change what differs, and add the return's figures if you have them. The other year will not change."
        />
      )}
      <PlaceFields form={form} />
      <StatusFields form={form} />
      {form.values.filingStatus === "MFJ" && <SpouseWithholdingFields form={form} />}
      <TextField
        form={form}
        name="localRatePercent"
        label="Your own local tax rate"
        kind="percent"
        optional
        hint="Only if your city or county taxes income and the estimate's local line is missing or out of date."
      />
      <PriorYearFields form={form} />
    </FormScreen>
  );
}
