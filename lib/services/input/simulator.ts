import { z } from "zod";

import { formatNumber, roundHalfUp, toCents } from "../money";
import { LIMITS } from "../records/limits";
import type { ExtraWork } from "../tools/simulator";
import { countField, hoursField, moneyField, orZero } from "./fields";

const HOURS_IN_A_YEAR = 8_760;
const MOST_SHIFTS = 1_000;

export const EMPTY_SIMULATOR = {
  mode: "amount" as "amount" | "shifts",
  gross: "",
  hours: "",
  shifts: "",
  payPerShift: "",
  hoursPerShift: "",
};

export const simulatorSchema: z.ZodType<ExtraWork> = z.discriminatedUnion("mode", [
  z.object({ mode: z.literal("amount"), gross: orZero(moneyField()), hours: orZero(hoursField(HOURS_IN_A_YEAR)) }),
  z
    .object({
      mode: z.literal("shifts"),
      shifts: orZero(countField("a number of shifts", MOST_SHIFTS)),
      payPerShift: orZero(moneyField()),
      hoursPerShift: orZero(hoursField()),
    })
    .transform(({ shifts, payPerShift, hoursPerShift }) => ({
      gross: roundHalfUp(shifts * payPerShift),
      hours: shifts * hoursPerShift,
    }))
    .refine(({ gross }) => gross <= toCents(LIMITS.dollars), {
      path: ["payPerShift"],
      error: `These shifts add up to more than $${formatNumber(LIMITS.dollars)}.`,
    }),
]);
