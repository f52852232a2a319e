import ICAL from "ical.js";

import { calendarEvents } from "@/lib/services/reminders/calendar-events";
import { makeBooks, monthly } from "@/test-support/payments";
import { setTimeZone } from "@/test-support/time-zone";

import { calendarFile } from "../calendar-file";

const books = makeBooks({ profile: { state: "PA", locality: "Philadelphia" }, earnings: monthly(3000) });
const eventsIn = (text) => new ICAL.Component(ICAL.parse(text)).getAllSubcomponents("vevent");
const fileOn = (today) => calendarFile(calendarEvents(books, today));
const valueOf = (component, name) => `${component.getFirstPropertyValue(name)}`;

test.each(["Pacific/Honolulu", "Asia/Tokyo"])("in %s, each date is at 9:00 with both alarms", (zone) => {
  setTimeZone(zone);
  const [january] = eventsIn(fileOn("2027-01-06"));
  expect(valueOf(january, "dtstart")).toBe("2027-01-15T09:00:00");
  expect(valueOf(january, "summary")).toBe("Pay 2026 estimated tax to the IRS, Pennsylvania and Philadelphia");
  const alarms = january
    .getAllSubcomponents("valarm")
    .map((alarm) => alarm.getFirstPropertyValue("trigger").toSeconds());
  expect(alarms.map((seconds) => seconds + 0)).toEqual([-7 * 86_400, 0]);
});

test("a later file gives the same dates the same ids, and no amounts", () => {
  const ids = (today) => eventsIn(fileOn(today)).map((event) => valueOf(event, "uid"));
  expect(ids("2027-02-01")).toEqual(ids("2027-01-06").slice(1));
  expect(fileOn("2027-01-06")).not.toContain("$");
});

test("text stays text", () => {
  const title = "A, b; c\nEND:VEVENT";
  const events = eventsIn(calendarFile([{ id: "a", at: "2027-01-15T09:00", title, description: "" }]));
  expect(events.map((event) => valueOf(event, "summary"))).toEqual([title]);
});

test("it needs none of what Hermes lacks", () => {
  jest.doMock("expo-crypto", () => ({ randomUUID: () => "native" }));
  const { crypto, Intl, Buffer } = globalThis;
  const replace = (values) => {
    for (const [name, value] of Object.entries(values)) {
      Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
    }
  };
  const events = calendarEvents(books, "2027-01-06");
  let text;
  jest.isolateModules(() => {
    replace({ crypto: { getRandomValues() {} } });
    try {
      const fresh = jest.requireActual("../calendar-file");
      replace({ Intl: undefined, Buffer: undefined });
      text = fresh.calendarFile(events);
    } finally {
      replace({ crypto, Intl, Buffer });
    }
  });
  expect(eventsIn(text)).toHaveLength(events.length);
});
