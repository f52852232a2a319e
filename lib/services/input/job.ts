import { z } from "zod";

import { type Day, firstDayOfYear, lastDayOfYear, yearOf } from "../calendar";
import { formatMoneyShort } from "../money";
import { PAY_FREQUENCIES, type PayFrequency, type W2Job, type Withholding } from "../records/setup";
import type { YearRecords } from "../records/years";
import { paychecksOf } from "../w2/paychecks";
import { dayField, moneyField, moneyText, orZero, required } from "./fields";
import {
  spouseWithholdingFields,
  spouseWithholdingOf,
  type SpouseWithholdingValues,
  spouseWithholdingValues,
} from "./profile";

export interface JobValues extends SpouseWithholdingValues {
  payPerPeriod: string;
  periodsPerYear: PayFrequency;
  asOf: string;
  federal: string;
  state: string;
  local: string;
  payToDate: string;
  hasEnded: boolean;
}

export interface JobInput {
  job: Omit<W2Job, "id">;
  spouseWithholding: Withholding | null;
}

export function jobSchema(taxYear: number): z.ZodType<JobInput, JobValues> {
  return z
    .object({
      payPerPeriod: required(moneyField(), "Enter the pay on one paycheck, before tax."),
      periodsPerYear: z.literal(PAY_FREQUENCIES),
      asOf: dayField.refine((day) => yearOf(day) === taxYear, `Use a pay stub that was paid in ${taxYear}.`),
      federal: required(moneyField(), "Enter the federal tax taken out this year, or 0 if there is none."),
      state: orZero(moneyField()),
      local: orZero(moneyField()),
      payToDate: moneyField(),
      hasEnded: z.boolean(),
      ...spouseWithholdingFields,
    })
    .transform(
      ({ payPerPeriod, periodsPerYear, asOf, federal, state, local, payToDate, hasEnded, ...spouse }, context) => {
        const job = {
          payPerPeriod,
          periodsPerYear,
          asOf,
          withheldToDate: { federal, state, local },
          payToDate,
          hasEnded,
        };
        const paid = payToDate ?? payPerPeriod * paychecksOf(job).soFar;
        if (federal + state + local > paid) {
          const message = `The tax taken out is more than the ${formatMoneyShort(paid)} of pay so far. Check the amounts and the pay date.`;
          context.addIssue({ code: "custom", path: ["federal"], message });
        }
        return { job, spouseWithholding: spouseWithholdingOf(spouse) };
      },
    );
}

function nearestDayIn(taxYear: number, day: Day): Day {
  return yearOf(day) === taxYear ? day : yearOf(day) > taxYear ? lastDayOfYear(taxYear) : firstDayOfYear(taxYear);
}

export function jobValues({ job, profile, taxYear, today }: YearRecords): JobValues {
  return {
    payPerPeriod: moneyText(job?.payPerPeriod ?? null),
    periodsPerYear: job?.periodsPerYear ?? 26,
    asOf: job?.asOf ?? nearestDayIn(taxYear, today),
    federal: moneyText(job?.withheldToDate.federal ?? null),
    state: moneyText(job?.withheldToDate.state || null),
    local: moneyText(job?.withheldToDate.local || null),
    payToDate: moneyText(job?.payToDate ?? null),
    hasEnded: job?.hasEnded ?? false,
    ...spouseWithholdingValues(profile.spouseWithholding),
  };
}
