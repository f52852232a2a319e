import { type Day, formatDay, formatMonthDay } from "../calendar";
import { formatMoney, sum } from "../money";
import { type Deadline, formatDueDate, timeLeft } from "../payments/deadlines";
import { type Installment, remainingOf } from "../payments/installments";
import { listPayees } from "../payments/payees";

/** California's September date, for one, adds no share of the year's tax. */
function addsNoShare({ payee: { schedule }, quarter }: Installment): boolean {
  const index = schedule.findIndex((step) => step.quarter === quarter);
  return schedule[index]!.shareToDate === schedule[index - 1]?.shareToDate;
}

/** Leaves out a government that needs nothing on this date, unless that would leave nobody. */
function stillToPay({ installments }: Deadline): Installment[] {
  const open = installments.filter(
    (installment) =>
      remainingOf(installment) > 0 || !((installment.amounts && installment.periodEnded) || addsNoShare(installment)),
  );
  return open.length > 0 ? open : installments;
}

/** "2026 estimated tax to the IRS and Ohio" */
export function describePayment(deadlines: readonly Deadline[]): string {
  return deadlines
    .map((deadline) => {
      const payees = listPayees(stillToPay(deadline).map(({ payee }) => payee));
      return `${deadline.taxYear} ${deadline.withReturn ? "tax return balance" : "estimated tax"} to ${payees}`;
    })
    .join(", and ");
}

function amountSentence(deadlines: readonly Deadline[], asOf: Day | null): string {
  const total = sum(deadlines.map(({ remaining }) => remaining ?? 0));
  const isKnown = deadlines.every(({ remaining }) => remaining !== null);
  return asOf && isKnown && total > 0
    ? `${formatMoney(total)} was left to pay for this date as of ${formatDay(asOf)}.`
    : "Open the app to see how much.";
}

/** The deadlines share one date. An amount is given only with `amountsAsOf`, since a locked phone shows this text. */
export function reminderText(
  deadlines: readonly Deadline[],
  shownOn: Day,
  amountsAsOf: Day | null,
): { title: string; body: string } {
  const { dueOn, periodEnded } = deadlines[0]!;
  const date = formatDueDate(dueOn);
  const payment = describePayment(deadlines);
  const amount = amountSentence(deadlines, amountsAsOf);

  if (periodEnded && deadlines.every(({ remaining }) => remaining === 0)) {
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
