// Sentences that go with the amounts.
import { formatMonthDay } from "../calendar";
import type { Estimate } from "../estimate/estimate";
import { formatMoney, formatMoneyShort } from "../money";
import type { Bill } from "./bill";
import type { Installment } from "./installments";

const lastOfEach = (installments: readonly Installment[]): Installment[] => [
  ...new Map(installments.map((installment) => [installment.payee.government, installment])).values(),
];

/** One for each government that was paid more than its gig tax for a year that is over. */
export function overpaymentNotes(installments: readonly Installment[]): string[] {
  return lastOfEach(installments).flatMap(({ payee, taxYear, periodEnded, amounts }) =>
    periodEnded && amounts && amounts.credit > amounts.own
      ? `You paid ${payee.phrase} ${formatMoney(amounts.credit - amounts.own)} more than its ${taxYear} gig tax. List all of your payments on your return, so that the extra counts.`
      : [],
  );
}

/** One for each government that requires no payments, on a small balance or by its law. */
export function optionalPaymentNotes(installments: readonly Installment[]): string[] {
  return lastOfEach(installments).flatMap(({ payee, smallBalance, taxYear, periodEnded, amounts }) => {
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

export interface Remark {
  /** For Home, where there is little room. */
  brief: string;
  full: string;
}

/** Why a bill is what it is, where that would surprise. The estimate is that of the bill's year. */
export function billRemarks(bill: Bill, { lines, outlook }: Estimate): Remark[] {
  const { total, earlier, isOptional, mayBePaid, following, deadline } = bill;
  if (total === 0 && deadline.status === "nothingDue") {
    return [
      { brief: "Are your entries up to date?", full: "This goes by your entries, so check that none are missing." },
    ];
  }
  if (!total) return [];
  const next = following && `Next: ${formatMoney(following.remaining ?? 0)} by ${formatMonthDay(following.dueOn)}.`;
  const reason = outlook.isScaled ? ", since it assumes a full year at your pace" : "";
  const fromEarlier = `It includes ${formatMoney(earlier)} from earlier dates`;
  return [
    total > lines.setAside.result.value && {
      brief: "This is more than your set-aside so far.",
      full: `This is more than your set-aside so far${reason}.`,
    },
    earlier > 0 && { brief: `${fromEarlier}.`, full: `${fromEarlier}${isOptional ? "" : ", which is best paid now"}.` },
    mayBePaid && {
      brief: "Already paid some? Record it.",
      full: "Already paid some of this? Record it, and the amount goes down.",
    },
    next !== undefined && { brief: next, full: next },
    isOptional && { brief: "It may not be required.", full: "It may not be required: see the note below." },
  ].filter((remark) => remark !== false);
}
