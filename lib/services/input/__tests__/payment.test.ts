import { defaultPaymentYear, paymentSchema } from "../payment";

const values = { taxYear: 2026, jurisdiction: "federal", quarter: 4, amount: " $1,234.5 ", paidOn: "2027-01-06" };
const read = (changes) => paymentSchema("2027-01-06").safeParse({ ...values, ...changes });

test("a payment keeps its tax year, whatever day it was paid", () => {
  expect(read({}).data).toEqual({ ...values, amount: 123_450 });
});

test.each([
  [{ amount: "" }, "Enter how much you paid."],
  [{ amount: "0" }, "more than $0"],
  [{ paidOn: "2027-01-07" }, "has not come yet"],
  [{ paidOn: "2025-12-31" }, "before the tax year began"],
])("%j is refused", (changes, message) => {
  expect(read(changes).error.issues[0].message).toContain(message);
});

test("one recorded in January is for the year that has just ended", () => {
  expect(defaultPaymentYear("2027-01-31", 2027)).toBe(2026);
  expect(defaultPaymentYear("2027-02-01", 2027)).toBe(2027);
});
