import type { Language } from '../i18n/language';
import { createCustomField, getFieldLabel, getTypedText, replaceTypedText } from './fields';
import { MAX_VALUE_LENGTH } from './limits';
import type { Field } from './model';
import { appendCopyNumber, countCharacters, normalizeText } from './text';

/** A base character with its vowel signs and any consonants joined to it by a virama. */
const SYLLABLE = /[^](?:\u094D\u200D?\p{L}|[\p{M}\u200C\u200D]){0,16}/gu;

/** Returns whole lines where they fit in a row, otherwise words, otherwise syllables. */
function listUnbreakableParts(text: string): string[] {
  function splitIfLong(part: string, pattern: RegExp): string[] {
    return countCharacters(part) > MAX_VALUE_LENGTH ? (part.match(pattern) ?? []) : [part];
  }
  return splitIfLong(text, /.+\n?/g)
    .flatMap((line) => splitIfLong(line, /\S+\s?/g))
    .flatMap((word) => splitIfLong(word, SYLLABLE));
}

export function splitLongText(text: string): string[] {
  const chunks: string[] = [];
  let chunk = '';
  for (const part of listUnbreakableParts(normalizeText(text))) {
    if (countCharacters(chunk + part) > MAX_VALUE_LENGTH) {
      chunks.push(chunk);
      chunk = '';
    }
    chunk += part;
  }
  return [...chunks, chunk].map((untrimmed) => untrimmed.trim());
}

/** Returns `field` with the text that fits, followed by numbered rows that hold the rest. */
export function splitField(
  field: Field,
  allFields: readonly Field[],
  language: Language,
  createId: () => string,
): Field[] {
  const [firstChunk = '', ...otherChunks] = splitLongText(getTypedText(field));
  const labels = new Set(allFields.map((other) => getFieldLabel(other, language)));
  const continuations = otherChunks.map((value) => {
    const label = appendCopyNumber(getFieldLabel(field, language), labels);
    labels.add(label);
    return {
      ...createCustomField(label, field.section, 'multiline'),
      id: createId(),
      value,
      hidden: field.hidden,
    };
  });
  return [replaceTypedText(field, firstChunk), ...continuations];
}
