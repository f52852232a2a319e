// Sentences that go with the amounts.
import { type Cents, formatMoney, formatMoneyShort } from "../money";
import type { Bill } from "./bill";
import type { Installment } from "./installments";

/** One for each government that requires no payments, on a small balance or by its law. */
export function optionalPaymentNotes(installments: readonly Installment[]): string[] {
  const lastOfEach = new Map(installments.map((installment) => [installment.payee.government, installment]));
  return [...lastOfEach.values()].flatMap(({ payee, smallBalance, taxYear, periodEnded, amounts }) => {
    if (payee.schedule.every(({ withReturn }) => withReturn)) {
      return `${payee.name} asks for no quarterly payments. Its tax is due with your ${taxYear} return.`;
    }
    if (!smallBalance || !amounts?.required.result.value) return [];
    const balance = formatMoney(smallBalance.balance);
    const limit = formatMoneyShort(smallBalance.limit);
    return periodEnded
      ? `Your ${taxYear} balance with ${payee.phrase} is ${balance}. Under ${limit}, no quarterly payment is required. You can pay it with your return.`
      : `So far, your ${taxYear} balance with ${payee.phrase} looks like ${balance}. If it stays under ${limit}, no quarterly payment is required.`;
  });
}

/** Why a bill is what it is, where that would surprise. `setAside` is that of the bill's year. */
export function billRemarks({ deadline, total, earlier, isOptional }: Bill, setAside: Cents): string[] {
  if (!total) return [];
  const reason = deadline.periodEnded ? "." : ", because it counts on a full year at your pace.";
  return [
    earlier > 0 && `Includes ${formatMoney(earlier)} from earlier dates.`,
    total > setAside && `That is more than your set-aside so far (${formatMoney(setAside)})${reason}`,
    isOptional && "Your balance is small, so you may wait and pay it with your return.",
  ].filter((remark) => remark !== false);
}
