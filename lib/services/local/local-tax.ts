import type { GigIncome } from "../income-tax/filer";
import type { Government } from "../records/setup";
import type { StateReturn } from "../state/state-return";
import type { About, Calculation } from "../steps/calculation";
import type { Figure } from "../steps/figure";
import type { Sentence } from "../steps/sentence";
import type { Worksheet } from "../steps/worksheet";

export type Collector = Exclude<Government, "federal">;

export interface LocalPart {
  collector: Collector;
  amount: Figure;
}

/** A local tax's amount, and how much of it goes to a city's own office while the state collects the rest. */
export interface LocalAmount {
  tax: Figure;
  paidToCity?: Figure;
}

interface Described {
  about: About;
  collector: Collector;
  /** The tax on wages alone, where the tables give it. */
  onWages?: Calculation;
}

/** One filer's local tax, by what it is worked out from. Its work is done only when there is a profit. */
export type LocalTax = Described &
  (
    | { base: "profit"; work(sheet: Worksheet, gig: GigIncome): LocalAmount }
    | { base: "stateReturn"; work(sheet: Worksheet, withGig: StateReturn): LocalAmount }
    | { base: "none"; why: readonly Sentence[] }
  );
