import { formatDay } from "../calendar";
import { NOT_TAX_ADVICE } from "../not-advice";
import { installmentsText } from "../payments/report";
import type { Calculation } from "../steps/calculation";
import { calculationText } from "../steps/plain";
import { reachableFrom } from "../steps/reachable";
import { notIncluded, provisionalNotice } from "./caveats";
import { describeProfile } from "./describe-profile";
import { type Estimate, LINE_IDS } from "./estimate";
import { TAX_LINES } from "./gig-taxes";
import { lineOf, lineWithNotes } from "./line-notes";

function section(heading: string, calculations: readonly Calculation[]): string[] {
  return calculations.length > 0 ? [heading.toUpperCase(), ...calculations.map(calculationText)] : [];
}

/** The whole calculation as plain text, for a preparer. */
export function estimateText(estimate: Estimate): string {
  const { records, lines, outlook, taxes } = estimate;
  const supporting = reachableFrom([lines.setAside, ...TAX_LINES.map((line) => lines[line])]).filter(
    (calculation) => !lineOf(estimate, calculation),
  );
  const projected =
    outlook.taxes === taxes
      ? []
      : TAX_LINES.map((line) => outlook.taxes[line]).filter(({ result }) => result.value > 0);
  return [
    `Gig tax estimate for ${records.taxYear}, as of ${formatDay(records.today)}\n${describeProfile(records.profile)}`,
    ...section(
      "The estimate",
      LINE_IDS.map((line) => lineWithNotes(estimate, line)),
    ),
    installmentsText(estimate.installments),
    ...section("Figures used above", supporting),
    ...section("Taxes on the projected profit", projected),
    "WHAT IT LEAVES OUT",
    notIncluded(estimate)
      .map((notice) => `- ${notice}`)
      .join("\n"),
    provisionalNotice(estimate) ?? [],
    NOT_TAX_ADVICE,
  ]
    .flat()
    .join("\n\n");
}
