import { MAX_HEADER_LINE_LENGTH, MAX_TITLE_LINE_LENGTH } from '../biodata/limits';
import type { Biodata } from '../biodata/model';
import { PAGE_WORDS } from '../i18n/words/page';
import { buildPhraseIndex, foldWords, splitWords } from './phrases';
import { hasDigit } from './punctuation';
import type { Segment } from './segments';
import { INVOCATIONS, TITLES } from './vocabulary/prose';

export type PastedHeader = Partial<Pick<Biodata, 'headerLineKey' | 'customHeaderLine' | 'titleLine'>>;

type PhraseKind = keyof typeof INVOCATIONS | 'title';

interface HeaderPhrase {
  kind: PhraseKind;
  text: string;
}

const HEADER_INDEX = buildPhraseIndex<PhraseKind>(INVOCATIONS, { title: TITLES });
const MAX_PHRASE_WORD_COUNT = 6;

/** Returns the invocations and titles in `text`, or none if it holds anything else. */
function splitHeaderPhrases(text: string): HeaderPhrase[] {
  if (hasDigit(text)) return [];
  const words = splitWords(text);
  const foldedWords = foldWords(text);
  const phrases: HeaderPhrase[] = [];
  let start = 0;
  while (start < words.length) {
    let end = Math.min(start + MAX_PHRASE_WORD_COUNT, words.length);
    while (end > start && !HEADER_INDEX.has(foldedWords.slice(start, end).join(''))) end--;
    const kind = HEADER_INDEX.get(foldedWords.slice(start, end).join(''));
    if (!kind) return [];
    phrases.push({ kind, text: words.slice(start, end).join(' ') });
    start = end;
  }
  return phrases;
}

export function startsWithHeaderPhrase(text: string): boolean {
  const words = foldWords(text).slice(0, MAX_PHRASE_WORD_COUNT);
  return words.some((_, index) => HEADER_INDEX.has(words.slice(0, index + 1).join('')));
}

function chooseHeaderLine(phrases: readonly HeaderPhrase[]): PastedHeader {
  const kinds = new Set(phrases.map(({ kind }) => kind));
  if (kinds.has('jaibhim') && kinds.has('namo')) return { headerLineKey: 'jaibhim_namo' };
  const presetKey = (['namo', 'buddham', 'bhavatu'] as const).find((key) => kinds.has(key));
  if (presetKey) return { headerLineKey: presetKey };
  const invocation = phrases.find(
    ({ kind, text }) => kind !== 'title' && text.length <= MAX_HEADER_LINE_LENGTH,
  );
  return invocation ? { headerLineKey: 'custom', customHeaderLine: invocation.text } : {};
}

function chooseTitle(phrases: readonly HeaderPhrase[]): PastedHeader {
  const title = phrases.find(({ kind, text }) => kind === 'title' && text.length <= MAX_TITLE_LINE_LENGTH);
  return title && !Object.values(PAGE_WORDS.defaultTitle).includes(title.text)
    ? { titleLine: title.text }
    : {};
}

/** Separates invocations and titles from the other segments. Only those above the first label set the header. */
export function extractHeader(segments: readonly Segment[]): { header: PastedHeader; body: Segment[] } {
  const phraseLists: HeaderPhrase[][] = [];
  const body: Segment[] = [];
  let isAboveRows = true;
  for (const segment of segments) {
    const phrases = splitHeaderPhrases(segment.source);
    if (phrases.length === 0) {
      body.push(segment);
      if (segment.label?.topics.length) isAboveRows = false;
    } else if (isAboveRows) {
      phraseLists.push(phrases);
    }
  }
  const phrases = phraseLists.flat();
  return { header: { ...chooseHeaderLine(phrases), ...chooseTitle(phrases) }, body };
}
