import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { RuledCard } from "@/components/ui/Card";
import { Section } from "@/components/ui/Layout";
import { Screen } from "@/components/ui/Screen";
import { EmptyCard } from "@/components/ui/States";
import { Text } from "@/components/ui/Text";
import { ValueRow } from "@/components/ui/ValueRow";
import { useEstimate } from "@/lib/hooks/useCurrent";
import { usePremium } from "@/lib/hooks/usePremium";
import { lineOfCategory } from "@/lib/services/premium/schedule-c";
import type { Category } from "@/lib/services/records/setup";

import { ReadOnlyNotice } from "./PremiumGate";

const edit = (id?: string): void => router.navigate({ pathname: "/category", params: id ? { id } : {} });

export function CategoriesScreen(): ReactNode {
  const { isPremium } = usePremium();
  const { records, household } = useEstimate();
  const custom = records.categories.filter(({ isCustom }) => isCustom);
  const row = (category: Category): ReactNode => (
    <ValueRow
      key={category.id}
      label={category.name}
      value={`Line ${lineOfCategory(category, household.filer.table)}`}
      onPress={isPremium && category.isCustom ? () => edit(category.id) : undefined}
    />
  );
  return (
    <Screen title="Custom categories">
      <ReadOnlyNotice />
      {custom.length > 0 ? (
        <RuledCard>{custom.map(row)}</RuledCard>
      ) : (
        <EmptyCard
          icon="pricetags-outline"
          title="No categories of your own"
          text="They are for work costs that fit none of those below."
        />
      )}
      {isPremium && <Button icon="add" label="Add a category" onPress={edit} />}
      <Text variant="small" color="muted">
        Your own categories go on Schedule C under Other expenses.
      </Text>
      <Section label="Built in">
        <RuledCard>{records.categories.filter(({ isCustom }) => !isCustom).map(row)}</RuledCard>
      </Section>
    </Screen>
  );
}
