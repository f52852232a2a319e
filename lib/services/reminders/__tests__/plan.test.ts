import { makeBooks, monthly } from "@/test-support/payments";

import { planReminders } from "../plan";

const plan = (description, today = "2027-01-06", snoozes = []) => planReminders(makeBooks(description), today, snoozes);
const days = (reminders, count) => reminders.slice(0, count).map(({ at }) => at.slice(0, 10));
const forDate = (reminders, date) => reminders.filter(({ dueOn }) => dueOn === date);
const earnings = monthly(3000);

test("a 2027 profile still hears of January 15, with the date, the year and who is paid", () => {
  const reminders = plan({ year: 2027, profile: { state: "IL" } });
  expect(days(reminders, 3)).toEqual(["2027-01-08", "2027-01-15", "2027-04-08"]);
  expect(reminders[0]).toMatchObject({
    at: "2027-01-08T09:00",
    taxYear: 2026,
    title: "Tax payment due in 7 days",
    body: "Pay your 2026 estimated tax to the IRS and Illinois by Friday, January 15. Open the app to see how much.",
  });
});

test.each([
  ["2027-01-08", "2027-01-08"],
  ["2027-01-10", "2027-01-15"],
  ["2027-01-15", "2027-01-15"],
  ["2025-01-02", "2025-01-08"],
  ["2028-02-01", "2028-04-11"],
])("on %s the next is on %s, and the plan runs past a year", (today, next) => {
  const reminders = plan({}, today);
  expect(days(reminders, 1)).toEqual([next]);
  expect(Date.parse(reminders.at(-1).dueOn) - Date.parse(today)).toBeGreaterThan(366 * 86_400_000);
});

test("a state's own dates get their own reminders", () => {
  const reminders = plan({ profile: { state: "HI" } });
  expect(days(reminders, 4)).toEqual(["2027-01-08", "2027-01-13", "2027-01-15", "2027-01-20"]);
  expect(reminders[1].body).toContain("tax to Hawaii by");
});

test("a covered date is dropped, and returns when more is logged", () => {
  const payments = [["2027-01-05", 6921.44, 4]];
  expect(days(plan({ earnings, payments }), 1)).toEqual(["2027-04-08"]);
  expect(days(plan({ earnings: [...earnings, ["2026-12-30", 50]], payments }), 1)).toEqual(["2027-01-08"]);
});

test("a date stays while its months are still running, or its amount is not known", () => {
  const payments = [["2026-12-20", 50_000, 4]];
  expect(forDate(plan({ earnings, payments }, "2026-12-31"), "2027-01-15")).toHaveLength(2);
  expect(forDate(plan({ payments }), "2027-01-15")).toHaveLength(2);
});

test("a date with nothing due and nothing paid stays, asks for missing entries, and gets no nudge", () => {
  const reminders = plan({ expenses: [["2026-02-01", 10]], reminders: { nudgeAfterMissed: true } });
  expect(forDate(reminders, "2027-01-15").map(({ title }) => title)).toEqual(
    Array(2).fill("Tax date January 15: are your entries up to date?"),
  );
});

test("only those still to be paid are named", () => {
  const [reminder] = plan({ profile: { state: "IL" }, earnings, payments: [["2027-01-05", 6921.44, 4]] });
  expect(reminder.body).toContain("tax to Illinois by");
  expect(forDate(plan({ profile: { state: "CA" } }), "2027-09-15")[0].body).toContain("tax to the IRS by");
});

test("a return's balance shares April's reminder", () => {
  const april = forDate(
    plan({ profile: { state: "UT" }, earnings, payments: [["2027-01-05", 7000, 4]] }),
    "2027-04-15",
  );
  expect(april).toHaveLength(2);
  expect(april[0].body).toContain("2027 estimated tax to the IRS, and 2026 tax return balance to Utah");
});

test("amounts show only when turned on, net of payments and dated", () => {
  const description = { earnings, payments: [["2026-09-01", 6000, 3]] };
  expect(JSON.stringify(plan(description))).not.toContain("$");
  expect(plan({ ...description, reminders: { showAmounts: true } })[0].body).toContain(
    "$921.44 was left to pay as of January 6, 2027.",
  );
});

test("an amount includes what is behind, as the screen that it opens does", () => {
  expect(plan({ earnings, reminders: { showAmounts: true } })[0].body).toContain("$6,921.44 was left");
});

test("the settings choose the time and the nudge, or turn it all off", () => {
  const reminders = forDate(plan({ earnings, reminders: { time: "18:30", nudgeAfterMissed: true } }), "2027-01-15");
  expect(reminders.map(({ at }) => at)).toEqual(["2027-01-08T18:30", "2027-01-15T18:30", "2027-01-18T18:30"]);
  expect(reminders[2].title).toBe("Did you make your January 15 tax payment?");
  expect(plan({ reminders: { enabled: false } })).toEqual([]);
});

test("a snooze is worded for its own day, and never doubles a reminder", () => {
  const snoozes = ["2027-01-09", "2027-01-15"].map((on) => ({ dueOn: "2027-01-15", on }));
  expect(forDate(plan({}, "2027-01-09", snoozes), "2027-01-15").map(({ title }) => title)).toEqual([
    "Tax payment due in 6 days",
    "Tax payment due today",
  ]);
});

test("a date with nothing of its own still asks for what is behind", () => {
  const [reminder] = plan({ earnings: [["2026-02-01", 30_000]] }, "2026-09-02");
  expect(reminder).toMatchObject({ dueOn: "2026-09-15", title: "Tax payment due in 7 days" });
});
