// Runs the real app, through the real router, on real SQLite.
import { act, configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { AppState } from "react-native";

import { closeDatabase } from "@/lib/db/open";
import { clearSharedFiles } from "@/lib/device/share";
import { queryClient } from "@/lib/hooks/query-client";
import { useCurrent } from "@/lib/store/current";
import { useFeedback } from "@/lib/store/feedback";
import { useLock } from "@/lib/store/lock";

import { freshDatabase } from "./storage";

configure({ asyncUtilTimeout: 20_000 });

// On Android a shared file waits on a timer, which would keep Jest running.
afterAll(clearSharedFiles);

const appStateListeners = new Set();

function listenToAppState(type, listener) {
  const subscription = { type, listener, remove: () => appStateListeners.delete(subscription) };
  appStateListeners.add(subscription);
  return subscription;
}

/** Tells the app that it is now "active", "inactive" or "background". */
export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => {
    for (const subscription of [...appStateListeners]) if (subscription.type === "change") subscription.listener(state);
  });
}

/** Stops the clock at noon on `day`. Timers stay real, since encryption finishes in real time. */
export function setToday(day) {
  const timers = ["setTimeout", "clearTimeout", "setInterval", "clearInterval", "setImmediate", "clearImmediate"];
  const others = ["nextTick", "queueMicrotask", "performance", "requestAnimationFrame", "cancelAnimationFrame"];
  jest.useFakeTimers({ now: new Date(`${day}T12:00:00`), doNotFake: [...timers, ...others] });
}

/** Starts the app on whatever is stored, as after it was closed. Resolves once it shows a screen. */
export async function launchApp({ url = "/", today = "2027-01-06" } = {}) {
  await closeDatabase();
  queryClient.clear();
  for (const store of [useCurrent, useFeedback, useLock]) store.setState(store.getInitialState());
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation(listenToAppState);
  setToday(today);
  // Storage answers in its own time, between a test's steps, so React must not expect every update inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  // The same as `renderRouter`, without its switch to fake timers, which drops updates that wait on real work.
  process.env.EXPO_ROUTER_IMPORT_MODE = "sync";
  const app = render(<ExpoRoot context={getMockContext("./app")} location={url} />);
  await waitFor(() => expect(screen.queryAllByRole("heading")).not.toHaveLength(0));
  return app;
}

/**
 * Starts the app on a new install. `records` come from `makeRecords`; without them it opens on Onboarding.
 * `device` is merged into the device state, for the lock or a subscription.
 */
export async function renderApp({ records, device, ...options } = {}) {
  const database = await freshDatabase(records);
  if (device) await database.commit({ device: (current) => ({ ...current, ...device }) });
  return launchApp(options);
}

/** Waits for a control, then presses it. */
export async function press(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  // A handler that waits for a dialog or a prompt must not hold up the test that will answer it.
  await act(async () => void fireEvent.press(control));
}

export async function typeInto(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
