import { pennsylvaniaPlaces } from "../pennsylvania";
import register from "../pennsylvania-register.json";
import { STATE_CODES } from "../schema/common";
import { registerSchema } from "../schema/local";
import { tableSchema } from "../schema/table";
import { NEWEST_TAX_YEAR, TABLE_YEARS, tableFor } from "../tables";

describe.each(TABLE_YEARS)("the %i table", (year) => {
  const table = tableFor(year);

  test("fits the schema, under its own year", () => {
    expect(tableSchema.parse(table).year).toBe(year);
  });

  test("has no income tax in nine states", () => {
    expect(STATE_CODES.filter((state) => table.states[state] === null).join(" ")).toBe("AK FL NV NH SD TN TX WA WY");
  });

  test("has a base tax for each Ohio bracket", () => {
    const { baseTaxes, brackets } = table.states.OH.rates;
    expect(baseTaxes).toHaveLength(brackets.length);
  });

  test.each([
    ["maryland", 24],
    ["indiana", 92],
  ])("has the %s counties that the picker offers", (group, count) => {
    const names = Object.keys(table.local[group].counties);
    expect(names).toHaveLength(count);
    expect(names).toEqual(Object.keys(tableFor(NEWEST_TAX_YEAR).local[group].counties));
  });

  test("changes only Pennsylvania rates that are in the register", () => {
    const unknown = Object.keys(table.local.pennsylvaniaRateChanges).filter((code) => !pennsylvaniaPlaces().has(code));
    expect(unknown).toEqual([]);
  });
});

test("the Pennsylvania register fits its schema, with one row for each code", () => {
  const rows = registerSchema.parse(register).districts.flatMap(({ places }) => places);
  expect(pennsylvaniaPlaces().size).toBe(rows.length);
});

test("a later year borrows the newest table, and an earlier one is refused", () => {
  expect(tableFor(NEWEST_TAX_YEAR + 3).year).toBe(NEWEST_TAX_YEAR);
  expect(() => tableFor(2024)).toThrow("Tax years before 2025 are not estimated.");
});
