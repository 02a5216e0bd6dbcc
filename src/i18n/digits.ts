import type { Language } from './language';

// Intl is not used: `hi-IN` formats with Latin digits, and Hermes on iOS has no `numberingSystem`.
const DEVANAGARI_DIGITS = '०१२३४५६७८९';

export function toLatinDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)));
}

export function localizeDigits(value: string | number, language: Language): string {
  const text = String(value);
  if (language === 'en') return text;
  return text.replace(/[0-9]/g, (digit) => DEVANAGARI_DIGITS.charAt(Number(digit)));
}
