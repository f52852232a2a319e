import { z } from "zod";

import { FILING_STATUSES } from "./common";

/** Tables write money in dollars and rates in percent, as their sources do. */
export const dollarsSchema = z.number().nonnegative();
export const percentSchema = z.number().min(0).max(100);

export function byStatus<T extends z.ZodType>(
  schema: T,
): z.ZodRecord<z.ZodEnum<{ [S in (typeof FILING_STATUSES)[number]]: S }>, T> {
  return z.record(z.enum(FILING_STATUSES), schema);
}

/** Rows of `[start, rate]`. Each rate applies to the slice of income from its start up to the next one. */
export const bracketsSchema = z
  .array(z.tuple([dollarsSchema, percentSchema]))
  .refine(
    (rows) => rows[0]?.[0] === 0 && rows.every(([start], i) => i === 0 || start > rows[i - 1]![0]),
    "Brackets must start at 0 and rise",
  );

export type BracketRows = z.infer<typeof bracketsSchema>;
