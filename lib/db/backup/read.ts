import type { Records } from "@/lib/services/records/books";

import { backupSchema } from "./schema";

export function readBackup(bytes: Uint8Array): { records: Records } {
  return { records: backupSchema.parse(JSON.parse(new TextDecoder().decode(bytes))) };
}
