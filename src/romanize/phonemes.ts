/**
 * A word with one character per sound: bare consonants, independent vowels, anusvara and visarga.
 * The inherent vowel is explicit and there is no virama, so कांबळे is `कआंबअळए`.
 */
export type Phonemes = string;

export const SCHWA = 'अ';
export const ANUSVARA = 'ं';
export const VIRAMA = '्';

const VOWELS_BY_SIGN: Readonly<Record<string, string>> = {
  'ा': 'आ',
  'ि': 'इ',
  'ी': 'ई',
  'ु': 'उ',
  'ू': 'ऊ',
  'ृ': 'ऋ',
  'ॄ': 'ऋ',
  'ॅ': 'ॲ',
  'ॆ': 'ए',
  'े': 'ए',
  'ै': 'ऐ',
  'ॉ': 'ऑ',
  'ॊ': 'ओ',
  'ो': 'ओ',
  'ौ': 'औ',
};

export function isConsonant(phoneme = ''): boolean {
  return /[क-ह\u0958-\u095F]/.test(phoneme);
}

export function isVowel(phoneme = ''): boolean {
  return /[ऄ-औॲ]/.test(phoneme);
}

/** `word` must come from `normalizeWord`. */
export function toPhonemes(word: string): Phonemes {
  return Array.from(word, (character, index) => {
    if (character === VIRAMA) return '';
    const next = word.charAt(index + 1);
    const hasSchwa = isConsonant(character) && next !== VIRAMA && !(next in VOWELS_BY_SIGN);
    return hasSchwa ? character + SCHWA : (VOWELS_BY_SIGN[character] ?? character);
  }).join('');
}

export function countSyllables(phonemes: Phonemes): number {
  return Array.from(phonemes).filter(isVowel).length;
}
