// Browser tests run on the export in dist-e2e. `npm run build:e2e` makes it.
import { AxeBuilder } from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";

/** Fails on any uncaught error, and on any request that leaves the app. */
export const test = base.extend({
  page: async ({ page, baseURL }, run) => {
    const faults = [];
    page.on("pageerror", (error) => faults.push(error.message));
    await page.context().route(
      (url) => url.origin !== baseURL,
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await run(page);
    expect(faults).toEqual([]);
  },
});

export { expect };

export const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });
export const radio = (page, name) => page.getByRole("radio", { name, exact: typeof name === "string" });
export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (page, words) => page.getByText(words).filter({ visible: true });
export const setAside = (page) => page.getByTestId("set-aside");
export const openTab = (page, name) => page.getByRole("tab", { name }).click();

export const back = (page) => button(page, "Back").click();
export const openEstimate = (page) => button(page, /^Set aside for taxes/).click();

export async function openTool(page, name) {
  await openTab(page, "Tools");
  await button(page, new RegExp(`^${name}`)).click();
}

/** Opens the app at noon on `today`. The clock then runs on by itself. */
export async function openApp(page, today = "2027-01-06") {
  await page.clock.setSystemTime(`${today}T12:00:00-06:00`);
  await page.goto("/");
}

/** Fills fields by their labels. */
export async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(`${value}`);
}

export async function pick(page, label, query) {
  await button(page, new RegExp(`^${label},`)).click();
  await field(page, `Search for ${label}`).fill(query);
  await page.keyboard.press("Enter");
}

export async function onboard(page, { today, year, state = "Texas", county, city, status, fields = {} } = {}) {
  await openApp(page, today);
  await pick(page, "State", state);
  if (county) await pick(page, "County", county);
  for (const choice of [city, year, status]) if (choice) await radio(page, new RegExp(`^${choice}`)).click();
  await fill(page, fields);
  await button(page, "Get started").click();
  await expect(text(page, "Log your first earning")).toBeVisible();
}

/** Saves the open form and waits for it to close. The address changes a moment later, which matters to a reload. */
export async function save(page) {
  const formUrl = page.url();
  await button(page, "Save").click();
  await expect(button(page, "Save")).toBeHidden();
  await expect(page).not.toHaveURL(formUrl);
}

/** From Home or Entries. */
export async function logEarning(page, { pay, tips = "", hours = "", platform = "Uber", date }) {
  await button(page, "Log an entry").last().click();
  await fill(page, { "Pay, without tips": pay, Tips: tips, Hours: hours, ...(date && { Date: date }) });
  if (await radio(page, "Add new").isVisible()) await radio(page, "Add new").click();
  await fill(page, { "Platform name": platform });
  await save(page);
}

export async function logCost(page, kind, values, category) {
  await button(page, "Log an entry").last().click();
  await radio(page, kind).click();
  if (category) await radio(page, category).click();
  await fill(page, values);
  await save(page);
}

export async function addJob(page, frequency, values) {
  await openTab(page, "More");
  await button(page, /^W-2 job/).click();
  await radio(page, frequency).click();
  await fill(page, values);
  await save(page);
  await openTab(page, "Home");
}

export async function expectNoAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html).join(" | ")}`)).toEqual([]);
}

/** Doubles the browser's text size, as a phone's largest standard setting does. */
export const enlargeText = (page) => page.addStyleTag({ content: "html { font-size: 200% }" });

/** No text or control reaches past either side of the screen. */
export async function expectNothingCutOff(page) {
  const cutOff = () =>
    [...document.querySelectorAll("#root [dir], #root button, #root input")]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        return (
          width > 0 &&
          (left < -1 ||
            right > innerWidth + 1 ||
            (element.tagName !== "INPUT" && element.scrollWidth > element.clientWidth + 2 && element.clientWidth > 0))
        );
      })
      .map((element) => element.textContent.slice(0, 60));
  await expect.poll(() => page.evaluate(cutOff)).toEqual([]);
}
