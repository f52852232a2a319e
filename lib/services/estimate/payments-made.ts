import { formatMonthDay } from "../calendar";
import type { YearRecords } from "../records/years";
import { plus } from "../steps/arithmetic";
import type { Calculation } from "../steps/calculation";
import { money } from "../steps/figure";
import { say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";

export function paymentsMade({ payments, taxYear }: YearRecords): Calculation {
  const sheet = new Worksheet();
  const parts = payments
    .filter(({ amount }) => amount > 0)
    .sort((a, b) => (a.paidOn < b.paidOn ? -1 : a.paidOn > b.paidOn ? 1 : a.amount - b.amount))
    .map(({ amount, jurisdiction, paidOn }) => money(amount, `${jurisdiction}, ${formatMonthDay(paidOn)}`));
  const total = sheet.work(
    "payments made",
    say`Add up the payments that you recorded.`,
    plus(money(0, "payments"), ...parts),
  );
  if (parts.length === 0)
    sheet.tell(say`You have recorded no payments for ${taxYear}. Each one that you record lowers your set-aside.`);
  if (parts.length === 1) sheet.tell(say`You recorded one payment of ${total} (${total.name}).`);
  return sheet.finish(total, "payments made", {
    title: "Payments made",
    summary: say`Tax that you have already sent in for ${taxYear} no longer needs to be set aside.`,
    source: `Form 1040, line 26, and the same line of your state return, tax year ${taxYear}`,
  });
}
