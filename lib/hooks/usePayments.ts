import { useMemo } from "react";

import { formatDay } from "@/lib/services/calendar";
import { formatMoney } from "@/lib/services/money";
import type { Bill } from "@/lib/services/payments/bill";
import { liveBills } from "@/lib/services/payments/live-years";
import { type Payment, upsert } from "@/lib/services/records/setup";
import { confirm } from "@/lib/store/feedback";

import { useSnapshot, useToday } from "./useCurrent";
import { useReportedCommit } from "./useReportedCommit";

/** What is to be paid next in each live year, earliest first. */
export function useLiveBills(): Bill[] {
  const books = useSnapshot();
  const today = useToday();
  return useMemo(() => liveBills(books, today), [books, today]);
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
