import { isSpeltWithVisarga } from '../biodata/text';
import { toLatinDigits } from '../i18n/digits';
import { normalizeWord } from './normalizeWord';
import { WORD_PATTERN } from './tokens';

const FINAL_VISARGA = /([\u0900-\u0963]{0,12})ः(?=[\s-]|$)/g;

/** Returns `text` with Latin digits and punctuation, and each Devanagari word in its normal form. */
export function normalizeInput(text: string): string {
  return (
    toLatinDigits(text)
      .replace(/॥|।।/g, '||')
      .replace(/[।॰]/g, '.')
      // The colon and the visarga look alike, and each is typed for the other.
      .replace(FINAL_VISARGA, (word, letters: string) => (isSpeltWithVisarga(letters) ? word : `${letters}:`))
      .replace(/स्वत:/g, 'स्वतः')
      .replace(WORD_PATTERN, normalizeWord)
  );
}
