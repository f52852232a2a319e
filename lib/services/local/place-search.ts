/** A place that a profile can name. */
export interface Locality {
  /** What `Profile.locality` holds. */
  value: string;
  label: string;
  /** Tells apart places that share a name. */
  detail?: string;
}

/** A locality with its words worked out once, so that each keystroke only compares them. */
export interface IndexedLocality {
  locality: Locality;
  /** Every way to write the place in full, with no spaces. */
  names: string[];
  nameWords: string[];
  otherWords: string[];
}

const ABBREVIATIONS = new Map([
  ["boro", "borough"],
  ["co", "county"],
  ["ft", "fort"],
  ["mt", "mount"],
  ["st", "saint"],
  ["twp", "township"],
  ["vlly", "valley"],
]);

const KINDS_OF_PLACE = ["county", "city", "township", "borough", "town"];

function wordsOf(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replace(/['’‘`]/g, "")
      .match(/[a-z0-9]+/g) ?? []
  );
}

const spelledOut = (word: string): string => ABBREVIATIONS.get(word) ?? word;
const fullWordsOf = (text: string): string[] => wordsOf(text).map(spelledOut);

/** `aliases` are other names for the whole place. `keywords` only help a search to find it. */
export function indexLocality(locality: Locality, aliases: readonly string[] = [], keywords = ""): IndexedLocality {
  const nameWords = fullWordsOf(locality.label);
  const shortName = KINDS_OF_PLACE.includes(nameWords.at(-1)!) ? nameWords.slice(0, -1) : nameWords;
  const otherNames = [locality.value, ...aliases].map(fullWordsOf);
  return {
    locality,
    names: [nameWords, shortName, ...otherNames].map((words) => words.join("")),
    nameWords,
    otherWords: [...otherNames.flat(), ...fullWordsOf(`${locality.detail ?? ""} ${keywords}`)],
  };
}

/** The one place that the text names in full. */
export function placeNamed(index: readonly IndexedLocality[], text: string): Locality | undefined {
  const name = fullWordsOf(text).join("");
  const found = index.filter(({ names }) => names.includes(name));
  return found.length === 1 ? found[0]!.locality : undefined;
}

/** The places that match what has been typed so far, best first and otherwise in the index's order. */
export function placesMatching(index: readonly IndexedLocality[], query: string): Locality[] {
  const typed = wordsOf(query);
  // "St" may be short for Saint or the start of State College, so both readings count.
  const full = typed.map(spelledOut);
  const typedName = typed.join("");
  const fullName = full.join("");
  const isIn = (words: string[], i: number): boolean =>
    words.some((word) => word.startsWith(typed[i]!) || word === full[i]);

  const rankOf = ({ names, nameWords, otherWords }: IndexedLocality): number | undefined => {
    if (names.includes(fullName)) return 0;
    if (names.some((name) => name.startsWith(typedName) || name.startsWith(fullName))) return 1;
    if (!typed.every((_, i) => isIn(nameWords, i) || isIn(otherWords, i))) return undefined;
    return 2 + typed.filter((_, i) => !isIn(nameWords, i)).length;
  };

  const matches: { locality: Locality; rank: number }[] = [];
  for (const place of index) {
    const rank = rankOf(place);
    if (rank !== undefined) matches.push({ locality: place.locality, rank });
  }
  return matches.sort((a, b) => a.rank - b.rank).map(({ locality }) => locality);
}
