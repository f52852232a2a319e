import { withProfile } from "@/lib/services/records/years";
import { makeBooks, monthly } from "@/test-support/payments";

import { homeBills, liveBills, yearInFocus } from "../live-years";

const billsOf = (books, today) => liveBills(books, today).map(({ deadline, total }) => [deadline.dueOn, total]);
const paidUp = makeBooks({ earnings: monthly(3000), payments: [["2026-04-01", 9000, 1]] });

test("someone who chose the new year is still led to January 15", () => {
  const books = makeBooks({ year: 2027 });
  expect(billsOf(books, "2027-01-06")[0]).toEqual(["2027-01-15", null]);
  expect(yearInFocus(books, "2027-01-06")).toBe(2026);
});

test("a year that had no gig income is passed over", () => {
  const books = makeBooks({ year: 2027 });
  books.setup = withProfile(books.setup, 2026, { earlierIncomeAnswered: true });
  expect(billsOf(books, "2027-01-06")).toEqual([["2027-04-15", null]]);
  expect(yearInFocus(books, "2027-01-06")).toBe(2027);
});

test("an unpaid year stays live until its return is due", () => {
  const books = makeBooks({ earnings: monthly(3000) });
  expect(billsOf(books, "2027-04-15")[0]).toEqual(["2027-01-15", 692_144]);
  expect(yearInFocus(books, "2027-03-01")).toBe(2026);
  expect(billsOf(books, "2027-04-16")).toEqual([["2027-06-15", null]]);
});

test("what is behind is asked for now, and joins the next payment only in the two weeks before it", () => {
  const books = makeBooks({ earnings: monthly(3000) });
  const [overdue] = liveBills(books, "2026-12-31");
  expect([overdue.deadline.dueOn, overdue.following.dueOn]).toEqual(["2026-09-15", "2027-01-15"]);
  expect(overdue.total + overdue.following.remaining).toBe(692_144);
  expect(billsOf(books, "2027-01-01")[0]).toEqual(["2027-01-15", 692_144]);
});

test("a paid year gives way to the next", () => {
  expect(billsOf(paidUp, "2026-12-20")).toEqual([["2027-04-15", null]]);
  expect(yearInFocus(paidUp, "2027-02-01")).toBe(2027);
});

test("someone who stopped logging still sees a date in its last 7 days, unless they paid toward it", () => {
  const datesOn = (today, paid) =>
    homeBills(makeBooks({ earnings: monthly(5000, 1, 5), payments: [["2026-04-01", paid, 1]] }), today).map(
      ({ deadline }) => deadline.dueOn,
    );
  expect(datesOn("2026-09-07", 6548.95)).toEqual(["2027-01-15"]);
  expect(datesOn("2026-09-08", 6548.95)).toEqual(["2026-09-15", "2027-01-15"]);
  expect(datesOn("2026-09-15", 6548.95)).toEqual(["2026-09-15", "2027-01-15"]);
  expect(datesOn("2026-09-15", 6600)).toEqual(["2027-01-15"]);
});
