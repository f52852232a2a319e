import { sum } from "../money";
import { type Government, GOVERNMENTS } from "../records/setup";
import type { YearRecords } from "../records/years";
import { minus, plus } from "../steps/arithmetic";
import { type Calculation, cite } from "../steps/calculation";
import { type Figure, money } from "../steps/figure";
import { type Sentence, say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";
import type { W2Offset } from "../w2/offset";
import { type GigTaxes, TAX_LINES } from "./gig-taxes";

export interface Credits {
  w2Offset: W2Offset;
  payments: Calculation;
}

/** Adds up the tax lines. With only one, it says so in words. */
export function totalGigTax(sheet: Worksheet, taxes: GigTaxes, name: string, on: Sentence): Figure {
  const [first, ...others] = TAX_LINES.map((line) => cite(taxes[line])).filter(({ value }) => value > 0);
  if (!first) return sheet.zero(name, say`There is no tax on ${on}.`);
  if (others.length === 0) sheet.tell(say`The only tax on ${on} is ${first} of ${first.name}.`);
  return sheet.work(name, say`Add up the taxes on ${on}.`, plus(first, ...others));
}

/** The formula pools all governments, but one cannot be paid with a credit held by another. */
function hiddenDebts({ payments }: YearRecords, taxes: GigTaxes, offset: W2Offset, setAside: Figure): Sentence[] {
  const balanceOf = (government: Government): number =>
    sum(taxes.byGovernment[government].map(({ value }) => value)) -
    offset.byGovernment[government] -
    sum(payments.filter(({ jurisdiction }) => jurisdiction === government).map(({ amount }) => amount));
  const owing = GOVERNMENTS.filter((government) => balanceOf(government) > 0);
  const owed = money(sum(owing.map(balanceOf)), "still owed");
  if (owed.value <= setAside.value) return [];
  const ahead = GOVERNMENTS.filter((government) => balanceOf(government) < 0);
  return [
    say`You are ahead on ${ahead.join(" and ")} tax, but that cannot pay your ${owing.join(" and ")} tax. Keep ${owed} for it. Payments shows each one apart.`,
  ];
}

export function setAsideLine(records: YearRecords, taxes: GigTaxes, { w2Offset, payments }: Credits): Calculation {
  const sheet = new Worksheet();
  const tax = totalGigTax(sheet, taxes, "gig tax", say`your gig profit so far`);
  const covers = [w2Offset.result.value > 0 && "extra withholding", payments.result.value > 0 && "payments"]
    .filter((words) => words !== false)
    .join(" and ");
  const setAside =
    tax.value === 0
      ? tax
      : sheet.workOrZero(
          "set-aside",
          say`Take off the part already covered by your ${covers}.`,
          minus(tax, cite(w2Offset), cite(payments)),
          say`All of that is already covered by your ${covers}, so there is nothing to set aside.`,
        );
  return sheet.finish(setAside, "set-aside", {
    title: "Set aside for taxes",
    summary: say`This is the tax on your gig profit so far that has not been paid yet, so keep it apart.`,
    source: `The lines of this estimate, after Form 1040-ES, tax year ${records.taxYear}`,
    notes: hiddenDebts(records, taxes, w2Offset, setAside),
  });
}
