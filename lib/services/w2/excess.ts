import type { Government } from "../records/setup";
import type { YearRecords } from "../records/years";
import { minus, plus } from "../steps/arithmetic";
import { type Calculation, cite } from "../steps/calculation";
import { type Figure, money } from "../steps/figure";
import { say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";
import { yearWithholding } from "./withholding";

/** One tax on the household's wages, with the pay stub line that pays it and who collects it. */
export interface WageTax {
  stubLine: Government;
  collector: Government;
  tax: Calculation;
}

export interface ExcessWithholding extends Calculation {
  /** The whole year's withholding for this government. */
  withheld: Figure;
  /** How far withholding falls short of the tax on wages. */
  shortfall: Figure;
}

/**
 * The whole year's withholding beyond the tax on wages, for one government. Local tax that the state collects is
 * pooled with the state's, as it is on the return and on many pay stubs. Withholding counts only where the
 * tables give the tax that it pays.
 */
export function excessWithholding(
  records: YearRecords,
  government: Government,
  wageTaxes: readonly WageTax[],
): ExcessWithholding {
  const sheet = new Worksheet();
  const collected = wageTaxes.filter(({ collector }) => collector === government);
  const withheld = yearWithholding(
    sheet,
    records,
    collected.map(({ stubLine }) => stubLine),
  );
  const owed = sheet.work(
    "tax on wages",
    say`The state collects your local tax too, so add the two taxes on wages.`,
    plus(money(0, "tax on wages"), ...collected.map(({ tax }) => cite(tax))),
  );
  const excess = sheet.workOrZero(
    "extra withheld",
    say`Wages alone owe ${owed} of ${government} tax. The rest of the withholding is extra.`,
    minus(withheld, owed),
    say`The year's ${government} withholding is ${withheld}, and wages alone owe ${owed}. None of it is extra.`,
  );
  const calculation = sheet.finish(excess, `extra ${government} withholding`, {
    title: `Extra ${government} withholding`,
    summary: say`Withholding pays the tax on wages first, and anything left over can pay gig tax.`,
    source: `Your pay stub, in place of Form W-2, tax year ${records.taxYear}`,
  });
  return Object.assign(calculation, {
    withheld,
    shortfall: money(Math.max(0, owed.value - withheld.value), "shortfall"),
  });
}
