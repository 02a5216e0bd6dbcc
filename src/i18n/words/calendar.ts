import type { Localized } from '../language';

export const MONTH_NAMES: readonly Localized[] = [
  { mr: 'जानेवारी', hi: 'जनवरी', en: 'January' },
  { mr: 'फेब्रुवारी', hi: 'फ़रवरी', en: 'February' },
  { mr: 'मार्च', hi: 'मार्च', en: 'March' },
  { mr: 'एप्रिल', hi: 'अप्रैल', en: 'April' },
  { mr: 'मे', hi: 'मई', en: 'May' },
  { mr: 'जून', hi: 'जून', en: 'June' },
  { mr: 'जुलै', hi: 'जुलाई', en: 'July' },
  { mr: 'ऑगस्ट', hi: 'अगस्त', en: 'August' },
  { mr: 'सप्टेंबर', hi: 'सितंबर', en: 'September' },
  { mr: 'ऑक्टोबर', hi: 'अक्टूबर', en: 'October' },
  { mr: 'नोव्हेंबर', hi: 'नवंबर', en: 'November' },
  { mr: 'डिसेंबर', hi: 'दिसंबर', en: 'December' },
];

export const DAY_PERIOD_NAMES = {
  dawn: { mr: 'पहाटे', hi: 'तड़के', en: 'Before sunrise' },
  morning: { mr: 'सकाळी', hi: 'सुबह', en: 'Morning' },
  afternoon: { mr: 'दुपारी', hi: 'दोपहर', en: 'Afternoon' },
  evening: { mr: 'सायंकाळी', hi: 'शाम', en: 'Evening' },
  night: { mr: 'रात्री', hi: 'रात', en: 'Night' },
} satisfies Record<string, Localized>;

export type DayPeriod = keyof typeof DAY_PERIOD_NAMES;
