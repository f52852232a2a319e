import { z } from "zod";

import { type Day, yearOf } from "../calendar";
import { roundHalfUp } from "../money";
import type { Earning, Entry, EntryKind, Expense, Trip } from "../records/entries";
import { LIMITS } from "../records/limits";
import type { Platform } from "../records/setup";
import {
  dayField,
  hoursField,
  milesField,
  moneyField,
  moneyText,
  orZero,
  percentField,
  required,
  textField,
  type TypedField,
} from "./fields";

/** The choice that asks for a platform's name. An id is never empty, and the other choices are ids behind a prefix. */
export const NEW_PLATFORM = "new";
export const NO_PLATFORM = "";
export const platformChoice = (id: string | null): string => (id === null ? NO_PLATFORM : `id:${id}`);

export const PHONE_CATEGORY = "phone";

/** One form serves all three kinds, so that switching between them loses nothing. */
export interface EntryValues {
  kind: EntryKind;
  date: string;
  /** Whose earning it is. */
  platform: string;
  /** The optional platform of an expense or trip. */
  costPlatform: string;
  platformName: string;
  pay: string;
  tips: string;
  hours: string;
  amount: string;
  categoryId: string;
  workShare: string;
  miles: string;
  purpose: string;
  startLocation: string;
  endLocation: string;
  note: string;
}

type Unsaved<T> = Omit<T, "id" | "platformId">;

export interface EntryInput {
  entry: Unsaved<Earning> | Unsaved<Expense> | Unsaved<Trip>;
  platform: { id: string } | { name: string } | null;
}

export interface EntryRules {
  activeTaxYear: number;
  /** Premium trips need a purpose and both locations. */
  needsTripLog: boolean;
  /** The entry being edited. */
  original?: Entry;
}

/** The year after the active one passes too, since saving then offers to start it. */
function dateField({ activeTaxYear: year, original }: EntryRules): TypedField<Day> {
  return dayField.refine(
    (day) => day === original?.date || Math.abs(yearOf(day) - year) <= 1,
    `Choose a date in ${year - 1} or ${year}, or switch the year on Home first.`,
  );
}

function ownFields(rules: EntryRules, values: EntryValues): z.ZodType<EntryInput["entry"]> {
  const date = dateField(rules);
  const note = textField(LIMITS.noteLength).transform((text) => text ?? "");
  const logField = (message: string): TypedField<string | null> =>
    rules.needsTripLog ? required(textField(LIMITS.noteLength), message) : textField(LIMITS.noteLength);

  switch (values.kind) {
    case "earning":
      return z
        .object({
          date,
          pay: required(moneyField(), "Enter your pay, or 0 if you got only a tip."),
          tips: orZero(moneyField()),
          hours: orZero(hoursField()),
          note,
        })
        .transform(({ pay, ...rest }) => ({ kind: "earning" as const, amount: pay, ...rest }));
    case "expense":
      return z
        .object({
          date,
          categoryId: z.string().min(1, "Choose what it was for."),
          amount: required(moneyField(), "Enter what it cost."),
          workShare:
            values.categoryId === PHONE_CATEGORY
              ? required(percentField(100), "Enter the share that was for work, like 50.")
              : z.string().transform(() => 100),
          note,
        })
        .transform(({ amount, workShare, ...rest }) => ({
          kind: "expense" as const,
          amount: roundHalfUp((amount * workShare) / 100),
          ...rest,
        }));
    case "trip":
      return z
        .object({
          date,
          miles: required(milesField(), "Enter the miles that you drove for work."),
          purpose: logField("Enter the trip's business purpose."),
          startLocation: logField("Enter where the trip started."),
          endLocation: logField("Enter where the trip ended."),
        })
        .transform((trip) => ({ kind: "trip" as const, ...trip }));
  }
}

function platformField({ kind, platform, costPlatform }: EntryValues): z.ZodType<EntryInput["platform"]> {
  const choice = kind === "earning" ? platform : costPlatform;
  if (choice !== NEW_PLATFORM)
    return z.unknown().transform(() => (choice === NO_PLATFORM ? null : { id: choice.slice("id:".length) }));
  return z
    .object({ platformName: required(textField(LIMITS.nameLength), "Choose or type the app or client.") })
    .transform(({ platformName }) => ({ name: platformName }));
}

/** Checks only the fields of the chosen kind. */
export function entrySchema(rules: EntryRules): z.ZodType<EntryInput, EntryValues> {
  return z.custom<EntryValues>().transform((values, context) => {
    const entry = ownFields(rules, values).safeParse(values);
    const platform = platformField(values).safeParse(values);
    if (entry.success && platform.success) return { entry: entry.data, platform: platform.data };
    for (const { path, message } of [...(entry.error?.issues ?? []), ...(platform.error?.issues ?? [])]) {
      context.addIssue({ code: "custom", path, message });
    }
    return z.NEVER;
  });
}

/** Platforms are kept with the last one used first, so that one is filled in. */
export function newEntryValues(kind: EntryKind, today: Day, platforms: readonly Platform[]): EntryValues {
  return {
    kind,
    date: today,
    platform: platforms[0] ? platformChoice(platforms[0].id) : NEW_PLATFORM,
    costPlatform: NO_PLATFORM,
    platformName: "",
    pay: "",
    tips: "",
    hours: "",
    amount: "",
    categoryId: "",
    workShare: "",
    miles: "",
    purpose: "",
    startLocation: "",
    endLocation: "",
    note: "",
  };
}

export function editedEntryValues(entry: Entry): EntryValues {
  const platform = platformChoice(entry.platformId);
  const shared = { ...newEntryValues(entry.kind, entry.date, []), platform, costPlatform: platform };
  switch (entry.kind) {
    case "earning":
      return {
        ...shared,
        pay: moneyText(entry.amount),
        tips: moneyText(entry.tips || null),
        hours: `${entry.hours || ""}`,
        note: entry.note,
      };
    case "expense":
      // What is stored is already the work share of a phone bill.
      return {
        ...shared,
        amount: moneyText(entry.amount),
        categoryId: entry.categoryId,
        workShare: "100",
        note: entry.note,
      };
    case "trip":
      return {
        ...shared,
        miles: `${entry.miles}`,
        purpose: entry.purpose ?? "",
        startLocation: entry.startLocation ?? "",
        endLocation: entry.endLocation ?? "",
      };
  }
}
