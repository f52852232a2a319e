import { estimateYear } from "@/lib/services/estimate/estimate";
import { NOT_TAX_ADVICE } from "@/lib/services/not-advice";
import { booksOf } from "@/lib/services/records/books";
import { makeRecords } from "@/test-support/records";

import { describeTrip, mileageLog, totalMilesField, vehicleMiles } from "../mileage-log";
import { filingDocument } from "../pdf/document";
import { scheduleC } from "../schedule-c";

const LOGGED = { purpose: "Deliveries", startLocation: "Home", endLocation: "Downtown" };
const trip = (id, date, miles, fields) => ({ kind: "trip", id, date, miles, platformId: null, ...LOGGED, ...fields });
const expense = (categoryId, dollars) => ({
  kind: "expense",
  id: categoryId,
  date: "2026-03-01",
  categoryId,
  platformId: null,
  amount: dollars * 100,
  note: "",
});

function estimateWith(entries, { categories = [], profile = {} } = {}) {
  const records = makeRecords({ earnings: [["2026-01-05", 9000, 1000]], profile });
  const setup = { ...records.setup, categories: [...records.setup.categories, ...categories] };
  return estimateYear(booksOf({ setup, entries: [...records.entries, ...entries] }), 2026, "2027-01-06");
}

const documentWith = (entries, options) => filingDocument(estimateWith(entries, options), mileageLog(entries));

describe("Schedule C", () => {
  test("puts each cost on its line, in the form's order", () => {
    const categories = [
      { id: "bags", name: "Hot bags", scheduleCLine: "22", isCustom: true },
      { id: "old", name: "Other", scheduleCLine: "27a", isCustom: false },
    ];
    const costs = Object.entries({ phone: 300, bags: 40, old: 2, parking: 10, tolls: 5, supplies: 70, fees: 90 });
    const entries = [
      ...costs.map((cost) => expense(...cost)),
      trip("a", "2026-06-30", 100),
      trip("b", "2026-07-01", 100),
    ];
    const { gross, expenses, totalExpenses, netProfit } = scheduleC(estimateWith(entries, { categories }));
    const lines = [gross, ...expenses, totalExpenses, netProfit];
    expect(lines.map(({ line, calculation }) => [line, calculation.result.value / 100])).toEqual([
      ["1", 10_000],
      ["9", 72.5 + 76 + 10 + 5],
      ["10", 90],
      ["22", 70],
      ["25", 300],
      ["27b", 42],
      ["28", 665.5],
      ["31", 9334.5],
    ]);
  });

  test.each([
    [null, "—", "Not entered"],
    [12_000, "11,899.5", "12,000"],
    [50, "Check the total", "50"],
  ])("Part IV with a total of %s miles", (totalMiles, other, total) => {
    const rows = vehicleMiles(estimateWith([trip("a", "2026-02-01", 100.5)], { profile: { totalMiles } }));
    expect(rows.map(([, value]) => value)).toEqual(["100.5", other, total]);
  });

  test("total miles cannot be below the business miles", () => {
    const field = totalMilesField(1200);
    expect([field.parse(" 12,000 mi"), field.parse("")]).toEqual([12_000, null]);
    expect(field.safeParse("900").error.issues[0].message).toMatch("1,200 business miles");
  });
});

describe("the mileage log", () => {
  const entries = [
    trip("whole", "2026-02-01", 10),
    trip("bare", "2026-02-02", 20, { purpose: " ", endLocation: null }),
    trip("month", "2026-03-31", 987, { isMonthlyTotal: true, purpose: null }),
  ];

  test("lists what a trip lacks, and keeps monthly totals apart", () => {
    const { trips, incomplete, monthlyTotals } = mileageLog(entries);
    expect([trips.map(({ id }) => id), incomplete, monthlyTotals.length]).toEqual([["whole", "bare"], 1, 1]);
    expect(describeTrip(trips[0])).toBe("Deliveries\nHome to Downtown");
    expect(describeTrip(trips[1])).toMatch("Incomplete: needs purpose, end");
  });

  test("prints a monthly total in the summary, never among the trips", () => {
    const [summary, log] = documentWith(entries).split('<table class="log">');
    expect(summary).toMatch("March, monthly total");
    expect(log).not.toMatch("987");
    expect(log.match(/>Missing</g)).toHaveLength(2);
  });
});

describe("the PDF's document", () => {
  test("prints users' text as text", () => {
    const typed = `<img src=x> "A" & B's</td>`;
    const html = documentWith(
      [trip("a", "2026-02-01", 1, { purpose: typed, startLocation: typed, endLocation: typed }), expense("own", 5)],
      { categories: [{ id: "own", name: typed, scheduleCLine: "27b", isCustom: true }] },
    );
    expect(html).not.toMatch("<img");
    expect(html.split("&lt;img src=x&gt; &quot;A&quot; &amp; B&#39;s&lt;/td&gt;")).toHaveLength(5);
  });

  test("holds every trip once and in order, with the header and the notice on every sheet", () => {
    const trips = Array.from({ length: 300 }, (_, i) =>
      trip(`${i}`, "2026-05-01", 1, { purpose: `Run ${i}.`.padEnd(i, " x") }),
    );
    const html = documentWith(trips);
    expect(html.match(/Run \d+/g)).toEqual(trips.map(({ id }) => `Run ${id}`));
    const [scheduleCPage, safeHarborPage, ...sheets] = html.split("<section>").slice(1);
    expect(scheduleCPage).toMatch("Line 31: Net profit");
    expect(safeHarborPage).toMatch("Required for the year");
    expect(sheets.length).toBeGreaterThan(9);
    for (const sheet of sheets) expect(sheet).toMatch("<th>Business purpose</th>");
    for (const page of [scheduleCPage, safeHarborPage, ...sheets]) expect(page).toMatch(NOT_TAX_ADVICE);
  });

  test("marks a mileage rate that is not published yet", () => {
    const records = makeRecords({ year: 2027, trips: [["2027-01-04", 10]] });
    const html = filingDocument(estimateYear(booksOf(records), 2027, "2027-01-06"), mileageLog(records.entries));
    expect(html).toMatch("at $0.76 a mile (provisional");
  });
});
