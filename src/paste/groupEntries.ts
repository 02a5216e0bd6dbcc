import type { Section } from '../biodata/model';
import { SECTION_HEADINGS } from '../i18n/words/page';
import { continuesEntry } from './continuation';
import type { Entry } from './entry';
import { canBeValue, isKnownLabel } from './labels';
import { LIST_NUMBER } from './lines';
import { buildPhraseIndex, foldText } from './phrases';
import { hasDigit } from './punctuation';
import type { Segment } from './segments';
import type { Separator } from './tokens';
import { HEADING_SYNONYMS } from './vocabulary/prose';

const HEADING_INDEX = buildPhraseIndex<Section>(SECTION_HEADINGS, HEADING_SYNONYMS);

function matchHeading({ source }: Segment): Section | undefined {
  return hasDigit(source.replace(LIST_NUMBER, '')) ? undefined : HEADING_INDEX.get(foldText(source));
}

/** Returns the separator that most known labels use. */
function findUsualSeparator(segments: readonly Segment[]): Separator | null {
  const counts = new Map<Separator | null, number>();
  for (const { label, separator } of segments) {
    if (isKnownLabel(label)) counts.set(separator, (counts.get(separator) ?? 0) + 1);
  }
  return [...counts].sort(([, left], [, right]) => right - left)[0]?.[0] ?? null;
}

function couldBeValue(segment: Segment | undefined): boolean {
  if (!segment?.label) return segment !== undefined;
  return segment.separator === 'space' || (segment.value === '' && canBeValue(segment.label));
}

/** Ordinary text can look like a label: "Pune - 411001", or "Business" with no value below it. */
function isFalseLabel(
  { label, separator, value }: Segment,
  next: Segment | undefined,
  usualSeparator: Separator | null,
): boolean {
  if (!label) return false;
  if (isKnownLabel(label)) return separator === 'end' && canBeValue(label) && !couldBeValue(next);
  return separator !== 'colon' && (separator !== usualSeparator || value === '');
}

function appendSegment(entry: Entry, { line, source }: Segment): void {
  // Only the first segment's value has had its trailing comma trimmed.
  const joiner = entry.sources.length === 1 && entry.sources[0]?.endsWith(',') ? ', ' : ' ';
  const lineStart = line === entry.lastLine ? entry.values.pop() : undefined;
  entry.values.push(lineStart === undefined ? source : lineStart + joiner + source);
  entry.sources.push(source);
  entry.lastLine = line;
}

/** Joins each label with all the lines of its value, and consumes section headings. */
export function groupEntries(segments: readonly Segment[]): Entry[] {
  const usualSeparator = findUsualSeparator(segments);
  const entries: Entry[] = [];
  let section: Section | null = null;
  let followsHeading = false;
  segments.forEach((original, index) => {
    const heading = matchHeading(original);
    if (heading) {
      section = heading;
      followsHeading = true;
      // "Contact" is both a heading and the label of a number.
      if (original.label?.topics.length !== 1 || original.value !== '') return;
    }
    const segment = isFalseLabel(original, segments[index + 1], usualSeparator)
      ? { ...original, label: null, separator: null, value: original.source }
      : original;
    const previous = entries[entries.length - 1];
    if (previous && !followsHeading && continuesEntry(segment, previous, usualSeparator)) {
      appendSegment(previous, segment);
      return;
    }
    const { value, source, ...position } = segment;
    entries.push({
      ...position,
      values: value === '' ? [] : [value],
      hasInlineValue: value !== '',
      sources: [source],
      lastLine: segment.line,
      section,
      followsHeading,
    });
    followsHeading = false;
  });
  return entries;
}
