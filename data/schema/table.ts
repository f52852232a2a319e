import { z } from "zod";

import { STATE_CODES } from "./common";
import { federalSchema } from "./federal";
import { localSchema } from "./local";
import { stateSchema } from "./state";

/** One file under `data/years`. Tests hold every file to this schema, so the app only imports its types. */
export const tableSchema = z.strictObject({
  year: z.int(),
  federal: federalSchema,
  states: z.record(z.enum(STATE_CODES), stateSchema),
  local: localSchema,
});

export type TaxTable = z.infer<typeof tableSchema>;
