import type { FilingStatus } from "@/data/schema/common";
import type { BracketRows, Carried, PerStatus } from "@/data/schema/parts";

import { toCents } from "../money";
import type { Bracket } from "../steps/calculation";
import { dollars, type Figure, percent } from "../steps/figure";
import { type Sentence, say } from "../steps/sentence";
import { bracketsOf } from "./brackets";
import type { Filer } from "./filer";

/** Reads one state or local rule's figures for a filing status, each flagged when it is carried. */
export class TableFigures {
  private readonly carried: boolean;

  constructor(
    { table, taxYear, profile }: Filer,
    { carried }: { carried?: Carried },
    private readonly status: FilingStatus = profile.filingStatus,
  ) {
    this.carried = table.year !== taxYear || carried === true || (carried?.includes(status) ?? false);
  }

  pick<T extends number | unknown[]>(value: PerStatus<T>): T {
    return typeof value === "number" || Array.isArray(value) ? value : value[this.status];
  }

  dollars(amount: PerStatus<number>, name: string): Figure {
    return dollars(this.pick(amount), name, this.carried);
  }

  percent(rate: PerStatus<number>, name: string): Figure {
    return percent(this.pick(rate), name, this.carried);
  }

  brackets(rows: PerStatus<BracketRows>): Bracket[] {
    return bracketsOf(this.pick(rows), this.carried);
  }

  /** The last of the rows `[income over, value]` that `income` is over. */
  tier(rows: PerStatus<BracketRows>, income: Figure): { over: Figure; value: number } | undefined {
    const row = this.pick(rows)
      .filter(([over]) => income.value > toCents(over))
      .at(-1);
    return row && { over: this.dollars(row[0], "income limit"), value: row[1] };
  }
}

// Tables test every limit as "over". A law that says "$500 or more" is entered as 499.99, and worded its own way here.
const isCentShort = (limit: Figure): boolean => limit.value % 100 === 99;
const roundedUp = (limit: Figure): Figure => ({ ...limit, value: limit.value + 1 });

export const overWords = (limit: Figure): Sentence =>
  isCentShort(limit) ? say`${roundedUp(limit)} or more` : say`over ${limit}`;

export const upToWords = (limit: Figure): Sentence =>
  isCentShort(limit) ? say`under ${roundedUp(limit)}` : say`${limit} or less`;
