import { router } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { StyleSheet } from "react-native";

import { CalculationRow } from "@/components/estimate/CalculationRow";
import { Bar } from "@/components/ui/Bar";
import { IconButton } from "@/components/ui/Button";
import { Card, RuledCard } from "@/components/ui/Card";
import { Column, Row, Section } from "@/components/ui/Layout";
import { MenuRow } from "@/components/ui/MenuRow";
import { Screen } from "@/components/ui/Screen";
import { EmptyCard } from "@/components/ui/States";
import { Text } from "@/components/ui/Text";
import { ValueRow } from "@/components/ui/ValueRow";
import { useEstimate } from "@/lib/hooks/useCurrent";
import { formatMoney } from "@/lib/services/money";
import type { Platform } from "@/lib/services/records/setup";
import type { Calculation } from "@/lib/services/steps/calculation";
import { comparePlatforms, type PlatformRow } from "@/lib/services/tools/platforms";
import { GUTTER } from "@/lib/theme/theme";

const edit = ({ id }: Platform): void => router.navigate({ pathname: "/platform", params: { id } });

function PerHourRow({
  label,
  calculation,
  total,
}: {
  label: string;
  calculation: Calculation | null;
  total?: boolean;
}): ReactNode {
  return calculation ? (
    <CalculationRow label={label} calculation={calculation} total={total} />
  ) : (
    <ValueRow label={label} value="—" total={total} />
  );
}

function Chart({ rows }: { rows: readonly PlatformRow[] }): ReactNode {
  const best = rows[0]?.netPerHour?.result.value ?? 0;
  return (
    <Card>
      {rows.map(({ platform, netPerHour }) => (
        <Column key={platform.id} gap={4}>
          <Row spread>
            <Text>{platform.name}</Text>
            <Text variant="amount">{netPerHour ? formatMoney(netPerHour.result.value) : "—"}</Text>
          </Row>
          <Bar whole={best} parts={[{ size: netPerHour?.result.value ?? 0, color: "gold" }]} />
        </Column>
      ))}
    </Card>
  );
}

function PlatformCard({ platform, gross, costs, netPerHour, afterTaxPerHour }: PlatformRow): ReactNode {
  return (
    <RuledCard>
      <Row style={styles.heading}>
        <Column fill>
          <Text variant="strong" level={3}>
            {platform.name}
          </Text>
        </Column>
        <IconButton
          icon="create-outline"
          label={`Edit ${platform.name}`}
          color="accent"
          onPress={() => edit(platform)}
        />
      </Row>
      <ValueRow label="Gross" value={formatMoney(gross)} />
      <ValueRow label="Expenses and mileage" value={formatMoney(-costs)} />
      <PerHourRow label="Net per hour" calculation={netPerHour} />
      <PerHourRow label="After tax per hour" calculation={afterTaxPerHour} />
    </RuledCard>
  );
}

export function PlatformsScreen(): ReactNode {
  const estimate = useEstimate();
  const { platforms, taxYear } = estimate.records;
  const { rows, hourlyRate } = useMemo(() => comparePlatforms(estimate), [estimate]);
  const idle = platforms.filter((platform) => !rows.some((row) => row.platform === platform));
  return (
    <Screen title={`Platforms in ${taxYear}`}>
      {rows.length === 0 ? (
        <EmptyCard
          icon="podium-outline"
          title="Nothing to compare yet"
          text="Log earnings with their hours to see which platform pays you best."
        />
      ) : (
        <>
          <RuledCard>
            <PerHourRow label="Effective hourly rate" calculation={hourlyRate} total />
          </RuledCard>
          <Section label="Net per hour, best first">
            <Chart rows={rows} />
          </Section>
          <Section label="Each platform">
            {rows.map((row) => (
              <PlatformCard key={row.platform.id} {...row} />
            ))}
          </Section>
        </>
      )}
      {idle.length > 0 && (
        <Section label={`Not used in ${taxYear}`}>
          <RuledCard>
            {idle.map((platform) => (
              <MenuRow key={platform.id} icon="create-outline" title={platform.name} onPress={() => edit(platform)} />
            ))}
          </RuledCard>
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingLeft: GUTTER, paddingRight: 4, paddingVertical: 2 } });
