import { readFileSync } from "node:fs";
import { join } from "node:path";
import Papa from "papaparse";

import { STATE_CODES } from "@/data/schema/common";
import { householdAmounts } from "@/test-support/households";

const { data: households } = Papa.parse(readFileSync(join(__dirname, "households.csv"), "utf8"), {
  header: true,
  comments: "#",
  dynamicTyping: true,
  skipEmptyLines: true,
});

/** The reference rounds differently and reads some printed tables, so a few dollars apart is agreement. */
const isClose = (got, want) => want === null || Math.abs(got - want) <= Math.max(5, want * 0.005);

test.each(STATE_CODES)("%s agrees with the reference households", (code) => {
  const sample = households.filter(({ place }) => place === code);
  const wrong = sample.flatMap((row) => {
    const { year, locality, status, profit, wages, spouseWages, qbi } = row;
    const got = householdAmounts({ year, state: code, locality, status, profit, wages, spouseWages, claimQbi: qbi });
    return isClose(got.state, row.state) && isClose(got.local, row.local) ? [] : { row, got };
  });
  expect(sample.length).toBeGreaterThan(0);
  expect(wrong).toEqual([]);
});
