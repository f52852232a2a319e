import type { Day } from "../calendar";
import type { Books } from "../records/books";
import { type Estimate, estimateYear } from "./estimate";

let cache: { books: Books; today: Day; years: Map<number, Estimate> } | null = null;

/** `estimateYear`, worked out once for each year until the books or the day change. */
export function cachedEstimate(books: Books, taxYear: number, today: Day): Estimate {
  if (cache?.books.setup !== books.setup || cache.books.months !== books.months || cache.today !== today) {
    cache = { books, today, years: new Map() };
  }
  if (!cache.years.has(taxYear)) cache.years.set(taxYear, estimateYear(books, taxYear, today));
  return cache.years.get(taxYear)!;
}
