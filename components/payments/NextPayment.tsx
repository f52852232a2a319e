import type { ReactNode } from "react";

import { RuledCard } from "@/components/ui/Card";
import { Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { useEstimate, useSnapshot } from "@/lib/hooks/useCurrent";
import { useHomeBills } from "@/lib/hooks/usePayments";
import { daysBetween, formatMonthDay } from "@/lib/services/calendar";
import { billRemarks } from "@/lib/services/payments/advice";
import type { Bill } from "@/lib/services/payments/bill";
import { timeLeft } from "@/lib/services/payments/deadlines";
import { NOTICE_DAYS } from "@/lib/services/payments/status";

import { billHeadline } from "./BillHero";
import { DateBlockRow, Edged, StatusBadge } from "./DateBlockRow";
import { EarlierIncomeQuestion } from "./IncomeQuestions";
import { openDeadline } from "./links";

function Banner({ bill }: { bill: Bill }): ReactNode {
  const { deadline, total, earlier, isOptional } = bill;
  const { dueOn, taxYear } = deadline;
  const estimate = useEstimate(taxYear);
  const { today } = estimate.records;
  const isClose = daysBetween(today, dueOn) <= NOTICE_DAYS;
  const isUrgent = total !== 0 && !isOptional && (isClose || earlier > 0);
  const status = dueOn === today ? "dueToday" : dueOn < today || earlier > 0 ? "behind" : "dueSoon";
  const title = `${taxYear} tax ${dueOn < today ? "was due" : "payment,"} ${timeLeft(today, dueOn)}`;
  const remarks =
    total === null
      ? `Add your ${taxYear} earnings to see it.`
      : billRemarks(bill, estimate)
          .map(({ brief }) => brief)
          .join(" ");
  // Home itself asks the question for the active year.
  const isOtherYear = taxYear !== useSnapshot().setup.activeTaxYear;
  return (
    <>
      <Edged color={isUrgent ? "danger" : "gold"}>
        <RuledCard>
          <DateBlockRow
            day={dueOn}
            isUrgent={isUrgent && isClose}
            spoken={[`Due ${formatMonthDay(dueOn)}`, title, billHeadline(bill), remarks].filter(Boolean).join(". ")}
            onPress={() => openDeadline(deadline)}
          >
            <Text variant="small" color="muted">
              {title}
            </Text>
            <Row wrap gap={8}>
              <Text variant={total ? "figure" : "strong"} testID="next-payment">
                {total === null ? "Amount not known yet" : billHeadline(bill)}
              </Text>
              {isUrgent && <StatusBadge status={status} />}
            </Row>
            {remarks !== "" && (
              <Text variant="small" color="muted">
                {remarks}
              </Text>
            )}
          </DateBlockRow>
        </RuledCard>
      </Edged>
      {isOtherYear && <EarlierIncomeQuestion records={estimate.records} />}
    </>
  );
}

export function NextPayment(): ReactNode {
  return useHomeBills().map((bill) => <Banner key={`${bill.deadline.taxYear} ${bill.deadline.dueOn}`} bill={bill} />);
}
