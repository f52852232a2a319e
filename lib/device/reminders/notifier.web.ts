import type { Notifier } from "./contract";

const nothing = async (): Promise<void> => {};

/** A closed browser tab cannot show a notification without a push server, so the web build offers a calendar file. */
export const notifier: Notifier = {
  sync: async () => ({ permission: "unsupported", scheduled: [] }),
  askPermission: nothing,
  snooze: nothing,
  sendTest: nothing,
  onResponse: () => nothing,
};
