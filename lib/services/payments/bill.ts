import { type Day, daysBetween } from "../calendar";
import { type Cents, sum } from "../money";
import { GOVERNMENTS } from "../records/setup";
import type { Calculation } from "../steps/calculation";
import { say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";
import { unpaidTotal } from "./catch-up";
import { type Deadline, deadlinesOf } from "./deadlines";
import { type Installment, mayWait, remainingOf } from "./installments";
import type { Payee } from "./payees";

/** What to send one government. */
export interface BillPart {
  payee: Payee;
  amount: Cents;
  unpaid: Installment[];
}

/** What to send for one date: its own unpaid part, and whatever is behind from before it. */
export interface Bill {
  deadline: Deadline;
  /** Null while nothing is logged for the year. */
  total: Cents | null;
  /** The part of `total` that is left from earlier dates. */
  earlier: Cents;
  /** Each government is paid by itself. One that is owed nothing is left out. */
  parts: BillPart[];
  /** No government in it requires payments on so small a balance. */
  isOptional: boolean;
  /** It is behind with a government that has no payment recorded, so the user may have paid before using the app. */
  mayBePaid: boolean;
  /** The next unpaid date, when this bill is only for what is behind. */
  following?: Deadline;
}

export function billFor(installments: readonly Installment[], deadline: Deadline, today: Day): Bill {
  const late = installments.filter(({ dueOn }) => dueOn < today && dueOn < deadline.dueOn);
  const unpaid = [...late, ...deadline.installments].filter((installment) => remainingOf(installment) > 0);
  const parts = GOVERNMENTS.flatMap((government) => {
    const own = unpaid.filter(({ payee }) => payee.government === government);
    return own[0] ? { payee: own[0].payee, amount: sum(own.map(remainingOf)), unpaid: own } : [];
  });
  const earlier = sum(late.map(remainingOf));
  return {
    deadline,
    total: deadline.remaining === null ? null : deadline.remaining + earlier,
    earlier,
    parts,
    isOptional: mayWait(unpaid),
    mayBePaid: unpaid.some(({ status, paidInYear }) => status === "behind" && paidInYear === 0),
  };
}

/** Its months are over, and they left nothing to pay. */
export const asksForNothing = ({ deadline, total }: Bill): boolean => deadline.periodEnded && total === 0;

export function explainPart({ payee, unpaid }: BillPart): Calculation {
  const { taxYear, amounts } = unpaid[0]!;
  const { remaining } = amounts!;
  if (unpaid.length === 1) return remaining;
  const sheet = new Worksheet();
  return sheet.finish(unpaidTotal(sheet, "to pay", unpaid), "to pay", {
    ...remaining,
    title: `${payee.name}: to pay for ${taxYear}`,
    summary: say`More than one date is unpaid, and one payment to ${payee.phrase} can cover them all.`,
  });
}

/** What is behind joins the next payment only when that is this close. Any later, and it should not wait. */
const JOIN_WITHIN_DAYS = 14;

/** What to pay next for the year: what is behind, or its next unpaid date, or the two together. Null when it is settled. */
export function currentBill(installments: readonly Installment[], today: Day): Bill | null {
  const deadlines = deadlinesOf(installments);
  const coming = deadlines.filter(({ dueOn, withReturn, remaining }) => dueOn >= today && (!withReturn || remaining));
  const next = coming.find(({ remaining }) => remaining !== 0);
  const missed = deadlines.filter(({ status }) => status === "behind").at(-1);
  const overdue = missed && billFor(installments, missed, today);
  if (overdue && !next) return overdue;
  if (overdue && next && !overdue.isOptional && daysBetween(today, next.dueOn) > JOIN_WITHIN_DAYS)
    return { ...overdue, following: next };

  const deadline = next ?? coming.find(({ status, periodEnded }) => status === "nothingDue" && !periodEnded);
  return deadline ? billFor(installments, deadline, today) : null;
}
