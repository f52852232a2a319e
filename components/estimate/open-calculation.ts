import { router } from "expo-router";

import { lineOf } from "@/lib/services/estimate/line-notes";
import type { Calculation } from "@/lib/services/steps/calculation";
import { useCurrent } from "@/lib/store/current";
import { holdCalculation } from "@/lib/store/opened-calculations";

/** Shows a calculation on its own screen. A line of the estimate is opened by name, so it follows later changes. */
export function openCalculation(calculation: Calculation): void {
  const line = lineOf(useCurrent.getState().estimate!, calculation);
  router.push({ pathname: "/calculation", params: line ? { line } : { held: holdCalculation(calculation) } });
}
