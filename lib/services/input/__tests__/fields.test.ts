import { hoursField, isSameName, milesField, moneyField, moneyText, percentField, uniqueName } from "../fields";
import { searchStates } from "../profile";

const messageOf = (field, typed) => field.safeParse(typed).error?.issues[0].message;

test.each([
  ["$1,234.5", 1234_50],
  [" 1234.50 ", 1234_50],
  ["$ 1,234.50", 1234_50],
  ["\uFEFF12.", 12_00],
  ["\u00A0.5", 50],
  ["20$", 20_00],
  ["１２", 12_00],
  ["0", 0],
  ["1,000,000", 1_000_000_00],
  ["  ", null],
])("the amount %j is read", (typed, cents) => {
  expect(moneyField().parse(typed)).toBe(cents);
});

test.each([
  ["12,50", /comma/],
  ["0,500", /comma/],
  ["1.234,50", /comma/],
  ["1.234", /no more than 2 digits/],
  ["1 234", /in digits/],
  ["1e3", /in digits/],
  ["$", /in digits/],
  [".", /in digits/],
  ["-5", /from \$0 to \$1,000,000/],
  ["$-5", /from \$0/],
  ["1000000.01", /from \$0 to \$1,000,000/],
  ["9".repeat(10_000), /from \$0 to \$1,000,000/],
])("the amount %#, which is bad or ambiguous, gets a message", (typed, message) => {
  expect(messageOf(moneyField(), typed)).toMatch(message);
});

test("hours, miles and percents take their units and keep to their ranges", () => {
  expect(["24", "7.5 h", "2 HRS", "3 hours"].map((typed) => hoursField().parse(typed))).toEqual([24, 7.5, 2, 3]);
  expect(["2,000", "12.5 mi"].map((typed) => milesField().parse(typed))).toEqual([2000, 12.5]);
  expect(percentField(10).parse("1.5 %")).toBe(1.5);
  expect(messageOf(hoursField(), "24.01")).toBe("Enter hours from 0 to 24.");
  expect(messageOf(hoursField(), "7:5")).toBe("Enter hours in digits, like 7.5.");
  expect(messageOf(milesField(), "2001")).toBe("Enter miles from 0 to 2,000.");
});

test("hours can be typed with minutes, as gig apps show them", () => {
  expect(["7:30", " 7h 30m", "1 Hr 5 Min", "0:45"].map((typed) => hoursField().parse(typed))).toEqual([
    7.5, 7.5, 1.083, 0.75,
  ]);
  expect(messageOf(hoursField(), "7:75")).toMatch(/in digits/);
  expect(messageOf(hoursField(), "24:01")).toMatch(/from 0 to 24/);
});

test("an amount shown for editing reads back the same", () => {
  for (const cents of [0, 5, 1999, 100_00, 99_999_999]) expect(moneyField().parse(moneyText(cents))).toBe(cents);
});

test("names match whatever their case or spacing", () => {
  expect(isSameName(" door dash", "DoorDash")).toBe(true);
  expect(isSameName("Uber", "Uber Eats")).toBe(false);
  expect(messageOf(uniqueName([{ name: "Uber" }]), "UBER ")).toMatch(/already/);
});

test("a state is found by its code or any part of its name", () => {
  expect([" md", "new y", "D.C.", "virginia", "kansas"].map((query) => searchStates(query)[0])).toEqual([
    "MD",
    "NY",
    "DC",
    "VA",
    "KS",
  ]);
  expect(searchStates("")).toHaveLength(51);
});
