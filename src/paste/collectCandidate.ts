import type { FieldKey, Section } from '../biodata/model';
import { trimCharacters } from '../biodata/text';
import type { Entry } from './entry';
import type { FieldCollector } from './fieldCollector';
import { hasTopic, isBirthMoment, prefixLabel, type Label } from './labels';
import { buildPhraseSet, containsWord, foldText } from './phrases';
import { hasDigit } from './punctuation';
import { getTopicSection, isFieldKey, PHONE_TOPICS } from './topics';
import { readBloodGroup } from './values/bloodGroup';
import { readDate } from './values/date';
import { readHeight } from './values/height';
import { findPhones } from './values/phones';
import type { Reading } from './values/reading';
import { readTime, removeClockWords } from './values/time';
import { UNKNOWN_VALUES, WEEKDAYS } from './vocabulary/values';

const READERS: Partial<Record<FieldKey, (text: string) => Reading | null>> = {
  birthDate: readDate,
  birthTime: readTime,
  height: readHeight,
  bloodGroup: readBloodGroup,
};

/** Fields that gather every entry with their topic. A repeat of any other topic becomes a custom field. */
const LIST_KEYS: readonly FieldKey[] = [
  'education',
  'occupation',
  'hobbies',
  'expectations',
  'relatives',
  'property',
];
const UNKNOWN_VALUE_SET = buildPhraseSet(UNKNOWN_VALUES);
const WEEKDAY_SET = buildPhraseSet(WEEKDAYS);

function isUnknownValue(text: string): boolean {
  return UNKNOWN_VALUE_SET.has(foldText(text));
}

/** Fills `key` from `text` if it is readable and contradicts no earlier value. Returns the unread text. */
function collectReading(collector: FieldCollector, key: FieldKey, text: string): string {
  const reading = READERS[key]?.(text);
  if (!reading) return text;
  if (!collector.hasField(key)) collector.addLines(key, [reading.value]);
  return collector.getLines(key)[0] === reading.value ? reading.remainder : text;
}

/** Collects a date, time and place that share one value. Returns the unread text. */
function collectBirth(collector: FieldCollector, label: Label, text: string): string {
  const afterDate = collectReading(collector, 'birthDate', text);
  const afterTime = collectReading(collector, 'birthTime', afterDate);
  if (afterTime === text) return text;
  const remainder = removeClockWords(afterTime);
  const expectsPlace = hasTopic(label, 'birth') || label.topics.includes('birthPlace');
  const isPlace =
    remainder !== '' &&
    !hasDigit(remainder) &&
    !containsWord(remainder, WEEKDAY_SET) &&
    !isUnknownValue(remainder);
  if (!expectsPlace || !isPlace || collector.hasField('birthPlace')) return remainder;
  collector.addLines('birthPlace', [remainder.startsWith('(') ? trimCharacters(remainder, '()') : remainder]);
  return '';
}

function collectPhones(collector: FieldCollector, entry: Entry): void {
  const { numbers, hasOtherContent } = findPhones(entry.values.join('\n'));
  const keys: FieldKey[] = hasTopic(entry.label, 'phone') ? ['phone', 'secondPhone'] : ['secondPhone'];
  let isComplete = !hasOtherContent && numbers.length > 0;
  for (const number of numbers) {
    if (keys.some((key) => collector.getLines(key)[0] === number)) continue;
    const freeKey = keys.find((key) => !collector.hasField(key));
    if (freeKey) collector.addLines(freeKey, [number]);
    else isComplete = false;
  }
  if (!isComplete) collector.addLeftover(entry.sources);
}

function collectText(
  collector: FieldCollector,
  { values }: Entry,
  label: Label,
  nearbySection: Section,
): void {
  const [topic] = label.topics;
  if (isFieldKey(topic) && (!collector.hasField(topic) || LIST_KEYS.includes(topic))) {
    collector.addLines(topic, values);
  } else {
    collector.addCustomLines(label.text, getTopicSection(topic) ?? nearbySection, values);
  }
}

/** Collects an entry about the candidate. An unknown label becomes a custom field in `nearbySection`. */
export function collectCandidateEntry(
  collector: FieldCollector,
  entry: Entry,
  label: Label,
  nearbySection: Section,
): void {
  const [topic] = label.topics;
  const text = entry.values.join('\n');

  function addUnreadText(unreadText: string): void {
    if (unreadText === text) collector.addLeftover(entry.sources);
    else if (unreadText !== '') collector.addLeftover(prefixLabel(label.text, unreadText.split('\n')));
  }

  if (isUnknownValue(text)) addUnreadText(text);
  else if (hasTopic(label, ...PHONE_TOPICS)) collectPhones(collector, entry);
  else if (isBirthMoment(label)) addUnreadText(collectBirth(collector, label, text));
  else if (topic === 'height' || topic === 'bloodGroup')
    addUnreadText(collectReading(collector, topic, text));
  else collectText(collector, entry, label, nearbySection);
}
