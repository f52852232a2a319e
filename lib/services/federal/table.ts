import type { FederalFigure } from "@/data/schema/federal";

import type { Filer } from "../income-tax/filer";

/** Whether a federal figure is last known rather than published for this tax year. */
export function isCarried({ table, taxYear }: Pick<Filer, "table" | "taxYear">, figure: FederalFigure): boolean {
  return table.year !== taxYear || table.federal.carried.includes(figure);
}
