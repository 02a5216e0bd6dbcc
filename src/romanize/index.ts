import { isSyllableInitial, parseAcronym, parseAmbiguousLetter } from './initials';
import { normalizeInput } from './normalizeInput';
import { rewritePhrases } from './phrases';
import { spellWord } from './spellWord';
import { findTerm, type Replacement } from './terms';
import { tokenizeText, type Token } from './tokens';

function spellToken(token: Token, next?: Token): string {
  const spelling = spellWord(token.word);
  const initial = spelling.charAt(0).toUpperCase();
  return isSyllableInitial(token, next) ? initial : initial + spelling.slice(1);
}

function replaceToken(token: Token, index: number, tokens: readonly Token[]): Replacement {
  const letter = parseAmbiguousLetter(token, tokens[index - 1], tokens[index + 1]);
  const term = letter === undefined ? findTerm(tokens, index) : undefined;
  if (term) return term;
  const spelling = letter ?? parseAcronym(token.word) ?? spellToken(token, tokens[index + 1]);
  return { text: spelling + token.separator, tokenCount: 1 };
}

/**
 * Spells the Devanagari in `text` as Maharashtrian families spell it in English, and translates the words of
 * the glossary. Digits become Latin; Latin text, punctuation and line breaks are kept.
 */
export function romanize(text: string): string {
  const { prefix, tokens } = tokenizeText(rewritePhrases(normalizeInput(text)));
  const parts = [prefix];
  let nextIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < nextIndex) continue;
    const replacement = replaceToken(token, index, tokens);
    parts.push(replacement.text);
    nextIndex = index + replacement.tokenCount;
  }
  return parts.join('');
}
