import { hasTopic, isKnownLabel, matchApproximateLabel, matchLabel } from './labels';
import { LIST_NUMBER } from './lines';
import { hasContent } from './punctuation';
import {
  canOmitSeparator,
  createUnknownLabel,
  hasExplicitSeparator,
  listSpans,
  matchFirstSpan,
  type LabelMatch,
} from './spans';
import type { Token } from './tokens';

const MAX_LABEL_WORD_COUNT = 7;
const SERIAL_NUMBER = /^[\d०-९]{1,2}[ -]{1,3}$/;

/** Tries the readings of a line's first words from the most to the least certain. */
function matchFirstWords(line: string, tokens: readonly Token[]): LabelMatch | null {
  const spans = listSpans(line, tokens.slice(0, MAX_LABEL_WORD_COUNT));
  const known = matchFirstSpan(spans, matchLabel);
  const isAddressAbbreviation = hasTopic(known?.label, 'addressPart') && known?.text.endsWith('.');
  if (known && (known.separator !== 'space' || isAddressAbbreviation)) return known;

  const explicitSpans = spans.filter(hasExplicitSeparator);
  const colonSpans = spans.filter((span) => span.separator === 'colon');
  return (
    matchFirstSpan(explicitSpans.slice(-2), matchApproximateLabel) ??
    matchFirstSpan(colonSpans, createUnknownLabel) ??
    (known && canOmitSeparator(known) ? known : null) ??
    matchFirstSpan(explicitSpans.slice(-1), createUnknownLabel)
  );
}

/** A number before a label is a serial number, except in "2 brothers". */
function canFollowPrefix(match: LabelMatch, prefix: string): boolean {
  if (prefix.endsWith('(')) return false;
  if (!hasContent(prefix.replace(LIST_NUMBER, ''))) return true;
  const isSibling = match.label.person === 'sibling';
  return SERIAL_NUMBER.test(prefix) && hasExplicitSeparator(match) && isKnownLabel(match.label) && !isSibling;
}

/** Returns the label that starts `line`, after any list number. */
export function findLeadingLabel(line: string, tokens: readonly Token[]): LabelMatch | null {
  const match = matchFirstWords(line, tokens);
  if (!match || hasTopic(match.label, 'notLabel')) return null;
  return canFollowPrefix(match, line.slice(0, match.start)) ? match : null;
}
