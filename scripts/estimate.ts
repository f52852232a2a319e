// Prints the estimate for each backup file, with the app's own reader and engine.
import { readFileSync } from "node:fs";
import { parseArgs } from "node:util";

import { readBackup } from "@/lib/db/backup/read";
import { localDayOf } from "@/lib/services/calendar";
import { estimateYear } from "@/lib/services/estimate/estimate";
import { estimateJson, estimateText } from "@/lib/services/estimate/report";
import { booksOf } from "@/lib/services/records/books";

const { values, positionals } = parseArgs({
  options: { today: { type: "string" }, year: { type: "string" }, json: { type: "boolean" } },
  allowPositionals: true,
});
const today = values.today ?? localDayOf(new Date());

for (const file of positionals) {
  try {
    const books = booksOf(readBackup(readFileSync(file)).records);
    const estimate = estimateYear(books, Number(values.year ?? books.setup.activeTaxYear), today);
    console.log(values.json ? JSON.stringify(estimateJson(estimate, books)) : estimateText(estimate));
  } catch (error) {
    console.error(`${file}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
