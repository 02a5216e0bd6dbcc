import type { Language, Localized } from '../i18n/language';
import { translateText } from '../i18n/translate';
import { PAGE_WORDS } from '../i18n/words/page';
import {
  COMPLEXION_OPTIONS,
  EDUCATION_OPTIONS,
  MARITAL_STATUS_OPTIONS,
  OCCUPATION_OPTIONS,
  OTHER_OPTION_LABEL,
} from '../i18n/words/pickerOptions';
import type { Field } from './model';

export interface PickerOption {
  value: string;
  label: Localized;
}

/** The option that prints the typed detail alone. */
export const OTHER_OPTION = 'other';
export const MIN_HEIGHT_INCHES = 48;
export const MAX_HEIGHT_INCHES = 84;
const BLOOD_GROUPS = ['A+', 'A-', 'B+', 'B-', 'AB+', 'AB-', 'O+', 'O-'] as const;

function formatHeight(totalInches: number, language: Language): string {
  const feet = Math.floor(totalInches / 12);
  const inches = totalInches % 12;
  return translateText(inches === 0 ? PAGE_WORDS.feet : PAGE_WORDS.feetAndInches, language, { feet, inches });
}

function buildHeightLabels(): Record<string, Localized> {
  const labels: Record<string, Localized> = {};
  for (let inches = MIN_HEIGHT_INCHES; inches <= MAX_HEIGHT_INCHES; inches++) {
    labels[inches] = {
      mr: formatHeight(inches, 'mr'),
      hi: formatHeight(inches, 'hi'),
      en: formatHeight(inches, 'en'),
    };
  }
  return labels;
}

function buildOptions(labels: Record<string, Localized>): PickerOption[] {
  return Object.entries({ ...labels, [OTHER_OPTION]: OTHER_OPTION_LABEL }).map(([value, label]) => ({
    value,
    label,
  }));
}

const PICKER_OPTIONS: Partial<Record<Field['key'], PickerOption[]>> = {
  height: buildOptions(buildHeightLabels()),
  complexion: buildOptions(COMPLEXION_OPTIONS),
  bloodGroup: BLOOD_GROUPS.map((group) => ({ value: group, label: { mr: group, hi: group, en: group } })),
  maritalStatus: buildOptions(MARITAL_STATUS_OPTIONS),
  education: buildOptions(EDUCATION_OPTIONS),
  occupation: buildOptions(OCCUPATION_OPTIONS),
};

export function getPickerOptions(key: Field['key']): readonly PickerOption[] {
  return PICKER_OPTIONS[key] ?? [];
}
