// No estimated payments are required on a small balance: 26 U.S.C. 6654(e)(1) and the states' like rules.
import { type Cents, toCents } from "../money";
import type { Ledger } from "./amounts";

export interface SmallBalance {
  balance: Cents;
  limit: Cents;
}

/** The test is on the whole return, so a shortfall at the job counts. Payments already made do not. */
export function smallBalanceOf({ basis, payee, latest }: Ledger): SmallBalance | null {
  const { threshold, government } = payee;
  if (!threshold) return null;
  const { taxYear, profile } = basis.records;
  const limit = toCents(threshold.byYear?.[taxYear] ?? threshold.byStatus?.[profile.filingStatus] ?? threshold.dollars);
  const balance = latest.result.value + basis.household.excess[government].shortfall.value;
  return balance < limit ? { balance, limit } : null;
}
