import type { Term } from "./arithmetic";
import type { Step } from "./calculation";
import type { Figure } from "./figure";
import type { SentenceValue } from "./sentence";

function collect(figures: Figure[], part: Term | SentenceValue): void {
  if (typeof part !== "object") return;
  if ("unit" in part) {
    figures.push(part);
  } else if ("words" in part) {
    for (const value of part.values) collect(figures, value);
  } else {
    collect(figures, part.left);
    collect(figures, part.right);
  }
}

/** Every figure that the steps use, in their sentences and their arithmetic. */
export function figuresIn(steps: readonly Partial<Step>[]): Figure[] {
  const figures: Figure[] = [];
  for (const { text, equation } of steps) {
    if (text) collect(figures, text);
    if (equation) collect(figures, equation.operation);
  }
  return figures;
}
