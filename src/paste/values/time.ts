import { trimCharacters } from '../../biodata/text';
import { toIsoTime, type IsoTime } from '../../biodata/times';
import { DAY_PERIOD_NAMES } from '../../i18n/words/calendar';
import { buildPhraseIndex, buildPhraseSet, foldWords, removeWords } from '../phrases';
import { hasContent, hasDigit } from '../punctuation';
import { OTHER_TOPICS } from '../vocabulary/topics';
import { CLOCK_WORDS, DAY_PERIOD_SYNONYMS } from '../vocabulary/values';
import {
  MAX_READING_LENGTH,
  offersAlternative,
  removeBracketed,
  removeRange,
  replaceNumberWords,
  type Reading,
} from './reading';

type Period = keyof typeof DAY_PERIOD_SYNONYMS;

const PERIOD_INDEX = buildPhraseIndex<Period>(DAY_PERIOD_NAMES, DAY_PERIOD_SYNONYMS);
const CLOCK_WORD_SET = buildPhraseSet(CLOCK_WORDS);
const TIME_LABEL_SET = buildPhraseSet(...Object.values(OTHER_TOPICS.time));
const CLOCK = /\b(\d{1,2})(?: ?(?:[:.ः,-]|वा\.?|वाज[ूु]न|बजकर|बज के) ?(\d{1,2})(?::\d\d)?)?(?!\d)/;

/** Spoken fractions of an hour, each with its conversion to a clock reading. */
const FRACTIONS: readonly [RegExp, (hour: number) => string][] = [
  [/(?:साडे|साढ़े|साढे) ?(\d{1,2})/, (hour) => `${hour}:30`],
  [/(?:सव्वा|सवा) ?(\d{1,2})/, (hour) => `${hour}:15`],
  [/(?:पावणे|पौने) ?(\d{1,2})/, (hour) => `${hour - 1 || 12}:45`],
  [/दीड|डेढ़/, () => '1:30'],
  [/अडीच|ढाई/, () => '2:30'],
];

function normalizeClock(text: string): string {
  const spaced = text.replace(/(साडे|सव्वा|पावणे)/, '$1 ').replace(/ {2}/, ' ');
  const withDigits = replaceNumberWords(spaced).replace(/([\d ][ap])\. ?m\b\.?/i, '$1m');
  return FRACTIONS.reduce(
    (result, [pattern, toClock]) => result.replace(pattern, (_, hour) => toClock(Number(hour))),
    withDigits,
  );
}

function applyPeriod(hour: number, minute: number, period: Period): IsoTime | null {
  if (period === 'am') return hour <= 12 ? toIsoTime(hour % 12, minute) : null;
  if (period === 'pm') return hour > 0 ? toIsoTime(hour < 12 ? hour + 12 : hour, minute) : null;
  return toIsoTime(hour, minute, period);
}

/** Removes words such as "at" and "वाजता", which say nothing once the date or time is read. */
export function removeClockWords(text: string): string {
  const remainder = removeWords(text, CLOCK_WORD_SET);
  return hasContent(remainder) ? trimCharacters(remainder.replace(/\( ?\)/g, ''), ' .,-ः\n') : '';
}

/** Reads a time of day. Returns `null` unless a period or the 24-hour notation settles the half of the day. */
export function readTime(typedText: string): Reading | null {
  const text = typedText.length <= MAX_READING_LENGTH ? normalizeClock(typedText) : '';
  const match = CLOCK.exec(text);
  if (!match) return null;
  const [clock, hourText = '', minuteText] = match;
  const rest = removeRange(text, match.index, match.index + clock.length);
  const [hour, minute] = [Number(hourText), Number(minuteText ?? 0)];
  // "7.5" can be five or thirty minutes past, and "10-11" can be a range of hours.
  const isAmbiguous = /\d[.,-]\d$/.test(clock) || (clock.includes('-') && minuteText === String(hour + 1));
  if (isAmbiguous || hasDigit(removeBracketed(rest)) || offersAlternative(rest)) return null;

  const periods = foldWords(rest).flatMap((word) => PERIOD_INDEX.get(word) ?? []);
  const is24Hour = minuteText !== undefined && (hour > 12 || hourText.startsWith('0'));
  const times =
    periods.length === 0 && is24Hour
      ? [toIsoTime(hour, minute)]
      : periods.map((period) => applyPeriod(hour, minute, period));
  const [value] = times;
  if (!value || times.some((time) => time !== value)) return null;
  return { value, remainder: removeClockWords(removeWords(removeWords(rest, PERIOD_INDEX), TIME_LABEL_SET)) };
}
