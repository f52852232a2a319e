// Two years are live early in each year, because the last payment for a year falls in the next one.
import { WITH_RETURN } from "@/data/payment-rules";
import { FIRST_TAX_YEAR } from "@/data/tables";

import { type Day, daysBetween, monthNumberOf, yearOf } from "../calendar";
import { cachedEstimate } from "../estimate/cached";
import type { Books } from "../records/books";
import { type YearRecords, yearRecords } from "../records/years";
import { asksForNothing, type Bill, billFor, currentBill } from "./bill";
import { deadlinesOf, isCovered } from "./deadlines";
import { dueDate } from "./due-dates";
import { type Installment, installmentsOf } from "./installments";
import { NOTICE_DAYS } from "./status";

/** Any year's installments. One with no entries, or from before the first table, has dates alone. */
export function installmentsIn(books: Books, taxYear: number, today: Day): Installment[] {
  const records = yearRecords(books, taxYear, today);
  return taxYear >= FIRST_TAX_YEAR && records.months.length > 0
    ? cachedEstimate(books, taxYear, today).installments
    : installmentsOf(records);
}

/** The user has logged nothing for the year, and has said that there was nothing to log. */
export const hadNoGigIncome = ({ months, profile }: YearRecords): boolean =>
  months.length === 0 && profile.earlierIncomeAnswered;

/** This year and, until its return is due, last year. Oldest first. */
function liveYears(books: Books, today: Day): [number, ...number[]] {
  const year = Math.max(yearOf(today), FIRST_TAX_YEAR);
  const last = year - 1;
  const isLastLive =
    last >= FIRST_TAX_YEAR &&
    today <= dueDate(last, WITH_RETURN).dueOn &&
    !hadNoGigIncome(yearRecords(books, last, today));
  return isLastLive ? [last, year] : [year];
}

const billIn = (books: Books, taxYear: number, today: Day): Bill | null =>
  currentBill(installmentsIn(books, taxYear, today), today);

/** Each live year's current bill, earliest first. Once this year is paid up, next year's first date follows. */
export function liveBills(books: Books, today: Day): Bill[] {
  const bills = liveYears(books, today).flatMap((year) => billIn(books, year, today) ?? []);
  const next = bills.length === 0 ? billIn(books, yearOf(today) + 1, today) : null;
  return next ? [next] : bills.sort((a, b) => a.deadline.dueOn.localeCompare(b.deadline.dueOn));
}

/** Close dates that ask for nothing and have nothing paid. The likeliest cause is entries that are out of date. */
function quietDates(books: Books, taxYear: number, today: Day): Bill[] {
  const installments = installmentsIn(books, taxYear, today);
  return deadlinesOf(installments)
    .filter(({ dueOn }) => dueOn >= today && daysBetween(today, dueOn) <= NOTICE_DAYS)
    .filter((deadline) => !isCovered(deadline))
    .map((deadline) => billFor(installments, deadline, today))
    .filter(asksForNothing);
}

/** For Home: any quiet date that is close, any year that is behind, and the nearest unpaid date of any live year. */
export function homeBills(books: Books, today: Day): Bill[] {
  const bills = liveBills(books, today);
  const next = bills.find(({ deadline }) => deadline.dueOn >= today)?.deadline.dueOn ?? today;
  return [
    ...liveYears(books, today).flatMap((year) => quietDates(books, year, today)),
    ...bills.filter(({ deadline, earlier }) => deadline.dueOn <= next || earlier > 0),
  ];
}

/** The year that Payments opens on: last year through January, and after that only while it is unpaid. */
export function yearInFocus(books: Books, today: Day): number {
  const [oldest, newest = oldest] = liveYears(books, today);
  return monthNumberOf(today) === 1 || billIn(books, oldest, today) ? oldest : newest;
}
