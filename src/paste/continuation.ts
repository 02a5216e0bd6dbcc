import { createField } from '../biodata/fields';
import { parsePhoneList } from '../biodata/phone';
import type { Entry } from './entry';
import { canBeValue, hasTopic, isAboutRelative, isKnownLabel, type Label } from './labels';
import { isIndentedUnder, isNestedUnder } from './lines';
import { buildPhraseSet, containsWord } from './phrases';
import { hasDigit } from './punctuation';
import type { Segment } from './segments';
import type { Separator } from './tokens';
import { ADDRESS_TOPICS, isFieldKey, NUMERIC_TOPICS, PHONE_TOPICS } from './topics';
import { findPhones } from './values/phones';
import { MESSAGE_WORDS } from './vocabulary/prose';

const MESSAGE_WORD_SET = buildPhraseSet(MESSAGE_WORDS);

export function isSendersMessage(text: string): boolean {
  return containsWord(text, MESSAGE_WORD_SET);
}

function allowsSeveralLines(label: Label): boolean {
  const [topic] = label.topics;
  if (isAboutRelative(label) || hasTopic(label, 'education', 'occupation', 'hobbies', ...ADDRESS_TOPICS))
    return true;
  return isFieldKey(topic) && createField(topic).type === 'multiline';
}

function continuesWithText({ source, line }: Segment, entry: Entry, label: Label): boolean {
  if (isIndentedUnder(line, entry.line) && !entry.hasInlineValue) return true;
  if (isSendersMessage(source) && !hasTopic(label, 'expectations', 'hobbies')) return false;
  if (entry.values.length === 0) return true;
  if (line.startsParagraph) return false;
  if (hasTopic(label, ...PHONE_TOPICS)) return findPhones(source).numbers.length > 0;
  if (parsePhoneList(source)) return isAboutRelative(label);
  const endsWithComma = entry.lastLine.text.endsWith(',');
  return (
    allowsSeveralLines(label) || endsWithComma || isNestedUnder(line, entry.line) || source.startsWith('(')
  );
}

/** Decides whether a segment that has a label of its own is nevertheless a line of the value above. */
function continuesWithLabel(
  segment: Segment,
  label: Label,
  entry: Entry,
  usualSeparator: Separator | null,
): boolean {
  const isAwaitingValue = entry.values.length === 0;
  const isNested = isNestedUnder(segment.line, entry.line);
  const isRelative = isAboutRelative(entry.label);
  const isAddress = hasTopic(entry.label, ...ADDRESS_TOPICS);
  const isField = isFieldKey(label.topics[0]);

  if (hasTopic(label, 'addressPart')) {
    const isPlace = isAddress || hasTopic(entry.label, 'birthPlace', 'motherNativePlace', 'workLocation');
    return (
      isPlace ||
      (isRelative && !segment.line.startsParagraph) ||
      (isAwaitingValue && segment.separator === 'space')
    );
  }
  if (isRelative && !entry.hasInlineValue && isIndentedUnder(segment.line, entry.line)) {
    return !isAwaitingValue || entry.label?.person === 'siblings' || !isField;
  }
  if (!isKnownLabel(label)) {
    const isListed =
      !entry.hasInlineValue && hasTopic(entry.label, 'education') && !segment.line.startsParagraph;
    const isPinCode = isAddress && /^[\d०-९ ]{2,7}\.?$/.test(segment.value);
    return (
      (isNested && isKnownLabel(entry.label)) || isListed || isPinCode || (!segment.startsLine && isRelative)
    );
  }
  if (segment.separator === 'end')
    return isAwaitingValue && canBeValue(label) && hasTopic(entry.label, 'occupation', 'property');
  if (segment.separator === 'space') {
    if (hasTopic(label, ...NUMERIC_TOPICS) && hasDigit(segment.value)) return false;
    if (usualSeparator === 'space') return false;
    const repeatsTopic = label.person === null && label.topics[0] === entry.label?.topics[0];
    return (
      isAwaitingValue ||
      isNested ||
      repeatsTopic ||
      hasTopic(entry.label, 'expectations') ||
      (isAddress && !isField)
    );
  }
  if (isAwaitingValue && hasTopic(entry.label, 'address') && hasTopic(label, 'nativeVillage'))
    return isNested;
  return (
    (isNested && !entry.hasInlineValue && !isField && hasTopic(entry.label, 'education', 'occupation')) ||
    (isNested && hasTopic(entry.label, 'expectations'))
  );
}

/** Decides whether `segment` is a further line of the value of `entry`, the entry directly before it. */
export function continuesEntry(segment: Segment, entry: Entry, usualSeparator: Separator | null): boolean {
  if (!entry.label) return false;
  return segment.label
    ? continuesWithLabel(segment, segment.label, entry, usualSeparator)
    : continuesWithText(segment, entry, entry.label);
}
