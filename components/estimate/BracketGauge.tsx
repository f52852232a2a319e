import type { ReactNode } from "react";

import { Bar, BarKey } from "@/components/ui/Bar";
import { Column, Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { formatMoneyShort, formatPercent } from "@/lib/services/money";
import type { Gauge } from "@/lib/services/steps/calculation";
import { type GaugeBand, gaugeBands } from "@/lib/services/steps/gauge";

function Band({ rate, start, end, fromWages, fromGig }: GaugeBand): ReactNode {
  const sources = [
    fromWages > 0 && `${formatMoneyShort(fromWages)} from wages`,
    fromGig > 0 && `${formatMoneyShort(fromGig)} from gig profit`,
  ];
  return (
    <Column gap={3}>
      <Row spread>
        <Text variant="smallStrong">{formatPercent(rate)}</Text>
        <Text variant="caption" color="muted">
          {end === null ? `over ${formatMoneyShort(start)}` : `${formatMoneyShort(start)} to ${formatMoneyShort(end)}`}
        </Text>
      </Row>
      <Bar
        whole={end === null ? 0 : end - start}
        parts={[
          { size: fromWages, color: "strong" },
          { size: fromGig, color: "gold" },
        ]}
      />
      <Text variant="caption" color="muted">
        {sources.filter(Boolean).join(", ") || "Not reached"}
      </Text>
    </Column>
  );
}

/** How far each bracket is filled, and by which income. */
export function BracketGauge({ gauge }: { gauge: Gauge }): ReactNode {
  return (
    <Column gap={10} role="group" aria-label="How your income fills the brackets">
      {gauge.fromWages > 0 && (
        <Row wrap>
          <BarKey color="strong" label="Wages" />
          {gauge.taxable > gauge.fromWages && <BarKey color="gold" label="Gig profit" />}
        </Row>
      )}
      {gaugeBands(gauge).map((band) => (
        <Band key={band.start} {...band} />
      ))}
    </Column>
  );
}
