import { trimCharacters } from '../biodata/text';
import { isSendersMessage } from './continuation';
import type { Entry } from './entry';
import { hasTopic, isAboutRelative, isKnownLabel, type Label } from './labels';
import { buildPhraseSet, foldText, foldWords, splitWords } from './phrases';
import { BIRTH_TOPICS, isFieldKey, WORK_TOPICS } from './topics';
import { isPhoneLine } from './values/phones';
import { HONORIFICS } from './vocabulary/prose';
import type { Topic } from './vocabulary/topics';

const BIRTH_TOPIC_BY_PART: Partial<Record<Topic, Topic>> = {
  date: 'birthDate',
  time: 'birthTime',
  place: 'birthPlace',
};
const HONORIFIC_SET = buildPhraseSet(HONORIFICS);
const HOROSCOPE_CLASSES = buildPhraseSet(
  'ब्राह्मण, विप्र, क्षत्रिय, वैश्य, शूद्र, brahmin, kshatriya, vaishya, shudra',
);
const JOB_POST_LABELS = buildPhraseSet('post, पोस्ट');
const EMAIL = /^[\w.+-]{1,64}@[\w.-]{3,255}$/;
const MAX_NAME_WORD_COUNT = 4;

function withTopic(entry: Entry, topic: Topic): Entry {
  return {
    ...entry,
    label: { text: entry.label?.text ?? '', person: entry.label?.person ?? null, topics: [topic] },
  };
}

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
  if ((!label || label.person === 'candidate') && isPhoneLine(value)) return withTopic(entry, 'phone');
  if (!label) return EMAIL.test(value) ? withTopic(entry, 'email') : entry;
  if (hasTopic(label, 'complexion') && HOROSCOPE_CLASSES.has(foldText(value)))
    return withTopic(entry, 'horoscope');
  if (hasTopic(label, 'addressPart') && !label.person) {
    if (JOB_POST_LABELS.has(foldText(label.text)) && entry.separator !== 'space')
      return withTopic(entry, 'occupation');
    if (!hasAddress) return { ...withTopic(entry, 'address'), values: entry.sources };
  }
  return {
    ...entry,
    label: { ...label, topics: label.topics.map((topic) => resolveTopic(topic, label, previous)) },
  };
}

function startsWithHonorific(text: string): boolean {
  return HONORIFIC_SET.has(foldWords(text)[0] ?? '');
}

function resemblesName(text: string): boolean {
  const wordCount = foldWords(text).filter((word) => !HONORIFIC_SET.has(word)).length;
  const hasOnlyWords = splitWords(text).join('') === text.replace(/[ .]/g, '');
  return (
    hasOnlyWords &&
    wordCount >= 2 &&
    wordCount <= MAX_NAME_WORD_COUNT &&
    !/\b[a-z]/.test(text) &&
    !isSendersMessage(text)
  );
}

/** Without a name label, the only name above the first field is the headline, as on the app's own page. */
function labelHeadline(entries: readonly Entry[]): readonly Entry[] {
  const firstRelativeIndex = entries.findIndex(({ label }) => isAboutRelative(label));
  const ownEntries =
    firstRelativeIndex < 0 || entries[firstRelativeIndex]?.hasInlineValue
      ? entries
      : entries.slice(0, firstRelativeIndex);
  if (ownEntries.some(({ label }) => hasTopic(label, 'name') && !isAboutRelative(label))) return entries;
  const firstFieldIndex = entries.findIndex(
    ({ label }) => isFieldKey(label?.topics[0]) || hasTopic(label, 'birth'),
  );
  const names = entries
    .slice(0, Math.max(firstFieldIndex, 0))
    .map((entry) => ({ entry, text: trimCharacters(entry.values.join(' ')) }))
    .filter(({ entry, text }) => !entry.label && !/[।॥]/.test(entry.line.text) && resemblesName(text));
  const [headline, ...others] =
    names.length > 1 ? names.filter(({ text }) => startsWithHonorific(text)) : names;
  if (!headline || others.length > 0) return entries;
  return entries.map((entry) =>
    entry === headline.entry ? { ...withTopic(entry, 'name'), values: [headline.text] } : entry,
  );
}

/** Settles the topics that depend on an entry's position or value rather than on its label alone. */
export function resolveTopics(entries: readonly Entry[]): readonly Entry[] {
  const hasAddress = entries.some(({ label }) => hasTopic(label, 'address') && !isAboutRelative(label));
  let previous: Label | null = null;
  const resolvedEntries = entries.map((entry) => {
    const resolved = resolveEntry(entry, previous, hasAddress);
    if (isKnownLabel(resolved.label) && !hasTopic(resolved.label, 'age', 'horoscope'))
      previous = resolved.label;
    return resolved;
  });
  return labelHeadline(resolvedEntries);
}
