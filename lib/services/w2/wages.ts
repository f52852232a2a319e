import { formatMonthDay } from "../calendar";
import type { W2Job } from "../records/setup";
import { plus, times } from "../steps/arithmetic";
import { cite } from "../steps/calculation";
import { count, type Figure, money } from "../steps/figure";
import { say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";
import { paychecksOf } from "./paychecks";

function wagesOf(sheet: Worksheet, job: W2Job): Figure {
  const pay = money(job.payPerPeriod, "pay per check");
  const { soFar, left } = paychecksOf(job);
  const stubDate = formatMonthDay(job.asOf);

  if (job.payToDate === null) {
    return job.hasEnded
      ? sheet.work(
          "wages",
          say`Your job ended, so count the paychecks through ${stubDate}.`,
          times(pay, count(soFar, "paychecks")),
        )
      : sheet.work(
          "wages",
          say`Count a full year of paychecks at the pay you entered.`,
          times(pay, count(job.periodsPerYear, "paychecks")),
        );
  }
  const toDate = money(job.payToDate, "pay to date");
  sheet.tell(say`Your ${stubDate} pay stub shows ${toDate} of pay so far.`);
  return sheet.work(
    "wages",
    say`Add the paychecks still to come.`,
    plus(toDate, times(pay, count(left, "paychecks left"))),
  );
}

/** The user's own W-2 wages for the whole year. */
export function yearWages(job: W2Job | null, taxYear: number): Figure {
  if (!job) return money(0, "wages");
  const sheet = new Worksheet();
  return cite(
    sheet.finish(wagesOf(sheet, job), "wages", {
      title: "Wages for the year",
      summary: say`Tax is worked out on a whole year, so this is what your job should pay in all of ${taxYear}.`,
      source: `Your pay stub, in place of Form W-2, box 1, tax year ${taxYear}`,
    }),
  );
}
