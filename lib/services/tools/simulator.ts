import type { Estimate } from "../estimate/estimate";
import { gigTaxes } from "../estimate/gig-taxes";
import { setAsideLine, totalGigTax } from "../estimate/set-aside";
import type { Cents } from "../money";
import { dividedBy, minus, plus } from "../steps/arithmetic";
import { type Calculation, cite } from "../steps/calculation";
import { count, type Figure, money, renamed } from "../steps/figure";
import { type Sentence, say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";

export interface ExtraWork {
  /** Above $0. */
  gross: Cents;
  /** 0 when not given. */
  hours: number;
}

export interface Simulation {
  setAside: Calculation;
  change: Calculation;
  extraTax: Calculation;
  marginalRate: Calculation;
  kept: Calculation;
  keptPerHour: Calculation | null;
}

/** The estimate with some more earnings, by the same rules as the real one. */
export function simulate({ records, household, profit, taxes, lines }: Estimate, work: ExtraWork): Simulation {
  const explain = (title: string, summary: Sentence, steps: (sheet: Worksheet) => Figure): Calculation => {
    const sheet = new Worksheet();
    const source = `Your estimate with the extra earnings added, tax year ${records.taxYear}`;
    return sheet.finish(steps(sheet), title.toLowerCase(), { title, summary, source });
  };
  const extra = money(work.gross, "extra earnings");

  const newProfit = explain(
    "New profit",
    say`This is your net profit with the extra work, if it adds no costs.`,
    (sheet) => {
      sheet.tell(say`You would earn ${extra} more.`);
      return sheet.work("new profit", say`Add that to your profit so far.`, plus(profit.activity.profit, extra));
    },
  );
  const gross = money(profit.activity.gross.value + extra.value, "gross earnings");
  const newTaxes = gigTaxes(household, { ...profit.activity, gross, profit: cite(newProfit) });
  const setAside = { ...setAsideLine(records, newTaxes, lines), title: "New set-aside" };

  const change = explain("Change in set-aside", say`This is how much more you would need to keep for tax.`, (sheet) => {
    if (lines.setAside.result.value === 0) sheet.tell(say`Your set-aside is $0 now, and would be ${setAside.result}.`);
    return sheet.work(
      "change",
      say`Take today's set-aside from the new one.`,
      minus(cite(setAside, "new set-aside"), cite(lines.setAside, "set-aside now")),
    );
  });
  const extraTax = explain(
    "Extra tax",
    say`This is the tax that the extra work adds, before any withholding or payments.`,
    (sheet) => {
      const after = renamed(
        totalGigTax(sheet, newTaxes, "tax after", say`your profit with the extra work`),
        "tax after",
      );
      const before = renamed(totalGigTax(sheet, taxes, "tax now", say`your profit now`), "tax now");
      return sheet.work("extra tax", say`The difference is the tax on the extra work.`, minus(after, before));
    },
  );
  const marginalRate = explain(
    "Marginal tax rate",
    say`This is the share of the extra earnings that goes to tax.`,
    (sheet) =>
      sheet.workPercent(
        "marginal rate",
        say`Divide the extra tax by the extra earnings.`,
        dividedBy(cite(extraTax), extra),
      ),
  );
  const kept = explain("You keep", say`This is what the extra work leaves you after tax.`, (sheet) => {
    if (extraTax.result.value === 0) sheet.tell(say`The extra work adds no tax, so you keep all ${extra}.`);
    return sheet.work("you keep", say`Take the extra tax from the extra earnings.`, minus(extra, cite(extraTax)));
  });
  const keptPerHour =
    work.hours > 0
      ? explain("You keep per hour", say`This is what each hour of the extra work pays after tax.`, (sheet) =>
          sheet.work(
            "per hour",
            say`Spread what you keep over the hours.`,
            dividedBy(cite(kept), count(work.hours, "extra work", "hours")),
          ),
        )
      : null;
  return { setAside, change, extraTax, marginalRate, kept, keptPerHour };
}
