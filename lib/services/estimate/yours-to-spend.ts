import { unpaidTotal } from "../payments/catch-up";
import type { Installment } from "../payments/installments";
import { minus } from "../steps/arithmetic";
import { type Calculation, cite } from "../steps/calculation";
import { type Figure, larger } from "../steps/figure";
import { say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";

interface Inputs {
  profit: Figure;
  payments: Figure;
  setAside: Figure;
  installments: readonly Installment[];
}

function unpaidForPastMonths(taxYear: number, installments: readonly Installment[]): Figure {
  const sheet = new Worksheet();
  const ended = installments.filter(({ periodEnded }) => periodEnded);
  return cite(
    sheet.finish(unpaidTotal(sheet, "still to pay", ended), "payments to make", {
      title: "Payments to make",
      summary: say`These quarterly payments are for months that are over, and they are not yet paid.`,
      source: `Form 1040-ES and the payments that you recorded, tax year ${taxYear}`,
    }),
  );
}

export function yoursToSpendLine(taxYear: number, { profit, payments, setAside, installments }: Inputs): Calculation {
  const sheet = new Worksheet();
  const toKeep = larger(setAside, unpaidForPastMonths(taxYear, installments));
  if (toKeep !== setAside) {
    sheet.tell(
      say`Your quarterly payments for past months come to ${toKeep}. That is more than your set-aside of ${setAside}, so keep the larger amount.`,
    );
  }
  if (payments.value + toKeep.value === 0) sheet.tell(say`No tax comes out of your net profit of ${profit}.`);
  const spendable = sheet.work(
    "yours to spend",
    payments.value > 0
      ? say`Start with your profit. Take off the tax that you have paid and the tax still to pay.`
      : say`Start with your profit, and take off what you need to keep for tax.`,
    minus(profit, payments, toKeep),
  );
  return sheet.finish(spendable, "yours to spend", {
    title: "Yours to spend",
    summary: say`This is what your gig work leaves you after costs and tax.`,
    source: `The lines of this estimate, tax year ${taxYear}`,
  });
}
