// Each part of a compound name loses its own final schwa: अमरदीप is Amar + deep, not Amra + dip.
import { toKey } from './glossary';
import { ANUSVARA, countSyllables, toPhonemes, VIRAMA } from './phonemes';

/** The last parts of compounds, with their spelling there. */
// prettier-ignore
const SUFFIXES: Readonly<Record<string, string>> = {
  // Places.
  पूर: 'pur', पुरा: 'pura', पुरी: 'puri', गाव: 'gaon', गांव: 'gaon', नगर: 'nagar', वाडी: 'wadi',
  वाडा: 'wada', खेड: 'khed', खेडा: 'kheda', गड: 'gad', गढ: 'garh', गंज: 'ganj', घाट: 'ghat', पेठ: 'peth',
  बाग: 'bag', विहार: 'vihar', नेर: 'ner',
  // Surnames.
  कर: 'kar', वार: 'war', वाल: 'wal', वंशी: 'wanshi', खेडे: 'khede', वाडे: 'wade', नवरे: 'naware', गवळी: 'gawali',
  // Given names.
  राव: 'rao', बाई: 'bai', ताई: 'tai', देवी: 'devi', साहेब: 'saheb', कुमार: 'kumar', लाल: 'lal', दास: 'das',
  राम: 'ram', राज: 'raj', नाथ: 'nath', देव: 'dev', पाल: 'pal', चंद: 'chand', चंद्र: 'chandra',
  कांत: 'kant', दीप: 'deep', जीत: 'jeet', वीर: 'veer', श्री: 'shree', प्रकाश: 'prakash', प्रसाद: 'prasad',
  प्रिया: 'priya', रत्न: 'ratna', मणी: 'mani', मित्रा: 'mitra', वर्धन: 'vardhan', शील: 'shil', शीला: 'shila',
  सेन: 'sen', श्याम: 'shyam', लता: 'lata', कला: 'kala', जी: 'ji',
};

/** The first parts of compounds, with their spelling there. */
// prettier-ignore
const PREFIXES: Readonly<Record<string, string>> = {
  जय: 'jay', ओम: 'om', प्रेम: 'prem', भीम: 'bhim', वाघ: 'wagh', वड: 'wad',
};

const MIN_STEM_SYLLABLE_COUNT = 2;

/** The spelling of a compound is `prefix`, the spelling of `stem`, and `suffix`. */
export interface Compound {
  prefix: string;
  stem: string;
  suffix: string;
}

const SUFFIX_ENTRIES = Object.entries(SUFFIXES).map(([suffix, spelling]) => ({
  key: toKey(suffix),
  spelling,
}));

function isStem(text: string): boolean {
  return (
    /^[अ-ह]/.test(text) &&
    !text.endsWith(VIRAMA) &&
    !text.endsWith(ANUSVARA) &&
    countSyllables(toPhonemes(text)) >= MIN_STEM_SYLLABLE_COUNT
  );
}

export function splitCompound(word: string): Compound | undefined {
  const wordKey = toKey(word);
  for (const { key, spelling } of SUFFIX_ENTRIES) {
    const stem = word.slice(0, -key.length);
    if (wordKey.endsWith(key) && isStem(stem)) return { prefix: '', stem, suffix: spelling };
  }
  for (const [prefix, spelling] of Object.entries(PREFIXES)) {
    const stem = word.slice(prefix.length);
    if (word.startsWith(prefix) && isStem(stem)) return { prefix: spelling, stem, suffix: '' };
  }
  return undefined;
}
