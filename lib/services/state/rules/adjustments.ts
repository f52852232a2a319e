import type { AdjustmentRule } from "@/data/schema/state";

import type { Figure } from "../../steps/figure";
import { Worksheet } from "../../steps/worksheet";
import type { TaxableFacts } from "../return-facts";
import { newYorkRecapture } from "../unique/new-york";
import { ohioCredits } from "../unique/ohio";
import { earningsTax, filingTax, minimumTax, steppedAddOn, surtax } from "./add-ons";
import { federalLimit, fixedCredit, incomeLimit, percentCredit } from "./credits";
import { marriageCredit, secondEarnerCredit } from "./two-earners";

function adjust(sheet: Worksheet, facts: TaxableFacts, rule: AdjustmentRule, tax: Figure): Figure {
  switch (rule.kind) {
    case "credit":
      return fixedCredit(sheet, facts, rule, tax);
    case "percentCredit":
      return percentCredit(sheet, facts, rule, tax);
    case "marriageCredit":
      return marriageCredit(sheet, facts, rule, tax);
    case "secondEarnerCredit":
      return secondEarnerCredit(sheet, facts, rule, tax);
    case "incomeLimit":
      return incomeLimit(sheet, facts, rule, tax);
    case "surtax":
      return surtax(sheet, facts, rule, tax);
    case "steppedAddOn":
      return steppedAddOn(sheet, facts, rule, tax);
    case "minimumTax":
      return minimumTax(sheet, facts, rule, tax);
    case "earningsTax":
      return earningsTax(sheet, facts, rule, tax);
    case "filingTax":
      return filingTax(sheet, facts, rule, tax);
    case "newYorkRecapture":
      return newYorkRecapture(sheet, facts, rule, tax);
    case "ohioCredits":
      return ohioCredits(sheet, facts, rule, tax);
    case "federalLimit":
      return federalLimit(sheet, facts, tax);
  }
}

/** Applies the state's credits and add-ons in order. */
export function applyAdjustments(sheet: Worksheet, facts: TaxableFacts, tax: Figure): Figure {
  return facts.rules.adjustments.reduce((soFar, rule) => {
    const draft = new Worksheet();
    const { result, steps } = draft.working(adjust(draft, facts, rule, soFar));
    if (result.value !== soFar.value) return sheet.include({ result, steps });
    // A rule that changes nothing may say why, but its arithmetic decided nothing.
    return sheet.include({ result: soFar, steps: steps.filter((step) => !step.equation) });
  }, tax);
}
