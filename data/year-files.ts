// Node's view of the year files, for scripts and tests. Metro takes `year-files.metro.ts` instead.
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const folder = join(__dirname, "years");

export const yearFileNames: string[] = readdirSync(folder);

export function readYearFile(year: number): unknown {
  return JSON.parse(readFileSync(join(folder, `${year}.json`), "utf8"));
}
