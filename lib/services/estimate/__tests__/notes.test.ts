import { booksOf } from "@/lib/services/records/books";
import { printSentence } from "@/lib/services/steps/print";
import { amountsOf, makeEstimate, makeRecords } from "@/test-support/records";

import { cachedEstimate } from "../cached";
import { provisionalNotice } from "../caveats";
import { estimateText } from "../estimate-text";
import { lineWithNotes } from "../line-notes";
import { describeMovement } from "../movement";
import { deductionSaving } from "../what-if";

const notesOn = (line, description, today = "2026-09-01") =>
  lineWithNotes(makeEstimate(description, today), line).notes.map(printSentence);
const earned = (pay, tips = 0) => [["2026-08-01", pay, tips]];

test("a $0 says how much more profit would start the tax", () => {
  expect(notesOn("federal", { earnings: earned(1000) })).toEqual(["This tax starts after about $16,330 more profit."]);
  expect([17_320, 17_330].map((pay) => amountsOf(makeEstimate({ earnings: earned(pay) })).federal > 0)).toEqual([
    false,
    true,
  ]);
});

test("a tax that no profit would start promises none", () => {
  expect(notesOn("state", { earnings: earned(1000) })).toEqual([]);
});

test("a deduction is told apart from the tax that it saves", () => {
  expect(notesOn("mileage", { earnings: earned(1000), trips: [["2026-08-01", 100]] })[0]).toMatch(
    /^Your 100 miles cut your profit by \$76 and your tax by \$10.74\./,
  );
});

test("a switch's saving is the same whether it is on or off", () => {
  const saving = (claimQbi) =>
    deductionSaving(makeEstimate({ earnings: earned(50_000), profile: { claimQbi } }), "claimQbi").soFar;
  expect([saving(false), saving(true)]).toEqual([728_82, 728_82]);
});

test("one government's credit is not allowed to hide what another is owed", () => {
  const overpaid = {
    profile: { state: "PA", earlierIncomeAnswered: true },
    earnings: earned(10_000),
    payments: [["2026-08-02", 5000, 3]],
  };
  expect(notesOn("setAside", overpaid)).toEqual([
    expect.stringMatching(/ahead on federal tax, but that cannot pay your state tax. Keep \$307 for it/),
  ]);
});

test("the share to save spreads the projected tax over projected earnings", () => {
  const { lines, savingsRate } = makeEstimate({ earnings: [["2026-03-01", 10_000]] }, "2026-03-14");
  expect([lines.projectedTax.result.value, savingsRate.result.value]).toEqual([10_460_89, 0.2092]);
});

test("provisional lines are named only when there are some", () => {
  expect(provisionalNotice(makeEstimate({ trips: [["2026-08-01", 1]] }))).toBeNull();
  expect(provisionalNotice(makeEstimate({ year: 2027, trips: [["2027-01-02", 1]] }))).toMatch(/steps of: Mileage\.$/);
});

test("a save says how far the set-aside moved", () => {
  const [none, some] = [[], earned(1000)].map((earnings) => makeEstimate({ earnings }));
  expect(describeMovement(none, some)).toBe("Your 2026 set-aside went up $141.30, to $141.30.");
  expect(describeMovement(some, none)).toBe("Your 2026 set-aside went down $141.30, to $0.00.");
  expect(describeMovement(some, some)).toBe("Your 2026 set-aside stays at $141.30.");
});

test("an estimate is reused until the records or the day change", () => {
  const books = booksOf(makeRecords({ earnings: earned(1000) }));
  const first = cachedEstimate(books, 2026, "2026-09-01");
  expect(cachedEstimate({ ...books }, 2026, "2026-09-01")).toBe(first);
  expect(cachedEstimate({ ...books, months: [] }, 2026, "2026-09-01").lines.gross.result.value).toBe(0);
  expect(cachedEstimate(books, 2026, "2026-09-02").records.today).toBe("2026-09-02");
});

test("the text for a preparer holds the lines, the figures they use, and the caveats", () => {
  const text = estimateText(
    makeEstimate({ earnings: earned(1000), job: { pay: 4000, asOf: "2026-08-31" } }, "2026-09-01"),
  );
  for (const part of [
    "Single · Texas",
    "$923.50 × 15.3% = $141.30",
    "$4,000.00 × 12 = $48,000.00",
    "TAXES ON THE PROJECTED PROFIT",
    "child tax credit",
    "not tax advice",
  ]) {
    expect(text).toContain(part);
  }
});
