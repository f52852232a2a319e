import type { Figure } from "./figure";

/** A string or number is shown exactly as it is, so users' text can go in one. */
export type SentenceValue = Figure | Sentence | string | number;

/** Our own words around some values. It is turned into text only when it is shown. */
export interface Sentence {
  words: readonly string[];
  values: readonly SentenceValue[];
}

/** say`Only ${share} of your profit counts.` */
export function say(words: TemplateStringsArray, ...values: SentenceValue[]): Sentence {
  return { words, values };
}

export const isSentence = (value: SentenceValue): value is Sentence => typeof value === "object" && "words" in value;
export const isFigure = (value: SentenceValue): value is Figure => typeof value === "object" && "unit" in value;
