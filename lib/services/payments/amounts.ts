// What each due date asks for: Form 1040-ES, with the annualized method of Form 2210, Schedule AI.
import type { ScheduledPayment } from "@/data/payment-rules";

import { type Day, formatMonthDay } from "../calendar";
import type { Basis, Outlook } from "../estimate/basis";
import type { Cents } from "../money";
import type { Quarter } from "../records/setup";
import { minus, times } from "../steps/arithmetic";
import { type About, type Calculation, cite } from "../steps/calculation";
import { type Figure, money, percent } from "../steps/figure";
import { say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";
import { dueDate } from "./due-dates";
import { withEarlierIncomeNote } from "./earlier-income";
import type { Payee } from "./payees";
import { periodEnd } from "./periods";
import { yearTax } from "./year-tax";

export interface Amounts {
  /** The running total that must be in by this date. */
  required: Calculation;
  /** This installment alone, before payments. */
  own: Cents;
  /** What is left of the payments once the earlier installments are covered. It can be more than `own`. */
  credit: Cents;
  /** The unpaid part of this installment alone. */
  remaining: Calculation;
}

/** What all of one government's installments are worked out from. */
export interface Ledger {
  basis: Basis;
  payee: Payee;
  /** The year as seen at the end of each period, or today for one that is still open. */
  outlooks: Record<Quarter, Outlook>;
  /** The year's tax as seen today. */
  latest: Calculation;
  paid: Cents;
}

function taxBehind(sheet: Worksheet, { basis, payee, outlooks, latest }: Ledger, quarter: Quarter): Figure {
  const { taxYear, today } = basis.records;
  const { yearEnded } = basis.household.filer;
  const end = periodEnd(taxYear, quarter);
  const now = cite(latest);
  if (today <= end) {
    sheet.tell(
      basis.outlook.isScaled
        ? say`At your pace so far, the year's tax for ${payee.phrase} is ${now}.`
        : say`On what you have logged so far, the year's tax for ${payee.phrase} is ${now}.`,
    );
    sheet.tell(say`That will change as you log more. This payment is set after ${formatMonthDay(end)}.`);
    return now;
  }

  const then = quarter === 4 ? now : cite(yearTax(basis, payee, outlooks[quarter], end));
  if (yearEnded && now.value <= then.value) {
    sheet.tell(say`The year is over. Its tax for ${payee.phrase} came to ${now}.`);
    return now;
  }
  sheet.tell(say`At your pace through ${formatMonthDay(end)}, the year's tax for ${payee.phrase} was ${then}.`);
  if (then.value < now.value) {
    sheet.tell(
      say`You earned more later, but that does not raise this payment. This follows the annualized method of Form 2210, which you file with your return to use it.`,
    );
  }
  return then;
}

function requiredBy(sheet: Worksheet, tax: Figure, step: ScheduledPayment, dueOn: Day, earlier: Figure): Figure {
  const share = percent(step.shareToDate, "share due");
  const date = formatMonthDay(dueOn);
  if (tax.value === 0 && earlier.value === 0) return sheet.zero("due in all", say`So nothing is due by ${date}.`);

  const trial = new Worksheet();
  const due = trial.work("due in all", say`By ${date}, ${share} of that is due.`, times(tax, share));
  if (due.value > earlier.value) return sheet.include(trial.working(due));
  sheet.tell(
    say`By ${date}, ${share} of that is due. Earlier dates already asked for ${earlier}, so nothing is added.`,
  );
  return earlier;
}

function sourceOf({ basis, payee }: Ledger): About["source"] {
  const rule = payee.government === "federal" ? "Form 1040-ES" : `The payment schedule of ${payee.phrase}`;
  return `${rule}, annualized much as on Form 2210, Schedule AI, tax year ${basis.records.taxYear}`;
}

function amountsFor(ledger: Ledger, step: ScheduledPayment, earlier: Figure): Amounts {
  const { basis, payee, paid } = ledger;
  const { taxYear } = basis.records;
  const { dueOn } = dueDate(taxYear, step);
  const date = formatMonthDay(dueOn);

  const total = new Worksheet();
  const tax = taxBehind(total, ledger, step.quarter);
  const required = total.finish(requiredBy(total, tax, step, dueOn, earlier), `${payee.name}, due by ${date}`, {
    title: `${payee.name}: due in all by ${date}`,
    summary: say`This is all that ${payee.phrase} should have from you for ${taxYear} by ${date}.`,
    source: sourceOf(ledger),
  });

  const sheet = new Worksheet();
  const toDate = { ...sheet.include(required), name: "due in all" };
  const credit = money(Math.max(0, paid - earlier.value), "paid toward it");
  const own =
    toDate.value === earlier.value
      ? money(0, "this payment")
      : sheet.work("this payment", say`Take off what earlier dates asked for.`, minus(toDate, earlier));
  const unpaid =
    own.value === 0
      ? own
      : sheet.workOrZero(
          "left to pay",
          earlier.value > 0
            ? say`Your payments cover earlier dates first. Take off the part that is left for this one.`
            : say`Take off what you have paid.`,
          minus(own, credit),
          say`Your payments cover all of that.`,
        );
  const remaining = sheet.finish(unpaid, `${payee.name}, ${date}`, {
    title: `${payee.name}: ${date} payment`,
    summary: step.withReturn
      ? say`This is the ${taxYear} tax to send ${payee.phrase} with your return.`
      : say`Tax on gig work is paid as you go, and this is what is left to send ${payee.phrase} for ${date}.`,
    source: sourceOf(ledger),
  });
  return {
    required,
    own: own.value,
    credit: credit.value,
    remaining: withEarlierIncomeNote(basis.records, remaining),
  };
}

/** One government's amounts, in the order of its schedule. */
export function amountsOf(ledger: Ledger): Amounts[] {
  const amounts: Amounts[] = [];
  for (const step of ledger.payee.schedule) {
    const previous = amounts.at(-1);
    amounts.push(amountsFor(ledger, step, previous ? cite(previous.required, "due earlier") : money(0, "due earlier")));
  }
  return amounts;
}
