import { makeEstimate, makeRecords } from "@/test-support/records";

import { editedEntryValues, entrySchema, newEntryValues } from "../entry";
import { jobSchema, jobValues } from "../job";
import { profileSchema, profileValues } from "../profile";
import { EMPTY_SIMULATOR, simulatorSchema } from "../simulator";

const faultyFields = (schema, values) => schema.safeParse(values).error?.issues.map(({ path }) => path.join()) ?? [];

describe("an entry", () => {
  const rules = { activeTaxYear: 2026, needsTripLog: false };
  const typed = (kind, values) => ({ ...newEntryValues(kind, "2026-05-01", [{ id: "new" }]), ...values });

  test("reports every faulty field of its own kind, and no other", () => {
    const values = typed("earning", { hours: "25", miles: "junk", platform: "new" });
    expect(faultyFields(entrySchema(rules), values)).toEqual(["pay", "hours", "platformName"]);
  });

  test("takes the last platform, whatever its id", () => {
    expect(entrySchema(rules).parse(typed("earning", { pay: "10" })).platform).toEqual({ id: "new" });
  });

  test("is dated in the active year, the one before, or the one that saving starts", () => {
    const days = ["2024-12-31", "2025-01-01", "2027-12-31", "2028-01-01", "2026-02-30", ""];
    expect(days.map((date) => entrySchema(rules).safeParse(typed("trip", { miles: "1", date })).success)).toEqual([
      false,
      true,
      true,
      false,
      false,
      false,
    ]);
  });

  test("keeps only the work share of a phone bill", () => {
    const bill = typed("expense", { amount: "85.55", categoryId: "phone" });
    expect(faultyFields(entrySchema(rules), bill)).toEqual(["workShare"]);
    expect(entrySchema(rules).parse({ ...bill, workShare: "50%" }).entry.amount).toBe(42_78);
  });

  test("needs a purpose and both places when it is a Premium trip", () => {
    const trip = typed("trip", { miles: "12", purpose: "  " });
    expect(faultyFields(entrySchema({ ...rules, needsTripLog: true }), trip)).toEqual([
      "purpose",
      "startLocation",
      "endLocation",
    ]);
  });

  test("comes back unchanged from an edit that changes nothing, even from an old year", () => {
    const { entries } = makeRecords({
      earnings: [["2023-03-01", 10.05, 2, 1.333]],
      expenses: [["2023-03-01", 7, "rides"]],
      trips: [["2023-03-01", 3.125]],
    });
    for (const original of [...entries, { ...entries[1], categoryId: "phone" }]) {
      const { entry, platform } = entrySchema({ ...rules, original }).parse(editedEntryValues(original));
      expect({ ...entry, id: original.id, platformId: platform?.id ?? null }).toEqual(original);
    }
  });
});

describe("a profile", () => {
  test("needs a state, and in Maryland a county", () => {
    expect(faultyFields(profileSchema, profileValues(2026))).toEqual(["state"]);
    expect(faultyFields(profileSchema, { ...profileValues(2026), state: "MD" })).toEqual(["locality"]);
  });

  test("tells a prior-year tax of 0 from a blank", () => {
    const parse = (priorYearTax) =>
      profileSchema.parse({ ...profileValues(2026), state: "TX", priorYearTax }).priorYearTax;
    expect([parse("0"), parse("")]).toEqual([0, null]);
  });

  test("ignores a spouse's fields that are hidden by its filing status", () => {
    const values = { ...profileValues(2026), state: "TX", spouseIncome: "junk" };
    expect(faultyFields(profileSchema, values)).toEqual([]);
    expect(faultyFields(profileSchema, { ...values, filingStatus: "MFJ" })).toEqual(["spouseIncome"]);
  });
});

describe("a job", () => {
  const stub = { ...jobValues(makeEstimate({}).records), payPerPeriod: "2,000", asOf: "2026-01-23", federal: "400" };

  test("refuses a stub from another year, and more withholding than pay", () => {
    expect(faultyFields(jobSchema(2026), stub)).toEqual([]);
    expect(faultyFields(jobSchema(2026), { ...stub, asOf: "2027-01-02" })).toEqual(["asOf"]);
    expect(faultyFields(jobSchema(2026), { ...stub, federal: "4001" })).toEqual(["federal"]);
  });
});

test("simulated shifts multiply out", () => {
  const shifts = { ...EMPTY_SIMULATOR, mode: "shifts", shifts: "3", payPerShift: "$120.50", hoursPerShift: "4.5" };
  expect(simulatorSchema.parse(shifts)).toEqual({ gross: 361_50, hours: 13.5 });
  expect(faultyFields(simulatorSchema, { ...shifts, payPerShift: "400000" })).toEqual(["payPerShift"]);
});
