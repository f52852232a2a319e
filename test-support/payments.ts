import { toDollars } from "@/lib/services/money";
import { booksOf } from "@/lib/services/records/books";

import { makeRecords } from "./records";

/** The same pay on the 15th of each month, from month `first` through `last`. */
export function monthly(pay, first = 1, last = 12, year = 2026) {
  return Array.from({ length: last - first + 1 }, (_, i) => [`${year}-${`${first + i}`.padStart(2, "0")}-15`, pay]);
}

/** `makeRecords` as books, with any reminder settings changed. */
export function makeBooks({ reminders, ...description } = {}) {
  const books = booksOf(makeRecords(description));
  return { ...books, setup: { ...books.setup, reminders: { ...books.setup.reminders, ...reminders } } };
}

/** One government's installments as columns, with money in dollars. */
export function columnsOf({ installments }, government = "federal") {
  const own = installments.filter(({ payee }) => payee.government === government);
  const dollars = (name) => own.map(({ amounts }) => amounts && toDollars(amounts[name].result.value));
  return {
    dueOn: own.map(({ dueOn }) => dueOn),
    status: own.map(({ status }) => status),
    required: dollars("required"),
    remaining: dollars("remaining"),
  };
}
