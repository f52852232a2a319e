import type { ReactNode } from "react";

import { ChoiceField, DateField, SwitchField, TextField } from "@/components/form/Fields";
import { FormScreen } from "@/components/form/FormScreen";
import { type Form, useSchemaForm } from "@/components/form/useSchemaForm";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Layout";
import { goBack } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { newId } from "@/lib/hooks/new-id";
import { useEstimate } from "@/lib/hooks/useCurrent";
import { useLinkedYear } from "@/lib/hooks/useLinkedYear";
import { useReportedCommit } from "@/lib/hooks/useReportedCommit";
import { jobSchema, type JobValues, jobValues } from "@/lib/services/input/job";
import type { Setup } from "@/lib/services/records/setup";
import { withJob, withProfile } from "@/lib/services/records/years";
import { confirm, toastError } from "@/lib/store/feedback";

import { SpouseWithholdingFields } from "./HouseholdFields";

const FREQUENCIES = [
  { value: 52, label: "Every week" },
  { value: 26, label: "Every 2 weeks" },
  { value: 24, label: "Twice a month" },
  { value: 12, label: "Every month" },
];

export function JobScreen(): ReactNode {
  const { records } = useEstimate(useLinkedYear());
  const { job, profile, taxYear } = records;
  const commit = useReportedCommit();
  const form: Form<JobValues> = useSchemaForm({
    schema: jobSchema(taxYear),
    initial: jobValues(records),
    onSave: async ({ job: input, spouseWithholding }) => {
      const setup = (current: Setup): Setup =>
        withJob(withProfile(current, taxYear, { spouseWithholding }), taxYear, { ...input, id: job?.id ?? newId() });
      await commit({ setup }, "Saved", taxYear);
      form.close(goBack);
    },
  });

  const remove = async (): Promise<void> => {
    const message = `Its wages and withholding will no longer count in ${taxYear}. If you left the job, mark it as ended instead.`;
    if (!(await confirm({ title: "Remove this job?", message, action: "Remove", destructive: true }))) return;
    await commit({ setup: (setup) => withJob(withProfile(setup, taxYear, {}), taxYear, null) }, "Removed", taxYear);
    form.close(goBack);
  };

  return (
    <FormScreen title={`W-2 job in ${taxYear}`} form={form}>
      <Text color="muted">
        Wages can raise the tax rate on your gig profit, and extra tax taken out at the job can lower your set-aside.
        Copy these from your latest pay stub.
      </Text>
      <TextField
        form={form}
        name="payPerPeriod"
        label="Pay per paycheck"
        kind="money"
        hint="“Gross pay” in the Current column. If the stub shows “Federal taxable wages”, use that."
      />
      <ChoiceField
        form={form}
        name="periodsPerYear"
        label="How often you are paid"
        options={FREQUENCIES}
        hint="The stub's “Pay period” dates show how long one paycheck covers."
      />
      <DateField form={form} name="asOf" label="Pay date" hint="“Pay date” or “Check date”, near the top." />
      <Section label="Tax taken out this year">
        <TextField
          form={form}
          name="federal"
          label="Federal tax so far"
          kind="money"
          hint="“Federal income tax”, FIT or FED, in the YTD (year to date) column. Leave out Social Security and Medicare."
        />
        <TextField
          form={form}
          name="state"
          label="State tax so far"
          kind="money"
          optional
          hint="“State income tax” or SIT, in the YTD column."
        />
        <TextField
          form={form}
          name="local"
          label="Local tax so far"
          kind="money"
          optional
          hint="A city, county or school tax, in the YTD column."
        />
      </Section>
      <Section label="If your pay has changed">
        <TextField
          form={form}
          name="payToDate"
          label="Pay so far"
          kind="money"
          optional
          hint="The same pay line, in the YTD column. Add it if your pay varies or the job began after January."
        />
        <Card>
          <SwitchField form={form} name="hasEnded" label="This job has ended" hint="Use your last pay stub above." />
        </Card>
      </Section>
      {profile.filingStatus === "MFJ" && <SpouseWithholdingFields form={form} />}
      {job && (
        <Button look="danger" icon="trash-outline" label="Remove this job" onPress={() => remove().catch(toastError)} />
      )}
    </FormScreen>
  );
}
