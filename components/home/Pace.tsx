import { memo, type ReactNode, useDeferredValue } from "react";

import { openCalculation } from "@/components/estimate/open-calculation";
import { RuledCard } from "@/components/ui/Card";
import { Section } from "@/components/ui/Layout";
import { ValueRow } from "@/components/ui/ValueRow";
import type { Estimate } from "@/lib/services/estimate/estimate";
import type { Calculation } from "@/lib/services/steps/calculation";
import { printFigure } from "@/lib/services/steps/print";
import { comparePlatforms } from "@/lib/services/tools/platforms";

function FigureRow({ calculation, hint }: { calculation: Calculation; hint?: string }): ReactNode {
  return (
    <ValueRow
      label={calculation.title}
      hint={hint}
      value={printFigure(calculation.result)}
      onPress={() => openCalculation(calculation)}
    />
  );
}

const PaceRows = memo(function PaceRows({ estimate }: { estimate: Estimate }): ReactNode {
  const { lines, savingsRate, outlook, household } = estimate;
  const { yearEnded } = household.filer;
  const { hourlyRate } = comparePlatforms(estimate);
  return (
    <Section label={yearEnded ? "The whole year" : "At this pace"}>
      <RuledCard>
        <FigureRow
          calculation={lines.projectedTax}
          hint={
            yearEnded
              ? undefined
              : outlook.isScaled
                ? "For the full year"
                : "So far. A full-year pace shows from January 15."
          }
        />
        {!yearEnded && (
          <FigureRow
            calculation={savingsRate}
            hint={outlook.isScaled ? undefined : "This will rise if your income passes the tax-free amount."}
          />
        )}
        {hourlyRate ? (
          <FigureRow calculation={hourlyRate} hint="After taxes and expenses" />
        ) : (
          <ValueRow label="Effective hourly rate" value="—" hint="Log hours with your earnings to see it." />
        )}
      </RuledCard>
    </Section>
  );
});

/** It is low on the screen, so it is drawn just after the set-aside and never holds that up. */
export function Pace({ estimate }: { estimate: Estimate }): ReactNode {
  const shown = useDeferredValue<Estimate | null>(estimate, null);
  return shown && <PaceRows estimate={shown} />;
}
