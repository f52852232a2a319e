import { router } from "expo-router";
import type { ReactNode } from "react";

import { EarlierIncomeQuestion } from "@/components/payments/IncomeQuestions";
import { PermissionAsk } from "@/components/reminders/ReminderPrompt";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { STATE_NAMES } from "@/data/schema/common";
import type { Estimate } from "@/lib/services/estimate/estimate";
import { localityRule } from "@/lib/services/local/places";
import { earlierIncomeNote } from "@/lib/services/payments/earlier-income";
import { printSentence } from "@/lib/services/steps/print";

/** What makes the set-aside less than the user will owe. */
export function HomeNotices({ estimate: { records, lines } }: { estimate: Estimate }): ReactNode {
  const { state, locality, localRatePercent } = records.profile;
  const rule = localityRule(state);
  const needsLocality = locality === null && localRatePercent === null && (rule === "prompt" || rule === "search");
  const question = earlierIncomeNote(records);
  const notes = lines.setAside.notes?.filter(({ words }) => words !== question?.words);
  return (
    <>
      <EarlierIncomeQuestion records={records} />
      {needsLocality && (
        <Notice
          icon="location-outline"
          title="Your local tax is missing"
          text={`${STATE_NAMES[state]} has local income tax. It is not in your set-aside until you say where you live.`}
        >
          <Button
            look="link"
            label={rule === "prompt" ? "Choose your county" : "Choose your municipality"}
            onPress={() => router.navigate("/profile")}
          />
        </Notice>
      )}
      {notes?.map((note, i) => (
        <Notice key={i} text={printSentence(note)} />
      ))}
      {records.months.length > 0 && !question && <PermissionAsk />}
    </>
  );
}
