import { MAX_LABEL_LENGTH } from '../biodata/limits';
import { startsWithHeaderPhrase } from './header';
import { findPerson, hasTopic, type Label } from './labels';
import { foldText } from './phrases';
import { hasDigit } from './punctuation';
import type { Separator, Token } from './tokens';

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

const MAX_UNKNOWN_LABEL_WORD_COUNT = 5;
const INNER_NUMBER = /[1-9१-९][^)]/;
/** Only a label that ends in a colon can contain these. */
const INNER_SEPARATOR = /\t|\s[-–—]|[-–—]\s|\.\./;

export function hasExplicitSeparator({ separator }: Span): boolean {
  return separator === 'colon' || separator === 'dash' || separator === 'cell';
}

/** Returns the spans that start at the first of `tokens`, longest first. */
export function listSpans(line: string, tokens: readonly Token[]): Span[] {
  const [first] = tokens;
  const spans: Span[] = [];
  if (!first) return spans;
  for (const { labelEnd, valueStart, separator } of tokens) {
    if (labelEnd - first.start > MAX_LABEL_LENGTH) break;
    const text = line.slice(first.start, labelEnd);
    if (INNER_NUMBER.test(text)) break;
    if (separator !== 'other' && (separator === 'colon' || !INNER_SEPARATOR.test(text))) {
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

export function matchFirstSpan(
  spans: readonly Span[],
  match: (text: string) => Label | null,
): LabelMatch | null {
  for (const span of spans) {
    const label = match(span.text.replace(/\t/g, ' '));
    if (label) return { ...span, label };
  }
  return null;
}

export function createUnknownLabel(text: string): Label | null {
  const isPlausible =
    text.split(' ').length <= MAX_UNKNOWN_LABEL_WORD_COUNT &&
    !/[,!?।॥]| [-–—] /.test(text) &&
    text.includes('(') === text.includes(')');
  const isUrlScheme = /https?$/i.test(text);
  return isPlausible && !isUrlScheme && !startsWithHeaderPhrase(text)
    ? { text, person: null, topics: [] }
    : null;
}

/** "आयु 30" is an age, but "आयु. कमला" is an honorific and a name, and "मुलगा पुण्यात आहे" is a sentence. */
export function canOmitSeparator({ label, hasNumericValue }: LabelMatch): boolean {
  if (findPerson(foldText(label.text)) === 'candidate') return hasNumericValue;
  return !hasTopic(label, 'age', 'birth', 'date') || hasNumericValue;
}
