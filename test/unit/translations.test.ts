import { listTranslations } from '../../scripts/listTranslations';
import { translateText } from '../../src/i18n/translate';

const translations = listTranslations();

test('every language of a text has the same placeholders', () => {
  const listPlaceholders = (text) => String(text.match(/\{\w+\}/g)?.sort());
  expect(translations.length).toBeGreaterThan(300);
  expect(
    translations.filter(({ text }) => new Set(Object.values(text).map(listPlaceholders)).size > 1),
  ).toEqual([]);
});

test('no Marathi or Hindi text is left in English', () => {
  expect(
    translations.filter(
      ({ text }) => ![text.mr, text.hi].every((words) => /[\u0900-\u097F]|^\{/.test(words)),
    ),
  ).toEqual([]);
});

test("a user's text is inserted as it is", () => {
  expect(translateText({ mr: '{title}' }, 'mr', { title: '$& {count} 2', count: 12 })).toBe('$& {count} 2');
});

test("a number gets the language's digits", () => {
  expect(translateText({ mr: '{count}' }, 'mr', { count: 12 })).toBe('१२');
});
