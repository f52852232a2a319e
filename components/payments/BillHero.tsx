import type { ReactNode } from "react";

import { Hero } from "@/components/ui/Hero";
import { Column, Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { formatMonthDay } from "@/lib/services/calendar";
import type { Estimate } from "@/lib/services/estimate/estimate";
import { formatMoney } from "@/lib/services/money";
import { billRemarks } from "@/lib/services/payments/advice";
import type { Bill } from "@/lib/services/payments/bill";
import { formatDueDate, timeLeft } from "@/lib/services/payments/deadlines";
import { STATUS_LABELS } from "@/lib/services/payments/status";
import { themedStyles } from "@/lib/theme/theme";

/** The amount, or the status where there is none to pay. */
export function billHeadline({ total, deadline }: Bill): string {
  return total ? formatMoney(total) : STATUS_LABELS[deadline.status];
}

export function BillHero({ bill, estimate }: { bill: Bill; estimate: Estimate }): ReactNode {
  const styles = useStyles();
  const { records } = estimate;
  const { deadline, total, parts } = bill;
  const { dueOn, taxYear, periodEnded } = deadline;
  const isPast = dueOn < records.today;
  const date = formatMonthDay(dueOn);
  const remarks = [
    ...billRemarks(bill, estimate).map(({ full }) => full),
    total !== null && !periodEnded && "The amount will change as you log more.",
  ].filter(Boolean);
  return (
    <Hero
      label={`${taxYear} tax · ${!total || bill.isOptional ? date : isPast ? "Pay now" : `Pay by ${date}`}`}
      value={billHeadline(bill)}
      caption={`${isPast ? "Was due" : "Due"} ${formatDueDate(dueOn)}, ${timeLeft(records.today, dueOn)}`}
      testID="bill"
    >
      {parts.length + remarks.length > 0 && (
        <Column gap={6} style={styles.details}>
          {parts.map(({ payee, amount }) => (
            <Row spread key={payee.government}>
              <Text color="onNavy">{payee.name}</Text>
              <Text variant="amount" color="onNavy">
                {formatMoney(amount)}
              </Text>
            </Row>
          ))}
          {remarks.length > 0 && (
            <Text variant="small" color="mutedOnNavy">
              {remarks.join(" ")}
            </Text>
          )}
        </Column>
      )}
    </Hero>
  );
}

const useStyles = themedStyles((colors) => ({
  details: { marginTop: 10, paddingTop: 12, borderTopWidth: 1, borderTopColor: colors.navyRule },
}));
