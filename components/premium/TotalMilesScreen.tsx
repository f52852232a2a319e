import type { ReactNode } from "react";
import { z } from "zod";

import { TextField } from "@/components/form/Fields";
import { FormScreen } from "@/components/form/FormScreen";
import { type Form, useSchemaForm } from "@/components/form/useSchemaForm";
import { goBack } from "@/components/ui/Screen";
import { useEstimate } from "@/lib/hooks/useCurrent";
import { useCommit } from "@/lib/hooks/useDatabase";
import { totalMilesField } from "@/lib/services/premium/mileage-log";
import { withProfile } from "@/lib/services/records/years";

export function TotalMilesScreen(): ReactNode {
  const { records, profit } = useEstimate();
  const commit = useCommit();
  const form: Form<{ totalMiles: string }> = useSchemaForm({
    schema: z.object({ totalMiles: totalMilesField(profit.totals.miles) }),
    initial: { totalMiles: `${records.profile.totalMiles ?? ""}` },
    onSave: async (changes) => {
      await commit({ setup: (setup) => withProfile(setup, records.taxYear, changes) });
      form.close(goBack);
    },
  });
  return (
    <FormScreen title={`Miles in ${records.taxYear}`} form={form}>
      <TextField
        form={form}
        name="totalMiles"
        label="Total miles for the year"
        kind="number"
        autoFocus
        hint="Count every mile the car was driven, for work or not: the odometer on December 31 less the one on January 1. Schedule C asks for it. It does not change your tax."
      />
    </FormScreen>
  );
}
