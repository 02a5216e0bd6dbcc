import { calculateAge } from '../../../src/biodata/dates';
import { parseDateDraft, parseTimeDraft, splitWholeDate, toTimeDraft } from '../../../src/biodata/drafts';
import { createField } from '../../../src/biodata/fields';
import { formatValue } from '../../../src/biodata/formatValue';
import { parsePhone } from '../../../src/biodata/phone';
import { toIsoTime } from '../../../src/biodata/times';
import { LANGUAGES } from '../../../src/i18n/language';
import { SAMPLE_TODAY } from '../../support/sampleBiodata';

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
