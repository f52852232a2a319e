import { dividedBy, minus, plus, times } from "../arithmetic";
import { cite } from "../calculation";
import { count, dollars, money, percent, price } from "../figure";
import { gaugeBands } from "../gauge";
import { ledgerLines } from "../ledger";
import { plainCalculation } from "../plain";
import { printEquation } from "../print";
import { say } from "../sentence";
import { speakEquation } from "../speech";
import { Worksheet } from "../worksheet";

const ABOUT = { title: "Test", summary: say`About.`, source: "Nowhere" };
const [a, b, c] = [money(100_00, "a"), money(30_00, "b"), money(5_00, "c")];

function equationOf(term) {
  const sheet = new Worksheet();
  return sheet.working(sheet.work("result", say`Work.`, term)).steps[0].equation;
}

test.each([
  [minus(a, b, c), "$100.00 − $30.00 − $5.00 = $65.00"],
  [minus(a, plus(b, c)), "$100.00 − ($30.00 + $5.00) = $65.00"],
  [times(minus(a, b), percent(12, "rate")), "($100.00 − $30.00) × 12% = $8.40"],
  [plus(a, times(b, count(2, "n"))), "$100.00 + ($30.00 × 2) = $160.00"],
  [dividedBy(a, times(count(2, "n"), count(3, "m"))), "$100.00 ÷ (2 × 3) = $16.67"],
  [plus(a, money(-130_00, "loss"), money(0, "none")), "$100.00 − $130.00 = −$30.00"],
  [times(count(88.4, "driven", "miles"), price(72.5, "rate")), "88.4 miles × $0.725 = $64.09"],
])("arithmetic prints as it was computed: %#", (term, printed) => {
  const equation = equationOf(term);
  expect(printEquation(equation)).toBe(printed);
  expect(
    ledgerLines(equation)
      .map(({ text }) => text)
      .join(" "),
  ).toBe(printed);
});

test("the next step uses the rounded figure", () => {
  const sheet = new Worksheet();
  const third = sheet.work("third", say`Split.`, dividedBy(a, count(3, "parts")));
  expect(sheet.work("again", say`Join.`, times(third, count(3, "parts"))).value).toBe(99_99);
});

test("a sum of one figure adds no step, and a result below zero is told in words", () => {
  const sheet = new Worksheet();
  expect(sheet.work("sum", say`Add.`, plus(a, money(0, "none")))).toBe(a);
  const left = sheet.workOrZero("left", say`Subtract.`, minus(b, a), say`${b} is less than ${a}.`);
  expect(plainCalculation(sheet.finish(left, "left", ABOUT))).toMatchObject({
    amount: 0,
    steps: [{ text: "$30 is less than $100." }],
  });
});

test("only the step that uses a carried figure is provisional", () => {
  const sheet = new Worksheet();
  const income = sheet.work("income", say`Deduct.`, minus(a, dollars(10, "allowance", true)));
  const tax = sheet.work("tax", say`Tax.`, times(income, percent(10, "rate")));
  expect(plainCalculation(sheet.finish(tax, "tax", ABOUT)).steps.map((step) => step.provisional)).toEqual([
    ["allowance"],
    undefined,
  ]);
});

test("a cited figure links to its calculation on a line of its own", () => {
  const source = new Worksheet().finish(b, "wages", ABOUT);
  const lines = ledgerLines(equationOf(plus(times(a, count(2, "n")), times(cite(source), count(3, "m")))));
  expect(lines.map(({ name, link }) => [name, link?.from])).toEqual([
    ["a × n", undefined],
    ["wages", source],
    ["m", undefined],
    ["result", undefined],
  ]);
});

test("an equation is spoken in words", () => {
  expect(speakEquation(equationOf(minus(b, a)))).toBe("b $30.00, minus, a $100.00, equals, result negative $70.00");
});

test("the gauge fills brackets with wages first, and shows one bracket not yet reached", () => {
  const brackets = [0, 100, 500, 900].map((start, i) => ({
    start: money(start, "start"),
    rate: percent(10 * (i + 1), "rate"),
  }));
  expect(
    gaugeBands({ brackets, taxable: 300, fromWages: 150 }).map(({ fromWages, fromGig }) => [fromWages, fromGig]),
  ).toEqual([
    [100, 0],
    [50, 150],
    [0, 0],
  ]);
});
