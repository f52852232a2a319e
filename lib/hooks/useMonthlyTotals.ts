import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { firstDayOfYear, lastDayOfYear } from "@/lib/services/calendar";
import { isSameName } from "@/lib/services/input/fields";
import type { TotalsInput } from "@/lib/services/input/monthly-totals";
import type { Entry } from "@/lib/services/records/entries";
import { replaceTotals, TOTALS_PLATFORM } from "@/lib/services/records/monthly-totals";
import { type Platform, type Setup, upsert } from "@/lib/services/records/setup";
import { withProfile } from "@/lib/services/records/years";

import { useSnapshot, useToday } from "./useCurrent";
import { database } from "./useDatabase";
import { useReportedCommit } from "./useReportedCommit";

/** The year's entries as they were when the screen opened. */
export function useYearEntries(taxYear: number): UseQueryResult<Entry[]> {
  const filter = { from: firstDayOfYear(taxYear), to: lastDayOfYear(taxYear) };
  return useQuery({ queryKey: ["year", filter], queryFn: async () => (await database()).readEntries(filter) });
}

/** Totals stay with the platform that they were moved to, if any. */
function platformForTotals(platforms: readonly Platform[], existing: readonly Entry[]): Platform {
  const used = existing.find(({ kind, isMonthlyTotal }) => kind === "earning" && isMonthlyTotal)?.platformId;
  return (
    platforms.find(({ id }) => id === (used ?? TOTALS_PLATFORM.id)) ??
    platforms.find(({ name }) => isSameName(name, TOTALS_PLATFORM.name)) ?? {
      ...TOTALS_PLATFORM,
      createdAt: new Date().toISOString(),
    }
  );
}

/** Saving totals also answers whether there was income before the first entry. The active year stays as it is. */
export function useSaveTotals(taxYear: number, existing: readonly Entry[]): (input: TotalsInput) => Promise<void> {
  const { platforms } = useSnapshot().setup;
  const today = useToday();
  const commit = useReportedCommit();
  return ({ figures, categoryId }) => {
    const platform = platformForTotals(platforms, existing);
    const { remove, add } = replaceTotals(existing, figures, { today, platformId: platform.id, categoryId });
    const setup = (current: Setup): Setup => ({
      ...withProfile(current, taxYear, { earlierIncomeAnswered: add.length > 0 }),
      platforms: add.some(({ kind }) => kind === "earning") ? upsert(current.platforms, platform) : current.platforms,
    });
    return commit({ setup, remove, add }, "Totals saved", taxYear);
  };
}
