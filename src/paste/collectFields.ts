import type { NewField, Section } from '../biodata/model';
import type { Language } from '../i18n/language';
import { collectCandidateEntry } from './collectCandidate';
import { addToRelative, collectRelativeEntry } from './collectRelative';
import type { Entry } from './entry';
import { FieldCollector } from './fieldCollector';
import { hasTopic, isAboutRelative, isKnownLabel } from './labels';
import { findSecondBiodata, removeRepeatedEntries } from './repeats';
import { getTopicSection } from './topics';

/** "Brother (married)" and "Father business" match as labels, but they also say something. */
function isOnlyLabel({ label, separator }: Entry): boolean {
  const canBeStatement = separator === 'end' && isAboutRelative(label) && !hasTopic(label, 'name');
  return isKnownLabel(label) && !canBeStatement && !label?.text.includes('(');
}

/** Sends each entry to a built-in field, a custom field or the leftover lines. */
export function collectFields(
  entries: readonly Entry[],
  language: Language,
): { fields: NewField[]; leftover: string[] } {
  const collector = new FieldCollector();
  const secondBiodataIndex = findSecondBiodata(entries);
  let nearbySection: Section = 'personal';
  for (const entry of removeRepeatedEntries(entries.slice(0, secondBiodataIndex))) {
    const { label } = entry;
    const isBlank = entry.values.length === 0;
    if (isBlank && isOnlyLabel(entry)) continue;
    // The page prints the current age beside the date, which an age from an old biodata would contradict.
    const isStaleAge =
      hasTopic(label, 'age') && !entry.owner && !isAboutRelative(label) && collector.hasField('birthDate');
    if (!label && entry.owner?.label) {
      addToRelative(collector, entry.owner.label, entry.values);
    } else if (!label || isBlank || isStaleAge) {
      collector.addLeftover(entry.sources);
    } else if (entry.owner || isAboutRelative(label)) {
      nearbySection = 'family';
      collectRelativeEntry(collector, entry, label);
    } else {
      nearbySection = getTopicSection(label.topics[0]) ?? nearbySection;
      collectCandidateEntry(collector, entry, label, entry.section ?? nearbySection);
    }
  }
  collector.addLeftover(entries.slice(secondBiodataIndex).flatMap(({ sources }) => sources));
  return { fields: collector.buildFields(language), leftover: collector.leftover };
}
