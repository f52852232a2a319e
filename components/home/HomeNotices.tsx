import type { ReactNode } from "react";

import { EarlierIncomeQuestion } from "@/components/payments/IncomeQuestions";
import { LocalTaxNotice } from "@/components/profile/LocalTaxNotice";
import { PermissionAsk } from "@/components/reminders/ReminderPrompt";
import { Notice } from "@/components/ui/Notice";
import type { Estimate } from "@/lib/services/estimate/estimate";
import { earlierIncomeNote } from "@/lib/services/payments/earlier-income";
import { printSentence } from "@/lib/services/steps/print";

/** What makes the set-aside less than the user will owe. */
export function HomeNotices({ estimate: { records, lines } }: { estimate: Estimate }): ReactNode {
  const question = earlierIncomeNote(records);
  const notes = lines.setAside.notes?.filter(({ words }) => words !== question?.words);
  return (
    <>
      <EarlierIncomeQuestion records={records} />
      <LocalTaxNotice profile={records.profile} />
      {notes?.map((note, i) => (
        <Notice key={i} text={printSentence(note)} />
      ))}
      {records.months.length > 0 && !question && <PermissionAsk />}
    </>
  );
}
