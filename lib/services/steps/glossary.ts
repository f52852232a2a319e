export interface GlossaryEntry {
  term: string;
  /** One sentence. */
  meaning: string;
  pattern: RegExp;
}

const entry = (term: string, pattern: RegExp, meaning: string): GlossaryEntry => ({ term, pattern, meaning });

/** Tax words that open their meaning where an explanation first uses them. */
export const GLOSSARY: readonly GlossaryEntry[] = [
  entry(
    "Standard deduction",
    /standard deduction/i,
    "A set amount of income that the law leaves untaxed, with no receipts needed.",
  ),
  entry(
    "Bracket",
    /\bbrackets?\b/i,
    "A slice of income with its own tax rate, so a higher rate touches only the dollars in that slice.",
  ),
  entry("Withholding", /\bwithholding\b/i, "Income tax that a job takes out of each paycheck and sends in for you."),
  entry(
    "AGI",
    /\bAGI\b/,
    "Adjusted gross income: all of your income, less a few costs such as half of your self-employment tax.",
  ),
  entry("Wage base", /wage base/i, "The most pay that Social Security tax applies to in one year."),
  entry("Taxable income", /taxable income/i, "The part of your income that is left to tax after deductions."),
  entry(
    "Net earnings",
    /net earnings/i,
    "Your profit less 7.65%, which stands for the untaxed share of Social Security and Medicare that a boss would pay.",
  ),
  entry(
    "Self-employment tax",
    /self-employment tax|\bSE tax\b/i,
    "The Social Security and Medicare tax that people who work for themselves pay on their profit.",
  ),
  entry("QBI", /\bQBI\b/, "Qualified business income: profit from your own business, part of which you may deduct."),
  entry(
    "Deduct",
    /\bdeduct\b/i,
    "To take an amount off your income before it is taxed, which saves you only the tax on that amount.",
  ),
  entry("Exemption", /\bexemptions?\b/i, "An amount for each person on the return that is not taxed."),
  entry("Credit", /\bcredits?\b/i, "An amount that comes straight off the tax itself, dollar for dollar."),
  entry("Itemize", /\bitemiz\w+/i, "To list certain real costs and deduct those in place of the standard deduction."),
  entry("W-2", /\bW-2\b/, "The yearly form from a job that takes tax out of your pay."),
  entry("Installment", /\binstallments?\b/i, "One of the tax payments that you send in during the year."),
  entry(
    "Safe harbor",
    /safe harbor/i,
    "The least that you can pay during the year and still avoid a penalty for paying too little.",
  ),
];
