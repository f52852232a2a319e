import type { Equation } from "./calculation";
import { printFigure, type Sign, tokensOf } from "./print";

const SPOKEN_SIGNS: Record<Sign, string> = {
  "+": "plus",
  "−": "minus",
  "×": "times",
  "÷": "divided by",
  "(": "open parenthesis",
  ")": "close parenthesis",
  "=": "equals",
};

/** For screen readers: `net profit $1,000.00, times, share that counts 92.35%, equals, net earnings $923.50`. */
export function speakEquation(equation: Equation): string {
  return tokensOf(equation)
    .map((token) =>
      typeof token === "string" ? SPOKEN_SIGNS[token] : `${token.name} ${printFigure(token).replace("−", "negative ")}`,
    )
    .join(", ");
}
