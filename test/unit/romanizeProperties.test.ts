import * as fc from 'fast-check';
import { localizeDigits } from '../../src/i18n/digits';
import { romanize } from '../../src/romanize';
import { TERM_GROUPS } from '../../src/romanize/glossary';

const PARAMETERS = { seed: 1956, numRuns: 300 };
const DEVANAGARI = /[\u0900-\u097F]/;

const devanagariCharacter = fc.integer({ min: 0x900, max: 0x97f }).map((code) => String.fromCharCode(code));
const glossaryTerm = fc.constantFrom(
  ...TERM_GROUPS.flatMap(Object.keys).flatMap((terms) => terms.split('|')),
);
const connector = fc.constantFrom(
  ' ',
  '. ',
  ', ',
  '\n',
  ':',
  '(',
  '\u200D',
  'TCS',
  '2',
  'जवळ',
  ' येथे ',
  ' आहे',
);
const mixedText = fc.string({ unit: fc.oneof(devanagariCharacter, glossaryTerm, connector), maxLength: 30 });
const nonDevanagariText = fc
  .oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'binary-ascii', maxLength: 40 }))
  .filter((text) => !/\p{Script_Extensions=Devanagari}/u.test(text));

test('no Devanagari remains', () => {
  fc.assert(
    fc.property(mixedText, (text) => {
      expect(romanize(text)).not.toMatch(DEVANAGARI);
    }),
    PARAMETERS,
  );
});

test('text without Devanagari is unchanged', () => {
  fc.assert(
    fc.property(nonDevanagariText, (text) => {
      expect(romanize(text)).toBe(text);
    }),
    PARAMETERS,
  );
});

test('an email address between Devanagari words is unchanged', () => {
  fc.assert(
    fc.property(mixedText, fc.emailAddress(), mixedText, (before, email, after) => {
      expect(romanize(`${before} ${email} ${after}`)).toContain(email);
    }),
    PARAMETERS,
  );
});

test('each line is romanized independently', () => {
  fc.assert(
    fc.property(mixedText, (text) => {
      expect(romanize(text).split('\n')).toEqual(text.split('\n').map(romanize));
    }),
    PARAMETERS,
  );
});

test('a number keeps its value', () => {
  fc.assert(
    fc.property(fc.nat(), (value) => {
      expect(romanize(localizeDigits(value, 'mr'))).toBe(String(value));
    }),
    PARAMETERS,
  );
});

test('a word of 10,000 suffixes does not overflow the stack', () => {
  expect(romanize('राम'.repeat(10_000))).toBe(`Ram${'ram'.repeat(9_999)}`);
});
