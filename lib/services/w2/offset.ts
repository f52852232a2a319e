import { dayOfYear, lastDayOfYear, yearOf } from "../calendar";
import { type Government, GOVERNMENTS } from "../records/setup";
import type { YearRecords } from "../records/years";
import { dividedBy, plus, times } from "../steps/arithmetic";
import type { Calculation, Working } from "../steps/calculation";
import { count, type Figure, money, renamed } from "../steps/figure";
import { type Sentence, say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";
import type { ExcessWithholding } from "./excess";
import { paychecksOf } from "./paychecks";

export interface W2Offset extends Calculation {
  byGovernment: Record<Government, number>;
}

const HEADINGS: Record<Government, string> = { federal: "Federal", state: "State", local: "Local" };

/** How much of the year's withholding has happened: by paychecks or, when only a spouse has a job, by days. */
function progressOf({ job, today, taxYear }: YearRecords): [done: Figure, all: Figure] {
  if (job) {
    const { soFar, left } = paychecksOf(job);
    return [count(soFar, "paychecks so far"), count(soFar + left, "paychecks in all")];
  }
  const days = dayOfYear(lastDayOfYear(taxYear));
  const elapsed = yearOf(today) === taxYear ? dayOfYear(today) : yearOf(today) > taxYear ? days : 0;
  return [count(elapsed, "days so far"), count(days, "days in the year")];
}

function creditSoFar(records: YearRecords, government: Government, excess: ExcessWithholding): Working {
  const sheet = new Worksheet();
  if (excess.withheld.value === 0) return sheet.working(excess.withheld);
  sheet.section(HEADINGS[government]);
  const whole = sheet.include(excess);
  const [done, all] = progressOf(records);
  const name = `${government} offset`;
  return sheet.working(
    whole.value === 0 || done.value === all.value
      ? renamed(whole, name)
      : sheet.work(name, say`Count only the part that has been taken out so far.`, dividedBy(times(whole, done), all)),
  );
}

/** A shortfall at the job is not gig tax, so it is pointed out and never added. */
function shortfallNote(government: Government, { withheld, shortfall }: ExcessWithholding): Sentence[] {
  if (shortfall.value === 0) return [];
  return withheld.value === 0
    ? [
        say`You entered no ${government} withholding. Wages owe ${shortfall} of ${government} tax, which is not in your set-aside.`,
      ]
    : [
        say`Withholding looks about ${shortfall} short of the ${government} tax on wages. That is not in your set-aside, so you may owe it when you file.`,
      ];
}

export function w2Offset(records: YearRecords, excess: Record<Government, ExcessWithholding>): W2Offset {
  const sheet = new Worksheet();
  const creditFrom = (government: Government): Working => creditSoFar(records, government, excess[government]);
  const [federal, state, local] = [creditFrom("federal"), creditFrom("state"), creditFrom("local")];

  // Those with nothing extra come first, so that the steps end on the result.
  const credits = [federal, state, local].filter(({ result }) => result.value > 0);
  for (const working of [federal, state, local]) if (!credits.includes(working)) sheet.include(working);
  const amounts = credits.map((working) => sheet.include(working));
  if (amounts.length > 1) sheet.section("In all");
  const total = GOVERNMENTS.some((government) => excess[government].withheld.value > 0)
    ? sheet.work("W-2 offset", say`Add them up.`, plus(money(0, "W-2 offset"), ...amounts))
    : sheet.zero(
        "W-2 offset",
        records.job
          ? say`Your job has no withholding that can pay gig tax. Update it from your latest pay stub to change that.`
          : say`You have not added a W-2 job. If you have one, add it: its wages can also raise your tax rate.`,
      );
  const calculation = sheet.finish(total, "W-2 offset", {
    title: "W-2 offset",
    summary: say`If a job takes out more tax than its wages owe, the extra pays part of your gig tax.`,
    source: `Form 1040, line 25a, and the withholding line of your state return, tax year ${records.taxYear}`,
    notes: GOVERNMENTS.flatMap((government) => shortfallNote(government, excess[government])),
  });
  return {
    ...calculation,
    byGovernment: { federal: federal.result.value, state: state.result.value, local: local.result.value },
  };
}
