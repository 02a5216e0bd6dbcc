import { normalizeText, trimCharacters } from '../biodata/text';
import { hasContent } from './punctuation';
import { isChatNotice, removeChatMarks, startsMessage } from './whatsApp';

export interface Line {
  /** Without chat marks and bullets. A tab stands for any gap between table cells. */
  text: string;
  indent: number;
  isListItem: boolean;
  /** The line follows a blank line or starts a chat message. */
  startsParagraph: boolean;
}

export const LIST_NUMBER = /^\(?[\d०-९]{1,2}(?:[).\]]{1,2}(?![\d०-९])|\)|\t)\s?/;

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
/** Keycaps, emoji, arrows, shapes, dingbats and the bullets of Word's symbol fonts. */
const PICTOGRAPH =
  /(?:\d\uFE0F?\u20E3|[\uD83C-\uD83E][\uDC00-\uDFFF]|[•‣⁃\u2190-\u21FF\u2300-\u27FF\u2900-\u2BFF\uE000-\uF8FF])[\uFE0F\u200D]*/g;
const CELL_GAP = /[\t|]|[ \u00A0]{3,}/;
/** Punctuation, or a list letter such as "a)" or "(iv)". */
const BULLET = /^[\s\-–—>·#=:：~.]+|^\(?(?:[a-zअबकडइ]|[ivx]{2,4})\)(?= ?[a-z\u0900-\u097F])/i;
const TAB_WIDTH = 4;
const MIN_NESTING_INDENT = 2;
/** Above this share of lines after a blank line, the text is double-spaced. */
const DOUBLE_SPACED_RATIO = 0.75;

/** Normalizes each table cell and separates the non-empty ones by single tabs. */
function normalizeCells(text: string): string {
  return text
    .split(CELL_GAP)
    .map(normalizeText)
    .filter((cell) => cell !== '')
    .join('\t');
}

function measureIndent(rawLine: string): number {
  const whitespace = rawLine.slice(0, rawLine.length - rawLine.trimStart().length);
  return whitespace.replace(/\t/g, ' '.repeat(TAB_WIDTH)).length;
}

function cleanLine(rawLine: string, followsBlankLine: boolean): Line {
  const normalized = normalizeCells(rawLine);
  const message = removeChatMarks(normalized).trim();
  const undecorated = normalizeCells(message.replace(PICTOGRAPH, '\t')).replace(BULLET, '');
  const text = trimCharacters(undecorated, ' \t');
  const hasBullet = normalized.startsWith('* ') || (message[0] !== text[0] && message[0] !== ':');
  return {
    text,
    indent: measureIndent(rawLine),
    isListItem: hasBullet || LIST_NUMBER.test(text),
    startsParagraph: followsBlankLine || startsMessage(normalized),
  };
}

/** Returns the lines of `text` that have content. */
export function splitLines(text: string): Line[] {
  const lines: Line[] = [];
  let followsBlankLine = false;
  let spacedLineCount = 0;
  for (const rawLine of text.split(LINE_BREAK)) {
    const line: Line | null = hasContent(rawLine) ? cleanLine(rawLine, followsBlankLine) : null;
    if (line && hasContent(line.text) && !isChatNotice(line.text)) {
      lines.push(line);
      if (followsBlankLine) spacedLineCount++;
      followsBlankLine = false;
    } else {
      followsBlankLine = true;
    }
  }
  const isDoubleSpaced = spacedLineCount > lines.length * DOUBLE_SPACED_RATIO;
  return isDoubleSpaced ? lines.map((line) => ({ ...line, startsParagraph: false })) : lines;
}

export function isIndentedUnder(line: Line, parent: Line): boolean {
  return line.indent >= parent.indent + MIN_NESTING_INDENT;
}

export function isNestedUnder(line: Line, parent: Line): boolean {
  return isIndentedUnder(line, parent) || (line.isListItem && !parent.isListItem && !line.startsParagraph);
}
