import { z } from "zod";

import { FILING_STATUSES, STATE_CODES } from "@/data/schema/common";
import { toCents } from "@/lib/services/money";
import type { Records } from "@/lib/services/records/books";
import { DEFAULT_REMINDERS, PROFILE_DEFAULTS } from "@/lib/services/records/defaults";
import { LIMITS } from "@/lib/services/records/limits";
import { GOVERNMENTS, PAY_FREQUENCIES } from "@/lib/services/records/setup";

const id = z.string().min(1);
const day = z.iso.date();
const amount = z.number().min(0).max(LIMITS.dollars).transform(toCents);
const yearly = z.number().min(0).max(LIMITS.yearlyDollars).transform(toCents);

const profile = z.object({
  id,
  taxYear: z.int(),
  state: z.enum(STATE_CODES),
  locality: z.string().nullable(),
  filingStatus: z.enum(FILING_STATUSES),
  spouseIncome: yearly,
  priorYearTax: yearly.nullable(),
  priorYearAGI: yearly.nullable(),
  claimQbi: z.boolean().default(false),
  claimTips: z.boolean().default(false),
  localRatePercent: z.number().min(0).max(LIMITS.localRatePercent).nullable().default(null),
});

const job = z
  .object({
    id,
    payPerPeriod: amount,
    periodsPerYear: z.literal(PAY_FREQUENCIES),
    fedWithheldYTD: amount,
    stateWithheldYTD: amount,
    localWithheldYTD: amount,
    asOf: day,
  })
  .transform(({ fedWithheldYTD: federal, stateWithheldYTD: state, localWithheldYTD: local, ...rest }) => ({
    ...rest,
    withheldToDate: { federal, state, local },
    payToDate: null,
    hasEnded: false,
  }));

const text = z.string().nullable();

export const backupSchema = z
  .object({
    format: z.literal("gig-tax-set-aside"),
    version: z.literal(1),
    activeTaxYear: z.int(),
    profiles: z.array(profile).min(1),
    platforms: z.array(z.object({ id, name: z.string(), createdAt: z.string() })),
    categories: z.array(z.object({ id, name: z.string(), scheduleCLine: z.string(), isCustom: z.boolean() })),
    earnings: z.array(
      z.object({ id, platformId: id, date: day, amount, tips: amount, hours: z.number(), note: z.string() }),
    ),
    expenses: z.array(z.object({ id, categoryId: id, platformId: id.nullable(), date: day, amount, note: z.string() })),
    trips: z.array(
      z.object({
        id,
        date: day,
        miles: z.number(),
        platformId: id.nullable(),
        purpose: text,
        startLocation: text,
        endLocation: text,
      }),
    ),
    w2Jobs: z.array(job),
    payments: z.array(
      z.object({
        id,
        taxYear: z.int(),
        quarter: z.literal([1, 2, 3, 4]),
        jurisdiction: z.enum(GOVERNMENTS),
        amount,
        paidOn: day,
      }),
    ),
  })
  .transform(
    ({ activeTaxYear, profiles, w2Jobs, platforms, categories, payments, earnings, expenses, trips }): Records => ({
      setup: {
        activeTaxYear,
        profiles: profiles.map((own) => ({ ...PROFILE_DEFAULTS, ...own })),
        w2Jobs,
        platforms,
        categories,
        payments,
        reminders: DEFAULT_REMINDERS,
      },
      entries: [
        ...earnings.map((row) => ({ kind: "earning" as const, ...row })),
        ...expenses.map((row) => ({ kind: "expense" as const, ...row })),
        ...trips.map((row) => ({ kind: "trip" as const, ...row })),
      ],
    }),
  );
