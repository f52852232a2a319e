// A local tax that the estimate cannot work out must never pass silently as $0.
import type { StateCode } from "@/data/schema/common";

import type { Filer } from "../income-tax/filer";
import type { Profile } from "../records/setup";
import { stateName } from "../state/state-name";
import { say } from "../steps/sentence";
import type { LocalTax } from "./local-tax";

const TYPE_A_RATE = "To include it, enter your local rate in your tax profile.";

type MissingTax = readonly [what: string, remedy: string];

const MISSING_LOCAL_TAX: Partial<Record<StateCode, MissingTax>> = {
  MD: [
    "Every Maryland county has an income tax. Yours is not included yet.",
    "To include it, choose your county in your tax profile.",
  ],
  IN: [
    "Every Indiana county has an income tax, from about 0.5% to 3%. Yours is not included yet.",
    "To include it, choose your county in your tax profile.",
  ],
  PA: [
    "Most Pennsylvania towns tax what you earn, often at 1% or more. Yours is not included yet.",
    "To include it, choose your town and school district in your tax profile.",
  ],
  AL: [
    "Some Alabama cities, such as Birmingham, tax work done there at about 1%. That is not included.",
    "Ask your city if it covers gig work. If so, enter the rate in your tax profile.",
  ],
  DE: ["Wilmington taxes gig profit at about 1.25%. That is not included.", TYPE_A_RATE],
  IA: [
    "Many Iowa school districts add up to 20% to your state tax. That is not included.",
    "To include it, enter a local rate in your tax profile. Each 10% that your district adds is a rate of about 0.4%.",
  ],
  KY: ["Many Kentucky cities and counties tax gig profit, often at 1% to 2.5%. That is not included.", TYPE_A_RATE],
  MI: [
    "Some Michigan cities have an income tax. Most charge 1%, and Detroit charges 2.4%. That is not included.",
    TYPE_A_RATE,
  ],
  MO: ["Kansas City and St. Louis tax gig profit at 1%. That is not included.", TYPE_A_RATE],
  OH: [
    "Most Ohio cities tax gig profit, up to about 2.5% in the large ones. Some school districts do too. That is not included.",
    TYPE_A_RATE,
  ],
  OR: [
    "The Portland and Eugene areas have a transit tax on gig profit, about 0.8% around Portland. Portland has more taxes at higher incomes. These are not included.",
    "To include them, enter your local rate in your tax profile.",
  ],
};

/** What the state's local taxes are, and how to add them, for a user who has given no locality or rate. */
export function missingLocalTax({ state, locality, localRatePercent }: Profile): MissingTax | undefined {
  return locality === null && localRatePercent === null ? MISSING_LOCAL_TAX[state] : undefined;
}

export function noLocalTax({ profile, taxYear }: Filer): LocalTax {
  const state = stateName(profile.state);
  const missing = MISSING_LOCAL_TAX[profile.state];
  const why = missing ?? [
    profile.state === "NY"
      ? "New York City and Yonkers have their own income tax. You chose neither one, so none is counted."
      : `This app knows of no local income tax on gig profit in ${state}.`,
    "If your area has one, enter its rate in your tax profile.",
  ];
  return {
    about: {
      title: missing ? "Local income tax (not included)" : "Local income tax",
      summary: missing
        ? say`You may owe a local tax that this estimate does not count.`
        : say`Some cities and counties charge an income tax of their own.`,
      source: `Your tax profile, tax year ${taxYear}`,
    },
    collector: "local",
    base: "none",
    why: why.map((text) => say`${text}`),
  };
}
