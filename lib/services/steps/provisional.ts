import type { Step } from "./calculation";
import { figuresIn } from "./figures-in";

/** The names of the figures in these steps that are carried from another year. */
export function provisionalFigures(steps: readonly Step[]): string[] {
  const names: string[] = [];
  for (const { carried, name } of figuresIn(steps)) if (carried && !names.includes(name)) names.push(name);
  return names;
}

export function provisionalRemark(names: readonly string[]): string {
  return `This step uses the last known ${names.length === 1 ? names[0] : "figures"}. This year's may differ.`;
}
