import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { launchApp, press, renderApp, setAppState, setToday } from "@/test-support/app";
import { biometrics } from "@/test-support/native/local-authentication";
import { deliverDue, phone, resetPhone, tap } from "@/test-support/native/notifications";
import { monthly } from "@/test-support/payments";
import { makeRecords } from "@/test-support/records";

const records = makeRecords({ earnings: monthly(3000) });
const pendingFor = (date) => [...phone.pending.keys()].filter((id) => id.endsWith(date)).sort();
const expectJanuary = (count) => waitFor(() => expect(pendingFor("2027-01-15")).toHaveLength(count));

/** Runs the app until January 8's reminder has shown, then closes it. */
async function firstReminder(options) {
  phone.permission = "allowed";
  const app = await renderApp({ records, ...options });
  await expectJanuary(2);
  app.unmount();
  setToday("2027-01-08");
  deliverDue();
  return phone.shown[0];
}

beforeEach(async () => {
  resetPhone();
  await AsyncStorage.clear();
});

test("a refusal shows the Settings link, and reminders start by themselves once allowed", async () => {
  phone.answer = "refused";
  await renderApp({ records, url: "/payments" });
  await screen.findByText("Get a reminder before each date");
  expect(phone.prompts).toBe(0);
  await press("Turn on reminders");

  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await press("Open Settings");
  expect(openSettings).toHaveBeenCalled();

  await setAppState("background");
  phone.permission = "allowed";
  await setAppState("active");
  await expectJanuary(2);
  await waitFor(() => expect(screen.queryByText("Reminders are blocked")).toBeNull());
});

test("a tap opens that payment from a cold start", async () => {
  tap(await firstReminder());
  await launchApp({ today: "2027-01-08" });
  expect(await screen.findByRole("heading", { name: "January 15 payment" })).toBeOnTheScreen();
});

test("a tap waits behind the lock, and shows that payment once it is opened", async () => {
  tap(await firstReminder({ device: { biometricLock: true } }));
  biometrics.reset();
  await launchApp({ today: "2027-01-08" });
  await waitFor(() => expect(biometrics.answer).not.toBeNull());
  expect(screen.queryAllByText(/\$\d/)).toEqual([]);

  await act(async () => biometrics.answer({ success: true }));
  expect(await screen.findByRole("heading", { name: "January 15 payment" })).toBeOnTheScreen();
});

test("the record button opens a filled form, and saving it drops the date's reminders", async () => {
  tap(await firstReminder(), "record");
  await launchApp({ today: "2027-01-08" });
  expect(await screen.findByLabelText("Amount")).toHaveDisplayValue("6921.44");
  await press("Save");
  await expectJanuary(0);
});

test("remind me tomorrow adds one for the next day", async () => {
  const reminder = await firstReminder();
  await launchApp({ today: "2027-01-08" });
  await act(async () => tap(reminder, "snooze"));
  await screen.findByText("You will be reminded again tomorrow.");
  expect(pendingFor("2027-01-15")).toEqual(["2027-01-09/2027-01-15", "2027-01-15/2027-01-15"]);
});

test("Settings lists what the phone holds, sends a test, and turns it all off", async () => {
  phone.permission = "allowed";
  await renderApp({ records, url: "/settings" });
  await press(/^Scheduled on this phone, 18, Next on January 8, 2027/);
  expect(screen.getByText("January 15, 2027, 9:00 AM")).toBeOnTheScreen();

  await press(/^Nudge after a missed date/, "switch");
  await expectJanuary(3);
  await press("Send a test reminder");
  await press(/^Due date reminders/, "switch");
  await waitFor(() => expect([...phone.pending.keys()]).toEqual(["test"]));
});
