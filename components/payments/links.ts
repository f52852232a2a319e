import { router } from "expo-router";

import type { Day } from "@/lib/services/calendar";
import type { Deadline } from "@/lib/services/payments/deadlines";

export const openDeadline = ({ taxYear, dueOn }: Deadline): void =>
  router.push({ pathname: "/payment-due", params: { year: taxYear, date: dueOn } });

export const openRecordPayment = (year: number, date?: Day): void =>
  router.push({ pathname: "/record-payment", params: { year, ...(date && { date }) } });

export const openTotals = (year: number): void => router.push({ pathname: "/monthly-totals", params: { year } });
