// Pennsylvania's local taxes. Both fall on the whole net profit, and neither is paid to the state.
import { pennsylvaniaPlaces } from "@/data/pennsylvania";

import { takeCredit } from "../income-tax/credit";
import type { Filer } from "../income-tax/filer";
import { aboutWholeTax } from "../income-tax/gig-share";
import { TableFigures } from "../income-tax/table-figures";
import { plus, sumOfBoth, times } from "../steps/arithmetic";
import { type Figure, percent } from "../steps/figure";
import { type Sentence, say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";
import type { LocalTax } from "./local-tax";
import { PHILADELPHIA } from "./places";
import { typedRateOf, typedRateUnused } from "./typed-rate";

function residentRate(filer: Filer): { place: string; rate: Figure; why: Sentence } | undefined {
  const { profile, table, taxYear } = filer;
  const place = profile.locality === null ? undefined : pennsylvaniaPlaces().get(profile.locality);
  const typed = typedRateOf(filer);
  if (typed) {
    return {
      place: place?.municipality ?? "Pennsylvania local",
      rate: typed,
      why: say`You entered a local rate of ${typed}.`,
    };
  }
  if (!place) return undefined;

  const changed = table.local.pennsylvaniaRateChanges[place.code];
  const rateYear = changed === undefined ? place.rateYear : table.year;
  const rate = percent(changed ?? place.ratePercent, "resident rate", rateYear !== taxYear);
  return {
    place: place.municipality,
    rate,
    why: say`${place.municipality} and its school district, ${place.district}, together charge ${rate}.`,
  };
}

/** The earned income tax under Act 32. Nothing when neither a municipality nor a rate is known. */
export function earnedIncomeTax(filer: Filer): LocalTax | undefined {
  const found = residentRate(filer);
  if (!found) return undefined;
  const { place, rate, why } = found;
  const title = `${place} earned income tax`;
  const source = `Pennsylvania Act 32 and the state's register of local rates, tax year ${filer.taxYear}`;

  const wageSheet = new Worksheet();
  const wageTax = wageSheet.work(
    "local tax",
    say`${why} It applies to all wages.`,
    times(plus(filer.wages, filer.spouseWages), rate),
  );
  return {
    about: {
      title,
      summary: say`Pennsylvania towns and school districts tax what you earn, and you pay a local collector, not the state.`,
      source,
    },
    collector: "local",
    onWages: wageSheet.finish(wageTax, "local tax on wages", aboutWholeTax(title, false, source)),
    base: "profit",
    work: (sheet, { profit }) => ({
      tax: sheet.work(
        "local tax",
        say`${why} It applies to all of your profit, with no deductions.`,
        times(profit, rate),
      ),
    }),
  };
}

/** The Net Profits Tax and the Business Income and Receipts Tax, with all work taken to be done in the city. */
export function philadelphiaTax(filer: Filer): LocalTax {
  const rule = filer.table.local.philadelphia;
  const figures = new TableFigures(filer, rule);
  const profitsRate = figures.percent(rule.netProfitsRate, "NPT rate");
  const incomeRate = figures.percent(rule.businessIncomeRate, "BIRT profit rate");
  const receiptsRate = figures.percent(rule.businessReceiptsRate, "BIRT receipts rate");
  const creditShare = figures.percent(rule.creditShare, "credit share");
  return {
    about: {
      title: "Philadelphia NPT and BIRT",
      summary: say`Philadelphia treats gig work as a business, so you owe two city taxes on it.`,
      source: `Philadelphia Net Profits Tax and Business Income and Receipts Tax returns, tax year ${filer.taxYear}`,
      notes: [
        say`This counts all of your work as done in the city. Work outside it owes NPT but not BIRT.`,
        ...typedRateUnused(filer, PHILADELPHIA),
      ],
    },
    collector: "local",
    base: "profit",
    work(sheet, { profit, gross }) {
      sheet.section("Business Income and Receipts Tax (BIRT)");
      const onProfit = sheet.work(
        "BIRT on profit",
        say`BIRT takes ${incomeRate} of your profit.`,
        times(profit, incomeRate),
      );
      const birt = sheet.work(
        "BIRT",
        say`It also takes ${receiptsRate} of all your gig pay, before costs.`,
        plus(onProfit, times(gross, receiptsRate)),
      );
      sheet.section("Net Profits Tax (NPT)");
      const fullNpt = sheet.work("NPT", say`NPT takes ${profitsRate} of your profit.`, times(profit, profitsRate));
      const credit = sheet.work(
        "BIRT credit",
        say`Both taxes fall on the same profit, so you get a credit for ${creditShare} of the BIRT on it.`,
        times(onProfit, creditShare),
      );
      const npt = takeCredit(sheet, fullNpt, credit);
      sheet.section("Together");
      return { tax: sheet.work("local tax", say`Add the two taxes.`, sumOfBoth(birt, { ...npt, name: "NPT" })) };
    },
  };
}
