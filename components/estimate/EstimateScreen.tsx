import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { RuledCard } from "@/components/ui/Card";
import { Hero } from "@/components/ui/Hero";
import { Section, TwoColumns } from "@/components/ui/Layout";
import { Screen } from "@/components/ui/Screen";
import { useEstimate } from "@/lib/hooks/useCurrent";
import { useShareEstimate } from "@/lib/hooks/useShareEstimate";
import { printFigure } from "@/lib/services/steps/print";

import { CalculationRow } from "./CalculationRow";
import { LeftOut, Warnings } from "./Caveats";
import { Deductions } from "./Deductions";
import { DollarSplit } from "./DollarSplit";
import { NotAdvice } from "./NotAdvice";

export function EstimateScreen(): ReactNode {
  const estimate = useEstimate();
  const share = useShareEstimate();
  const { lines, records, household } = estimate;
  return (
    <Screen title={`Your ${records.taxYear} estimate`} wide>
      <TwoColumns
        first={
          <>
            <Hero
              label="Set aside for taxes"
              value={printFigure(lines.setAside.result)}
              caption="Tap any line to see how it is worked out."
            />
            <DollarSplit basis={estimate} />
            <Section label="Your profit">
              <RuledCard>
                <CalculationRow calculation={lines.gross} />
                <CalculationRow calculation={lines.expenses} subtracted />
                <CalculationRow calculation={lines.mileage} subtracted />
                <CalculationRow calculation={lines.netProfit} total />
              </RuledCard>
            </Section>
            <Section label="Tax on that profit">
              <RuledCard>
                <CalculationRow calculation={lines.seTax} />
                {lines.additionalMedicare.result.value > 0 && <CalculationRow calculation={lines.additionalMedicare} />}
                <CalculationRow calculation={lines.federal} />
                <CalculationRow calculation={lines.state} />
                <CalculationRow calculation={lines.local} />
                <CalculationRow calculation={lines.w2Offset} subtracted />
                <CalculationRow calculation={lines.payments} subtracted />
                <CalculationRow calculation={lines.setAside} total />
              </RuledCard>
              <Warnings estimate={estimate} />
            </Section>
          </>
        }
        second={
          <>
            <Section label="What it means">
              <RuledCard>
                <CalculationRow calculation={lines.yoursToSpend} />
                <CalculationRow calculation={lines.projectedTax} />
                {!household.filer.yearEnded && <CalculationRow calculation={estimate.savingsRate} />}
              </RuledCard>
            </Section>
            <Deductions basis={estimate} />
            <LeftOut estimate={estimate} />
            <Button look="secondary" icon="share-outline" label="Share the whole calculation" onPress={share} />
            <NotAdvice />
          </>
        }
      />
    </Screen>
  );
}
