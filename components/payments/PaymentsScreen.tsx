import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { CalendarRow } from "@/components/reminders/CalendarRow";
import { Button } from "@/components/ui/Button";
import { RuledCard } from "@/components/ui/Card";
import { Choices } from "@/components/ui/Choices";
import { Hero } from "@/components/ui/Hero";
import { Section, TwoColumns } from "@/components/ui/Layout";
import { MenuRow } from "@/components/ui/MenuRow";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useEstimate, useSnapshot, useToday } from "@/lib/hooks/useCurrent";
import { yearOf } from "@/lib/services/calendar";
import type { Estimate } from "@/lib/services/estimate/estimate";
import { defaultPaymentYear } from "@/lib/services/input/payment";
import { currentBill } from "@/lib/services/payments/bill";
import { deadlinesOf } from "@/lib/services/payments/deadlines";
import { yearInFocus } from "@/lib/services/payments/live-years";
import { selectableYears } from "@/lib/services/records/years";

import { BillHero } from "./BillHero";
import { CatchUp } from "./CatchUp";
import { DeadlineCard } from "./DeadlineCard";
import { NothingLogged } from "./IncomeQuestions";
import { openDeadline, openRecordPayment, openTotals } from "./links";
import { RecordedPayments } from "./RecordedPayments";
import { YearNotices } from "./YearNotices";

function Summary({ estimate }: { estimate: Estimate }): ReactNode {
  const { records, installments } = estimate;
  const bill = currentBill(installments, records.today);
  const isKnown = records.months.length > 0;
  return (
    <>
      {bill ? (
        <BillHero bill={bill} estimate={estimate} />
      ) : (
        <Hero
          label={`Tax year ${records.taxYear}`}
          value={isKnown ? "Nothing left to pay" : "Not known yet"}
          caption={isKnown ? "This goes by the entries and payments that you have recorded." : undefined}
          testID="bill"
        />
      )}
      <NothingLogged records={records} />
      {bill?.total ? (
        <Button label="How to pay" icon="card-outline" onPress={() => openDeadline(bill.deadline)} />
      ) : null}
      <Button
        look="secondary"
        label="Record a payment"
        icon="checkmark"
        onPress={() => openRecordPayment(defaultPaymentYear(records.today, records.taxYear))}
      />
      <YearNotices estimate={estimate} />
    </>
  );
}

/** Its year is its own, so that January's payment can be made without leaving the new year's entries. */
export function PaymentsScreen(): ReactNode {
  const books = useSnapshot();
  const today = useToday();
  const years = selectableYears(books, today);
  const [chosen, setChosen] = useState(() => yearInFocus(books, today));
  const estimate = useEstimate(years.includes(chosen) ? chosen : undefined);
  const { taxYear } = estimate.records;

  const summary = (
    <>
      {years.length > 1 && (
        <Choices
          label="Payments for tax year"
          look="segments"
          options={years.map((value) => ({ value, label: years.length > 2 ? `${value}` : `Tax year ${value}` }))}
          value={taxYear}
          onChange={setChosen}
        />
      )}
      <Summary estimate={estimate} />
      <CatchUp estimate={estimate} />
    </>
  );
  const dates = (
    <>
      <Section label="Due dates">
        {deadlinesOf(estimate.installments).map((deadline) => (
          <DeadlineCard key={deadline.dueOn} deadline={deadline} />
        ))}
        <Text variant="small" color="muted">
          After a disaster, dates can be put off for some areas. This app works offline and cannot know of that.
        </Text>
      </Section>
      <RecordedPayments records={estimate.records} />
      <Section label="Stay on time">
        <RuledCard>
          <MenuRow
            icon="notifications-outline"
            title="Reminder settings"
            hint="Choose the time of day"
            onPress={() => router.navigate("/settings")}
          />
          <CalendarRow />
          {taxYear <= yearOf(today) && (
            <MenuRow
              icon="albums-outline"
              title="Monthly totals"
              hint={`Add the months of ${taxYear} that you did not log`}
              onPress={() => openTotals(taxYear)}
            />
          )}
        </RuledCard>
      </Section>
    </>
  );
  return (
    <Screen title="Payments" kind="tab" wide>
      <TwoColumns first={summary} second={dates} />
    </Screen>
  );
}
