import { localizeDigits, toLatinDigits } from '../i18n/digits';
import type { Language } from '../i18n/language';
import { MONTH_NAMES } from '../i18n/words/calendar';

/** A calendar date as `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type IsoDate = string;

/** Returns the integer in `text` (Latin or Devanagari digits), or `null`. */
export function parseInteger(text: string): number | null {
  const digits = toLatinDigits(text).trim();
  return /^\d{1,4}$/.test(digits) ? Number(digits) : null;
}

/** Returns `null` unless the numbers name a real day of a four-digit year. */
export function toIsoDate(year: number, month: number, day: number): IsoDate | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isRealDay =
    date.getUTCFullYear() === year && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isRealDay && year >= 1000 && year <= 9999 ? date.toISOString().slice(0, 10) : null;
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function toLocalIsoDate(instant: Date): IsoDate {
  return new Date(instant.getTime() - instant.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}

export function splitIsoDate(date: IsoDate): { year: number; month: number; day: number } {
  const [year = 0, month = 0, day = 0] = date.split('-').map(Number);
  return { year, month, day };
}

/** Whole years. In a common year, a 29 February birthday falls on 1 March. */
export function calculateAge(birthDate: IsoDate, today: IsoDate): number {
  const yearDifference = splitIsoDate(today).year - splitIsoDate(birthDate).year;
  const hasHadBirthday = today.slice(5) >= birthDate.slice(5);
  return hasHadBirthday ? yearDifference : yearDifference - 1;
}

export function formatDate(date: IsoDate, language: Language): string {
  const { year, month, day } = splitIsoDate(date);
  return localizeDigits(`${day} ${MONTH_NAMES[month - 1]?.[language]} ${year}`, language);
}
