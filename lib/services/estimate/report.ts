import { installmentsJson, type InstallmentsJson } from "../payments/report";
import type { Books } from "../records/books";
import { DEFAULT_REMINDERS } from "../records/defaults";
import { planReminders, type Reminder } from "../reminders/plan";
import { plainCalculation, type PlainCalculation } from "../steps/plain";
import { type Estimate, LINE_IDS, type LineId } from "./estimate";

export interface YearJson extends InstallmentsJson {
  taxYear: number;
  lines: Record<LineId, PlainCalculation>;
}

export interface EstimateJson extends YearJson {
  /** What the app would schedule this morning with the default settings, for every year. */
  reminders: Reminder[];
}

export function yearJson({ records, lines, installments }: Estimate): YearJson {
  const plainLines = Object.fromEntries(LINE_IDS.map((id) => [id, plainCalculation(lines[id])]));
  return { taxYear: records.taxYear, lines: plainLines as YearJson["lines"], ...installmentsJson(installments) };
}

export function estimateJson(estimate: Estimate, books: Books): EstimateJson {
  const withDefaults = { ...books, setup: { ...books.setup, reminders: DEFAULT_REMINDERS } };
  return { ...yearJson(estimate), reminders: planReminders(withDefaults, estimate.records.today) };
}
