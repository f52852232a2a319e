import type { Calculation } from "./calculation";
import { figuresIn } from "./figures-in";

/** The calculations, then all those that a reader can reach from them by tapping figures. */
export function reachableFrom(calculations: readonly Calculation[]): Calculation[] {
  // A calculation may be extended with more figures, so its steps are what identify it.
  const found = new Map(calculations.map((calculation) => [calculation.steps, calculation]));
  for (const steps of found.keys()) {
    for (const { from } of figuresIn(steps)) if (from && !found.has(from.steps)) found.set(from.steps, from);
  }
  return [...found.values()];
}
