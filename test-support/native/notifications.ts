// Stands in for expo-notifications. It follows that library's Swift and Kotlin sources, awkward parts included.
import { Platform } from "react-native";

export const SchedulableTriggerInputTypes = { DATE: "date", TIME_INTERVAL: "timeInterval" };
export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const DEFAULT_ACTION_IDENTIFIER = "expo.modules.notifications.actions.DEFAULT";

const IOS_LIMIT = 64;
const isAndroid = Platform.OS === "android";

const newPhone = () => ({
  /** "unasked", "allowed" or "refused". */
  permission: "unasked",
  /** What the user will answer at the prompt. */
  answer: "allowed",
  prompts: 0,
  pending: new Map(),
  shown: [],
  channels: new Map(),
  categories: new Map(),
  lastResponse: null,
  listeners: new Set(),
});

/** The phone's side. It outlives a relaunch that resets the modules. */
export const phone = (globalThis.notificationsPhone ??= newPhone());

export function resetPhone() {
  Object.assign(phone, newPhone());
}

/** Shows what has come due. Without permission a notification is dropped unseen. */
export function deliverDue() {
  for (const [identifier, { request, firesAt, hasAlarm }] of phone.pending) {
    if (firesAt > Date.now() || !hasAlarm) continue;
    phone.pending.delete(identifier);
    if (phone.permission === "allowed") phone.shown.push({ date: firesAt, request });
  }
}

/** Android cancels the alarms, and the library goes on listing them. */
export function forceStop() {
  if (isAndroid) for (const held of phone.pending.values()) held.hasAlarm = false;
}

/** The user taps a notification, or one of the buttons that its category has. */
export function tap(notification, actionIdentifier = DEFAULT_ACTION_IDENTIFIER) {
  const buttons = phone.categories.get(notification.request.content.categoryIdentifier) ?? [];
  if (![DEFAULT_ACTION_IDENTIFIER, ...buttons.map(({ identifier }) => identifier)].includes(actionIdentifier)) {
    throw new Error(`The notification has no ${actionIdentifier} button.`);
  }
  const response = { notification, actionIdentifier };
  phone.lastResponse = response;
  for (const listener of phone.listeners) listener(response);
}

export async function getPermissionsAsync() {
  if (phone.permission === "allowed") return { status: "granted", granted: true, canAskAgain: true };
  const isUnasked = phone.permission === "unasked";
  // Android reports "denied" before it has ever asked, and allows a second prompt after one refusal.
  if (isAndroid) return { status: "denied", granted: false, canAskAgain: phone.prompts < 2 };
  return { status: isUnasked ? "undetermined" : "denied", granted: false, canAskAgain: isUnasked };
}

export async function requestPermissionsAsync() {
  if (phone.permission === "unasked" && (!isAndroid || phone.channels.size > 0)) {
    phone.prompts++;
    phone.permission = phone.answer;
  }
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  const firesAt = trigger.type === "date" ? Number(trigger.date) : Date.now() + trigger.seconds * 1000;
  if (!(firesAt > Date.now())) throw new Error("time interval must be greater than 0");
  if (isAndroid && !phone.channels.has(trigger.channelId)) throw new Error("No such channel");
  const request = {
    identifier,
    content: JSON.parse(JSON.stringify(content)),
    trigger: isAndroid
      ? { type: "date", value: firesAt }
      : { type: "timeInterval", seconds: (firesAt - Date.now()) / 1000 },
  };
  phone.pending.set(identifier, { request, firesAt, hasAlarm: true });
  const soonestFirst = [...phone.pending].sort(([, a], [, b]) => a.firesAt - b.firesAt);
  if (!isAndroid) for (const [id] of soonestFirst.slice(IOS_LIMIT)) phone.pending.delete(id);
  return identifier;
}

/** In no promised order. */
export const getAllScheduledNotificationsAsync = async () =>
  [...phone.pending.values()].map(({ request }) => request).reverse();
export const cancelScheduledNotificationAsync = async (identifier) => void phone.pending.delete(identifier);
export const dismissNotificationAsync = async () => {};
export const setNotificationHandler = () => {};

/** The user's own choice of importance outlasts the app's. */
export async function setNotificationChannelAsync(id, channel) {
  if (!phone.channels.has(id)) phone.channels.set(id, { ...channel });
}
export const getNotificationChannelAsync = async (id) => phone.channels.get(id) ?? null;
export const setNotificationCategoryAsync = async (id, actions) => void phone.categories.set(id, actions);

export const getLastNotificationResponse = () => phone.lastResponse;
export const clearLastNotificationResponse = () => void (phone.lastResponse = null);
export function addNotificationResponseReceivedListener(listener) {
  phone.listeners.add(listener);
  return { remove: () => phone.listeners.delete(listener) };
}
