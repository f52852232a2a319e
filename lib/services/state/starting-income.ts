import type { StateRules } from "@/data/schema/state";

import type { FederalReturn } from "../federal/federal-return";
import { adjustedGrossIncome, halfOfSeTax, incomeWords } from "../income-tax/adjusted-income";
import type { Filer } from "../income-tax/filer";
import { TableFigures } from "../income-tax/table-figures";
import { minus, plus, times } from "../steps/arithmetic";
import { say } from "../steps/sentence";
import type { Worksheet } from "../steps/worksheet";
import type { ReturnFacts } from "./return-facts";
import { stateName } from "./state-name";

type Income = Pick<ReturnFacts, "income" | "incomeWord" | "ownIncome">;

function federalAgi(sheet: Worksheet, filer: Filer, { gig }: FederalReturn): Income {
  const halfSeTax = halfOfSeTax(sheet, gig);
  return {
    income: adjustedGrossIncome(sheet, filer, gig, halfSeTax),
    incomeWord: "AGI",
    ownIncome: minus(plus(filer.wages, gig.profit), halfSeTax),
  };
}

function grossIncome(sheet: Worksheet, filer: Filer, { gig }: FederalReturn): Income {
  if (gig.profit.value > 0) {
    const state = stateName(filer.profile.state);
    sheet.tell(
      say`${state} starts from all ${gig.profit} of your profit. Unlike the IRS, it does not first take off half of your self-employment tax.`,
    );
  }
  const ownIncome = plus(filer.wages, gig.profit);
  return {
    income: sheet.work(
      "income",
      say`Add up ${incomeWords(filer, gig)}.`,
      plus(filer.wages, filer.spouseWages, gig.profit),
    ),
    incomeWord: "income",
    ownIncome,
  };
}

/** Finds the income that a state's return starts from. */
export function startingIncome(sheet: Worksheet, filer: Filer, federal: FederalReturn, rules: StateRules): ReturnFacts {
  const state = stateName(filer.profile.state);
  const start = rules.startsFrom === "federalAgi" ? federalAgi : grossIncome;
  const facts: ReturnFacts = { filer, federal, rules, state, whose: "your", ...start(sheet, filer, federal) };
  const { profit } = federal.gig;
  if (!rules.profitExclusion || profit.value === 0) return facts;

  const share = new TableFigures(filer, rules.profitExclusion).percent(rules.profitExclusion.rate, "tax-free share");
  const excluded = sheet.work(
    "business deduction",
    say`${state} does not tax ${share} of business profit.`,
    times(profit, share),
  );
  return {
    ...facts,
    income: sheet.work("state AGI", say`Take that off. This is your ${state} AGI.`, minus(facts.income, excluded)),
    ownIncome: minus(facts.ownIncome, excluded),
  };
}
