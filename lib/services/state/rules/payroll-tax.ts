// Deductions for the Social Security and Medicare tax that the household paid itself.
import type { Rule } from "@/data/schema/state";

import { isCarried } from "../../federal/table";
import type { Filer } from "../../income-tax/filer";
import { TableFigures } from "../../income-tax/table-figures";
import { minus, plus, type Term, times } from "../../steps/arithmetic";
import { dollars, type Figure, money, percent, renamed } from "../../steps/figure";
import { say } from "../../steps/sentence";
import { Worksheet } from "../../steps/worksheet";
import type { Deduction, ReturnFacts } from "../return-facts";

/** An employee pays half of each rate that the self-employed pay: 26 U.S.C. 3101. */
function taxOnWages(filer: Filer, wages: Figure): Term {
  const { selfEmployment, wageBase } = filer.table.federal;
  const socialSecurity = selfEmployment.socialSecurityRate / 2;
  const medicare = selfEmployment.medicareRate / 2;
  const base = dollars(wageBase, "wage base", isCarried(filer, "wageBase"));
  return wages.value <= base.value
    ? times(wages, percent(socialSecurity + medicare, "payroll tax rate"))
    : plus(
        times(base, percent(socialSecurity, "Social Security rate")),
        times(wages, percent(medicare, "Medicare rate")),
      );
}

/** On wages and gig earnings together: 26 U.S.C. 1401(b)(2) and 3101(b)(2). */
function additionalMedicare(sheet: Worksheet, { filer, federal }: ReturnFacts): Figure {
  const { rate, threshold } = filer.table.federal.additionalMedicare;
  const carried = isCarried(filer, "additionalMedicare");
  const start = dollars(threshold[filer.profile.filingStatus], "where it starts", carried);
  const over = minus(plus(filer.wages, filer.spouseWages, federal.gig.seEarnings), start);
  if (over.value <= 0) return money(0, "Additional Medicare");
  return sheet.work(
    "Additional Medicare",
    say`Find the Additional Medicare Tax on all earnings above ${start}.`,
    times(over, percent(rate, "tax rate", carried)),
  );
}

/** The whole household's, as an itemized deduction that replaces `standard`. */
export function itemizedPayrollTax(facts: ReturnFacts, standard: Figure): Deduction {
  const { filer, federal, state } = facts;
  const sheet = new Worksheet();
  const additional = additionalMedicare(sheet, facts);
  const total = sheet.work(
    "payroll taxes",
    say`Add up the Social Security and Medicare tax paid for the year.`,
    plus(federal.gig.seTax, taxOnWages(filer, filer.wages), taxOnWages(filer, filer.spouseWages), additional),
  );
  const what = total.value > federal.gig.seTax.value ? "those taxes" : "your self-employment tax";
  return {
    ...sheet.working(total),
    why: say`${state} lets you deduct ${what} in place of its ${standard} ${standard.name}. That saves you more, so itemize it on your state return.`,
  };
}

/** Each spouse's, up to a cap that the other cannot use. */
export function cappedPayrollTax({ filer, federal, state }: ReturnFacts, rule: Rule<"payrollTax">): Deduction {
  const sheet = new Worksheet();
  const cap = new TableFigures(filer, rule).dollars(rule.capEach, "limit");
  const allowed = (whose: string, paid: Term): Figure => {
    const name = `${whose} payroll tax`;
    if (paid.value < cap.value) {
      return renamed(sheet.work(name, say`Find ${whose} Social Security and Medicare tax for the year.`, paid), name);
    }
    return renamed(cap, name);
  };
  const ownTax = filer.wages.value > 0 ? plus(federal.gig.seTax, taxOnWages(filer, filer.wages)) : federal.gig.seTax;
  const own = allowed("your", ownTax);
  const spouse = filer.spouseWages.value > 0 ? [allowed("your spouse's", taxOnWages(filer, filer.spouseWages))] : [];
  const total = sheet.work(
    "payroll tax deduction",
    say`Add the two spouses' Social Security and Medicare tax, counting no more than ${cap} each.`,
    plus(own, ...spouse),
  );
  const includingSeTax = federal.gig.seTax.value > 0 ? " Self-employment tax counts." : "";
  return {
    ...sheet.working(renamed(total, "payroll tax deduction")),
    why: say`${state} lets each person deduct up to ${cap} of the Social Security and Medicare tax they pay.${includingSeTax}`,
  };
}
