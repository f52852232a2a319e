import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Hero } from "@/components/ui/Hero";
import { goBack, Screen } from "@/components/ui/Screen";
import { EmptyCard } from "@/components/ui/States";
import { useEstimate } from "@/lib/hooks/useCurrent";
import { LINE_IDS } from "@/lib/services/estimate/estimate";
import { printFigure } from "@/lib/services/steps/print";
import { heldCalculation } from "@/lib/store/opened-calculations";

import { Explanation } from "./Explanation";

export function CalculationScreen(): ReactNode {
  const params = useLocalSearchParams<{ line?: string; held?: string }>();
  const { lines } = useEstimate();
  const line = LINE_IDS.find((id) => id === params.line);
  const calculation = line ? lines[line] : heldCalculation(params.held ?? "");
  return (
    <Screen title="The math">
      {calculation ? (
        <>
          <Hero label={calculation.title} value={printFigure(calculation.result)} />
          <Card>
            <Explanation calculation={calculation} />
          </Card>
        </>
      ) : (
        <EmptyCard
          icon="refresh-outline"
          title="This figure is out of date"
          text="Go back and open it again to see the new math."
        >
          <Button label="Go back" onPress={goBack} />
        </EmptyCard>
      )}
    </Screen>
  );
}
