import { makeRecords } from "@/test-support/records";

import { booksOf } from "../books";
import { selectableYears, withActiveYear, withProfile, yearRecords } from "../years";

const profile = {
  state: "NY",
  locality: "Yonkers",
  filingStatus: "HOH",
  claimQbi: true,
  priorYearTax: 4000_00,
  priorYearAGI: 60_000_00,
};
const job = { pay: 2000, periods: 26, asOf: "2026-08-14", federal: 3000, payToDate: 30_000 };
const books = booksOf(
  makeRecords({
    profile,
    job,
    earnings: [
      ["2024-05-01", 1],
      ["2025-05-01", 1],
    ],
  }),
);

test("a new year keeps the place, status, switches and pay, but not withholding or last year's figures", () => {
  const setup = withActiveYear(books.setup, 2027);
  expect(setup.activeTaxYear).toBe(2027);
  expect(setup.profiles[1]).toMatchObject({ ...profile, taxYear: 2027, priorYearTax: null, priorYearAGI: null });
  expect(setup.w2Jobs[1]).toMatchObject({
    payPerPeriod: 2000_00,
    periodsPerYear: 26,
    asOf: "2027-01-01",
    payToDate: null,
    withheldToDate: { federal: 0 },
  });
  expect(new Set([...setup.profiles, ...setup.w2Jobs].map(({ id }) => id)).size).toBe(4);
});

test("a job that has ended is not carried into a new year", () => {
  const { setup } = makeRecords({ job: { ...job, hasEnded: true } });
  expect(withActiveYear(setup, 2027).w2Jobs).toEqual(setup.w2Jobs);
});

test("changing one year never rewrites another", () => {
  const setup = withProfile(withActiveYear(books.setup, 2027), 2027, { state: "TX", locality: null });
  expect(yearRecords({ ...books, setup }, 2026, "2027-01-06")).toEqual(yearRecords(books, 2026, "2027-01-06"));
});

test("a year with no profile borrows the nearest one", () => {
  const setup = withProfile(books.setup, 2029, { state: "TX", locality: null });
  const stateIn = (year) => yearRecords({ ...books, setup }, year, "2030-01-06").profile.state;
  expect([2025, 2027, 2028, 2030].map(stateIn)).toEqual(["NY", "NY", "TX", "TX"]);
});

test("years before the first table are not offered", () => {
  expect(selectableYears(books, "2027-01-06")).toEqual([2025, 2026, 2027]);
});
