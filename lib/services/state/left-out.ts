// What a user's state and local estimate does not include, in plain sentences.
import type { StateCode } from "@/data/schema/common";

import { missingLocalTax } from "../local/not-included";
import { findLocality, NEW_YORK_CITY, PHILADELPHIA, YONKERS } from "../local/places";
import type { Profile } from "../records/setup";
import { hasIncomeTax } from "./has-income-tax";
import { stateName } from "./state-name";

/** Taxes that could make the bill higher. */
const OTHER_TAXES: Partial<Record<StateCode, string>> = {
  DC: "DC has a business tax (Form D-30) on gig pay over $12,000, unless the pay is mostly for your own labor. It is not included. Ask DC's tax office if it applies to you.",
  HI: "Hawaii's general excise tax takes up to about 4.5% of gig pay, before costs. It is not included, and it can be more than your state income tax.",
  MN: "Minnesota's alternative minimum tax is not included. It may apply to some married or head of household filers with income over $145,000.",
  NH: "New Hampshire has business taxes that start at about $109,000 of gig pay, before costs. They are not included.",
  NM: "New Mexico's gross receipts tax can apply to gig pay, before costs. It is not included. Ask each platform if it pays this tax for you.",
  SD: "South Dakota's sales tax covers most services and can apply to gig work. It is not included.",
  TN: "Tennessee has a business tax that starts at $100,000 of gig pay, before costs. It is not included.",
  TX: "If you work through an LLC, Texas's franchise tax may apply. It is not included.",
  WA: "Washington's business and occupation tax can apply once gig pay passes about $128,000, before costs. It is not included.",
};

/** Breaks that could make the bill lower, beyond those that most states have. */
const OTHER_BREAKS: Partial<Record<StateCode, string>> = {
  GA: "From 2026, Georgia leaves some tips untaxed. It is not clear that gig tips count, so that is left out.",
  ID: "Idaho's food tax credit, about $155 a person, is left out.",
  KY: "Kentucky's family size credit is left out. It can cancel the tax on a low income.",
  NY: "No New York deduction for tips is counted.",
  PA: "Pennsylvania's Tax Forgiveness is left out. It can cancel the tax on a very low income.",
  SC: "South Carolina lets some business owners choose a 3% rate on part of their profit (Form I-335). That is left out.",
  WV: "West Virginia's family tax credit is left out. It can cancel the tax on a low income.",
};

/** Married people who file apart here must each report half of the couple's income. */
const COMMUNITY_PROPERTY: readonly StateCode[] = ["AZ", "CA", "ID", "LA", "NV", "NM", "TX", "WA", "WI"];

function placeNotices({ state, locality }: Profile): string[] {
  if (state === "MD") return ["Maryland's county credits for low incomes are left out."];
  if (state === "NY" && locality === NEW_YORK_CITY) {
    return [
      "New York City's school tax credit and its credits for low incomes are left out, so you may owe a little less.",
      "If your gig pay passes $95,000 before costs, the city wants Form NYC-202 even when no business tax is due.",
    ];
  }
  if (state === "NY" && locality !== YONKERS) {
    return [
      "If you do gig work in New York City or its suburbs, a transit tax (MCTMT) and the city's business tax can apply at higher profits. They are not included.",
    ];
  }
  if (state === "PA" && locality === PHILADELPHIA) {
    return [
      "Philadelphia can also ask you to prepay next year's BIRT with your return. That is not included.",
      "In a year with a loss, Philadelphia's small tax on gig pay before costs is still owed. It is not included.",
    ];
  }
  if (state !== "PA") return [];
  const inPittsburgh = locality !== null && findLocality(state, locality)?.label === "Pittsburgh City";
  return [
    "Many Pennsylvania towns charge a flat Local Services Tax where you work, most often $52 a year. It is not included.",
    ...(inPittsburgh ? ["Pittsburgh's payroll expense tax, about 0.55% of gig profit, is not included."] : []),
  ];
}

/** Taxes that could raise the bill come first. */
export function leftOut(profile: Profile, taxYear: number): string[] {
  const { state, locality, filingStatus } = profile;
  const isKnownPlace = locality !== null && findLocality(state, locality) !== undefined;
  const name = stateName(state);
  const taxesIncome = hasIncomeTax(state, taxYear);
  return [
    missingLocalTax(isKnownPlace ? profile : { ...profile, locality: null })?.join(" "),
    OTHER_TAXES[state],
    ...placeNotices(profile),
    filingStatus === "MFS" &&
      COMMUNITY_PROPERTY.includes(state) &&
      `In ${name}, spouses who file apart usually each report half of their combined income. This estimate uses only yours.`,
    taxesIncome &&
      `${name} tax breaks for children, low incomes, rent and itemized costs may lower your tax. Only those shown in the steps are counted.`,
    OTHER_BREAKS[state],
    `This assumes that you live and work in ${name} all year. Tax owed to another state is not included.`,
  ].filter((notice) => typeof notice === "string");
}
