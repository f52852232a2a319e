import type { Calculation } from "./calculation";
import { tokensOf } from "./print";

/** The calculations, then all those that a reader can reach from them by tapping figures. */
export function reachableFrom(calculations: readonly Calculation[]): Calculation[] {
  // A calculation may be extended with more figures, so its steps are what identify it.
  const found = new Map(calculations.map((calculation) => [calculation.steps, calculation]));
  for (const steps of found.keys()) {
    for (const token of steps.flatMap(({ equation }) => (equation ? tokensOf(equation) : []))) {
      if (typeof token !== "string" && token.from && !found.has(token.from.steps))
        found.set(token.from.steps, token.from);
    }
  }
  return [...found.values()];
}
