import type { Entry } from "./entries";
import type { Setup } from "./setup";
import { type MonthSummary, summarize } from "./summary";

/** Everything the user has recorded: what a backup holds. */
export interface Records {
  setup: Setup;
  entries: Entry[];
}

/** The records with entries reduced to monthly summaries: what the engine and most screens work from. */
export interface Books {
  setup: Setup;
  /** In date order. */
  months: MonthSummary[];
}

export function booksOf({ setup, entries }: Records): Books {
  return { setup, months: summarize(entries) };
}
