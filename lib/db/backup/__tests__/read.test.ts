import { readFileSync } from "node:fs";

import { BUILT_IN_CATEGORIES } from "@/lib/services/records/defaults";

import { readBackup } from "../read";

const TEXT = readFileSync(`${__dirname}/../../__tests__/fixtures/backup-v1.json`, "utf8");
const read = (content) => readBackup(Buffer.from(content), "0.9.0");

function edited(edit) {
  const file = JSON.parse(TEXT);
  edit(file);
  return JSON.stringify(file);
}

test.each([
  [(f) => (f.format = "other"), "not a Gig Tax Set Aside backup"],
  [(f) => Object.assign(f, { version: 2, profiles: 0 }), "newer format (version 2)"],
  [(f) => (f.appVersion = "0.10.0"), "newer app (0.10.0; this is 0.9.0)"],
  [(f) => delete f.trips, 'In this backup, "trips" is missing.'],
  [(f) => (f.activeTaxYear = 2024), "must be a year from 2025"],
  [(f) => (f.profiles = []), "at least one profile"],
  [(f) => (f.earnings[0] = null), "earning 1 is null"],
  [(f) => (f.earnings[1].date = "2026-02-30"), 'In earning 2 (id "2"), "date" is "2026-02-30", but it must be a real'],
  [(f) => (f.earnings[1].amount = "12,50"), '"amount" is "12,50", but it must be a number'],
  [(f) => (f.earnings[1].amount = " "), '"amount" is " ", but it must be a number'],
  [(f) => (f.profiles[0].filingStatus = "married"), '"married", but it must be one of "S"'],
  [(f) => delete f.earnings[1].tips, '"tips" is missing'],
  [(f) => delete f.profiles[0].state, '"state" is missing'],
  [(f) => (f.earnings[1].tips = 1.005), "at most two decimals"],
  [(f) => (f.expenses[0].amount = -1), "from 0 to 1,000,000"],
  [(f) => (f.earnings[1].hours = 24.5), "from 0 to 24"],
  [(f) => (f.trips[0].miles = 2001), "from 0 to 2,000"],
  [(f) => (f.expenses[0].note = "a\n".repeat(300)), "at most 500 characters"],
  [(f) => (f.profiles[0].locality = "Gotham"), '"Gotham", but it must be a locality in New York'],
  [(f) => (f.profiles[0].state = "TX"), "must be null for Texas"],
  [(f) => Object.assign(f.profiles[0], { state: "MD", locality: null }), "a locality in Maryland"],
  [(f) => (f.earnings[1].id = "1"), 'In earning 2 (id "1"), "id" is "1", but it must be unique'],
  [(f) => f.payments.push(f.payments[0]), "this id is repeated"],
  [(f) => f.profiles.push({ ...f.profiles[0], id: "b" }), "no other profile"],
  [(f) => f.w2Jobs.push({ ...f.w2Jobs[0], id: "b", asOf: "2026-01-02" }), "no other W-2 job"],
  [(f) => (f.trips[0].platformId = "constructor"), "the id of a platform in this backup"],
  [(f) => (f.expenses[0].categoryId = "gone"), "the id of a category in this backup"],
  [(f) => (f.settings = { reminders: { time: "25:00" } }), '"settings.reminders.time" is "25:00"'],
])("refusal %# names the cause on one line", (edit, message) => {
  expect(() => read(edited(edit))).toThrow(message);
  expect(() => read(edited(edit))).toThrow(/^.{1,200}$/);
});

test.each([
  ["empty", ""],
  ["not a Gig Tax Set Aside backup", "Date,Type\r\n"],
  ["not a Gig Tax Set Aside backup", "null"],
  ["not valid JSON", TEXT.replace('"version": 1,', '"version": 1,,')],
  ["not UTF-8", Buffer.from(TEXT, "latin1")],
  ["up to 50 MB", " ".repeat(50 * 1024 * 1024 + 1)],
])("a file is refused as: %s", (message, content) => {
  expect(() => read(content)).toThrow(message);
});

test("a file that stops at any byte is called cut off", () => {
  const bytes = Buffer.from(TEXT.trim());
  for (let end = 1; end < bytes.length; end++) expect(() => read(bytes.subarray(0, end))).toThrow("cut off");
});

test("a byte-order mark, Windows line ends and a locality's letter case change nothing", () => {
  expect(read(`\uFEFF${TEXT.replaceAll("\n", "\r\n").replace("Yonkers", " yonkers")}`)).toEqual(read(TEXT));
});

test("values typed by hand read as the clean ones do", () => {
  const typed = edited((f) => {
    Object.assign(f.profiles[0], { state: " ny", filingStatus: "hoh ", taxYear: "2026" });
    Object.assign(f.earnings[0], { amount: " $1,234.50", date: "2026-03-02 " });
    Object.assign(f.payments[0], { jurisdiction: "Federal", quarter: "2" });
  });
  const clean = edited((f) => {
    Object.assign(f.profiles[0], { filingStatus: "HOH" });
    Object.assign(f.earnings[0], { amount: 1234.5, date: "2026-03-02" });
    Object.assign(f.payments[0], { jurisdiction: "federal", quarter: 2 });
  });
  expect(read(typed)).toEqual(read(clean));
});

test("a monthly total escapes the limit of one trip", () => {
  const text = edited((f) => Object.assign(f.trips[0], { miles: 3100, isMonthlyTotal: true }));
  expect(read(text).records.entries.at(-1)).toMatchObject({ miles: 3100, isMonthlyTotal: true });
});

test("built-in categories are added, and a lock or subscription in the file is ignored", () => {
  const backup = read(edited((f) => Object.assign(f.profiles[0], { biometricLock: false, entitlement: {} })));
  expect(backup).toEqual(read(TEXT));
  expect(backup.records.setup.categories).toEqual([expect.objectContaining({ id: "bags" }), ...BUILT_IN_CATEGORIES]);
});

test("an instant may have a space for its T, and an offset with no colon", () => {
  const text = edited((f) => (f.exportedAt = "2027-01-06 13:00:00-0500"));
  expect(read(text).exportedAt).toBe("2027-01-06T13:00:00-05:00");
});
