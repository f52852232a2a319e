import { openURL } from "expo-linking";
import { Platform } from "react-native";

import { fakeNativeStore } from "@/test-support/native/store-billing";

import { billing } from "../store";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));
jest.mock("@/modules/store-billing", () => ({ __esModule: true, storeBilling: null }));

const nativeModule = jest.requireMock("@/modules/store-billing");
const NOW = Date.parse("2027-01-06T12:00:00Z");
let store;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  store = nativeModule.storeBilling = fakeNativeStore();
});

test("plans carry the store's own prices, and one that it does not sell is left out", async () => {
  expect(await billing.getPlans()).toEqual([
    { plan: "yearly", price: "39,99 €" },
    { plan: "monthly", price: "4,99 €" },
  ]);
  store.products.pop();
  expect(await billing.getPlans()).toHaveLength(1);
  store.products.pop();
  await expect(billing.getPlans()).rejects.toThrow("no plan");
});

test("a purchase gives the App Store's expiry, or on Google Play a lease of one period and a day", async () => {
  expect(await billing.getEntitlement()).toEqual({ active: false, plan: null, expiresAt: null });
  expect(await billing.purchase("monthly")).toBe("purchased");
  const expiresAt = Platform.OS === "ios" ? "2027-02-05T12:00:00.000Z" : "2027-02-07T12:00:00.000Z";
  expect(await billing.getEntitlement()).toEqual({ active: true, plan: "monthly", expiresAt });
});

test("another product gives no Premium, and of two plans the longer counts", async () => {
  store.subscriptions = [{ productId: "something_else" }];
  expect((await billing.getEntitlement()).active).toBe(false);
  store.subscriptions = [{ productId: "premium_monthly" }, { productId: "premium_yearly" }];
  expect((await billing.getEntitlement()).plan).toBe("yearly");
});

test("changes are reported until the watch is stopped", () => {
  const onChange = jest.fn();
  const stop = billing.watch(onChange);
  store.emitChange();
  stop();
  store.emitChange();
  expect(onChange).toHaveBeenCalledTimes(1);
});

test("managing opens this phone's store", async () => {
  await billing.manage.open();
  expect(openURL).toHaveBeenCalledWith(expect.stringMatching(Platform.OS === "ios" ? "apple.com" : "play.google.com"));
});

test("without the native module every call rejects, and none answers for the store", async () => {
  nativeModule.storeBilling = null;
  for (const call of [billing.getPlans, billing.getEntitlement, billing.restore, () => billing.purchase("yearly")]) {
    await expect(call()).rejects.toThrow("no store");
  }
  expect(() => billing.watch(jest.fn())()).not.toThrow();
});
