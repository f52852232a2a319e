import type { BracketRows } from "@/data/schema/parts";

import { formatMoneyShort } from "../money";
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
    const name = `${formatMoneyShort(start.value)} to ${formatMoneyShort(end.value)}`;
    return rate.value > 0 ? times({ ...end, value: end.value - start.value, name }, rate) : [];
  });
}

const topBracketReached = (brackets: readonly Bracket[], amount: Figure): number =>
  brackets.filter(({ start }) => start.value < amount.value).length - 1;

/** Each slice of `amount`, which is above $0, times its own rate: all of a bracket tax in one equation. */
export function bracketSlices(amount: Figure, brackets: readonly Bracket[]): Term {
  const reached = topBracketReached(brackets, amount);
  const { start, rate } = brackets[reached]!;
  const [first, ...others] = [...fullBracketTaxes(brackets, reached), times(minus(amount, start), rate)];
  return plus(first, ...others);
}

/** Taxes each slice of `taxable`, which is above $0, at its own rate. `name` is what the result is called. */
export function bracketTax(sheet: Worksheet, name: string, taxable: Figure, brackets: readonly Bracket[]): Figure {
  const reached = topBracketReached(brackets, taxable);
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
    const text =
      rate.value === 0
        ? say`The first ${brackets[1]!.start} of taxable income is not taxed, and all of it fits under that.`
        : say`All of it fits in the lowest bracket, taxed at ${rate}.`;
    return sheet.work(name, text, times(taxable, rate), gauge);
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
      : brackets[0]!.rate.value === 0
        ? say`The first ${start} fills ${reached} brackets. The lowest ${brackets[1]!.start} is not taxed, and each bracket after it has its own rate.`
        : say`The first ${start} fills ${reached} brackets, each taxed at its own rate.`,
    plus(first, ...others),
    gauge,
  );
  const upper = sheet.work("tax on the rest", say`Only the part above ${start} is taxed at ${rate}.`, topSlice);
  return sheet.work(name, say`Add the two parts.`, plus(lower, upper));
}
