import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { CalculationRow } from "@/components/estimate/CalculationRow";
import { HouseholdRows } from "@/components/profile/HouseholdRows";
import { Button } from "@/components/ui/Button";
import { RuledCard } from "@/components/ui/Card";
import { Section } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useEstimate } from "@/lib/hooks/useCurrent";
import { useLinkedYear } from "@/lib/hooks/useLinkedYear";
import { formatMonthDay } from "@/lib/services/calendar";
import { billFor } from "@/lib/services/payments/bill";
import { coverageOf, deadlinesOf } from "@/lib/services/payments/deadlines";

import { BillHero } from "./BillHero";
import { HowToPay } from "./HowToPay";
import { NothingLogged } from "./IncomeQuestions";
import { InstallmentRow } from "./InstallmentRow";
import { openRecordPayment } from "./links";
import { RecordedPayments } from "./RecordedPayments";
import { YearNotices } from "./YearNotices";

/** One due date: what to pay, why, and how. A tapped reminder opens it. */
export function DeadlineScreen(): ReactNode {
  const { date } = useLocalSearchParams<{ date?: string }>();
  const estimate = useEstimate(useLinkedYear());
  const { records, installments, lines } = estimate;
  const deadline = deadlinesOf(installments).find(({ dueOn }) => dueOn === date);
  // A reminder can outlive its date, as when the user has since moved to another state.
  if (!deadline) return <Redirect href="/payments" />;

  const bill = billFor(installments, deadline, records.today);
  const record = (
    <Button
      look={bill.total ? "primary" : "secondary"}
      label="Record a payment"
      icon="checkmark"
      onPress={() => openRecordPayment(deadline.taxYear, deadline.dueOn)}
    />
  );
  return (
    <Screen title={`${formatMonthDay(deadline.dueOn)} payment`} footer={record}>
      <BillHero bill={bill} estimate={estimate} />
      <NothingLogged records={records} />
      {deadline.shiftReason && (
        <Notice icon="calendar-outline" text={`This date moved because ${deadline.shiftReason}`} />
      )}
      <YearNotices estimate={estimate} />
      {bill.parts.length > 0 && (
        <Section label="Check these before you pay">
          <HouseholdRows records={records} />
        </Section>
      )}
      <HowToPay bill={bill} today={records.today} />
      {bill.total !== null && (
        <Section label={coverageOf(deadline)}>
          <RuledCard>
            {deadline.installments.map((installment) => (
              <InstallmentRow key={installment.payee.government} installment={installment} />
            ))}
            {bill.earlier > 0 && deadline.dueOn >= records.today && (
              <CalculationRow calculation={lines.catchUp} label="Behind from earlier dates" />
            )}
          </RuledCard>
        </Section>
      )}
      <RecordedPayments records={records} />
    </Screen>
  );
}
