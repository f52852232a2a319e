import { type Day, formatMonthDay } from "../calendar";
import type { Basis, Outlook } from "../estimate/basis";
import { minus, plus } from "../steps/arithmetic";
import { type Calculation, cite } from "../steps/calculation";
import { say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";
import type { Payee } from "./payees";

/** One government's tax on a whole year as seen on `asOf`, less the year's excess withholding. */
export function yearTax({ household, records }: Basis, payee: Payee, outlook: Outlook, asOf: Day): Calculation {
  const sheet = new Worksheet();
  const profit = cite(outlook.calculation);
  sheet.tell(
    outlook.isScaled
      ? say`At your pace through ${formatMonthDay(asOf)}, a full year's profit is ${profit}.`
      : say`Start with your profit of ${profit}.`,
  );

  const [first, ...others] = outlook.taxes.byGovernment[payee.government].filter(({ value }) => value > 0);
  if (first && others.length === 0) sheet.tell(say`On that, ${payee.phrase} gets ${first} of ${first.name}.`);
  const tax = first
    ? sheet.workOrZero(
        "tax for the year",
        say`Take off what extra withholding from a job will cover.`,
        minus(
          sheet.work("gig tax", say`Add up the taxes on it that go to ${payee.phrase}.`, plus(first, ...others)),
          cite(household.excess[payee.government]),
        ),
        say`Extra withholding from a job covers all of that.`,
      )
    : sheet.zero("tax for the year", say`No tax on that goes to ${payee.phrase}.`);

  return sheet.finish(tax, "tax for the year", {
    title: `${payee.name}: tax for the year`,
    summary: say`Each payment is a share of what a whole year of gig work owes ${payee.phrase}.`,
    source: `Form 1040-ES worksheet, tax year ${records.taxYear}`,
  });
}
