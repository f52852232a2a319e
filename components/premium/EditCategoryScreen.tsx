import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { NameForm } from "@/components/form/NameForm";
import { newId } from "@/lib/hooks/new-id";
import { useEstimate } from "@/lib/hooks/useCurrent";

const HINT =
  "Leave out gas, repairs and car insurance, since the mileage rate covers them. Leave out meals too: this app deducts each expense in full.";

/** Adds a custom category, or edits the one that the link names. */
export function EditCategoryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { records, household } = useEstimate();
  // Held from the start, so that deleting it does not pull it from under the form.
  const [category] = useState(
    () =>
      records.categories.find((known) => known.id === id && known.isCustom) ?? {
        id: newId(),
        name: "",
        scheduleCLine: household.filer.table.federal.otherExpensesLine,
        isCustom: true,
      },
  );
  return <NameForm list="categories" noun="category" record={category} hint={HINT} />;
}
