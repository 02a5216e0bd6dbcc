import { MAX_LABEL_LENGTH } from '../biodata/limits';
import { startsWithHeaderPhrase } from './header';
import {
  canBeValue,
  hasTopic,
  isAboutRelative,
  isKnownLabel,
  matchLabel,
  matchApproximateLabel,
  type Label,
} from './labels';
import { LIST_NUMBER } from './lines';
import { hasContent, hasDigit } from './punctuation';
import { tokenizeLine, type Separator, type Token } from './tokens';
import { isFieldKey, NUMERIC_TOPICS } from './topics';

/** A run of words that could be a label. */
interface Span {
  text: string;
  start: number;
  valueStart: number;
  separator: Separator;
  delimiter: Token['delimiter'];
  hasNumericValue: boolean;
}

export interface LabelMatch extends Span {
  label: Label;
}

const MAX_LABEL_WORD_COUNT = 7;
const MAX_INNER_LABEL_WORD_COUNT = 4;
const MAX_UNKNOWN_LABEL_WORD_COUNT = 5;

function hasExplicitSeparator({ separator }: Span): boolean {
  return separator === 'colon' || separator === 'dash' || separator === 'cell';
}

/** Returns the spans that start at the first of `tokens`, longest first. */
function listSpans(line: string, tokens: readonly Token[]): Span[] {
  const [first] = tokens;
  const spans: Span[] = [];
  if (!first) return spans;
  for (const { labelEnd, valueStart, separator } of tokens) {
    if (labelEnd - first.start > MAX_LABEL_LENGTH) break;
    const text = line.slice(first.start, labelEnd);
    if (/[1-9१-९][^)]/.test(text)) break;
    const crossesSeparator = /\t|\s[-–—]|[-–—]\s|\.\./.test(text);
    if (separator !== 'other' && (separator === 'colon' || !crossesSeparator)) {
      const hasNumericValue = hasDigit(line.slice(valueStart, valueStart + 2));
      spans.unshift({
        text,
        start: first.start,
        valueStart,
        separator,
        delimiter: first.delimiter,
        hasNumericValue,
      });
    }
    if (separator === 'colon') break;
  }
  return spans;
}

function matchFirst(spans: readonly Span[], match: (text: string) => Label | null): LabelMatch | null {
  for (const span of spans) {
    const label = match(span.text.replace(/\t/g, ' '));
    if (label) return { ...span, label };
  }
  return null;
}

function createUnknownLabel(text: string): Label | null {
  const isPlausible =
    text.split(' ').length <= MAX_UNKNOWN_LABEL_WORD_COUNT &&
    !/[,!?।॥]| [-–—] /.test(text) &&
    text.includes('(') === text.includes(')');
  const isUrlScheme = /https?$/i.test(text);
  return isPlausible && !isUrlScheme && !startsWithHeaderPhrase(text)
    ? { text, person: null, topics: [] }
    : null;
}

/** "आयु 30" is an age, but "आयु. कमला" is an honorific and a name. */
function canOmitSeparator({ label, hasNumericValue }: LabelMatch): boolean {
  return !hasTopic(label, 'age', 'birth', 'date') || hasNumericValue;
}

function findLeadingLabel(line: string, tokens: readonly Token[]): LabelMatch | null {
  const spans = listSpans(line, tokens.slice(0, MAX_LABEL_WORD_COUNT));
  const explicitSpans = spans.filter(hasExplicitSeparator);
  const known = matchFirst(spans, matchLabel);
  if (
    known &&
    (known.separator !== 'space' || (hasTopic(known.label, 'addressPart') && known.text.endsWith('.')))
  )
    return known;
  return (
    matchFirst(explicitSpans.slice(-2), matchApproximateLabel) ??
    matchFirst(
      explicitSpans.filter((span) => span.separator === 'colon'),
      createUnknownLabel,
    ) ??
    (known && canOmitSeparator(known) ? known : null) ??
    matchFirst(explicitSpans.slice(-1), createUnknownLabel)
  );
}

/** A number before a label is a serial number, except in "2 brothers". */
function canFollowPrefix(match: LabelMatch, prefix: string): boolean {
  if (prefix.endsWith('(')) return false;
  if (!hasContent(prefix.replace(LIST_NUMBER, ''))) return true;
  const isSibling = match.label.person === 'sibling';
  return (
    /^[\d०-९]{1,2}[ -]{1,3}$/.test(prefix) &&
    hasExplicitSeparator(match) &&
    isKnownLabel(match.label) &&
    !isSibling
  );
}

/** Decides whether known words inside the value of `current` start another field. */
function startsField(match: LabelMatch, current: LabelMatch | undefined): boolean {
  const { label, separator, delimiter } = match;
  if (hasTopic(label, 'addressPart', 'notLabel')) return false;
  const isNumeric = match.hasNumericValue && hasTopic(label, ...NUMERIC_TOPICS) && !isAboutRelative(label);
  if (!current && delimiter !== null) return hasExplicitSeparator(match) || isNumeric;
  if (!current) return separator === 'colon' || (isNumeric && hasTopic(label, 'phone'));

  const isFirstWordOfValue = match.start === current.valueStart;
  const repeatsTopic = label.topics[0] === current.label.topics[0] && label.person === current.label.person;
  const isBareName = hasTopic(label, 'name') && label.person === null;
  if (isFirstWordOfValue && separator === 'colon')
    return !(canBeValue(label) && hasTopic(current.label, 'occupation', 'property'));
  if (isFirstWordOfValue && isKnownLabel(current.label)) return separator === 'cell' && !canBeValue(label);
  if (delimiter === null && (repeatsTopic || isBareName)) return false;

  switch (separator) {
    case 'colon':
      return true;
    case 'dash':
      return (
        delimiter !== null ||
        isNumeric ||
        (isFieldKey(label.topics[0]) && (current.separator === 'dash' || isFirstWordOfValue))
      );
    case 'cell':
      return delimiter === 'cell' || isNumeric;
    case 'end':
      return delimiter === 'cell' && label.person === null && !canBeValue(label);
    default:
      return isNumeric || (delimiter !== null && current.separator === 'space' && canOmitSeparator(match));
  }
}

function findKnownInnerLabel(
  line: string,
  tokens: readonly Token[],
  current: LabelMatch | undefined,
): LabelMatch | null {
  const canBeLoose = tokens[0]?.delimiter !== null;
  const spans = listSpans(line, tokens).filter(
    (span) => !/[,\t]/.test(span.text) && (span.separator !== 'space' || span.hasNumericValue || canBeLoose),
  );
  const match = matchFirst(spans, matchLabel);
  return match && startsField(match, current) ? match : null;
}

/** Finds a misspelt or unknown label between a delimiter and a colon, unless its last words are a known one. */
function findDelimitedLabel(
  line: string,
  tokens: readonly Token[],
  current: LabelMatch | undefined,
): LabelMatch | null {
  if (!current || !tokens[0]?.delimiter || tokens[0].start === current.valueStart) return null;
  const [span] = listSpans(line, tokens);
  if (span?.separator !== 'colon' || /[,\t]/.test(span.text)) return null;
  const endsWithKnownLabel = tokens.some(
    (token, index) =>
      token.start < span.valueStart && findKnownInnerLabel(line, tokens.slice(index), current),
  );
  return (
    matchFirst([span], matchApproximateLabel) ??
    (endsWithKnownLabel ? null : matchFirst([span], createUnknownLabel))
  );
}

/** Returns the labels of `line` from left to right. */
export function findLabels(line: string): LabelMatch[] {
  const tokens = tokenizeLine(line);
  const leading = findLeadingLabel(line, tokens);
  const isLabelled =
    leading && !hasTopic(leading.label, 'notLabel') && canFollowPrefix(leading, line.slice(0, leading.start));
  const matches = isLabelled ? [leading] : [];
  tokens.forEach((token, index) => {
    const current = matches[matches.length - 1];
    if (token.start === 0 || token.isBracketed || token.start < (current?.valueStart ?? 0)) return;
    const window = tokens.slice(index, index + MAX_INNER_LABEL_WORD_COUNT);
    const match = findKnownInnerLabel(line, window, current) ?? findDelimitedLabel(line, window, current);
    if (match) matches.push(match);
  });
  return matches;
}
