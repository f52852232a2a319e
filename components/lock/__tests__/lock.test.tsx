import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { BackHandler, Platform } from "react-native";

import { openDatabase } from "@/lib/db/open";
import { launchApp, press, renderApp, setAppState, typeInto } from "@/test-support/app";
import { authenticateAsync, biometrics } from "@/test-support/native/local-authentication";
import { makeRecords } from "@/test-support/records";

const records = makeRecords({ year: 2027, earnings: [["2027-01-04", 1000]] });
const PASSED = { success: true };
const CANCELED = { success: false, error: "user_cancel" };

const lockScreen = () => screen.queryByRole("button", { name: "Unlock" });
const anyMoney = () => screen.queryAllByText(/\$\d/);
const isLockStored = async () => (await openDatabase()).snapshot().device.biometricLock;

/** Face ID makes the app inactive, and Android's passcode screen puts it in the background. */
async function answerPrompt(result) {
  await waitFor(() => expect(biometrics.answer).not.toBeNull());
  await setAppState(Platform.OS === "ios" ? "inactive" : "background");
  await act(async () => biometrics.answer(result));
  await setAppState("active");
}

async function leaveAndReturn() {
  await setAppState("background");
  await setAppState("active");
}

const renderLocked = (url) => renderApp({ records, device: { biometricLock: true }, url });

async function renderUnlocked(url) {
  await renderLocked(url);
  await answerPrompt(PASSED);
}

beforeEach(() => biometrics.reset());

test("check 11: with the lock on, backgrounding and reopening shows the Lock screen", async () => {
  await renderApp({ records, url: "/settings" });
  await screen.findByRole("switch", { name: /App lock/, disabled: false });
  await press(/App lock/, "switch");
  await answerPrompt(PASSED);
  await screen.findByRole("switch", { name: /App lock/, checked: true });
  expect(lockScreen()).toBeNull();

  await leaveAndReturn();
  expect(lockScreen()).toBeVisible();
  expect(screen.queryByRole("switch", { name: /App lock/ })).toBeNull();

  await answerPrompt(PASSED);
  expect(screen.getByRole("switch", { name: /App lock/ })).toBeVisible();
  expect(biometrics.prompts).toBe(2);
  expect(authenticateAsync).toHaveBeenLastCalledWith(expect.objectContaining({ disableDeviceFallback: false }));
});

test("it is locked at launch, and a link opens behind the lock", async () => {
  await renderLocked("/estimate");
  expect(anyMoney()).toEqual([]);
  await act(async () => router.push("/simulator"));
  expect(screen.getAllByRole("button")).toEqual([lockScreen()]);

  await answerPrompt(PASSED);
  expect(screen.getByRole("heading", { name: "Simulator" })).toBeVisible();
});

test("a canceled prompt does not come back until Unlock is pressed", async () => {
  await renderLocked();
  await answerPrompt(CANCELED);
  expect(biometrics.prompts).toBe(1);
  expect(anyMoney()).toEqual([]);

  await press("Unlock");
  await press("Unlock");
  await answerPrompt(PASSED);
  expect(biometrics.prompts).toBe(2);
  expect(screen.getByTestId("set-aside")).toHaveTextContent("$141.30");
});

test("the app switcher shows nothing, and a glance at it does not lock", async () => {
  await renderUnlocked();
  await setAppState("inactive");
  expect(anyMoney()).toEqual([]);
  await setAppState("active");
  expect(anyMoney()).not.toEqual([]);
  expect(biometrics.prompts).toBe(1);
});

test("a half-filled form survives the lock and Android's back button", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  await renderUnlocked("/log");
  await typeInto("Pay, without tips", "87.50");
  await leaveAndReturn();
  const [, newestHandler] = listen.mock.lastCall;
  expect(newestHandler()).toBe(true);

  await answerPrompt(PASSED);
  expect(screen.getByLabelText("Pay, without tips")).toHaveDisplayValue("87.50");
});

test("removing the phone's passcode turns the lock off instead of locking the owner out", async () => {
  await renderUnlocked();
  Object.assign(biometrics, { hasPasscode: false, isEnrolled: false });
  await leaveAndReturn();
  expect(await screen.findByText(/no longer has a passcode/)).toBeVisible();
  await waitFor(async () => expect(await isLockStored()).toBe(false));
});

test("a sensor that fails does not open the lock while the phone has a passcode", async () => {
  await renderLocked();
  await answerPrompt({ success: false, error: "not_enrolled" });
  authenticateAsync.mockRejectedValueOnce(new Error("Canceled authentication due to an internal error"));
  await press("Unlock");
  expect(lockScreen()).toBeVisible();

  screen.unmount();
  await launchApp();
  expect(lockScreen()).toBeVisible();
});

test("the lock stays off when its first prompt is canceled", async () => {
  await renderApp({ records, url: "/settings" });
  await screen.findByRole("switch", { name: /App lock/, disabled: false });
  await press(/App lock/, "switch");
  await answerPrompt(CANCELED);
  await leaveAndReturn();
  expect(lockScreen()).toBeNull();
  expect(await isLockStored()).toBe(false);
});

test.each([
  [{ hasHardware: false }, /has no face or fingerprint unlock/],
  [{ isEnrolled: false }, /Set up face or fingerprint unlock/],
])("with %o the switch is disabled and says why, until that changes", async (phone, reason) => {
  Object.assign(biometrics, phone);
  await renderApp({ records, url: "/settings" });
  expect(await screen.findByText(reason)).toBeVisible();
  expect(screen.getByRole("switch", { name: /App lock/ })).toBeDisabled();

  biometrics.reset();
  await leaveAndReturn();
  expect(await screen.findByRole("switch", { name: /App lock/, disabled: false })).toBeVisible();
});
