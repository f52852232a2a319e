// A local rate that the user typed in.
import type { Filer } from "../income-tax/filer";
import { times } from "../steps/arithmetic";
import { type Figure, percent } from "../steps/figure";
import { type Sentence, say } from "../steps/sentence";
import type { Worksheet } from "../steps/worksheet";
import type { LocalTax } from "./local-tax";

export function typedRateOf({ profile }: Filer): Figure | undefined {
  return profile.localRatePercent === null ? undefined : percent(profile.localRatePercent, "your local rate");
}

export function taxAtTypedRate(sheet: Worksheet, base: Figure, rate: Figure): Figure {
  return sheet.work(
    "local tax",
    say`The ${rate} local rate that you entered applies to all of your ${base.name}.`,
    times(base, rate),
  );
}

/** For a city whose own rules leave no place for a typed rate. */
export function typedRateUnused(filer: Filer, city: string): Sentence[] {
  const rate = typedRateOf(filer);
  return rate ? [say`The ${rate} local rate that you entered is not used, because ${city} has its own rules.`] : [];
}

/** Where no local tax is bundled, a typed rate applies to net profit. */
export function typedRateTax(filer: Filer): LocalTax | undefined {
  const rate = typedRateOf(filer);
  if (!rate) return undefined;
  return {
    about: {
      title: "Local income tax",
      summary: say`You entered a rate for the income tax that your city or county charges.`,
      source: `The local rate in your tax profile, tax year ${filer.taxYear}`,
    },
    collector: "local",
    base: "profit",
    work: (sheet, { profit }) => ({ tax: taxAtTypedRate(sheet, profit, rate) }),
  };
}
