import { isOperation, type Term } from "./arithmetic";
import type { Step } from "./calculation";
import type { SentenceValue } from "./sentence";

function collect(names: string[], part: Term | SentenceValue): void {
  if (typeof part !== "object") return;
  if ("words" in part) {
    for (const value of part.values) collect(names, value);
  } else if (isOperation(part)) {
    collect(names, part.left);
    collect(names, part.right);
  } else if (part.carried && !names.includes(part.name)) {
    names.push(part.name);
  }
}

/** The names of the figures in these steps that are carried from another year. */
export function provisionalFigures(steps: readonly Step[]): string[] {
  const names: string[] = [];
  for (const { text, equation } of steps) {
    collect(names, text);
    if (equation) collect(names, equation.operation);
  }
  return names;
}
