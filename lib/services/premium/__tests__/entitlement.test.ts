import { NEW_DEVICE } from "@/lib/services/records/device-state";

import { NOT_SUBSCRIBED, premiumStatus, subscribed, withStoreAnswer } from "../entitlement";

const at = (day) => Date.parse(`${day}T12:00:00Z`);
const FREE = NEW_DEVICE.entitlement;
const confirmed = (stored, plan, day, expiry) => withStoreAnswer(stored, subscribed(plan, at(day), expiry), at(day));

test("Premium holds through the store's expiry, and then lapses", () => {
  const entitlement = confirmed(FREE, "monthly", "2027-01-06", at("2027-02-06"));
  expect(premiumStatus(entitlement, at("2027-02-06") - 1)).toBe("active");
  expect(premiumStatus(entitlement, at("2027-02-06"))).toBe("lapsed");
});

test.each([
  ["monthly", "2027-02-06", "2027-02-08"],
  ["yearly", "2028-01-06", "2028-01-09"],
])("with no expiry from the store, a %s plan holds for a full period", (plan, within, after) => {
  const entitlement = confirmed(FREE, plan, "2027-01-06");
  expect([within, after].map((day) => premiumStatus(entitlement, at(day)))).toEqual(["active", "lapsed"]);
});

test("a subscription in the store's grace period stays active", () => {
  const entitlement = confirmed(FREE, "monthly", "2027-01-06", at("2027-01-02"));
  expect(premiumStatus(entitlement, at("2027-01-06") + 1)).toBe("active");
});

test("a renewal or a change of plan is stored, and an answer that adds nothing is not", () => {
  const first = confirmed(FREE, "yearly", "2027-01-06", at("2028-01-06"));
  expect(confirmed(first, "yearly", "2027-03-01", at("2028-01-06"))).toBe(first);
  expect(confirmed(first, "yearly", "2028-01-05", at("2029-01-06")).expiresAt).toMatch("2029-01-06");
  expect(confirmed(first, "monthly", "2027-03-01", at("2027-04-01")).plan).toBe("monthly");
  expect(withStoreAnswer(FREE, NOT_SUBSCRIBED, at("2027-01-06"))).toBe(FREE);
});

describe("a clock moved backward", () => {
  const entitlement = confirmed(FREE, "monthly", "2027-01-06");

  test("does not end or shorten Premium", () => {
    expect(premiumStatus(entitlement, at("2020-01-01"))).toBe("active");
    expect(premiumStatus(confirmed(entitlement, "monthly", "2020-01-01"), at("2027-01-20"))).toBe("active");
  });

  test("does not undo a lapse that the store reported", () => {
    const lapsed = withStoreAnswer(entitlement, NOT_SUBSCRIBED, at("2027-01-10"));
    expect(premiumStatus(lapsed, at("2027-01-07"))).toBe("lapsed");
  });
});
