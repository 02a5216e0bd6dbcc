import type { Entry } from './entry';
import { prefixLabel } from './fieldCollector';
import { hasTopic, isBirthMoment, matchLabel, type Label } from './labels';
import { buildPhraseSet, foldText, splitWords } from './phrases';
import { isFieldKey, NUMERIC_TOPICS } from './topics';
import { INCOME_PERIODS, PROPERTY_KINDS } from './vocabulary/values';

const INCOME_PERIOD_SET = buildPhraseSet(INCOME_PERIODS);
const PROPERTY_KIND_SET = buildPhraseSet(PROPERTY_KINDS);

function findQualifier(label: Label): string {
  const bracketed = /\(([^()]{2,})\)/.exec(label.text)?.[1];
  if (bracketed && !matchLabel(bracketed)) return bracketed;
  const periodWords = splitWords(label.text).filter((word) => INCOME_PERIOD_SET.has(foldText(word)));
  return hasTopic(label, 'income') ? periodWords.join(' ') : '';
}

/** Copies into the value what the built-in label would lose: "Monthly salary: 40,000" is "40,000 (Monthly)". */
export function keepQualifier(entry: Entry): Entry {
  const { label, owner, values } = entry;
  if (!label || owner || !isFieldKey(label.topics[0])) return entry;
  if (isBirthMoment(label) || hasTopic(label, 'bloodGroup', ...NUMERIC_TOPICS)) return entry;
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
