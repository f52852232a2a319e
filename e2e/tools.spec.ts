import { button, expect, fill, logEarning, onboard, openTool, radio, save, setAside, test, text } from "./support";

test("check 3: the Simulator's change is the new estimate less the old one, and nothing is saved", async ({ page }) => {
  await onboard(page);
  await logEarning(page, { pay: 5000 });
  await openTool(page, "Simulator");
  await fill(page, { "Extra earnings": 500 });
  await expect(page.getByTestId("new-set-aside")).toHaveText("$777.13");
  await expect(button(page, "Change in set-aside, $70.65")).toBeVisible();
  await expect(button(page, "Marginal tax rate, 14.13%")).toBeVisible();

  await radio(page, "Shifts").click();
  await fill(page, { "Number of shifts": 4, "Pay per shift": "12,50" });
  await expect(text(page, "That comma could mean two things")).toBeVisible();
  await fill(page, { "Pay per shift": 125, "Hours each": 5 });
  await expect(button(page, "You keep per hour, $21.47")).toBeVisible();

  await page.goto("/");
  await expect(setAside(page)).toHaveText("$706.48");
  await logEarning(page, { pay: 500 });
  await expect(text(page, "went up $70.65, to $777.13")).toBeVisible();
});

test.describe("with three platforms", () => {
  const names = (page) => page.getByRole("heading", { level: 3 });

  test.beforeEach(async ({ page }) => {
    await onboard(page);
    await logEarning(page, { pay: 900, platform: "Instacart" });
    await logEarning(page, { pay: 400, hours: 20, platform: "Uber" });
    await logEarning(page, { pay: 150, hours: 5, platform: "Lyft" });
    await openTool(page, "Platforms");
  });

  test("check 4: they are sorted by net per hour, best first", async ({ page }) => {
    await expect(names(page)).toHaveText(["Lyft", "Uber", "Instacart"]);
    await expect(button(page, /^Net per hour/)).toHaveText([/\$30\.00/, /\$20\.00/]);
    await expect(text(page, "—")).toHaveCount(3);
  });

  test("one can be renamed, and one in use is deleted only by moving its entries", async ({ page }) => {
    await button(page, "Edit Lyft").click();
    await fill(page, { Name: "uber" });
    await button(page, "Save").click();
    await expect(text(page, "You already have one with that name")).toBeVisible();
    await fill(page, { Name: "Rides" });
    await save(page);

    await button(page, "Edit Uber").click();
    await button(page, "Delete this platform").click();
    await expect(text(page, "1 entry uses this platform")).toBeVisible();
    await button(page, "Move to Rides").click();
    await expect(names(page)).toHaveText(["Rides", "Instacart"]);
    await expect(button(page, "Net per hour, $22.00")).toBeVisible();
  });
});
