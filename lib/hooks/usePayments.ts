import { useMemo } from "react";

import { formatDay } from "@/lib/services/calendar";
import { formatMoney } from "@/lib/services/money";
import type { Bill } from "@/lib/services/payments/bill";
import { homeBills } from "@/lib/services/payments/live-years";
import { type Payment, upsert } from "@/lib/services/records/setup";
import { confirm } from "@/lib/store/feedback";

import { useSnapshot, useToday } from "./useCurrent";
import { useReportedCommit } from "./useReportedCommit";

export function useHomeBills(): Bill[] {
  const books = useSnapshot();
  const today = useToday();
  return useMemo(() => homeBills(books, today), [books, today]);
}

export function useSavePayment(): (payment: Payment) => Promise<void> {
  const commit = useReportedCommit();
  return (payment) =>
    commit(
      { setup: (setup) => ({ ...setup, payments: upsert(setup.payments, payment) }) },
      "Payment saved",
      payment.taxYear,
    );
}

/** Returns the function that asks, then deletes. It resolves to whether the payment is gone. */
export function useDeletePayment(): (payment: Payment) => Promise<boolean> {
  const commit = useReportedCommit();
  return async ({ id, amount, paidOn, taxYear }) => {
    const isSure = await confirm({
      title: "Delete this payment?",
      message: `${formatMoney(amount)}, paid ${formatDay(paidOn)}. This removes only your record of it.`,
      action: "Delete",
      destructive: true,
    });
    if (!isSure) return false;
    await commit(
      { setup: (setup) => ({ ...setup, payments: setup.payments.filter((payment) => payment.id !== id) }) },
      "Payment deleted",
      taxYear,
    );
    return true;
  };
}
