import { STATE_NAMES } from "@/data/schema/common";

import type { FederalReturn } from "../federal/federal-return";
import type { Filer } from "../income-tax/filer";
import type { Government } from "../records/setup";
import type { Calculation } from "../steps/calculation";
import type { Figure } from "../steps/figure";
import { say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";
import type { WageTax } from "../w2/excess";

export interface StateAndLocalTax {
  state: Calculation;
  local: Calculation;
  /** The local line split by who collects it. The parts add up to the line. */
  localParts: { collector: Exclude<Government, "federal">; amount: Figure }[];
}

/** One filer's state and local rules, with the returns on wages alone already worked out. */
export interface StateAndLocalRules {
  /** Only the taxes whose tables give the tax on wages. */
  wageTaxes: WageTax[];
  gigTax(withGig: FederalReturn): StateAndLocalTax;
}

export function stateAndLocalRules(filer: Filer, _withoutGig: FederalReturn): StateAndLocalRules {
  const missing = (level: string): Calculation => {
    const sheet = new Worksheet();
    const name = STATE_NAMES[filer.profile.state];
    return sheet.finish(
      sheet.zero("tax", say`There is no table for ${name} yet, so this is not included.`),
      `${level} tax`,
      {
        title: `${name} ${level} tax (not included)`,
        summary: say`This tax is not part of the estimate.`,
        source: `Tax year ${filer.taxYear}`,
      },
    );
  };
  return { wageTaxes: [], gigTax: () => ({ state: missing("state"), local: missing("local"), localParts: [] }) };
}
