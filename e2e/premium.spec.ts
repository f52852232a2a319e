import { mileageLog } from "@/lib/services/premium/mileage-log";
import { filingDocument } from "@/lib/services/premium/pdf/document";
import { busyDriverYear } from "@/test-support/busy-driver";

import { subscribe } from "./premium-support";
import {
  addJob,
  back,
  button,
  enlargeText,
  expect,
  expectNoAxeViolations,
  expectNothingCutOff,
  field,
  fill,
  logCost,
  logEarning,
  onboard,
  openTab,
  openTool,
  radio,
  save,
  test,
  text,
} from "./support";

const TRIP = { Miles: 12, "Business purpose": "Deliveries", Start: "Home", End: "Downtown" };

test("check 8: in Premium, a trip without a purpose gets a field error", async ({ page }) => {
  await onboard(page, { year: "2027" });
  await subscribe(page);
  await button(page, "Log an entry").last().click();
  await radio(page, "Trip").click();
  await fill(page, { ...TRIP, "Business purpose": " " });
  await button(page, "Save").click();
  await expect(text(page, "Enter the trip's business purpose.")).toBeVisible();
  await expect(field(page, "Business purpose")).toHaveAttribute("aria-invalid", "true");
  await fill(page, TRIP);
  await save(page);
});

test("check 9: last year's $4,000 against a projected $10,000 gives $4,000", async ({ page }) => {
  await onboard(page, { today: "2027-10-19", fields: { "Total tax": 4000, AGI: "60,000" } });
  await subscribe(page);
  await logEarning(page, { pay: "38,756.77" });
  await openTool(page, "Safe harbor");
  await expect(button(page, "Projected federal tax, $10,000.00")).toBeVisible();
  await expect(page.getByTestId("safe-harbor")).toHaveText("$4,000.00");
  await expect(button(page, "January 18, 2028, $1,000.00")).toBeVisible();
  await button(page, /^Required for the year/).click();
  await expect(text(page, "take the smaller amount")).toBeVisible();
});

test("a trip from before the upgrade is incomplete until it is filled in", async ({ page }) => {
  await onboard(page, { year: "2027" });
  await logCost(page, "Trip", { Miles: 30 });
  await subscribe(page);
  await logCost(page, "Trip", TRIP);
  await openTool(page, "Mileage log");
  await radio(page, "Incomplete (1)").click();
  await expect(text(page, "Home to Downtown")).toBeHidden();
  await button(page, /Incomplete: needs purpose, start, end/).click();
  await fill(page, { ...TRIP, Miles: 30 });
  await save(page);
  await expect(text(page, "Home to Downtown")).toHaveCount(2);

  await button(page, "Enter the year's total miles").click();
  await fill(page, { "Total miles for the year": "1,000" });
  await save(page);
  await expect(text(page, "958")).toBeVisible();
});

test("a custom category goes under Other expenses, and is deleted only by moving its entries", async ({ page }) => {
  await onboard(page, { year: "2027" });
  await subscribe(page);
  await openTool(page, "Custom categories");
  await button(page, "Add a category").click();
  await fill(page, { Name: " tolls" });
  await button(page, "Save").click();
  await expect(text(page, "You already have one with that name.")).toBeVisible();
  await fill(page, { Name: "Bags" });
  await save(page);
  await back(page);
  await openTab(page, "Home");
  await logEarning(page, { pay: 500 });
  await logCost(page, "Expense", { Amount: 40 }, "Bags");
  await openTool(page, "Schedule C");
  await expect(button(page, "Other expenses, $40.00, Line 27b")).toBeVisible();
  await expect(button(page, "Net profit, $460.00, Line 31")).toBeVisible();
  await back(page);

  await openTool(page, "Custom categories");
  await button(page, /^Bags/).click();
  await fill(page, { Name: "Hot bags" });
  await save(page);
  await button(page, /^Hot bags/).click();
  await button(page, "Delete this category").click();
  await button(page, "Move to Supplies").click();
  await expect(text(page, "No categories of your own")).toBeVisible();
  await back(page);
  await openTool(page, "Schedule C");
  await expect(button(page, "Supplies, $40.00, Line 22")).toBeVisible();
});

test("the W-4 amount is the whole of Step 4(c), and Insights opens with a second year", async ({ page }) => {
  await onboard(page, { today: "2026-05-26" });
  await subscribe(page);
  await logEarning(page, { pay: 4000 });
  await addJob(page, "Every month", { "Pay per paycheck": 4000, "Pay date": "2026-03-31", "Federal tax so far": 1200 });
  await openTool(page, "W-4 optimizer");
  await expect(page.getByTestId("w4-amount")).toHaveText("$163.52");
  await fill(page, { "Step 4(c) on your W-4 now": "$100" });
  await expect(page.getByTestId("w4-amount")).toHaveText("$263.52");
  await back(page);

  await openTool(page, "Insights");
  await expect(text(page, "Opens with a second year")).toBeVisible();
  await back(page);
  await openTab(page, "Home");
  await logEarning(page, { pay: 3200, date: "2025-05-26" });
  await logEarning(page, { pay: 9000, date: "2025-05-27" });
  await openTool(page, "Insights");
  await expect(text(page, "Up $800.00 (25%)")).toHaveCount(2);
});

test("every Premium screen is accessible in both themes, and holds at 320 px and 200% text", async ({ page }) => {
  await onboard(page, { today: "2026-10-06", state: "Illinois", fields: { "Total tax": 4000, AGI: 60_000 } });
  await subscribe(page);
  await logEarning(page, { pay: 24_000, date: "2026-01-09" });
  await logEarning(page, { pay: 9000, date: "2025-01-09" });
  await logCost(page, "Trip", TRIP);
  await addJob(page, "Every month", { "Pay per paycheck": 4000, "Pay date": "2026-03-31", "Federal tax so far": 900 });
  await page.setViewportSize({ width: 320, height: 640 });
  await enlargeText(page);
  for (const tool of ["Schedule C", "Mileage log", "Custom categories", "Safe harbor", "W-4 optimizer", "Insights"]) {
    await openTool(page, tool);
    await expect(page.getByRole("heading", { name: tool, level: 1 })).toBeVisible();
    await expectNothingCutOff(page);
    for (const colorScheme of ["light", "dark"]) {
      await page.emulateMedia({ colorScheme });
      await expectNoAxeViolations(page);
    }
    await back(page);
  }
});

test("the PDF opens for printing as its own document, with users' text intact", async ({ page }) => {
  await page.addInitScript(() => (window.print = () => (top.printed = document.body.textContent)));
  await onboard(page, { year: "2027" });
  await subscribe(page);
  await logCost(page, "Trip", { ...TRIP, End: "<b>Café</b> & Co" });
  await openTool(page, "Filing PDF");
  await expect
    .poll(() => page.evaluate(() => window.printed ?? ""))
    .toMatch(/^2027 Schedule C breakdown.*safe-harbor summary.*<b>Café<\/b> & Co/);
});

test("a year of 1,500 trips prints on Letter pages, one sheet to a page", async ({ page }, testInfo) => {
  const { estimate, entries } = busyDriverYear(1500);
  await page.setContent(filingDocument(estimate, mileageLog(entries)));
  await expect(page.locator(".log tbody tr:not(.total)")).toHaveCount(1500);

  const pdf = await page.pdf({ preferCSSPageSize: true, path: testInfo.outputPath("filing.pdf") });
  const pages = pdf.toString("latin1").match(/\/MediaBox \[0 0 612 792\]/g);
  expect(pages).toHaveLength(await page.locator("section").count());
});
