import { router, useIsFocused } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { YearSwitch } from "@/components/profile/YearSwitch";
import { RuledCard } from "@/components/ui/Card";
import { Choices } from "@/components/ui/Choices";
import { Column, Section } from "@/components/ui/Layout";
import { CONTENT, Screen } from "@/components/ui/Screen";
import { EmptyCard, LoadError, Loading } from "@/components/ui/States";
import { Text } from "@/components/ui/Text";
import { ValueRow } from "@/components/ui/ValueRow";
import { useEstimate } from "@/lib/hooks/useCurrent";
import { useMileageLog } from "@/lib/hooks/useFilingRecords";
import { usePremium } from "@/lib/hooks/usePremium";
import { formatMonthDay, monthName } from "@/lib/services/calendar";
import { formatNumber } from "@/lib/services/money";
import { describeTrip, missingFrom, MONTHLY_TOTALS_NOTE } from "@/lib/services/premium/mileage-log";
import type { Trip } from "@/lib/services/records/entries";

import { ReadOnlyNotice } from "./PremiumGate";
import { VehicleMiles } from "./VehicleMiles";

const milesText = ({ miles }: Trip): string => `${formatNumber(miles)} mi`;

function TripRow({ trip }: { trip: Trip }): ReactNode {
  const { isPremium } = usePremium();
  const { kind, id, date } = trip;
  return (
    <View style={styles.row}>
      <RuledCard>
        <ValueRow
          label={formatMonthDay(date)}
          value={milesText(trip)}
          hint={describeTrip(trip)}
          onPress={isPremium ? () => router.push({ pathname: "/edit-entry", params: { kind, id, date } }) : undefined}
        />
      </RuledCard>
    </View>
  );
}

function MonthlyTotals({ totals }: { totals: readonly Trip[] }): ReactNode {
  return (
    <Section label="Not logged as trips">
      <RuledCard>
        {totals.map((total) => (
          <ValueRow key={total.id} label={`${monthName(total.date)} total`} value={milesText(total)} />
        ))}
      </RuledCard>
      <Text variant="small" color="muted">
        {MONTHLY_TOTALS_NOTE}
      </Text>
    </Section>
  );
}

export function MileageLogScreen(): ReactNode {
  const { taxYear } = useEstimate().records;
  const { data: log, error, refetch } = useMileageLog(taxYear, useIsFocused());
  const [chosen, setChosen] = useState<"all" | "incomplete">("all");
  const onlyIncomplete = chosen === "incomplete" && Boolean(log?.incomplete);
  const trips = useMemo(
    () => (log?.trips ?? []).filter((trip) => !onlyIncomplete || missingFrom(trip).length > 0).reverse(),
    [log, onlyIncomplete],
  );

  const header = (
    <Column gap={8} style={styles.header}>
      <ReadOnlyNotice />
      <VehicleMiles />
      {log && log.monthlyTotals.length > 0 && <MonthlyTotals totals={log.monthlyTotals} />}
      <Section label="Trips, newest first">
        {log && log.incomplete > 0 && (
          <Choices
            label="Trips to show"
            look="segments"
            options={[
              { value: "all", label: `All (${formatNumber(log.trips.length)})` },
              { value: "incomplete", label: `Incomplete (${formatNumber(log.incomplete)})` },
            ]}
            value={chosen}
            onChange={setChosen}
          />
        )}
        {error ? <LoadError error={error} onRetry={refetch} /> : !log && <Loading />}
        {log?.trips.length === 0 && (
          <EmptyCard icon="car-outline" title={`No trips in ${taxYear}`} text="Log one with the + button on Home." />
        )}
      </Section>
    </Column>
  );
  return (
    <Screen title="Mileage log" scrolls={false} headerRight={<YearSwitch />}>
      <FlatList
        tabIndex={0}
        data={trips}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TripRow trip={item} />}
        windowSize={5}
        contentContainerStyle={CONTENT}
        ListHeaderComponent={header}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: 8 }, row: { marginTop: -1 } });
