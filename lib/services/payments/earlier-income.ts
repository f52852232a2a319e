import { type Month, monthName, monthNumberOf } from "../calendar";
import type { YearRecords } from "../records/years";
import type { Calculation } from "../steps/calculation";
import { say, type Sentence } from "../steps/sentence";

/** The month in which logging began, while it is still open whether there was gig income before it. */
export function unexplainedStart({ months, profile }: YearRecords): Month | null {
  const first = months.find(({ totals }) => totals.entries > 0)?.month;
  return first && monthNumberOf(first) > 1 && !profile.earlierIncomeAnswered ? first : null;
}

export function earlierIncomeNote(records: YearRecords): Sentence | null {
  const start = unexplainedStart(records);
  return start === null
    ? null
    : say`Did you have gig income in ${records.taxYear} before ${monthName(start)}? This assumes that you did not. If you did, add it as monthly totals.`;
}

/** Starting to log is not starting to earn, so an amount carries the question until it is answered. */
export function withEarlierIncomeNote(records: YearRecords, calculation: Calculation): Calculation {
  const note = earlierIncomeNote(records);
  return note ? { ...calculation, notes: [...(calculation.notes ?? []), note] } : calculation;
}
