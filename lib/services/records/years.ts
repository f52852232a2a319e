import { FIRST_TAX_YEAR } from "@/data/tables";

import { type Day, firstDayOfYear, yearOf } from "../calendar";
import type { Books } from "./books";
import { NO_WITHHOLDING, PROFILE_DEFAULTS } from "./defaults";
import type { Category, Payment, Platform, Profile, Setup, W2Job } from "./setup";
import type { MonthSummary } from "./summary";

/** One tax year's records, as of one day. */
export interface YearRecords {
  taxYear: number;
  today: Day;
  profile: Profile;
  job: W2Job | null;
  payments: Payment[];
  platforms: Platform[];
  categories: Category[];
  months: MonthSummary[];
}

type YearSetup = Pick<YearRecords, "profile" | "job">;

/** A tie goes to the earlier year. */
function nearestProfile(profiles: readonly Profile[], taxYear: number): Profile {
  const distance = (profile: Profile): number => Math.abs(profile.taxYear - taxYear + 0.25);
  return profiles.reduce((best, profile) => (distance(profile) < distance(best) ? profile : best));
}

/** Place, status, switches, pay and pay frequency carry over. Withholding and last year's figures do not. */
function carryOver({ profile, job }: YearSetup, taxYear: number): YearSetup {
  const { state, locality, localRatePercent, filingStatus, spouseIncome, claimQbi, claimTips } = profile;
  const kept = { state, locality, localRatePercent, filingStatus, spouseIncome, claimQbi, claimTips };
  return {
    profile: { ...PROFILE_DEFAULTS, ...kept, id: `${profile.id}/${taxYear}`, taxYear },
    job:
      job && !job.hasEnded
        ? {
            ...job,
            id: `${job.id}/${taxYear}`,
            asOf: firstDayOfYear(taxYear),
            withheldToDate: NO_WITHHOLDING,
            payToDate: null,
          }
        : null,
  };
}

/** The year's own profile and job or, when it has no profile, ones carried over from the nearest year. */
function yearSetup({ profiles, w2Jobs }: Setup, taxYear: number): YearSetup {
  const jobOf = (year: number): W2Job | null => w2Jobs.find(({ asOf }) => yearOf(asOf) === year) ?? null;
  const profile = nearestProfile(profiles, taxYear);
  const nearest = { profile, job: jobOf(profile.taxYear) };
  if (profile.taxYear === taxYear) return nearest;
  const carried = carryOver(nearest, taxYear);
  return { profile: carried.profile, job: jobOf(taxYear) ?? carried.job };
}

/** The books must hold at least one profile. */
export function yearRecords({ setup, months }: Books, taxYear: number, today: Day): YearRecords {
  return {
    taxYear,
    today,
    ...yearSetup(setup, taxYear),
    payments: setup.payments.filter((payment) => payment.taxYear === taxYear),
    platforms: setup.platforms,
    categories: setup.categories,
    months: months.filter(({ month }) => yearOf(month) === taxYear),
  };
}

export const hasProfile = (setup: Setup, taxYear: number): boolean =>
  setup.profiles.some((profile) => profile.taxYear === taxYear);

/** Sets or removes one year's job. */
export function withJob(setup: Setup, taxYear: number, job: W2Job | null): Setup {
  const others = setup.w2Jobs.filter(({ asOf }) => yearOf(asOf) !== taxYear);
  return { ...setup, w2Jobs: job ? [...others, job] : others };
}

/** Changes one year's profile, first giving the year a profile and job of its own if it has none. */
export function withProfile(setup: Setup, taxYear: number, changes: Partial<Profile>): Setup {
  const { profile, job } = yearSetup(setup, taxYear);
  const others = setup.profiles.filter((other) => other.taxYear !== taxYear);
  return withJob({ ...setup, profiles: [...others, { ...profile, ...changes }] }, taxYear, job);
}

export function withActiveYear(setup: Setup, taxYear: number): Setup {
  return { ...withProfile(setup, taxYear, {}), activeTaxYear: taxYear };
}

/** The years that can be estimated, oldest first: this year, last year, and any with a profile, entry or payment. */
export function selectableYears({ setup, months }: Books, today: Day): number[] {
  const years = new Set([
    yearOf(today) - 1,
    yearOf(today),
    ...[...setup.profiles, ...setup.payments].map(({ taxYear }) => taxYear),
    ...months.map(({ month }) => yearOf(month)),
  ]);
  return [...years].filter((year) => year >= FIRST_TAX_YEAR).sort((a, b) => a - b);
}
