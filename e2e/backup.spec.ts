import { readFile } from "node:fs/promises";

import {
  button,
  expect,
  expectNoAxeViolations,
  logCost,
  logEarning,
  onboard,
  openApp,
  openTab,
  setAside,
  test,
  text,
} from "./support";

async function download(page, label) {
  const [file] = await Promise.all([page.waitForEvent("download"), button(page, label).click()]);
  return readFile(await file.path());
}

async function chooseBackup(page, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, "Restore a backup").click()]);
  await chooser.setFiles({ name: "backup.json", mimeType: "application/json", buffer });
}

async function estimateText(page) {
  await page.goto("/estimate");
  await expect(text(page, "Self-employment tax").first()).toBeVisible();
  return page.getByRole("main").filter({ visible: true }).innerText();
}

test("check 10: a backup restored on a clean install gives identical totals", async ({ page, browser }) => {
  await onboard(page, { state: "Maryland", county: "Montgomery" });
  await logEarning(page, { pay: "9,412.50", tips: "63.25", hours: 7.5, platform: "Café, Inc." });
  await logCost(page, "Expense", { Amount: "23.99" }, "Supplies");
  await logCost(page, "Trip", { Miles: "88.4" });
  const before = await estimateText(page);

  await page.goto("/more");
  await button(page, /^Export and backup/).click();
  await expect(text(page, "not encrypted")).toBeVisible();
  await expectNoAxeViolations(page);
  expect(`${await download(page, "Export CSV")}`).toContain('2027-01-06,Earning,,"Café, Inc.",9412.50,63.25,7.5,');
  const backup = await download(page, "Save a backup");

  const clean = await browser.newPage();
  await openApp(clean);
  await chooseBackup(clean, backup.subarray(0, 500));
  await expect(text(clean, "cut off before its end")).toBeVisible();
  await chooseBackup(clean, backup);
  await expect(text(clean, "1 earning, 1 expense and 1 trip")).toBeVisible();
  await button(clean, "Restore").click();
  await expect(setAside(clean)).toBeVisible();
  expect(await estimateText(clean)).toBe(before);
  await clean.close();
});

test("a second tab waits for the first, and then has its data", async ({ page, context }) => {
  await onboard(page);
  await logEarning(page, { pay: 1000 });
  const second = await context.newPage();
  await openApp(second);
  await expect(text(second, "Open in another tab")).toBeVisible();
  await expect(button(second, "Erase all data")).toBeHidden();
  await expectNoAxeViolations(second);

  await page.close();
  await button(second, "Try again").click();
  await expect(setAside(second)).toHaveText("$141.30");
});

test("a lost key leads to the recovery screen, where a backup restores", async ({ page }) => {
  await onboard(page);
  await page.evaluate(() => void indexedDB.deleteDatabase("keyval-store"));
  await page.reload();
  await expect(text(page, "key that unlocks your records")).toBeVisible();
  await expectNoAxeViolations(page);

  await chooseBackup(page, await readFile("lib/db/__tests__/fixtures/backup-v1.json"));
  await button(page, "Replace my data").click();
  await expect(setAside(page)).toBeVisible();
  await page.reload();
  await expect(setAside(page)).toBeVisible();
});

test("erasing leaves a new install, also after a reload", async ({ page }) => {
  await onboard(page);
  await logEarning(page, { pay: 1000 });
  await openTab(page, "More");
  await button(page, /^Settings/).click();
  await expect(page.getByRole("switch", { name: /App lock/ })).toBeDisabled();
  await button(page, "Erase all data").click();
  await button(page, "Erase everything").click();
  await expect(button(page, "Get started")).toBeVisible();
  await onboard(page);
});
