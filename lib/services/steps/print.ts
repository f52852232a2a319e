import { formatMoney, formatMoneyShort, formatNumber, formatPercent } from "../money";
import { isOperation, type Operation, type Operator, type Term } from "./arithmetic";
import type { Equation } from "./calculation";
import type { Figure } from "./figure";
import { isSentence, type Sentence, type SentenceValue } from "./sentence";

export function printFigure({ value, unit, word }: Figure): string {
  switch (unit) {
    case "money":
      return formatMoney(value);
    case "price":
      return Number.isInteger(value) ? formatMoney(value) : `$${formatNumber(value / 100)}`;
    case "percent":
      return formatPercent(value);
    case "count":
      return word ? `${formatNumber(value)} ${word}` : formatNumber(value);
  }
}

/** A value as it reads inside a sentence, where whole dollars need no cents. */
export function printValue(value: SentenceValue): string {
  if (typeof value !== "object") return `${value}`;
  if (isSentence(value)) return printSentence(value);
  return value.unit === "money" ? formatMoneyShort(value.value) : printFigure(value);
}

export function printSentence({ words, values }: Sentence): string {
  let text = words[0]!;
  for (let i = 0; i < values.length; i++) text += printValue(values[i]!) + words[i + 1]!;
  return text;
}

export type Sign = Operator | "(" | ")" | "=";
export type Token = Figure | Sign;

const isSum = ({ operator }: Operation): boolean => operator === "+" || operator === "−";

/** Products inside a sum get parentheses too, so that nobody needs the order of operations to read it. */
function pushTokens(tokens: Token[], term: Term, parent?: Operation): void {
  if (!isOperation(term)) {
    tokens.push(term);
    return;
  }
  const grouped = parent !== undefined && (isSum(term) !== isSum(parent) || term === parent.right);
  if (grouped) tokens.push("(");
  pushTokens(tokens, term.left, term);
  tokens.push(term.operator);
  pushTokens(tokens, term.right, term);
  if (grouped) tokens.push(")");
}

/** An equation's figures and signs in reading order. */
export function tokensOf({ operation, result }: Equation): Token[] {
  const tokens: Token[] = [];
  pushTokens(tokens, operation);
  tokens.push("=", result);
  return tokens;
}

export function printTokens(tokens: readonly Token[]): string {
  let text = "";
  for (const token of tokens) {
    text += typeof token !== "string" ? printFigure(token) : token === "(" || token === ")" ? token : ` ${token} `;
  }
  return text;
}

/** `$1,000.00 × 92.35% = $923.50` */
export function printEquation(equation: Equation): string {
  return printTokens(tokensOf(equation));
}
