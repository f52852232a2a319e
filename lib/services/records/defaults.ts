import { FIRST_TAX_YEAR } from "@/data/tables";

import type { Category, Profile, ReminderSettings, Setup, Withholding } from "./setup";

export const NO_WITHHOLDING: Withholding = { federal: 0, state: 0, local: 0 };

export const DEFAULT_REMINDERS: ReminderSettings = {
  enabled: true,
  time: "09:00",
  showAmounts: false,
  nudgeAfterMissed: false,
};

/** Fuel, repairs and car insurance are left out because the mileage rate covers them. */
export const BUILT_IN_CATEGORIES: readonly Category[] = [
  { id: "parking", name: "Parking", scheduleCLine: "9", isCustom: false },
  { id: "tolls", name: "Tolls", scheduleCLine: "9", isCustom: false },
  { id: "supplies", name: "Supplies", scheduleCLine: "22", isCustom: false },
  { id: "phone", name: "Phone", scheduleCLine: "25", isCustom: false },
  { id: "fees", name: "Platform fees", scheduleCLine: "10", isCustom: false },
];

export const EMPTY_SETUP: Setup = {
  activeTaxYear: FIRST_TAX_YEAR,
  profiles: [],
  w2Jobs: [],
  platforms: [],
  categories: [...BUILT_IN_CATEGORIES],
  payments: [],
  reminders: DEFAULT_REMINDERS,
};

/** A profile's optional fields before the user has filled them in. */
export const PROFILE_DEFAULTS: Omit<Profile, "id" | "taxYear" | "state" | "filingStatus"> = {
  locality: null,
  localRatePercent: null,
  spouseIncome: 0,
  spouseWithholding: null,
  priorYearTax: null,
  priorYearAGI: null,
  claimQbi: false,
  claimTips: false,
  earlierIncomeAnswered: false,
  totalMiles: null,
};
