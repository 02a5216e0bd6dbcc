import { localizeDigits } from '../i18n/digits';
import type { Language } from '../i18n/language';
import { translateText } from '../i18n/translate';
import { DAY_PERIOD_NAMES, type DayPeriod } from '../i18n/words/calendar';
import { PAGE_WORDS } from '../i18n/words/page';

/** A time of day as `HH:MM`, 24-hour. */
export type IsoTime = string;

/** The 24-hour values that each period can mean when a person says it. Periods overlap. */
const PERIOD_HOURS: Record<DayPeriod, readonly number[]> = {
  dawn: [0, 1, 2, 3, 4, 5, 6, 7],
  morning: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11],
  afternoon: [11, 12, 13, 14, 15, 16, 17],
  evening: [15, 16, 17, 18, 19, 20, 21],
  night: [18, 19, 20, 21, 22, 23, 0, 1, 2, 3, 4, 5],
};

export const DAY_PERIODS = Object.keys(PERIOD_HOURS) as DayPeriod[];

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/**
 * Without `period`, `hour` is a 24-hour value.
 * Returns `null` when a number is out of range or `hour` contradicts `period`.
 */
export function toIsoTime(hour: number, minute: number, period?: DayPeriod): IsoTime | null {
  if (hour > 23 || minute > 59) return null;
  const hour24 = period
    ? PERIOD_HOURS[period].find((candidate) => candidate === hour || (candidate % 12 || 12) === hour)
    : hour;
  return hour24 === undefined ? null : `${padTwoDigits(hour24)}:${padTwoDigits(minute)}`;
}

function getDayPeriod(hour24: number, language: Language): DayPeriod {
  if (language === 'mr' && hour24 < 6) return 'dawn';
  if (hour24 < 4 || hour24 >= 20) return 'night';
  if (hour24 < 12) return 'morning';
  const eveningStartHour = language === 'hi' ? 16 : 17;
  return hour24 < eveningStartHour ? 'afternoon' : 'evening';
}

/** Returns `time` on the 12-hour clock, with the period that `language` uses for it. */
export function splitIsoTime(
  time: IsoTime,
  language: Language,
): { hour: string; minute: string; period: DayPeriod } {
  const [hour24 = 0, minute = 0] = time.split(':').map(Number);
  return {
    hour: String(hour24 % 12 || 12),
    minute: padTwoDigits(minute),
    period: getDayPeriod(hour24, language),
  };
}

export function formatTime(time: IsoTime, language: Language): string {
  const { hour, minute, period } = splitIsoTime(time, language);
  const meridiem = time < '12:00' ? 'AM' : 'PM';
  return translateText(PAGE_WORDS.time, language, {
    clock: localizeDigits(`${hour}:${minute}`, language),
    period: language === 'en' ? meridiem : DAY_PERIOD_NAMES[period][language],
  });
}
