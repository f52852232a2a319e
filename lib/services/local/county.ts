// County income tax in Maryland and Indiana. It falls on the state's taxable income, and the state collects it.
import type { CountyRate, LocalTable } from "@/data/schema/local";

import { bracketTax } from "../income-tax/brackets";
import type { Filer } from "../income-tax/filer";
import { TableFigures } from "../income-tax/table-figures";
import { stateName } from "../state/state-name";
import { type StateReturn, stateSource } from "../state/state-return";
import { times } from "../steps/arithmetic";
import type { Figure } from "../steps/figure";
import { say } from "../steps/sentence";
import type { Worksheet } from "../steps/worksheet";
import type { LocalTax } from "./local-tax";
import { onStateReturn, stateTaxableIncome } from "./on-state-return";
import { taxAtTypedRate, typedRateOf } from "./typed-rate";

const NAME = "county tax";

type TaxOn = (sheet: Worksheet, taxable: Figure) => Figure;

function taxAtCountyRate(county: string, rule: CountyRate, figures: TableFigures): TaxOn {
  return (sheet, taxable) => {
    if (typeof rule === "number") {
      const rate = figures.percent(rule, "county rate");
      return sheet.work(NAME, say`${county} taxes all of it at ${rate}.`, times(taxable, rate));
    }
    if ("brackets" in rule) return bracketTax(sheet, NAME, taxable, figures.brackets(rule.brackets));

    const { over, value } = figures.tier(rule.tiers, taxable)!;
    const rate = figures.percent(value, "county rate");
    const why = over.value > 0 ? say`Yours is over ${over}` : say`Yours is in the lowest band`;
    return sheet.work(
      NAME,
      say`${county} picks one rate by taxable income. ${why}, so every dollar is taxed at ${rate}.`,
      times(taxable, rate),
    );
  };
}

/** Nothing when neither a county nor a rate is known. */
export function countyTax(
  filer: Filer,
  table: LocalTable["maryland"],
  stateOnWages: StateReturn,
): LocalTax | undefined {
  const { state, locality } = filer.profile;
  const typedRate = typedRateOf(filer);
  const [county, rule] = Object.entries(table.counties).find(([name]) => name === locality) ?? [];
  const taxOn: TaxOn | undefined = typedRate
    ? (sheet, taxable) => taxAtTypedRate(sheet, taxable, typedRate)
    : county && rule !== undefined
      ? taxAtCountyRate(county, rule, new TableFigures(filer, table))
      : undefined;
  if (!taxOn) return undefined;

  const about = {
    title: `${county ?? `${stateName(state)} county`} income tax`,
    summary: say`${county ?? "Your county"} has its own income tax, which you pay along with your ${stateName(state)} tax.`,
    source: stateSource(filer, table.form),
  };
  const { onWages, gigPart } = onStateReturn(about, stateOnWages, (sheet, stateReturn) => {
    const taxable = stateTaxableIncome(sheet, stateReturn);
    return taxable.value > 0 ? taxOn(sheet, taxable) : taxable;
  });
  return {
    about,
    collector: "state",
    onWages,
    base: "stateReturn",
    work: (sheet, withGig) => ({ tax: gigPart(sheet, withGig) }),
  };
}
