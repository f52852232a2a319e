// Prints the estimate for each backup file, with the app's own reader and engine.
import { readFileSync, statSync } from "node:fs";
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { z } from "zod";

import { expo } from "@/app.json";
import { FIRST_TAX_YEAR } from "@/data/tables";
import { checkBackupSize } from "@/lib/db/backup/decode";
import { readBackup } from "@/lib/db/backup/read";
import { localDayOf } from "@/lib/services/calendar";
import { estimateYear } from "@/lib/services/estimate/estimate";
import { estimateText } from "@/lib/services/estimate/estimate-text";
import { estimateJson } from "@/lib/services/estimate/report";
import { booksOf } from "@/lib/services/records/books";

const USAGE = "Usage: npm run -s estimate -- [--today YYYY-MM-DD] [--year YYYY] [--json] FILE...";

const argumentsSchema = z.object({
  today: z.iso.date("--today must be a real date, written YYYY-MM-DD.").default(() => localDayOf(new Date())),
  year: z
    .string()
    .regex(/^\d{4}$/, "--year must be four digits.")
    .transform(Number)
    .refine((year) => year >= FIRST_TAX_YEAR, `--year must be ${FIRST_TAX_YEAR} or later.`)
    .optional(),
  json: z.boolean().default(false),
  files: z.array(z.string()).min(1, "Name at least one backup file."),
});

type Arguments = z.infer<typeof argumentsSchema>;

function readArguments(): Arguments {
  try {
    const { values, positionals } = parseArgs({
      options: { today: { type: "string" }, year: { type: "string" }, json: { type: "boolean" } },
      allowPositionals: true,
    });
    return argumentsSchema.parse({ ...values, files: positionals });
  } catch (error) {
    console.error(`${error instanceof z.ZodError ? error.issues[0]!.message : (error as Error).message}\n${USAGE}`);
    process.exit(2);
  }
}

function report(file: string, { today, year, json }: Arguments): string {
  checkBackupSize(statSync(file).size);
  const books = booksOf(readBackup(readFileSync(file), expo.version).records);
  const estimate = estimateYear(books, year ?? books.setup.activeTaxYear, today);
  return json ? JSON.stringify(estimateJson(estimate, books)) : estimateText(estimate);
}

// npm runs a script from the project's root, wherever it was called.
const callerFolder = process.env.INIT_CWD ?? ".";
const options = readArguments();
for (const file of options.files) {
  try {
    console.log(report(resolve(callerFolder, file), options));
  } catch (error) {
    console.error(`${file}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
