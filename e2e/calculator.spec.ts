import {
  addJob,
  button,
  expect,
  field,
  fill,
  logCost,
  logEarning,
  onboard,
  openApp,
  openEstimate,
  openTab,
  pick,
  radio,
  save,
  setAside,
  test,
  text,
} from "./support";

test("checks 1 and 2: $1,000 in Texas owes $141.30, shown step by step, and is still there after a reload", async ({
  page,
}) => {
  await onboard(page);
  await logEarning(page, { pay: "$1,000" });
  await expect(setAside(page)).toHaveText("$141.30");
  await expect(text(page, "Your 2027 set-aside went up $141.30")).toBeVisible();

  await page.reload();
  await expect(setAside(page)).toHaveText("$141.30");
  await openEstimate(page);
  const line = button(page, "Self-employment tax, $141.30");
  await expect(line).toHaveAttribute("aria-expanded", "false");
  await line.click();
  await expect(line).toHaveAttribute("aria-expanded", "true");
  await expect(page.getByRole("group", { name: "Self-employment tax, step by step" })).toContainText(
    /\$1,000\.00.*× 92\.35%.*= \$923\.50.*\$923\.50.*× 15\.3%.*= \$141\.30/,
  );
});

test("check 5: withholding above the job's share lowers the set-aside by the excess, and never below $0", async ({
  page,
}) => {
  await onboard(page, { year: 2026 });
  await logEarning(page, { pay: 6000, date: "2026-01-15" });
  await addJob(page, "Every month", { "Pay per paycheck": 5000, "Federal tax so far": 5020 });
  await expect(setAside(page)).toHaveText("$1,516.90");
  await addJob(page, "Every month", { "Federal tax so far": 5520 });
  await expect(setAside(page)).toHaveText("$1,016.90");
  await addJob(page, "Every month", { "Federal tax so far": 9000 });
  await expect(setAside(page)).toHaveText("$0.00");

  await openTab(page, "More");
  await button(page, /^W-2 job/).click();
  await button(page, "Remove this job").click();
  await button(page, "Remove").click();
  await expect(text(page, "Removed. Your 2026 set-aside went up $847.77")).toBeVisible();
});

test("check 6: Maryland requires a county, and gets a local line", async ({ page }) => {
  await openApp(page);
  await pick(page, "State", "Maryland");
  await button(page, "Get started").click();
  await expect(text(page, "Choose your county")).toBeVisible();
  await pick(page, "County", "montgomery");
  await radio(page, "2026").click();
  await button(page, "Get started").click();
  await logEarning(page, { pay: 40_000, date: "2026-01-15" });
  await openEstimate(page);
  await expect(button(page, /^Montgomery County.*, \$97\d\.\d\d$/)).toBeVisible();
});

test("a Pennsylvania municipality is found as its name is typed, and Indiana is asked for its county", async ({
  page,
}) => {
  await onboard(page, { state: "Indiana", year: 2026 });
  await logEarning(page, { pay: 20_000, date: "2026-01-15" });
  await button(page, "Choose your county").click();
  await pick(page, "State", "PA");
  await pick(page, "Municipality and school district", "abbottstown boro");
  await save(page);
  await expect(text(page, "Your local tax is missing")).toBeHidden();
  await openEstimate(page);
  await expect(button(page, /^Abbottstown.*, \$300\.00$/)).toBeVisible();
});

test("in Ohio, Home asks about city tax until it is answered", async ({ page }) => {
  await onboard(page, { state: "Ohio" });
  await expect(text(page, "Most Ohio cities tax gig profit")).toBeVisible();
  await button(page, "It has none").click();
  await expect(text(page, "Most Ohio cities tax gig profit")).toBeHidden();
});

test("a week of earnings, trips and expenses adds up on Home", async ({ page }) => {
  await onboard(page);
  await logEarning(page, { pay: "412.5", tips: "63.25", hours: 7.5, date: "2027-01-02" });
  await logEarning(page, { pay: " $1,234.5 ", hours: 20, platform: "door dash" });
  await logCost(page, "Trip", { Miles: 88.4 });
  await logCost(page, "Expense", { Amount: 80, "Share used for work": 25 }, "Phone");
  for (const name of [
    "Gross earnings, $1,710.25",
    "Expenses, $20.00",
    "Mileage, $67.18",
    "Net profit, $1,623.07",
    "Yours to spend, $1,393.74",
  ]) {
    await expect(button(page, name)).toBeVisible();
  }
  await expect(setAside(page)).toHaveText("$229.33");
  await expect(button(page, /^Effective hourly rate, \$50\.68/)).toBeVisible();
});

test("bad input gets a message beside its field, and nothing typed is lost", async ({ page }) => {
  await onboard(page);
  await button(page, "Log an entry").click();
  await fill(page, { "Pay, without tips": "12,50", Tips: "1000001", Hours: 25, Date: "2024-05-01" });
  await button(page, "Save").click();
  for (const message of [
    "That comma could mean two things",
    "from $0 to $1,000,000",
    "hours from 0 to 24",
    "date in 2026 or 2027",
    "Choose or type the app",
  ]) {
    await expect(text(page, message)).toBeVisible();
  }
  await expect(field(page, "Pay, without tips")).toBeFocused();

  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await expect(field(page, "Pay, without tips")).toHaveValue("12,50");
  await radio(page, "Trip").click();
  await fill(page, { Miles: 2001 });
  await expect(text(page, "miles from 0 to 2,000")).toBeVisible();
  await fill(page, { Miles: 10, Date: "2027-01-05" });
  await save(page);
  await expect(button(page, "Mileage, $7.60")).toBeVisible();
});

test("a double tap saves once, and the last platform is filled in next time", async ({ page }) => {
  await onboard(page);
  await logEarning(page, { pay: 1, platform: "Uber" });
  await logEarning(page, { pay: 2, platform: "Lyft" });
  await button(page, "Log an entry").click();
  await expect(radio(page, "Lyft")).toBeChecked();
  await fill(page, { "Pay, without tips": 100 });
  await button(page, "Save").evaluate((element) => [element.click(), element.click()]);
  await expect(button(page, "Gross earnings, $103.00")).toBeVisible();
  await expect(page).toHaveURL("/");
  await page.reload();
  await expect(button(page, "Gross earnings, $103.00")).toBeVisible();
});

test("in January, today's shift starts the new year and last year stays whole", async ({ page }) => {
  await onboard(page, { year: 2026 });
  await logEarning(page, { pay: 5000, date: "2026-01-20" });
  await button(page, "Log an entry").click();
  await fill(page, { "Pay, without tips": 1000 });
  await button(page, "Save").click();
  await button(page, "Cancel").click();
  await expect(field(page, "Pay, without tips")).toHaveValue("1000");
  await button(page, "Save").click();
  await button(page, "Start 2027 and save").click();

  await expect(text(page, "Check your details for 2027")).toBeVisible();
  await pick(page, "State", "Illinois");
  await save(page);
  await expect(setAside(page)).toHaveText("$141.30");
  await button(page, "Tax year: 2027").click();
  await button(page, "2026").click();
  await expect(setAside(page)).toHaveText("$706.48");
});

test("the day turns at midnight", async ({ page }) => {
  await page.clock.install();
  await onboard(page, { today: "2027-01-14" });
  await logEarning(page, { pay: 1500 });
  await expect(button(page, /^Projected gig tax, \$211\.94/)).toBeVisible();
  await page.clock.fastForward("13:00:00");
  await expect(button(page, /^Projected gig tax, \$6,9/)).toBeVisible();
});

test("the theme is kept", async ({ page }) => {
  await onboard(page);
  await page.goto("/settings");
  await radio(page, "Dark").click();
  await page.reload();
  await expect(radio(page, "Dark")).toBeChecked();
  await expect(page.getByRole("banner")).toHaveCSS("background-color", "rgb(17, 17, 17)");
});
