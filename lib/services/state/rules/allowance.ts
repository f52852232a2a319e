// A standard deduction or an exemption: a set amount of tax-free income.
import type { FilingStatus } from "@/data/schema/common";
import type { Rule } from "@/data/schema/state";

import { TableFigures } from "../../income-tax/table-figures";
import { say } from "../../steps/sentence";
import { Worksheet } from "../../steps/worksheet";
import { amountOf, type Deduction, filerPhrase, type ReturnFacts } from "../return-facts";
import { itemizedPayrollTax } from "./payroll-tax";
import { phasedOut } from "./phase-out";

function allowanceFor(facts: ReturnFacts, rule: Rule<"allowance">, status: FilingStatus): Deduction {
  const { filer, state, income, incomeWord } = facts;
  const sheet = new Worksheet();
  const full = amountOf(facts, new TableFigures(filer, rule, status), rule.amount, rule.name);
  const amount = phasedOut(sheet, filer, rule.phaseOut, { full, income, incomeWord }, status);
  const why =
    amount.value < full.value
      ? say`So the ${state} ${rule.name} makes ${amount} tax-free.`
      : rule.amount === "federal"
        ? say`${state} uses the federal ${rule.name}, which makes ${amount} tax-free for ${filerPhrase(facts, status)}.`
        : say`The ${state} ${rule.name} makes ${amount} tax-free for ${filerPhrase(facts, status)}.`;
  return { ...sheet.working(amount), why };
}

export function allowance(facts: ReturnFacts, rule: Rule<"allowance">): Deduction {
  const status = facts.filer.profile.filingStatus;
  const usual = allowanceFor(facts, rule, status);

  if (rule.payrollTaxIfLarger) {
    const itemized = itemizedPayrollTax(facts, usual.result);
    if (itemized.result.value > usual.result.value) return itemized;
  }
  if (rule.singleIfLarger && status === "HOH") {
    const single = allowanceFor(facts, rule, "S");
    if (single.result.value > usual.result.value) {
      const text = say`At your income, a single filer's ${rule.name} is larger than a head of household's, so you get that one.`;
      return { ...single, steps: [{ text }, ...single.steps] };
    }
  }
  return usual;
}
