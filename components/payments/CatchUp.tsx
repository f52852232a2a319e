import type { ReactNode } from "react";

import { CalculationRow } from "@/components/estimate/CalculationRow";
import { RuledCard } from "@/components/ui/Card";
import { Section } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import type { Estimate } from "@/lib/services/estimate/estimate";
import { formatMoney } from "@/lib/services/money";
import { standingsOf, wayToLevel } from "@/lib/services/payments/catch-up";
import { mayWait } from "@/lib/services/payments/installments";

export function CatchUp({ estimate: { records, installments, lines } }: { estimate: Estimate }): ReactNode {
  const standings = standingsOf(installments, records.today);
  const level = wayToLevel(records, installments, lines.catchUp);
  const isBehind = lines.catchUp.result.value > 0;
  if (standings.length === 0 && !level?.weekly) return null;
  return (
    <Section label={isBehind ? "Catch up" : "You are not behind"}>
      <RuledCard>
        {standings
          .filter(({ required, paid }) => required.result.value + paid > 0)
          .map(({ payee, required, paid }) => (
            <CalculationRow
              key={payee.government}
              calculation={required}
              label={`${payee.name}, due so far`}
              hint={`${formatMoney(paid)} paid`}
            />
          ))}
        <CalculationRow
          calculation={lines.catchUp}
          label={isBehind && !mayWait(installments) ? "Behind, pay now" : "Behind"}
          total={isBehind && !level}
        />
        {level && <CalculationRow calculation={level.nextAmount} />}
        {level && isBehind && <CalculationRow calculation={level.together} total />}
        {level?.weekly && <CalculationRow calculation={level.weekly} />}
      </RuledCard>
      {isBehind && (
        <Text variant="small" color="muted">
          You can pay on any day, and any part helps. These amounts cover your whole tax, so the law may ask for less.
        </Text>
      )}
    </Section>
  );
}
