// New York City and Yonkers, with the transit district's tax (MCTMT). All work is taken to be done where the user lives.
import { bracketTax } from "../income-tax/brackets";
import { takeCredit } from "../income-tax/credit";
import type { Filer } from "../income-tax/filer";
import { TableFigures } from "../income-tax/table-figures";
import type { StateReturn } from "../state/state-return";
import { sumOfBoth, type Term, times } from "../steps/arithmetic";
import { cite, type Working } from "../steps/calculation";
import { type Figure, money, renamed } from "../steps/figure";
import { say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";
import { cityBusinessTax, residentCredit } from "./city-business-tax";
import type { LocalTax } from "./local-tax";
import { onStateReturn, stateTaxableIncome } from "./on-state-return";
import { NEW_YORK_CITY, YONKERS } from "./places";
import { typedRateUnused } from "./typed-rate";

/** A cliff: once net earnings pass the limit, all of them are taxed. */
function transitTax(filer: Filer, zone: "cityRate" | "suburbRate", { federal }: StateReturn): Working {
  const rule = filer.table.local.transitTax;
  const figures = new TableFigures(filer, rule);
  const above = figures.dollars(rule.above, "transit tax start");
  const { seEarnings } = federal.gig;
  if (seEarnings.value <= above.value) return { result: money(0, "transit tax"), steps: [] };
  const sheet = new Worksheet();
  const rate = figures.percent(rule[zone], "transit tax rate");
  return sheet.working(
    sheet.work(
      "transit tax",
      say`Your net earnings from gig work are over ${above}, so the transit tax takes ${rate} of all of them.`,
      times(seEarnings, rate),
    ),
  );
}

/** Adds the transit tax and any business tax, which is already on the sheet, to the income tax. */
function withOtherTaxes(sheet: Worksheet, incomeTax: Figure, transit: Working, businessTax?: Figure): Figure {
  if (transit.result.value > 0) {
    sheet.section("Transit tax (MCTMT)");
    sheet.include(transit);
  }
  const others = [businessTax, transit.result].flatMap((tax) => (tax && tax.value > 0 ? tax : []));
  if (others.length === 0) return incomeTax;
  sheet.section("Together");
  return sheet.work(
    "local tax",
    say`Add up the local taxes.`,
    others.reduce<Term>(sumOfBoth, renamed(incomeTax, "city income tax")),
  );
}

export function newYorkCityTax(filer: Filer, stateOnWages: StateReturn): LocalTax {
  const rule = filer.table.local.newYorkCity;
  const brackets = new TableFigures(filer, rule).brackets(rule.brackets);
  const about = {
    title: `${NEW_YORK_CITY} tax`,
    summary: say`${NEW_YORK_CITY} has its own income tax, which you pay along with your state tax.`,
    source: `New York Form IT-201, with Forms NYC-202 and IT-219 for the business tax, tax year ${filer.taxYear}`,
    notes: typedRateUnused(filer, NEW_YORK_CITY),
  };
  const { onWages, gigPart } = onStateReturn(about, stateOnWages, (sheet, stateReturn) => {
    const taxable = stateTaxableIncome(sheet, stateReturn);
    if (taxable.value === 0) return taxable;
    const tax = bracketTax(sheet, "city income tax", taxable, brackets);
    const businessTax = cityBusinessTax(filer, stateReturn.federal.gig.profit).result;
    return businessTax.value > 0 ? takeCredit(sheet, tax, residentCredit(sheet, filer, businessTax, taxable)) : tax;
  });
  return {
    about,
    collector: "state",
    onWages,
    base: "stateReturn",
    work(sheet, withGig) {
      // The business tax comes first, because the income tax gives a credit for it.
      const business = cityBusinessTax(filer, withGig.federal.gig.profit);
      if (business.result.value > 0) {
        sheet.section("Business tax, paid to the city itself");
        sheet.include(business);
        sheet.section("City income tax");
      }
      const incomeTax = gigPart(sheet, withGig);
      const tax = withOtherTaxes(sheet, incomeTax, transitTax(filer, "cityRate", withGig), business.result);
      return { tax, paidToCity: business.result };
    },
  };
}

export function yonkersTax(filer: Filer, stateOnWages: StateReturn): LocalTax {
  const rule = filer.table.local.yonkers;
  const share = new TableFigures(filer, rule).percent(rule.shareOfStateTax, "Yonkers share");
  const about = {
    title: `${YONKERS} tax`,
    summary: say`${YONKERS} adds a charge on top of your state tax, and you pay the two together.`,
    source: `New York Form IT-201, Yonkers resident surcharge, tax year ${filer.taxYear}`,
    notes: typedRateUnused(filer, YONKERS),
  };
  const { onWages, gigPart } = onStateReturn(about, stateOnWages, (sheet, stateReturn) =>
    sheet.workOrZero(
      "Yonkers tax",
      say`${YONKERS} charges ${share} of your New York State tax.`,
      times(cite(stateReturn), share),
      say`${YONKERS} charges ${share} of your New York State tax, and that is $0.`,
    ),
  );
  return {
    about,
    collector: "state",
    onWages,
    base: "stateReturn",
    work: (sheet, withGig) => ({
      tax: withOtherTaxes(sheet, gigPart(sheet, withGig), transitTax(filer, "suburbRate", withGig)),
    }),
  };
}
