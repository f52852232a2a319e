import { openSettings, resume, setStore, subscribe } from "./premium-support";
import {
  back,
  button,
  expect,
  expectNoAxeViolations,
  field,
  fill,
  logCost,
  logEarning,
  onboard,
  openTab,
  openTool,
  radio,
  save,
  setAside,
  test,
  text,
} from "./support";

const YEARLY = { active: true, plan: "yearly", expiresAt: "2028-01-06T18:00:00.000Z" };
const unreachable = (page) => text(page, "Can't reach the store");

test.beforeEach(({ page }) => onboard(page, { year: "2027" }));

test("check 7: on the free tier, PDF export opens the paywall", async ({ page }) => {
  await openTool(page, "Filing PDF");
  await expect(radio(page, /^Yearly.*\$39\.99 a year/)).toBeChecked();
  await expect(radio(page, /^Monthly.*\$4\.99 a month/)).toBeVisible();
  await expect(button(page, "Restore purchase")).toBeVisible();
  await expect(text(page, "renews by itself")).toBeVisible();
  await expect(text(page, "Test purchase")).toBeVisible();
  await expectNoAxeViolations(page);
});

test("a link to a locked tool shows the paywall, and a purchase opens the tool for good", async ({ page }) => {
  await page.goto("/safe-harbor");
  await radio(page, /^Monthly/).click();
  await button(page, "Subscribe for $4.99 a month").click();
  await expect(page.getByRole("heading", { name: "Safe harbor" })).toBeVisible();
  await page.goto("/settings");
  await expect(text(page, "Premium, monthly plan")).toBeVisible();
});

test("a canceled, refused or pending purchase unlocks nothing until the store approves it", async ({ page }) => {
  await openTool(page, "Filing PDF");
  const buyWhen = async (behavior) => {
    await expect(button(page, /^Subscribe/)).toBeEnabled();
    await setStore(page, { behavior });
    await button(page, /^Subscribe/).click();
  };
  await buyWhen("refuse");
  await expect(unreachable(page)).toBeVisible();
  await buyWhen("canceled");
  await expect(unreachable(page)).toBeHidden();
  await buyWhen("pending");
  await expect(text(page, "waiting for the store's approval")).toBeVisible();

  await setStore(page, { entitlement: YEARLY });
  await resume(page);
  await expect(text(page, "Premium is active")).toBeVisible();
});

test("a slow store shows a spinner, then times out", async ({ page }) => {
  await setStore(page, { behavior: "hang" });
  await openTool(page, "Filing PDF");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(unreachable(page)).toBeVisible();

  await setStore(page, {});
  await button(page, "Try again").click();
  await expect(button(page, /^Subscribe/)).toBeEnabled();
  await setStore(page, { behavior: "hang" });
  await button(page, /^Subscribe/).click();
  await expect(button(page, /^Subscribe/)).toBeDisabled();
  await page.clock.fastForward(90_000);
  await expect(unreachable(page)).toBeVisible();
  await expect(button(page, /^Subscribe/)).toBeEnabled();
});

test("restore says so when offline or when there is nothing, and works once back online", async ({ page, context }) => {
  await openTool(page, "Filing PDF");
  await button(page, "Restore purchase").click();
  await expect(text(page, "no active subscription")).toBeVisible();

  await context.setOffline(true);
  await setStore(page, { entitlement: YEARLY });
  await button(page, "Restore purchase").click();
  await expect(unreachable(page)).toBeVisible();

  await context.setOffline(false);
  await button(page, "Restore purchase").click();
  await expect(text(page, "Premium is active")).toBeVisible();
});

test("offline, a subscriber keeps Premium through the paid period and no longer", async ({ page, context }) => {
  await subscribe(page);
  await context.setOffline(true);
  await setStore(page, {});
  await openSettings(page);
  for (const [day, status] of [
    ["2027-12-30", "Premium, yearly plan"],
    ["2028-01-20", "Premium has ended"],
    ["2026-06-01", "Premium, yearly plan"],
  ]) {
    await page.clock.setSystemTime(`${day}T12:00:00-06:00`);
    await resume(page);
    await expect(text(page, status)).toBeVisible();
  }
});

test("after a lapse, Premium records are read-only and the calculator is whole", async ({ page }) => {
  await subscribe(page);
  await openTool(page, "Custom categories");
  await button(page, "Add a category").click();
  await fill(page, { Name: "Hot bags" });
  await save(page);
  await back(page);
  await openTab(page, "Home");
  await logCost(page, "Expense", { Amount: 24 }, "Hot bags");
  await logCost(page, "Trip", { Miles: 100, "Business purpose": "Deliveries", Start: "Home", End: "Downtown" });

  await openSettings(page);
  await button(page, "End test subscription").click();
  await expect(text(page, "Premium has ended")).toBeVisible();
  await back(page);

  await openTool(page, "Custom categories");
  await expect(text(page, "Hot bags")).toBeVisible();
  await expect(button(page, /^Hot bags|^Add a category/)).toHaveCount(0);
  await back(page);
  await openTool(page, "Mileage log");
  await expect(text(page, "Home to Downtown")).toBeVisible();
  await expect(button(page, /total miles|Home to Downtown/)).toHaveCount(0);
  await back(page);
  await openTool(page, "Safe harbor");
  await expect(button(page, /^Subscribe/)).toBeVisible();
  await back(page);

  await openTab(page, "Entries");
  await button(page, /Deliveries/).click();
  await expect(field(page, "Business purpose")).not.toBeEditable();
  await back(page);
  await openTab(page, "Home");
  await logEarning(page, { pay: 1100 });
  await expect(setAside(page)).toHaveText("$141.30");
});
