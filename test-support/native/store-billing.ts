// Stands in for modules/store-billing. It follows the contract in its index.ts, and proves nothing about the stores.
import { Platform } from "react-native";

const THIRTY_DAYS_MS = 30 * 86_400_000;

export function fakeNativeStore() {
  const listeners = new Set();
  const store = {
    products: [
      { id: "premium_monthly", price: "4,99 €" },
      { id: "premium_yearly", price: "39,99 €" },
    ],
    subscriptions: [],
    grant(productId) {
      store.subscriptions = [{ productId, ...(Platform.OS === "ios" && { expiresAt: Date.now() + THIRTY_DAYS_MS }) }];
    },
    emitChange: () => listeners.forEach((listener) => listener()),

    getProducts: jest.fn(async (ids) => store.products.filter(({ id }) => ids.includes(id))),
    purchase: jest.fn(async (id) => {
      store.grant(id);
      return "purchased";
    }),
    sync: jest.fn(async () => true),
    getSubscriptions: jest.fn(async () => store.subscriptions),
    addListener(event, listener) {
      if (event === "onChange") listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  return store;
}
