// How a deduction or credit shrinks as income rises.
import type { FilingStatus } from "@/data/schema/common";
import type { PhaseOut, Rule } from "@/data/schema/state";

import { bracketSlices } from "../../income-tax/brackets";
import type { Filer } from "../../income-tax/filer";
import { overWords, TableFigures } from "../../income-tax/table-figures";
import { roundHalfUp } from "../../money";
import { dividedBy, minus, plus, times } from "../../steps/arithmetic";
import { count, type Figure, money } from "../../steps/figure";
import { type Sentence, say } from "../../steps/sentence";
import type { Worksheet } from "../../steps/worksheet";

export interface Benefit {
  /** The amount before any cut. Its name is the benefit's name. */
  full: Figure;
  /** The income that the phase-out tests, and what to call it. */
  income: Figure;
  incomeWord: string;
}

interface Phasing extends Benefit {
  sheet: Worksheet;
  figures: TableFigures;
}

/** How many steps `income` is above `start`. Part of a step counts as one unless `wholeOnly`. */
export function stepsOver(income: Figure, start: Figure, step: Figure, wholeOnly = false): Figure {
  const exact = (income.value - start.value) / step.value;
  const steps = Math.max(0, wholeOnly ? Math.floor(exact) : Math.ceil(exact));
  return count(steps, "steps over", steps === 1 ? "step" : "steps");
}

function shrinks({ full, incomeWord }: Phasing, start: Figure): Sentence {
  return say`The ${full.name} starts at ${full}, and shrinks once ${incomeWord} passes ${start}.`;
}

function atFloor(phasing: Phasing, start: Figure, floor = money(0, phasing.full.name)): Figure {
  const { sheet, income } = phasing;
  sheet.tell(
    floor.value === 0
      ? say`${shrinks(phasing, start)} At ${income}, none is left.`
      : say`${shrinks(phasing, start)} At ${income}, it is down to its lowest amount, ${floor}.`,
  );
  return floor;
}

function bySteps(phasing: Phasing, rule: Rule<"steps" | "percentSteps">): Figure {
  const { sheet, figures, full, income } = phasing;
  const start = figures.dollars(rule.start, "phase-out start");
  const step = figures.dollars(rule.step, "step");
  const inDollars = rule.kind === "steps";
  const wholeOnly = inDollars && rule.wholeStepsOnly;
  const steps = stepsOver(income, start, step, wholeOnly);
  if (steps.value === 0) return full;

  const cut = inDollars ? figures.dollars(rule.cut, "cut per step") : figures.percent(rule.cutPercent, "cut per step");
  const left = minus(full, inDollars ? times(steps, cut) : times(times(steps, cut), full));
  const floor = figures.dollars((inDollars && rule.floor) || 0, full.name);
  if (roundHalfUp(left.value) <= floor.value) return atFloor(phasing, start, floor);

  sheet.work("amount over", say`${shrinks(phasing, start)} Find how far over that is.`, minus(income, start));
  const each = wholeOnly ? say`Each full ${step} over` : say`Each ${step} over, or part of it,`;
  return sheet.work(full.name, say`${each} is one step, and each step cuts ${cut}.`, left);
}

function byRates(phasing: Phasing, { rates, floorPercent = 0 }: Rule<"rates">): Figure {
  const { sheet, figures, full, income } = phasing;
  const brackets = figures.brackets(rates).map(({ start, rate }) => ({
    start: { ...start, name: "phase-out start" },
    rate: { ...rate, name: "phase-out rate" },
  }));
  const { start, rate } = brackets[1]!;
  if (income.value <= start.value) return full;

  const slices = bracketSlices(income, brackets);
  const floor = { ...full, value: roundHalfUp((full.value * floorPercent) / 100) };
  if (full.value - roundHalfUp(slices.value) <= floor.value) return atFloor(phasing, start, floor);
  const faster = brackets[2] && income.value > brackets[2].start.value ? brackets[2] : undefined;
  const how = faster
    ? say`The cut is ${rate} of the part over that, rising to ${faster.rate} above ${faster.start}.`
    : say`The cut is ${rate} of the part over that.`;
  return takeCut(phasing, sheet.work("cut", say`${shrinks(phasing, start)} ${how}`, slices));
}

function overRange(phasing: Phasing, rule: Rule<"range">): Figure {
  const { sheet, figures, full, income } = phasing;
  const start = figures.dollars(rule.start, "phase-out start");
  const width = figures.dollars(rule.width, "phase-out range");
  if (income.value <= start.value) return full;
  if (income.value >= plus(start, width).value) return atFloor(phasing, start);

  const cut = sheet.work(
    "cut",
    say`${shrinks(phasing, start)} It fades out evenly over the next ${width}. Find the cut.`,
    dividedBy(times(full, minus(income, start)), width),
  );
  if (!rule.roundCutDownTo) return takeCut(phasing, cut);
  const unit = figures.dollars(rule.roundCutDownTo, "rounding");
  const rounded = money(cut.value - (cut.value % unit.value), "rounded cut");
  if (rounded.value !== cut.value) sheet.tell(say`Round the cut down to the nearest ${unit}, which is ${rounded}.`);
  return takeCut(phasing, rounded);
}

function takeCut({ sheet, full }: Phasing, cut: Figure): Figure {
  return sheet.work(full.name, say`Take the cut from the ${full.name}.`, minus({ ...full, name: "full amount" }, cut));
}

function byTiers({ sheet, figures, full, income, incomeWord }: Phasing, { tiers }: Rule<"tiers">): Figure {
  const tier = figures.tier(tiers, income);
  if (!tier) return full;
  const amount = figures.dollars(tier.value, full.name);
  const because = say`Because ${incomeWord} is ${overWords(tier.over)}`;
  sheet.tell(
    amount.value === 0
      ? say`${because}, there is no ${full.name}.`
      : say`${because}, the ${full.name} drops from ${full} to ${amount}.`,
  );
  return amount;
}

/** What is left of a benefit at this income. It adds steps only when there is a cut. */
export function phasedOut(
  sheet: Worksheet,
  filer: Filer,
  rule: PhaseOut | undefined,
  benefit: Benefit,
  status?: FilingStatus,
): Figure {
  if (!rule || benefit.full.value === 0) return benefit.full;
  const phasing = { ...benefit, sheet, figures: new TableFigures(filer, rule, status) };
  switch (rule.kind) {
    case "steps":
    case "percentSteps":
      return bySteps(phasing, rule);
    case "rates":
      return byRates(phasing, rule);
    case "range":
      return overRange(phasing, rule);
    case "tiers":
      return byTiers(phasing, rule);
  }
}
