import {
  button,
  expect,
  fill,
  logCost,
  logEarning,
  onboard,
  openTab,
  radio,
  save,
  setAside,
  test,
  text,
} from "./support";

const rows = (page) => button(page, /, (January|December) \d+, 202\d/);

test.beforeEach(async ({ page }) => {
  await onboard(page);
  await logEarning(page, { pay: 1000, date: "2027-01-02" });
  await logEarning(page, { pay: 50, platform: "Lyft", date: "2026-12-30" });
  await logCost(page, "Expense", { Amount: 12 }, "Tolls");
  await openTab(page, "Entries");
});

test("entries are listed newest first, and can be filtered", async ({ page }) => {
  await expect(rows(page)).toHaveText([/Tolls/, /Uber/, /Lyft/]);
  await radio(page, "Earnings").click();
  await expect(rows(page)).toHaveText([/Uber/, /Lyft/]);
  await button(page, "Year: All years").click();
  await button(page, "2026").click();
  await expect(rows(page)).toHaveText([/Lyft/]);
  await button(page, "Platform: All platforms").click();
  await button(page, "Uber").click();
  await expect(text(page, "No entries match")).toBeVisible();
});

test("a tap edits an entry, and the list and Home follow", async ({ page }) => {
  await button(page, /^Uber/).click();
  await fill(page, { "Pay, without tips": 2012, Date: "2027-01-06" });
  await save(page);
  await expect(rows(page)).toHaveText([/Uber.*\$2,012\.00/, /Tolls/, /Lyft/]);
  await openTab(page, "Home");
  await expect(setAside(page)).toHaveText("$282.59");
});

test("a swipe deletes only after confirmation, and a button does the same", async ({ page }) => {
  const swipe = async () => {
    const { x, y, width } = await button(page, /^Tolls/).boundingBox();
    await page.mouse.move(x + width - 20, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + width - 200, y + 20, { steps: 12 });
    await page.mouse.up();
    await expect(page.getByRole("dialog", { name: "Delete this expense?" })).toBeVisible();
  };
  await swipe();
  await button(page, "Cancel").click();
  await expect(rows(page)).toHaveCount(3);
  await page.reload();
  await swipe();
  await button(page, "Delete").click();
  await expect(rows(page)).toHaveText([/Uber/, /Lyft/]);

  await button(page, /^Lyft/).click();
  await button(page, "Delete this earning").click();
  await button(page, "Delete").click();
  await expect(rows(page)).toHaveText([/Uber/]);
});
