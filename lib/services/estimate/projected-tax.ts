import { GOVERNMENTS } from "../records/setup";
import { dividedBy, minus } from "../steps/arithmetic";
import { type Calculation, cite } from "../steps/calculation";
import { money, percent, smaller } from "../steps/figure";
import { say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";
import { sum } from "../money";
import type { Basis } from "./basis";
import { totalGigTax } from "./set-aside";

export function projectedTaxLine({ outlook, records, household }: Basis): Calculation {
  const sheet = new Worksheet();
  sheet.include(outlook.calculation);
  const tax = totalGigTax(sheet, outlook.taxes, "full-year tax", say`that profit`);
  // A lone tax needs no sum, so its own steps lead to the result.
  if (tax.from) sheet.include(tax.from);
  return sheet.finish(tax, "full-year tax", {
    title: household.filer.yearEnded ? "Gig tax for the year" : "Projected gig tax",
    summary: household.filer.yearEnded
      ? say`This is the tax on all of your ${records.taxYear} gig profit.`
      : say`Tax rates rise as the year's income adds up, so this is the gig tax for a full year at your pace.`,
    source: `Form 1040-ES worksheet, tax year ${records.taxYear}`,
  });
}

/** The share of each payout that would cover the projected tax. */
export function savingsRateLine({ outlook, records, household }: Basis, projectedTax: Calculation): Calculation {
  const sheet = new Worksheet();
  // One government's extra withholding cannot pay another's tax.
  const covered = GOVERNMENTS.map((government) =>
    smaller(
      cite(household.excess[government]),
      money(sum(outlook.taxes.byGovernment[government].map(({ value }) => value)), `covered ${government} tax`),
    ),
  );
  const toSave = sheet.work(
    "tax to save for",
    say`Take off what extra withholding will cover.`,
    minus(cite(projectedTax), ...covered),
  );
  const { gross } = outlook.activity;
  if (toSave.value === 0) sheet.tell(say`At this pace there is no gig tax left to save for.`);
  const rate =
    toSave.value > 0
      ? sheet.workPercent(
          "share to save",
          say`Spread that tax over the ${gross} that you earn at this pace.`,
          dividedBy(toSave, gross),
        )
      : percent(0, "share to save");
  return sheet.finish(rate, "share to save", {
    title: "Share of each payout to save",
    summary: say`Saving the same share of every payout spreads the year's tax evenly.`,
    source: `Your projected gig tax, tax year ${records.taxYear}`,
  });
}
