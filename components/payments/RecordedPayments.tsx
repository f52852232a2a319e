import { router } from "expo-router";
import type { ReactNode } from "react";

import { RuledCard } from "@/components/ui/Card";
import { Section } from "@/components/ui/Layout";
import { ValueRow } from "@/components/ui/ValueRow";
import { formatDay } from "@/lib/services/calendar";
import { formatMoney } from "@/lib/services/money";
import { payeeFor } from "@/lib/services/payments/payees";
import type { YearRecords } from "@/lib/services/records/years";

/** Newest first. A tap edits one. */
export function RecordedPayments({ records: { payments, profile, taxYear } }: { records: YearRecords }): ReactNode {
  if (payments.length === 0) return null;
  return (
    <Section label={`Paid for ${taxYear}`}>
      <RuledCard>
        {[...payments]
          .sort((a, b) => b.paidOn.localeCompare(a.paidOn))
          .map(({ id, jurisdiction, amount, paidOn, quarter }) => (
            <ValueRow
              key={id}
              label={payeeFor(profile, jurisdiction).name}
              value={formatMoney(amount)}
              hint={`Paid ${formatDay(paidOn)} · Q${quarter}`}
              onPress={() => router.push({ pathname: "/record-payment", params: { id } })}
            />
          ))}
      </RuledCard>
    </Section>
  );
}
