import type { FieldKey } from '../biodata/model';
import { parsePhoneList } from '../biodata/phone';
import type { Entry } from './entry';
import type { FieldCollector } from './fieldCollector';
import { hasTopic, prefixLabel, type Label } from './labels';
import { isFieldKey, PHONE_TOPICS } from './topics';
import type { Person } from './vocabulary/people';

const OCCUPATION_KEYS: Partial<Record<Person, FieldKey>> = {
  father: 'fatherOccupation',
  mother: 'motherOccupation',
};

/** Adds `lines` to the field of the relative that `label` names. Brothers and sisters share one field. */
export function addToRelative(
  collector: FieldCollector,
  { person, text }: Label,
  lines: readonly string[],
): void {
  const key = person === 'sibling' ? 'siblings' : person;
  if (isFieldKey(key)) collector.addLines(key, lines);
  else collector.addCustomLines(text, 'family', lines);
}

/** Collects an entry whose label names a relative, or that has an `owner`. */
export function collectRelativeEntry(
  collector: FieldCollector,
  { owner, values }: Entry,
  label: Label,
): void {
  const relativeLabel = owner?.label ?? label;
  const { person } = relativeLabel;
  const occupationKey = person && OCCUPATION_KEYS[person];
  const isPhone = hasTopic(label, ...PHONE_TOPICS) || parsePhoneList(values.join('\n')) !== null;

  if (isPhone && !owner) {
    collector.addCustomLines(label.text, 'contact', values);
  } else if (hasTopic(label, 'name')) {
    addToRelative(
      collector,
      relativeLabel,
      person === 'sibling' ? prefixLabel(relativeLabel.text, values) : values,
    );
  } else if (hasTopic(label, 'occupation') && occupationKey) {
    collector.addLines(occupationKey, values);
  } else if (owner || person === 'sibling') {
    addToRelative(collector, relativeLabel, prefixLabel(label.text, values));
  } else {
    collector.addCustomLines(label.text, 'family', values);
  }
}
