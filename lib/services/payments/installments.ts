import type { Day } from "../calendar";
import { type Basis, type Outlook, outlookAsOf } from "../estimate/basis";
import { type Cents, sum } from "../money";
import type { Payment, Quarter } from "../records/setup";
import { totalsOver } from "../records/summary";
import type { YearRecords } from "../records/years";
import { type Amounts, amountsOf, type Ledger } from "./amounts";
import { type DueDate, dueDate } from "./due-dates";
import { type Payee, payeesOf } from "./payees";
import { periodEnd } from "./periods";
import { type SmallBalance, smallBalanceOf } from "./small-balance";
import { type Status, statusOf } from "./status";
import { yearTax } from "./year-tax";

/** One payment to one government. */
export interface Installment extends DueDate {
  taxYear: number;
  payee: Payee;
  quarter: Quarter;
  withReturn: boolean;
  /** Its months are over, so new earnings no longer change it. */
  periodEnded: boolean;
  status: Status;
  /** Null while nothing is logged for the year. */
  amounts: Amounts | null;
  /** All that is recorded as paid to this government for the year. */
  paidInYear: Cents;
  /** Set when the year's balance is too small for this government to require payments. */
  smallBalance: SmallBalance | null;
}

export const remainingOf = ({ amounts }: Installment): Cents => amounts?.remaining.result.value ?? 0;

/** Something is unpaid, but only to governments that require no payments on so small a balance. */
export function mayWait(installments: readonly Installment[]): boolean {
  const unpaid = installments.filter((installment) => remainingOf(installment) > 0);
  return unpaid.length > 0 && unpaid.every(({ smallBalance }) => smallBalance !== null);
}

const totalOf = (payments: readonly Payment[]): Cents => sum(payments.map(({ amount }) => amount));

function installmentsTo(payee: Payee, records: YearRecords, known?: Pick<Ledger, "basis" | "outlooks">): Installment[] {
  const { taxYear, today } = records;
  const payments = records.payments.filter(({ jurisdiction }) => jurisdiction === payee.government);
  const paid = totalOf(payments);
  const ledger = known && { payee, paid, latest: yearTax(known.basis, payee, known.basis.outlook, today), ...known };
  const allAmounts = ledger && amountsOf(ledger);
  const smallBalance = ledger ? smallBalanceOf(ledger) : null;

  return payee.schedule.map((step, i) => {
    const { dueOn, shiftReason } = dueDate(taxYear, step);
    const amounts = allAmounts?.[i] ?? null;
    const paidByThen = totalOf(payments.filter(({ paidOn }) => paidOn <= dueOn));
    return {
      dueOn,
      shiftReason,
      taxYear,
      payee,
      quarter: step.quarter,
      withReturn: step.withReturn ?? false,
      periodEnded: today > periodEnd(taxYear, step.quarter),
      status: statusOf(amounts, paidByThen, dueOn, today),
      amounts,
      paidInYear: paid,
      smallBalance: step.withReturn ? null : smallBalance,
    };
  });
}

/** Only a period that ended before the year did needs a projection of its own. */
function outlooksOf(basis: Basis): Record<Quarter, Outlook> {
  const { taxYear, today } = basis.records;
  const asOf = (end: Day): Outlook => (today > end ? outlookAsOf(basis, end) : basis.outlook);
  return {
    1: asOf(periodEnd(taxYear, 1)),
    2: asOf(periodEnd(taxYear, 2)),
    3: asOf(periodEnd(taxYear, 3)),
    4: basis.outlook,
  };
}

/** A year's installments, government by government in date order. With nothing logged, it needs no `basis`. */
export function installmentsOf(records: YearRecords, basis?: Basis): Installment[] {
  if (!basis || totalsOver(records.months).entries === 0) {
    return payeesOf(records.profile, false).flatMap((payee) => installmentsTo(payee, records));
  }
  const outlooks = outlooksOf(basis);
  const seen = basis.household.filer.yearEnded ? [basis.outlook] : Object.values(outlooks);
  const owesLocalTax = seen.some(({ taxes }) => taxes.byGovernment.local.some(({ value }) => value > 0));
  return payeesOf(records.profile, owesLocalTax).flatMap((payee) =>
    installmentsTo(payee, records, { basis, outlooks }),
  );
}
