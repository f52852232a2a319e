import { z } from "zod";

import {
  bracketsSchema,
  byStatus,
  carriedSchema,
  dollarsSchema,
  percentSchema,
  percentTiersSchema,
  sourcesSchema,
} from "./parts";

const provenance = { carried: carriedSchema, sources: sourcesSchema };

const countyRateSchema = z.union([
  percentSchema,
  /** Each rate applies to its own slice of income. */
  z.strictObject({ brackets: byStatus(bracketsSchema) }),
  /** Income picks one rate, which applies to every dollar. */
  z.strictObject({ tiers: byStatus(percentTiersSchema) }),
]);

const countiesSchema = z.strictObject({
  form: z.string(),
  counties: z.record(z.string(), countyRateSchema),
  ...provenance,
});

export const localSchema = z.strictObject({
  maryland: countiesSchema,
  indiana: countiesSchema,
  newYorkCity: z.strictObject({ brackets: byStatus(bracketsSchema), ...provenance }),
  yonkers: z.strictObject({ shareOfStateTax: percentSchema, ...provenance }),
  transitTax: z.strictObject({
    above: dollarsSchema,
    cityRate: percentSchema,
    suburbRate: percentSchema,
    ...provenance,
  }),
  cityBusinessTax: z.strictObject({
    allowanceRate: percentSchema,
    allowanceCap: dollarsSchema,
    exemption: dollarsSchema,
    rate: percentSchema,
    fullCreditUpTo: dollarsSchema,
    noCreditFrom: dollarsSchema,
    /** Rows of `[taxable income, share of the tax credited]`. The share slides evenly from one row to the next. */
    residentCredit: percentTiersSchema,
    ...provenance,
  }),
  philadelphia: z.strictObject({
    netProfitsRate: percentSchema,
    businessIncomeRate: percentSchema,
    businessReceiptsRate: percentSchema,
    creditShare: percentSchema,
    ...provenance,
  }),
  /** This year's rates by PSD code, where they are known to differ from the register's. */
  pennsylvaniaRateChanges: z.record(z.string().regex(/^\d{6}$/), percentSchema),
});

/** `data/pennsylvania-register.json`. A place is `[PSD code, municipality, county, resident rate]`. */
export const registerSchema = z.strictObject({
  year: z.int(),
  source: z.string(),
  districts: z.array(
    z.strictObject({
      name: z.string(),
      places: z.array(z.tuple([z.string().regex(/^\d{6}$/), z.string(), z.string(), percentSchema])),
    }),
  ),
});

export type LocalTable = z.infer<typeof localSchema>;
export type CountyRate = z.infer<typeof countyRateSchema>;
export type Register = z.infer<typeof registerSchema>;
