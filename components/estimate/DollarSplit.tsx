import type { ReactNode } from "react";

import { Bar, BarKey } from "@/components/ui/Bar";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import type { Basis } from "@/lib/services/estimate/basis";
import { dollarSplit, type DollarUse } from "@/lib/services/estimate/dollar-split";
import type { ColorName } from "@/lib/theme/palette";

const USES: Record<DollarUse, { label: string; color: ColorName }> = {
  costs: { label: "Expenses and mileage", color: "chartGray" },
  selfEmployment: { label: "Social Security and Medicare", color: "strong" },
  federal: { label: "Federal income tax", color: "gold" },
  stateAndLocal: { label: "State and local tax", color: "chartBlue" },
  left: { label: "Left for you", color: "chartGreen" },
};

export function DollarSplit({ basis }: { basis: Basis }): ReactNode {
  const split = dollarSplit(basis);
  if (!split) return null;
  return (
    <Card>
      <Text variant="label" color="muted" level={2}>
        Where each dollar goes
      </Text>
      <Bar height={16} whole={100} parts={split.map(({ use, cents }) => ({ size: cents, color: USES[use].color }))} />
      <Column gap={4}>
        {split.map(({ use, cents }) => (
          <Row key={use} spread>
            <BarKey {...USES[use]} />
            <Text variant="smallStrong">{cents === 0 ? "under 1¢" : `${cents}¢`}</Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
