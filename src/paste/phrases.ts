import { distance } from 'fastest-levenshtein';

/** Latin and Devanagari letters with their joiners. The visarga is excluded: it is often typed for a colon. */
export const WORD = /[A-Za-z\u0900-\u0902\u0904-\u0963\u0971-\u097F\u200C\u200D]+/g;

/** Spelling differences that do not change a word's meaning. */
const FOLDED_SPELLINGS: Readonly<Record<string, string>> = {
  ...{ 'ी': 'ि', 'ू': 'ु', ई: 'इ', ऊ: 'उ', 'ॉ': 'ा', ऑ: 'आ', 'ॅ': 'े', 'ै': 'े' },
  ...{ श: 'स', ष: 'स', ण: 'न', ळ: 'ल' },
  ...{ ee: 'i', oo: 'u', ie: 'ei', ph: 'f', w: 'v', z: 'j' },
};
const FOLDED_SPELLING = new RegExp(Object.keys(FOLDED_SPELLINGS).join('|'), 'g');
/** Chandrabindu, anusvara, nukta, virama and joiners. */
const OPTIONAL_MARK = /[\u0901\u0902\u093C\u094D\u200C\u200D]/g;

const MIN_LENGTH_FOR_TRANSPOSITION = 4;
const MIN_LENGTH_FOR_ONE_TYPO = 5;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;

/** Maps folded phrases to their meanings. */
export type PhraseIndex<Meaning> = ReadonlyMap<string, Meaning>;
type FoldedWords = Pick<ReadonlySet<string>, 'has'>;

export function splitWords(text: string): string[] {
  return text.match(WORD) ?? [];
}

function foldWord(word: string): string {
  return word
    .toLowerCase()
    .normalize('NFD')
    .replace(OPTIONAL_MARK, '')
    .replace(FOLDED_SPELLING, (spelling) => FOLDED_SPELLINGS[spelling] ?? spelling)
    .replace(/([bcdgjkst])h+/g, '$1')
    .replace(/([a-z])\1+/g, '$1');
}

export function foldWords(text: string): string[] {
  return splitWords(text).map(foldWord);
}

/** Returns a lookup key that ignores case, spaces, punctuation, digits and common spelling differences. */
export function foldText(text: string): string {
  return foldWords(text).join('');
}

function expandPattern(pattern: string): string[] {
  let phrases = [''];
  for (const slot of pattern.trim().split(/\s+/)) {
    const choices = slot.split('|').map(foldText);
    if (slot.startsWith('[')) choices.push('');
    phrases = phrases.flatMap((phrase) => choices.map((choice) => phrase + choice));
  }
  return phrases.filter((phrase) => phrase !== '');
}

/** Folds comma-separated `patterns`, in which `a|b` is a choice of words and `[a|b]` an optional one. */
export function buildPhraseSet(...patterns: string[]): ReadonlySet<string> {
  return new Set(patterns.join(',').split(',').flatMap(expandPattern));
}

/** Indexes tables of patterns by phrase. A later table overrides an earlier one. */
export function buildPhraseIndex<Meaning extends string>(
  ...tables: Partial<Record<Meaning, string | Readonly<Record<string, string>>>>[]
): PhraseIndex<Meaning> {
  const index = new Map<string, Meaning>();
  for (const table of tables) {
    for (const meaning of Object.keys(table) as Meaning[]) {
      const patterns = table[meaning] ?? '';
      const patternList: string[] = typeof patterns === 'string' ? [patterns] : Object.values(patterns);
      buildPhraseSet(...patternList).forEach((phrase) => index.set(phrase, meaning));
    }
  }
  return index;
}

function listTranspositions(text: string): string[] {
  return Array.from(
    text.slice(1),
    (letter, index) => text.slice(0, index) + letter + text[index] + text.slice(index + 2),
  );
}

/** Returns the meaning of the phrases nearest to `folded`, unless they are too distant or disagree. */
export function findNearestMeaning<Meaning>(
  index: PhraseIndex<Meaning>,
  folded: string,
): Meaning | undefined {
  if (index.has(folded) || folded.length < MIN_LENGTH_FOR_TRANSPOSITION) return index.get(folded);
  const transposed = listTranspositions(folded).find((phrase) => index.has(phrase));
  if (transposed || folded.length < MIN_LENGTH_FOR_ONE_TYPO) return index.get(transposed ?? folded);
  let maxDistance = folded.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
  const meanings = new Set<Meaning>();
  index.forEach((meaning, phrase) => {
    if (Math.abs(phrase.length - folded.length) > maxDistance || phrase[0] !== folded[0]) return;
    const editDistance = distance(phrase, folded);
    if (editDistance > maxDistance) return;
    if (editDistance < maxDistance) meanings.clear();
    maxDistance = editDistance;
    meanings.add(meaning);
  });
  return meanings.size === 1 ? [...meanings][0] : undefined;
}

export function containsWord(text: string, words: FoldedWords): boolean {
  return foldWords(text).some((word) => words.has(word));
}

export function removeWords(text: string, words: FoldedWords): string {
  return text.replace(WORD, (word) => (words.has(foldWord(word)) ? '' : word));
}
