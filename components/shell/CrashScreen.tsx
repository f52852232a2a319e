import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { EmptyCard } from "@/components/ui/States";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen title="Gig Tax Set Aside" kind="lone">
      <EmptyCard
        icon="warning-outline"
        title="Something went wrong"
        text={`Your saved data has not changed. The error was: ${error.message}`}
      >
        <Button label="Try again" onPress={retry} />
      </EmptyCard>
    </Screen>
  );
}
