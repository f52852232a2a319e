import { router, useLocalSearchParams } from "expo-router";

import { useSnapshot, useToday } from "@/lib/hooks/useCurrent";
import { type Day, yearOf } from "@/lib/services/calendar";
import type { Deadline } from "@/lib/services/payments/deadlines";
import { selectableYears } from "@/lib/services/records/years";

export const openDeadline = ({ taxYear, dueOn }: Deadline): void =>
  router.push({ pathname: "/payment-due", params: { year: taxYear, date: dueOn } });

export const openRecordPayment = (year: number, date?: Day): void =>
  router.push({ pathname: "/record-payment", params: { year, ...(date && { date }) } });

export const openTotals = (year: number): void => router.push({ pathname: "/monthly-totals", params: { year } });

/** The tax year that the screen's link names or, when that is no year that the app can show, the active one. */
export function useLinkedYear(): number {
  const books = useSnapshot();
  const today = useToday();
  const year = Number(useLocalSearchParams<{ year?: string }>().year);
  return [...selectableYears(books, today), yearOf(today) + 1].includes(year) ? year : books.setup.activeTaxYear;
}
