import { z } from "zod";

import { bracketsSchema, byStatus, dollarsSchema, percentSchema } from "./parts";

const figuresSchema = z.strictObject({
  brackets: byStatus(bracketsSchema),
  standardDeduction: byStatus(dollarsSchema),
  wageBase: dollarsSchema,
  /** A rate holds from its month until the next one starts. */
  mileage: z.array(z.strictObject({ fromMonth: z.int().min(1).max(12), centsPerMile: z.number().positive() })).min(1),
  selfEmployment: z.strictObject({
    earningsShare: percentSchema,
    socialSecurityRate: percentSchema,
    medicareRate: percentSchema,
    floor: dollarsSchema,
  }),
  additionalMedicare: z.strictObject({ rate: percentSchema, threshold: byStatus(dollarsSchema) }),
  qbi: z.strictObject({
    rate: percentSchema,
    threshold: byStatus(dollarsSchema),
    phaseOutRange: byStatus(dollarsSchema),
    minimum: z.strictObject({ amount: dollarsSchema, needsIncome: dollarsSchema }).nullable(),
  }),
  tips: z.strictObject({
    lastYear: z.int(),
    cap: dollarsSchema,
    phaseOutStart: byStatus(dollarsSchema),
    phaseOutStep: dollarsSchema,
    reductionPerStep: dollarsSchema,
  }),
  otherExpensesLine: z.string(),
});

export const federalSchema = figuresSchema.extend({
  /** The figures above that repeat another year's because this year's are not published. */
  carried: z.array(figuresSchema.keyof()),
  sources: z.array(z.string()).min(1),
});

export type FederalTable = z.infer<typeof federalSchema>;
export type FederalFigure = FederalTable["carried"][number];
