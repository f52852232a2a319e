import type { Cents } from "../money";
import type { Gauge } from "./calculation";

export interface GaugeBand {
  rate: number;
  start: Cents;
  /** Null for the top bracket. */
  end: Cents | null;
  fromWages: Cents;
  fromGig: Cents;
}

/** The brackets that income reaches, and the next one up. */
export function gaugeBands({ brackets, taxable, fromWages }: Gauge): GaugeBand[] {
  const reached = brackets.filter(({ start }) => start.value < taxable).length;
  return brackets.slice(0, reached + 1).map(({ start: { value: start }, rate }, i) => {
    const end = brackets[i + 1]?.start.value ?? null;
    const within = (income: Cents): Cents => Math.max(0, Math.min(income, end ?? income) - start);
    const wages = within(Math.min(fromWages, taxable));
    return { rate: rate.value, start, end, fromWages: wages, fromGig: within(taxable) - wages };
  });
}
