// WebKit, which prints on iOS, does not repeat a table's header on each page. So the log is cut into sheets here.
import { dayOfMonth, monthName } from "../../calendar";
import { formatNumber, sum } from "../../money";
import type { Trip } from "../../records/entries";
import { type Html, markup } from "./html";
import { LOG_ROW } from "./style";

/** In points, with room to spare for other fonts. A sheet that still runs over just takes one more page. */
const ROOM_FOR_ROWS = 580;
const CHARACTERS_PER_LINE = 30;

function heightOf({ purpose, startLocation, endLocation }: Trip): number {
  const longest = Math.max(1, purpose?.length ?? 0, startLocation?.length ?? 0, endLocation?.length ?? 0);
  return Math.ceil(longest / CHARACTERS_PER_LINE) * LOG_ROW.line + LOG_ROW.padding;
}

/** The trips in order, a page's worth at a time. */
export function sheetsOf(trips: readonly Trip[]): Trip[][] {
  const sheets: Trip[][] = [];
  let room = 0;
  for (const trip of trips) {
    if (heightOf(trip) > room) {
      sheets.push([]);
      room = ROOM_FOR_ROWS;
    }
    sheets.at(-1)!.push(trip);
    room -= heightOf(trip);
  }
  return sheets;
}

const cell = (text: string | null): Html =>
  text?.trim() ? markup`<td>${text}</td>` : markup`<td class="missing">Missing</td>`;

function tripRow({ date, miles, purpose, startLocation, endLocation }: Trip): Html {
  const day = `${monthName(date).slice(0, 3)} ${dayOfMonth(date)}`;
  return markup`<tr><td>${day}</td><td class="number">${formatNumber(miles)}</td>${[purpose, startLocation, endLocation].map(cell)}</tr>`;
}

export function sheetTable(trips: readonly Trip[]): Html {
  const miles = formatNumber(sum(trips.map((trip) => trip.miles)));
  return markup`<table class="log"><thead><tr><th class="date">Date</th><th class="number miles">Miles</th><th>Business purpose</th><th>Start</th><th>End</th></tr></thead><tbody>${trips.map(tripRow)}<tr class="total"><td colspan="2" class="number">${miles}</td><td colspan="3">miles on this sheet</td></tr></tbody></table>`;
}
