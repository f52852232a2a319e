import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";

import { ChoiceField, DateField, TextField } from "@/components/form/Fields";
import { FormScreen } from "@/components/form/FormScreen";
import { type Form, useSchemaForm } from "@/components/form/useSchemaForm";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { goBack } from "@/components/ui/Screen";
import { FIRST_TAX_YEAR } from "@/data/tables";
import { newId } from "@/lib/hooks/new-id";
import { useEstimate, useSnapshot, useToday } from "@/lib/hooks/useCurrent";
import { useLinkedYear } from "@/lib/hooks/useLinkedYear";
import { useDeletePayment, useSavePayment } from "@/lib/hooks/usePayments";
import type { Estimate } from "@/lib/services/estimate/estimate";
import { moneyText } from "@/lib/services/input/fields";
import { defaultPaymentYear, paymentSchema, type PaymentValues, suggestedPayment } from "@/lib/services/input/payment";
import { type Bill, billFor, currentBill } from "@/lib/services/payments/bill";
import { deadlinesOf } from "@/lib/services/payments/deadlines";
import { QUARTERS } from "@/lib/services/payments/due-dates";
import { payeeFor } from "@/lib/services/payments/payees";
import { GOVERNMENTS } from "@/lib/services/records/setup";
import { selectableYears } from "@/lib/services/records/years";
import { toastError } from "@/lib/store/feedback";

function billOn({ installments, records }: Estimate, date: string | undefined): Bill | null {
  const deadline = deadlinesOf(installments).find(({ dueOn }) => dueOn === date);
  return deadline ? billFor(installments, deadline, records.today) : currentBill(installments, records.today);
}

/** The amount and quarter follow the chosen year and government, until the user sets them. */
function useSuggestion(form: Form<PaymentValues>, bill: Bill | null, isNew: boolean): void {
  const { amount, quarter } = suggestedPayment(bill, form.values.jurisdiction);
  useEffect(() => {
    if (!isNew || form.isClosed()) return;
    if (!form.api.getFieldMeta("amount")?.isDirty && form.values.amount !== amount) form.set("amount", amount);
    if (!form.api.getFieldMeta("quarter")?.isDirty && form.values.quarter !== quarter) form.set("quarter", quarter);
  }, [form, isNew, amount, quarter]);
}

/** Records a payment or, given an id, edits one. */
export function PaymentScreen(): ReactNode {
  const params = useLocalSearchParams<{ id?: string; date?: string }>();
  const books = useSnapshot();
  const today = useToday();
  const savePayment = useSavePayment();
  const deletePayment = useDeletePayment();
  const linked = useEstimate(useLinkedYear());
  const [original] = useState(() => books.setup.payments.find(({ id }) => id === params.id));
  const [id] = useState(() => original?.id ?? newId());

  const form: Form<PaymentValues> = useSchemaForm({
    schema: paymentSchema(today, original),
    initial: original
      ? { ...original, amount: moneyText(original.amount) }
      : { taxYear: linked.records.taxYear, paidOn: today, ...suggestedPayment(billOn(linked, params.date)) },
    onSave: async (input) => {
      await savePayment({ ...input, id });
      form.close(goBack);
    },
  });
  const { taxYear, jurisdiction } = form.values;
  const estimate = useEstimate(Math.max(taxYear, FIRST_TAX_YEAR));
  useSuggestion(form, billOn(estimate, params.date), !original && !form.isSaving);

  const years = [...new Set([...selectableYears(books, today), taxYear])].sort();
  const governments = GOVERNMENTS.filter(
    (government) =>
      government === jurisdiction || estimate.installments.some(({ payee }) => payee.government === government),
  );
  const usualYear = defaultPaymentYear(today, taxYear);
  const remove = async (): Promise<void> => {
    if (original && (await deletePayment(original))) form.close(goBack);
  };
  return (
    <FormScreen title={original ? "Edit payment" : "Record a payment"} form={form}>
      <ChoiceField
        form={form}
        name="taxYear"
        label="Tax year"
        hint="The year that you chose when you paid."
        look="segments"
        options={years.map((value) => ({ value, label: `${value}` }))}
      />
      {taxYear > usualYear && (
        <Notice
          icon="warning-outline"
          text={`The payment due in January is for ${usualYear}. The first one for ${taxYear} is not due until April.`}
        />
      )}
      <ChoiceField
        form={form}
        name="jurisdiction"
        label="Paid to"
        hint={governments.length > 1 ? "Record each one by itself." : undefined}
        options={governments.map((value) => ({ value, label: payeeFor(estimate.records.profile, value).name }))}
      />
      <TextField form={form} name="amount" label="Amount" kind="money" />
      <DateField form={form} name="paidOn" label="Date paid" />
      <ChoiceField
        form={form}
        name="quarter"
        label="Quarter"
        hint="Only a label. Money always goes to the oldest unpaid date first."
        look="segments"
        options={QUARTERS.map((value) => ({ value, label: `Q${value}` }))}
      />
      {original && (
        <Button look="danger" icon="trash-outline" label="Delete payment" onPress={() => remove().catch(toastError)} />
      )}
    </FormScreen>
  );
}
