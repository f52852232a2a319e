// The regular method of Form 2210, Part III: equal installments, with withholding spread evenly (26 U.S.C. 6654(g)).
import { FEDERAL_SCHEDULE, FEDERAL_THRESHOLD } from "@/data/payment-rules";

import { type Day, formatDay, formatMonthDay } from "../calendar";
import type { Basis } from "../estimate/basis";
import { dueDate } from "../payments/due-dates";
import type { YearRecords } from "../records/years";
import { minus, times } from "../steps/arithmetic";
import { type Calculation, cite } from "../steps/calculation";
import { dollars, type Figure, larger, money, percent, renamed } from "../steps/figure";
import { type Sentence, say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";
import { yearWithholding } from "../w2/withholding";
import { paidTo } from "./paid-to";
import { requiredPayment } from "./required-payment";
import { wholeFederalTax } from "./whole-tax";

export interface SafeHarborDate {
  dueOn: Day;
  isPast: boolean;
  /** The unpaid part of this date's payment alone. */
  left: Calculation;
}

export interface SafeHarbor {
  /** Null until something is logged for the year. */
  thisYearTax: Calculation | null;
  required: Calculation;
  withholding: Calculation;
  paid: Calculation;
  left: Calculation;
  dates: SafeHarborDate[];
  /** What the user should know before acting on the amounts. */
  cautions: Sentence[];
}

function withholdingLine(records: YearRecords): Calculation {
  const sheet = new Worksheet();
  const withheld = yearWithholding(sheet, records, ["federal"]);
  if (withheld.value === 0) sheet.tell(say`You have entered no federal withholding for ${records.taxYear}.`);
  return sheet.finish(withheld, "year's withholding", {
    title: "Withholding for the year",
    summary: say`Federal tax that a job takes out counts as paid on time, whenever in the year it is taken.`,
    source: `Form 2210, line 6, tax year ${records.taxYear}`,
  });
}

function leftLine(taxYear: number, required: Figure, withheld: Figure, paid: Figure): Calculation {
  const sheet = new Worksheet();
  if (withheld.value + paid.value === 0 && required.value > 0) {
    sheet.tell(say`Nothing has been withheld or paid, so all ${required} is left.`);
  }
  const left = sheet.workOrZero(
    "left to pay",
    say`Take off the year's withholding and the federal payments that you made.`,
    minus(required, withheld, paid),
    required.value === 0 ? say`No payment is required.` : say`Withholding and payments cover all ${required}.`,
  );
  return sheet.finish(left, "left to pay", {
    title: "Left to pay",
    summary: say`This is what you still need to send the IRS to reach the safe harbor.`,
    source: `Form 2210, Part III, tax year ${taxYear}`,
  });
}

/** Payments cover the oldest date first. */
function datesOf({ taxYear, today }: YearRecords, required: Figure, withheld: Figure, paid: Figure): SafeHarborDate[] {
  let earlier = money(0, "due earlier");
  return FEDERAL_SCHEDULE.map((step) => {
    const { dueOn } = dueDate(taxYear, step);
    const share = percent(step.shareToDate, "share due");
    const sheet = new Worksheet();
    const toDate = sheet.workOrZero(
      "due in all",
      withheld.value > 0
        ? say`By ${formatMonthDay(dueOn)}, ${share} of what withholding does not cover is due.`
        : say`By ${formatMonthDay(dueOn)}, ${share} of the year's amount is due.`,
      times(minus(required, withheld), share),
      required.value === 0 ? say`No payment is required.` : say`Withholding covers all ${required} that is required.`,
    );
    const covered = larger(earlier, paid);
    const left =
      toDate.value === 0
        ? toDate
        : sheet.workOrZero(
            "left to pay",
            covered === paid
              ? say`Take off what you have paid. Payments cover the oldest date first.`
              : say`Take off the part that belongs to earlier dates.`,
            minus(toDate, covered),
            say`Your payments cover all of that.`,
          );
    earlier = renamed(toDate, "due earlier");
    return {
      dueOn,
      isPast: dueOn < today,
      left: sheet.finish(left, "left to pay", {
        title: formatDay(dueOn),
        summary: say`The safe harbor is paid in four equal parts, and this is what is left of this one.`,
        source: `Form 2210, lines 10 to 17, tax year ${taxYear}`,
      }),
    };
  });
}

function cautionsFor({ thisYearTax, withholding, left, dates }: Omit<SafeHarbor, "cautions">): Sentence[] {
  const limit = dollars(FEDERAL_THRESHOLD.dollars, "small balance");
  const balance = thisYearTax && thisYearTax.result.value - withholding.result.value;
  if (left.result.value > 0 && balance !== null && balance < limit.value) {
    return [
      say`As things stand, you will owe under ${limit} after withholding. If that holds, there is no penalty even if you pay nothing until you file.`,
    ];
  }
  return dates.some((date) => date.isPast && date.left.result.value > 0)
    ? [
        say`Each part counts only from the day it is paid, so send any that is past its date now. If you earned most of your income late in the year, the app's Payments tab may ask for less by those dates.`,
      ]
    : [];
}

/** Null while nothing is logged for the year and last year's tax is blank. */
export function safeHarbor(basis: Basis): SafeHarbor | null {
  const { records, profit } = basis;
  const thisYearTax = profit.totals.entries > 0 ? wholeFederalTax(basis) : null;
  const required = requiredPayment(basis, thisYearTax);
  if (!required) return null;

  const withholding = withholdingLine(records);
  const paid = paidTo(records, "federal");
  const figures = [cite(required), cite(withholding), cite(paid)] as const;
  const amounts = {
    thisYearTax,
    required,
    withholding,
    paid,
    left: leftLine(records.taxYear, ...figures),
    dates: datesOf(records, ...figures),
  };
  return { ...amounts, cautions: cautionsFor(amounts) };
}
