import { screen } from "@testing-library/react-native";

import { press, renderApp, typeInto } from "@/test-support/app";
import { makeRecords } from "@/test-support/records";

test("a January newcomer goes from Home to last year's amount, and is told which year to pay for", async () => {
  await renderApp({ records: makeRecords({ year: 2027 }) });
  await press(/^Due January 15\. 2026 tax/);
  await press("Add 2026 totals");
  await typeInto("Earnings", "36,000");
  await press("Save");

  expect(await screen.findByText(/Already paid some of this\? Record it/)).toBeOnTheScreen();
  expect(screen.getByTestId("bill")).toHaveTextContent("$6,921.44");
  expect(screen.getByText("Choose 2026, not 2027")).toBeOnTheScreen();
});
