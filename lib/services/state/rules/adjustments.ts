import type { AdjustmentRule } from "@/data/schema/state";

import type { Figure } from "../../steps/figure";
import type { Worksheet } from "../../steps/worksheet";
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

/** Applies the state's credits and add-ons in order. One that does not change this return's tax adds no step. */
export function applyAdjustments(sheet: Worksheet, facts: TaxableFacts, tax: Figure): Figure {
  return facts.rules.adjustments.reduce((soFar, rule) => adjust(sheet, facts, rule, soFar), tax);
}
