import type { Basis } from "../estimate/basis";
import { type Cents, sum } from "../money";
import type { Platform } from "../records/setup";
import { dividedBy, minus, plus, times } from "../steps/arithmetic";
import { type Calculation, cite } from "../steps/calculation";
import { count, type Figure, money, renamed } from "../steps/figure";
import { say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";
import { type PlatformShare, platformShares } from "./platform-shares";

export interface PlatformRow {
  platform: Platform;
  gross: Cents;
  costs: Cents;
  /** Null without hours. */
  netPerHour: Calculation | null;
  afterTaxPerHour: Calculation | null;
}

export interface PlatformComparison {
  /** Best net per hour first, then those without hours by gross. */
  rows: PlatformRow[];
  /** After taxes and expenses, over all platforms. Null without hours. */
  hourlyRate: Calculation | null;
}

const sourceFor = (taxYear: number): string => `Your entries and your estimate, tax year ${taxYear}`;

/** What the earnings that have hours left, before or after tax. */
function timedAmount(sheet: Worksheet, name: string, share: PlatformShare, afterTax: boolean): Figure {
  const gross = money(share.gross, "gross earnings");
  const own = money(share.ownCosts, "its own costs");
  const shared = money(share.sharedCosts, "shared costs");
  const tax = money(afterTax ? share.tax : 0, "its share of tax");

  sheet.tell(say`${name} paid you ${gross}.`);
  if (shared.value > 0) sheet.tell(say`Costs with no platform are split by earnings. Its part is ${shared}.`);
  const net = sheet.work("net", say`Take off its expenses and mileage.`, minus(gross, own, shared));
  const left = sheet.work(
    "after tax",
    say`Your gig tax is split by profit. Take off its part, ${tax}.`,
    minus(net, tax),
  );
  if (share.totals.timedGross === share.gross) return left;
  return sheet.work(
    "from timed work",
    say`Some of its earnings have no hours, so count only the share that does.`,
    dividedBy(times(left, money(share.totals.timedGross, "earnings with hours")), gross),
  );
}

function perHour(sheet: Worksheet, amount: Figure, hours: number): Figure {
  return sheet.work(
    "per hour",
    say`Divide by the hours that you logged.`,
    dividedBy(amount, count(hours, "you worked", "hours")),
  );
}

function platformPerHour(name: string, share: PlatformShare, taxYear: number, afterTax: boolean): Calculation | null {
  if (share.totals.hours === 0) return null;
  const sheet = new Worksheet();
  return sheet.finish(perHour(sheet, timedAmount(sheet, name, share, afterTax), share.totals.hours), "per hour", {
    title: afterTax ? "After tax per hour" : "Net per hour",
    summary: say`This is what one hour on ${name} leaves you after ${afterTax ? "costs and tax" : "costs, before tax"}.`,
    source: sourceFor(taxYear),
  });
}

function overallPerHour(timed: readonly [Platform, PlatformShare][], taxYear: number): Calculation | null {
  const [first, ...others] = timed.map(([{ name }, share]) => {
    const sheet = new Worksheet();
    const summary = say`This is what your timed work on ${name} left you after costs and tax.`;
    return sheet.finish(timedAmount(sheet, name, share, true), name, {
      title: `${name}, after tax`,
      summary,
      source: sourceFor(taxYear),
    });
  });
  if (!first) return null;
  const sheet = new Worksheet();
  const kept =
    others.length === 0
      ? renamed(sheet.include(first), "you kept")
      : sheet.work(
          "you kept",
          say`Add up what each platform left you after costs and tax.`,
          plus(cite(first), ...others.map((other) => cite(other))),
        );
  return sheet.finish(perHour(sheet, kept, sum(timed.map(([, { totals }]) => totals.hours))), "hourly rate", {
    title: "Effective hourly rate",
    summary: say`This is what an hour of gig work really pays you, after costs and tax.`,
    source: sourceFor(taxYear),
  });
}

function bestFirst(a: PlatformRow, b: PlatformRow): number {
  if (a.netPerHour && b.netPerHour) return b.netPerHour.result.value - a.netPerHour.result.value;
  return Number(b.netPerHour !== null) - Number(a.netPerHour !== null) || b.gross - a.gross;
}

export function comparePlatforms(basis: Basis): PlatformComparison {
  const { platforms, taxYear } = basis.records;
  const shares = platformShares(basis).map((share): [Platform, PlatformShare] => [
    platforms.find(({ id }) => id === share.id)!,
    share,
  ]);
  const rows = shares.map(([platform, share]) => ({
    platform,
    gross: share.gross,
    costs: share.ownCosts + share.sharedCosts,
    netPerHour: platformPerHour(platform.name, share, taxYear, false),
    afterTaxPerHour: platformPerHour(platform.name, share, taxYear, true),
  }));
  return {
    rows: rows.sort(bestFirst),
    hourlyRate: overallPerHour(
      shares.filter(([, { totals }]) => totals.hours > 0),
      taxYear,
    ),
  };
}
