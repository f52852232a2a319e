import { type Day, formatDay, formatMonthDay } from "../calendar";
import { formatMoney, sum } from "../money";
import { asksForNothing, type Bill } from "../payments/bill";
import { formatDueDate, timeLeft } from "../payments/deadlines";
import type { Installment } from "../payments/installments";
import { listPayees, type Payee } from "../payments/payees";

/** California's September date, for one, adds no share of the year's tax. */
function addsShare({ payee: { schedule }, quarter }: Installment): boolean {
  const index = schedule.findIndex((step) => step.quarter === quarter);
  return schedule[index]!.shareToDate !== schedule[index - 1]?.shareToDate;
}

/** Once the amounts are settled, those who are owed. Until then, all who may be. */
function payeesIn({ deadline, parts }: Bill): Payee[] {
  const owed = parts.map(({ payee }) => payee);
  if (deadline.periodEnded && owed.length > 0) return owed;
  return deadline.installments
    .filter((installment) => addsShare(installment) || owed.includes(installment.payee))
    .map(({ payee }) => payee);
}

/** "2026 estimated tax to the IRS and Ohio" */
export function describePayment(bills: readonly Bill[]): string {
  return bills
    .map((bill) => {
      const { taxYear, withReturn } = bill.deadline;
      return `${taxYear} ${withReturn ? "tax return balance" : "estimated tax"} to ${listPayees(payeesIn(bill))}`;
    })
    .join(", and ");
}

function amountSentence(bills: readonly Bill[], asOf: Day | null): string {
  const amount = sum(bills.map(({ total }) => total ?? 0));
  return asOf && amount > 0 && bills.every(({ total }) => total !== null)
    ? `${formatMoney(amount)} was left to pay as of ${formatDay(asOf)}.`
    : "Open the app to see how much.";
}

/** The bills share one date. An amount is given only with `amountsAsOf`, since a locked phone shows this text. */
export function reminderText(
  bills: readonly Bill[],
  shownOn: Day,
  amountsAsOf: Day | null,
): { title: string; body: string } {
  const { dueOn } = bills[0]!.deadline;
  const date = formatDueDate(dueOn);
  const payment = describePayment(bills);
  const amount = amountSentence(bills, amountsAsOf);

  if (bills.every(asksForNothing)) {
    return {
      title: `Tax date ${formatMonthDay(dueOn)}: are your entries up to date?`,
      body: `${date} is the date to pay ${payment}. Your entries show nothing due, so check that none are missing.`,
    };
  }
  if (dueOn < shownOn) {
    return {
      title: `Did you make your ${formatMonthDay(dueOn)} tax payment?`,
      body: `Your ${payment} was due ${date}. Record it, or pay now to catch up. ${amount}`,
    };
  }
  return { title: `Tax payment due ${timeLeft(shownOn, dueOn)}`, body: `Pay your ${payment} by ${date}. ${amount}` };
}
