import { TEST_STORE_KEY } from "@/lib/device/billing/test-store-state";

import { button, expect, openTab, openTool, text } from "./support";

/** Replaces what the test store holds and how it behaves. */
export const setStore = (page, state) =>
  page.evaluate(([key, json]) => localStorage.setItem(key, json), [TEST_STORE_KEY, JSON.stringify(state)]);

export const resume = (page) => page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

/** Buys the yearly plan from the test store, and ends on Home. */
export async function subscribe(page) {
  await openTool(page, "Filing PDF");
  await button(page, /^Subscribe/).click();
  await expect(text(page, "Premium is active")).toBeVisible();
  await button(page, "Continue").click();
  await openTab(page, "Home");
  await expect(page).toHaveURL("/");
}

export async function openSettings(page) {
  await openTab(page, "More");
  await button(page, /^Settings/).click();
}
