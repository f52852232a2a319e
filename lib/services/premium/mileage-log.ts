// The records that IRS Publication 463, chapter 5, asks for, and Schedule C, Part IV.
import type { Basis } from "../estimate/basis";
import { milesField, type TypedField } from "../input/fields";
import { formatNumber } from "../money";
import type { Entry, Trip } from "../records/entries";
import { LIMITS } from "../records/limits";

export interface MileageLog {
  /** In the order given. */
  trips: Trip[];
  /** How many of them lack a purpose or a place. */
  incomplete: number;
  /** Miles entered for a whole month. They are deducted, but are no part of the log. */
  monthlyTotals: Trip[];
}

const REQUIRED = [
  ["purpose", "purpose"],
  ["startLocation", "start"],
  ["endLocation", "end"],
] as const;

export function missingFrom(trip: Trip): string[] {
  return REQUIRED.filter(([field]) => !trip[field]?.trim()).map(([, word]) => word);
}

/** The purpose, the route, and what is missing, each on its own line. */
export function describeTrip(trip: Trip): string {
  const { purpose, startLocation, endLocation } = trip;
  const missing = missingFrom(trip);
  return [
    purpose,
    (startLocation || endLocation) && `${startLocation || "…"} to ${endLocation || "…"}`,
    missing.length > 0 && `Incomplete: needs ${missing.join(", ")}`,
  ]
    .filter(Boolean)
    .join("\n");
}

export function mileageLog(entries: readonly Entry[]): MileageLog {
  const all = entries.filter((entry) => entry.kind === "trip");
  const trips = all.filter((trip) => !trip.isMonthlyTotal);
  return {
    trips,
    incomplete: trips.filter((trip) => missingFrom(trip).length > 0).length,
    monthlyTotals: all.filter((trip) => trip.isMonthlyTotal),
  };
}

export const MONTHLY_TOTALS_NOTE =
  "Miles entered as monthly totals are in the deduction, but the IRS expects a record of each trip.";

/** Part IV as labels and values. More business miles can be logged after the total was entered, and overtake it. */
export function vehicleMiles({ records, profit }: Basis): [label: string, value: string][] {
  const business = profit.totals.miles;
  const total = records.profile.totalMiles;
  const other = total === null ? "—" : total < business ? "Check the total" : formatNumber(total - business);
  return [
    ["Business miles", formatNumber(business)],
    ["Commuting and other miles", other],
    ["Total miles for the year", total === null ? "Not entered" : formatNumber(total)],
  ];
}

export function totalMilesField(businessMiles: number): TypedField<number | null> {
  return milesField(12 * LIMITS.milesPerMonth).refine(
    (total) => total === null || total >= businessMiles,
    `That is less than the ${formatNumber(businessMiles)} business miles that you logged.`,
  );
}
