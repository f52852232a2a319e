import type { Entitlement, Plan } from "../records/device-state";

/** What the store says now. */
export type StoreEntitlement = Omit<Entitlement, "lastVerified">;

export type PremiumStatus = "free" | "active" | "lapsed";

export const NOT_SUBSCRIBED: StoreEntitlement = { active: false, plan: null, expiresAt: null };

export const PLANS: readonly Plan[] = ["yearly", "monthly"];

export const PLAN_WORDS: Record<Plan, { name: string; period: string }> = {
  yearly: { name: "Yearly", period: "year" },
  monthly: { name: "Monthly", period: "month" },
};

const MS_PER_DAY = 86_400_000;

/** The longest that a period can be, plus a day, since an answer is stored only once a day. */
const LEASE_DAYS: Record<Plan, number> = { monthly: 32, yearly: 367 };

/**
 * A subscription that the store vouches for at `now`, in milliseconds. With no expiry from the store, as on Google
 * Play, it holds for one full period, which no paid period can outlast. One that is already past its expiry is in
 * the store's billing grace period, and holds a day at a time.
 */
export function subscribed(plan: Plan, now: number, storeExpiry?: number): StoreEntitlement {
  const expiry = storeExpiry ?? now + LEASE_DAYS[plan] * MS_PER_DAY;
  return { active: true, plan, expiresAt: new Date(expiry > now ? expiry : now + MS_PER_DAY).toISOString() };
}

/** Only the expiry is compared with the clock, so setting it back neither ends Premium nor undoes a store's lapse. */
export function premiumStatus({ active, plan, expiresAt }: Entitlement, now: number): PremiumStatus {
  if (active && expiresAt !== null && now < Date.parse(expiresAt)) return "active";
  return plan === null ? "free" : "lapsed";
}

const dayOf = (instant: string | null): string => instant?.slice(0, 10) ?? "";

/**
 * The entitlement to keep once the store has answered, or `stored` itself when the answer adds nothing.
 * A lapse keeps its plan, which tells it from the free tier.
 */
export function withStoreAnswer(stored: Entitlement, answer: StoreEntitlement, now: number): Entitlement {
  const lastVerified = new Date(now).toISOString();
  if (!answer.active) return stored.active ? { ...stored, active: false, lastVerified } : stored;
  // A period already granted is never shortened, as it would be by a lease counted from a clock that was set back.
  const isCovered =
    premiumStatus(stored, now) === "active" &&
    stored.plan === answer.plan &&
    dayOf(answer.expiresAt) <= dayOf(stored.expiresAt);
  return isCovered ? stored : { ...answer, lastVerified };
}
