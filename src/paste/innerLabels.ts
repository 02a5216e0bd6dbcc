import {
  canBeValue,
  hasTopic,
  isAboutRelative,
  isKnownLabel,
  matchApproximateLabel,
  matchLabel,
} from './labels';
import {
  canOmitSeparator,
  createUnknownLabel,
  hasExplicitSeparator,
  listSpans,
  matchFirstSpan,
  type LabelMatch,
} from './spans';
import type { Token } from './tokens';
import { isFieldKey, NUMERIC_TOPICS } from './topics';

const MAX_LABEL_WORD_COUNT = 4;

/** Decides whether known words inside the value of `current` start another field. */
function startsField(match: LabelMatch, current: LabelMatch | null): boolean {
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
  current: LabelMatch | null,
): LabelMatch | null {
  const followsDelimiter = tokens[0]?.delimiter !== null;
  const spans = listSpans(line, tokens).filter(
    (span) =>
      !/[,\t]/.test(span.text) && (span.separator !== 'space' || span.hasNumericValue || followsDelimiter),
  );
  const match = matchFirstSpan(spans, matchLabel);
  return match && startsField(match, current) ? match : null;
}

/** Finds a misspelt or unknown label between a delimiter and a colon, unless its last words are a known one. */
function findDelimitedLabel(
  line: string,
  tokens: readonly Token[],
  current: LabelMatch | null,
): LabelMatch | null {
  if (!current || !tokens[0]?.delimiter || tokens[0].start === current.valueStart) return null;
  const [span] = listSpans(line, tokens);
  if (span?.separator !== 'colon' || /[,\t]/.test(span.text)) return null;
  const endsWithKnownLabel = tokens.some(
    (token, index) =>
      token.start < span.valueStart && findKnownInnerLabel(line, tokens.slice(index), current),
  );
  return (
    matchFirstSpan([span], matchApproximateLabel) ??
    (endsWithKnownLabel ? null : matchFirstSpan([span], createUnknownLabel))
  );
}

/** Returns the labels of `line` after `leading`, from left to right. Bracketed text holds none. */
export function findInnerLabels(
  line: string,
  tokens: readonly Token[],
  leading: LabelMatch | null,
): LabelMatch[] {
  const matches: LabelMatch[] = [];
  tokens.forEach((token, index) => {
    const current = matches[matches.length - 1] ?? leading;
    if (token.start === 0 || token.isBracketed || token.start < (current?.valueStart ?? 0)) return;
    const nextTokens = tokens.slice(index, index + MAX_LABEL_WORD_COUNT);
    const match =
      findKnownInnerLabel(line, nextTokens, current) ?? findDelimitedLabel(line, nextTokens, current);
    if (match) matches.push(match);
  });
  return matches;
}
