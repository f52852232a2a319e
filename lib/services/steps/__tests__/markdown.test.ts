import { times } from "../arithmetic";
import { cite } from "../calculation";
import { money, percent } from "../figure";
import { explanationMarkdown } from "../markdown";
import { reachableFrom } from "../reachable";
import { say } from "../sentence";
import { Worksheet } from "../worksheet";

const ABOUT = { title: "Test", summary: say`About your AGI`, source: "Nowhere" };
const wages = new Worksheet().finish(money(30_00, "wages"), "wages", ABOUT);
const profit = new Worksheet().finish(money(50_00, "profit"), "profit", ABOUT);

test("each tax word and each figure from elsewhere can be opened in exactly one place", () => {
  const sheet = new Worksheet();
  sheet.tell(say`AGI holds ${cite(wages)} and ${cite(profit)}`);
  const tax = sheet.work("tax", say`Skip ${cite(wages)}`, times(cite(profit), percent(10, "rate")));
  const calculation = sheet.finish(tax, "tax", ABOUT);

  expect(explanationMarkdown(calculation)).toEqual({
    summary: "About your [AGI](0)",
    steps: ["AGI holds [\\$30](1) and `$50`", "Skip `$30`"],
    notes: [],
    links: [expect.objectContaining({ term: "AGI" }), { from: wages, label: "Open wages, $30.00" }],
  });
  expect(reachableFrom([calculation])).toEqual([calculation, wages, profit]);
});
