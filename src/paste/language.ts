import type { Language, Localized } from '../i18n/language';
import { DAY_PERIOD_NAMES, MONTH_NAMES } from '../i18n/words/calendar';
import { FIELD_LABELS } from '../i18n/words/fieldLabels';
import { SECTION_HEADINGS } from '../i18n/words/page';
import { isKnownLabel } from './labels';
import { foldWords } from './phrases';
import type { Segment } from './segments';
import { PEOPLE, POSSESSIVES } from './vocabulary/people';
import { FIELD_SYNONYMS, OTHER_TOPICS } from './vocabulary/topics';

const TABLES: readonly Localized[] = [
  FIELD_LABELS,
  FIELD_SYNONYMS,
  OTHER_TOPICS,
  PEOPLE,
  SECTION_HEADINGS,
  DAY_PERIOD_NAMES,
  MONTH_NAMES,
  [POSSESSIVES],
].flatMap((table) => Object.values(table));

const MARATHI_WORDS = new Set(TABLES.flatMap(({ mr }) => foldWords(mr)));
const HINDI_WORDS = new Set(TABLES.flatMap(({ hi }) => foldWords(hi)));

/** Positive for Hindi, negative for Marathi. */
function scoreHindi(words: readonly string[]): number {
  return words.reduce(
    (score, word) => score + Number(HINDI_WORDS.has(word)) - Number(MARATHI_WORDS.has(word)),
    0,
  );
}

/** The labels decide, since values mix scripts. Roman-script labels count as English. */
export function detectLanguage(segments: readonly Segment[]): Language {
  const labels = segments.flatMap(({ label }) => (label && isKnownLabel(label) ? label.text : []));
  const allWords = segments.flatMap(({ source }) => foldWords(source));
  const samples = labels.length > 0 ? labels : allWords;
  const latinCount = samples.filter((sample) => /^[a-z]/i.test(sample)).length;
  if (latinCount > samples.length / 2) return 'en';
  return (scoreHindi(labels.flatMap(foldWords)) || scoreHindi(allWords)) > 0 ? 'hi' : 'mr';
}
