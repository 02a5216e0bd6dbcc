import type { FieldContent, FieldKey } from '../../biodata/model';
import { getPickerOptions, OTHER_OPTION, type PickerOption } from '../../biodata/pickers';
import type { Language } from '../../i18n/language';
import { buildPhraseIndex, foldText, WORD } from '../phrases';
import { hasContent } from '../punctuation';
import { OPTION_SPELLINGS, OPTION_SYNONYMS } from '../vocabulary/values';

const SPELLING_INDEX = buildPhraseIndex(OPTION_SPELLINGS);
const SYNONYM_INDEX = buildPhraseIndex(OPTION_SYNONYMS);

/** Matches text that `formatValue` prints back unchanged, apart from an abbreviation's last dot. */
function matchPrinted(text: string, { value, label }: PickerOption, language: Language): FieldContent | null {
  const printed = label[language];
  if (printed === text || printed === `${text}.`) return { value };
  const detail = text.startsWith(printed)
    ? /^(?:, (?!\()| (?=\())(.+)$/.exec(text.slice(printed.length))?.[1]
    : undefined;
  return detail ? { value, detail } : null;
}

function matchSpelling(
  text: string,
  options: readonly PickerOption[],
  language: Language,
): FieldContent | null {
  if (hasContent(text.replace(WORD, ''))) return null;
  const folded = foldText(text);
  for (const { value, label } of options) {
    if (foldText(label[language]) === folded || SPELLING_INDEX.get(folded) === value) return { value };
    if (SYNONYM_INDEX.get(folded) === value) return { value, detail: `(${text})` };
  }
  return null;
}

/** Chooses an option only where that keeps the typed words. Any other text becomes the detail of "Other". */
export function readPicker(key: FieldKey, text: string, language: Language): FieldContent {
  const options = getPickerOptions(key).filter(({ value }) => value !== OTHER_OPTION);
  // Folding would merge degrees that differ by a doubled letter, such as BA and BBA.
  const allowsOtherSpellings = key !== 'education';
  return (
    options.map((option) => matchPrinted(text, option, language)).find((content) => content !== null) ??
    (allowsOtherSpellings ? matchSpelling(text, options, language) : null) ?? {
      value: OTHER_OPTION,
      detail: text,
    }
  );
}
