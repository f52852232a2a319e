import DateTimePicker from "@react-native-community/datetimepicker";
import { act, screen, waitFor } from "@testing-library/react-native";

import { openDatabase } from "@/lib/db/open";
import { launchApp, press, renderApp, typeInto } from "@/test-support/app";
import { makeRecords } from "@/test-support/records";

jest.mock("@react-native-community/datetimepicker", () => ({ __esModule: true, default: jest.fn(() => null) }));

const setAside = () => screen.findByTestId("set-aside");

test("a new user onboards, logs $1,000, and finds $141.30 set aside after a restart", async () => {
  await renderApp();
  await press("State, not chosen");
  await typeInto("Search for State", "tex");
  await press("Texas");
  await press("Get started");
  await press("Log an earning");
  await typeInto("Pay, without tips", "$1,000");
  await press("Uber", "radio");
  await press("Save");
  expect(await setAside()).toHaveTextContent("$141.30");

  screen.unmount();
  await launchApp();
  expect(await setAside()).toHaveTextContent("$141.30");
});

test("the phone's calendar sets the entry's local day", async () => {
  await renderApp({ records: makeRecords({ year: 2027 }), url: "/log" });
  await press("Trip", "radio");
  await typeInto("Miles", "10");
  await press("Date, January 6, 2027");
  await act(async () => DateTimePicker.mock.lastCall[0].onValueChange({}, new Date(2026, 11, 31, 23, 30)));
  await press("Save");
  await screen.findByText(/Your 2026 set-aside stays at \$0\.00/);
  expect(await (await openDatabase()).readEntries({})).toMatchObject([{ kind: "trip", date: "2026-12-31", miles: 10 }]);
});

test("a failed save says so and keeps the form filled, and a second try saves once", async () => {
  await renderApp({ records: makeRecords({ year: 2027, earnings: [["2027-01-02", 1]] }), url: "/log" });
  const database = await openDatabase();
  jest.spyOn(database, "commit").mockRejectedValueOnce(new Error("There is no room left on this device."));
  await typeInto("Pay, without tips", "999");
  await press("Save");
  await screen.findByText("There is no room left on this device.");
  expect(screen.getByLabelText("Pay, without tips")).toHaveDisplayValue("999");

  await press("Save");
  await waitFor(async () => expect(await setAside()).toHaveTextContent("$141.30"));
  expect(await database.readEntries({})).toHaveLength(2);
});
