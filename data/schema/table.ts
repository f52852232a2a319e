import { z } from "zod";

import { federalSchema } from "./federal";
import { localSchema } from "./local";

/** One file under `data/years`. Tests hold every file to this schema, so the app only imports its types. */
export const tableSchema = z.strictObject({
  year: z.int(),
  federal: federalSchema,
  local: localSchema,
});

export type TaxTable = z.infer<typeof tableSchema>;
