import { installmentsJson, type InstallmentsJson, installmentsText } from "../payments/report";
import type { Books } from "../records/books";
import { DEFAULT_REMINDERS } from "../records/defaults";
import { planReminders, type Reminder } from "../reminders/plan";
import { calculationText, plainCalculation, type PlainCalculation } from "../steps/plain";
import { type Estimate, LINE_IDS, type LineId } from "./estimate";

export interface EstimateJson extends InstallmentsJson {
  taxYear: number;
  lines: Record<LineId, PlainCalculation>;
  /** What the app would schedule this morning with the default settings, for every year. */
  reminders: Reminder[];
}

export function estimateJson({ records, lines, installments }: Estimate, books: Books): EstimateJson {
  const plainLines = Object.fromEntries(LINE_IDS.map((id) => [id, plainCalculation(lines[id])]));
  const withDefaults = { ...books, setup: { ...books.setup, reminders: DEFAULT_REMINDERS } };
  return {
    taxYear: records.taxYear,
    lines: plainLines as EstimateJson["lines"],
    ...installmentsJson(installments),
    reminders: planReminders(withDefaults, `${records.today}T00:00`),
  };
}

export function estimateText({ lines, installments }: Estimate): string {
  return [...LINE_IDS.map((id) => calculationText(lines[id])), installmentsText(installments)].join("\n\n");
}
