import { screen } from "@testing-library/react-native";

import { launchApp, press, renderApp, typeInto } from "@/test-support/app";
import { makeRecords } from "@/test-support/records";

test("a new install opens on Onboarding", async () => {
  await renderApp();
  expect(await screen.findByRole("button", { name: "Get started" })).toBeVisible();
});

test("a saved earning is still there at the next launch", async () => {
  const records = makeRecords({ year: 2027, earnings: [["2027-01-04", 600]] });
  const app = await renderApp({ records, url: "/log" });
  await typeInto("Pay, without tips", "400");
  await press("Save");
  await screen.findByText(/^Saved\./);

  app.unmount();
  await launchApp();
  expect(await screen.findByTestId("set-aside")).toHaveTextContent("$141.30");
});
