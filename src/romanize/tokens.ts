/** Devanagari letters and signs, as the content of a character class. Digits and punctuation are excluded. */
export const LETTERS = '\\u0900-\\u0963\\u0971-\\u097F\\uA8E0-\\uA8FF';

export const WORD_PATTERN = new RegExp(`[${LETTERS}][${LETTERS}\\u200C\\u200D]*`, 'g');

export interface Token {
  word: string;
  /** Everything up to the next Devanagari word, Latin text included. */
  separator: string;
}

export function tokenizeText(text: string): { prefix: string; tokens: Token[] } {
  const words = text.match(WORD_PATTERN) ?? [];
  const [prefix = '', ...separators] = text.split(WORD_PATTERN);
  return { prefix, tokens: words.map((word, index) => ({ word, separator: separators[index] ?? '' })) };
}

/** Whether `token` and the next word can belong to one phrase or abbreviation. */
export function isJoinedToNext(token: Token): boolean {
  return /^[ .-]{1,3}$/.test(token.separator);
}
