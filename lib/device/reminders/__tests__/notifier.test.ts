import AsyncStorage from "@react-native-async-storage/async-storage";
import { format } from "date-fns/format";
import { Platform } from "react-native";

import { addDays, localDayOf } from "@/lib/services/calendar";
import { planReminders } from "@/lib/services/reminders/plan";
import { AndroidImportance, deliverDue, forceStop, phone, resetPhone, tap } from "@/test-support/native/notifications";
import { makeBooks, monthly } from "@/test-support/payments";
import { setTimeZone } from "@/test-support/time-zone";

let notifier;
let description;

/** A new process: only the phone and its storage remember anything. */
function launch() {
  jest.isolateModules(() => {
    jest.doMock("@react-native-async-storage/async-storage", () => AsyncStorage);
    jest.doMock("react-native", () => ({ Platform }));
    ({ notifier } = jest.requireActual("../notifier"));
  });
}

const sync = () => notifier.sync((snoozes) => planReminders(makeBooks(description), localDayOf(new Date()), snoozes));

/** Moves the clock to a local time, and returns the local times of what the phone showed on the way. */
function waitUntil(localTime) {
  const before = phone.shown.length;
  jest.setSystemTime(new Date(localTime));
  deliverDue();
  return phone.shown.slice(before).map(({ date }) => format(date, "yyyy-MM-dd HH:mm"));
}

async function allow() {
  await notifier.askPermission();
  return sync();
}

beforeEach(async () => {
  setTimeZone("America/New_York");
  jest.useFakeTimers({ now: new Date("2027-01-06T12:00") });
  resetPhone();
  await AsyncStorage.clear();
  description = { year: 2027 };
  launch();
});

afterEach(() => jest.useRealTimers());

test("a whole year, day by day: each reminder shows once, at 9:00 local time, and none for a paid date", async () => {
  const earnings = monthly(4000, 1, 12, 2027);
  description = { year: 2027, profile: { state: "VA" }, earnings: [], payments: [] };
  const pay = (day, amount, government) => description.payments.push([day, amount, 1, government]);
  const happenings = {
    "2027-01-06": async () => {
      phone.answer = "refused";
      expect(await allow()).toEqual({ permission: "denied", scheduled: [] });
    },
    "2027-01-11": () => (phone.permission = "allowed"),
    // Paid between its two reminders. Virginia's own May date is left unpaid.
    "2027-04-10": (day) => pay(day, 2600, "federal"),
    // Paid in full before either reminder.
    "2027-06-03": (day) => [pay(day, 2600, "federal"), pay(day, 1000, "state")],
    "2027-07-04": () => setTimeZone("America/Los_Angeles"),
    // Only the IRS is paid, so the state's reminders stay.
    "2027-09-02": (day) => pay(day, 3000, "federal"),
    "2027-10-20": () => setTimeZone("Pacific/Honolulu"),
    "2027-12-01": () => setTimeZone("America/Chicago"),
  };

  const shown = [];
  for (let day = "2027-01-06", count = 0; day <= "2028-01-31"; day = addDays(day, 1), count++) {
    shown.push(...waitUntil(`${day}T12:00`));
    description.earnings = earnings.filter(([date]) => date <= day);
    await happenings[day]?.(day);
    if (count % 30 === 29) launch();
    await sync();
  }

  const days = ["01-15", "04-08", "04-26", "05-03", "09-08", "09-15"].map((day) => `2027-${day}`);
  expect(shown).toEqual([...days, "2028-01-11", "2028-01-18"].map((day) => `${day} 09:00`));
  expect(phone.shown[4].request.content.body).toContain("2027 estimated tax to Virginia by");
});

test("a year without opening the app loses none, through both clock changes", async () => {
  await allow();
  const days = ["01-08", "01-15", "04-08", "04-15", "06-08", "06-15", "09-08", "09-15"].map((day) => `2027-${day}`);
  expect(waitUntil("2028-01-20T12:00").sort()).toEqual(
    [...days, "2028-01-11", "2028-01-18"].map((day) => `${day} 09:00`),
  );
});

test("nothing is asked or scheduled at launch", async () => {
  expect(await sync()).toEqual({ permission: "unasked", scheduled: [] });
  expect(phone.prompts).toBe(0);
});

test("flying west after a reminder does not show it again", async () => {
  await allow();
  expect(waitUntil("2027-01-08T10:00")).toHaveLength(1);
  setTimeZone("America/Los_Angeles");
  await sync();
  expect(waitUntil("2027-01-14T12:00")).toEqual([]);
});

test("flying east past a reminder's hour still shows it that day", async () => {
  setTimeZone("America/Los_Angeles");
  await allow();
  waitUntil("2027-01-08T07:00");
  setTimeZone("America/New_York");
  await sync();
  expect(waitUntil("2027-01-14T12:00")).toEqual(["2027-01-08 10:00"]);
});

test("opening the app does not cancel an alarm that the phone is running late", async () => {
  await allow();
  jest.setSystemTime(new Date("2027-01-08T09:04"));
  await sync();
  expect(waitUntil("2027-01-08T09:10")).toHaveLength(1);
});

test("a launch after a force-stop sets the alarms again", async () => {
  await allow();
  forceStop();
  launch();
  await sync();
  expect(waitUntil("2027-01-16T12:00")).toHaveLength(2);
});

test("the busiest schedule fits on iOS, with a test reminder beside it", async () => {
  description = { profile: { state: "HI" }, reminders: { nudgeAfterMissed: true } };
  const { scheduled } = await allow();
  await notifier.sendTest();
  expect((await sync()).scheduled).toEqual(scheduled);
  expect(scheduled.at(-1).at > "2028-01-06").toBe(true);
  expect(waitUntil("2027-01-06T12:01")).toHaveLength(1);
});

test("overlapping changes end on the newest, and turning reminders off clears the phone", async () => {
  await allow();
  const plans = [{ time: "07:00" }, { enabled: false }].map((reminders) =>
    planReminders(makeBooks({ reminders }), "2027-01-06"),
  );
  await Promise.all(plans.map((plan) => notifier.sync(() => plan)));
  expect(phone.pending.size).toBe(0);
});

test("a snooze survives a relaunch, and goes once the date is paid", async () => {
  description = { earnings: monthly(3000) };
  await allow();
  waitUntil("2027-01-08T09:30");
  await notifier.snooze({ dueOn: "2027-01-15", on: "2027-01-09" });
  launch();
  await sync();
  expect(waitUntil("2027-01-09T09:30")).toEqual(["2027-01-09 09:00"]);

  await notifier.snooze({ dueOn: "2027-01-15", on: "2027-01-10" });
  await sync();
  description.payments = [["2027-01-09", 7000, 4]];
  await sync();
  expect(waitUntil("2027-02-01T12:00")).toEqual([]);
});

test("the tap that launched the app is reported once, and the due day offers no snooze", async () => {
  await allow();
  waitUntil("2027-01-15T12:00");
  const [ahead, due] = phone.shown;
  const listener = jest.fn();
  tap(ahead, "record");
  notifier.onResponse(listener);
  tap(ahead, "record");
  notifier.onResponse(listener);
  expect(listener.mock.calls).toEqual([[{ action: "record", dueOn: "2027-01-15", taxYear: 2026 }]]);
  expect(() => tap(due, "snooze")).toThrow("no snooze button");
});

test("a channel that the user has blocked counts as denied, where there are channels", async () => {
  await allow();
  for (const channel of phone.channels.values()) channel.importance = AndroidImportance.NONE;
  expect((await sync()).permission).toBe(Platform.OS === "android" ? "denied" : "granted");
});
