import type { ReactNode } from "react";
import { Linking } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card, RuledCard } from "@/components/ui/Card";
import { Section } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { ValueRow } from "@/components/ui/ValueRow";
import { EARLY_FILING_DAY, IRS_PAGES } from "@/data/payment-rules";
import { type Day, formatDay, yearOf } from "@/lib/services/calendar";
import { type Cents, formatMoney } from "@/lib/services/money";
import type { Bill } from "@/lib/services/payments/bill";
import { dueDate } from "@/lib/services/payments/due-dates";
import type { Payee } from "@/lib/services/payments/payees";
import { toastError } from "@/lib/store/feedback";

const openPage = (url: string): void => void Linking.openURL(url).catch(toastError);

interface Props {
  payee: Payee;
  amount: Cents | null;
  taxYear: number;
  today: Day;
}

function PayTheIrs({ amount, taxYear, today }: Props): ReactNode {
  const fileBy = dueDate(taxYear, { quarter: 4, usualDay: EARLY_FILING_DAY }).dueOn;
  const lateChoice = ` If estimated tax for ${taxYear} is no longer offered, pay it as the balance due on your return.`;
  const isNextYear = yearOf(today) > taxYear;
  return (
    <>
      <Text>IRS Direct Pay is free, takes the money from your bank, and needs no account. Choose these there:</Text>
      <RuledCard>
        <ValueRow label="Reason" value="Estimated tax" />
        <ValueRow label="Form" value="1040-ES" />
        {amount !== null && <ValueRow label="Amount" value={formatMoney(amount)} />}
        <ValueRow label="Tax year" value={`${taxYear}`} total />
      </RuledCard>
      {isNextYear && (
        <Notice
          icon="warning-outline"
          title={`Choose ${taxYear}, not ${yearOf(today)}`}
          text={`This pays for work done in ${taxYear}. Money sent for the wrong year leaves this one unpaid.${today > fileBy ? lateChoice : ""}`}
        />
      )}
      <Button
        look="secondary"
        icon="open-outline"
        label="Open IRS Direct Pay"
        onPress={() => openPage(IRS_PAGES.directPay)}
      />
      <Button look="link" label="Pay by card or another way" onPress={() => openPage(IRS_PAGES.allOptions)} />
      {isNextYear && today <= fileBy && (
        <Text variant="small" color="muted">
          If you file your {taxYear} return and pay in full by {formatDay(fileBy)}, that takes the place of the IRS
          payment for January. It does not cover earlier dates.
        </Text>
      )}
    </>
  );
}

function PayAnother({ payee, amount, taxYear, withReturn }: Props & { withReturn: boolean }): ReactNode {
  const sum = amount === null ? "it" : formatMoney(amount);
  const where =
    payee.government === "state"
      ? "your state tax agency's official site"
      : "the official site of your local tax office";
  return (
    <Card>
      <Text>
        {withReturn
          ? `Pay ${sum} when you file your ${taxYear} return with ${payee.phrase}.`
          : `Pay ${sum} on ${where}, apart from your IRS payment. Choose an estimated payment for an individual, and tax year ${taxYear}.`}
      </Text>
    </Card>
  );
}

/** Where to pay each government in the bill, and exactly what to choose there. */
export function HowToPay({ bill: { deadline, parts, total }, today }: { bill: Bill; today: Day }): ReactNode {
  const { taxYear, withReturn, installments } = deadline;
  const payments = total === null ? installments.map(({ payee }) => ({ payee, amount: null })) : parts;
  return payments.map((payment) => (
    <Section key={payment.payee.government} label={`How to pay ${payment.payee.phrase}`}>
      {payment.payee.government === "federal" ? (
        <PayTheIrs {...payment} taxYear={taxYear} today={today} />
      ) : (
        <PayAnother {...payment} taxYear={taxYear} today={today} withReturn={withReturn} />
      )}
    </Section>
  ));
}
