import { z } from "zod";

import type { Day, Month } from "../calendar";
import type { Entry } from "../records/entries";
import { LIMITS } from "../records/limits";
import { type FiguresByMonth, figuresOf, type MonthFigures, spread } from "../records/monthly-totals";
import { milesField, moneyField, moneyText, orZero } from "./fields";

export type FigureName = keyof MonthFigures;

const FIGURE_NAMES: readonly FigureName[] = ["earnings", "tips", "expenses", "miles"];

/** Stands in a field's name where a month would, for the one total that is spread. */
export const WHOLE = "whole";

export const fieldName = (scope: Month, figure: FigureName): string => `${figure}_${scope}`;

/** Beside the named fields there is one for each `fieldName`. Both ways of typing are kept, so a switch loses nothing. */
export interface TotalsValues {
  mode: "spread" | "byMonth";
  from: Month;
  through: Month;
  categoryId: string;
  [field: string]: string;
}

export interface TotalsInput {
  figures: FiguresByMonth;
  categoryId: string;
}

export const chosenMonths = (months: readonly Month[], { from, through }: TotalsValues): Month[] =>
  months.filter((month) => month >= from && month <= through);

function readFigures(values: TotalsValues, scope: Month, maxMiles: number, context: z.RefinementCtx): MonthFigures {
  const refuse = (figure: FigureName, message: string): void =>
    context.addIssue({ code: "custom", path: [fieldName(scope, figure)], message });
  const read = (figure: FigureName): number => {
    const field = orZero(figure === "miles" ? milesField(maxMiles) : moneyField());
    const { data, error } = field.safeParse(values[fieldName(scope, figure)]);
    if (error) refuse(figure, error.issues[0]!.message);
    return data ?? NaN;
  };
  const figures = { earnings: read("earnings"), tips: read("tips"), expenses: read("expenses"), miles: read("miles") };
  if (figures.tips > figures.earnings) refuse("tips", "Tips are part of your earnings, so they cannot be more.");
  return figures;
}

function readSpread(values: TotalsValues, months: Month[], today: Day, context: z.RefinementCtx): FiguresByMonth {
  // The last month may be only a day old, so the others must be able to hold all of the miles.
  const total = readFigures(values, WHOLE, LIMITS.milesPerMonth * Math.max(1, months.length - 1), context);
  if (months.length === 0) {
    context.addIssue({ code: "custom", path: ["through"], message: "The last month cannot come before the first." });
  }
  if (values[fieldName(WHOLE, "earnings")]!.trim() === "") {
    context.addIssue({ code: "custom", path: [fieldName(WHOLE, "earnings")], message: "Enter what you earned." });
  }
  return context.issues.length > 0 ? new Map() : spread(total, months, today);
}

export function totalsSchema(months: readonly Month[], today: Day): z.ZodType<TotalsInput, TotalsValues> {
  return z.custom<TotalsValues>().transform((values, context) => ({
    categoryId: values.categoryId,
    figures:
      values.mode === "spread"
        ? readSpread(values, chosenMonths(months, values), today, context)
        : new Map(months.map((month) => [month, readFigures(values, month, LIMITS.milesPerMonth, context)])),
  }));
}

/** Saved totals open month by month. Otherwise one total is offered for the months before logging began. */
export function totalsValues(months: readonly Month[], entries: readonly Entry[], categoryId: string): TotalsValues {
  const totals = entries.filter(({ isMonthlyTotal }) => isMonthlyTotal);
  const saved = figuresOf(totals);
  const [firstLogged] = figuresOf(entries.filter(({ isMonthlyTotal }) => !isMonthlyTotal)).keys();
  const before = months.filter((month) => firstLogged === undefined || month < firstLogged);
  const fields = [WHOLE, ...months].flatMap((scope) =>
    FIGURE_NAMES.map((figure) => {
      const value = saved.get(scope)?.[figure] || null;
      return [fieldName(scope, figure), figure === "miles" ? `${value ?? ""}` : moneyText(value)];
    }),
  );
  return {
    ...Object.fromEntries(fields),
    mode: totals.length > 0 ? "byMonth" : "spread",
    from: months[0]!,
    through: before.at(-1) ?? months[0]!,
    categoryId: totals.find((entry) => entry.kind === "expense")?.categoryId ?? categoryId,
  };
}
