import { romanize } from '../../src/romanize';
import { TERM_GROUPS } from '../../src/romanize/glossary';
import { LABEL_TERMS } from '../../src/romanize/glossary/personal';

function listEntries(groups: readonly Record<string, string>[]) {
  return groups
    .flatMap((group) => Object.entries(group))
    .flatMap(([terms, english]) => terms.split('|').map((term) => ({ term, english })));
}

test('no term is shadowed by another term or by a rule', () => {
  const shadowed = listEntries(TERM_GROUPS).filter(
    ({ term, english }) => romanize(`(${term})`) !== `(${english})`,
  );
  expect(shadowed).toEqual([]);
});

test('every label is translated before a colon', () => {
  const untranslated = listEntries([LABEL_TERMS]).filter(
    ({ term, english }) => romanize(`${term}:`) !== `${english}:`,
  );
  expect(untranslated).toEqual([]);
});
