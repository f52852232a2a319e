/** An amount of money as a whole number of cents. */
export type Cents = number;

/** Covers the error of a few float operations, so that an exact half is never rounded down. */
const FLOAT_ERROR = 1 + 8 * Number.EPSILON;

/** Rounds to a whole number, with halves going away from zero. */
export function roundHalfUp(value: number): number {
  return value < 0 ? 0 - Math.round(-value * FLOAT_ERROR) : Math.round(value * FLOAT_ERROR) + 0;
}

export function toCents(dollars: number): Cents {
  return roundHalfUp(dollars * 100);
}

export function toDollars(cents: Cents): number {
  return cents / 100;
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Intl is slow on Hermes and differs by platform, so digits are grouped here. */
function groupDigits(whole: number): string {
  if (whole < 1000) return `${whole}`;
  const rest = whole % 1000;
  return `${groupDigits((whole - rest) / 1000)},${rest < 10 ? "00" : rest < 100 ? "0" : ""}${rest}`;
}

/** `$1,234.50`, or `−$1,234.50` with a true minus sign. */
export function formatMoney(cents: Cents): string {
  if (cents < 0) return `−${formatMoney(-cents)}`;
  const rest = cents % 100;
  return `$${groupDigits((cents - rest) / 100)}.${rest < 10 ? "0" : ""}${rest}`;
}

/** Like `formatMoney`, but a whole number of dollars has no `.00`. For use in sentences. */
export function formatMoneyShort(cents: Cents): string {
  return cents >= 0 && cents % 100 === 0 ? `$${groupDigits(cents / 100)}` : formatMoney(cents);
}

/** `1,234.5`: grouped, with up to six decimals and no trailing zeros. */
export function formatNumber(value: number): string {
  if (value < 0) return `−${formatNumber(-value)}`;
  const millionths = Math.round(value * 1e6);
  const rest = millionths % 1e6;
  return groupDigits((millionths - rest) / 1e6) + `${rest / 1e6}`.slice(1);
}

/** `0.153` gives `15.3%`. */
export function formatPercent(fraction: number): string {
  return `${formatNumber(fraction * 100)}%`;
}

/**
 * Splits `total` in proportion to `weights`, into whole parts that add up to it. The parts that lost most in
 * rounding down get what is left over, earliest first. With no weight, all parts are 0.
 */
export function apportion(total: number, weights: readonly number[]): number[] {
  const whole = sum(weights);
  if (whole === 0) return weights.map(() => 0);
  const exact = weights.map((weight) => (total * weight) / whole);
  const parts = exact.map(Math.floor);
  const byLoss = exact.map((share, i) => ({ i, loss: share - parts[i]! })).sort((a, b) => b.loss - a.loss || a.i - b.i);
  for (const { i } of byLoss.slice(0, total - sum(parts))) parts[i]!++;
  return parts;
}
