import { useEffect } from "react";
import { AppState } from "react-native";

import { notifier } from "@/lib/device/reminders/notifier";
import { localDayOf } from "@/lib/services/calendar";
import { planReminders } from "@/lib/services/reminders/plan";
import { useCurrent } from "@/lib/store/current";
import { useReminderStatus } from "@/lib/store/reminders";

/** Planning waits this long after a change, so that it never holds up the screen that shows the change. */
const SETTLE_MS = 400;

/** While the data cannot be read, the reminders that are already set stay as they are. */
export async function syncReminders(): Promise<void> {
  const { snapshot } = useCurrent.getState();
  if (!snapshot) return;
  try {
    const schedule = await notifier.sync((snoozes) => planReminders(snapshot, localDayOf(new Date()), snoozes));
    useReminderStatus.setState({ ...schedule, problem: null });
  } catch (error) {
    useReminderStatus.setState({ problem: (error as Error).message });
  }
}

/** Keeps the phone's schedule true on launch, on leaving and returning, at midnight and after any change to the data. */
export function useReminderSync(): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const syncSoon = (): void => {
      clearTimeout(timer);
      timer = setTimeout(syncReminders, SETTLE_MS);
    };
    syncSoon();
    const unsubscribe = useCurrent.subscribe(syncSoon);
    const subscription = AppState.addEventListener("change", () => void syncReminders());
    return () => {
      clearTimeout(timer);
      unsubscribe();
      subscription.remove();
    };
  }, []);
}
