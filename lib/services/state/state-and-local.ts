import type { FederalReturn } from "../federal/federal-return";
import type { Filer } from "../income-tax/filer";
import { localLine, localTaxFor } from "../local/local-line";
import type { LocalPart } from "../local/local-tax";
import type { Calculation } from "../steps/calculation";
import type { WageTax } from "../w2/excess";
import { noStateTax, stateGigTax } from "./state-line";
import { stateReturn } from "./state-return";

export interface StateAndLocalTax {
  state: Calculation;
  local: Calculation;
  /** The local line split by who collects it. The parts add up to the line. */
  localParts: LocalPart[];
}

/** One filer's state and local rules, with the returns on wages alone already worked out. */
export interface StateAndLocalRules {
  /** Only the taxes whose tables give the tax on wages. */
  wageTaxes: WageTax[];
  gigTax(withGig: FederalReturn): StateAndLocalTax;
}

export function stateAndLocalRules(filer: Filer, withoutGig: FederalReturn): StateAndLocalRules {
  const rules = filer.table.states[filer.profile.state];
  if (!rules) {
    const state = noStateTax(filer);
    const localTax = localTaxFor(filer);
    return { wageTaxes: [], gigTax: ({ gig }) => ({ state, ...localLine(localTax, gig) }) };
  }

  const onWages = stateReturn(filer, rules, withoutGig);
  const localTax = localTaxFor(filer, onWages);
  const wageTaxes: WageTax[] = [{ stubLine: "state", collector: "state", tax: onWages }];
  if (localTax.onWages) wageTaxes.push({ stubLine: "local", collector: localTax.collector, tax: localTax.onWages });
  return {
    wageTaxes,
    gigTax(federal) {
      const withGig = federal.gig.profit.value > 0 ? stateReturn(filer, rules, federal) : undefined;
      return {
        state: stateGigTax(filer, rules, federal, withGig, onWages),
        ...localLine(localTax, federal.gig, withGig),
      };
    },
  };
}
