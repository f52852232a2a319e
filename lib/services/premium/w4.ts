// Extra withholding in place of estimated payments: Form W-4, Step 4(c), and 26 U.S.C. 6654(g).
import type { Basis } from "../estimate/basis";
import type { Cents } from "../money";
import { withEarlierIncomeNote } from "../payments/earlier-income";
import type { Government } from "../records/setup";
import { dividedBy, minus, plus } from "../steps/arithmetic";
import { type Calculation, cite } from "../steps/calculation";
import { count, money } from "../steps/figure";
import { type Sentence, say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";
import { paidTo } from "./paid-to";
import { paychecksAfter } from "./paydays";

export interface W4Plan {
  paychecks: number;
  /** Projected gig tax that neither withholding nor payments cover yet. */
  uncovered: Record<Government, Calculation>;
  /** The whole amount for Step 4(c). Null when no paycheck is left. */
  toEnter: Calculation | null;
  cautions: Sentence[];
}

const TITLES: Record<Government, string> = {
  federal: "Federal gig tax to cover",
  state: "State gig tax to cover",
  local: "Local gig tax to cover",
};

function uncoveredTax({ outlook, household, records }: Basis, government: Government): Calculation {
  const sheet = new Worksheet();
  sheet.tell(say`This uses a full-year gig profit of ${cite(outlook.calculation)}.`);
  const taxes = outlook.taxes.byGovernment[government];
  const tax = sheet.work("gig tax", say`Add up the taxes on it.`, plus(money(0, "gig tax"), ...taxes));
  if (tax.value > 0 && tax.name !== "gig tax") sheet.tell(say`It owes ${tax} of ${tax.name}.`);
  const uncovered = sheet.workOrZero(
    "still to cover",
    say`Take off what extra withholding and your payments already cover.`,
    minus(tax, cite(household.excess[government]), cite(paidTo(records, government))),
    tax.value > 0 ? say`Withholding and payments already cover all of that.` : say`It owes no ${government} tax.`,
  );
  const calculation = sheet.finish(uncovered, "still to cover", {
    title: TITLES[government],
    summary: say`This is the year's ${government} tax on gig work that nothing pays for yet.`,
    source: `Form 1040-ES worksheet, tax year ${records.taxYear}`,
  });
  return withEarlierIncomeNote(records, calculation);
}

/** The current extra is inside the stub's withholding, so `uncovered` is already net of it and it must stay. */
function amountToEnter(taxYear: number, uncovered: Calculation, paychecks: number, currentExtra: Cents): Calculation {
  const sheet = new Worksheet();
  const current = money(currentExtra, "on your W-4 now");
  const more =
    uncovered.result.value > 0
      ? sheet.work(
          "more per check",
          say`Spread the tax still to cover over the paychecks after today.`,
          dividedBy(cite(uncovered), count(paychecks, "paychecks to come")),
        )
      : sheet.zero("more per check", say`Your federal gig tax is already covered, so your W-4 can stay as it is.`);
  if (more.value === 0 && current.value > 0) sheet.tell(say`Keep the ${current} that is on it now.`);
  const total = sheet.work(
    "amount to enter",
    say`A new W-4 replaces the old one, so add the extra that you already have taken out.`,
    plus(more, current),
  );
  return sheet.finish(total, "amount to enter", {
    title: "Enter in Step 4(c)",
    summary: say`Your employer takes this much more out of each paycheck, in place of your own federal payments.`,
    source: `Form W-4, Step 4(c), tax year ${taxYear}`,
    notes:
      current.value > 0
        ? [say`If your current amount began after January, the year's withholding is counted low, so this runs high.`]
        : [],
  });
}

function cautionsFor({ records, household, outlook }: Basis, toEnter: Calculation): Sentence[] {
  const { shortfall } = household.excess.federal;
  const pay = money(records.job?.payPerPeriod ?? 0, "pay per check");
  return [
    toEnter.result.value > pay.value &&
      say`That is more than your pay of ${pay} a check, so withholding cannot cover it all. Send the rest as a payment.`,
    shortfall.value > 0 &&
      say`Withholding also looks about ${shortfall} short of the federal tax on wages. That is not in this amount.`,
    !outlook.isScaled && say`It is too early in the year to see your pace, so this covers only what you have logged.`,
    toEnter.result.value > 0 &&
      say`A new W-4 can take a paycheck or two to start, so check again after your next stub. It carries on into next year, so work it out again in January.`,
  ].filter((caution) => caution !== false);
}

/** `currentExtra` is the Step 4(c) amount that was in force on the pay stub. */
export function w4Plan(basis: Basis, currentExtra: Cents): W4Plan {
  const { job, today, taxYear } = basis.records;
  const paychecks = job ? paychecksAfter(job, today) : 0;
  const uncovered = {
    federal: uncoveredTax(basis, "federal"),
    state: uncoveredTax(basis, "state"),
    local: uncoveredTax(basis, "local"),
  };
  const toEnter = paychecks > 0 ? amountToEnter(taxYear, uncovered.federal, paychecks, currentExtra) : null;
  return { paychecks, uncovered, toEnter, cautions: toEnter ? cautionsFor(basis, toEnter) : [] };
}
