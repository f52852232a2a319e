import { type Cents, toCents } from "../money";
import type { Calculation } from "./calculation";

/** A number that knows what it is, so that no number in an explanation comes from nowhere. */
export interface Figure {
  /** Cents for money and price, a fraction for percent. A price may hold part of a cent. */
  value: number;
  unit: "money" | "price" | "percent" | "count";
  /** A few words, shown beside the number in an equation: "net profit". */
  name: string;
  /** The one word that follows a count: "miles". */
  word?: string;
  /** A table figure that is not published for this year, so the last known one stands in. */
  carried?: boolean;
  /** The calculation that produced it, which a tap opens. */
  from?: Calculation;
}

export function money(value: Cents, name: string): Figure {
  return { value, unit: "money", name };
}

/** A table's amount, which is written in dollars. */
export function dollars(amount: number, name: string, carried = false): Figure {
  return { value: toCents(amount), unit: "money", name, carried };
}

/** `percent(15.3, …)` is 15.3%. */
export function percent(rate: number, name: string, carried = false): Figure {
  return { value: rate / 100, unit: "percent", name, carried };
}

export function price(cents: number, name: string, carried = false): Figure {
  return { value: cents, unit: "price", name, carried };
}

export function count(value: number, name: string, word?: string): Figure {
  return { value, unit: "count", name, word };
}

export function renamed(figure: Figure, name: string): Figure {
  return { ...figure, name };
}

export const smaller = (a: Figure, b: Figure): Figure => (b.value < a.value ? b : a);
export const larger = (a: Figure, b: Figure): Figure => (b.value > a.value ? b : a);
