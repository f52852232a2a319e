import { readFileSync } from "node:fs";

import {
  back,
  button,
  enlargeText,
  expect,
  expectNoAxeViolations,
  expectNothingCutOff,
  field,
  fill,
  logEarning,
  onboard,
  openTab,
  pick,
  radio,
  save,
  test,
  text,
} from "./support";

const bill = (page) => page.getByTestId("bill").filter({ visible: true });
const nextPayment = (page) => page.getByTestId("next-payment").filter({ visible: true });

async function chooseMonth(page, label, month) {
  await button(page, new RegExp(`^${label}:`)).click();
  await button(page, month).click();
}

/** From the Payments tab. */
async function addTotal(page, year, values, lastMonth) {
  await button(page, `Add ${year} totals`).click();
  if (lastMonth) await chooseMonth(page, "Last month", lastMonth);
  await fill(page, values);
  await save(page);
}

async function recordPayment(page, values = {}) {
  await button(page, "Record a payment").click();
  await fill(page, values);
  await save(page);
}

for (const year of [2026, 2027]) {
  test(`a January 6 newcomer who picks ${year} is shown January 15 and reaches an amount`, async ({ page }) => {
    await onboard(page, { year });
    await button(page, /^Due January 15\. 2026 tax.*in 9 days\. Not known yet/).click();
    await addTotal(page, 2026, { Earnings: "$36,000" });

    await expect(bill(page)).toHaveText("$6,921.44");
    await expect(text(page, "Choose 2026, not 2027")).toBeVisible();
    await button(page, "Record a payment").click();
    await expect(radio(page, "2026")).toBeChecked();
    await expect(field(page, "Amount")).toHaveValue("6921.44");
    await save(page);
    await expect(bill(page)).toHaveText("Paid");

    await back(page);
    await expect(button(page, /^Due April 15\. 2027 tax/)).toBeVisible();
    await expect(button(page, `Tax year: ${year}`)).toBeVisible();
  });
}

test("last year's job is added beside January's amount, which opens its math", async ({ page }) => {
  await onboard(page, { year: 2027 });
  await button(page, /^Due January 15/).click();
  await addTotal(page, 2026, { Earnings: 10_000 });
  await expect(bill(page)).toHaveText("$1,412.96");

  await button(page, /^W-2 job/).click();
  await fill(page, { "Pay per paycheck": 1500, "Federal tax so far": 2500 });
  await save(page);
  // Wages of $39,000 put the profit, less half of its SE tax, in the 12% bracket: $1,115.22 more.
  await button(page, "$2,528.18 to the IRS. See the math").click();
  await expect(page.getByRole("math")).toHaveAccessibleName(/^IRS, April 15 .* equals, to pay \$2,528\.18$/);

  await back(page);
  await back(page);
  await expect(button(page, "Tax year: 2027")).toBeVisible();
  await expect(text(page, "Also have a W-2 job?")).toBeVisible();
});

test("last year's amount asks for a missing county, and then includes its tax", async ({ page }) => {
  await onboard(page, { state: "Indiana", year: 2027 });
  await button(page, /^Due January 15/).click();
  await addTotal(page, 2026, { Earnings: 40_000 });
  await expect(button(page, /^\$1,067\.14 to Indiana/)).toBeVisible();
  await button(page, "Choose your county").click();
  await pick(page, "County", "Adams");
  await save(page);
  await expect(button(page, /^\$1,645\.93 to Indiana/)).toBeVisible();
});

test("someone two payments behind sees what gets them level, and catches up", async ({ page }) => {
  await onboard(page, { today: "2026-10-01" });
  await openTab(page, "Payments");
  await addTotal(page, 2026, { Earnings: 45000 }, "September");
  await recordPayment(page, { Amount: "3,299.94", "Date paid": "2026-04-10" });

  await expect(button(page, /^April 15, 2026, January to March 2026, Paid$/)).toBeVisible();
  await expect(button(page, /^June 15, 2026, .*Behind/)).toBeVisible();
  await expect(button(page, /^September 15, 2026, .*Behind/)).toBeVisible();
  await expect(bill(page)).toHaveText("$6,457.46");
  await expect(text(page, "Next: $3,217.83 by January 15.")).toBeVisible();
  await expect(button(page, "Behind, pay now, $6,457.46")).toBeVisible();
  await expect(button(page, "Together, by January 15, $9,675.29")).toBeVisible();
  await button(page, "Each week until then, $645.02").click();
  await expect(text(page, "full weeks left")).toBeVisible();
  await expect(text(page, /penalty/i)).toHaveCount(0);

  await recordPayment(page);
  await expect(button(page, /^June 15, 2026, .*Paid late/)).toBeVisible();
  await expect(text(page, "You are not behind")).toBeVisible();
  await expect(bill(page)).toHaveText("$3,217.83");
});

test("a September starter is asked about earlier months, and is not behind", async ({ page }) => {
  await onboard(page, { today: "2026-09-20" });
  await logEarning(page, { pay: 8000 });
  await expect(text(page, "Any gig income in 2026 before September?")).toBeVisible();
  await expect(button(page, /^Due January 15\..*more than your set-aside so far/)).toBeVisible();
  await button(page, "No, I started in September").click();
  await expect(text(page, /before September/)).toHaveCount(0);

  await openTab(page, "Payments");
  await expect(button(page, /Nothing due$/)).toHaveCount(3);
  await expect(text(page, "You are not behind")).toBeVisible();
});

test("saved totals open by month, and saving again replaces them", async ({ page }) => {
  await onboard(page, { year: 2026 });
  await openTab(page, "Payments");
  await addTotal(page, 2026, { Earnings: 36000, "Work miles": 30000, Expenses: 1200 });

  await openTab(page, "Entries");
  await button(page, /^Miles, 2,500 mi, December 31, 2026, Total for all of December/).click();
  const december = page.getByRole("group", { name: "December" });
  await expect(field(december, "Earnings")).toHaveValue("3000");
  await field(december, "Earnings").fill("12,50");
  await button(page, "Save").click();
  await expect(text(december, /comma could mean two things/)).toBeVisible();
  await field(december, "Earnings").fill("4000");
  await save(page);

  await openTab(page, "Home");
  await expect(button(page, /^Gross earnings, \$37,000\.00/)).toBeVisible();
});

test("each government is paid by itself, and a payment can be edited and deleted", async ({ page }) => {
  await onboard(page, { state: "Illinois", year: 2027 });
  await openTab(page, "Payments");
  await addTotal(page, 2026, { Earnings: 36000 });

  await button(page, "Record a payment").click();
  await radio(page, "2027").click();
  await expect(text(page, "The payment due in January is for 2026")).toBeVisible();
  await radio(page, "2026").click();
  await expect(field(page, "Amount")).toHaveValue("6921.44");
  await radio(page, "Illinois").click();
  await expect(field(page, "Amount")).toHaveValue(/^15\d\d\.\d\d$/);
  await save(page);
  await expect(bill(page)).toHaveText("$6,921.44");

  await button(page, /^Illinois, .*Paid January 6, 2027/).click();
  await fill(page, { Amount: 500 });
  await save(page);
  await button(page, /^Illinois, \$500\.00, Paid January 6, 2027/).click();
  await button(page, "Delete payment").click();
  await button(page, "Delete").click();
  await expect(text(page, "Paid for 2026")).toHaveCount(0);
});

test("the web build says that it reminds through the calendar, and gives the file", async ({ page }) => {
  await onboard(page, { today: "2027-01-10" });
  await expect(text(page, "Due soon")).toBeVisible();
  await openTab(page, "Payments");
  const download = page.waitForEvent("download");
  await button(page, /Add to calendar.*A browser cannot send reminders/).click();
  expect(readFileSync(await (await download).path(), "utf8")).toContain("DTSTART:20270115T090000\r\n");
});

test("a link to a date that does not exist lands on Payments", async ({ page }) => {
  await onboard(page);
  await page.goto("/payment-due?year=1999&date=soon");
  await expect(text(page, "Due dates")).toBeVisible();
});

for (const colorScheme of ["light", "dark"]) {
  test(`the payment screens are accessible in ${colorScheme}, at 320 px and with large text`, async ({ page }) => {
    const check = async () => {
      await expectNoAxeViolations(page);
      await expectNothingCutOff(page);
    };
    await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
    await page.setViewportSize({ width: 320, height: 640 });
    await onboard(page, { today: "2027-01-12", state: "Hawaii", year: 2026 });
    await enlargeText(page);
    await openTab(page, "Payments");
    await check();

    await button(page, "Add 2026 totals").click();
    await fill(page, { Earnings: 48000, Expenses: 300 });
    await check();
    await radio(page, "By month").click();
    await check();
    await radio(page, "One total").click();
    await save(page);
    await check();

    await button(page, "How to pay").click();
    await check();
    await button(page, "Record a payment").click();
    await check();
    await back(page);
    await back(page);
    await openTab(page, "Home");
    await expect(nextPayment(page)).toBeVisible();
    await check();
  });
}
