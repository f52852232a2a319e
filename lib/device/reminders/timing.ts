import { parseISO } from "date-fns/parseISO";

import type { Reminder } from "@/lib/services/reminders/plan";

import type { Scheduled } from "./contract";

/** iOS keeps the 64 soonest and drops the rest. One place is left for a test reminder. */
const MOST_PENDING = 63;

/** iOS refuses an instant that has passed by the time the call reaches it. */
const SOON_MS = 5_000;

/**
 * Gives each reminder its instant in the phone's present time zone. A change of zone or of the chosen time can
 * move today's reminder across the present moment, and it must still show exactly once.
 */
export function timed(plan: readonly Reminder[], instants: Record<string, number>, now: number): Scheduled[] {
  return plan
    .flatMap((reminder) => {
      const planned = parseISO(reminder.at).getTime();
      const previous = instants[reminder.id];
      if (previous !== undefined && previous <= now + SOON_MS) return { ...reminder, firesAt: previous };
      if (previous === undefined && planned <= now) return [];
      return { ...reminder, firesAt: Math.max(planned, now + SOON_MS) };
    })
    .slice(0, MOST_PENDING);
}
