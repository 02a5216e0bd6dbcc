import * as fc from 'fast-check';
import { calculateAge } from '../../../src/biodata/dates';
import { parseDateDraft, parseTimeDraft, splitWholeDate, toTimeDraft } from '../../../src/biodata/drafts';
import { createField } from '../../../src/biodata/fields';
import { formatValue } from '../../../src/biodata/formatValue';
import { parsePhone } from '../../../src/biodata/phone';
import { splitField, splitLongText } from '../../../src/biodata/splitField';
import { countCharacters, normalizeText } from '../../../src/biodata/text';
import { toIsoTime } from '../../../src/biodata/times';
import { buildBaseName } from '../../../src/export/fileName';
import { LANGUAGES } from '../../../src/i18n/language';
import { SAMPLE_TODAY } from '../../support/sampleBiodata';

fc.configureGlobal({ seed: 18910414 });

test.each([
  '9876543210',
  '+91 98765-43210',
  '९८७६५४३२१०',
  '098765 43210',
  '(+91) 987.654.3210',
  '919876543210',
  '\u202A+९१ ९८७६५\u00A0४३२१०\u202C',
])('%s is a good phone number', (text) => {
  expect(parsePhone(text)).toBe('9876543210');
});

test.each(['987654321', '98765432101', '+91 98765432', '+1 9876543210', '98765 abcde'])(
  '%s is not a phone number',
  (text) => {
    expect(parsePhone(text)).toBeNull();
  },
);

test.each([
  ['2027-02-28', 26],
  ['2027-03-01', 27],
  ['2028-02-29', 28],
])('someone born on 29 February 2000 is, on %s, %i', (today, expectedAge) => {
  expect(calculateAge('2000-02-29', today)).toBe(expectedAge);
});

test.each([
  ['birthDate', { value: '1998-06-09' }, 'mr', '९ जून १९९८ (वय २८ वर्षे)'],
  ['birthDate', { value: '1998-06-09' }, 'en', '9 June 1998 (28 years)'],
  ['birthTime', { value: '16:05' }, 'mr', 'दुपारी ४:०५ वाजता'],
  ['birthTime', { value: '16:05' }, 'hi', 'शाम ४:०५ बजे'],
  ['birthTime', { value: '00:30' }, 'en', '12:30 AM'],
  ['height', { value: '64' }, 'hi', '५ फुट ४ इंच'],
  ['height', { value: '60' }, 'en', '5 ft'],
  ['education', { value: 'be', detail: 'Civil' }, 'mr', 'बी.ई., Civil'],
  ['education', { value: 'other', detail: 'B.Arch.' }, 'mr', 'B.Arch.'],
  ['phone', { value: '९८७६५४३२१० / +91 9000000101' }, 'mr', '98765 43210, 90000 00101'],
  ['income', { value: '  6  लाख ' }, 'mr', '6 लाख'],
  ['siblings', { value: 'भाऊ\r\n\r\nअ\u0945ड. बहीण\n' }, 'mr', 'भाऊ\nॲड. बहीण'],
])('%s %j prints in %s as %j', (key, content, language, expected) => {
  expect(formatValue({ ...createField(key), ...content }, language, SAMPLE_TODAY)).toBe(expected);
});

test.each([[['9', '6', '1998']], [['०९', '०६', '१९९८']], [[' 9', 'जून', '1998 ']], [['9', 'Jun', '1998']]])(
  'the date inputs %j mean 9 June 1998',
  (draft) => {
    expect(parseDateDraft(draft)).toEqual({ value: '1998-06-09' });
  },
);

test.each(['09/06/1998', '९-६-१९९८', '9 June 1998', '1998-06-09'])(
  '%s pasted into the day input means 9 June 1998',
  (text) => {
    expect(parseDateDraft(splitWholeDate(text))).toEqual({ value: '1998-06-09' });
  },
);

test('an impossible date is stored as typed', () => {
  expect(parseDateDraft(['३०', '2', '2001'])).toEqual({ value: '', draft: ['३०', '2', '2001'] });
});

test.each([
  [['12', '30', 'night'], '00:30'],
  [['२', '', 'night'], '02:00'],
  [['9', '45', 'night'], '21:45'],
  [['12', '0', 'afternoon'], '12:00'],
  [['7.20', '', 'morning'], '07:20'],
  [['19', '05', ''], '19:05'],
])('the time inputs %j mean %s', (draft, value) => {
  expect(parseTimeDraft(draft)).toEqual({ value });
});

test.each(LANGUAGES)('every hour survives a round trip through the %s inputs', (language) => {
  for (let hour = 0; hour < 24; hour++) {
    const content = { value: toIsoTime(hour, 5) };
    expect(parseTimeDraft(toTimeDraft(content, language))).toEqual(content);
  }
});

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

describe('a file name', () => {
  test.each([
    ['आयु. प्रज्ञा कुऱ्हाडे', 'mr', 'आयु प्रज्ञा कुऱ्हाडे बायोडाटा'],
    ['../A/B: "C" 100%#?', 'en', 'A B C 100 Biodata'],
    ['🙏', 'en', 'Biodata'],
  ])('for %s in %s is %s', (name, language, expected) => {
    expect(buildBaseName(name, language)).toBe(expected);
  });

  test('fits a file system, whatever the name', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), (name) => {
        const baseName = buildBaseName(name, 'mr');
        expect(baseName).not.toMatch(/[/\\:*?"<>|#%.\p{Cc}]/u);
        expect(Buffer.byteLength(`${baseName} 10.docx`)).toBeLessThanOrEqual(255);
      }),
    );
  });
});
