import type { ReactNode } from "react";

import { MenuRow } from "@/components/ui/MenuRow";
import { useReminderActions } from "@/lib/hooks/useReminders";
import { useReminderStatus } from "@/lib/store/reminders";

export function CalendarRow(): ReactNode {
  const isOnlyWay = useReminderStatus().permission === "unsupported";
  return (
    <MenuRow
      icon="calendar-outline"
      title="Add to calendar"
      hint={`${isOnlyWay ? "A browser cannot send reminders, so your calendar does. " : ""}Each date gets an alarm a week before and on the day.`}
      onPress={useReminderActions().addToCalendar}
    />
  );
}
