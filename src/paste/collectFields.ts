import type { NewField, Section } from '../biodata/model';
import type { Language } from '../i18n/language';
import { collectCandidateEntry } from './collectCandidate';
import { collectRelativeEntry } from './collectRelative';
import type { Entry } from './entry';
import { FieldCollector } from './fieldCollector';
import { hasTopic, isAboutRelative, isKnownLabel } from './labels';
import { findSecondBiodata } from './secondBiodata';
import { getTopicSection } from './topics';

/** Sends each entry to a built-in field, a custom field or the leftover lines. */
export function collectFields(
  entries: readonly Entry[],
  language: Language,
): { fields: NewField[]; leftover: string[] } {
  const collector = new FieldCollector();
  const secondBiodataIndex = findSecondBiodata(entries);
  let nearbySection: Section = 'personal';
  entries.forEach((entry, index) => {
    const { label } = entry;
    const isBlank = entry.values.length === 0;
    if (isBlank && isKnownLabel(label)) return;
    // The page prints the current age beside the date, which an age from an old biodata would contradict.
    const isStaleAge =
      hasTopic(label, 'age') && !entry.owner && !isAboutRelative(label) && collector.hasField('birthDate');
    if (!label || isBlank || isStaleAge || index >= secondBiodataIndex) {
      collector.addLeftover(entry.sources);
    } else if (entry.owner || isAboutRelative(label)) {
      nearbySection = 'family';
      collectRelativeEntry(collector, entry, label);
    } else {
      nearbySection = getTopicSection(label.topics[0]) ?? nearbySection;
      collectCandidateEntry(collector, entry, label, entry.section ?? nearbySection);
    }
  });
  return { fields: collector.buildFields(language), leftover: collector.leftover };
}
