import { PROFILE_DEFAULTS } from "../../records/defaults";
import { leftOut } from "../left-out";

const notices = (profile) => leftOut({ ...PROFILE_DEFAULTS, filingStatus: "S", ...profile }, 2026).join("\n");

test.each([
  [{ state: "OH" }, /^Most Ohio cities/],
  [{ state: "IN" }, /^Every Indiana county.*choose your county/],
  [{ state: "PA" }, /choose your town.*\n.*Local Services Tax/],
  [{ state: "PA", locality: "700102" }, /Pittsburgh's payroll expense tax/],
  [{ state: "NY" }, /MCTMT/],
  [{ state: "NY", locality: "New York City" }, /school tax credit/],
  [{ state: "HI" }, /general excise tax/],
  [{ state: "WA" }, /business and occupation tax/],
  [{ state: "CA", filingStatus: "MFS" }, /half of their combined income/],
])("%j is told %s", (profile, notice) => {
  expect(notices(profile)).toMatch(notice);
});

test.each([
  [{ state: "OH", localRatePercent: 2 }, /Most Ohio cities/],
  [{ state: "IN", locality: "Marion County" }, /choose your county/],
  [{ state: "PA", locality: "010201" }, /choose your town|Pittsburgh/],
  [{ state: "FL" }, /tax breaks/],
  [{ state: "CA" }, /half of their combined income/],
])("%j is not told %s", (profile, notice) => {
  expect(notices(profile)).not.toMatch(notice);
});

test("a stored place that the tables no longer list counts as missing", () => {
  const profile = { state: "PA", locality: "999999", localRatePercent: null, filingStatus: "S" };
  expect(leftOut(profile, 2026)[0]).toContain("Yours is not included yet");
});
