import { addDays, dayOfYear, daysBetween, formatDay, lastDayOfMonth, localDayOf, weekdayName } from "../calendar";

test("days are counted across daylight saving, leap days and new years", () => {
  expect(addDays("2027-03-13", 2)).toBe("2027-03-15");
  expect(addDays("2027-01-03", -7)).toBe("2026-12-27");
  expect(daysBetween("2028-02-28", "2028-03-01")).toBe(2);
  expect(["2027-01-01", "2027-12-31", "2028-12-31"].map(dayOfYear)).toEqual([1, 365, 366]);
  expect(["2027-02", "2028-02", "2027-12"].map(lastDayOfMonth)).toEqual(["2027-02-28", "2028-02-29", "2027-12-31"]);
});

test("an instant belongs to its local day", () => {
  expect(localDayOf(new Date(2026, 11, 31, 23, 59))).toBe("2026-12-31");
  expect(localDayOf(new Date(2027, 0, 1, 0, 0))).toBe("2027-01-01");
});

test("a day reads in words", () => {
  expect(`${weekdayName("2027-01-15")}, ${formatDay("2027-01-15")}`).toBe("Friday, January 15, 2027");
});
