import { z } from "zod";

import { FIRST_TAX_YEAR } from "@/data/tables";

import { type Day, firstDayOfYear, monthNumberOf, yearOf } from "../calendar";
import type { Bill } from "../payments/bill";
import { type Government, GOVERNMENTS, type Payment, type Quarter } from "../records/setup";
import { dayField, moneyField, moneyText, required } from "./fields";

export interface PaymentValues {
  taxYear: number;
  jurisdiction: Government;
  quarter: Quarter;
  amount: string;
  paidOn: string;
}

/** An edited payment may keep whatever date it had. */
export function paymentSchema(today: Day, original?: Payment): z.ZodType<Omit<Payment, "id">, PaymentValues> {
  return z
    .object({
      taxYear: z.int(),
      jurisdiction: z.enum(GOVERNMENTS),
      quarter: z.literal([1, 2, 3, 4]),
      amount: required(moneyField(), "Enter how much you paid.").refine((cents) => cents > 0, "Enter more than $0."),
      paidOn: dayField.refine(
        (day) => day <= today || day === original?.paidOn,
        "That day has not come yet. Record a payment once you have made it.",
      ),
    })
    .refine(({ taxYear, paidOn }) => paidOn >= firstDayOfYear(taxYear) || paidOn === original?.paidOn, {
      path: ["paidOn"],
      message: "That day is before the tax year began. Check the date and the tax year.",
    });
}

/** A payment recorded in January is for the year that has just ended. */
export function defaultPaymentYear(today: Day, otherwise: number): number {
  return monthNumberOf(today) === 1 ? Math.max(FIRST_TAX_YEAR, yearOf(today) - 1) : otherwise;
}

/** What the bill asks for `government` or, with none named, for the first one that it owes. */
export function suggestedPayment(
  bill: Bill | null,
  government: Government = bill?.parts[0]?.payee.government ?? "federal",
): Pick<PaymentValues, "jurisdiction" | "quarter" | "amount"> {
  const part = bill?.parts.find(({ payee }) => payee.government === government);
  return { jurisdiction: government, quarter: bill?.deadline.quarter ?? 4, amount: moneyText(part?.amount ?? null) };
}
