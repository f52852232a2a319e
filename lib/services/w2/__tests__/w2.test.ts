import { printSentence } from "@/lib/services/steps/print";
import { amountsOf, makeEstimate, makeJob } from "@/test-support/records";

import { paychecksOf } from "../paychecks";
import { yearWages } from "../wages";

test.each([
  [{ periods: 26, asOf: "2026-08-14" }, 17, 9],
  [{ periods: 52, asOf: "2026-01-02" }, 1, 51],
  [{ periods: 24, asOf: "2026-03-15" }, 5, 19],
  [{ periods: 24, asOf: "2026-03-31" }, 6, 18],
  [{ periods: 12, asOf: "2026-06-30" }, 6, 6],
  [{ periods: 26, asOf: "2026-01-01" }, 1, 25],
  [{ periods: 26, asOf: "2026-01-01", payToDate: 1000 }, 1, 26],
  [{ periods: 26, asOf: "2026-08-14", hasEnded: true }, 17, 0],
])("paychecks are counted from the stub: %j", (job, soFar, left) => {
  expect(paychecksOf(makeJob({ pay: 1000, ...job }))).toEqual({ soFar, left });
});

test.each([
  [{}, 60_000],
  [{ payToDate: 12_000 }, 42_000],
  [{ hasEnded: true }, 30_000],
  [{ hasEnded: true, payToDate: 12_000 }, 12_000],
])("the year's wages with %j", (job, dollars) => {
  expect(yearWages(makeJob({ pay: 5000, asOf: "2026-06-30", ...job }), 2026).value).toBe(dollars * 100);
});

const earnings = [["2026-03-02", 6000]];
const midYear = (description) => makeEstimate({ earnings, ...description }, "2026-07-01");

test("only the excess withheld so far lowers the set-aside", () => {
  expect(amountsOf(midYear({ job: { pay: 5000, asOf: "2026-06-30", federal: 3200 } }))).toMatchObject({
    w2Offset: 690,
    setAside: 826.9,
  });
});

test("withholding above the whole gig tax leaves a set-aside of $0", () => {
  expect(amountsOf(midYear({ job: { pay: 5000, asOf: "2026-06-30", federal: 9000 } }))).toMatchObject({
    w2Offset: 6490,
    setAside: 0,
    yoursToSpend: 6000,
  });
});

test("a shortfall at the job is pointed out, not added", () => {
  const short = midYear({ job: { pay: 5000, asOf: "2026-06-30", federal: 2000 } });
  expect(amountsOf(short)).toMatchObject({ w2Offset: 0, setAside: 1516.9 });
  expect(printSentence(short.lines.w2Offset.notes[0])).toMatch(/\$1,020 short of the federal tax/);
});

test("a job that began late withholds at its own pace for the rest of the year", () => {
  const { excess } = midYear({ job: { pay: 5000, asOf: "2026-06-30", federal: 1000, payToDate: 10_000 } }).household;
  expect(excess.federal.withheld.value).toBe(4000_00);
});

test("a spouse's wages need their own withholding before any is excess", () => {
  const job = { pay: 8000, asOf: "2026-12-31", federal: 13_000 };
  const offset = (spouseWithholding) =>
    amountsOf(
      makeEstimate({ earnings, job, profile: { filingStatus: "MFJ", spouseIncome: 30_000_00, spouseWithholding } }),
    ).w2Offset;
  expect([offset(null), offset({ federal: 1000_00, state: 0, local: 0 })]).toEqual([2240, 3240]);
});

test("with only a spouse's job, the excess counts by the days gone by", () => {
  const profile = {
    filingStatus: "MFJ",
    spouseIncome: 30_000_00,
    spouseWithholding: { federal: 365_00, state: 0, local: 0 },
  };
  expect(amountsOf(midYear({ profile })).w2Offset).toBe(182);
});

test("Maryland's state and county withholding give the same offset whether the stub splits them or not", () => {
  const offset = (withheld) =>
    amountsOf(
      makeEstimate({
        earnings,
        profile: { state: "MD", locality: "Howard County" },
        job: { pay: 5000, asOf: "2026-12-31", ...withheld },
      }),
    ).w2Offset;
  expect(offset({ state: 5000 })).toBe(offset({ state: 3000, local: 2000 }));
  expect(offset({ state: 5000 })).toBeLessThan(1000);
});

test.each(["OH", "TX"])("local withholding offsets nothing in %s, whose tables give no local tax on wages", (state) => {
  expect(amountsOf(midYear({ profile: { state }, job: { pay: 5000, asOf: "2026-06-30", local: 1500 } })).w2Offset).toBe(
    0,
  );
});
