import type { EntryKind } from "../records/entries";
import type { Operation } from "./arithmetic";
import type { Figure } from "./figure";
import type { Sentence } from "./sentence";

export interface Equation {
  operation: Operation;
  result: Figure;
}

/** Each rate applies from its own start up to the next bracket's. */
export interface Bracket {
  start: Figure;
  rate: Figure;
}

/** How far taxable income fills the brackets. */
export interface Gauge {
  brackets: readonly Bracket[];
  taxable: number;
  /** The part of `taxable` that would be there without gig profit. */
  fromWages: number;
}

export interface Step {
  text: Sentence;
  equation?: Equation;
  /** Starts a group of steps. */
  heading?: string;
  gauge?: Gauge;
}

/** A figure with the steps that led to it. Unless it is $0, the last equation among them ends in it. */
export interface Working {
  result: Figure;
  steps: readonly Step[];
}

export interface About {
  title: string;
  /** One sentence on what this is and why it applies to this user. */
  summary: Sentence;
  /** The form and line, or the state's rule, with the tax year. */
  source: string;
  /** Remarks shown after the result. */
  notes?: readonly Sentence[];
  /** The logged entries behind the result. */
  entries?: { kind: EntryKind; taxYear: number };
}

/** One evaluation's result and explanation. Every figure that the app explains is one of these. */
export interface Calculation extends About, Working {}

/** A figure that a calculation worked out, for use in another and linked back to it. */
export function citePart(from: Calculation, { value, unit, word }: Figure, name: string): Figure {
  return { value, unit, name, word, from };
}

/** The same for its result. */
export function cite(calculation: Calculation, name = calculation.result.name): Figure {
  return citePart(calculation, calculation.result, name);
}
