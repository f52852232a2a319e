import { z } from "zod";

import { FILING_STATUSES, type FilingStatus } from "./common";

/** Tables write money in dollars and rates in percent, as their sources do. */
export const dollarsSchema = z.number().nonnegative();
export const percentSchema = z.number().min(0).max(100);

export function byStatus<T extends z.ZodType>(schema: T): z.ZodRecord<z.ZodEnum<{ [S in FilingStatus]: S }>, T> {
  return z.record(z.enum(FILING_STATUSES), schema);
}

/** One value for every filing status, or one for each. */
export type PerStatus<T> = T | Record<FilingStatus, T>;

export function perStatus<T>(schema: z.ZodType<T>): z.ZodType<PerStatus<T>> {
  return z.union([schema, byStatus(schema)]);
}

function rowsOf(value: z.ZodNumber): z.ZodType<BracketRows> {
  return z
    .array(z.tuple([dollarsSchema, value]))
    .refine(
      (rows) => rows[0]?.[0] === 0 && rows.every(([start], i) => i === 0 || start > rows[i - 1]![0]),
      "Rows must start at 0 and rise",
    );
}

export type BracketRows = [start: number, value: number][];

/** Rows of `[start, rate]`. Each rate applies to the slice of income from its start up to the next one. */
export const bracketsSchema = rowsOf(percentSchema);

/** Rows of `[income over, value]`. Income picks the last row that it is over. */
export const dollarTiersSchema = rowsOf(dollarsSchema);
export const percentTiersSchema = rowsOf(percentSchema);

/** Marks figures that repeat another year's because this year's are not published: all, or some statuses'. */
export const carriedSchema = z.union([z.literal(true), z.array(z.enum(FILING_STATUSES))]).optional();
export type Carried = z.infer<typeof carriedSchema>;

export const sourcesSchema = z.array(z.string()).min(1);
