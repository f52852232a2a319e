import fc from "fast-check";

import { sum } from "@/lib/services/money";
import { GOVERNMENTS } from "@/lib/services/records/setup";
import { explanationFaults, reachableFrom } from "@/test-support/explanations";
import { anyYear } from "@/test-support/random-years";
import { makeEstimate } from "@/test-support/records";

import { currentBill, explainPart } from "../bill";
import { wayToLevel } from "../catch-up";
import { remainingOf } from "../installments";

function forAnyYear(check) {
  fc.assert(
    fc.property(anyYear, ({ description, today }) => void check(makeEstimate(description, today))),
    { seed: 1040, numRuns: 300 },
  );
}

const ownOf = ({ installments }, government) =>
  installments.filter(({ payee, amounts }) => amounts && payee.government === government);

test("the required total never falls, and payments cover the oldest installment first", () => {
  forAnyYear((estimate) => {
    for (const government of GOVERNMENTS) {
      const own = ownOf(estimate, government);
      own.forEach(({ amounts, paidInYear }, i) => {
        const required = amounts.required.result.value;
        expect(required).toBeGreaterThanOrEqual(own[i - 1]?.amounts.required.result.value ?? 0);
        expect(sum(own.slice(0, i + 1).map(remainingOf))).toBe(Math.max(0, required - paidInYear));
      });
    }
  });
});

test("once the year is over, the installments add up to each government's tax and none is lost", () => {
  forAnyYear((estimate) => {
    if (!estimate.household.filer.yearEnded) return;
    for (const government of GOVERNMENTS) {
      const tax = sum(estimate.taxes.byGovernment[government].map(({ value }) => value));
      const owed = Math.max(0, tax - estimate.household.excess[government].result.value);
      expect(sum(ownOf(estimate, government).map(({ amounts }) => amounts.own))).toBe(owed);
    }
  });
});

test("catch-up, the dates marked behind and the bill all agree", () => {
  forAnyYear(({ records, installments, lines }) => {
    const behind = sum(installments.filter(({ status }) => status === "behind").map(remainingOf));
    const level = wayToLevel(records, installments, lines.catchUp);
    const bill = currentBill(installments, records.today);
    expect(lines.catchUp.result.value).toBe(behind);
    expect((bill?.total ?? 0) + (bill?.following?.remaining ?? 0)).toBe(level ? level.together.result.value : behind);
    expect(sum(bill?.parts.map(({ amount }) => amount) ?? [])).toBe(bill?.total ?? 0);
    for (const part of bill?.parts ?? []) expect(explainPart(part).result.value).toBe(part.amount);
  });
});

test("every explanation is true as printed", () => {
  forAnyYear(({ records, installments, lines }) => {
    const calculations = [
      lines.catchUp,
      lines.yoursToSpend,
      ...(currentBill(installments, records.today)?.parts.map(explainPart) ?? []),
      ...installments.flatMap(({ amounts }) => (amounts ? [amounts.required, amounts.remaining] : [])),
      ...Object.values(wayToLevel(records, installments, lines.catchUp) ?? {}).filter(Boolean),
    ];
    expect(reachableFrom(calculations).flatMap(explanationFaults)).toEqual([]);
  });
});
