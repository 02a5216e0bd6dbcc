import type { Entry } from './entry';
import { isBirthMoment, prefixLabel, splitCombinedLabel } from './labels';

const VALUE_DELIMITERS = [/\n/, / \/ /, /\/(?!-)/, /,(?![\d०-९])/, / (?:व|आणि|और|एवं|and|&|-) /];

/** Splits "Height / Weight: 5.4 / 55 kg" into two entries. Without one value a topic, the first topic keeps all. */
export function splitCombinedEntry(entry: Entry): Entry[] {
  const { label } = entry;
  if (!label || label.topics.length < 2 || label.person !== null || isBirthMoment(label)) return [entry];
  const labelTexts = splitCombinedLabel(label.text);
  const text = entry.values.join('\n');
  const parts = VALUE_DELIMITERS.map((delimiter) => text.split(delimiter).map((part) => part.trim())).find(
    (candidates) => candidates.length === label.topics.length && !candidates.includes(''),
  );
  if (!parts || labelTexts.length !== parts.length) return [entry];
  return parts.map((part, index) => {
    const labelText = labelTexts[index] ?? label.text;
    return {
      ...entry,
      label: { text: labelText, person: null, topics: label.topics.slice(index, index + 1) },
      values: part.split('\n'),
      sources: prefixLabel(labelText, part.split('\n')),
    };
  });
}
