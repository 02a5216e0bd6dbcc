import { createField } from '../biodata/fields';
import type { FieldKey, Section } from '../biodata/model';
import { FIELD_LABELS } from '../i18n/words/fieldLabels';
import type { Topic } from './vocabulary/topics';

export const PHONE_TOPICS: readonly Topic[] = ['phone', 'secondPhone'];
export const BIRTH_TOPICS: readonly Topic[] = ['birth', 'birthDate', 'birthTime', 'birthPlace'];
export const ADDRESS_TOPICS: readonly Topic[] = [
  'address',
  'permanentAddress',
  'nativeVillage',
  'addressPart',
];
export const WORK_TOPICS: readonly Topic[] = ['occupation', 'income', 'workLocation', 'workDetail'];
/** Topics whose values start with a digit. */
export const NUMERIC_TOPICS: readonly Topic[] = [
  ...PHONE_TOPICS,
  'birthDate',
  'birthTime',
  'height',
  'weight',
];

const OTHER_TOPIC_SECTIONS: Partial<Record<Topic, Section>> = {
  age: 'personal',
  caste: 'personal',
  horoscope: 'personal',
  personalDetail: 'personal',
  educationDetail: 'education',
  workDetail: 'education',
  familyDetail: 'family',
  contactDetail: 'contact',
  addressPart: 'contact',
};

export function isFieldKey(topic: string | null | undefined): topic is FieldKey {
  return typeof topic === 'string' && topic in FIELD_LABELS;
}

export function getTopicSection(topic: Topic | undefined): Section | undefined {
  return isFieldKey(topic) ? createField(topic).section : topic && OTHER_TOPIC_SECTIONS[topic];
}
