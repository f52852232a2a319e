// The estimate's local line.
import type { Filer, GigIncome } from "../income-tax/filer";
import { noProfitNoTax } from "../income-tax/gig-share";
import type { StateReturn } from "../state/state-return";
import { type Calculation, cite } from "../steps/calculation";
import { money } from "../steps/figure";
import { Worksheet } from "../steps/worksheet";
import { countyTax } from "./county";
import type { LocalAmount, LocalPart, LocalTax } from "./local-tax";
import { newYorkCityTax, yonkersTax } from "./new-york";
import { noLocalTax } from "./not-included";
import { earnedIncomeTax, philadelphiaTax } from "./pennsylvania";
import { NEW_YORK_CITY, PHILADELPHIA, YONKERS } from "./places";
import { typedRateTax } from "./typed-rate";

function bundledTax(filer: Filer, onWages: StateReturn): LocalTax | undefined {
  const { state, locality } = filer.profile;
  if (state === "MD") return countyTax(filer, filer.table.local.maryland, onWages);
  if (state === "IN") return countyTax(filer, filer.table.local.indiana, onWages);
  if (state === "PA") return locality === PHILADELPHIA ? philadelphiaTax(filer) : earnedIncomeTax(filer);
  if (state === "NY" && locality === NEW_YORK_CITY) return newYorkCityTax(filer, onWages);
  if (state === "NY" && locality === YONKERS) return yonkersTax(filer, onWages);
  return undefined;
}

/** `onWages` is the state's return without gig income, in a state that has an income tax. */
export function localTaxFor(filer: Filer, onWages?: StateReturn): LocalTax {
  return (onWages && bundledTax(filer, onWages)) ?? typedRateTax(filer) ?? noLocalTax(filer);
}

function amountOf(sheet: Worksheet, localTax: LocalTax, gig: GigIncome, withGig?: StateReturn): LocalAmount {
  if (localTax.base === "none") {
    for (const reason of localTax.why) sheet.tell(reason);
    return { tax: money(0, "tax") };
  }
  if (gig.profit.value > 0 && localTax.base === "profit") return localTax.work(sheet, gig);
  if (withGig && localTax.base === "stateReturn") return localTax.work(sheet, withGig);
  return { tax: noProfitNoTax(sheet, gig.profit) };
}

/** `withGig` is the state's return with gig profit, when there is a profit and the state has an income tax. */
export function localLine(
  localTax: LocalTax,
  gig: GigIncome,
  withGig?: StateReturn,
): { local: Calculation; localParts: LocalPart[] } {
  const sheet = new Worksheet();
  const { tax, paidToCity } = amountOf(sheet, localTax, gig, withGig);
  const local = sheet.finish(tax, "local tax", localTax.about);
  if (localTax.base === "none") return { local, localParts: [] };

  const { collector } = localTax;
  if (!paidToCity?.value) return { local, localParts: [{ collector, amount: cite(local) }] };
  const rest = money(tax.value - paidToCity.value, "other local tax");
  return {
    local,
    localParts: [
      { collector, amount: { ...rest, from: local } },
      { collector: "local", amount: { ...paidToCity, from: local } },
    ],
  };
}
