import { useLocalSearchParams } from "expo-router";

import { yearOf } from "@/lib/services/calendar";
import { selectableYears } from "@/lib/services/records/years";

import { useSnapshot, useToday } from "./useCurrent";

/** The tax year that the screen's link names or, when that is no year that the app can show, the active one. */
export function useLinkedYear(): number {
  const books = useSnapshot();
  const today = useToday();
  const year = Number(useLocalSearchParams<{ year?: string }>().year);
  return [...selectableYears(books, today), yearOf(today) + 1].includes(year) ? year : books.setup.activeTaxYear;
}
