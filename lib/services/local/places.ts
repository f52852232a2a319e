import { pennsylvaniaPlaces } from "@/data/pennsylvania";
import type { StateCode } from "@/data/schema/common";
import { NEWEST_TAX_YEAR, tableFor } from "@/data/tables";

import { type IndexedLocality, indexLocality, type Locality, placeNamed, placesMatching } from "./place-search";

export type { Locality };

export const NEW_YORK_CITY = "New York City";
export const YONKERS = "Yonkers";
export const PHILADELPHIA = "Philadelphia";

const PHILADELPHIA_PSD_CODE = "510101";
const BOROUGHS = "Bronx, Brooklyn, Manhattan, Queens and Staten Island";

/** A search shows no more than this many places, which is enough for any state's whole list of counties. */
export const MOST_RESULTS = 100;

/**
 * How the app asks for a locality.
 * - `required`: one of a short list must be chosen.
 * - `choice`: one of a short list, or none.
 * - `search`: one of thousands, found by typing. It may be left for later.
 * - `prompt`: one of a list. Onboarding skips it, and Home asks.
 */
export type LocalityRule = "required" | "choice" | "search" | "prompt" | "none";

function counties(group: "maryland" | "indiana"): IndexedLocality[] {
  const names = Object.keys(tableFor(NEWEST_TAX_YEAR).local[group].counties);
  return names.map((name) => indexLocality({ value: name, label: name }));
}

function newYorkCities(): IndexedLocality[] {
  return [
    indexLocality({ value: NEW_YORK_CITY, label: NEW_YORK_CITY, detail: BOROUGHS }, ["NYC"]),
    indexLocality({ value: YONKERS, label: YONKERS }),
  ];
}

function pennsylvaniaMunicipalities(): IndexedLocality[] {
  const philadelphia = { value: PHILADELPHIA, label: PHILADELPHIA, detail: "Philadelphia County" };
  const others = [...pennsylvaniaPlaces().values()]
    .sort((a, b) => Number(a.municipality > b.municipality) - Number(a.municipality < b.municipality))
    .map(({ code, municipality, county, district }) =>
      indexLocality(
        { value: code, label: municipality, detail: `${county} County · ${district}` },
        [],
        "school district",
      ),
    );
  return [indexLocality(philadelphia, [PHILADELPHIA_PSD_CODE, "Philadelphia City", "Philly"]), ...others];
}

const DIRECTORIES: Partial<Record<StateCode, { rule: LocalityRule; load(): IndexedLocality[] }>> = {
  MD: { rule: "required", load: () => counties("maryland") },
  NY: { rule: "choice", load: newYorkCities },
  PA: { rule: "search", load: pennsylvaniaMunicipalities },
  IN: { rule: "prompt", load: () => counties("indiana") },
};

const indexes = new Map<StateCode, IndexedLocality[]>();

function indexFor(state: StateCode): IndexedLocality[] {
  if (!indexes.has(state)) indexes.set(state, DIRECTORIES[state]?.load() ?? []);
  return indexes.get(state)!;
}

export function localityRule(state: StateCode): LocalityRule {
  return DIRECTORIES[state]?.rule ?? "none";
}

/** Best match first. An empty query gives all of a short list, and nothing where places are found by search. */
export function searchLocalities(state: StateCode, query: string): Locality[] {
  if (localityRule(state) === "search" && query.trim() === "") return [];
  return placesMatching(indexFor(state), query).slice(0, MOST_RESULTS);
}

/** The place that a name or PSD code stands for, however it is typed. A name that fits two places finds neither. */
export function findLocality(state: StateCode, text: string): Locality | undefined {
  return placeNamed(indexFor(state), text);
}
