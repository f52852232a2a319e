import { additionalMedicareTax } from "../federal/additional-medicare";
import { federalGigTax, type FederalReturn, federalReturn } from "../federal/federal-return";
import { selfEmploymentTax } from "../federal/self-employment";
import type { Activity } from "../income-tax/filer";
import { type Cents, sum } from "../money";
import type { Government } from "../records/setup";
import { type Calculation, cite } from "../steps/calculation";
import type { Figure } from "../steps/figure";
import type { Household } from "./household";

export const TAX_LINES = ["seTax", "additionalMedicare", "federal", "state", "local"] as const;
export type TaxLine = (typeof TAX_LINES)[number];

/** The taxes that some gig activity adds, before any withholding or payment. */
export interface GigTaxes extends Record<TaxLine, Calculation> {
  total: Cents;
  /** The amounts that each government collects. */
  byGovernment: Record<Government, Figure[]>;
  /** The household's whole federal income tax with this activity. */
  federalReturn: FederalReturn;
}

export function gigTaxes({ filer, withoutGig, stateAndLocal }: Household, { gross, tips, profit }: Activity): GigTaxes {
  const seTax = selfEmploymentTax(filer, profit);
  const additionalMedicare = additionalMedicareTax(filer, profit, seTax.earnings);
  const withGig = federalReturn(filer, {
    gross,
    tips,
    profit,
    seEarnings: seTax.earnings,
    seTax: cite(seTax),
    additionalMedicare: cite(additionalMedicare),
  });
  const federal = federalGigTax(filer, withGig, withoutGig);
  const { state, local, localParts } = stateAndLocal.gigTax(withGig);

  const lines = { seTax, additionalMedicare, federal, state, local };
  const localFor = (government: Government): Figure[] =>
    localParts.filter(({ collector }) => collector === government).map(({ amount }) => amount);
  return {
    total: sum(TAX_LINES.map((line) => lines[line].result.value)),
    byGovernment: {
      federal: [cite(seTax), cite(additionalMedicare), cite(federal)],
      state: [cite(state), ...localFor("state")],
      local: localFor("local"),
    },
    federalReturn: withGig,
    ...lines,
  };
}
