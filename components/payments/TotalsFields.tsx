import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { TextField } from "@/components/form/Fields";
import { Labeled } from "@/components/form/Labeled";
import { type Form, useFormField } from "@/components/form/useSchemaForm";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { Select } from "@/components/ui/Select";
import { Text } from "@/components/ui/Text";
import { type Month, monthName } from "@/lib/services/calendar";
import {
  chosenMonths,
  fieldName,
  type FigureName,
  type TotalsValues,
  WHOLE,
} from "@/lib/services/input/monthly-totals";
import { formatMoney } from "@/lib/services/money";
import type { FiguresByMonth } from "@/lib/services/records/monthly-totals";

const FIGURES: Record<FigureName, { label: string; hint: string }> = {
  earnings: { label: "Earnings", hint: "All gig pay and tips. Each app lists it under earnings or tax summary." },
  tips: { label: "Tips", hint: "The part of those earnings that was tips." },
  miles: { label: "Work miles", hint: "Miles stand in for gas, repairs and car insurance. Keep your record of them." },
  expenses: { label: "Expenses", hint: "Parking, tolls, supplies and the work share of your phone." },
};

export interface TotalsFieldsProps {
  form: Form<TotalsValues>;
  months: readonly Month[];
  figures: readonly FigureName[];
  /** What is logged day by day, which totals add to. */
  logged: FiguresByMonth;
  saved: FiguresByMonth;
}

function MonthField({ form, months, name }: Pick<TotalsFieldsProps, "form" | "months"> & { name: string }): ReactNode {
  const { value, onChange, error } = useFormField<Month>(form, name);
  const label = name === "from" ? "First month" : "Last month";
  const options = months.map((month) => ({ value: month, label: monthName(month) }));
  return (
    <Column style={styles.month}>
      <Labeled label={label} error={error}>
        <Select label={label} options={options} value={value} onChange={onChange} />
      </Labeled>
    </Column>
  );
}

export function OneTotalFields({ form, months, figures, logged, saved }: TotalsFieldsProps): ReactNode {
  const chosen = chosenMonths(months, form.values);
  const named = (within: FiguresByMonth): string =>
    chosen
      .filter((month) => within.has(month))
      .map(monthName)
      .join(", ");
  return (
    <>
      <Row wrap style={styles.top}>
        <MonthField form={form} months={months} name="from" />
        <MonthField form={form} months={months} name="through" />
      </Row>
      <Text variant="small" color="muted">
        Totals are spread evenly over these months. If you earned much more in some, go by month.
      </Text>
      {named(logged) !== "" && (
        <Notice text={`You have entries in ${named(logged)}. Leave those out of this total, or they count twice.`} />
      )}
      {named(saved) !== "" && <Notice text={`This replaces the totals that you saved for ${named(saved)}.`} />}
      {figures.map((figure) => (
        <TextField
          key={figure}
          form={form}
          name={fieldName(WHOLE, figure)}
          kind={figure === "miles" ? "number" : "money"}
          optional={figure !== "earnings"}
          {...FIGURES[figure]}
        />
      ))}
    </>
  );
}

export function ByMonthFields({ form, months, figures, logged }: TotalsFieldsProps): ReactNode {
  return months.map((month) => (
    <Card key={month}>
      <Column gap={0} role="group" aria-label={monthName(month)}>
        <Text variant="label" color="accent" level={2}>
          {monthName(month)}
        </Text>
        {logged.has(month) && (
          <Text variant="small" color="muted">
            Add only what is missing. You logged {formatMoney(logged.get(month)!.earnings)} of earnings.
          </Text>
        )}
        <Row wrap gap={8} style={[styles.top, styles.fields]}>
          {figures.map((figure) => (
            <Column key={figure} style={figure === "earnings" ? styles.wholeRow : styles.cell}>
              <TextField
                form={form}
                name={fieldName(month, figure)}
                kind={figure === "miles" ? "number" : "money"}
                label={FIGURES[figure].label}
              />
            </Column>
          ))}
        </Row>
      </Column>
    </Card>
  ));
}

const styles = StyleSheet.create({
  top: { alignItems: "flex-start" },
  fields: { marginTop: 8 },
  cell: { flexGrow: 1, flexBasis: 120 },
  month: { flexGrow: 1, maxWidth: "100%" },
  wholeRow: { flexBasis: "100%" },
});
