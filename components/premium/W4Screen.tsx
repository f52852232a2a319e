import { router } from "expo-router";
import type { ReactNode } from "react";
import { z } from "zod";

import { CalculationRow } from "@/components/estimate/CalculationRow";
import { NotAdvice } from "@/components/estimate/NotAdvice";
import { TextField } from "@/components/form/Fields";
import { useSchemaForm } from "@/components/form/useSchemaForm";
import { YearSwitch } from "@/components/profile/YearSwitch";
import { Button } from "@/components/ui/Button";
import { RuledCard } from "@/components/ui/Card";
import { Hero } from "@/components/ui/Hero";
import { Section } from "@/components/ui/Layout";
import { Screen } from "@/components/ui/Screen";
import { EmptyCard } from "@/components/ui/States";
import { Text } from "@/components/ui/Text";
import { useEstimate } from "@/lib/hooks/useCurrent";
import type { Estimate } from "@/lib/services/estimate/estimate";
import { moneyField, orZero } from "@/lib/services/input/fields";
import { type W4Plan, w4Plan } from "@/lib/services/premium/w4";
import { printFigure } from "@/lib/services/steps/print";

import { Cautions } from "./Cautions";

const SCHEMA = z.object({ currentExtra: orZero(moneyField()) });

function Result({ paychecks, uncovered, toEnter }: W4Plan): ReactNode {
  return toEnter ? (
    <Hero
      label="Enter in Step 4(c)"
      value={printFigure(toEnter.result)}
      caption={`For each paycheck. You have ${paychecks} still to come this year.`}
      testID="w4-amount"
    />
  ) : (
    <Hero
      label="Pay this instead"
      value={printFigure(uncovered.federal.result)}
      caption="No paychecks are left in the year, so a new W-4 cannot help. Pay the IRS directly: Payments shows when and how."
      testID="w4-amount"
    />
  );
}

function Plan({ estimate }: { estimate: Estimate }): ReactNode {
  const form = useSchemaForm({ schema: SCHEMA, initial: { currentExtra: "" }, live: true });
  const typed = SCHEMA.safeParse(form.values).data;
  const plan = w4Plan(estimate, typed?.currentExtra ?? 0);
  const { uncovered, toEnter, cautions } = plan;
  return (
    <>
      {toEnter && (
        <TextField
          form={form}
          name="currentExtra"
          label="Step 4(c) on your W-4 now"
          kind="money"
          optional
          hint="Any extra that your job already takes from each check, as of the pay stub that you entered."
        />
      )}
      {typed && (
        <>
          <Result {...plan} />
          <RuledCard>
            <CalculationRow calculation={uncovered.federal} />
            {toEnter && <CalculationRow calculation={toEnter} total />}
          </RuledCard>
          <Cautions sentences={cautions} />
        </>
      )}
      <Section label="Not covered by a W-4">
        <RuledCard>
          <CalculationRow calculation={uncovered.state} />
          {uncovered.local.result.value > 0 && <CalculationRow calculation={uncovered.local} />}
        </RuledCard>
        <Text variant="small" color="muted">
          A W-4 is federal only. Pay any other tax on its own due dates.
        </Text>
      </Section>
      <NotAdvice />
    </>
  );
}

export function W4Screen(): ReactNode {
  const estimate = useEstimate();
  const { job, taxYear } = estimate.records;
  return (
    <Screen title="W-4 optimizer" headerRight={<YearSwitch />}>
      {!job ? (
        <EmptyCard
          icon="briefcase-outline"
          title="Add your W-2 job first"
          text="A job can take out extra tax from each paycheck, so that you need no federal quarterly payments."
        >
          <Button label="Add a W-2 job" onPress={() => router.navigate("/job")} />
        </EmptyCard>
      ) : estimate.profit.totals.entries === 0 ? (
        <EmptyCard icon="briefcase-outline" title="Not known yet" text={`Log your ${taxYear} gig earnings first.`} />
      ) : (
        <Plan key={taxYear} estimate={estimate} />
      )}
    </Screen>
  );
}
