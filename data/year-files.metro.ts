// Bundles every year file, and evaluates one only when it is asked for.
const files = require.context("./years", false, /\.json$/);

export const yearFileNames: string[] = files.keys();

export function readYearFile(year: number): unknown {
  return files(`./${year}.json`);
}
