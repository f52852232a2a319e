import { calculationText, plainCalculation, type PlainCalculation } from "../steps/plain";
import { type Estimate, LINE_IDS, type LineId } from "./estimate";

export interface EstimateJson {
  taxYear: number;
  lines: Record<LineId, PlainCalculation>;
}

export function estimateJson({ records, lines }: Estimate): EstimateJson {
  const plainLines = Object.fromEntries(LINE_IDS.map((id) => [id, plainCalculation(lines[id])]));
  return { taxYear: records.taxYear, lines: plainLines as EstimateJson["lines"] };
}

export function estimateText({ lines }: Estimate): string {
  return LINE_IDS.map((id) => calculationText(lines[id])).join("\n\n");
}
