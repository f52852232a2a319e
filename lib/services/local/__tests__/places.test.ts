import { pennsylvaniaPlaces } from "@/data/pennsylvania";

import { findLocality, localityRule, MOST_RESULTS, searchLocalities } from "../places";

test("only four states have localities to choose from", () => {
  expect(["MD", "NY", "PA", "IN", "OH"].map(localityRule)).toEqual(["required", "choice", "search", "prompt", "none"]);
});

test("an empty query lists all of a short list", () => {
  const counts = ["MD", "NY", "IN", "PA", "TX"].map((state) => searchLocalities(state, " ").length);
  expect(counts).toEqual([24, 2, 92, 0, 0]);
});

test.each([
  ["MD", "  montgomery   COUNTY ", "Montgomery County"],
  ["MD", "Montgomery", "Montgomery County"],
  ["MD", "Prince George’s", "Prince George's County"],
  ["MD", "saint marys co.", "St. Mary's County"],
  ["MD", "baltimore city", "Baltimore City"],
  ["MD", "Baltimore", undefined],
  ["MD", "Mont", undefined],
  ["MD", "", undefined],
  ["MD", "constructor", undefined],
  ["NY", "nyc", "New York City"],
  ["IN", "La Porte", "LaPorte County"],
  ["PA", " 010201", "010201"],
  ["PA", "510101", "Philadelphia"],
  ["PA", "Abbottstown", "010201"],
  ["PA", "Pittsburgh", undefined],
  ["PA", "999999", undefined],
  ["TX", "Austin", undefined],
])("in %s, %j names %s", (state, text, value) => {
  expect(findLocality(state, text)?.value).toBe(value);
});

test.each([
  ["phil", "Philadelphia"],
  ["Mt. Lebanon", /^M(oun)?t Lebanon/],
  ["mount lebanon twp", /^M(oun)?t Lebanon/],
  ["merion lower", "Lower Merion Township"],
  ["WILKES-BARRE", "Wilkes Barre City"],
  ["mc keesport", "McKeesport City"],
  ["state coll", "State College Borough"],
  ["st marys", /^S(ain)?t Marys/],
  ["700102", "Pittsburgh City"],
])("a Pennsylvania search for %j leads with %s", (query, label) => {
  expect(searchLocalities("PA", query)[0].label).toMatch(label);
});

test("a county or school district narrows a search", () => {
  expect(searchLocalities("PA", "pittsburgh baldwin")).toEqual([
    { value: "730105", label: "Pittsburgh City", detail: "Allegheny County · Baldwin-Whitehall SD" },
  ]);
  expect(searchLocalities("PA", "washington twp, york")[0].detail).toMatch(/^York County/);
});

test("a broad search is capped, and nonsense finds nothing", () => {
  expect(searchLocalities("PA", "township")).toHaveLength(MOST_RESULTS);
  expect(searchLocalities("PA", "zzz")).toEqual([]);
});

test("Pennsylvania places from every part of the register can be found by name", () => {
  const sample = [...pennsylvaniaPlaces().values()].filter((_, i) => i % 10 === 0);
  const lost = sample.filter(
    ({ code, municipality }) => !searchLocalities("PA", municipality).some(({ value }) => value === code),
  );
  expect(pennsylvaniaPlaces().size).toBe(2618);
  expect(lost).toEqual([]);
});
