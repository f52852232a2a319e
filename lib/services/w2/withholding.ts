import { formatMonthDay } from "../calendar";
import type { Government, W2Job, Withholding } from "../records/setup";
import type { YearRecords } from "../records/years";
import { dividedBy, plus, type Term, times } from "../steps/arithmetic";
import { count, type Figure, money } from "../steps/figure";
import { say } from "../steps/sentence";
import type { Worksheet } from "../steps/worksheet";
import { paychecksOf } from "./paychecks";

/** Pay to date gives the truer share, since it also holds for a job that began after January. */
function stillToCome(job: W2Job, toDate: Figure, left: Figure): Term {
  return job.payToDate
    ? dividedBy(
        times(times(toDate, money(job.payPerPeriod, "pay per check")), left),
        money(job.payToDate, "pay to date"),
      )
    : times(dividedBy(toDate, count(paychecksOf(job).soFar, "paychecks so far")), left);
}

function ownWithholding(sheet: Worksheet, job: W2Job, toDate: Figure): Figure {
  if (toDate.value === 0) return toDate;
  sheet.tell(say`Your ${formatMonthDay(job.asOf)} pay stub shows ${toDate} of withholding so far.`);
  const left = count(paychecksOf(job).left, "paychecks left");
  if (left.value === 0) return toDate;
  const toCome = sheet.work(
    "still to come",
    say`Expect the same from each paycheck that is left.`,
    stillToCome(job, toDate, left),
  );
  return sheet.work("year's withholding", say`Add the two for the whole year.`, plus(toDate, toCome));
}

/** The household's withholding for the whole year, from the given lines of the pay stub. */
export function yearWithholding(
  sheet: Worksheet,
  { job, profile }: YearRecords,
  stubLines: readonly Government[],
): Figure {
  const total = (amounts: Withholding | null): number =>
    stubLines.reduce((sum, line) => sum + (amounts?.[line] ?? 0), 0);
  const own = job
    ? ownWithholding(sheet, job, money(total(job.withheldToDate), "withheld so far"))
    : money(0, "withholding");
  const spouse = money(profile.filingStatus === "MFJ" ? total(profile.spouseWithholding) : 0, "spouse's withholding");
  if (own.value === 0 && spouse.value > 0) sheet.tell(say`Your spouse has ${spouse} of withholding for the year.`);
  return sheet.work("year's withholding", say`Add your spouse's withholding for the year.`, plus(own, spouse));
}
