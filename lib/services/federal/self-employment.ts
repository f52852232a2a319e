// Self-employment tax: Schedule SE (Form 1040), 26 U.S.C. 1401 and 1402.
import type { Filer } from "../income-tax/filer";
import { noProfitNoTax } from "../income-tax/gig-share";
import { minus, plus, times } from "../steps/arithmetic";
import { type Calculation, citePart } from "../steps/calculation";
import { dollars, type Figure, money, percent } from "../steps/figure";
import { say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";
import { isCarried } from "./table";

export interface SelfEmploymentTax extends Calculation {
  /** Net earnings from self-employment (line 6), or $0 when none are taxed. */
  earnings: Figure;
}

function taxOnEarnings(sheet: Worksheet, filer: Filer, earnings: Figure): Figure {
  const { socialSecurityRate, medicareRate } = filer.table.federal.selfEmployment;
  const wageBase = dollars(filer.table.federal.wageBase, "wage base", isCarried(filer, "wageBase"));
  const { wages } = filer;

  // One step, because rounding the two parts apart can lose a cent.
  if (wages.value + earnings.value <= wageBase.value) {
    const rate = percent(socialSecurityRate + medicareRate, "tax rate");
    return sheet.work(
      "SE tax",
      say`Social Security and Medicare together take ${rate} of that.`,
      times(earnings, rate),
    );
  }

  // Lines 7 to 10. A spouse's wages never use up this person's wage base.
  const room = sheet.workOrZero(
    "room left",
    say`Social Security tax stops at the wage base, ${wageBase}. Your wages use up part of it first.`,
    minus(wageBase, wages),
    say`Social Security tax stops at the wage base, ${wageBase}. Your wages of ${wages} already reach it.`,
  );
  const socialSecurity = percent(socialSecurityRate, "Social Security rate");
  const socialSecurityTax =
    room.value === 0
      ? room
      : sheet.work(
          "Social Security",
          wages.value > 0
            ? say`Social Security takes ${socialSecurity} of the room that is left.`
            : say`Social Security takes ${socialSecurity}, but only up to the wage base.`,
          times(room, socialSecurity),
        );
  const medicare = percent(medicareRate, "Medicare rate");
  const medicareTax = sheet.work(
    "Medicare",
    say`Medicare has no such limit. It takes ${medicare} of all your net earnings.`,
    times(earnings, medicare),
  );
  return sheet.work("SE tax", say`Add the two parts.`, plus(socialSecurityTax, medicareTax));
}

export function selfEmploymentTax(filer: Filer, profit: Figure): SelfEmploymentTax {
  const sheet = new Worksheet();
  const finish = (tax: Figure, earnings = money(0, "net earnings")): SelfEmploymentTax => {
    const calculation = sheet.finish(tax, "SE tax", {
      title: "Self-employment tax",
      summary: say`No boss takes Social Security and Medicare out of gig pay, so you pay them yourself.`,
      source: `Schedule SE (Form 1040), line 12, tax year ${filer.taxYear}`,
    });
    return Object.assign(calculation, { earnings: citePart(calculation, earnings, "net earnings") });
  };
  if (profit.value <= 0) return finish(noProfitNoTax(sheet, profit));

  const rule = filer.table.federal.selfEmployment;
  const share = percent(rule.earningsShare, "share that counts");
  const earnings = sheet.work(
    "net earnings",
    say`Only ${share} of your profit counts for this tax. That part is called net earnings.`,
    times(profit, share),
  );

  // Line 4c is a test of the whole year, so it waits until the year is over.
  const floor = dollars(rule.floor, "yearly minimum");
  const underFloor = earnings.value < floor.value;
  if (underFloor && filer.yearEnded) {
    return finish(
      sheet.zero("SE tax", say`The year ended with net earnings under ${floor}, so none of this tax is owed.`),
    );
  }
  const tax = taxOnEarnings(sheet, filer, earnings);
  if (underFloor) sheet.tell(say`If the year ends with net earnings under ${floor}, you will owe none of this.`);
  return finish(tax, earnings);
}
