export type Plan = "monthly" | "yearly";

export interface Entitlement {
  active: boolean;
  plan: Plan | null;
  /** ISO instants. */
  expiresAt: string | null;
  lastVerified: string | null;
}

/** What belongs to this phone and never goes into a backup. */
export interface DeviceState {
  biometricLock: boolean;
  entitlement: Entitlement;
}

export const NEW_DEVICE: DeviceState = {
  biometricLock: false,
  entitlement: { active: false, plan: null, expiresAt: null, lastVerified: null },
};
