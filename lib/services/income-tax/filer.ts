import type { FilingStatus } from "@/data/schema/common";
import type { TaxTable } from "@/data/schema/table";

import type { Profile } from "../records/setup";
import { type Figure, money } from "../steps/figure";

/** What every rule knows about the person, apart from their gig income. */
export interface Filer {
  taxYear: number;
  /** Its `year` is earlier than `taxYear` when that year has no table yet. */
  table: TaxTable;
  yearEnded: boolean;
  profile: Profile;
  /** The user's own W-2 wages for the whole year. */
  wages: Figure;
  /** $0 unless the return is joint. */
  spouseWages: Figure;
}

/** A year's gig work, as logged or as projected. */
export interface Activity {
  /** With tips. */
  gross: Figure;
  tips: Figure;
  profit: Figure;
}

/** Gig work with the Schedule SE figures that income tax rules build on. */
export interface GigIncome extends Activity {
  seEarnings: Figure;
  seTax: Figure;
  additionalMedicare: Figure;
}

const NONE = money(0, "none");

/** For the return that the household would file without gig work. */
export const NO_GIG_INCOME: GigIncome = {
  gross: NONE,
  tips: NONE,
  profit: NONE,
  seEarnings: NONE,
  seTax: NONE,
  additionalMedicare: NONE,
};

export const FILING_STATUS_NAMES: Record<FilingStatus, string> = {
  S: "Single",
  MFJ: "Married filing jointly",
  HOH: "Head of household",
  MFS: "Married filing separately",
};

/** Completes "the amount for …". */
export const FILER_PHRASES: Record<FilingStatus, string> = {
  S: "a single filer",
  MFJ: "a couple filing jointly",
  HOH: "a head of household",
  MFS: "a married person filing separately",
};
