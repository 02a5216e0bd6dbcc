import type { Entry } from './entry';
import { hasTopic, matchLabel, prefixLabel, type Label } from './labels';
import { buildPhraseSet, foldText, splitWords } from './phrases';
import { isFieldKey } from './topics';
import { FORMAT_HINTS, INCOME_PERIODS, PROPERTY_KINDS } from './vocabulary/values';

const FORMAT_HINT_SET = buildPhraseSet(FORMAT_HINTS);
const INCOME_PERIOD_SET = buildPhraseSet(INCOME_PERIODS);
const PROPERTY_KIND_SET = buildPhraseSet(PROPERTY_KINDS);

/** Whether the bracketed end of `label` only translates it or names a format. */
function isRedundant(bracketed: string, label: Label): boolean {
  return (
    FORMAT_HINT_SET.has(foldText(bracketed)) ||
    hasTopic(matchLabel(bracketed), ...label.topics, 'date', 'time', 'place')
  );
}

function findQualifier(label: Label): string {
  const bracketed = /\(([^()]{2,})\)/.exec(label.text)?.[1];
  if (bracketed && !isRedundant(bracketed, label)) return bracketed;
  const periodWords = splitWords(label.text).filter((word) => INCOME_PERIOD_SET.has(foldText(word)));
  return hasTopic(label, 'income') ? periodWords.join(' ') : '';
}

/** Copies into the value what the built-in label would lose: "Monthly salary: 40,000" is "40,000 (Monthly)". */
export function keepQualifier(entry: Entry): Entry {
  const { label, owner, values } = entry;
  if (!label || owner || !isFieldKey(label.topics[0])) return entry;
  if (PROPERTY_KIND_SET.has(foldText(label.text)))
    return { ...entry, values: prefixLabel(label.text, values) };
  const keepsTypedLabel = label.person === 'sibling' || label.person === 'otherRelative';
  const qualifier = keepsTypedLabel ? '' : findQualifier(label);
  if (values.some((value) => value.includes(qualifier))) return entry;
  return {
    ...entry,
    values: values.map((value, index) => (index === 0 ? `${value} (${qualifier})` : value)),
  };
}
