import type { Entry } from './entry';
import { hasTopic } from './labels';
import { getTopicSection, isFieldKey } from './topics';

export type PasteProblem = 'too-long' | 'legacy-font' | 'not-a-biodata';

/**
 * Fonts such as Kruti Dev, Shivaji and Shree-Lipi draw Devanagari over Latin code points, so that their
 * words have inner capitals, brackets or accented letters: जन्म is "tUe" or "OÝ_".
 */
const LEGACY_WORD =
  /[a-z][A-Z]|[A-Za-z][{}[\];^~][A-Za-z]|[\u00A1-\u00AC\u00C0-\u00FF]|^(?:uke|uko|irk|firk|ekrk|naava)\b/;
const MIN_LEGACY_WORD_COUNT = 2;
const MIN_LEGACY_WORD_RATIO = 0.15;
/** With this many labels, text is readable whatever else it holds. */
const CONVINCING_LABEL_COUNT = 3;

function isLegacyFont(text: string): boolean {
  const words = text
    .split(/\s+/)
    .filter((word) => /[A-Za-z\u00C0-\u097F]/.test(word) && !word.includes('://'));
  const legacyCount = words.filter((word) => LEGACY_WORD.test(word)).length;
  return legacyCount >= MIN_LEGACY_WORD_COUNT && legacyCount >= words.length * MIN_LEGACY_WORD_RATIO;
}

/** An address or a number does not count, since any notice has them. */
function isBiodataEntry({ label, values }: Entry): boolean {
  const topic = label?.topics[0];
  const isAboutPerson =
    hasTopic(label, 'birth') || (isFieldKey(topic) && getTopicSection(topic) !== 'contact');
  return isAboutPerson && values.length > 0 && label?.text !== '';
}

export function findProblem(text: string, entries: readonly Entry[]): PasteProblem | null {
  const biodataEntries = entries.filter(isBiodataEntry);
  if (biodataEntries.length >= CONVINCING_LABEL_COUNT) return null;
  if (isLegacyFont(text)) return 'legacy-font';
  // A sentence can start with "Mother" or "Work", so labels without a separator need the name among them.
  const hasName = biodataEntries.some(({ label }) => hasTopic(label, 'name') && !label?.person);
  const isBiodata =
    biodataEntries.some(({ separator }) => separator !== 'space') || (hasName && biodataEntries.length > 1);
  return isBiodata ? null : 'not-a-biodata';
}
