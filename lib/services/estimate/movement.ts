import { formatMoney } from "../money";
import type { Estimate } from "./estimate";

/** Says how a change moved one year's set-aside. */
export function describeMovement(before: Estimate, after: Estimate): string {
  const now = after.lines.setAside.result.value;
  const moved = now - before.lines.setAside.result.value;
  const subject = `Your ${after.records.taxYear} set-aside`;
  return moved === 0
    ? `${subject} stays at ${formatMoney(now)}.`
    : `${subject} went ${moved > 0 ? "up" : "down"} ${formatMoney(Math.abs(moved))}, to ${formatMoney(now)}.`;
}
