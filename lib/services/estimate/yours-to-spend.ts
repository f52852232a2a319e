import { minus } from "../steps/arithmetic";
import type { Calculation } from "../steps/calculation";
import type { Figure } from "../steps/figure";
import { say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";

interface Inputs {
  profit: Figure;
  payments: Figure;
  setAside: Figure;
}

export function yoursToSpendLine(taxYear: number, { profit, payments, setAside }: Inputs): Calculation {
  const sheet = new Worksheet();
  if (payments.value + setAside.value === 0) sheet.tell(say`No tax comes out of your net profit of ${profit}.`);
  const spendable = sheet.work(
    "yours to spend",
    payments.value > 0
      ? say`Start with your profit. Take off the tax that you have paid and the tax still to pay.`
      : say`Start with your profit, and take off what you need to keep for tax.`,
    minus(profit, payments, setAside),
  );
  return sheet.finish(spendable, "yours to spend", {
    title: "Yours to spend",
    summary: say`This is what your gig work leaves you after costs and tax.`,
    source: `The lines of this estimate, tax year ${taxYear}`,
  });
}
