import { Linking } from "react-native";

import { calendarFile } from "@/lib/device/reminders/calendar-file";
import { notifier } from "@/lib/device/reminders/notifier";
import { shareFile } from "@/lib/device/share";
import type { ReminderSettings } from "@/lib/services/records/setup";
import { calendarEvents } from "@/lib/services/reminders/calendar-events";
import { toast, toastError } from "@/lib/store/feedback";

import { useSnapshot, useToday } from "./useCurrent";
import { useCommit } from "./useDatabase";
import { syncReminders } from "./useReminderSync";

/** Each action shows its own failure. */
export interface ReminderActions {
  change(changes: Partial<ReminderSettings>): Promise<unknown>;
  askPermission(): Promise<void>;
  openPhoneSettings(): Promise<void>;
  sendTest(): Promise<void>;
  addToCalendar(): Promise<void>;
}

export function useReminderActions(): ReminderActions {
  const books = useSnapshot();
  const today = useToday();
  const commit = useCommit();
  const shareCalendar = async (): Promise<void> => {
    const text = calendarFile(calendarEvents(books, today));
    await shareFile({ name: "tax-due-dates.ics", mimeType: "text/calendar", text });
  };
  return {
    change: (changes) =>
      commit({ setup: (setup) => ({ ...setup, reminders: { ...setup.reminders, ...changes } }) }).catch(toastError),
    askPermission: () => notifier.askPermission().then(syncReminders, toastError),
    openPhoneSettings: () => Linking.openSettings().catch(toastError),
    sendTest: () => notifier.sendTest().then(() => toast("A test reminder will arrive in a few seconds."), toastError),
    addToCalendar: () => shareCalendar().catch(toastError),
  };
}
