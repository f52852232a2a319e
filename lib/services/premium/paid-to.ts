import { paymentsMade } from "../estimate/payments-made";
import type { Government } from "../records/setup";
import type { YearRecords } from "../records/years";
import type { Calculation } from "../steps/calculation";
import { say } from "../steps/sentence";

/** The year's recorded payments to one government. */
export function paidTo(records: YearRecords, government: Government): Calculation {
  const payments = records.payments.filter(({ jurisdiction }) => jurisdiction === government);
  const paid = paymentsMade({ ...records, payments });
  return paid.result.value > 0
    ? paid
    : { ...paid, steps: [{ text: say`You have recorded no ${government} payments for ${records.taxYear}.` }] };
}
