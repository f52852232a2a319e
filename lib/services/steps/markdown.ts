import type { Calculation } from "./calculation";
import type { Figure } from "./figure";
import { figuresIn } from "./figures-in";
import { GLOSSARY, type GlossaryEntry } from "./glossary";
import { type FigureLink, linkTo } from "./ledger";
import { printValue } from "./print";
import { isFigure, isSentence, type Sentence, type SentenceValue } from "./sentence";

export type ProseLink = GlossaryEntry | FigureLink;

/** A figure is a code span, and a link's address is its index in `links`. All else is plain text. */
export interface ExplanationMarkdown {
  summary: string;
  steps: string[];
  notes: string[];
  links: ProseLink[];
}

/** CommonMark lets any ASCII punctuation be escaped, which leaves nothing that could be read as markup. */
const escapeText = (text: string): string => text.replace(/\s+/g, " ").replace(/[!-/:-@[-`{-~]/g, "\\$&");

/** Links the first use of each tax word, and of each figure from elsewhere that no equation here leads to. */
export function explanationMarkdown({ summary, steps, notes = [] }: Calculation): ExplanationMarkdown {
  const links: ProseLink[] = [];
  const unusedTerms = new Set(GLOSSARY);
  const inEquations = figuresIn(steps.map(({ equation }) => ({ equation })));
  const reached = new Set([steps, ...inEquations.map(({ from }) => from?.steps)]);

  const link = (text: string, target: ProseLink): string => `[${escapeText(text)}](${links.push(target) - 1})`;

  function writeWords(words: string): string {
    for (const entry of unusedTerms) {
      const match = entry.pattern.exec(words);
      if (!match) continue;
      unusedTerms.delete(entry);
      const end = match.index + match[0].length;
      return writeWords(words.slice(0, match.index)) + link(match[0], entry) + writeWords(words.slice(end));
    }
    return escapeText(words);
  }

  function writeFigure(figure: Figure): string {
    const target = linkTo(figure);
    if (!target || reached.has(target.from.steps)) return `\`${printValue(figure)}\``;
    reached.add(target.from.steps);
    return link(printValue(figure), target);
  }

  function writeValue(value: SentenceValue = ""): string {
    if (isSentence(value)) return write(value);
    return isFigure(value) ? writeFigure(value) : escapeText(printValue(value));
  }

  function write({ words, values }: Sentence): string {
    return words.map((part, i) => writeWords(part) + writeValue(values[i])).join("");
  }

  return { summary: write(summary), steps: steps.map(({ text }) => write(text)), notes: notes.map(write), links };
}
