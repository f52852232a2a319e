import type { Calculation, Equation } from "./calculation";
import type { Figure } from "./figure";
import { printFigure, printTokens, type Token, tokensOf } from "./print";

/** The calculation that a figure came from, and how to announce the way to it. */
export interface FigureLink {
  from: Calculation;
  label: string;
}

export function linkTo(figure: Figure): FigureLink | undefined {
  return figure.from && { from: figure.from, label: `Open ${figure.name}, ${printFigure(figure)}` };
}

/** One line of an equation set out like a receipt. */
export interface LedgerLine {
  name: string;
  /** The figure with its signs: `− $50,400.00)`. */
  text: string;
  link?: FigureLink;
}

const isFigure = (token: Token | undefined): token is Figure => typeof token === "object";

/** `(a × b)` reads best on one line, unless either figure can be tapped. */
function isPlainProduct(tokens: readonly Token[], at: number): boolean {
  const [open, left, sign, right, close] = tokens.slice(at - 1, at + 4);
  return (
    open === "(" && sign === "×" && close === ")" && isFigure(left) && isFigure(right) && !left.from && !right.from
  );
}

/** Read from top to bottom, the lines' texts are the printed equation. The last line is the result. */
export function ledgerLines(equation: Equation): LedgerLine[] {
  const tokens = tokensOf(equation);
  const lines: LedgerLine[] = [];
  for (let start = 0, end = 0; start < tokens.length; start = end) {
    while (!isFigure(tokens[end])) end++;
    end += isPlainProduct(tokens, end) ? 3 : 1;
    while (tokens[end] === ")") end++;

    const own = tokens.slice(start, end);
    const figures = own.filter(isFigure);
    lines.push({
      name: figures.map((figure) => figure.name).join(" × "),
      text: printTokens(own).trim(),
      link: linkTo(figures[0]!),
    });
  }
  return lines;
}
