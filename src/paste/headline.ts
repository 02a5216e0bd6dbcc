import { trimCharacters } from '../biodata/text';
import { isSendersMessage } from './continuation';
import { replaceTopic, type Entry } from './entry';
import { hasTopic, isAboutRelative } from './labels';
import { buildPhraseSet, foldWords, splitWords } from './phrases';
import { isFieldKey } from './topics';
import { HONORIFICS } from './vocabulary/prose';

const HONORIFIC_SET = buildPhraseSet(HONORIFICS);
const MAX_NAME_WORD_COUNT = 4;

function startsWithHonorific(text: string): boolean {
  return HONORIFIC_SET.has(foldWords(text)[0] ?? '');
}

function resemblesName(text: string): boolean {
  const wordCount = foldWords(text).filter((word) => !HONORIFIC_SET.has(word)).length;
  const hasOnlyWords = splitWords(text).join('') === text.replace(/[ .]/g, '');
  return (
    hasOnlyWords &&
    wordCount >= 2 &&
    wordCount <= MAX_NAME_WORD_COUNT &&
    !/\b[a-z]/.test(text) &&
    !isSendersMessage(text)
  );
}

/** Without a name label, the only name above the first field is the headline, as on the app's own page. */
export function labelHeadline(entries: readonly Entry[]): readonly Entry[] {
  const firstRelativeIndex = entries.findIndex(({ label }) => isAboutRelative(label));
  const ownEntries =
    firstRelativeIndex < 0 || entries[firstRelativeIndex]?.hasInlineValue
      ? entries
      : entries.slice(0, firstRelativeIndex);
  if (ownEntries.some(({ label }) => hasTopic(label, 'name') && !isAboutRelative(label))) return entries;
  const firstFieldIndex = entries.findIndex(
    ({ label }) => isFieldKey(label?.topics[0]) || hasTopic(label, 'birth'),
  );
  const names = entries
    .slice(0, Math.max(firstFieldIndex, 0))
    .map((entry) => ({ entry, text: trimCharacters(entry.values.join(' ')) }))
    .filter(({ entry, text }) => !entry.label && !/[।॥]/.test(entry.line.text) && resemblesName(text));
  const [headline, ...others] =
    names.length > 1 ? names.filter(({ text }) => startsWithHonorific(text)) : names;
  if (!headline || others.length > 0) return entries;
  return entries.map((entry) =>
    entry === headline.entry ? { ...replaceTopic(entry, 'name'), values: [headline.text] } : entry,
  );
}
