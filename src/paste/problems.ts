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
/** Text with readable labels needs more evidence, since "PhD" looks like a legacy word too. */
const LEGACY_THRESHOLDS = {
  withoutLabels: { wordCount: 2, ratio: 0.15 },
  withLabels: { wordCount: 6, ratio: 0.35 },
};

function isLegacyFont(text: string, threshold: { wordCount: number; ratio: number }): boolean {
  const words = text
    .split(/\s+/)
    .filter((word) => /[A-Za-z\u00C0-\u097F]/.test(word) && !word.includes('://'));
  const legacyCount = words.filter((word) => LEGACY_WORD.test(word)).length;
  return legacyCount >= threshold.wordCount && legacyCount >= words.length * threshold.ratio;
}

/** An address or a number does not count, since any notice has them. */
function isBiodataEntry({ label, values }: Entry): boolean {
  const topic = label?.topics[0];
  const isAboutPerson =
    hasTopic(label, 'birth') || (isFieldKey(topic) && getTopicSection(topic) !== 'contact');
  return isAboutPerson && values.length > 0 && label?.text !== '';
}

/** A sentence can start with "Mother" or "Work", so labels without a separator count only in numbers. */
function isBiodata(entries: readonly Entry[]): boolean {
  const biodataEntries = entries.filter(isBiodataEntry);
  const hasName = biodataEntries.some(({ label }) => hasTopic(label, 'name') && !label?.person);
  const minEntryCount = hasName ? 2 : 3;
  return (
    biodataEntries.length >= minEntryCount || biodataEntries.some(({ separator }) => separator !== 'space')
  );
}

export function findProblem(text: string, entries: readonly Entry[]): PasteProblem | null {
  const hasLabels = isBiodata(entries);
  if (isLegacyFont(text, LEGACY_THRESHOLDS[hasLabels ? 'withLabels' : 'withoutLabels'])) return 'legacy-font';
  return hasLabels ? null : 'not-a-biodata';
}
