import { z } from "zod";

import { FILING_STATUSES, STATE_CODES, STATE_NAMES, type StateCode } from "@/data/schema/common";

import { localityRule } from "../local/places";
import { LIMITS } from "../records/limits";
import type { Profile, Withholding } from "../records/setup";
import { moneyField, moneyText, percentField } from "./fields";

const yearly = moneyField(LIMITS.yearlyDollars);

export const spouseWithholdingFields = {
  spouseFederal: moneyField(),
  spouseState: moneyField(),
  spouseLocal: moneyField(),
};

export type SpouseWithholdingValues = Record<keyof typeof spouseWithholdingFields, string>;

export function spouseWithholdingValues(withholding: Withholding | null): SpouseWithholdingValues {
  return {
    spouseFederal: moneyText(withholding?.federal ?? null),
    spouseState: moneyText(withholding?.state || null),
    spouseLocal: moneyText(withholding?.local || null),
  };
}

/** Null when all three are blank. */
export function spouseWithholdingOf({
  spouseFederal,
  spouseState,
  spouseLocal,
}: Record<keyof SpouseWithholdingValues, number | null>): Withholding | null {
  if ((spouseFederal ?? spouseState ?? spouseLocal) === null) return null;
  return { federal: spouseFederal ?? 0, state: spouseState ?? 0, local: spouseLocal ?? 0 };
}

export const isStateCode = (code: string): code is StateCode => (STATE_CODES as string[]).includes(code);

const fieldsSchema = z
  .object({
    taxYear: z.int(),
    state: z.string().refine(isStateCode, "Choose the state that you live in."),
    locality: z.string(),
    localRatePercent: percentField(LIMITS.localRatePercent),
    filingStatus: z.enum(FILING_STATUSES),
    spouseIncome: yearly,
    ...spouseWithholdingFields,
    priorYearTax: yearly,
    priorYearAGI: yearly,
  })
  .refine(({ state, locality }) => locality !== "" || localityRule(state) !== "required", {
    path: ["locality"],
    error: "Choose your county. Every county in this state has its own income tax.",
  })
  .transform(({ spouseFederal, spouseState, spouseLocal, ...rest }) => ({
    ...rest,
    locality: rest.locality || null,
    spouseIncome: rest.spouseIncome ?? 0,
    spouseWithholding: spouseWithholdingOf({ spouseFederal, spouseState, spouseLocal }),
  }));

export type ProfileValues = z.input<typeof fieldsSchema>;

/** Onboarding and the profile screen share this form. A spouse's fields show, and count, on a joint return only. */
export const profileSchema = z.preprocess(
  (values: ProfileValues) =>
    values.filingStatus === "MFJ" ? values : { ...values, spouseIncome: "", ...spouseWithholdingValues(null) },
  fieldsSchema,
);

/** With no profile, the form of a new user. */
export function profileValues(taxYear: number, profile?: Profile): ProfileValues {
  return {
    taxYear,
    state: profile?.state ?? "",
    locality: profile?.locality ?? "",
    localRatePercent: `${profile?.localRatePercent ?? ""}`,
    filingStatus: profile?.filingStatus ?? "S",
    spouseIncome: moneyText(profile?.spouseIncome || null),
    ...spouseWithholdingValues(profile?.spouseWithholding ?? null),
    priorYearTax: moneyText(profile?.priorYearTax ?? null),
    priorYearAGI: moneyText(profile?.priorYearAGI ?? null),
  };
}

/** The state with that code comes first, then those whose name starts with the query, then those that contain it. */
export function searchStates(query: string): StateCode[] {
  const wanted = query.toLowerCase().replace(/[^a-z]/g, "");
  const nameOf = (code: StateCode): string => STATE_NAMES[code].toLowerCase().replaceAll(" ", "");
  return [
    ...new Set([
      ...STATE_CODES.filter((code) => code.toLowerCase() === wanted),
      ...STATE_CODES.filter((code) => nameOf(code).startsWith(wanted)),
      ...STATE_CODES.filter((code) => nameOf(code).includes(wanted)),
    ]),
  ];
}
