// A finished year with many trips: most complete, a few bare or wordy, and January's miles as a monthly total.
import { addDays } from "@/lib/services/calendar";
import { estimateYear } from "@/lib/services/estimate/estimate";
import { booksOf } from "@/lib/services/records/books";

import { makeRecords } from "./records";

const PURPOSES = ["Food deliveries", "Airport ride", "Grocery orders, three stops", "Rides, evening shift"];
const PLACES = ["Home", "1200 W Harrison St, Chicago", "O'Hare Terminal 3", "Café Río <back door> & lot", "EVANSTON"];
const WORDY = "Picked up a catering order at the warehouse, waited, then delivered it to two offices across town";

function logFields(i) {
  if (i < 12) return {};
  const purpose = i % 97 === 0 ? WORDY : PURPOSES[i % PURPOSES.length];
  return { purpose, startLocation: PLACES[i % PLACES.length], endLocation: PLACES[(i * 3 + 1) % PLACES.length] };
}

export function busyDriverYear(tripCount) {
  const dayOf = (i) => addDays("2026-02-01", Math.floor((i * 333) / tripCount));
  const records = makeRecords({
    profile: { state: "IL", priorYearTax: 6200_00, priorYearAGI: 41_000_00, totalMiles: 31_000 },
    earnings: [["2026-01-31", 52_000, 6400]],
    expenses: [["2026-03-02", 412.5]],
    trips: Array.from({ length: tripCount }, (_, i) => [dayOf(i), 3 + ((i * 37) % 240) / 10]),
    payments: [
      ["2026-04-15", 1550, 1],
      ["2026-06-15", 1550, 2],
    ],
  });
  const logged = records.entries.map((entry, i) => (entry.kind === "trip" ? { ...entry, ...logFields(i) } : entry));
  const january = { ...records.entries.at(-1), id: "january", date: "2026-01-31", miles: 1400, isMonthlyTotal: true };
  const entries = [january, ...logged];
  return { entries, estimate: estimateYear(booksOf({ ...records, entries }), 2026, "2027-01-06") };
}
