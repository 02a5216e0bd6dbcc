import { createField } from '../biodata/fields';
import { parsePhoneList } from '../biodata/phone';
import type { Entry } from './entry';
import { canBeValue, hasTopic, isAboutRelative, isKnownLabel, type Label } from './labels';
import { isIndentedUnder, isNestedUnder } from './lines';
import { buildPhraseSet, containsWord } from './phrases';
import { hasDigit } from './punctuation';
import type { Segment } from './segments';
import type { Separator } from './tokens';
import { ADDRESS_TOPICS, isFieldKey, NUMERIC_TOPICS, PHONE_TOPICS, WORK_TOPICS } from './topics';
import { findPhones } from './values/phones';
import { MESSAGE_WORDS } from './vocabulary/prose';
import type { Topic } from './vocabulary/topics';

const MESSAGE_WORD_SET = buildPhraseSet(MESSAGE_WORDS);
const PREFERENCE_TOPICS: readonly Topic[] = [
  ...WORK_TOPICS,
  'age',
  'height',
  'complexion',
  'religion',
  'caste',
  'maritalStatus',
  'diet',
  'education',
  'place',
];
const PIN_CODE = /^[\d०-९ ]{2,7}\.?$/;
const ROW_NUMBER = /^[\d०-९]{1,2}[.)]?$/;

export function isSendersMessage(text: string): boolean {
  return containsWord(text, MESSAGE_WORD_SET);
}

export function allowsSeveralLines(label: Label): boolean {
  const [topic] = label.topics;
  if (
    label.topics.length > 1 ||
    isAboutRelative(label) ||
    hasTopic(label, 'education', 'occupation', 'hobbies', ...ADDRESS_TOPICS)
  )
    return true;
  return isFieldKey(topic) && createField(topic).type === 'multiline';
}

function continuesWithText({ source, line }: Segment, entry: Entry, label: Label): boolean {
  if (isIndentedUnder(line, entry.line) && !entry.hasInlineValue) return true;
  if (hasTopic(label, ...PHONE_TOPICS)) return findPhones(source).numbers.length > 0;
  const isMessage = isSendersMessage(source) && !hasTopic(label, 'expectations', 'hobbies');
  if (entry.values.length === 0) return !(isMessage && line.startsParagraph);
  if (isMessage || line.startsParagraph || ROW_NUMBER.test(source)) return false;
  if (parsePhoneList(source)) return isAboutRelative(label);
  const isUnfinished = entry.lastLine.text.endsWith(',') || source.startsWith('(');
  return allowsSeveralLines(label) || isUnfinished || isNestedUnder(line, entry.line);
}

/** "Dist.: Wardha" and "Pune - 411001" are parts of the place above them. */
function continuesAddress({ label, line, value }: Segment, entry: Entry): boolean {
  const isPlace = hasTopic(entry.label, ...ADDRESS_TOPICS, 'birthPlace', 'motherNativePlace', 'workLocation');
  if (hasTopic(label, 'addressPart'))
    return isPlace || (isAboutRelative(entry.label) && !line.startsParagraph);
  if (hasTopic(label, 'nativeVillage')) return hasTopic(entry.label, 'address') && entry.values.length === 0;
  return isPlace && !isKnownLabel(label) && PIN_CODE.test(value);
}

/** An age, height or job below "Expectations" describes the partner. */
function continuesExpectations({ label, line, separator }: Segment, entry: Entry): boolean {
  if (!hasTopic(entry.label, 'expectations')) return false;
  if (isNestedUnder(line, entry.line)) return true;
  const isPreference = hasTopic(label, ...PREFERENCE_TOPICS) && !isAboutRelative(label);
  if (line === entry.lastLine) return isPreference;
  const isOpenList = !entry.hasInlineValue && !isNestedUnder(entry.lastLine, entry.line);
  const isAdjacent = !line.startsParagraph || entry.values.length === 0;
  return (
    isAdjacent &&
    (separator === 'space' ? isPreference || label?.person === 'candidate' : isPreference && isOpenList)
  );
}

/** "Brother - 1, sister - 2" after "Siblings" is its value. */
function continuesSiblings({ label, separator, startsLine }: Segment, entry: Entry): boolean {
  const isSibling = entry.label?.person === 'siblings' && label?.person === 'sibling';
  return isSibling && (!startsLine || separator === 'space' || separator === 'end');
}

/** A remark on a relative's own line, such as "mob. 90000 00101", stays as typed. */
function continuesRelativeLine({ label, separator, startsLine }: Segment, entry: Entry): boolean {
  if (!isAboutRelative(entry.label) || startsLine) return false;
  const isOwnNumber = entry.startsLine && separator === 'space' && hasTopic(label, ...NUMERIC_TOPICS);
  return !isKnownLabel(label) || isOwnNumber;
}

/** Text indented below a relative stays as typed, unless it starts with a field such as "Name". */
function continuesRelativeBlock({ label, line }: Segment, entry: Entry): boolean {
  if (!isAboutRelative(entry.label) || entry.hasInlineValue || !isIndentedUnder(line, entry.line))
    return false;
  return entry.values.length > 0 || entry.label?.person === 'siblings' || !isFieldKey(label?.topics[0]);
}

/** Rows such as "HSC: 72%" below "Education" list its parts. */
function continuesList({ label, line }: Segment, entry: Entry): boolean {
  const isNested = isNestedUnder(line, entry.line);
  const isList = !entry.hasInlineValue && hasTopic(entry.label, 'education', 'occupation');
  if (isKnownLabel(label)) return isList && isNested && !isFieldKey(label?.topics[0]);
  return isNested
    ? isKnownLabel(entry.label)
    : isList && hasTopic(entry.label, 'education') && !line.startsParagraph;
}

/** A value can start with a label's word, as "Job" above "Business in Pune" does. */
function isValueResemblingLabel(segment: Segment, entry: Entry, usualSeparator: Separator | null): boolean {
  const { label, line, separator, value } = segment;
  const isAwaitingValue = entry.values.length === 0;
  const isInBlock = entry.separator === 'colon' && !entry.hasInlineValue && isIndentedUnder(line, entry.line);
  if (isInBlock && (separator === 'end' || separator === 'space')) return true;
  if (label && separator === 'end')
    return isAwaitingValue && canBeValue(label) && hasTopic(entry.label, 'occupation', 'property');
  if (separator !== 'space' || usualSeparator === 'space' || hasTopic(entry.label, ...PHONE_TOPICS))
    return false;
  if (hasTopic(label, ...NUMERIC_TOPICS) && hasDigit(value)) return false;
  const repeatsTopic = label?.person === null && label.topics[0] === entry.label?.topics[0];
  const isInAddress = hasTopic(entry.label, ...ADDRESS_TOPICS) && !isFieldKey(label?.topics[0]);
  return isAwaitingValue || repeatsTopic || isInAddress || isNestedUnder(line, entry.line);
}

/** Decides whether `segment` is a further line of the value of `entry`, the entry directly before it. */
export function continuesEntry(segment: Segment, entry: Entry, usualSeparator: Separator | null): boolean {
  if (!entry.label) return false;
  if (!segment.label) return continuesWithText(segment, entry, entry.label);
  return (
    continuesAddress(segment, entry) ||
    continuesExpectations(segment, entry) ||
    continuesSiblings(segment, entry) ||
    continuesRelativeLine(segment, entry) ||
    continuesRelativeBlock(segment, entry) ||
    continuesList(segment, entry) ||
    isValueResemblingLabel(segment, entry, usualSeparator)
  );
}
