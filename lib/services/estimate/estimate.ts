import type { Day } from "../calendar";
import { catchUpLine } from "../payments/catch-up";
import { withEarlierIncomeNote } from "../payments/earlier-income";
import { type Installment, installmentsOf } from "../payments/installments";
import type { Books } from "../records/books";
import { yearRecords } from "../records/years";
import { type Calculation, cite } from "../steps/calculation";
import { w2Offset } from "../w2/offset";
import { type Basis, basisOf } from "./basis";
import { paymentsMade } from "./payments-made";
import { projectedTaxLine, savingsRateLine } from "./projected-tax";
import { type Credits, setAsideLine } from "./set-aside";
import { yoursToSpendLine } from "./yours-to-spend";

export const LINE_IDS = [
  "gross",
  "expenses",
  "mileage",
  "netProfit",
  "seTax",
  "additionalMedicare",
  "federal",
  "state",
  "local",
  "w2Offset",
  "payments",
  "setAside",
  "yoursToSpend",
  "projectedTax",
  "catchUp",
] as const;

export type LineId = (typeof LINE_IDS)[number];

export interface Estimate extends Basis {
  lines: Record<LineId, Calculation> & Credits;
  savingsRate: Calculation;
  installments: Installment[];
}

/** One tax year's estimate as of `today`. The books must hold a profile, and the year must be 2025 or later. */
export function estimateYear(books: Books, taxYear: number, today: Day): Estimate {
  const basis = basisOf(yearRecords(books, taxYear, today));
  const { records, household, profit, taxes } = basis;
  const { gross, expenses, mileage, netProfit } = profit;
  const { seTax, additionalMedicare, federal, state, local } = taxes;

  const credits = { w2Offset: w2Offset(records, household.excess), payments: paymentsMade(records) };
  const setAside = withEarlierIncomeNote(records, setAsideLine(records, taxes, credits));
  const projectedTax = withEarlierIncomeNote(records, projectedTaxLine(basis));
  const installments = installmentsOf(records, basis);
  const yoursToSpend = yoursToSpendLine(taxYear, {
    profit: cite(netProfit),
    payments: cite(credits.payments),
    setAside: cite(setAside),
    installments,
  });

  return {
    ...basis,
    lines: {
      gross,
      expenses,
      mileage,
      netProfit,
      seTax,
      additionalMedicare,
      federal,
      state,
      local,
      ...credits,
      setAside,
      yoursToSpend: withEarlierIncomeNote(records, yoursToSpend),
      projectedTax,
      catchUp: catchUpLine(records, installments),
    },
    savingsRate: savingsRateLine(basis, projectedTax),
    installments,
  };
}
