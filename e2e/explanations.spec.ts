import { readFileSync } from "node:fs";

import {
  addJob,
  back,
  button,
  enlargeText,
  expect,
  expectNoAxeViolations,
  expectNothingCutOff,
  logCost,
  logEarning,
  onboard,
  openEstimate,
  openTab,
  test,
  text,
} from "./support";

const HOUSEHOLDS = {
  "a gig-only user in Texas": { profile: {} },
  "a W-2 worker in Maryland": {
    profile: { state: "Maryland", county: "Anne Arundel" },
    job: { "Pay per paycheck": 2100, "Federal tax so far": 4000, "State tax so far": 3200 },
  },
  "a joint filer in New York City": {
    profile: {
      state: "New York",
      city: "New York City",
      status: "Married filing jointly",
      fields: { "Spouse's wages for the year": 240_000 },
    },
  },
};

const explanations = (page) => page.getByRole("group", { name: /, step by step$/ });

for (const [name, { profile, job }] of Object.entries(HOUSEHOLDS)) {
  test(`every line opens for ${name}, in both themes, at 320 px and at 200% text`, async ({ page }) => {
    await onboard(page, { today: "2026-09-23", ...profile });
    await logEarning(page, { pay: 86_000, tips: 4000, date: "2026-01-20" });
    await logCost(page, "Trip", { Miles: 100 });
    await logCost(page, "Expense", { Amount: 45 }, "Parking");
    if (job) await addJob(page, "Every 2 weeks", job);
    await openEstimate(page);

    const closedLines = page.getByRole("button", { name: /, −?\$?[\d,.]+%?$/, expanded: false });
    await expect(closedLines.first()).toBeVisible();
    const count = await closedLines.count();
    expect(count).toBeGreaterThanOrEqual(14);
    for (let opened = 0; opened < count; opened++) await closedLines.first().click();
    await expect(explanations(page)).toHaveCount(count);
    for (const explanation of await explanations(page).all()) await expect(explanation).toContainText(/Source: .*2026/);

    for (const colorScheme of ["light", "dark"]) {
      await page.emulateMedia({ colorScheme });
      await expectNoAxeViolations(page);
    }
    await page.setViewportSize({ width: 320, height: 640 });
    await enlargeText(page);
    await expectNothingCutOff(page);
  });
}

test.describe("with one earning and one trip", () => {
  const PLATFORM = "*a* [b](c) <i>";

  test.beforeEach(async ({ page }) => {
    await onboard(page, { today: "2026-09-23" });
    await logEarning(page, { pay: 30_000, tips: 10_076, hours: 20, platform: PLATFORM, date: "2026-01-20" });
    await logCost(page, "Trip", { Miles: 100 });
  });

  test("a figure leads to its line, then to its entries, and back", async ({ page }) => {
    await openEstimate(page);
    await button(page, /^Self-employment tax/).click();
    await expect(page.getByRole("math").first()).toHaveAccessibleName(
      /^net profit \$40,000\.00, times, .* equals, net earnings \$36,940\.00$/,
    );
    await button(page, "Open net profit, $40,000.00").click();
    await button(page, "Open mileage, $76.00").click();
    await expect(text(page, "Your 100 miles cut your profit by $76 and your tax by $19.2")).toBeVisible();
    await button(page, "See the trips behind this").click();
    await expect(button(page, /^Trip, 100 mi/)).toBeVisible();
    for (let screens = 0; screens < 3; screens++) await back(page);
    await expect(button(page, /^Self-employment tax/)).toHaveAttribute("aria-expanded", "true");
  });

  test("a figure that is only in a sentence opens too", async ({ page }) => {
    await openTab(page, "Payments");
    await button(page, /^IRS, due so far/).click();
    await button(page, /^Open tax for the year/).click();
    await button(page, /^Open full-year profit/).click();
    await expect(text(page, "August 31 is day 243 of the year.")).toBeVisible();
  });

  test("a tax word opens its meaning, and a switch saves what it promised", async ({ page }) => {
    await openEstimate(page);
    await button(page, "Federal income tax, $2,280.89").click();
    await button(page, "standard deduction").click();
    await expect(text(page, "income that the law leaves untaxed")).toBeVisible();
    await page.getByRole("switch", { name: /^Tips deduction Would save you \$1,181\.08 so far/ }).click();
    await expect(button(page, "Federal income tax, $1,099.81")).toBeVisible();
  });

  test("a platform's name shows exactly as typed", async ({ page }) => {
    await button(page, /^Effective hourly rate/).click();
    await expect(text(page, `${PLATFORM} paid you $40,076.`)).toBeVisible();
  });

  test("the whole calculation is shared as text", async ({ page }) => {
    await openEstimate(page);
    const download = page.waitForEvent("download");
    await button(page, "Share the whole calculation").click();
    expect(readFileSync(await (await download).path(), "utf8")).toContain("$36,940.00 × 15.3% = $5,651.82");
  });
});
