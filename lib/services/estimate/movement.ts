import { FIRST_TAX_YEAR } from "@/data/tables";

import type { Day } from "../calendar";
import { formatMoney } from "../money";
import type { Books } from "../records/books";
import { estimateYear } from "./estimate";

/** Says how a change moved one year's set-aside. */
export function describeMovement(before: Books, after: Books, taxYear: number, today: Day): string {
  if (taxYear < FIRST_TAX_YEAR) return `Years before ${FIRST_TAX_YEAR} are kept, but not estimated.`;
  const setAsideIn = (books: Books): number => estimateYear(books, taxYear, today).lines.setAside.result.value;
  const now = setAsideIn(after);
  const moved = now - setAsideIn(before);
  return moved === 0
    ? `Your ${taxYear} set-aside stays at ${formatMoney(now)}.`
    : `Your ${taxYear} set-aside went ${moved > 0 ? "up" : "down"} ${formatMoney(Math.abs(moved))}, to ${formatMoney(now)}.`;
}
