// New York City's Unincorporated Business Tax (Form NYC-202), and the residents' credit for it (Form IT-219).
import { takeCredit } from "../income-tax/credit";
import type { Filer } from "../income-tax/filer";
import { TableFigures } from "../income-tax/table-figures";
import { dividedBy, minus, times } from "../steps/arithmetic";
import type { Working } from "../steps/calculation";
import { type Figure, money, renamed } from "../steps/figure";
import { say } from "../steps/sentence";
import { Worksheet } from "../steps/worksheet";

const NAME = "business tax";

/** It has no steps when the city's small-business credit covers all of it. */
export function cityBusinessTax(filer: Filer, profit: Figure): Working {
  const rule = filer.table.local.cityBusinessTax;
  const figures = new TableFigures(filer, rule);
  const sheet = new Worksheet();

  const share = times(profit, figures.percent(rule.allowanceRate, "allowance rate"));
  const cap = figures.dollars(rule.allowanceCap, "pay for your work");
  const exemption = figures.dollars(rule.exemption, "exemption");
  const taxable = sheet.work(
    "taxed profit",
    say`At this profit the city taxes you as a business. It leaves out up to ${cap} as pay for your own work, and ${exemption} more.`,
    minus(profit, share.value < cap.value ? share : cap, exemption),
  );
  const rate = figures.percent(rule.rate, "tax rate");
  const tax = sheet.work(NAME, say`The rest is taxed at ${rate}.`, times(taxable, rate));

  const fullUpTo = figures.dollars(rule.fullCreditUpTo, "full credit limit");
  const noneFrom = figures.dollars(rule.noCreditFrom, "credit end");
  if (tax.value <= fullUpTo.value) return { result: money(0, NAME), steps: [] };
  if (tax.value >= noneFrom.value) return sheet.working(tax);
  const credit = sheet.work(
    "small-business credit",
    say`A small-business credit fades out as this tax rises from ${fullUpTo} to ${noneFrom}. You keep part of it.`,
    dividedBy(times(tax, minus(noneFrom, tax)), minus(noneFrom, fullUpTo)),
  );
  return sheet.working(renamed(takeCredit(sheet, tax, credit), NAME));
}

function creditShare(sheet: Worksheet, filer: Filer, taxableIncome: Figure): Figure {
  const rule = filer.table.local.cityBusinessTax;
  const figures = new TableFigures(filer, rule);
  const points = figures.brackets(rule.residentCredit);
  const reached = points.filter(({ start }) => start.value <= taxableIncome.value).length - 1;
  const from = points[reached]!;
  const to = points[reached + 1];
  const high = renamed(from.rate, "credit share");
  if (!to || to.rate.value === high.value) return high;

  const low = renamed(to.rate, "lowest share");
  const start = renamed(from.start, "slide start");
  const end = renamed(to.start, "slide end");
  return sheet.workPercent(
    "credit share",
    say`Residents get part of the business tax back. The share slides from ${high} to ${low} as taxable income rises from ${start} to ${end}.`,
    minus(high, dividedBy(times(minus(high, low), minus(taxableIncome, start)), minus(end, start))),
  );
}

/** The part of the business tax that comes off a resident's city income tax. */
export function residentCredit(sheet: Worksheet, filer: Filer, businessTax: Figure, taxableIncome: Figure): Figure {
  const share = creditShare(sheet, filer, taxableIncome);
  return sheet.work(
    "resident credit",
    say`As a resident, you get a credit for ${share} of the city's business tax.`,
    times(businessTax, share),
  );
}
