// Local notifications only. The library contacts a push server only after a push token is requested, and none ever is.
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { localDayOf } from "@/lib/services/calendar";
import { createQueue } from "@/lib/services/queue";

import type { Notifier, Permission, ReminderResponse, Scheduled } from "./contract";
import { recall, remember } from "./memory";
import { timed } from "./timing";

const CHANNEL = "due-dates";
const TEST_ID = "test";
const TEST_DELAY_SECONDS = 5;

// Both open the app, since an action that does not is lost while the app is closed.
const RECORD = { identifier: "record", buttonTitle: "Record payment", options: { opensAppToForeground: true } };
const SNOOZE = { identifier: "snooze", buttonTitle: "Remind me tomorrow", options: { opensAppToForeground: true } };

/** On the due date itself, tomorrow would be late. */
const CATEGORIES = { payment: [RECORD, SNOOZE], paymentToday: [RECORD] };

const categoryOf = ({ at, dueOn }: Scheduled): keyof typeof CATEGORIES =>
  at.startsWith(dueOn) ? "paymentToday" : "payment";

/** Android drops an app's alarms when it is force-stopped but still lists them, so each launch sets them all again. */
let hasSynced = false;

async function prepare(): Promise<void> {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // Android shows its permission prompt only once a channel exists.
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: "Tax due dates",
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  for (const [id, actions] of Object.entries(CATEGORIES)) await Notifications.setNotificationCategoryAsync(id, actions);
}

async function isChannelBlocked(): Promise<boolean> {
  const channel = Platform.OS === "android" ? await Notifications.getNotificationChannelAsync(CHANNEL) : null;
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/** `status`, not `granted`: on Android the second stays true when the app's notifications are switched off. */
async function readPermission(hasAsked: boolean): Promise<Permission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === "granted") return (await isChannelBlocked()) ? "denied" : "granted";
  return status === "undetermined" || (canAskAgain && !hasAsked) ? "unasked" : "denied";
}

/** iOS gives a date trigger back as an interval with no start, so the whole reminder travels in `data`. */
function reminderIn({ content }: Notifications.NotificationRequest): Scheduled | undefined {
  const text = content.data?.reminder;
  return typeof text === "string" ? JSON.parse(text) : undefined;
}

async function readSchedule(): Promise<Scheduled[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.flatMap((request) => reminderIn(request) ?? []).sort((a, b) => a.firesAt - b.firesAt);
}

/** A request with the same identifier is replaced. */
function schedule(reminder: Scheduled): Promise<string> {
  const { id, title, body, firesAt } = reminder;
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      categoryIdentifier: categoryOf(reminder),
      data: { reminder: JSON.stringify(reminder) },
    },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: firesAt, channelId: CHANNEL },
  });
}

const sync: Notifier["sync"] = async (plan) => {
  await prepare();
  const memory = await recall();
  const permission = await readPermission(memory.hasAsked);
  const pending = await readSchedule();
  const now = new Date();
  const snoozes = memory.snoozes.filter(({ on }) => on >= localDayOf(now));
  const wanted = permission === "granted" ? timed(plan(snoozes), memory.instants, now.getTime()) : [];

  for (const { id } of pending) {
    if (!wanted.some((reminder) => reminder.id === id)) await Notifications.cancelScheduledNotificationAsync(id);
  }
  const held = new Set(hasSynced ? pending.map((reminder) => JSON.stringify(reminder)) : []);
  for (const reminder of wanted) {
    if (reminder.firesAt > Date.now() + 1000 && !held.has(JSON.stringify(reminder))) await schedule(reminder);
  }
  await remember({ snoozes, instants: Object.fromEntries(wanted.map(({ id, firesAt }) => [id, firesAt])) });
  hasSynced = true;
  return { permission, scheduled: await readSchedule() };
};

function onResponse(listener: (response: ReminderResponse) => void): () => void {
  let last: string | undefined;
  const handle = (response: Notifications.NotificationResponse | null): void => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const { actionIdentifier, notification } = response;
    const reminder = reminderIn(notification.request);
    // The response that launched the app can arrive both ways.
    const key = `${notification.request.identifier} ${notification.date}`;
    if (!reminder || key === last) return;
    last = key;
    // Android leaves a notification on screen after one of its buttons is pressed.
    void Notifications.dismissNotificationAsync(notification.request.identifier);
    const action = actionIdentifier === "record" || actionIdentifier === "snooze" ? actionIdentifier : "open";
    listener({ action, dueOn: reminder.dueOn, taxYear: reminder.taxYear });
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  handle(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

/** One at a time, so that an older plan can never finish after a newer one. */
const inTurn = createQueue();

export const notifier: Notifier = {
  sync: (plan) => inTurn(() => sync(plan)),
  askPermission: () =>
    inTurn(async () => {
      await prepare();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      await remember({ hasAsked: true });
    }),
  snooze: (snooze) => inTurn(async () => remember({ snoozes: [...(await recall()).snoozes, snooze] })),
  async sendTest() {
    await Notifications.scheduleNotificationAsync({
      identifier: TEST_ID,
      content: { title: "Test reminder", body: "Reminders are working. Real ones look like this.", sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: TEST_DELAY_SECONDS,
        channelId: CHANNEL,
      },
    });
  },
  onResponse,
};
