// Copies a web export's one page to each route, so that a plain static server can reload any screen.
import { copyFileSync, mkdirSync, readdirSync } from "node:fs";
import { join, parse, sep } from "node:path";

const [exported = "dist"] = process.argv.slice(2);

for (const file of readdirSync("app", { recursive: true, encoding: "utf8" })) {
  const { dir, name, ext } = parse(file);
  if (ext !== ".tsx" || /^[_+]/.test(name)) continue;
  // A folder in parentheses only groups routes, and is no part of the address.
  const route = [...dir.split(sep), name].filter((part) => part !== "index" && !part.startsWith("("));
  const folder = join(exported, ...route);
  mkdirSync(folder, { recursive: true });
  copyFileSync(join(exported, "index.html"), join(folder, "index.html"));
}
