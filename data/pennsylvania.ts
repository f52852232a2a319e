import type { Register } from "./schema/local";

/** A municipality, or the part of one that lies in one school district. Philadelphia has rules of its own. */
export interface PennsylvaniaPlace {
  code: string;
  municipality: string;
  /** Two names joined by "and" where the place straddles a county line. */
  county: string;
  district: string;
  ratePercent: number;
  /** The year that the rate was published for. */
  rateYear: number;
}

let places: Map<string, PennsylvaniaPlace> | undefined;

/** By PSD code. The register is large, so it is read only when a Pennsylvania user needs it. */
export function pennsylvaniaPlaces(): ReadonlyMap<string, PennsylvaniaPlace> {
  if (!places) {
    const { year, districts }: Register = require("./pennsylvania-register.json");
    places = new Map();
    for (const district of districts) {
      for (const [code, municipality, county, ratePercent] of district.places) {
        places.set(code, { code, municipality, county, district: district.name, ratePercent, rateYear: year });
      }
    }
  }
  return places;
}
