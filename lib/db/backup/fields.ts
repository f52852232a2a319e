// Rules for single values. Each message completes "… must be".
import { z } from "zod";

import { type Cents, formatNumber, toCents, toDollars } from "@/lib/services/money";
import { LIMITS } from "@/lib/services/records/limits";

const EARLIEST_YEAR = 1900;
const LATEST_YEAR = 2199;

export const id = z.string("some text").min(1, "some text");

export const flag = z.boolean("true or false");

const INSTANT = "a time like 2026-04-15T09:30:00Z";

/** A space for the T, or an offset with no colon, means the same instant. */
export const instant = z
  .string(INSTANT)
  .transform((typed) => typed.replace(" ", "T").replace(/([+-]\d\d)(\d\d)$/, "$1:$2"))
  .pipe(z.iso.datetime({ offset: true, error: INSTANT }));

export const day = z.iso
  .date({ error: "a real date like 2026-04-15", abort: true })
  .refine(
    (date) => `${EARLIEST_YEAR}` < date && date < `${LATEST_YEAR + 1}`,
    `a date from ${EARLIEST_YEAR} to ${LATEST_YEAR}`,
  );

export function year(earliest = EARLIEST_YEAR): z.ZodType<number, number> {
  const expected = `a year from ${earliest} to ${LATEST_YEAR}`;
  return z.int(expected).min(earliest, expected).max(LATEST_YEAR, expected);
}

export function quantity(max: number): z.ZodNumber {
  const expected = `a number from 0 to ${formatNumber(max)}`;
  return z.number(expected).min(0, expected).max(max, expected);
}

export function money(maxDollars: number = LIMITS.dollars): z.ZodType<Cents, number> {
  return quantity(maxDollars)
    .refine((dollars) => toDollars(toCents(dollars)) === dollars, "an amount with at most two decimals")
    .transform(toCents);
}

function text(maxLength: number): z.ZodString {
  return z.string("text").max(maxLength, `text of at most ${maxLength} characters`);
}

export const name = text(LIMITS.nameLength).regex(/\S/, "a name");

export const note = text(LIMITS.noteLength);

export function oneOf<const Value extends string | number>(values: readonly Value[]): z.ZodLiteral<Value> {
  return z.literal(values, `one of ${values.map((value) => JSON.stringify(value)).join(", ")}`);
}

export function record<Shape extends z.ZodRawShape>(shape: Shape): z.ZodObject<Shape> {
  return z.object(shape, "a set of named fields");
}

export function list<Item extends z.ZodType>(item: Item): z.ZodArray<Item> {
  return z.array(item, "a list");
}
