import { z } from "zod";

import { bracketsSchema, byStatus, percentSchema } from "./parts";

const provenance = {
  /** The group's figures repeat another year's because this year's are not published. */
  carried: z.boolean(),
  sources: z.array(z.string()).min(1),
};

const countyRateSchema = z.union([
  percentSchema,
  /** Each rate applies to its own slice of income. */
  z.strictObject({ brackets: byStatus(bracketsSchema) }),
  /** Income picks one rate, which applies to every dollar. */
  z.strictObject({ tiers: byStatus(bracketsSchema) }),
]);

const countiesSchema = z.strictObject({ counties: z.record(z.string(), countyRateSchema), ...provenance });

export const localSchema = z.strictObject({
  maryland: countiesSchema,
  indiana: countiesSchema,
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
export type Register = z.infer<typeof registerSchema>;
