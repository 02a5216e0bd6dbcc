import { isSpeltWithVisarga } from '../biodata/text';
import { WORD } from './phrases';

/** What follows a word: `end` is the end of the line, and `other` is anything that cannot end a label. */
export type Separator = 'colon' | 'dash' | 'cell' | 'space' | 'end' | 'other';

/** A word of a line, with the punctuation around it. */
export interface Token {
  start: number;
  /** The end of a label whose last word this is, after any dot, bracket or serial number. */
  labelEnd: number;
  /** The start of that label's value. */
  valueStart: number;
  separator: Separator;
  /** The delimiter directly before the word. */
  delimiter: 'cell' | 'comma' | null;
  isBracketed: boolean;
}

/** Hindi abbreviates with a zero ("मो0 नं0"), and lists number their labels ("Mobile 2"). */
const SEPARATOR_PATTERNS: readonly [Separator, RegExp][] = [
  [
    'colon',
    /^([.॰]?(?: ?\(?[\d०-९](?! ?[:ः] ?[\d०-९]{2}(?![\d०-९])))?\)?)\s?(?:[-–.]+\s?)?[:：=ः](?:\s?[:：=>]|\s?[-–—]+)*\s?/,
  ],
  ['dash', /^((?:\.(?!\.\.)|[॰0०])?\)?)\s?(?:[-–—−>»~;]+|\.{2,}|…[….]*)\s?/],
  ['cell', /^([.॰0०]?\)?)\t/],
  ['space', /^([.॰0०]?\)?) |^(\.)/],
];
const LINE_END = /^[.॰]?\)?$/;

function readSeparator(
  word: string,
  gap: string,
  isLast: boolean,
): { separator: Separator; suffixLength: number; length: number } {
  if (isLast && LINE_END.test(gap)) return { separator: 'end', suffixLength: gap.length, length: gap.length };
  const offset = gap.startsWith('ः') && isSpeltWithVisarga(word) ? 1 : 0;
  for (const [separator, pattern] of SEPARATOR_PATTERNS) {
    const match = pattern.exec(gap.slice(offset));
    if (!match) continue;
    const suffix = match[1] ?? match[2] ?? '';
    return { separator, suffixLength: offset + suffix.length, length: offset + match[0].length };
  }
  return { separator: 'other', suffixLength: 0, length: 0 };
}

function readDelimiter(gap: string): Token['delimiter'] {
  if (gap.endsWith('\t')) return 'cell';
  return /[,;।॥!] ?$| \/ $/.test(gap) ? 'comma' : null;
}

export function tokenizeLine(text: string): Token[] {
  const words = [...text.matchAll(WORD)];
  let previousEnd = 0;
  let isBracketed = false;
  return words.map(({ 0: word, index: start }, index) => {
    const end = start + word.length;
    const gapBefore = text.slice(previousEnd, start);
    const gapAfter = text.slice(end, words[index + 1]?.index);
    const { separator, suffixLength, length } = readSeparator(word, gapAfter, index === words.length - 1);
    if (/[()]/.test(gapBefore)) isBracketed = gapBefore.lastIndexOf('(') > gapBefore.lastIndexOf(')');
    previousEnd = end;
    return {
      start,
      labelEnd: end + suffixLength,
      valueStart: end + length,
      separator,
      delimiter: readDelimiter(gapBefore),
      isBracketed,
    };
  });
}
