// Checks a production export for the test store, and prints each bundle's size.
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";

import { TEST_STORE_KEY } from "@/lib/device/billing/test-store-state";

const PLATFORMS = ["web", "ios", "android"];

/** The native module's name. Finding it shows that the search can read the bundle. */
const REAL_STORE_MARK = "StoreBilling";

const kilobytes = (bytes: Buffer): string => `${Math.round(bytes.length / 1000)} kB`;

/** Prints one platform's sizes, and returns what is wrong with its bundles. */
function check(exportFolder: string, platform: string): string | null {
  const folder = join(exportFolder, "_expo/static/js", platform);
  const names = existsSync(folder) ? readdirSync(folder).filter((name) => name.endsWith(".js")) : [];
  if (names.length === 0) return `${folder} holds no JavaScript bundle. Export every platform, with --no-bytecode.`;

  const code = Buffer.concat(names.map((name) => readFileSync(join(folder, name))));
  console.log(`${platform}: ${kilobytes(code)} of JavaScript, ${kilobytes(gzipSync(code))} gzipped`);
  if (code.includes(TEST_STORE_KEY)) return `The ${platform} bundle holds the test store, which gives Premium away.`;
  return code.includes(REAL_STORE_MARK) ? null : `The ${platform} bundle lacks the real store.`;
}

const exportFolder = process.argv[2];
const faults = exportFolder
  ? PLATFORMS.flatMap((platform) => check(exportFolder, platform) ?? [])
  : ["Usage: tsx scripts/check-bundles.ts EXPORT_FOLDER"];
for (const fault of faults) console.error(fault);
if (faults.length > 0) process.exitCode = 1;
else console.log("No bundle holds the test store.");
