import { toLatinDigits } from '../i18n/digits';

/** Spaces, dashes, dots, brackets, and the direction marks in numbers copied from contacts. */
const SEPARATORS = /[\s().\-\u2010-\u2015\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;

/** Returns the ten digits of an Indian number, with or without +91 or 0, or `null`. */
export function parsePhone(text: string): string | null {
  const compact = toLatinDigits(text).replace(SEPARATORS, '');
  return /^(?:\+91|0091|91)?0?([1-9]\d{9})$/.exec(compact)?.[1] ?? null;
}

/** Returns the numbers of a list separated by commas, slashes or lines, or `null` if any is invalid. */
export function parsePhoneList(text: string): string[] | null {
  const numbers = text
    .split(/[,;/\n]/)
    .filter((part) => part.trim() !== '')
    .map(parsePhone);
  return numbers.length > 0 && numbers.every((number) => number !== null) ? numbers : null;
}

/** Prints valid numbers in Latin digits, to be dialled. Invalid text is returned unchanged. */
export function formatPhoneList(text: string): string {
  const numbers = parsePhoneList(text);
  return numbers ? numbers.map((number) => `${number.slice(0, 5)} ${number.slice(5)}`).join(', ') : text;
}
