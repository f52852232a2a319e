import { type ReactNode, useMemo, useState } from "react";

import { Bar } from "@/components/ui/Bar";
import { Card } from "@/components/ui/Card";
import { Choices } from "@/components/ui/Choices";
import { Column, Row } from "@/components/ui/Layout";
import { Screen } from "@/components/ui/Screen";
import { EmptyCard } from "@/components/ui/States";
import { Text } from "@/components/ui/Text";
import { useSnapshot, useToday } from "@/lib/hooks/useCurrent";
import { compareYears, describeChange, MEASURES, yearsWithData } from "@/lib/services/premium/insights";
import type { Figure } from "@/lib/services/steps/figure";
import { printFigure } from "@/lib/services/steps/print";

type YearPair = [earlier: number, later: number];

function Chart({ title, years, figures }: { title: string; years: YearPair; figures: [Figure, Figure] }): ReactNode {
  const longest = Math.max(...figures.map(({ value }) => value));
  return (
    <Card>
      <Row spread>
        <Text variant="strong" level={2}>
          {title}
        </Text>
        <Text variant="small" color="muted">
          {describeChange(...figures)}
        </Text>
      </Row>
      {figures.map((figure, i) => (
        <Column key={years[i]} gap={4}>
          <Row spread>
            <Text>{years[i]}</Text>
            <Text variant="amount">{printFigure(figure)}</Text>
          </Row>
          <Bar whole={longest} parts={[{ size: figure.value, color: i === 0 ? "chartGray" : "gold" }]} />
        </Column>
      ))}
    </Card>
  );
}

function Charts({ years }: { years: YearPair }): ReactNode {
  const books = useSnapshot();
  const today = useToday();
  const [first, second] = years;
  const { earlier, later, notes } = useMemo(
    () => compareYears(books, first, second, today),
    [books, first, second, today],
  );
  return (
    <>
      <Text variant="small" color="muted">
        {notes.join(" ")}
      </Text>
      {MEASURES.map((measure) => (
        <Chart key={measure} title={measure} years={years} figures={[earlier[measure], later[measure]]} />
      ))}
    </>
  );
}

export function InsightsScreen(): ReactNode {
  const books = useSnapshot();
  const years = yearsWithData(books, useToday());
  const pairs = years.slice(1).map((later, i): YearPair => [years[i]!, later]);
  const [chosen, setChosen] = useState(books.setup.activeTaxYear);
  const pair = pairs.find(([, later]) => later === chosen) ?? pairs.at(-1);
  return (
    <Screen title="Insights">
      {pair && pairs.length > 1 && (
        <Choices
          label="Years to compare"
          options={pairs.map(([earlier, later]) => ({ value: later, label: `${earlier} and ${later}` }))}
          value={pair[1]}
          onChange={setChosen}
        />
      )}
      {pair ? (
        <Charts years={pair} />
      ) : (
        <EmptyCard
          icon="lock-closed-outline"
          title="Opens with a second year"
          text="Insights compares two tax years. It opens once you have entries in both. Monthly totals for last year count too."
        />
      )}
    </Screen>
  );
}
