// Rules for typed text. Each turns a field's string into a value, or gives a message that names the cause.
import { z } from "zod";

import { type Cents, formatNumber, toCents } from "../money";
import { LIMITS } from "../records/limits";

export type TypedField<Value> = z.ZodType<Value, string>;

interface NumberRule {
  /** Completes "Enter …": "an amount". */
  what: string;
  max: number;
  decimals: number;
  example: string;
  /** Matches the unit that people type with the number. */
  unit: RegExp;
  prefix?: string;
}

const NUMBER = /^(?=.*\d)([1-9]\d{0,2}(,\d{3})+|\d*)(\.\d*)?$/;

/** `1,234.5` as a number. Undefined for anything else, such as the ambiguous `12,50`. */
export function plainNumber(text: string): number | undefined {
  return NUMBER.test(text) ? Number(text.replaceAll(",", "")) : undefined;
}

/** Returns the number, null for a blank, or a message. */
function readNumber(
  typed: string,
  { what, max, decimals, example, unit, prefix = "" }: NumberRule,
): number | string | null {
  if (typed.trim() === "") return null;
  const range = `Enter ${what} from ${prefix}0 to ${prefix}${formatNumber(max)}.`;
  if (typed.length > 40) return range;

  const text = typed.normalize("NFKC").trim().replace(unit, "").trim();
  if (/^[-−(]/.test(text)) return range;
  const value = plainNumber(text);
  if (value === undefined) {
    return /^[\d.,]*,[\d.,]*$/.test(text)
      ? `That comma could mean two things. Use a period for decimals, like ${example}.`
      : `Enter ${what} in digits, like ${example}.`;
  }
  if ((text.split(".")[1] ?? "").length > decimals)
    return `Use no more than ${decimals} digits after the period, like ${example}.`;
  return value > max ? range : value;
}

function numberField(rule: NumberRule): TypedField<number | null> {
  return z.string().transform((typed, context) => {
    const read = readNumber(typed, rule);
    if (typeof read !== "string") return read;
    context.addIssue(read);
    return z.NEVER;
  });
}

/** A blank is null. */
export function moneyField(maxDollars: number = LIMITS.dollars): TypedField<Cents | null> {
  return numberField({
    what: "an amount",
    max: maxDollars,
    decimals: 2,
    example: "1,234.50",
    unit: /^\$|\$$/,
    prefix: "$",
  }).transform((amount) => (amount === null ? null : toCents(amount)));
}

/** Gig apps show time as `7:30` or `7h 30m`. */
const HOURS_AND_MINUTES = /^(\d{1,4})(?::(?=\d\d)| ?h(?:ou)?r?s? ?)([0-5]?\d)(?: ?m(?:in(?:ute)?s?)?)?$/i;

function decimalHours(typed: string): string {
  const [, hours, minutes] = HOURS_AND_MINUTES.exec(typed.trim()) ?? [];
  return hours === undefined ? typed : (Number(hours) + Number(minutes) / 60).toFixed(3);
}

export function hoursField(max: number = LIMITS.hoursPerEntry): TypedField<number | null> {
  return z
    .string()
    .transform(decimalHours)
    .pipe(numberField({ what: "hours", max, decimals: 6, example: "7.5", unit: /h(ou)?r?s?$/i }));
}

export function milesField(max: number = LIMITS.milesPerTrip): TypedField<number | null> {
  return numberField({ what: "miles", max, decimals: 6, example: "42.5", unit: /mi(les?)?$/i });
}

export function percentField(max: number): TypedField<number | null> {
  return numberField({ what: "a percent", max, decimals: 4, example: "1.5", unit: /%$/ });
}

export function countField(what: string, max: number): TypedField<number | null> {
  return numberField({ what, max, decimals: 2, example: "4", unit: /x$/i });
}

/** Refuses a blank with `message`. */
export function required<Value>(field: TypedField<Value | null>, message: string): TypedField<Value> {
  return field.transform((value, context) => {
    if (value !== null) return value;
    context.addIssue(message);
    return z.NEVER;
  });
}

export function orZero(field: TypedField<number | null>): TypedField<number> {
  return field.transform((value) => value ?? 0);
}

/** Trimmed. A blank is null. */
export function textField(maxLength: number): TypedField<string | null> {
  return z
    .string()
    .trim()
    .max(maxLength, `Use no more than ${maxLength} characters.`)
    .transform((text) => text || null);
}

export const dayField = z.iso.date("Choose a date.");

/** An amount as a field shows it for editing. Null is a blank. */
export function moneyText(cents: Cents | null): string {
  return cents === null ? "" : (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2);
}

/** Names that differ only in letter case or spacing are the same name. */
export function isSameName(a: string, b: string): boolean {
  const key = (name: string): string => name.normalize("NFKC").toLowerCase().replace(/\s+/g, "");
  return key(a) === key(b);
}

/** A name for a platform or category, which none of the `others` has. */
export function uniqueName(others: readonly { name: string }[]): TypedField<string> {
  return required(textField(LIMITS.nameLength), "Enter a name.").refine(
    (name) => !others.some((other) => isSameName(other.name, name)),
    "You already have one with that name.",
  );
}
