import * as fc from 'fast-check';
import { createField } from '../../../src/biodata/fields';
import { splitField, splitLongText } from '../../../src/biodata/splitField';
import { countCharacters, normalizeText } from '../../../src/biodata/text';

fc.configureGlobal({ seed: 18910414 });

describe('splitting long text', () => {
  const textArbitrary = fc
    .array(fc.constantFrom('प्रज्ञा', 'सिद्धार्थ'.repeat(40), 'a', '🙏', ' ', ' ', '\n'), {
      maxLength: 150,
      size: 'max',
    })
    .map((parts) => parts.join(''));

  test('loses no character', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(splitLongText(text).join('').replace(/\s/g, '')).toBe(normalizeText(text).replace(/\s/g, ''));
      }),
    );
  });

  test('gives rows within the limit that start and end on whole syllables', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        for (const chunk of splitLongText(text)) {
          expect(countCharacters(chunk)).toBeLessThanOrEqual(300);
          expect(chunk).not.toMatch(/^\p{M}|\u094D$/u);
        }
      }),
    );
  });

  test('numbers the new rows after the label', () => {
    const field = { ...createField('siblings'), id: 'first', value: 'भाऊ '.repeat(160) };
    expect(splitField(field, [field], 'mr', () => 'new').map(({ label }) => label)).toEqual([
      undefined,
      'भावंडे (2)',
      'भावंडे (3)',
    ]);
  });
});
