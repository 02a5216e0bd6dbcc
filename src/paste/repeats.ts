import type { Entry } from './entry';
import { hasTopic, isAboutRelative, isKnownLabel } from './labels';
import { foldText } from './phrases';
import type { Topic } from './vocabulary/topics';

/** Topics that one biodata states only once. */
const SINGLE_TOPICS: readonly Topic[] = ['birth', 'birthDate', 'age', 'height', 'education', 'occupation'];

function isCandidateEntry(entry: Entry, topic: Topic): boolean {
  return (
    hasTopic(entry.label, topic) && !entry.owner && !isAboutRelative(entry.label) && entry.values.length > 0
  );
}

/** Returns the index at which another person's biodata starts, or the length of `entries`. */
export function findSecondBiodata(entries: readonly Entry[]): number {
  const [first, ...others] = entries.filter((entry) => isCandidateEntry(entry, 'name'));
  const firstName = foldText(first?.values[0] ?? '');
  const second = others.find((entry) => foldText(entry.values[0] ?? '') !== firstName);
  if (!second) return entries.length;
  const index = entries.indexOf(second);
  const halves = [entries.slice(0, index), entries.slice(index)];
  const repeatsTopic = SINGLE_TOPICS.some((topic) =>
    halves.every((half) => half.some((entry) => isCandidateEntry(entry, topic))),
  );
  return repeatsTopic ? index : entries.length;
}

/** Drops exact repeats, as when a message is pasted twice. Two relatives can share a line such as "Job: Teacher". */
export function removeRepeatedEntries(entries: readonly Entry[]): Entry[] {
  const seenTexts = new Set<string>();
  const repeats = new Set<Entry>();
  for (const entry of entries) {
    const text = [
      isKnownLabel(entry.label) ? '' : entry.section,
      entry.owner?.label?.person,
      ...entry.sources,
    ].join('\n');
    if (seenTexts.has(text) && (!entry.owner || repeats.has(entry.owner))) repeats.add(entry);
    seenTexts.add(text);
  }
  return entries.filter((entry) => !repeats.has(entry));
}
