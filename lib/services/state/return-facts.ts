import type { PerStatus } from "@/data/schema/parts";
import type { DeductionRule, StateRules } from "@/data/schema/state";

import type { FederalReturn } from "../federal/federal-return";
import { type Filer, FILER_PHRASES } from "../income-tax/filer";
import type { TableFigures } from "../income-tax/table-figures";
import type { Term } from "../steps/arithmetic";
import type { Working } from "../steps/calculation";
import type { Figure } from "../steps/figure";
import type { Sentence } from "../steps/sentence";

/** What a state's rules know once the return's income has been found. */
export interface ReturnFacts {
  filer: Filer;
  federal: FederalReturn;
  rules: StateRules;
  /** The state's name, for sentences. */
  state: string;
  /** Whose return this is, for sentences. */
  whose: "your" | "your spouse's";
  /** This is one spouse's half of a joint return. */
  spousesApart?: boolean;
  /** The state's measure of income, which its phase-outs and limits test. */
  income: Figure;
  incomeWord: "AGI" | "income";
  /** The gig worker's own part of that income. The rest is the spouse's wages. */
  ownIncome: Term;
}

/** The facts once deductions are taken. */
export interface TaxableFacts extends ReturnFacts {
  taxableIncome: Figure;
  /** The amounts allowed, even where income ran out first. */
  deducted: { kind: DeductionRule["kind"]; amount: Figure }[];
}

/** An amount to deduct, with any steps that work it out, and the sentence that goes with taking it off. */
export interface Deduction extends Working {
  why: Sentence;
}

/** Completes "the amount for …". */
export function filerPhrase({ filer, spousesApart }: ReturnFacts, status = filer.profile.filingStatus): string {
  return spousesApart ? "each spouse" : FILER_PHRASES[status];
}

/** A figure from the federal return, which a tap opens. */
export function fromFederal({ federal }: ReturnFacts, figure: Figure): Figure {
  return { ...figure, from: federal };
}

/** A table's amount, where "federal" stands for the federal standard deduction. */
export function amountOf(
  { federal }: ReturnFacts,
  figures: TableFigures,
  amount: PerStatus<number> | "federal",
  name: string,
): Figure {
  return amount === "federal" ? { ...federal.standardDeduction, name } : figures.dollars(amount, name);
}
