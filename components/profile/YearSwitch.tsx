import { router } from "expo-router";
import type { ReactNode } from "react";

import { Select } from "@/components/ui/Select";
import { useSnapshot, useToday } from "@/lib/hooks/useCurrent";
import { useCommit } from "@/lib/hooks/useDatabase";
import { hasProfile, selectableYears, withActiveYear } from "@/lib/services/records/years";
import { toastError } from "@/lib/store/feedback";

/** For a screen's header. A year that is opened for the first time asks the user to check its profile. */
export function YearSwitch(): ReactNode {
  const books = useSnapshot();
  const commit = useCommit();
  const options = selectableYears(books, useToday()).map((value) => ({ value, label: `${value}` }));
  const switchTo = async (year: number): Promise<void> => {
    await commit({ setup: (setup) => withActiveYear(setup, year) });
    if (!hasProfile(books.setup, year)) router.push("/profile?started=1");
  };
  return (
    <Select
      inHeader
      label="Tax year"
      message="Each year keeps its own profile, job and payments."
      options={options}
      value={books.setup.activeTaxYear}
      onChange={(year) => switchTo(year).catch(toastError)}
    />
  );
}
