import Papa from "papaparse";

import { type Cents, toDollars } from "../money";
import type { Records } from "../records/books";
import type { Entry } from "../records/entries";
import { eachSlice, type Sliced } from "../slices";

const COLUMNS = [
  "Date",
  "Type",
  "Monthly total",
  "Platform",
  "Pay",
  "Tips",
  "Hours",
  "Category",
  "Expense",
  "Miles",
  "Purpose",
  "From",
  "To",
  "Note",
] as const;

type Row = Partial<Record<(typeof COLUMNS)[number], string | number | null>>;

/** A spreadsheet runs these as formulas. Papa's own pattern misses text that has a line break in it. */
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

const NEWLINE = "\r\n";

const dollars = (cents: Cents): string => toDollars(cents).toFixed(2);

function ownCells(entry: Entry, categories: Map<string, string>): Row {
  switch (entry.kind) {
    case "earning": {
      const { amount, tips, hours, note } = entry;
      return { Type: "Earning", Pay: dollars(amount), Tips: dollars(tips), Hours: hours || null, Note: note };
    }
    case "expense": {
      const { categoryId, amount, note } = entry;
      return { Type: "Expense", Category: categories.get(categoryId), Expense: dollars(amount), Note: note };
    }
    case "trip": {
      const { miles, purpose, startLocation, endLocation } = entry;
      return { Type: "Trip", Miles: miles, Purpose: purpose, From: startLocation, To: endLocation };
    }
  }
}

const namesById = (named: readonly { id: string; name: string }[]): Map<string, string> =>
  new Map(named.map(({ id, name }) => [id, name]));

/** One row for each entry. It starts with a byte-order mark, without which Excel garbles accents. */
export function* entriesCsv({ setup, entries }: Records): Sliced<string> {
  const platforms = namesById(setup.platforms);
  const categories = namesById(setup.categories);
  const rowOf = (entry: Entry): Row => ({
    Date: entry.date,
    "Monthly total": entry.isMonthlyTotal ? "Yes" : null,
    Platform: entry.platformId && platforms.get(entry.platformId),
    ...ownCells(entry, categories),
  });

  const parts = [Papa.unparse([COLUMNS])];
  const options = { columns: [...COLUMNS], header: false, newline: NEWLINE, escapeFormulae: FORMULA };
  yield* eachSlice(entries, (slice) => parts.push(Papa.unparse(slice.map(rowOf), options)));
  return Papa.BYTE_ORDER_MARK + parts.join(NEWLINE) + NEWLINE;
}
