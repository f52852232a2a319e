// The required annual payment: 26 U.S.C. 6654(d)(1)(B) and (C), and Form 2210, lines 5 to 9. No figure is indexed.
import type { Basis } from "../estimate/basis";
import type { Cents } from "../money";
import { withEarlierIncomeNote } from "../payments/earlier-income";
import type { Profile } from "../records/setup";
import { times } from "../steps/arithmetic";
import { type Calculation, cite, type Working } from "../steps/calculation";
import { dollars, type Figure, money, percent } from "../steps/figure";
import { type Sentence, say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";

const THIS_YEAR_SHARE = percent(90, "share of this year");
const LAST_YEAR_SHARE = percent(100, "share of last year");
const HIGH_INCOME_SHARE = percent(110, "share of last year");
const HIGH_AGI = 150_000;
const HIGH_AGI_SEPARATE = 75_000;

function lastYearShare({ priorYearAGI, filingStatus }: Profile): [share: Figure, reason: Sentence] {
  const limit = dollars(filingStatus === "MFS" ? HIGH_AGI_SEPARATE : HIGH_AGI, "AGI limit");
  if (priorYearAGI === null) {
    return [HIGH_INCOME_SHARE, say`Last year's AGI is blank, so this takes the share for an AGI over ${limit}.`];
  }
  const agi = money(priorYearAGI, "last year's AGI");
  return agi.value > limit.value
    ? [HIGH_INCOME_SHARE, say`Last year's AGI of ${agi} was over ${limit}.`]
    : [LAST_YEAR_SHARE, say`Last year's AGI of ${agi} was not over ${limit}.`];
}

function byLastYear(profile: Profile, tax: Cents): Working {
  const sheet = new Worksheet();
  if (tax === 0)
    return sheet.working(sheet.zero("by last year", say`You had no tax last year, so that rule asks for $0.`));
  const [share, reason] = lastYearShare(profile);
  const text = say`${reason} You are safe if you pay ${share} of last year's tax.`;
  return sheet.working(sheet.work("by last year", text, times(money(tax, "last year's tax"), share)));
}

function byThisYear(tax: Calculation): Working {
  const sheet = new Worksheet();
  const text = say`You are safe if you pay ${THIS_YEAR_SHARE} of this year's tax.`;
  return sheet.working(sheet.work("by this year", text, times(cite(tax), THIS_YEAR_SHARE)));
}

type Rules = Record<"thisYear" | "lastYear", Working | null>;

function notesFor({ records, household }: Basis, { thisYear, lastYear }: Rules, restsOnThisYear: boolean): Sentence[] {
  const { priorYearTax, priorYearAGI } = records.profile;
  return [
    priorYearTax === null &&
      say`Last year's tax is blank, so this uses ${THIS_YEAR_SHARE} of this year's. Enter it, as it may lower the amount.`,
    thisYear === null && say`Nothing is logged for ${records.taxYear} yet, so this uses only last year's tax.`,
    !restsOnThisYear && priorYearTax !== 0 && priorYearAGI === null && say`Enter last year's AGI. It may lower this.`,
    restsOnThisYear &&
      !household.filer.yearEnded &&
      say`This rests on what you have logged so far. It will rise if you earn at a faster pace.`,
    restsOnThisYear &&
      !household.filer.yearEnded &&
      lastYear !== null &&
      say`To be safe whatever you earn, reach ${lastYear.result}.`,
    !restsOnThisYear &&
      (priorYearTax === 0
        ? say`This holds if you were a US citizen or resident for all 12 months of last year.`
        : say`This holds if you filed a return that covered all 12 months of last year.`),
  ].filter((note) => note !== false);
}

/** Null while neither year's tax is known. `thisYearTax` is null until something is logged. */
export function requiredPayment(basis: Basis, thisYearTax: Calculation | null): Calculation | null {
  const { profile, taxYear } = basis.records;
  const { priorYearTax } = profile;
  const thisYear = thisYearTax && byThisYear(thisYearTax);
  const lastYear = priorYearTax === null ? null : byLastYear(profile, priorYearTax);
  // The rule that asks for less comes last, so that the steps end in the result.
  const rules = [thisYear, lastYear].filter((rule) => rule !== null).sort((a, b) => b.result.value - a.result.value);

  const sheet = new Worksheet();
  const required = rules.map((rule) => sheet.include(rule)).at(-1);
  if (!required) return null;
  if (rules.length > 1) sheet.tell(say`You need to meet only one rule, so take the smaller amount, ${required}.`);

  const restsOnThisYear = rules.at(-1) === thisYear;
  const calculation = sheet.finish(required, "required for the year", {
    title: "Required for the year",
    summary: say`If withholding and on-time payments reach this, the IRS charges no underpayment penalty.`,
    source: `Form 2210, line 9, tax year ${taxYear}`,
    notes: notesFor(basis, { thisYear, lastYear }, restsOnThisYear),
  });
  return restsOnThisYear ? withEarlierIncomeNote(basis.records, calculation) : calculation;
}
