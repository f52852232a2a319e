import { toDollars } from "../money";
import type { Calculation, Step } from "./calculation";
import { printEquation, printFigure, printSentence } from "./print";
import { provisionalFigures, provisionalRemark } from "./provisional";

export interface PlainStep {
  heading?: string;
  text: string;
  equation?: string;
  /** The names of the step's figures that are carried from another year. */
  provisional?: string[];
}

/** A calculation as strings and dollars, for JSON. */
export interface PlainCalculation {
  title: string;
  amount: number;
  summary: string;
  steps: PlainStep[];
  notes: string[];
  source: string;
}

function plainStep(step: Step): PlainStep {
  const provisional = provisionalFigures([step]);
  return {
    heading: step.heading,
    text: printSentence(step.text),
    equation: step.equation && printEquation(step.equation),
    provisional: provisional.length > 0 ? provisional : undefined,
  };
}

export function plainCalculation({ title, result, summary, steps, notes = [], source }: Calculation): PlainCalculation {
  return {
    title,
    amount: result.unit === "money" ? toDollars(result.value) : result.value,
    summary: printSentence(summary),
    steps: steps.map(plainStep),
    notes: notes.map(printSentence),
    source,
  };
}

export function calculationText(calculation: Calculation): string {
  const { title, summary, steps, notes, source } = plainCalculation(calculation);
  const stepLines = steps.flatMap(({ heading, text, equation, provisional }, i) => [
    heading && `  ${heading}:`,
    `  ${i + 1}. ${text}`,
    equation && `     ${equation}`,
    provisional && `     Provisional. ${provisionalRemark(provisional)}`,
  ]);
  return [`${title}: ${printFigure(calculation.result)}`, summary, ...stepLines, ...notes, `Source: ${source}`]
    .filter((line) => line !== undefined)
    .join("\n");
}
