import { FIELD_LABELS } from '../i18n/words/fieldLabels';
import {
  buildPhraseIndex,
  buildPhraseSet,
  findNearestMeaning,
  foldText,
  foldWords,
  removeWords,
  type PhraseIndex,
} from './phrases';
import { PEOPLE, PERSON_DETAIL_WORDS, POSSESSIVES, type Person } from './vocabulary/people';
import { CONJUNCTIONS, LABELS_USED_AS_VALUES, NEUTRAL_LABEL_WORDS } from './vocabulary/prose';
import { FIELD_SYNONYMS, OTHER_TOPICS, type Topic } from './vocabulary/topics';

export interface Label {
  /** As typed. */
  text: string;
  /** `null` when the label names nobody. */
  person: Person | null;
  /** Several for a combined label such as "Height / Weight"; none for an unknown label. */
  topics: Topic[];
}

type Meaning = Omit<Label, 'text'>;
type Lookup = <Value>(index: PhraseIndex<Value>, folded: string) => Value | undefined;

const TOPIC_INDEX = buildPhraseIndex<Topic>(FIELD_LABELS, FIELD_SYNONYMS, OTHER_TOPICS);
const PERSON_INDEX = buildPhraseIndex<Person>(PEOPLE);
const POSSESSIVE_ENDINGS = ['', ...buildPhraseSet(...Object.values(POSSESSIVES))];
const DETAIL_WORDS = buildPhraseSet(PERSON_DETAIL_WORDS);
const VALUE_LIKE_LABELS = buildPhraseSet(LABELS_USED_AS_VALUES);
const NEUTRAL_WORD_SET = buildPhraseSet(NEUTRAL_LABEL_WORDS);
const TRAILING_OF = new RegExp(`of(?:${foldText('the')})?$`);
const MIN_JOINED_TOPIC_LENGTH = 3;
const CONJUNCTION = new RegExp(`[/&,+]| (?:${CONJUNCTIONS.join('|')}) `, 'i');

/** Fields whose labels are read as a person and a topic, so that they follow the rules for relatives. */
const RELATIVE_FIELD_KEYS: readonly Topic[] = [
  'father',
  'mother',
  'siblings',
  'brother',
  'sister',
  'maternalUncle',
  'paternalUncle',
  'fatherOccupation',
  'motherOccupation',
];

const findExactMeaning: Lookup = (index, folded) => index.get(folded);

export function findPerson(folded: string, lookup: Lookup = findExactMeaning): Person | undefined {
  return POSSESSIVE_ENDINGS.filter((ending) => folded.endsWith(ending))
    .map((ending) => lookup(PERSON_INDEX, folded.slice(0, folded.length - ending.length)))
    .find((person) => person !== undefined);
}

function findTopic(folded: string, lookup: Lookup): Topic | undefined {
  const topic = lookup(TOPIC_INDEX, folded);
  return topic && RELATIVE_FIELD_KEYS.includes(topic) ? undefined : topic;
}

function matchPersonAndTopic(foldedPerson: string, foldedTopic: string, lookup: Lookup): Meaning | null {
  const person = findPerson(foldedPerson, lookup);
  if (!person) return null;
  const topic = DETAIL_WORDS.has(foldedTopic) ? 'name' : findTopic(foldedTopic, lookup);
  return topic ? { person, topics: [topic] } : null;
}

/** Matches a person and a topic typed without a space between them. */
function matchJoinedWords(folded: string): Meaning | null {
  for (let index = 1; index < folded.length; index++) {
    const meaning = matchPersonAndTopic(folded.slice(0, index), folded.slice(index), findExactMeaning);
    if (meaning && folded.length - index >= MIN_JOINED_TOPIC_LENGTH) return meaning;
  }
  return null;
}

/** Matches a topic, a person, or both in either order: "Father's name", "Name of the father". */
function matchSingleLabel(text: string, lookup: Lookup): Meaning | null {
  const words = foldWords(text);
  const topic = findTopic(words.join(''), lookup);
  if (topic) return { person: null, topics: [topic] };
  const person = findPerson(words.join(''), lookup);
  if (person) return { person, topics: ['name'] };
  for (let index = 1; index < words.length; index++) {
    const head = words.slice(0, index).join('');
    const tail = words.slice(index).join('');
    // Without "of", a word before a person is more often a name than a misspelt topic: "संबोधी वधू".
    const reversedLookup = TRAILING_OF.test(head) ? lookup : findExactMeaning;
    const meaning =
      matchPersonAndTopic(head, tail, lookup) ??
      matchPersonAndTopic(tail, head.replace(TRAILING_OF, ''), reversedLookup);
    if (meaning) return meaning;
  }
  return null;
}

export function splitCombinedLabel(text: string): string[] {
  return text.split(CONJUNCTION).map((part) => part.trim());
}

function matchCombinedLabel(text: string, lookup: Lookup): Meaning | null {
  if (!CONJUNCTION.test(text)) return null;
  const parts = splitCombinedLabel(text).map((part) => matchSingleLabel(part, lookup));
  if (!parts.every((part) => part !== null)) return null;
  const people = [...new Set(parts.flatMap((part) => part.person ?? []))];
  return {
    person: people.length > 1 ? choosePersonForGroup(people) : (people[0] ?? null),
    topics: [...new Set(parts.flatMap((part) => part.topics))],
  };
}

function choosePersonForGroup(people: readonly Person[]): Person {
  return people.every((person) => person === 'sibling' || person === 'siblings')
    ? 'siblings'
    : 'otherRelative';
}

function matchLabelWithLookup(text: string, lookup: Lookup): Label | null {
  const beforeBracket = /^([^()]+)\([^()]+\)$/.exec(text)?.[1];
  const meaning =
    matchSingleLabel(text, lookup) ??
    matchCombinedLabel(text, lookup) ??
    (beforeBracket ? matchLabelWithLookup(beforeBracket, lookup) : null);
  return meaning && { ...meaning, text };
}

/** Returns the known label that `text` spells, or `null`. */
export function matchLabel(text: string): Label | null {
  return matchLabelWithLookup(text, findExactMeaning);
}

/** Like `matchLabel`, but allows neutral words such as "current", wrong letters and a missing space. */
export function matchApproximateLabel(text: string): Label | null {
  const essentialText = removeWords(text, NEUTRAL_WORD_SET);
  const variants = [...new Set([text, essentialText])];
  for (const lookup of [findExactMeaning, findNearestMeaning]) {
    const label = variants
      .map((variant) => matchLabelWithLookup(variant, lookup))
      .find((match) => match !== null);
    if (label) return { ...label, text };
  }
  const meaning = matchJoinedWords(foldText(text));
  return meaning && { ...meaning, text };
}

/** Tests the first topic of `label`. */
export function hasTopic(label: Label | null | undefined, ...topics: readonly Topic[]): boolean {
  return topics.some((topic) => topic === label?.topics[0]);
}

export function isKnownLabel(label: Label | null | undefined): boolean {
  return (label?.topics.length ?? 0) > 0;
}

export function isAboutRelative(label: Label | null | undefined): boolean {
  return (label?.person ?? 'candidate') !== 'candidate';
}

/** Whether `label` is also a common answer, such as "Business" or "स्वतःचा व्यवसाय". */
export function canBeValue(label: Label): boolean {
  const endsWithAnswer = VALUE_LIKE_LABELS.has(foldWords(label.text).pop() ?? '');
  return endsWithAnswer && !isAboutRelative(label) && !label.text.includes('/');
}

/** Whether any topic of `label` is the date or time of birth. */
export function isBirthMoment({ topics }: Label): boolean {
  return topics.some((topic) => topic === 'birth' || topic === 'birthDate' || topic === 'birthTime');
}

/** Puts `label`, unless it is empty, before the first of `lines`. */
export function prefixLabel(label: string, lines: readonly string[]): string[] {
  return lines.map((line, index) => (index === 0 && label !== '' ? `${label}: ${line}` : line));
}
