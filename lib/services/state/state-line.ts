// The estimate's state line: the part of the state's income tax that gig profit causes.
import { STATE_NAMES } from "@/data/schema/common";
import type { StateRules } from "@/data/schema/state";

import type { FederalReturn } from "../federal/federal-return";
import type { Filer } from "../income-tax/filer";
import { gigShare, noProfitNoTax } from "../income-tax/gig-share";
import type { Calculation } from "../steps/calculation";
import type { Figure } from "../steps/figure";
import { type Sentence, say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";
import { stateName } from "./state-name";
import { type StateReturn, stateSource } from "./state-return";

const titleFor = ({ profile }: Filer): string => `${STATE_NAMES[profile.state]} income tax`;
const nameFor = ({ profile }: Filer): string => (profile.state === "DC" ? "DC tax" : "state tax");

export function noStateTax(filer: Filer): Calculation {
  const sheet = new Worksheet();
  const state = stateName(filer.profile.state);
  const tax = sheet.zero(
    "tax",
    say`${state} does not tax wages or gig profit, so this stays $0 no matter how much you earn.`,
  );
  return sheet.finish(tax, nameFor(filer), {
    title: titleFor(filer),
    summary: say`Most states have their own income tax, but ${state} does not.`,
    source: `${state} has no personal income tax on earnings, tax year ${filer.taxYear}`,
  });
}

function notesFor(rules: StateRules, federal: FederalReturn): Sentence[] {
  const skipped = (kind: "tips" | "qbi", amount: Figure, name: string): Sentence[] =>
    amount.value > 0 && !rules.deductions.some((rule) => rule.kind === kind)
      ? [say`Your federal ${name} deduction is not taken off here.`]
      : [];
  return [
    ...skipped("qbi", federal.qbiDeduction, "QBI"),
    ...skipped("tips", federal.tipsDeduction, "tips"),
    ...(rules.note ? [say`${rules.note}`] : []),
  ];
}

/** `withGig` is missing when there is no profit. */
export function stateGigTax(
  filer: Filer,
  rules: StateRules,
  federal: FederalReturn,
  withGig: StateReturn | undefined,
  withoutGig: StateReturn,
): Calculation {
  const sheet = new Worksheet();
  const state = stateName(filer.profile.state);
  const tax = withGig
    ? gigShare(sheet, withGig, withoutGig, withoutGig.federal.agi)
    : noProfitNoTax(sheet, federal.gig.profit);
  return sheet.finish(tax, nameFor(filer), {
    title: titleFor(filer),
    summary:
      withoutGig.federal.agi.value > 0
        ? say`${state} has its own income tax, and this is the part that gig profit adds to the tax on wages.`
        : say`${state} has its own income tax, on top of what you owe the IRS.`,
    source: stateSource(filer, rules.form),
    notes: notesFor(rules, federal),
  });
}
