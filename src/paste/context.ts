import { replaceTopic, type Entry } from './entry';
import { hasTopic, isAboutRelative, isKnownLabel, type Label } from './labels';
import { buildPhraseSet, foldText } from './phrases';
import { BIRTH_TOPICS, WORK_TOPICS } from './topics';
import { isPhoneLine } from './values/phones';
import type { Topic } from './vocabulary/topics';

const BIRTH_TOPIC_BY_PART: Partial<Record<Topic, Topic>> = {
  date: 'birthDate',
  time: 'birthTime',
  place: 'birthPlace',
};
const HOROSCOPE_CLASSES = buildPhraseSet(
  'ब्राह्मण, विप्र, क्षत्रिय, वैश्य, शूद्र, brahmin, kshatriya, vaishya, shudra',
);
const JOB_POST_LABELS = buildPhraseSet('post, पोस्ट');
const EMAIL = /^[\w.+-]{1,64}@[\w.-]{3,255}$/;

/** A bare "Date", "Time" or "Place" takes its meaning from its own label's other topics or the label before. */
function resolveTopic(topic: Topic, label: Label, previous: Label | null): Topic {
  if (topic === 'place' && (hasTopic(label, ...WORK_TOPICS) || hasTopic(previous, ...WORK_TOPICS)))
    return 'workLocation';
  const isAboutBirth =
    label.topics.some((other) => BIRTH_TOPICS.includes(other)) || hasTopic(previous, ...BIRTH_TOPICS);
  return (isAboutBirth && BIRTH_TOPIC_BY_PART[topic]) || topic;
}

function resolveEntry(entry: Entry, previous: Label | null, hasAddress: boolean): Entry {
  const { label } = entry;
  const value = entry.values.join('\n');
  if ((!label || label.person === 'candidate') && isPhoneLine(value)) return replaceTopic(entry, 'phone');
  if (!label) return EMAIL.test(value) ? replaceTopic(entry, 'email') : entry;
  if (hasTopic(label, 'complexion') && HOROSCOPE_CLASSES.has(foldText(value)))
    return replaceTopic(entry, 'horoscope');
  if (hasTopic(label, 'addressPart') && !label.person) {
    if (JOB_POST_LABELS.has(foldText(label.text)) && entry.separator !== 'space')
      return replaceTopic(entry, 'occupation');
    if (!hasAddress) return { ...replaceTopic(entry, 'address'), values: entry.sources };
  }
  return {
    ...entry,
    label: { ...label, topics: label.topics.map((topic) => resolveTopic(topic, label, previous)) },
  };
}

/** Settles the topics that depend on an entry's position or value rather than on its label alone. */
export function resolveTopics(entries: readonly Entry[]): readonly Entry[] {
  const hasAddress = entries.some(({ label }) => hasTopic(label, 'address') && !isAboutRelative(label));
  let previous: Label | null = null;
  return entries.map((entry) => {
    const resolved = resolveEntry(entry, previous, hasAddress);
    if (isKnownLabel(resolved.label) && !hasTopic(resolved.label, 'age', 'horoscope'))
      previous = resolved.label;
    return resolved;
  });
}
