import type { ReactNode } from "react";

import { CalculationRow } from "@/components/estimate/CalculationRow";
import { TextField } from "@/components/form/Fields";
import { FieldPair } from "@/components/form/Labeled";
import { useSchemaForm } from "@/components/form/useSchemaForm";
import { RuledCard } from "@/components/ui/Card";
import { Choices } from "@/components/ui/Choices";
import { Hero } from "@/components/ui/Hero";
import { TwoColumns } from "@/components/ui/Layout";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useEstimate } from "@/lib/hooks/useCurrent";
import type { Estimate } from "@/lib/services/estimate/estimate";
import { EMPTY_SIMULATOR, simulatorSchema } from "@/lib/services/input/simulator";
import { printFigure } from "@/lib/services/steps/print";
import { type ExtraWork, simulate } from "@/lib/services/tools/simulator";

const MODES = [
  { value: "amount", label: "An amount" },
  { value: "shifts", label: "Shifts" },
] as const;

function Results({ estimate, work }: { estimate: Estimate; work: ExtraWork | undefined }): ReactNode {
  const now = printFigure(estimate.lines.setAside.result);
  if (!work?.gross)
    return <Hero label="Set-aside now" value={now} caption="Type some extra earnings to see how it would change." />;
  const { setAside, change, extraTax, marginalRate, kept, keptPerHour } = simulate(estimate, work);
  return (
    <>
      <Hero
        label="New set-aside"
        value={printFigure(setAside.result)}
        caption={`It is ${now} now.`}
        testID="new-set-aside"
      />
      <RuledCard>
        <CalculationRow calculation={change} />
        {extraTax.result.value !== change.result.value && <CalculationRow calculation={extraTax} />}
        <CalculationRow calculation={marginalRate} />
        {keptPerHour && <CalculationRow calculation={keptPerHour} />}
        <CalculationRow calculation={kept} total />
      </RuledCard>
    </>
  );
}

export function SimulatorScreen(): ReactNode {
  const estimate = useEstimate();
  const form = useSchemaForm({ schema: simulatorSchema, initial: EMPTY_SIMULATOR, live: true });
  const { mode } = form.values;
  return (
    <Screen title="Simulator" wide>
      <TwoColumns
        first={
          <>
            <Choices
              label="Extra work as"
              look="segments"
              options={MODES}
              value={mode}
              onChange={(next) => form.set("mode", next)}
            />
            {mode === "amount" ? (
              <FieldPair key={mode}>
                <TextField form={form} name="gross" label="Extra earnings" kind="money" />
                <TextField form={form} name="hours" label="Extra hours" kind="number" optional />
              </FieldPair>
            ) : (
              <>
                <TextField form={form} name="shifts" label="Number of shifts" kind="number" />
                <FieldPair>
                  <TextField form={form} name="payPerShift" label="Pay per shift" kind="money" />
                  <TextField form={form} name="hoursPerShift" label="Hours each" kind="number" optional />
                </FieldPair>
              </>
            )}
          </>
        }
        second={
          <>
            <Results estimate={estimate} work={simulatorSchema.safeParse(form.values).data} />
            <Text variant="small" color="muted">
              This adds to your {estimate.records.taxYear} profit so far, with no extra costs. Nothing is saved.
            </Text>
          </>
        }
      />
    </Screen>
  );
}
