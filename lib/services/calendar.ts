/** A calendar day as `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;

/** A calendar month as `YYYY-MM`. */
export type Month = string;

const MS_PER_DAY = 86_400_000;

const MONTH_NAMES = [
  "January",
  "February",
  "March",
  "April",
  "May",
  "June",
  "July",
  "August",
  "September",
  "October",
  "November",
  "December",
];

const WEEKDAY_NAMES = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"];

const pad = (part: number): string => (part < 10 ? `0${part}` : `${part}`);

/** `month` runs from 1 to 12. */
export function makeDay(year: number, month: number, dayOfMonth: number): Day {
  return `${year}-${pad(month)}-${pad(dayOfMonth)}`;
}

export const yearOf = (day: Day | Month): number => Number(day.slice(0, 4));
export const monthNumberOf = (day: Day | Month): number => Number(day.slice(5, 7));
export const dayOfMonth = (day: Day): number => Number(day.slice(8));
export const monthOf = (day: Day): Month => day.slice(0, 7);
export const firstDayOfYear = (year: number): Day => `${year}-01-01`;
export const lastDayOfYear = (year: number): Day => `${year}-12-31`;

// A date-only string is parsed as UTC, so the arithmetic below ignores the phone's zone and daylight saving.

export function addDays(day: Day, count: number): Day {
  return new Date(Date.parse(day) + count * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Positive when `to` is later than `from`. */
export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}

/** January 1 is day 1. */
export function dayOfYear(day: Day): number {
  return daysBetween(firstDayOfYear(yearOf(day)), day) + 1;
}

export function lastDayOfMonth(month: Month): Day {
  return `${month}-${new Date(Date.UTC(yearOf(month), monthNumberOf(month), 0)).getUTCDate()}`;
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay();
}

/** The day on which an instant falls in the device's time zone. */
export function localDayOf(instant: Date): Day {
  return makeDay(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

export const monthName = (day: Day | Month): string => MONTH_NAMES[monthNumberOf(day) - 1]!;
export const weekdayName = (day: Day): string => WEEKDAY_NAMES[weekdayOf(day)]!;

/** `January 15` */
export const formatMonthDay = (day: Day): string => `${monthName(day)} ${dayOfMonth(day)}`;

/** `January 15, 2027` */
export const formatDay = (day: Day): string => `${formatMonthDay(day)}, ${yearOf(day)}`;
