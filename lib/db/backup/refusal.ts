import type { z } from "zod";

import { formatNumber } from "@/lib/services/money";

/** Keys and list positions from the top of the file down to a value. */
export type Path = readonly PropertyKey[];

const RECORD_NAMES: Record<PropertyKey, string> = {
  profiles: "profile",
  platforms: "platform",
  categories: "category",
  earnings: "earning",
  expenses: "expense",
  trips: "trip",
  w2Jobs: "W-2 job",
  payments: "payment",
};

const LONGEST_QUOTE = 40;

function valueAt(file: unknown, path: Path): unknown {
  return path.reduce((value, key) => (value as Record<PropertyKey, unknown> | null | undefined)?.[key], file);
}

/** Short and on one line, whatever the file holds. */
function quote(value: unknown): string {
  if (Array.isArray(value)) return value.length === 0 ? "an empty list" : "a list";
  if (typeof value === "object" && value !== null) return "a set of fields";
  if (typeof value !== "string") return `${value}`;
  return JSON.stringify(value.length > LONGEST_QUOTE ? `${value.slice(0, LONGEST_QUOTE)}…` : value);
}

/** `In earning 3 (id "e2"), "date"`, or `In this backup, "activeTaxYear"`. */
function describePlace(file: unknown, path: Path): string {
  const [list, index, ...field] = path;
  if (typeof index !== "number") return `In this backup, "${path.join(".")}"`;
  const id = valueAt(file, [list!, index, "id"]);
  const record = `${RECORD_NAMES[list!]} ${formatNumber(index + 1)}${typeof id === "string" ? ` (id ${quote(id)})` : ""}`;
  return field.length === 0 ? `In this backup, ${record}` : `In ${record}, "${field.join(".")}"`;
}

/** Throws one line that names the record, the field, what it holds and what it should. */
export function refuse(file: unknown, path: Path, expected: string): never {
  const value = valueAt(file, path);
  const fault = value === undefined ? "is missing" : `is ${quote(value)}, but it must be ${expected}`;
  throw new Error(`${describePlace(file, path)} ${fault}.`);
}

/** The value at `path`, as `schema` reads it. */
export function readAt<Value>(file: unknown, path: Path, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(valueAt(file, path));
  if (result.success) return result.data;
  const issue = result.error.issues[0]!;
  return refuse(file, [...path, ...issue.path], issue.message);
}
