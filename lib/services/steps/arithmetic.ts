import type { Figure } from "./figure";

export type Operator = "+" | "−" | "×" | "÷";

/** Arithmetic that keeps its operands, so that what is printed is what was computed. */
export interface Operation {
  left: Term;
  operator: Operator;
  right: Term;
  /** Exact: only a worksheet rounds. */
  value: number;
}

export type Term = Figure | Operation;

export const isOperation = (term: Term): term is Operation => "operator" in term;

/** Adding a loss is printed as a subtraction, and zeros are left out. */
function add(left: Term, right: Term): Term {
  if (right.value === 0) return left;
  if (left.value === 0) return right;
  const value = left.value + right.value;
  return right.value < 0 && !isOperation(right)
    ? { left, operator: "−", right: { ...right, value: -right.value }, value }
    : { left, operator: "+", right, value };
}

function subtract(left: Term, right: Term): Term {
  return right.value === 0 ? left : { left, operator: "−", right, value: left.value - right.value };
}

/** Zeros are left out, so the sum of one non-zero figure is that figure. */
export function plus(first: Term, ...rest: Term[]): Term {
  return rest.reduce(add, first);
}

/** Keeps a zero, for a total that must be shown as an equation. */
export function sumOfBoth(left: Term, right: Term): Operation {
  return { left, operator: "+", right, value: left.value + right.value };
}

/** Zeros are left out, so taking nothing from a figure gives that figure. */
export function minus(first: Term, ...rest: Term[]): Term {
  return rest.reduce(subtract, first);
}

export function times(left: Term, right: Term): Operation {
  return { left, operator: "×", right, value: left.value * right.value };
}

export function dividedBy(left: Term, right: Term): Operation {
  return { left, operator: "÷", right, value: left.value / right.value };
}
