import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useChangeProfile } from "@/lib/hooks/useChangeProfile";
import { monthName, yearOf } from "@/lib/services/calendar";
import { unexplainedStart } from "@/lib/services/payments/earlier-income";
import { hadNoGigIncome } from "@/lib/services/payments/live-years";
import type { YearRecords } from "@/lib/services/records/years";

import { openTotals } from "./links";

const NO_MORE_INCOME = { earlierIncomeAnswered: true };

/** Asks whether there was gig income before the year's first entry, until that is answered. */
export function EarlierIncomeQuestion({ records }: { records: YearRecords }): ReactNode {
  const changeProfile = useChangeProfile(records.taxYear);
  const start = unexplainedStart(records);
  if (!start) return null;
  return (
    <Notice
      icon="help-circle-outline"
      title={`Any gig income in ${records.taxYear} before ${monthName(start)}?`}
      text="These amounts assume that there was none. If there was, they are too low."
    >
      <Row spread>
        <Button look="link" label="Yes, add totals" onPress={() => openTotals(records.taxYear)} />
        <Button
          look="link"
          label={`No, I started in ${monthName(start)}`}
          onPress={() => changeProfile(NO_MORE_INCOME)}
        />
      </Row>
    </Notice>
  );
}

/** The way to an amount for a year that has begun and has no entries. */
export function NothingLogged({ records }: { records: YearRecords }): ReactNode {
  const changeProfile = useChangeProfile(records.taxYear);
  const { taxYear, today, months } = records;
  if (months.length > 0 || taxYear > yearOf(today)) return null;
  const hadNone = hadNoGigIncome(records);
  return (
    <Card>
      <Text>
        {hadNone
          ? `You said that you had no gig income in ${taxYear}. If you did have some, add it here.`
          : `Nothing is logged for ${taxYear}. Type what you earned in all, and see what to pay. It takes about a minute.`}
      </Text>
      <Button label={`Add ${taxYear} totals`} icon="add" onPress={() => openTotals(taxYear)} />
      {taxYear < yearOf(today) && !hadNone && (
        <Button look="link" label={`I had no gig income in ${taxYear}`} onPress={() => changeProfile(NO_MORE_INCOME)} />
      )}
    </Card>
  );
}
