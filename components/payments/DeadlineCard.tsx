import type { ReactNode } from "react";

import { RuledCard } from "@/components/ui/Card";
import { Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/lib/hooks/useCurrent";
import { formatDay } from "@/lib/services/calendar";
import { coverageOf, type Deadline, timeLeft } from "@/lib/services/payments/deadlines";
import { mayWait } from "@/lib/services/payments/installments";
import { listPayees } from "@/lib/services/payments/payees";
import { STATUS_LABELS } from "@/lib/services/payments/status";

import { DateBlockRow, Edged, STATUS_LOOKS, StatusBadge } from "./DateBlockRow";
import { InstallmentRow } from "./InstallmentRow";
import { openDeadline } from "./links";

export function DeadlineCard({ deadline }: { deadline: Deadline }): ReactNode {
  const { dueOn, status, shiftReason, installments, remaining } = deadline;
  const today = useToday();
  const when = dueOn >= today || status === "behind" ? `Due ${timeLeft(today, dueOn)}` : null;
  const isOptional = mayWait(installments);
  const details = [
    isOptional && "Optional on a small balance.",
    remaining === null && `To ${listPayees(installments.map(({ payee }) => payee))}.`,
    shiftReason && `Moved because ${shiftReason}`,
  ].filter(Boolean);
  const spoken = [formatDay(dueOn), coverageOf(deadline), STATUS_LABELS[status], when, ...details];
  return (
    <Edged color={isOptional ? "chartGray" : STATUS_LOOKS[status].edge}>
      <RuledCard>
        <DateBlockRow day={dueOn} spoken={spoken.filter(Boolean).join(", ")} onPress={() => openDeadline(deadline)}>
          <Text variant="strong">{coverageOf(deadline)}</Text>
          <Row wrap gap={8}>
            <StatusBadge status={status} isCalm={isOptional} />
            {when && (
              <Text variant="small" color="muted">
                {when}
              </Text>
            )}
          </Row>
          {details.length > 0 && (
            <Text variant="small" color="muted">
              {details.join(" ")}
            </Text>
          )}
        </DateBlockRow>
        {remaining !== null &&
          installments.map((installment) => (
            <InstallmentRow key={installment.payee.government} installment={installment} />
          ))}
      </RuledCard>
    </Edged>
  );
}
