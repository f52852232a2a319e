// The qualified business income deduction: Forms 8995 and 8995-A, 26 U.S.C. 199A.
// It assumes a business with no employees or property that is not a specified service.
import type { Filer } from "../income-tax/filer";
import { dividedBy, minus, times } from "../steps/arithmetic";
import { dollars, type Figure, money, percent, renamed } from "../steps/figure";
import { say } from "../steps/sentence";
import type { Worksheet } from "../steps/worksheet";
import { isCarried } from "./table";

const NAME = "QBI deduction";

export interface QbiInputs {
  profit: Figure;
  halfSeTax: Figure;
  tipsDeduction: Figure;
  /** Taxable income before this deduction. */
  income: Figure;
}

/** Above the threshold the deduction falls evenly, reaching $0 at the end of the range. */
function phasedOut(sheet: Worksheet, filer: Filer, full: Figure, income: Figure): Figure {
  const { threshold, phaseOutRange } = filer.table.federal.qbi;
  const status = filer.profile.filingStatus;
  const carried = isCarried(filer, "qbi");
  const start = dollars(threshold[status], "phase-out start", carried);
  if (income.value <= start.value) return full;

  const end = dollars(threshold[status] + phaseOutRange[status], "phase-out end", carried);
  return sheet.workOrZero(
    NAME,
    say`The deduction fades out as income rises from ${start} to ${end}. You keep part of it.`,
    dividedBy(times(full, minus(end, income)), minus(end, start)),
    say`The deduction fades out as income rises, and is gone at ${end}.`,
  );
}

export function qbiDeduction(sheet: Worksheet, filer: Filer, inputs: QbiInputs): Figure {
  const { profit, halfSeTax, tipsDeduction, income } = inputs;
  if (!filer.profile.claimQbi || profit.value <= 0 || income.value === 0) return money(0, NAME);

  const qbi = sheet.workOrZero(
    "QBI",
    say`Your QBI is your profit, less half of your self-employment tax and any tips that you deduct.`,
    minus(profit, halfSeTax, tipsDeduction),
    say`The deductions above use up your profit, so there is no QBI to deduct.`,
  );
  if (qbi.value === 0) return renamed(qbi, NAME);

  const rule = filer.table.federal.qbi;
  const carried = isCarried(filer, "qbi");
  const rate = percent(rule.rate, "QBI rate", carried);
  const full = sheet.work(NAME, say`The QBI deduction is ${rate} of your QBI.`, times(qbi, rate));
  const kept = phasedOut(sheet, filer, full, income);
  const cap = times(income, rate);
  const deduction =
    cap.value < kept.value
      ? sheet.work(NAME, say`But it cannot be more than ${rate} of the income left after your other deductions.`, cap)
      : kept;

  if (!rule.minimum) return deduction;
  const minimum = dollars(rule.minimum.amount, NAME, carried);
  const needed = dollars(rule.minimum.needsIncome, "QBI needed", carried);
  if (qbi.value < needed.value || deduction.value >= minimum.value) return deduction;
  sheet.tell(say`With QBI of ${needed} or more, the deduction is never less than ${minimum}. You get that.`);
  return minimum;
}
