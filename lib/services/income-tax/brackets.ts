import type { BracketRows } from "@/data/schema/parts";

import { minus, plus, type Term, times } from "../steps/arithmetic";
import type { Bracket } from "../steps/calculation";
import { dollars, type Figure, percent } from "../steps/figure";
import { say } from "../steps/sentence";
import type { Worksheet } from "../steps/worksheet";

export function bracketsOf(rows: BracketRows, carried: boolean): Bracket[] {
  return rows.map(([start, rate]) => ({
    start: dollars(start, "bracket start", carried),
    rate: percent(rate, "bracket rate", carried),
  }));
}

/** The tax on each bracket that income fills completely. */
function fullBracketTaxes(brackets: readonly Bracket[], reached: number): Term[] {
  return brackets.slice(0, reached).flatMap(({ start, rate }, i) => {
    const end = brackets[i + 1]!.start;
    return rate.value > 0 ? times({ ...end, value: end.value - start.value, name: "full bracket" }, rate) : [];
  });
}

/** Taxes each slice of `taxable`, which is above $0, at its own rate. `name` is what the result is called. */
export function bracketTax(sheet: Worksheet, name: string, taxable: Figure, brackets: readonly Bracket[]): Figure {
  const reached = brackets.filter(({ start }) => start.value < taxable.value).length - 1;
  const { start, rate } = brackets[reached]!;
  if (brackets.length === 1) {
    return sheet.work(
      name,
      say`All of it is taxed at one rate, ${rate}.`,
      times(taxable, { ...rate, name: "tax rate" }),
    );
  }

  const gauge = { brackets, taxable: taxable.value, fromWages: 0 };
  if (reached === 0) {
    return sheet.work(name, say`All of it fits in the lowest bracket, taxed at ${rate}.`, times(taxable, rate), gauge);
  }

  const topSlice = times(minus(taxable, start), rate);
  const [first, ...others] = fullBracketTaxes(brackets, reached);
  if (!first) {
    return sheet.work(name, say`The first ${start} is not taxed. The rest is taxed at ${rate}.`, topSlice, gauge);
  }

  const lower = sheet.work(
    "tax on the first part",
    reached === 1
      ? say`The first ${start} fills the lowest bracket, taxed at ${brackets[0]!.rate}.`
      : say`The first ${start} fills ${reached} brackets, each taxed at its own rate.`,
    plus(first, ...others),
    gauge,
  );
  const upper = sheet.work("tax on the rest", say`Only the part above ${start} is taxed at ${rate}.`, topSlice);
  return sheet.work(name, say`Add the two parts.`, plus(lower, upper));
}
