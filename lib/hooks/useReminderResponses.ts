import { router } from "expo-router";
import { useEffect } from "react";

import type { ReminderResponse } from "@/lib/device/reminders/contract";
import { notifier } from "@/lib/device/reminders/notifier";
import { addDays, localDayOf } from "@/lib/services/calendar";
import { toast, toastError } from "@/lib/store/feedback";

import { syncReminders } from "./useReminderSync";

async function respond({ action, dueOn, taxYear }: ReminderResponse): Promise<void> {
  if (action !== "snooze") {
    const pathname = action === "record" ? "/record-payment" : "/payment-due";
    router.push({ pathname, params: { year: taxYear, date: dueOn } });
    return;
  }
  await notifier.snooze({ dueOn, on: addDays(localDayOf(new Date()), 1) });
  await syncReminders();
  toast("You will be reminded again tomorrow.");
}

/** Acts on a tapped reminder, and on the one that launched the app. */
export function useReminderResponses(): void {
  useEffect(() => notifier.onResponse((response) => void respond(response).catch(toastError)), []);
}
