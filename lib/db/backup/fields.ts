// Rules for single values. Each message completes "… must be".
import { z } from "zod";

import { isSameName, plainNumber } from "@/lib/services/input/fields";
import { type Cents, formatNumber, toCents, toDollars } from "@/lib/services/money";
import { LIMITS } from "@/lib/services/records/limits";

const EARLIEST_YEAR = 1900;
const LATEST_YEAR = 2199;

/** Someone who edits a file by hand may write a number as text, such as "$1,234.50". */
function numeric(rule: z.ZodType<number>): z.ZodType<number> {
  return z.preprocess(
    (value) => (typeof value === "string" ? (plainNumber(value.trim().replace(/^\$ ?/, "")) ?? value) : value),
    rule,
  );
}

export const id = z.string("some text").min(1, "some text");

export const flag = z.boolean("true or false");

const INSTANT = "a time like 2026-04-15T09:30:00Z";

/** A space for the T, or an offset with no colon, means the same instant. */
export const instant = z
  .string(INSTANT)
  .transform((typed) => typed.replace(" ", "T").replace(/([+-]\d\d)(\d\d)$/, "$1:$2"))
  .pipe(z.iso.datetime({ offset: true, error: INSTANT }));

const realDay = z.iso
  .date({ error: "a real date like 2026-04-15", abort: true })
  .refine(
    (date) => `${EARLIEST_YEAR}` < date && date < `${LATEST_YEAR + 1}`,
    `a date from ${EARLIEST_YEAR} to ${LATEST_YEAR}`,
  );

export const day = z.preprocess((value) => (typeof value === "string" ? value.trim() : value), realDay);

export const formatVersion = numeric(z.int("a whole number from 1").min(1, "a whole number from 1"));

export function year(earliest = EARLIEST_YEAR): z.ZodType<number> {
  const expected = `a year from ${earliest} to ${LATEST_YEAR}`;
  return numeric(z.int(expected).min(earliest, expected).max(LATEST_YEAR, expected));
}

export function quantity(max: number): z.ZodType<number> {
  const expected = `a number from 0 to ${formatNumber(max)}`;
  return numeric(z.number(expected).min(0, expected).max(max, expected));
}

export function money(maxDollars: number = LIMITS.dollars): z.ZodType<Cents> {
  return quantity(maxDollars)
    .refine((dollars) => toDollars(toCents(dollars)) === dollars, "an amount with at most two decimals")
    .transform(toCents);
}

function text(maxLength: number): z.ZodString {
  return z.string("text").max(maxLength, `text of at most ${maxLength} characters`);
}

export const name = text(LIMITS.nameLength).regex(/\S/, "a name");

export const note = text(LIMITS.noteLength);

/** Letter case and spaces do not matter. */
export function oneOf<const Value extends string | number>(
  values: readonly Value[],
  expected = `one of ${values.map((value) => JSON.stringify(value)).join(", ")}`,
): z.ZodType<Value> {
  const known = (typed: string): Value | undefined => values.find((value) => isSameName(`${value}`, typed));
  return z.preprocess((value) => (typeof value === "string" ? known(value) : value), z.literal(values, expected));
}

export function record<Shape extends z.ZodRawShape>(shape: Shape): z.ZodObject<Shape> {
  return z.object(shape, "a set of named fields");
}

export function list<Item extends z.ZodType>(item: Item): z.ZodArray<Item> {
  return z.array(item, "a list");
}
