import { trimCharacters } from '../../biodata/text';
import { toLatinDigits } from '../../i18n/digits';
import { buildPhraseIndex, foldText, WORD } from '../phrases';
import { hasContent } from '../punctuation';
import { NUMBER_WORDS } from '../vocabulary/values';

/** A value in its stored form, and the typed text that is not part of it. */
export interface Reading {
  value: string;
  remainder: string;
}

/** Dates, times, heights and blood groups are not looked for in longer text. */
export const MAX_READING_LENGTH = 160;

const NUMBER_INDEX = buildPhraseIndex<string>(NUMBER_WORDS);
const ALTERNATIVE = /(?:^|\s)(?:किंवा|अथवा|ते|या|से|or|to|between)(?:\s|$)|\?/i;

export function replaceNumberWords(text: string): string {
  return toLatinDigits(text).replace(WORD, (word) => NUMBER_INDEX.get(foldText(word)) ?? word);
}

/** Returns `text` without the range from `start` to `end`, or '' if only punctuation remains. */
export function removeRange(text: string, start: number, end: number): string {
  const remainder = `${text.slice(0, start).trimEnd()} ${text.slice(end).trimStart()}`.replace(/\( ?\)/, '');
  return hasContent(remainder) ? trimCharacters(remainder.replace(/^ ?\./, '')) : '';
}

/** Whether `remainder` makes the value beside it one of several possibilities. */
export function offersAlternative(remainder: string): boolean {
  return ALTERNATIVE.test(remainder);
}

export function removeBracketed(text: string): string {
  return text.replace(/\([^()]*\)/g, '');
}
