import type { ReactNode } from "react";

import { ChoiceField, TextField } from "@/components/form/Fields";
import { FieldPair } from "@/components/form/Labeled";
import type { Form } from "@/components/form/useSchemaForm";
import { Section } from "@/components/ui/Layout";
import { FILING_STATUSES, type FilingStatus } from "@/data/schema/common";
import { FILING_STATUS_NAMES } from "@/lib/services/income-tax/filer";
import type { ProfileValues, SpouseWithholdingValues } from "@/lib/services/input/profile";

const STATUS_DETAILS: Partial<Record<FilingStatus, string>> = {
  HOH: "Not married, and you pay for most of the home of a child or other dependent",
};

const STATUS_OPTIONS = FILING_STATUSES.map((value) => ({
  value,
  label: FILING_STATUS_NAMES[value],
  detail: STATUS_DETAILS[value],
}));

export function StatusFields({ form }: { form: Form<ProfileValues> }): ReactNode {
  return (
    <>
      <ChoiceField form={form} name="filingStatus" label="Filing status" look="list" options={STATUS_OPTIONS} />
      {form.values.filingStatus === "MFJ" && (
        <TextField
          form={form}
          name="spouseIncome"
          label="Spouse's wages for the year"
          kind="money"
          hint="Before tax. They raise the rate on your gig profit. Leave it blank if there are none."
        />
      )}
    </>
  );
}

export function SpouseWithholdingFields({ form }: { form: Form<SpouseWithholdingValues> }): ReactNode {
  return (
    <Section label="Spouse's withholding">
      <TextField
        form={form}
        name="spouseFederal"
        label="Spouse's federal tax"
        kind="money"
        optional
        hint="What their job will take out in the whole year. Blank counts as $0."
      />
      <FieldPair>
        <TextField form={form} name="spouseState" label="Spouse's state tax" kind="money" />
        <TextField form={form} name="spouseLocal" label="Spouse's local tax" kind="money" />
      </FieldPair>
    </Section>
  );
}

export function PriorYearFields({ form }: { form: Form<ProfileValues> }): ReactNode {
  const lastYear = form.values.taxYear - 1;
  return (
    <Section label={`Your ${lastYear} return, if you have it`}>
      <FieldPair>
        <TextField form={form} name="priorYearTax" label="Total tax" kind="money" optional hint="Form 1040, line 24" />
        <TextField
          form={form}
          name="priorYearAGI"
          label="AGI"
          kind="money"
          optional
          hint="Adjusted gross income: Form 1040, line 11"
        />
      </FieldPair>
    </Section>
  );
}
