// The phone's own store. In development and test bundles, metro.config.js puts `test-store.ts` in its place.
import { openURL } from "expo-linking";
import { Platform } from "react-native";

import { NOT_SUBSCRIBED, PLANS, subscribed } from "@/lib/services/premium/entitlement";
import type { Plan } from "@/lib/services/records/device-state";
import { storeBilling, type StoreBillingModule } from "@/modules/store-billing";

import type { BillingService } from "./contract";

/** The same in App Store Connect and the Play Console. */
const PRODUCT_IDS: Record<Plan, string> = { yearly: "premium_yearly", monthly: "premium_monthly" };

const MANAGE_URL =
  Platform.OS === "android"
    ? "https://play.google.com/store/account/subscriptions"
    : "https://apps.apple.com/account/subscriptions";

function nativeStore(): StoreBillingModule {
  if (!storeBilling) throw new Error("This build has no store.");
  return storeBilling;
}

export const billing: BillingService = {
  async getPlans() {
    const products = await nativeStore().getProducts(Object.values(PRODUCT_IDS));
    const offers = PLANS.flatMap((plan) =>
      products.filter(({ id }) => id === PRODUCT_IDS[plan]).map(({ price }) => ({ plan, price })),
    );
    if (offers.length === 0) throw new Error("The store offers no plan.");
    return offers;
  },

  purchase: async (plan) => nativeStore().purchase(PRODUCT_IDS[plan]),

  restore: async () => nativeStore().sync(),

  async getEntitlement() {
    const subscriptions = await nativeStore().getSubscriptions();
    for (const plan of PLANS) {
      const held = subscriptions.find(({ productId }) => productId === PRODUCT_IDS[plan]);
      if (held) return subscribed(plan, Date.now(), held.expiresAt);
    }
    return NOT_SUBSCRIBED;
  },

  watch(onChange) {
    const listener = storeBilling?.addListener("onChange", onChange);
    return () => listener?.remove();
  },

  manage: { label: "Manage subscription", open: async () => void (await openURL(MANAGE_URL)) },

  warning: null,
};
