import type { TaxTable } from "./schema/table";
import { readYearFile, yearFileNames } from "./year-files";

export const TABLE_YEARS: readonly number[] = yearFileNames.flatMap((name) => /\d{4}/.exec(name) ?? []).map(Number);
export const FIRST_TAX_YEAR = Math.min(...TABLE_YEARS);
export const NEWEST_TAX_YEAR = Math.max(...TABLE_YEARS);

const loaded = new Map<number, TaxTable>();

/** A later year with no table gets the newest one. Its `year` then differs, and all of its figures count as carried. */
export function tableFor(taxYear: number): TaxTable {
  if (taxYear < FIRST_TAX_YEAR) throw new RangeError(`Tax years before ${FIRST_TAX_YEAR} are not estimated.`);
  const year = Math.min(taxYear, NEWEST_TAX_YEAR);
  if (!loaded.has(year)) loaded.set(year, readYearFile(year) as TaxTable);
  return loaded.get(year)!;
}
