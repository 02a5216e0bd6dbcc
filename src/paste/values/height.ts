import { MAX_HEIGHT_INCHES, MIN_HEIGHT_INCHES } from '../../biodata/pickers';
import {
  MAX_READING_LENGTH,
  offersAlternative,
  removeRange,
  replaceNumberWords,
  type Reading,
} from './reading';

const CENTIMETRES_PER_INCH = 2.54;
const FEET = `(?:feet|foot|fit|fut|phut|ft|f\\b|फ़?[ूुीि]ट|\\u095E[ूुीि]ट|फ[ूु]|['"])\\.?`;
const INCHES = `(?:inches|inchs|inch|in\\b|इंच|ईंच|इन्च|इं|['"]{1,2})\\.?`;
const CENTIMETRES = '(?:centimet(?:er|re)s?|cms?|सें?टीमीटर|सें?\\.? ?म[ीि])\\.?';
const METRIC_UNIT = /m|म[ीि]/i;
const WEIGHT = /\d{2,3} ?(?:kg|किलो|कि\.)/i;

function addInches(feet: number, inches: number): number {
  return inches < 12 ? feet * 12 + inches : NaN;
}

/** Each notation with its conversion to inches. "5.10" is 5 ft 10 in, as families write it. */
const NOTATIONS: readonly [RegExp, (first: number, second: number) => number][] = [
  [
    new RegExp(
      `\\b([4-7])(?: ?${FEET}[ ,.-]{0,3}| ?[.,:-] ?| )(\\d{1,2})(?!\\d)(?: ?${INCHES})?(?: ?${FEET})?`,
      'i',
    ),
    addInches,
  ],
  [new RegExp(`\\b([4-7])(?: ?${FEET}|$)`, 'i'), (feet) => feet * 12],
  [
    new RegExp(`\\b([12]\\d\\d(?:\\.\\d\\d?)?)(?: ?${CENTIMETRES}|$)`, 'i'),
    (length) => length / CENTIMETRES_PER_INCH,
  ],
  [
    /\b([12]\.\d\d?) ?(?:met(?:er|re)s?|mtrs?|m\b|मीटर|मी)\.?/i,
    (metres) => (metres * 100) / CENTIMETRES_PER_INCH,
  ],
  [new RegExp(`\\b(\\d\\d) ?(?:inches|inch|in\\b|इंच)`, 'i'), (inches) => inches],
];

/** Returns the leftmost height in `text`. */
function findHeight(text: string): { inches: number; remainder: string } | null {
  const [leftmost] = NOTATIONS.flatMap(([pattern, toInches]) => {
    const match = pattern.exec(text);
    return match ? [{ match, toInches }] : [];
  }).sort(
    (left, right) => left.match.index - right.match.index || right.match[0].length - left.match[0].length,
  );
  if (!leftmost) return null;
  const { match, toInches } = leftmost;
  return {
    inches: Math.round(toInches(Number(match[1]), Number(match[2]))),
    remainder: removeRange(text, match.index, match.index + match[0].length),
  };
}

function normalizeHeight(text: string): string {
  return replaceNumberWords(text.replace(/(साडे|सव्वा) ?/, '$1 '))
    .replace(/(?:साडे|साढ़े) (\d)(?= ?फ)/, '$1.6')
    .replace(/(?:सव्वा|सवा) (\d)(?= ?फ)/, '$1.3')
    .replace(/[‘’′´]/g, "'")
    .replace(/[“”″]/g, '"');
}

/** Reads a height in whole inches. Returns `null` outside the picker's range, and for a range or a fraction. */
export function readHeight(text: string): Reading | null {
  const height =
    text.length <= MAX_READING_LENGTH && !/[¼½¾]/.test(text) ? findHeight(normalizeHeight(text)) : null;
  if (!height || !(height.inches >= MIN_HEIGHT_INCHES && height.inches <= MAX_HEIGHT_INCHES)) return null;
  const restated = findHeight(height.remainder);
  const toleranceInches = METRIC_UNIT.test(text) ? 1 : 0;
  const isSameHeight = restated !== null && Math.abs(restated.inches - height.inches) <= toleranceInches;
  const remainder = isSameHeight ? restated.remainder : height.remainder;
  const hasOtherNumber = /\d/.test(remainder.replace(WEIGHT, ''));
  return hasOtherNumber || offersAlternative(remainder) ? null : { value: String(height.inches), remainder };
}
