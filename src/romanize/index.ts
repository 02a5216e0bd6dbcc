import { toLatinDigits } from '../i18n/digits';
import { normalizeWord } from './normalizeWord';
import { toPhonemes } from './phonemes';
import { deleteSilentSchwas } from './schwa';
import { spellPhonemes } from './spellPhonemes';

/** Spells the Devanagari in `text` as Maharashtrian families spell it in English. */
export function romanize(text: string): string {
  return toLatinDigits(text).replace(/[\u0900-\u097F][\u0900-\u097F\u200C\u200D]*/g, (word) =>
    spellPhonemes(deleteSilentSchwas(toPhonemes(normalizeWord(word)))).replace(/^./, (letter) =>
      letter.toUpperCase(),
    ),
  );
}
