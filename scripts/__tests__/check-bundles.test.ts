import { spawnSync } from "node:child_process";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { TEST_STORE_KEY } from "@/lib/device/billing/test-store-state";

function checkExport(files) {
  const folder = mkdtempSync(join(tmpdir(), "bundles-"));
  for (const [path, code] of Object.entries(files)) {
    const file = join(folder, "_expo/static/js", path);
    mkdirSync(join(file, ".."), { recursive: true });
    writeFileSync(file, code);
  }
  const script = ["--import", "tsx", "scripts/check-bundles.ts", folder];
  const result = spawnSync(process.execPath, script, { encoding: "utf8" });
  rmSync(folder, { recursive: true });
  return result;
}

const CLEAN = { "web/a.js": "StoreBilling", "ios/a.js": "StoreBilling", "android/a.js": "StoreBilling" };

test("passes a clean export, and prints its sizes", () => {
  expect(checkExport(CLEAN)).toMatchObject({ status: 0, stdout: expect.stringMatching(/android: \d+ kB/) });
});

test("fails on the test store in any bundle", () => {
  const result = checkExport({ ...CLEAN, "ios/b.js": `"${TEST_STORE_KEY}"` });
  expect(result).toMatchObject({ status: 1, stderr: expect.stringMatching("ios bundle holds the test store") });
});

test("fails on bundles that it cannot search", () => {
  const { status, stderr } = checkExport({ "web/a.js": "", "ios/a.hbc": "StoreBilling" });
  expect(status).toBe(1);
  expect(stderr).toMatch(/web bundle lacks the real store[^]*ios holds no[^]*android holds no/);
});
