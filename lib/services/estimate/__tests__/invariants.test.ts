import fc from "fast-check";

import { FILING_STATUSES, STATE_CODES } from "@/data/schema/common";
import { sum } from "@/lib/services/money";
import { tokensOf } from "@/lib/services/steps/print";
import { explanationFaults, reachableFrom } from "@/test-support/explanations";
import { anyYear, YEARS, yearsIn } from "@/test-support/random-years";
import { amountsOf, makeEstimate } from "@/test-support/records";

import { dollarSplit } from "../dollar-split";

const MAY_BE_NEGATIVE = ["netProfit", "yoursToSpend"];

test.each(STATE_CODES)(
  "%s: in every status and year, figures are sound and each equation is true as printed",
  (state) => {
    for (const [i, status] of FILING_STATUSES.entries()) {
      for (const year of YEARS) {
        fc.assert(
          fc.property(yearsIn(state, status, year), ({ description, today }) => {
            const estimate = makeEstimate(description, today);
            const unsound = Object.entries(estimate.lines).filter(
              ([id, { result }]) =>
                !Number.isSafeInteger(result.value) || (result.value < 0 && !MAY_BE_NEGATIVE.includes(id)),
            );
            expect(unsound).toEqual([]);
            expect(
              reachableFrom([...Object.values(estimate.lines), estimate.savingsRate]).flatMap(explanationFaults),
            ).toEqual([]);
          }),
          { seed: STATE_CODES.indexOf(state) * 1e5 + i * 1e4 + year, numRuns: 2 },
        );
      }
    }
  },
);

const always = (seed, check) =>
  fc.assert(
    fc.property(anyYear, ({ description, today }) => void check(description, today)),
    { seed, numRuns: 150 },
  );

test("a payment never raises the set-aside", () => {
  always(3, (description, today) => {
    const paid = { ...description, payments: [...description.payments, [today, 250, 1]] };
    const before = makeEstimate(description, today).lines.setAside.result.value;
    expect(makeEstimate(paid, today).lines.setAside.result.value).toBe(Math.max(0, before - 250_00));
  });
});

test("the order of entries does not matter", () => {
  always(4, (description, today) => {
    const reversed = Object.fromEntries(
      Object.entries(description).map(([key, rows]) => [key, Array.isArray(rows) ? [...rows].reverse() : rows]),
    );
    expect(amountsOf(makeEstimate(reversed, today))).toEqual(amountsOf(makeEstimate(description, today)));
  });
});

test("every number in an equation has a name, and a tapped one is in the calculation that opens", () => {
  always(5, (description, today) => {
    const figuresIn = ({ steps }) =>
      steps
        .flatMap(({ equation }) => (equation ? tokensOf(equation) : []))
        .filter((token) => typeof token !== "string");
    const isIn = (from, value) =>
      [from.result, ...figuresIn(from), ...from.steps.flatMap(({ text }) => text.values)].some(
        (there) => Math.abs(there.value) === Math.abs(value),
      );
    const fromNowhere = reachableFrom(Object.values(makeEstimate(description, today).lines))
      .flatMap(figuresIn)
      .filter(({ name, from, value }) => /^(none)?$/.test(name) || (from && value !== 0 && !isIn(from, value)));
    expect(fromNowhere.map(({ name, from }) => `${name} from ${from?.title}`)).toEqual([]);
  });
});

test("each dollar is split into exactly 100 cents", () => {
  always(8, (description, today) => {
    const split = dollarSplit(makeEstimate(description, today));
    fc.pre(split !== null);
    expect(sum(split.map(({ cents }) => cents))).toBe(100);
  });
});
