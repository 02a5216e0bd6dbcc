import { countCharacters } from '../biodata/text';
import type { Language } from '../i18n/language';
import { PAGE_WORDS } from '../i18n/words/page';

/** At up to four UTF-8 bytes a character, this leaves room for the suffix within 255 bytes. */
const MAX_NAME_LENGTH = 50;
/** Letters, vowel signs, digits and joiners. Anything else could be a path or URI delimiter. */
const WORD = /[\p{L}\p{M}\p{N}\u200C\u200D]+/gu;

/** Returns the file name without its extension. A long name is shortened by whole words. */
export function buildBaseName(personName: string, language: Language, { hasOmissions = false } = {}): string {
  const words: string[] = [];
  for (const word of personName.match(WORD) ?? []) {
    if (countCharacters([...words, word].join(' ')) > MAX_NAME_LENGTH) break;
    words.push(word);
  }
  // A copy with omissions is named differently, so that it is not mistaken for the full one.
  const suffix = hasOmissions ? PAGE_WORDS.shortFileNameSuffix : PAGE_WORDS.fileNameSuffix;
  return [...words, suffix[language]].join(' ');
}
