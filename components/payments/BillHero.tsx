import type { ReactNode } from "react";

import { openCalculation } from "@/components/estimate/open-calculation";
import { Hero } from "@/components/ui/Hero";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { Tap } from "@/components/ui/Tap";
import { Text } from "@/components/ui/Text";
import { formatMonthDay } from "@/lib/services/calendar";
import type { Estimate } from "@/lib/services/estimate/estimate";
import { formatMoney } from "@/lib/services/money";
import { billRemarks } from "@/lib/services/payments/advice";
import { type Bill, type BillPart, explainPart } from "@/lib/services/payments/bill";
import { formatDueDate, timeLeft } from "@/lib/services/payments/deadlines";
import { STATUS_LABELS } from "@/lib/services/payments/status";
import { themedStyles } from "@/lib/theme/theme";

/** The amount, or the status where there is none to pay. */
export function billHeadline({ total, deadline }: Bill): string {
  return total ? formatMoney(total) : STATUS_LABELS[deadline.status];
}

function PartRow({ part }: { part: BillPart }): ReactNode {
  const amount = formatMoney(part.amount);
  return (
    <Tap
      aria-label={`${amount} to ${part.payee.phrase}. See the math`}
      onPress={() => openCalculation(explainPart(part))}
    >
      <Row gap={8}>
        <Row spread fill>
          <Text color="onNavy">{part.payee.name}</Text>
          <Text variant="amount" color="onNavy">
            {amount}
          </Text>
        </Row>
        <Icon name="chevron-forward" size={16} color="gold" />
      </Row>
    </Tap>
  );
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
        <Column gap={0} style={styles.details}>
          {parts.map((part) => (
            <PartRow key={part.payee.government} part={part} />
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
  details: { marginTop: 10, paddingTop: 6, borderTopWidth: 1, borderTopColor: colors.navyRule },
}));
