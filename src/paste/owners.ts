import type { Entry } from './entry';
import { hasTopic, isAboutRelative, isKnownLabel } from './labels';
import { isIndentedUnder, isNestedUnder, LIST_NUMBER } from './lines';
import { buildPhraseSet, containsWord, foldText, foldWords } from './phrases';
import { WORK_TOPICS } from './topics';
import { CONTACT_WORDS } from './vocabulary/prose';
import type { Topic } from './vocabulary/topics';
import { NONE_WORDS, NUMBER_WORDS } from './vocabulary/values';

/** A relative's entry and the entries after it that describe that relative. */
interface Scope {
  relative: Entry;
  lastEntry: Entry;
  topics: Set<Topic | undefined>;
}

/** What the rest of the text says about an entry's topic. */
interface Evidence {
  candidateHasTopic: boolean;
  /** An earlier relative has an entry with the same label. */
  relativeHasLabel: boolean;
  /** The topic occurs again. Two phone numbers in a row count as one occurrence. */
  recursLater: boolean;
  next: Entry | undefined;
}

/** What families write about a relative. Any other topic is the candidate's. */
const RELATIVE_TOPICS: readonly Topic[] = [
  ...WORK_TOPICS,
  'name',
  'age',
  'birthDate',
  'maritalStatus',
  'education',
  'educationDetail',
  'phone',
  'address',
  'nativeVillage',
  'place',
];
const CONTACT_WORD_SET = buildPhraseSet(CONTACT_WORDS);
const COUNT_WORDS = buildPhraseSet(NONE_WORDS, ...Object.values(NUMBER_WORDS));

function getTopic(entry: Entry): Topic | undefined {
  return entry.label?.topics[0];
}

function isParent({ label }: Entry): boolean {
  return label?.person === 'father' || label?.person === 'mother';
}

function isFamilyContact(entry: Entry | undefined): boolean {
  return hasTopic(entry?.label, 'phone') && containsWord(entry?.label?.text ?? '', CONTACT_WORD_SET);
}

/** "Sisters: none" and "Brothers: 2" introduce nobody whom later lines could describe. */
function introducesPerson({ relative, topics }: Scope): boolean {
  const [value = ''] = relative.values;
  const isCount = value.length < 20 && foldWords(value).every((word) => COUNT_WORDS.has(word));
  return isParent(relative) || topics.has('name') || (!isCount && relative.label?.person !== 'siblings');
}

/** Returns what indentation, headings and line breaks say, or `undefined` if they leave it open. */
function isOwnedByLayout(entry: Entry, { relative, lastEntry }: Scope): boolean | undefined {
  const isHeading = entry.separator === 'end' && entry.values.length === 0;
  if (isHeading || entry.label?.person === 'candidate') return false;
  if (isParent(relative) && hasTopic(entry.label, 'address', 'nativeVillage')) return undefined;
  if (entry.line === lastEntry.lastLine)
    return relative.startsLine && entry.separator !== 'cell' ? true : undefined;
  if (isIndentedUnder(entry.line, relative.line)) return true;
  if (isNestedUnder(entry.line, relative.line)) return relative.hasInlineValue ? undefined : true;
  return lastEntry !== relative && isNestedUnder(lastEntry.line, relative.line) ? false : undefined;
}

function isRelativePhone(entry: Entry, scope: Scope, evidence: Evidence): boolean {
  const { candidateHasTopic, relativeHasLabel, recursLater, next } = evidence;
  const precedesRelative = isAboutRelative(next?.label) && hasTopic(next?.label, 'name');
  if (isFamilyContact(entry))
    return recursLater || (precedesRelative && scope.topics.size > 0) || relativeHasLabel;
  return (
    candidateHasTopic ||
    relativeHasLabel ||
    recursLater ||
    precedesRelative ||
    isFamilyContact(next) ||
    scope.topics.has('address')
  );
}

function isOwnedByTopic(entry: Entry, scope: Scope, evidence: Evidence): boolean {
  const { label, line, section } = entry;
  const { relative, topics } = scope;
  const { candidateHasTopic, recursLater } = evidence;
  const isDetached = line.startsParagraph && !relative.line.startsParagraph;
  const isInOwnParagraph = relative.line.startsParagraph && !line.startsParagraph;
  const isInFamilyBlock = section === 'family' || topics.has('name') || isInOwnParagraph;
  const isNamedSibling = relative.label?.person === 'sibling' && introducesPerson(scope);

  if (hasTopic(label, 'name')) {
    const isUnnamed = relative.values.length === 0 && !(isParent(relative) && topics.has('name'));
    return isUnnamed || (candidateHasTopic && !isParent(relative) && !line.startsParagraph);
  }
  if (hasTopic(label, ...WORK_TOPICS))
    return (
      candidateHasTopic ||
      (!isDetached && getTopic(relative) !== getTopic(entry) && (isInFamilyBlock || introducesPerson(scope)))
    );
  if (isDetached) return false;
  if (hasTopic(label, 'education', 'educationDetail', 'maritalStatus', 'age'))
    return candidateHasTopic || isInFamilyBlock || isNamedSibling;
  if (hasTopic(label, 'phone'))
    return !topics.has('phone') && introducesPerson(scope) && isRelativePhone(entry, scope, evidence);
  if (hasTopic(label, 'address', 'nativeVillage'))
    return (
      !isParent(relative) &&
      !topics.has(getTopic(entry)) &&
      introducesPerson(scope) &&
      (candidateHasTopic || recursLater)
    );
  return candidateHasTopic || topics.has('name');
}

function describesRelative(entry: Entry, scope: Scope, evidence: Evidence): boolean {
  const canDescribeRelative = hasTopic(entry.label, ...RELATIVE_TOPICS);
  return canDescribeRelative && (isOwnedByLayout(entry, scope) ?? isOwnedByTopic(entry, scope, evidence));
}

/** "2) Ajay" after the details of "1) Amit". */
function isNumberedItem({ line }: Entry): boolean {
  return LIST_NUMBER.test(line.text) && foldText(line.text) !== '' && !line.startsParagraph;
}

/** Sets `owner` on each entry that describes the relative named before it rather than the candidate. */
export function assignOwners(entries: readonly Entry[]): Entry[] {
  const lastIndexByTopic = new Map<Topic | undefined, number>();
  entries.forEach((entry, index) => {
    if (!isAboutRelative(entry.label) && entry.values.length > 0)
      lastIndexByTopic.set(getTopic(entry), index);
  });
  const candidateTopics = new Set(entries.filter(({ label }) => label?.person === 'candidate').map(getTopic));
  const relativeLabels = new Set<string>();
  let scope: Scope | null = null;

  return entries.map((entry, index) => {
    if (entry.followsHeading) scope = null;
    if (scope && !entry.label && isNumberedItem(entry)) {
      scope.topics.clear();
      return { ...entry, owner: scope.relative };
    }
    if (!entry.label || !isKnownLabel(entry.label)) return entry;
    const topic = getTopic(entry);
    if (isAboutRelative(entry.label)) {
      scope = { relative: entry, lastEntry: entry, topics: new Set(topic === 'name' ? [] : [topic]) };
      return entry;
    }
    const foldedLabel = foldText(entry.label.text);
    const evidence: Evidence = {
      candidateHasTopic: candidateTopics.has(topic),
      relativeHasLabel: relativeLabels.has(foldedLabel),
      recursLater: (lastIndexByTopic.get(topic) ?? 0) > index + (topic === 'phone' ? 1 : 0),
      next: entries[index + 1],
    };
    if (scope && describesRelative(entry, scope, evidence)) {
      scope.lastEntry = entry;
      scope.topics.add(topic);
      relativeLabels.add(foldedLabel);
      return { ...entry, owner: scope.relative };
    }
    scope = null;
    if (entry.values.length > 0) candidateTopics.add(topic);
    return entry;
  });
}
