import { federalDueDates } from "../due-dates";

// Seen in IRS forms and publications through 2027, except that the 2020 pandemic postponement is left out.
// Later years are model-computed and were matched against the DC calendar of the Python `holidays` package.
const FEDERAL = {
  2016: ["2016-04-18", "2016-06-15", "2016-09-15", "2017-01-17"],
  2017: ["2017-04-18", "2017-06-15", "2017-09-15", "2018-01-16"],
  2018: ["2018-04-17", "2018-06-15", "2018-09-17", "2019-01-15"],
  2019: ["2019-04-15", "2019-06-17", "2019-09-16", "2020-01-15"],
  2020: ["2020-04-15", "2020-06-15", "2020-09-15", "2021-01-15"],
  2021: ["2021-04-15", "2021-06-15", "2021-09-15", "2022-01-18"],
  2022: ["2022-04-18", "2022-06-15", "2022-09-15", "2023-01-17"],
  2023: ["2023-04-18", "2023-06-15", "2023-09-15", "2024-01-16"],
  2024: ["2024-04-15", "2024-06-17", "2024-09-16", "2025-01-15"],
  2025: ["2025-04-15", "2025-06-16", "2025-09-15", "2026-01-15"],
  2026: ["2026-04-15", "2026-06-15", "2026-09-15", "2027-01-15"],
  2027: ["2027-04-15", "2027-06-15", "2027-09-15", "2028-01-18"],
  2028: ["2028-04-18", "2028-06-15", "2028-09-15", "2029-01-16"],
  2029: ["2029-04-17", "2029-06-15", "2029-09-17", "2030-01-15"],
  2030: ["2030-04-15", "2030-06-17", "2030-09-16", "2031-01-15"],
  2031: ["2031-04-15", "2031-06-16", "2031-09-15", "2032-01-15"],
  2032: ["2032-04-15", "2032-06-15", "2032-09-15", "2033-01-18"],
  2033: ["2033-04-18", "2033-06-15", "2033-09-15", "2034-01-17"],
  2034: ["2034-04-18", "2034-06-15", "2034-09-15", "2035-01-16"],
  2035: ["2035-04-17", "2035-06-15", "2035-09-17", "2036-01-15"],
};

test.each(Object.entries(FEDERAL))("the federal dates for %s", (year, dates) => {
  expect(federalDueDates(Number(year)).map(({ dueOn }) => dueOn)).toEqual(dates);
});

test.each([
  [2026, 4, null],
  [2025, 2, "June 15 is a Sunday."],
  [2023, 4, "January 15 is Martin Luther King Jr. Day."],
  [2027, 4, "January 15 is a Saturday, and January 17 is Martin Luther King Jr. Day."],
  [2022, 1, "April 15 is the Emancipation Day holiday in Washington, DC."],
  [2028, 1, "April 15 is a Saturday, and April 17 is the Emancipation Day holiday in Washington, DC."],
  [2029, 1, "April 15 is a Sunday, and April 16 is the Emancipation Day holiday in Washington, DC."],
])("payment %i/%i says why it moved", (year, quarter, reason) => {
  expect(federalDueDates(year)[quarter - 1].shiftReason).toBe(reason);
});
