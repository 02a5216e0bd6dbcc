import type { Language } from '../i18n/language';
import { translateText } from '../i18n/translate';
import { PAGE_WORDS } from '../i18n/words/page';
import { calculateAge, formatDate, type IsoDate } from './dates';
import { isPhoneField } from './fields';
import type { NewField } from './model';
import { formatPhoneList } from './phone';
import { getPickerOptions, OTHER_OPTION } from './pickers';
import { normalizeText } from './text';
import { formatTime } from './times';

function formatBirthDate(birthDate: IsoDate, language: Language, today?: IsoDate): string {
  const date = formatDate(birthDate, language);
  if (today === undefined || birthDate > today) return date;
  return translateText(PAGE_WORDS.dateWithAge, language, { date, age: calculateAge(birthDate, today) });
}

function formatPicker(field: NewField, language: Language): string {
  const detail = normalizeText(field.detail ?? '');
  const option = getPickerOptions(field.key).find(({ value }) => value === field.value);
  if (!option || option.value === OTHER_OPTION) return detail;
  if (detail === '') return option.label[language];
  const separator = detail.startsWith('(') ? ' ' : ', ';
  return option.label[language] + separator + detail;
}

/** Returns the printed text of `field`, or '' if it is empty. With `today`, a date includes the age. */
export function formatValue(field: NewField, language: Language, today?: IsoDate): string {
  if (field.usesDefault) return PAGE_WORDS.defaultReligion[language];
  if (field.type === 'picker') return formatPicker(field, language);
  if (field.value === '') return '';
  if (field.type === 'date') return formatBirthDate(field.value, language, today);
  if (field.type === 'time') return formatTime(field.value, language);
  const text = normalizeText(field.value);
  return isPhoneField(field) ? formatPhoneList(text) : text;
}
