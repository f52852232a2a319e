import { yearOf } from "@/lib/services/calendar";
import type { EntryInput } from "@/lib/services/input/entry";
import { isSameName } from "@/lib/services/input/fields";
import type { Entry } from "@/lib/services/records/entries";
import type { Platform, Setup } from "@/lib/services/records/setup";
import { withActiveYear } from "@/lib/services/records/years";
import { confirm, toastError } from "@/lib/store/feedback";

import { newId } from "./new-id";
import { useSnapshot } from "./useCurrent";
import { useReportedCommit } from "./useReportedCommit";

/** A typed name that is already in use means that platform. */
function platformFor(platforms: readonly Platform[], wanted: EntryInput["platform"]): Platform | undefined {
  if (wanted === null) return undefined;
  if ("id" in wanted) return platforms.find(({ id }) => id === wanted.id);
  return (
    platforms.find(({ name }) => isSameName(name, wanted.name)) ?? {
      id: newId(),
      name: wanted.name,
      createdAt: new Date().toISOString(),
    }
  );
}

function withPlatformFirst(setup: Setup, platform: Platform | undefined): Setup {
  if (!platform || setup.platforms[0] === platform) return setup;
  return { ...setup, platforms: [platform, ...setup.platforms.filter(({ id }) => id !== platform.id)] };
}

/** Returns the function that stores a new or edited entry. One dated after the active year makes its year active. */
export function useSaveEntry(): (input: EntryInput, original?: Entry) => Promise<void> {
  const commit = useReportedCommit();
  const { platforms, activeTaxYear } = useSnapshot().setup;
  return (input, original) => {
    const platform = platformFor(platforms, input.platform);
    const entry = { ...input.entry, id: original?.id ?? newId(), platformId: platform?.id ?? null } as Entry;
    const year = yearOf(entry.date);
    const movesOn = year > activeTaxYear && entry.date !== original?.date;
    const setup = (current: Setup): Setup =>
      withPlatformFirst(movesOn ? withActiveYear(current, year) : current, platform);
    return commit({ setup, remove: original && [original], add: [entry] }, "Saved", year);
  };
}

/** Returns the function that asks, then deletes. It resolves to whether the entry is gone. */
export function useDeleteEntry(): (entry: Entry, description: string) => Promise<boolean> {
  const commit = useReportedCommit();
  return async (entry, description) => {
    const title = `Delete this ${entry.isMonthlyTotal ? "monthly total" : entry.kind}?`;
    if (
      !(await confirm({
        title,
        message: `${description}. This cannot be undone.`,
        action: "Delete",
        destructive: true,
      }))
    )
      return false;
    try {
      await commit({ remove: [entry] }, "Deleted", yearOf(entry.date));
      return true;
    } catch (error) {
      toastError(error);
      return false;
    }
  };
}
