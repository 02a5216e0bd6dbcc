const LETTERS = 'a-z\\u0900-\\u0963\\u0972';

/** Matches any of `patterns` as a whole word, which `\b` cannot do in Devanagari. Group 1 is the character before it. */
export function buildWordPattern(...patterns: RegExp[]): RegExp {
  const alternatives = patterns.map(({ source }) => source).join('|');
  return new RegExp(`(^|[^${LETTERS}])(?:${alternatives})(?![${LETTERS}])`, 'i');
}
