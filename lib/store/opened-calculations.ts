import type { Calculation } from "@/lib/services/steps/calculation";

import { useCurrent } from "./current";

// A route can carry only text, so a calculation that is opened on its own screen waits here under a key.
const opened = new Map<string, Calculation>();
let lastKey = 0;

// Each was worked out from the data of its moment, so none may outlive a change.
useCurrent.subscribe((now, before) => now.estimate !== before.estimate && opened.clear());

export function holdCalculation(calculation: Calculation): string {
  const key = `${++lastKey}`;
  opened.set(key, calculation);
  return key;
}

export function heldCalculation(key: string): Calculation | undefined {
  return opened.get(key);
}
