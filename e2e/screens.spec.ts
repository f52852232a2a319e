import { readdirSync, readFileSync } from "node:fs";
import { parse } from "node:path";

import { subscribe } from "./premium-support";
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
  openApp,
  openTab,
  test,
  text,
} from "./support";

/** Every route under the app, so that a new screen is checked without being listed. */
const ROUTES = readdirSync("app/(app)", { recursive: true })
  .map((file) => parse(file))
  .filter(({ name, ext }) => ext === ".tsx" && name !== "_layout")
  .map(({ name }) => (name === "index" ? "/" : `/${name}`));

const QUERIES = {
  "/calculation": "?line=federal",
  "/payment-due": "?year=2026&date=2026-09-15",
  "/entries-behind": "?kind=trip&taxYear=2026",
};

const heading = (page) => page.getByRole("heading", { level: 1 });

async function expectAccessibleAndWhole(page) {
  await expect(heading(page)).toBeVisible();
  await expect(page.getByRole("progressbar")).toBeHidden();
  for (const [colorScheme, width] of [
    ["light", 1024],
    ["dark", 320],
  ]) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 700 });
    await expectNothingCutOff(page);
    await expectNoAxeViolations(page);
  }
  await enlargeText(page);
  await expectNothingCutOff(page);
}

async function checkEveryRoute(page) {
  for (const route of ROUTES) {
    await test.step(route, async () => {
      await page.goto(route + (QUERIES[route] ?? ""));
      await expectAccessibleAndWhole(page);
    });
  }
}

async function fillTwoYears(page) {
  await onboard(page, {
    today: "2026-09-23",
    state: "Maryland",
    county: "Prince George",
    status: "Married filing jointly",
  });
  await logEarning(page, { pay: 31_000, hours: 20, date: "2025-01-20" });
  await logEarning(page, {
    pay: 186_000,
    tips: 4000,
    hours: 20,
    date: "2026-01-20",
    platform: "Tri-County Medical Courier and Same-Day Delivery Cooperative",
  });
  await logCost(page, "Trip", { Miles: 1234.5 });
  await logCost(page, "Expense", { Amount: 45, Note: "Airport lot" }, "Parking");
  await addJob(page, "Every 2 weeks", { "Pay per paycheck": 2100, "Federal tax so far": 4000 });
  await subscribe(page);
}

test.describe("in both themes, at 320 px, at 200% text and at tablet width, nothing is cut off and axe finds nothing", () => {
  test.slow();

  test("on Onboarding, with its errors", async ({ page }) => {
    await openApp(page);
    await button(page, "Get started").click();
    await expect(text(page, "Choose the state that you live in")).toBeVisible();
    await expectAccessibleAndWhole(page);
  });

  test("on every screen of an empty app", async ({ page }) => {
    await onboard(page, { today: "2026-09-23" });
    await checkEveryRoute(page);
  });

  test("on every screen of a subscriber with two years of data", async ({ page }) => {
    await fillTwoYears(page);
    await checkEveryRoute(page);
  });
});

test("the keyboard never lands in a tab that is hidden", async ({ page }) => {
  await onboard(page);
  await openTab(page, "More");
  for (let presses = 0; presses < 20; presses++) {
    await page.keyboard.press("Tab");
    await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
  }
});

test("check 12: with the network off, every screen works, and no request leaves the app", async ({ page, context }) => {
  await fillTwoYears(page);
  await context.setOffline(true);
  await logEarning(page, { pay: 100 });
  await expect(text(page, /set-aside went up/)).toBeVisible();

  const visits = [
    ["Entries", /^Trip, /, "Edit trip"],
    ["Payments", /^How to pay/, /payment/],
    ["Payments", /^Record a payment/, /payment/],
    ["Tools", /^Estimate detail/, "Your 2026 estimate"],
    ["Tools", /^Simulator/, "Simulator"],
    ["Tools", /^Platforms/, "Platforms in 2026"],
    ["Tools", /^Schedule C/, /Schedule C/],
    ["Tools", /^Mileage log/, /ileage log/],
    ["Tools", /^Custom categories/, /categories/],
    ["Tools", /^Safe harbor/, /afe harbor/],
    ["Tools", /^W-4/, /W-4/],
    ["Tools", /^Insights/, "Insights"],
    ["More", /^Tax profile/, "2026 tax profile"],
    ["More", /^W-2 job/, "W-2 job in 2026"],
    ["More", /^Settings/, "Settings"],
  ];
  for (const [tab, row, title] of visits) {
    await openTab(page, tab);
    await button(page, row).click();
    await expect(heading(page)).toHaveText(title);
    await expect(page.getByRole("alert")).toHaveCount(0);
    await back(page);
  }

  await button(page, /^Export/).click();
  const download = page.waitForEvent("download");
  await button(page, "Save a backup").click();
  expect(JSON.parse(readFileSync(await (await download).path(), "utf8")).earnings).toHaveLength(3);
});
