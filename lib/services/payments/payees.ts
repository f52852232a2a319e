import {
  FEDERAL_SCHEDULE,
  FEDERAL_THRESHOLD,
  NEW_YORK_CITY_THRESHOLD,
  PENNSYLVANIA_LOCAL_SCHEDULE,
  PHILADELPHIA_SCHEDULE,
  PITTSBURGH_PSD_CODES,
  type Schedule,
  STATE_SCHEDULES,
  STATE_THRESHOLDS,
  type Threshold,
} from "@/data/payment-rules";
import { pennsylvaniaPlaces } from "@/data/pennsylvania";
import { STATE_NAMES } from "@/data/schema/common";
import { FIRST_TAX_YEAR } from "@/data/tables";

import { NEW_YORK_CITY, PHILADELPHIA } from "../local/places";
import type { Government, Profile } from "../records/setup";
import { hasIncomeTax } from "../state/has-income-tax";

/** A government that this filer pays. */
export interface Payee {
  government: Government;
  /** As a label: "IRS". */
  name: string;
  /** Inside a sentence: "the IRS". */
  phrase: string;
  schedule: Schedule;
  threshold?: Threshold;
}

const IRS: Payee = {
  government: "federal",
  name: "IRS",
  phrase: "the IRS",
  schedule: FEDERAL_SCHEDULE,
  threshold: FEDERAL_THRESHOLD,
};

const LOCAL_COLLECTOR: Payee = {
  government: "local",
  name: "Local collector",
  phrase: "your local tax collector",
  schedule: FEDERAL_SCHEDULE,
};

function statePayee({ state }: Profile): Payee {
  const name = STATE_NAMES[state];
  return {
    government: "state",
    name,
    phrase: state === "DC" ? `the ${name}` : name,
    schedule: STATE_SCHEDULES[state] ?? FEDERAL_SCHEDULE,
    threshold: STATE_THRESHOLDS[state],
  };
}

function localPayee({ state, locality }: Profile): Payee {
  const city = (name: string): Payee => ({ ...LOCAL_COLLECTOR, name, phrase: name });
  if (locality === NEW_YORK_CITY) return { ...city(locality), threshold: NEW_YORK_CITY_THRESHOLD };
  if (locality === PHILADELPHIA) return { ...city(locality), schedule: PHILADELPHIA_SCHEDULE };
  return state === "PA" && !PITTSBURGH_PSD_CODES.includes(locality ?? "")
    ? { ...LOCAL_COLLECTOR, schedule: PENNSYLVANIA_LOCAL_SCHEDULE }
    : LOCAL_COLLECTOR;
}

/** Whether a collector other than the state taxes this filer's profit from the first dollar. */
function hasLocalCollector({ state, locality, localRatePercent }: Profile): boolean {
  if (locality === PHILADELPHIA) return true;
  if (state === "PA") return (localRatePercent ?? pennsylvaniaPlaces().get(locality ?? "")?.ratePercent ?? 0) > 0;
  const stateCollects = state === "MD" || state === "IN" || locality !== null;
  return !stateCollects && (localRatePercent ?? 0) > 0;
}

/** `owesLocalTax` brings in a collector, such as New York City, whose tax starts only at a high profit. */
export function payeesOf(profile: Profile, owesLocalTax: boolean): Payee[] {
  return [
    IRS,
    ...(hasIncomeTax(profile.state, Math.max(profile.taxYear, FIRST_TAX_YEAR)) ? [statePayee(profile)] : []),
    ...(owesLocalTax || hasLocalCollector(profile) ? [localPayee(profile)] : []),
  ];
}

/** The payee of a recorded payment, even one that the profile no longer owes. */
export function payeeFor(profile: Profile, government: Government): Payee {
  return government === "federal" ? IRS : government === "state" ? statePayee(profile) : localPayee(profile);
}

/** "the IRS, Pennsylvania and Philadelphia" */
export function listPayees(payees: readonly Payee[]): string {
  const phrases = payees.map(({ phrase }) => phrase);
  return [phrases.slice(0, -1).join(", "), ...phrases.slice(-1)].filter(Boolean).join(" and ");
}
