import type { IconName } from "@/components/ui/Icon";
import { formatDay, monthName } from "@/lib/services/calendar";
import { formatMoney, formatNumber } from "@/lib/services/money";
import type { Entry, EntryKind } from "@/lib/services/records/entries";
import type { Setup } from "@/lib/services/records/setup";

export const KINDS: Record<EntryKind, { label: string; icon: IconName }> = {
  earning: { label: "Earning", icon: "cash-outline" },
  expense: { label: "Expense", icon: "pricetag-outline" },
  trip: { label: "Trip", icon: "car-outline" },
};

export const ENTRY_KINDS = Object.keys(KINDS) as EntryKind[];

export interface EntryDescription {
  title: string;
  detail: string;
  value: string;
  /** All that identifies it, for a screen reader or a question. */
  whole: string;
}

type Part = string | false | null | undefined;

function partsOf(entry: Entry, { platforms, categories }: Setup): [title: string, value: string, ...details: Part[]] {
  const platform = platforms.find(({ id }) => id === entry.platformId)?.name;
  switch (entry.kind) {
    case "earning": {
      const { amount, tips, hours, note } = entry;
      return [
        platform ?? "Earning",
        formatMoney(amount + tips),
        tips > 0 && `with ${formatMoney(tips)} in tips`,
        hours > 0 && `${formatNumber(hours)} h`,
        note,
      ];
    }
    case "expense":
      return [
        categories.find(({ id }) => id === entry.categoryId)?.name ?? "Expense",
        formatMoney(-entry.amount),
        platform,
        entry.note,
      ];
    case "trip":
      return [entry.isMonthlyTotal ? "Miles" : "Trip", `${formatNumber(entry.miles)} mi`, platform, entry.purpose];
  }
}

export function describeEntry(entry: Entry, setup: Setup): EntryDescription {
  const [title, value, ...details] = partsOf(entry, setup);
  const detail = [entry.isMonthlyTotal && `Total for all of ${monthName(entry.date)}`, ...details]
    .filter(Boolean)
    .join(" · ");
  return { title, value, detail, whole: `${title}, ${value}, ${formatDay(entry.date)}` };
}
