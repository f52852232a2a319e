import { leftOut } from "../state/left-out";
import { provisionalFigures } from "../steps/provisional";
import { type Estimate, LINE_IDS } from "./estimate";

const FEDERAL_LEFT_OUT = [
  "Federal credits, such as the child tax credit and the earned income credit, are left out. They could lower your tax.",
  "So are itemized, health insurance, retirement and home office deductions, and the extra deductions for people 65 and older.",
  "Other income, such as interest, unemployment pay or a spouse's gig work, is not counted. It could raise your tax.",
];

/** What the estimate does not include for this user. */
export function notIncluded({ records }: Estimate): string[] {
  return [...FEDERAL_LEFT_OUT, ...leftOut(records.profile, records.taxYear)];
}

/** Names the lines that use figures carried from another year, or null when none does. */
export function provisionalNotice({ lines, records }: Estimate): string | null {
  const titles = LINE_IDS.map((id) => lines[id])
    .filter(({ steps }) => provisionalFigures(steps).length > 0)
    .map(({ title }) => title);
  if (titles.length === 0) return null;
  return `Some ${records.taxYear} figures were not yet known when this version of the app was made, so the last known ones stand in. They are marked in the steps of: ${titles.join("; ")}.`;
}
