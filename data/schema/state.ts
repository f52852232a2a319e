// The vocabulary of state rules. docs/tax-tables.md says what each kind does.
import { z } from "zod";

import {
  bracketsSchema,
  carriedSchema,
  dollarsSchema,
  dollarTiersSchema,
  percentSchema,
  percentTiersSchema,
  perStatus,
  sourcesSchema,
} from "./parts";

const amount = perStatus(dollarsSchema);
const rate = perStatus(percentSchema);
const brackets = perStatus(bracketsSchema);
const carried = carriedSchema;

/** "federal" stands for the year's federal standard deduction. */
const amountOrFederal = z.union([amount, z.literal("federal")]);

function rule<Kind extends string, Shape extends z.ZodRawShape>(
  kind: Kind,
  shape: Shape,
): z.ZodObject<{ kind: z.ZodLiteral<Kind>; carried: typeof carried } & Shape, z.core.$strict> {
  return z.strictObject({ kind: z.literal(kind), carried, ...shape });
}

const phaseOutSchema = z.discriminatedUnion("kind", [
  rule("steps", {
    start: amount,
    step: amount,
    cut: amount,
    wholeStepsOnly: z.literal(true).optional(),
    floor: amount.optional(),
  }),
  rule("percentSteps", { start: amount, step: amount, cutPercent: rate }),
  /** The first row is the income that causes no cut. */
  rule("rates", {
    rates: perStatus(bracketsSchema.refine((rows) => rows.length > 1)),
    floorPercent: percentSchema.optional(),
  }),
  rule("range", { start: amount, width: amount, roundCutDownTo: dollarsSchema.optional() }),
  /** Rows of `[income over, amount]`. Up to the first row, the amount is not cut. */
  rule("tiers", { tiers: perStatus(z.array(z.tuple([dollarsSchema, dollarsSchema]))) }),
]);

const deductionSchema = z.discriminatedUnion("kind", [
  rule("allowance", {
    name: z.string(),
    amount: amountOrFederal,
    phaseOut: phaseOutSchema.optional(),
    /** A head of household gets a single filer's amount when that is larger. */
    singleIfLarger: z.literal(true).optional(),
    /** Social Security and Medicare taxes are itemized instead when they are larger. */
    payrollTaxIfLarger: z.literal(true).optional(),
  }),
  rule("tips", {}),
  rule("qbi", { endsAbove: amount.optional() }),
  rule("federalTax", { shares: percentTiersSchema.optional(), caps: perStatus(dollarTiersSchema).optional() }),
  rule("payrollTax", { capEach: dollarsSchema }),
  rule("secondEarner", { cap: dollarsSchema }),
  rule("ohioBusiness", { cap: amount }),
]);

const ratesSchema = z.discriminatedUnion("kind", [
  rule("brackets", { brackets, spouses: z.enum(["levelled", "byIncomeShare"]).optional() }),
  rule("arkansas", {
    brackets,
    highIncome: z.strictObject({
      above: dollarsSchema,
      rate: percentSchema,
      minus: dollarsSchema,
      adjustment: dollarsSchema,
      step: dollarsSchema,
      cut: dollarsSchema,
    }),
  }),
  rule("ohio", { brackets: bracketsSchema, baseTaxes: z.array(dollarsSchema), businessRate: percentSchema }),
]);

const adjustmentSchema = z.discriminatedUnion("kind", [
  rule("credit", {
    name: z.string(),
    amount: amountOrFederal,
    /** The credit is this share of `amount`. */
    share: percentSchema.optional(),
    phaseOut: phaseOutSchema.optional(),
    phaseOutOnTaxableIncome: z.literal(true).optional(),
  }),
  rule("percentCredit", { name: z.string(), shares: perStatus(percentTiersSchema) }),
  rule("marriageCredit", {
    name: z.string(),
    lowerIncomeOver: dollarsSchema,
    taxableIncomeOver: dollarsSchema,
    allowance: dollarsSchema,
    upToHalf: z.literal(true).optional(),
    max: dollarsSchema,
  }),
  rule("secondEarnerCredit", {
    name: z.string(),
    rate: percentSchema,
    max: dollarsSchema,
    beforeHalfSeTax: z.literal(true).optional(),
  }),
  rule("surtax", { above: amount, rate }),
  rule("steppedAddOn", { start: amount, step: amount, perStep: amount, max: amount }),
  rule("minimumTax", { above: amount, rate }),
  rule("incomeLimit", { name: z.string(), start: amount, end: amount, rate }),
  rule("federalLimit", {}),
  rule("earningsTax", { name: z.string(), rate }),
  rule("filingTax", { name: z.string(), amount, separateFilersFrom: dollarsSchema }),
  rule("newYorkRecapture", {
    start: dollarsSchema,
    width: dollarsSchema,
    flatRate: rate,
    /** Rows of `[taxable income over, base, benefit]`. */
    tiers: perStatus(z.array(z.tuple([dollarsSchema, dollarsSchema, dollarsSchema]))),
  }),
  rule("ohioCredits", {
    personal: amount,
    personalUpTo: dollarsSchema,
    joint: z.strictObject({
      shares: percentTiersSchema,
      max: dollarsSchema,
      incomeEach: dollarsSchema,
      agiUpTo: dollarsSchema,
    }),
  }),
]);

const taxingStateSchema = z.strictObject({
  form: z.string(),
  startsFrom: z.enum(["federalAgi", "grossIncome"]),
  /** A share of gig profit that never enters the state's income. */
  profitExclusion: z.strictObject({ rate, carried }).optional(),
  noTax: z.strictObject({ upTo: amountOrFederal, carried }).optional(),
  deductions: z.array(deductionSchema),
  rates: ratesSchema,
  /** Applied to the tax in this order. */
  adjustments: z.array(adjustmentSchema),
  /** Spouses may be taxed apart on one return, when that costs less. */
  separateReturns: z.enum(["ownCredits", "pooledCredits"]).optional(),
  /** A table of tax by income that replaces the deductions and rates, when that costs less. */
  lowIncomeTable: z.strictObject({ upTo: amount, taxes: perStatus(dollarTiersSchema), carried }).optional(),
  /** Shown after the result. */
  note: z.string().optional(),
  sources: sourcesSchema,
});

/** A state with no tax on wages or gig profit is `null`. */
export const stateSchema = taxingStateSchema.nullable();

export type StateRules = z.infer<typeof taxingStateSchema>;
export type PhaseOut = z.infer<typeof phaseOutSchema>;
export type DeductionRule = z.infer<typeof deductionSchema>;
export type AdjustmentRule = z.infer<typeof adjustmentSchema>;

type AnyRule = PhaseOut | DeductionRule | z.infer<typeof ratesSchema> | AdjustmentRule;
export type Rule<Kind extends AnyRule["kind"]> = Extract<AnyRule, { kind: Kind }>;
