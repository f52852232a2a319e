import type { StoreEntitlement } from "@/lib/services/premium/entitlement";
import type { Plan } from "@/lib/services/records/device-state";

export interface PlanOffer {
  plan: Plan;
  /** For one period, as the store prints it. */
  price: string;
}

export type PurchaseOutcome = "purchased" | "pending" | "canceled";

/** A call rejects when the store cannot be reached or refuses. It never stands in "not subscribed" for an answer. */
export interface BillingService {
  getPlans(): Promise<PlanOffer[]>;
  purchase(plan: Plan): Promise<PurchaseOutcome>;
  /** False when the user cancels the store's sign-in. */
  restore(): Promise<boolean>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Reports changes made outside the app, until the returned function is called. */
  watch(onChange: () => void): () => void;
  manage: { label: string; open(): Promise<void> };
  /** Shown with the plans and the status when purchases are not real. */
  warning: string | null;
}
