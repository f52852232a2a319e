import { roundHalfUp } from "../money";
import { isOperation, type Term } from "./arithmetic";
import type { About, Calculation, Gauge, Step, Working } from "./calculation";
import { type Figure, money } from "./figure";
import type { Sentence } from "./sentence";

/**
 * Does a calculation's arithmetic and records each piece as a step. A rule gets its numbers only from here,
 * so its amount and its explanation cannot disagree.
 *
 *     const earnings = sheet.work("taxed earnings", say`Only ${share} of profit counts.`, times(profit, share));
 */
export class Worksheet {
  private readonly steps: Step[] = [];
  private nextHeading: string | undefined;

  /**
   * Works out an amount, rounded half up to the cent. A term that is a single figure needs no arithmetic,
   * so it is returned as it is and no step is added.
   */
  work(name: string, text: Sentence, term: Term, gauge?: Gauge): Figure {
    return this.record(text, term, money(roundHalfUp(term.value), name), gauge);
  }

  /** Works out a percentage, rounded to two decimals. */
  workPercent(name: string, text: Sentence, term: Term): Figure {
    return this.record(text, term, { value: roundHalfUp(term.value * 1e4) / 1e4, unit: "percent", name });
  }

  /** Works out a plain number, rounded to `decimals`. */
  workCount(name: string, text: Sentence, term: Term, decimals = 0, word?: string): Figure {
    const scale = 10 ** decimals;
    return this.record(text, term, { value: roundHalfUp(term.value * scale) / scale, unit: "count", name, word });
  }

  /** Like `work`, but a result of $0 or less is $0, and the step is `whenNone`. */
  workOrZero(name: string, text: Sentence, term: Term, whenNone: Sentence): Figure {
    return term.value > 0 ? this.work(name, text, term) : this.zero(name, whenNone);
  }

  /** Adds a step in words alone. */
  tell(text: Sentence): void {
    this.add({ text });
  }

  /** Says why an amount is $0. */
  zero(name: string, reason: Sentence): Figure {
    this.tell(reason);
    return money(0, name);
  }

  /** Puts a heading over the next step. */
  section(heading: string): void {
    this.nextHeading = heading;
  }

  /** Takes in steps that were worked on another sheet. */
  include({ steps, result }: Working): Figure {
    for (const step of steps) this.add(step);
    return result;
  }

  working(result: Figure): Working {
    return { result, steps: this.steps };
  }

  /** `name` is what other calculations call the result when they cite it. */
  finish({ value, unit, word }: Figure, name: string, about: About): Calculation {
    const { title, summary, source, notes, entries } = about;
    return { title, summary, source, notes, entries, result: { value, unit, word, name }, steps: this.steps };
  }

  private record(text: Sentence, term: Term, result: Figure, gauge?: Gauge): Figure {
    if (!isOperation(term)) return term;
    this.add({ text, equation: { operation: term, result }, gauge });
    return result;
  }

  private add(step: Step): void {
    const heading = this.nextHeading;
    this.steps.push(heading === undefined ? step : Object.assign({}, step, { heading }));
    this.nextHeading = undefined;
  }
}
