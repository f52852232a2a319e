import { type Day, daysBetween, formatMonthDay } from "../calendar";
import type { Cents } from "../money";
import { GOVERNMENTS } from "../records/setup";
import type { YearRecords } from "../records/years";
import { dividedBy, minus, plus } from "../steps/arithmetic";
import { type Calculation, cite } from "../steps/calculation";
import { count, type Figure, money } from "../steps/figure";
import { say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";
import { deadlinesOf } from "./deadlines";
import { withEarlierIncomeNote } from "./earlier-income";
import type { Installment } from "./installments";
import type { Payee } from "./payees";

/** One government's required total against what it has been paid. */
export interface Standing {
  payee: Payee;
  dueOn: Day;
  required: Calculation;
  paid: Cents;
  behind: Cents;
}

/** Where each government stands at its last due date before today. One with no such date is left out. */
export function standingsOf(installments: readonly Installment[], today: Day): Standing[] {
  return GOVERNMENTS.flatMap((government) => {
    const last = installments.filter(({ payee, dueOn }) => payee.government === government && dueOn < today).at(-1);
    if (!last?.amounts) return [];
    const { payee, dueOn, paidInYear: paid, amounts } = last;
    return {
      payee,
      dueOn,
      required: amounts.required,
      paid,
      behind: Math.max(0, amounts.required.result.value - paid),
    };
  });
}

function amountBehind(sheet: Worksheet, { payee, dueOn, required, paid }: Standing): Figure {
  const due = cite(required, "due so far");
  const date = formatMonthDay(dueOn);
  if (due.value === 0) return sheet.zero(payee.name, say`Nothing was due to ${payee.phrase} by ${date}.`);
  if (paid === 0) {
    sheet.tell(say`By ${date}, ${due} was due to ${payee.phrase}. You have recorded no payment.`);
    return cite(required, payee.name);
  }
  const sent = money(paid, "paid");
  return sheet.workOrZero(
    payee.name,
    say`Take what you have paid ${payee.phrase} from what was due by ${date}.`,
    minus(due, sent),
    say`By ${date}, ${due} was due to ${payee.phrase}. Your payments of ${sent} cover it.`,
  );
}

/** Each government is taken alone, since paying one too much does not pay another. */
export function catchUpLine(records: YearRecords, installments: readonly Installment[]): Calculation {
  const { taxYear, today } = records;
  const sheet = new Worksheet();
  const standings = standingsOf(installments, today);
  if (standings.length === 0) {
    sheet.tell(
      installments.some(({ dueOn }) => dueOn < today)
        ? say`Nothing is logged for ${taxYear}, so it is not known yet whether you are behind.`
        : say`No due date for ${taxYear} has passed yet, so you cannot be behind.`,
    );
  }
  const parts = standings.map((standing) => amountBehind(sheet, standing));
  const total = sheet.work("behind", say`Add them up.`, plus(money(0, "behind"), ...parts));
  const calculation = sheet.finish(total, "behind", {
    title: "Behind so far",
    summary: say`This compares what past due dates asked for with what you have paid.`,
    source: `Form 1040-ES and the payments that you recorded, tax year ${taxYear}`,
  });
  return withEarlierIncomeNote(records, calculation);
}

/** What it takes to be level on the next due date. */
export interface WayToLevel {
  nextAmount: Calculation;
  together: Calculation;
  /** Null with under two weeks to go, when there is nothing to spread. */
  weekly: Calculation | null;
}

const DAYS_IN_WEEK = 7;

/** Adds up the unpaid parts of some installments. */
export function unpaidTotal(sheet: Worksheet, name: string, installments: readonly Installment[]): Figure {
  const parts = installments.flatMap(({ amounts }) => (amounts?.remaining.result.value ? cite(amounts.remaining) : []));
  if (parts.length === 1) sheet.tell(say`One payment is still to make: ${parts[0]!} (${parts[0]!.name}).`);
  return sheet.work(name, say`Add up the payments still to make.`, plus(money(0, name), ...parts));
}

/** Null when no later date of the year has anything left to pay. */
export function wayToLevel(
  { taxYear, today }: YearRecords,
  installments: readonly Installment[],
  behind: Calculation,
): WayToLevel | null {
  const next = deadlinesOf(installments).find(({ dueOn, remaining }) => dueOn >= today && remaining);
  if (!next) return null;
  const date = formatMonthDay(next.dueOn);
  const { source } = behind;

  const first = new Worksheet();
  const nextAmount = first.finish(unpaidTotal(first, "next payment", next.installments), "next payment", {
    title: `Next, due ${date}`,
    summary: say`This is the next payment for ${taxYear}, apart from anything that is behind.`,
    source,
  });

  const second = new Worksheet();
  if (behind.result.value === 0) second.tell(say`Nothing is behind, so this is just the next payment.`);
  const both = second.work(
    "to be level",
    say`Add the next payment to what is behind.`,
    plus(cite(behind), cite(nextAmount)),
  );
  const together = second.finish(both, "to be level", {
    title: `Together, by ${date}`,
    summary: say`Pay this much by ${date}, and you are level.`,
    source,
  });

  const weeks = count(Math.floor(daysBetween(today, next.dueOn) / DAYS_IN_WEEK), "full weeks left");
  if (weeks.value < 2) return { nextAmount, together, weekly: null };
  const third = new Worksheet();
  const each = third.work("each week", say`Spread it over the weeks until ${date}.`, dividedBy(cite(together), weeks));
  const weekly = third.finish(each, "each week", {
    title: "Each week until then",
    summary: say`If you cannot pay it all now, this much a week gets you level by ${date}.`,
    source,
  });
  return { nextAmount, together, weekly };
}
