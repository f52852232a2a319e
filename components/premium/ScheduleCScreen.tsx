import { type ReactNode, useMemo } from "react";

import { CalculationRow } from "@/components/estimate/CalculationRow";
import { NotAdvice } from "@/components/estimate/NotAdvice";
import { YearSwitch } from "@/components/profile/YearSwitch";
import { RuledCard } from "@/components/ui/Card";
import { Section } from "@/components/ui/Layout";
import { Screen } from "@/components/ui/Screen";
import { useEstimate } from "@/lib/hooks/useCurrent";
import { type FormLine, scheduleC } from "@/lib/services/premium/schedule-c";

import { PdfRow } from "./PdfRow";
import { VehicleMiles } from "./VehicleMiles";

function LineRow({ line, calculation, total }: FormLine & { total?: boolean }): ReactNode {
  return <CalculationRow calculation={calculation} hint={`Line ${line}`} total={total} />;
}

export function ScheduleCScreen(): ReactNode {
  const estimate = useEstimate();
  const { gross, expenses, totalExpenses, netProfit } = useMemo(() => scheduleC(estimate), [estimate]);
  return (
    <Screen title="Schedule C" headerRight={<YearSwitch />}>
      <RuledCard>
        <LineRow {...gross} />
        <LineRow {...totalExpenses} />
        <LineRow {...netProfit} total />
      </RuledCard>
      {expenses.length > 0 && (
        <Section label="Part II: expenses by line">
          <RuledCard>
            {expenses.map(({ line, calculation }) => (
              <LineRow key={line} line={line} calculation={calculation} />
            ))}
          </RuledCard>
        </Section>
      )}
      <Section label="Part IV: your vehicle">
        <VehicleMiles />
      </Section>
      <RuledCard>
        <PdfRow />
      </RuledCard>
      <NotAdvice />
    </Screen>
  );
}
