import { GLOSSARY, type GlossaryEntry } from "./glossary";
import { printValue } from "./print";
import { isFigure, isSentence, type Sentence, type SentenceValue } from "./sentence";

/** CommonMark lets any ASCII punctuation be escaped, which leaves nothing that could be read as markup. */
const escapeText = (text: string): string => text.replace(/\s+/g, " ").replace(/[!-/:-@[-`{-~]/g, "\\$&");

/** Links the first use of each term in `unused`, and takes it out of that set. */
function linkTerms(words: string, unused: Set<GlossaryEntry>): string {
  for (const entry of unused) {
    const match = entry.pattern.exec(words);
    if (!match) continue;
    unused.delete(entry);
    const before = linkTerms(words.slice(0, match.index), unused);
    const after = linkTerms(words.slice(match.index + match[0].length), unused);
    return `${before}[${escapeText(match[0])}](${GLOSSARY.indexOf(entry)})${after}`;
  }
  return escapeText(words);
}

function valueMarkdown(value: SentenceValue, unused: Set<GlossaryEntry>): string {
  if (isSentence(value)) return sentenceMarkdown(value, unused);
  return isFigure(value) ? `\`${printValue(value)}\`` : escapeText(printValue(value));
}

function sentenceMarkdown({ words, values }: Sentence, unused: Set<GlossaryEntry>): string {
  return words
    .map((part, i) => linkTerms(part, unused) + (i < values.length ? valueMarkdown(values[i]!, unused) : ""))
    .join("");
}

/**
 * Returns a function that turns one explanation's sentences into Markdown, in reading order. A figure becomes a
 * code span. The first use of a tax word becomes a link to its index in the glossary. All else is plain text.
 */
export function markdownWriter(): (sentence: Sentence) => string {
  const unused = new Set(GLOSSARY);
  return (sentence) => sentenceMarkdown(sentence, unused);
}
