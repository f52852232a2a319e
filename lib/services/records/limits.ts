/** The largest values that forms and the backup reader accept. */
export const LIMITS = {
  dollars: 1_000_000,
  /** Last year's tax and AGI, and a spouse's wages, are whole-year figures. */
  yearlyDollars: 100_000_000,
  hoursPerEntry: 24,
  milesPerTrip: 2_000,
  /** 2,000 miles on each day of a month. */
  milesPerMonth: 62_000,
  localRatePercent: 10,
  nameLength: 60,
  noteLength: 500,
} as const;
