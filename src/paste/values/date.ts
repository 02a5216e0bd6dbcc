import { toIsoDate } from '../../biodata/dates';
import { toLatinDigits } from '../../i18n/digits';
import { MONTH_NAMES } from '../../i18n/words/calendar';
import { buildPhraseIndex, findNearestMeaning, foldText } from '../phrases';
import { MONTH_SYNONYMS } from '../vocabulary/values';
import { MAX_READING_LENGTH, offersAlternative, removeBracketed, removeRange, type Reading } from './reading';

const MONTH_INDEX = buildPhraseIndex<string>(
  Object.fromEntries(MONTH_NAMES.map((names, index) => [index + 1, names])),
  MONTH_SYNONYMS,
);

const GAP = "[\\s/.,'’\\\\–-]";
const DAY = '(\\d{1,2})(?: ?(?:st|nd|rd|th))?(?: of)?';
const MONTH_NAME = '([a-z\\u0900-\\u0963\\u200C\\u200D]{2,12})';
const YEAR = '(?:सन्? )?(\\d{4}|\\d{2})(?![\\d:])';

/** Each notation with the capture groups of its year, month and day. */
const NOTATIONS = [
  { source: `\\b(\\d{4})[/.-](\\d{1,2})[/.-](\\d{1,2})(?!\\d)`, groups: [1, 2, 3] },
  { source: `\\b(\\d{1,2})${GAP}{1,3}(\\d{1,2})${GAP}{1,3}${YEAR}`, groups: [3, 2, 1] },
  { source: `\\b${DAY}${GAP}{0,3}${MONTH_NAME}${GAP}{0,3}${YEAR}`, groups: [3, 2, 1] },
  { source: `${MONTH_NAME}${GAP}{0,3}${DAY}${GAP}{1,3}(\\d{4})(?!\\d)`, groups: [3, 1, 2] },
].map(({ source, groups }) => ({ pattern: new RegExp(`(?:दि\\. ?)?${source}`, 'i'), groups }));

/** The app works out the age, so a typed one beside the date adds nothing. */
const AGE =
  /(?:(?:वय|उम्र|आयु|age)[ :-]{0,3}\d\d(?: ?(?:वर्षे?|साल|years?|yrs?))?|\b\d\d ?(?:वर्षे?|साल|years?|yrs?))/i;

/** Two-digit years between these limits fit no one of marrying age, or fit both centuries. */
const LAST_SHORT_YEAR_OF_2000S = 15;
const FIRST_SHORT_YEAR_OF_1900S = 50;

function expandYear(digits: string): number | null {
  const year = Number(digits);
  if (digits.length === 4) return /^(?:19|20)/.test(digits) ? year : null;
  if (year <= LAST_SHORT_YEAR_OF_2000S) return 2000 + year;
  return year >= FIRST_SHORT_YEAR_OF_1900S ? 1900 + year : null;
}

function removeAge(text: string): string {
  const match = AGE.exec(toLatinDigits(text));
  return match ? removeRange(text, match.index, match.index + match[0].length) : text;
}

function findDate(text: string): Reading | null {
  for (const { pattern, groups } of NOTATIONS) {
    const match = pattern.exec(toLatinDigits(text));
    if (!match) continue;
    const [yearText = '', monthText = '', dayText = ''] = groups.map((group) => match[group]);
    const year = expandYear(yearText);
    const month = Number(findNearestMeaning(MONTH_INDEX, foldText(monthText)) ?? monthText);
    const value = year && toIsoDate(year, month, Number(dayText));
    if (value) return { value, remainder: removeRange(text, match.index, match.index + match[0].length) };
  }
  return null;
}

/** Reads a day-first date. Returns `null` if `text` has none, an impossible one, or several. */
export function readDate(text: string): Reading | null {
  const date = text.length <= MAX_READING_LENGTH ? findDate(text) : null;
  if (!date || offersAlternative(date.remainder)) return null;
  const hasSecondDay = /^[\d०-९]{1,2}$/.test(date.remainder);
  if (hasSecondDay || findDate(removeBracketed(date.remainder))) return null;
  return { ...date, remainder: removeAge(date.remainder) };
}
