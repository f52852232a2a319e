import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Choices } from "@/components/ui/Choices";
import { Column, Row } from "@/components/ui/Layout";
import { Screen } from "@/components/ui/Screen";
import { Select } from "@/components/ui/Select";
import { EmptyCard } from "@/components/ui/States";
import { useSnapshot } from "@/lib/hooks/useCurrent";
import type { EntryFilter } from "@/lib/hooks/useEntries";
import { firstDayOfYear, lastDayOfYear, yearOf } from "@/lib/services/calendar";
import type { EntryKind } from "@/lib/services/records/entries";

import { ENTRY_KINDS, KINDS } from "./describe-entry";
import { EntryList } from "./EntryList";
import { LogButton, openLog } from "./LogButton";

const ALL = "";

const KIND_OPTIONS: { value: EntryKind | typeof ALL; label: string }[] = [
  { value: ALL, label: "All" },
  ...ENTRY_KINDS.map((value) => ({ value, label: `${KINDS[value].label}s` })),
];

function yearFilter(year: string): EntryFilter {
  return year === ALL ? {} : { from: firstDayOfYear(Number(year)), to: lastDayOfYear(Number(year)) };
}

const NO_MATCH = (
  <EmptyCard
    icon="funnel-outline"
    title="Nothing here"
    text="No entries match. Try a wider choice, or log one with the + button."
  />
);

const NO_ENTRIES = (
  <EmptyCard
    icon="receipt-outline"
    title="No entries yet"
    text="Your earnings, expenses and trips will be listed here."
  >
    <Button label="Log an entry" onPress={openLog} />
  </EmptyCard>
);

export function EntriesScreen(): ReactNode {
  const { setup, months } = useSnapshot();
  const [kind, setKind] = useState<EntryKind | typeof ALL>(ALL);
  const [chosenYear, setYear] = useState(ALL);
  const [chosenPlatform, setPlatform] = useState(ALL);

  // A year or platform can go away while it is chosen.
  const years = [...new Set(months.map(({ month }) => `${yearOf(month)}`))].reverse();
  const year = years.includes(chosenYear) ? chosenYear : ALL;
  const platform = setup.platforms.some(({ id }) => id === chosenPlatform) ? chosenPlatform : ALL;

  const filters = (
    <Column gap={8}>
      <Choices label="Kind of entry" look="segments" options={KIND_OPTIONS} value={kind} onChange={setKind} />
      <Row wrap gap={8}>
        <Select
          label="Year"
          options={[{ value: ALL, label: "All years" }, ...years.map((value) => ({ value, label: value }))]}
          value={year}
          onChange={setYear}
        />
        <Select
          label="Platform"
          options={[
            { value: ALL, label: "All platforms" },
            ...setup.platforms.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={platform}
          onChange={setPlatform}
        />
      </Row>
    </Column>
  );
  return (
    <Screen title="Entries" kind="tab" scrolls={false} floating={<LogButton />}>
      <EntryList
        filter={{ ...yearFilter(year), kind: kind || undefined, platformId: platform || undefined }}
        header={months.length > 0 ? filters : undefined}
        empty={months.length > 0 ? NO_MATCH : NO_ENTRIES}
      />
    </Screen>
  );
}

/** The entries that one line of the estimate adds up. */
export function EntriesBehindScreen(): ReactNode {
  const params = useLocalSearchParams<{ kind?: string; taxYear?: string }>();
  const kind = ENTRY_KINDS.find((known) => known === params.kind) ?? "earning";
  const year = params.taxYear ?? ALL;
  return (
    <Screen title={`${KINDS[kind].label}s in ${year || "all years"}`} scrolls={false}>
      <EntryList
        filter={{ ...yearFilter(year), kind }}
        empty={<EmptyCard icon={KINDS[kind].icon} title={`No ${kind}s`} text="Log one with the + button on Home." />}
      />
    </Screen>
  );
}
