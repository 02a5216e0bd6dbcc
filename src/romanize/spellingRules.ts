import type { Phonemes } from './phonemes';

/** The spelling of each phoneme where no contextual rule applies. */
// prettier-ignore
export const DEFAULT_SPELLINGS: Readonly<Record<string, string>> = {
  अ: 'a', आ: 'a', इ: 'i', ई: 'i', उ: 'u', ऊ: 'u', ऋ: 'ru', ॠ: 'ru', ऌ: 'lu',
  ए: 'e', ऎ: 'e', ऐ: 'ai', ओ: 'o', ऒ: 'o', औ: 'au', 'ॲ': 'a', ऑ: 'o',
  क: 'k', ख: 'kh', ग: 'g', घ: 'gh', ङ: 'n',
  च: 'ch', छ: 'chh', ज: 'j', झ: 'z', ञ: 'n',
  ट: 't', ठ: 'th', ड: 'd', ढ: 'dh', ण: 'n',
  त: 't', थ: 'th', द: 'd', ध: 'dh', न: 'n',
  प: 'p', फ: 'f', ब: 'b', भ: 'bh', म: 'm',
  य: 'y', र: 'r', ल: 'l', ळ: 'l', व: 'v',
  श: 'sh', ष: 'sh', स: 's', ह: 'h',
  '\u095B': 'z', '\u095E': 'f', 'ं': 'n', 'ः': 'h', ॐ: 'om',
};

export interface SpellingRule {
  phonemes: Phonemes;
  /** Tested on the preceding phonemes; `^` is the start of the word. */
  before?: RegExp;
  /** Tested on the following phonemes; `$` is the end of the word. */
  after?: RegExp;
  spelling: string;
}

/** Every `before` and `after` pattern must match fewer phonemes than this. */
export const CONTEXT_LENGTH = 8;

/** The first matching rule applies. Silent schwas are already deleted. */
export const SPELLING_RULES: readonly SpellingRule[] = [
  // Conjuncts.
  { phonemes: 'जञ', spelling: 'dny' }, // Pradnya
  { phonemes: 'कषम', before: /लअ$/, spelling: 'xm' }, // Laxman
  { phonemes: 'चछ', spelling: 'cch' }, // Macchindra
  { phonemes: 'ठठ', spelling: 'tth' }, // Vitthal
  { phonemes: 'वह', before: /^$/, spelling: 'v' }, // Victor

  // The anusvara.
  { phonemes: 'ंह', before: /सइ$/, after: /^$/, spelling: 'ngh' }, // Singh
  { phonemes: 'ं', after: /^[पफबभम]|^$/, spelling: 'm' }, // Kamble, Mangalam

  // व is w before a, except in Sanskrit stems.
  { phonemes: 'व', before: /(शइ|दए|जई|भआ|^नअ|^रए|^सए|यउ|शरआ|^सउ|^अ)$/, spelling: 'v' }, // Shivaji, Bhavana
  { phonemes: 'व', after: /^अणय/, spelling: 'v' }, // Lavanya
  { phonemes: 'व', before: /[आर]$/, after: /^अत[इई]$/, spelling: 'v' }, // Kalavati, Parvati
  { phonemes: 'व', after: /^अल[इई]$/, spelling: 'v' }, // Borivali
  { phonemes: 'व', before: /^$/, after: /^अ(?![टठडळझ])/, spelling: 'v' }, // Vasant, but Wadala
  { phonemes: 'व', before: /र$/, after: /^[अआ]$/, spelling: 'v' }, // Apurva
  { phonemes: 'व', after: /^[अआ]/, spelling: 'w' }, // Waghmare, Sawant
  { phonemes: 'व', before: /[शसद]$/, spelling: 'w' }, // Ashwini

  // फ is ph at the start of a word.
  { phonemes: 'फ', before: /^$/, after: /^(?![उऊ]ल[क-ह])/, spelling: 'ph' }, // Phaltan, but Fulzele

  // Vowels.
  { phonemes: 'व', before: /.गआ$/, after: /^$/, spelling: 'on' }, // Shegaon
  { phonemes: 'य', before: /रआ$/, after: /^[क-ह]|^$/, spelling: 'i' }, // Raipur
  { phonemes: 'ई', before: /^द$/, after: /^प/, spelling: 'ee' }, // Deepak
  { phonemes: 'ई', before: /^[क-ह]$/, after: /^[नणमल]आ/, spelling: 'ee' }, // Meena, Veena
];
