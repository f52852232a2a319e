// Expected amounts are model-computed from the rules in docs/payments.md.
import { calculationText } from "@/lib/services/steps/plain";
import { columnsOf, monthly } from "@/test-support/payments";
import { amountsOf, makeEstimate } from "@/test-support/records";

import { optionalPaymentNotes, overpaymentNotes } from "../advice";
import { wayToLevel } from "../catch-up";
import { deadlinesOf } from "../deadlines";
import { installmentsJson } from "../report";

const FEDERAL_2027 = ["2027-04-15", "2027-06-15", "2027-09-15", "2028-01-18"];
const in2027 = (profile, pay = 20_000) => makeEstimate({ year: 2027, profile, earnings: [["2027-01-04", pay]] });

describe("amounts", () => {
  test("a September starter owes nothing before January, and is told why", () => {
    const estimate = makeEstimate({ earnings: monthly(4000, 9) });
    expect(columnsOf(estimate).required).toEqual([0, 0, 0, 2260.73]);
    expect(amountsOf(estimate).catchUp).toBe(0);
    const april = calculationText(estimate.installments[0].amounts.remaining);
    expect(april).toContain("annualized method of Form 2210");
    expect(april).toContain("Did you have gig income in 2026 before September?");
  });

  test("the question about earlier months goes once it is answered", () => {
    const { lines } = makeEstimate({ earnings: monthly(4000, 9), profile: { earlierIncomeAnswered: true } });
    expect(calculationText(lines.setAside) + calculationText(lines.catchUp)).not.toContain("Did you have");
  });

  test("two payments behind, with what gets the user level", () => {
    const estimate = makeEstimate({ earnings: monthly(5000, 1, 9), payments: [["2026-04-10", 3200, 1]] }, "2026-10-01");
    expect(columnsOf(estimate).remaining).toEqual([99.94, 3249.01, 3208.45, 3217.83]);
    expect(amountsOf(estimate).catchUp).toBe(6557.4);
    const { together, weekly } = wayToLevel(estimate.records, estimate.installments, estimate.lines.catchUp);
    expect([together.result.value, weekly.result.value]).toEqual([977_523, 65_168]);
  });

  test("a payment covers the oldest installment, whatever its label", () => {
    const estimate = makeEstimate({ earnings: monthly(3000), payments: [["2026-09-14", 2000, 3]] });
    expect(columnsOf(estimate).remaining).toEqual([0, 1460.72, 1730.36, 1730.36]);
    expect(columnsOf(estimate).status).toEqual(["paidLate", "behind", "behind", "upcoming"]);
  });

  test("a good summer does not turn a paid April into an unpaid one", () => {
    const earnings = [...monthly(5000, 1, 3), ...monthly(20_000, 6, 8)];
    const estimate = makeEstimate({ earnings, payments: [["2026-04-15", 3299.94, 1]] }, "2026-09-01");
    expect(columnsOf(estimate).status[0]).toBe("paid");
  });

  test("once the year is over, a smaller actual tax replaces the projection", () => {
    const description = { earnings: [["2026-03-02", 50_000]] };
    const tax = amountsOf(makeEstimate(description)).setAside;
    expect(columnsOf(makeEstimate(description, "2026-12-31")).required[3]).toBeGreaterThan(tax);
    expect(columnsOf(makeEstimate(description, "2027-01-01")).required[3]).toBe(tax);
  });

  test("excess withholding lowers every installment", () => {
    const job = { pay: 5000, asOf: "2026-06-30", federal: 3200 };
    const { required } = columnsOf(makeEstimate({ earnings: monthly(1000, 1, 6), job }, "2026-07-01"));
    [544.17, 1074.4, 1597.82, 2130.43].forEach((amount, i) => expect(required[i]).toBeCloseTo(amount, 0));
  });

  test("nothing logged is not known, and never $0", () => {
    expect(columnsOf(makeEstimate({}))).toMatchObject({
      remaining: Array(4).fill(null),
      status: Array(4).fill("unknown"),
    });
  });

  test("a payment due today is not yet behind", () => {
    const on = (today) => amountsOf(makeEstimate({ earnings: monthly(5000, 1, 3) }, today));
    expect(on("2026-04-15")).toMatchObject({ catchUp: 0, setAside: 2119.43, yoursToSpend: 11_700.06 });
    expect(on("2026-04-16").catchUp).toBe(3299.94);
  });

  test("paying the IRS too much does not pay the state", () => {
    const estimate = makeEstimate({
      profile: { state: "IL" },
      earnings: monthly(3000),
      payments: [["2026-04-01", 20_000, 1]],
    });
    expect(amountsOf(estimate).catchUp).toBe(columnsOf(estimate, "state").required[2]);
    expect(overpaymentNotes(estimate.installments)).toEqual([expect.stringContaining("the IRS $13,078.56 more")]);
  });
});

describe("status", () => {
  test.each([
    ["2026-04-07", [], "upcoming"],
    ["2026-04-08", [], "dueSoon"],
    ["2026-04-15", [], "dueToday"],
    ["2026-04-16", [], "behind"],
    ["2026-04-10", [["2026-04-09", 100, 1]], "partPaid"],
    ["2026-04-16", [["2026-04-09", 100, 1]], "behind"],
    ["2026-04-16", [["2026-04-15", 3299.94, 1]], "paid"],
    ["2026-04-16", [["2026-04-16", 3299.94, 1]], "paidLate"],
  ])("on %s with payments %j is %s", (today, payments, status) => {
    expect(columnsOf(makeEstimate({ earnings: monthly(5000, 1, 3), payments }, today)).status[0]).toBe(status);
  });

  test("a date is part paid when one of its governments is paid", () => {
    const description = {
      profile: { state: "IL" },
      earnings: monthly(5000, 1, 3),
      payments: [["2026-04-02", 3299.94, 1]],
    };
    expect(deadlinesOf(makeEstimate(description, "2026-04-10").installments)[0].status).toBe("partPaid");
  });
});

describe("schedules", () => {
  test.each([
    ["DE", ["2027-04-30", "2027-06-15", "2027-09-15", "2028-01-18"]],
    ["HI", ["2027-04-20", "2027-06-21", "2027-09-20", "2028-01-20"]],
    ["IA", ["2027-04-30", "2027-06-30", "2027-09-30", "2028-01-31"]],
    ["VA", ["2027-05-03", "2027-06-15", "2027-09-15", "2028-01-18"]],
    ["LA", FEDERAL_2027],
    ["TX", []],
  ])("%s in 2027", (state, dates) => {
    expect(columnsOf(in2027({ state }), "state").dueOn).toEqual(dates);
  });

  test.each([
    [{ state: "PA", locality: "010201" }, ["2027-04-15", "2027-07-15", "2027-10-15", "2028-01-18"]],
    [{ state: "PA", locality: "700102" }, FEDERAL_2027],
    [{ state: "PA", locality: "Philadelphia" }, ["2027-04-15", "2027-06-15", "2028-04-18"]],
    [{ state: "PA", locality: "010201", localRatePercent: 0 }, []],
    [{ state: "OH", localRatePercent: 2.5 }, FEDERAL_2027],
    [{ state: "MD", locality: "Howard County", localRatePercent: 3 }, []],
    [{ state: "IN", locality: "Marion County" }, []],
    [{ state: "NY", locality: "New York City" }, []],
  ])("the local collector for %j", (profile, dates) => {
    expect(columnsOf(in2027(profile), "local").dueOn).toEqual(dates);
  });

  test("New York City's business tax brings in the city, and the rest joins the state", () => {
    const estimate = in2027({ state: "NY", locality: "New York City" }, 150_000);
    const { state, local } = amountsOf(estimate);
    expect(columnsOf(estimate, "local").required).toEqual([1350, 2700, 4050, 5400]);
    expect(columnsOf(estimate, "state").required[3]).toBeCloseTo(state + local - 5400);
  });

  test("California asks for 30, 40, 0 and 30 percent", () => {
    const estimate = makeEstimate({ profile: { state: "CA" }, earnings: monthly(6000) });
    const shares = columnsOf(estimate, "state").remaining.map((part) =>
      Math.round((100 * part) / amountsOf(estimate).state),
    );
    expect(shares).toEqual([30, 40, 0, 30]);
  });

  test.each(["ID", "UT"])("%s's tax is due with the return, and is not behind before then", (state) => {
    const estimate = makeEstimate({ profile: { state }, earnings: monthly(5000) }, "2027-02-01");
    const { installments, dueWithReturn } = installmentsJson(estimate.installments);
    expect(installments.map(({ jurisdiction }) => jurisdiction)).toEqual(Array(4).fill("federal"));
    expect(dueWithReturn).toMatchObject([{ dueOn: "2027-04-15", remaining: amountsOf(estimate).state }]);
    expect(amountsOf(estimate).catchUp).toBe(columnsOf(estimate).required[3]);
  });
});

describe("a small balance", () => {
  const notesFor = (description) => optionalPaymentNotes(makeEstimate(description).installments);

  test("needs no federal payment under $1,000, whatever has been paid", () => {
    expect(notesFor({ earnings: [["2026-01-15", 7077]] })).toEqual([expect.stringContaining("$999.95. Under $1,000")]);
    expect(notesFor({ earnings: [["2026-01-15", 7078]], payments: [["2026-04-01", 500, 1]] })).toEqual([]);
  });

  test("counts a shortfall at the job", () => {
    expect(notesFor({ earnings: [["2026-01-15", 500]], job: { pay: 5000, asOf: "2026-12-31" } })).toEqual([]);
  });

  test("uses the state's threshold for that year", () => {
    const inVirginia = (year) => notesFor({ year, profile: { state: "VA" }, earnings: monthly(2000, 1, 12, year) });
    expect(inVirginia(2026)).toEqual([expect.stringContaining("Virginia")]);
    expect(inVirginia(2025)).toEqual([]);
  });
});
