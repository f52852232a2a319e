import type { ReactNode } from "react";

import { RestoreButton } from "@/components/export/RestoreButton";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Layout";
import { Screen } from "@/components/ui/Screen";
import { EmptyCard } from "@/components/ui/States";
import { Text } from "@/components/ui/Text";
import { storageProblemOf, tryOpeningAgain } from "@/lib/hooks/useRecovery";

import { EraseButton } from "./EraseButton";

/** Shown in place of the app when the database will not open. Nothing here changes the data without asking. */
export function RecoveryScreen({ error }: { error: Error }): ReactNode {
  const tryAgain = <Button label="Try again" onPress={tryOpeningAgain} />;
  return (
    <Screen title="Gig Tax Set Aside" kind="lone">
      {storageProblemOf(error) === "otherTab" ? (
        <EmptyCard
          icon="browsers-outline"
          title="Open in another tab"
          text="Your records can be open in only one tab at a time. Use that tab, or close it and try again here."
        >
          {tryAgain}
        </EmptyCard>
      ) : (
        <>
          <EmptyCard icon="warning-outline" title="Your records can't be opened" text={error.message}>
            {tryAgain}
          </EmptyCard>
          <Section label="If that doesn't work">
            <Card>
              <Text>
                Nothing has been deleted. You can put a backup in place of these records, or erase them and start over.
              </Text>
              <RestoreButton />
              <EraseButton />
            </Card>
          </Section>
        </>
      )}
    </Screen>
  );
}
