import { normalizeWord } from '../normalizeWord';
import { ADDRESS_TERMS, PLACE_NAMES } from './address';
import { CALENDAR_TERMS } from './calendar';
import { DEGREES, EDUCATION_TERMS } from './education';
import type { GlossaryEntries } from './entries';
import { HONORIFICS, KINSHIP_TERMS } from './family';
import { FUNCTION_WORDS } from './grammar';
import { CONVENTIONAL_NAMES } from './names';
import { HOBBY_TERMS, LABEL_TERMS, PERSONAL_TERMS } from './personal';
import { INCOME_TERMS, WORK_TERMS } from './work';

export interface Definition {
  english: string;
  /** The term has several words, so it may match text that has separators inside. */
  isPhrase: boolean;
}

export type Glossary = ReadonlyMap<string, Definition>;

const INNER_SEPARATOR = /[ .-](?!$)/g;
const SHORT_VOWELS: Readonly<Record<string, string>> = { 'ी': 'ि', 'ू': 'ु', ई: 'इ', ऊ: 'उ' };

/** Returns the glossary key of `term`, whose words must come from `normalizeWord`. */
export function toKey(term: string): string {
  return term.replace(INNER_SEPARATOR, '').replace(/ी|ू|ई|ऊ/g, (vowel) => SHORT_VOWELS[vowel] ?? vowel);
}

function buildGlossary(groups: readonly GlossaryEntries[]): Glossary {
  const glossary = new Map<string, Definition>();
  for (const [terms, english] of groups.flatMap((entries) => Object.entries(entries))) {
    for (const term of terms.split('|')) {
      glossary.set(toKey(normalizeWord(term)), { english, isPhrase: term.search(INNER_SEPARATOR) >= 0 });
    }
  }
  return glossary;
}

const PROPER_NAME_GROUPS = [CONVENTIONAL_NAMES, PLACE_NAMES];

export const TERM_GROUPS: readonly GlossaryEntries[] = [
  ...PROPER_NAME_GROUPS,
  HONORIFICS,
  KINSHIP_TERMS,
  DEGREES,
  EDUCATION_TERMS,
  WORK_TERMS,
  INCOME_TERMS,
  ADDRESS_TERMS,
  PERSONAL_TERMS,
  HOBBY_TERMS,
  CALENDAR_TERMS,
  FUNCTION_WORDS,
];

export const TERMS: Glossary = buildGlossary(TERM_GROUPS);
export const PROPER_NAMES: Glossary = buildGlossary(PROPER_NAME_GROUPS);
export const LABELS: Glossary = buildGlossary([LABEL_TERMS]);
