import * as fc from 'fast-check';
import { MAX_LABEL_LENGTH } from '../../../src/biodata/limits';
import { FIELD_LABELS } from '../../../src/i18n/words/fieldLabels';
import { SECTION_HEADINGS } from '../../../src/i18n/words/page';
import { readPasted } from '../../../src/paste';
import { joinSurvivingText } from './scoreCase';

const RUN_OPTIONS = { seed: 1956, numRuns: 150 };
const PLACEHOLDER = '§';

const labels = [FIELD_LABELS, SECTION_HEADINGS].flatMap(Object.values).flatMap<string>(Object.values);
const word = fc.oneof(
  fc.constant(PLACEHOLDER),
  fc.constantFrom(...labels),
  fc.constantFrom(
    '12/05/1995',
    'सकाळी ७:२०',
    '5.4',
    'B+',
    '9000000101',
    'जय भीम',
    'मो.',
    'ता.',
    'जन्म',
    'वय',
    '१)',
  ),
);
const gap = fc.constantFrom(
  ' ',
  ' : ',
  ':- ',
  ' - ',
  ', ',
  '\t',
  '\n',
  '\n',
  '\n\n',
  '\n   ',
  '\n• ',
  ' (',
  ') ',
  ' / ',
  '* ',
  ' 🙏 ',
);

/** Labels, values and separators in any order, with unique words that no vocabulary holds. */
const textArbitrary = fc.array(fc.tuple(word, gap), { maxLength: 26, size: 'max' }).map((pairs) => {
  const uniqueWords: string[] = [];
  const text = pairs
    .flat()
    .join('')
    .replaceAll(PLACEHOLDER, () => {
      const uniqueWord = `xqxq${String.fromCharCode(97 + uniqueWords.length)}`;
      uniqueWords.push(uniqueWord);
      return uniqueWord;
    });
  return { text: `नाव : प्रज्ञा\n${text}`, uniqueWords };
});

test('no word is lost', () => {
  fc.assert(
    fc.property(textArbitrary, ({ text, uniqueWords }) => {
      const survivingText = joinSurvivingText(readPasted(text));
      expect(uniqueWords.filter((uniqueWord) => !survivingText.includes(uniqueWord))).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

test('each key, and each custom label within a section, occurs once', () => {
  fc.assert(
    fc.property(textArbitrary, ({ text }) => {
      const ids = readPasted(text).fields.map(({ key, section, label }) => `${section} ${key} ${label}`);
      expect(ids).toEqual([...new Set(ids)]);
    }),
    RUN_OPTIONS,
  );
});

test('custom labels are not empty and within the length limit', () => {
  fc.assert(
    fc.property(textArbitrary, ({ text }) => {
      const customFields = readPasted(text).fields.filter(({ key }) => key === 'custom');
      expect(customFields.filter(({ label }) => !label || label.length > MAX_LABEL_LENGTH)).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

test('arbitrary characters give no empty field', () => {
  const noise = fc.array(fc.oneof(word, gap, fc.string({ unit: 'binary', maxLength: 3 })), {
    size: 'medium',
  });
  fc.assert(
    fc.property(noise, (parts) => {
      expect(readPasted(parts.join('')).fields.filter(({ shown }) => shown === '')).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});
