import type { ReactNode } from "react";

import { CalculationRow } from "@/components/estimate/CalculationRow";
import { ValueRow } from "@/components/ui/ValueRow";
import { formatMoney } from "@/lib/services/money";
import type { Installment } from "@/lib/services/payments/installments";

/** What is left to pay one government for one date. It opens its calculation. */
export function InstallmentRow({ installment: { payee, amounts } }: { installment: Installment }): ReactNode {
  if (!amounts) return <ValueRow label={payee.name} value="Not known yet" />;
  const { own, credit, remaining } = amounts;
  const paid = credit >= own ? `${formatMoney(own)} paid` : `${formatMoney(credit)} of ${formatMoney(own)} paid`;
  return <CalculationRow calculation={remaining} label={payee.name} hint={own > 0 && credit > 0 ? paid : undefined} />;
}
