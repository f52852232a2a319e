import fc from "fast-check";
import readability from "text-readability";

import { LINE_IDS } from "@/lib/services/estimate/estimate";
import { lineWithNotes } from "@/lib/services/estimate/line-notes";
import { safeHarbor } from "@/lib/services/premium/safe-harbor";
import { w4Plan } from "@/lib/services/premium/w4";
import { comparePlatforms } from "@/lib/services/tools/platforms";
import { simulate } from "@/lib/services/tools/simulator";
import { anyYear } from "@/test-support/random-years";
import { makeEstimate } from "@/test-support/records";

import { plainCalculation } from "../plain";
import { reachableFrom } from "../reachable";

function explanationsOf({ description, today }) {
  const estimate = makeEstimate(description, today);
  const harbor = safeHarbor(estimate);
  const tools = [
    ...Object.values(simulate(estimate, { gross: 500_00, hours: 20 })),
    comparePlatforms(estimate).hourlyRate,
    w4Plan(estimate, 0).toEnter,
    ...(harbor ? [harbor.left, ...harbor.dates.map(({ left }) => left)] : []),
  ];
  const installments = estimate.installments.map(({ amounts }) => amounts?.remaining);
  return reachableFrom(
    [...LINE_IDS.map((line) => lineWithNotes(estimate, line)), estimate.savingsRate, ...installments, ...tools].filter(
      Boolean,
    ),
  );
}

/** A number counts as one short word, so that its decimal point does not end a sentence. */
function proseOf(calculation) {
  const { summary, steps, notes } = plainCalculation(calculation);
  return [summary, ...steps.map(({ text }) => text), ...notes].join(" ").replace(/−?\$?\d+([.,]\d+)*%?/g, "ten");
}

test("explanations read at an eighth-grade level or below, by the Flesch-Kincaid formula", () => {
  const texts = new Set(fc.sample(anyYear, { seed: 8, numRuns: 300 }).flatMap(explanationsOf).map(proseOf));
  const graded = [...texts]
    .map((text) => ({ text, grade: readability.fleschKincaidGrade(text) }))
    .sort((a, b) => a.grade - b.grade);
  if (process.env.SHOW_GRADES)
    console.log(`${graded.length} texts, median ${graded[graded.length >> 1].grade}, highest ${graded.at(-1).grade}`);
  expect(graded.length).toBeGreaterThan(500);
  expect(graded.filter(({ grade }) => grade >= 9)).toEqual([]);
});
