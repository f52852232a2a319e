import { screen } from "@testing-library/react-native";

import { press, renderApp } from "@/test-support/app";
import { makeRecords } from "@/test-support/records";

test("a screen reader hears that a line is open, and hears its equations in words", async () => {
  await renderApp({ records: makeRecords({ year: 2027, earnings: [["2027-01-04", 1000]] }), url: "/estimate" });
  const line = { name: "Self-employment tax, $141.30" };
  expect(await screen.findByRole("button", line)).toBeCollapsed();
  await press(line.name);
  expect(screen.getByRole("button", line)).toBeExpanded();
  expect(
    screen.getByLabelText("net earnings $923.50, times, tax rate 15.3%, equals, SE tax $141.30"),
  ).toBeOnTheScreen();

  await press("net earnings");
  expect(screen.getByText(/share of Social Security and Medicare that a boss would pay/)).toBeOnTheScreen();
});

test.each(["*a* [b](c) <i>", "`x` \\ &amp; # 4(c) ![y](z)", "standard deduction"])(
  "the platform name %s shows exactly as typed",
  async (name) => {
    const records = makeRecords({ year: 2027, earnings: [["2027-01-04", 100, 0, 5]] });
    records.setup.platforms[0].name = name;
    await renderApp({ records });
    await press(/^Effective hourly rate/);
    expect(await screen.findByText(`${name} paid you $100.`)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name })).toBeNull();
  },
);
