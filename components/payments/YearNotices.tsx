import type { ReactNode } from "react";

import { LocalTaxNotice } from "@/components/profile/LocalTaxNotice";
import { ReminderPrompt } from "@/components/reminders/ReminderPrompt";
import { Notice } from "@/components/ui/Notice";
import type { Estimate } from "@/lib/services/estimate/estimate";
import { optionalPaymentNotes, overpaymentNotes } from "@/lib/services/payments/advice";

import { EarlierIncomeQuestion } from "./IncomeQuestions";

/** What to know before paying on a year's amounts. */
export function YearNotices({ estimate: { records, installments } }: { estimate: Estimate }): ReactNode {
  const notes = [...optionalPaymentNotes(installments), ...overpaymentNotes(installments)];
  return (
    <>
      <EarlierIncomeQuestion records={records} />
      {records.months.length > 0 && <LocalTaxNotice profile={records.profile} />}
      {notes.length > 0 && <Notice text={notes.join("\n\n")} />}
      <ReminderPrompt />
    </>
  );
}
