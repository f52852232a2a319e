import { formatNumber, sum } from "@/lib/services/money";
import type { Setup } from "@/lib/services/records/setup";
import { choose, confirm, toast, toastError } from "@/lib/store/feedback";

import { useSnapshot } from "./useCurrent";
import { useCommit } from "./useDatabase";

const LISTS = {
  platforms: { noun: "platform", field: "platformId" },
  categories: { noun: "category", field: "categoryId" },
} as const;

interface Named {
  id: string;
  name: string;
}

/**
 * Returns the function that asks, then deletes a platform or category. One that entries use can go only by
 * moving them to another. It resolves to whether the record is gone.
 */
export function useDeleteNamed(list: keyof typeof LISTS): (record: Named) => Promise<boolean> {
  const { setup, months } = useSnapshot();
  const commit = useCommit();
  const { noun, field } = LISTS[list];

  return async ({ id, name }) => {
    const uses = sum(months.map((month) => month[list].find(([key]) => key === id)?.[1].entries ?? 0));
    const others = setup[list].filter((other) => other.id !== id);
    const inUse = `${formatNumber(uses)} ${uses === 1 ? "entry uses" : "entries use"} this ${noun}, so it cannot just be deleted.`;

    const heir =
      uses > 0
        ? await choose({
            title: `${name} is in use`,
            message: `${inUse} ${others.length > 0 ? `Move its entries to another ${noun}, and it will be.` : `There is no other ${noun} to move its entries to.`}`,
            choices: others.map((other) => ({ label: `Move to ${other.name}`, value: other.id })),
          })
        : null;
    const agreed =
      uses > 0
        ? heir !== null
        : await confirm({
            title: `Delete ${name}?`,
            message: "No entries use it.",
            action: "Delete",
            destructive: true,
          });
    if (!agreed) return false;

    try {
      const without = (current: Setup): Setup => ({
        ...current,
        [list]: current[list].filter((record) => record.id !== id),
      });
      await commit({ setup: without, reassign: heir === null ? undefined : { field, from: id, to: heir } });
      toast(`Deleted ${name}.`);
      return true;
    } catch (error) {
      toastError(error);
      return false;
    }
  };
}
