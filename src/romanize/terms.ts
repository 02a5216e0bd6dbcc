import { TERMS, toKey } from './glossary';
import { isJoinedToNext, type Token } from './tokens';

export interface Replacement {
  /** The English text, followed by the separator of the last replaced token. */
  text: string;
  tokenCount: number;
}

const MAX_TERM_WORD_COUNT = 4;

function translateTokens(tokens: readonly Token[]): string | undefined {
  if (!tokens.slice(0, -1).every(isJoinedToNext)) return undefined;
  const key = toKey(tokens.map(({ word }) => word).join(''));
  const separator = tokens[tokens.length - 1]?.separator ?? '';
  const abbreviation = separator.startsWith('.') ? TERMS.get(`${key}.`) : undefined;
  const definition = abbreviation ?? TERMS.get(key);
  if (!definition || (tokens.length > 1 && !definition.isPhrase)) return undefined;
  if (!abbreviation && !definition.english.endsWith('.')) return definition.english + separator;
  return definition.english + separator.replace(/^\./, '');
}

/** Returns the translation of the longest glossary term that starts at `tokens[index]`. */
export function findTerm(tokens: readonly Token[], index: number): Replacement | undefined {
  const candidates = tokens.slice(index, index + MAX_TERM_WORD_COUNT);
  for (let tokenCount = candidates.length; tokenCount > 0; tokenCount--) {
    const text = translateTokens(candidates.slice(0, tokenCount));
    if (text === undefined) continue;
    // English needs a space after an abbreviation: ता.हिंगणा is Tal. Hingna.
    const needsSpace = candidates[tokenCount - 1]?.separator === '.' && index + tokenCount < tokens.length;
    return { text: needsSpace ? `${text} ` : text, tokenCount };
  }
  return undefined;
}
