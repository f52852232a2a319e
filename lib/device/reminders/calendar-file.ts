import "react-native-get-random-values";

import { randomUUID } from "expo-crypto";
import { ICalAlarmType, ICalCalendar, ICalEventTransparency } from "ical-generator";

import { NOTICE_DAYS } from "@/lib/services/payments/status";
import type { CalendarEvent } from "@/lib/services/reminders/calendar-events";

// ical-generator calls this for every event, even one that has an id, and Hermes does not have it.
crypto.randomUUID ??= randomUUID as typeof crypto.randomUUID;

const EVENT_MS = 30 * 60 * 1000;
const ALARM_SECONDS_BEFORE = [NOTICE_DAYS * 24 * 60 * 60, 0];

/** An .ics file. Its times are floating, so an alarm rings at the chosen hour in any time zone. */
export function calendarFile(events: readonly CalendarEvent[]): string {
  const calendar = new ICalCalendar({ prodId: { company: "Gig Tax Set Aside", product: "Due dates" } });
  for (const { id, at, title, description } of events) {
    // The library prints a floating time from a date's UTC fields.
    const start = new Date(`${at}Z`);
    calendar.createEvent({
      id,
      start,
      end: new Date(start.getTime() + EVENT_MS),
      floating: true,
      summary: title,
      description,
      transparency: ICalEventTransparency.TRANSPARENT,
      alarms: ALARM_SECONDS_BEFORE.map((trigger) => ({ type: ICalAlarmType.display, trigger })),
    });
  }
  return calendar.toString();
}
