import * as fc from 'fast-check';
import { createBiodata } from '../../../src/biodata/createBiodata';
import { createCustomField, createField, FIELD_KEYS } from '../../../src/biodata/fields';
import { formatValue } from '../../../src/biodata/formatValue';
import {
  SECTIONS,
  type Biodata,
  type FieldContent,
  type FieldKey,
  type NewField,
} from '../../../src/biodata/model';
import { getPickerOptions, OTHER_OPTION } from '../../../src/biodata/pickers';
import { toDocument } from '../../../src/biodata/toDocument';
import { toPlainText } from '../../../src/export/plainText';
import { LANGUAGES, type Language } from '../../../src/i18n/language';
import { readPasted, type PasteResult } from '../../../src/paste';
import { createSampleBiodata, SAMPLE_TIMESTAMP, SAMPLE_TODAY } from '../../support/sampleBiodata';

const PHRASES = [
  'प्रज्ञा कांबळे',
  'आयु. सिद्धार्थ कुऱ्हाडे',
  'ॲड. ऋतुजा (विवाहित)',
  'मु.पो. देवळी',
  'जि. वर्धा',
  'वार्षिक ₹ ८,४०,०००',
  'एक भाऊ',
  'शेती',
  'स्वतःचे घर',
  'दो छोटी बहनें',
  'निजी कंपनी में नौकरी',
  'Nagpur - 440022',
  'Flat 4/B',
  'R&D',
  'Late Mr. K. Dhoke',
  'one elder brother',
  '55 kg',
];
/** The reader gathers brothers and sisters in `siblings`. */
const ROUND_TRIP_KEYS = FIELD_KEYS.filter((key) => key !== 'name' && key !== 'brother' && key !== 'sister');

const line = fc
  .array(fc.constantFrom(...PHRASES), { minLength: 1, maxLength: 3 })
  .map((parts) => parts.join(', '));
const lines = fc.array(line, { minLength: 1, maxLength: 3 }).map((parts) => parts.join('\n'));
const timestamp = fc
  .date({ min: new Date('1950-01-01'), max: new Date('2008-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString());

function generatePickerContent(key: FieldKey): fc.Arbitrary<FieldContent> {
  const values = getPickerOptions(key).map(({ value }) => value);
  const option = fc.record({ value: fc.constantFrom(...values.filter((value) => value !== OTHER_OPTION)) });
  if (key === 'height' || key === 'bloodGroup') return option;
  return fc.oneof(option, fc.record({ value: fc.constantFrom(...values), detail: line }));
}

function generateValue({ key, type }: NewField): fc.Arbitrary<string> {
  if (key === 'phone') return fc.integer({ min: 9e9, max: 1e10 - 1 }).map(String);
  if (key === 'secondPhone') return fc.integer({ min: 6e9, max: 9e9 - 1 }).map(String);
  if (type === 'date') return timestamp.map((text) => text.slice(0, 10));
  if (type === 'time') return timestamp.map((text) => text.slice(11, 16));
  return type === 'multiline' ? lines : line;
}

function generateField(field: NewField): fc.Arbitrary<NewField> {
  const content =
    field.key !== 'custom' && field.type === 'picker'
      ? generatePickerContent(field.key)
      : fc.record({ value: generateValue(field) });
  return content.map((generated) => ({ ...field, ...generated }));
}

const optionalFields = [
  ...ROUND_TRIP_KEYS.map(createField),
  ...SECTIONS.map((section) => createCustomField('सामाजिक कार्य', section, 'multiline')),
  createCustomField('Vehicle', 'family', 'text'),
];
const filledFields = fc
  .subarray(optionalFields)
  .chain((fields) => fc.tuple(...[createField('name'), ...fields].map(generateField)));

function shareAndPaste(biodata: Biodata): PasteResult {
  return readPasted(toPlainText(toDocument(biodata, SAMPLE_TODAY)));
}

function listShownValues(fields: readonly NewField[], language: Language): Record<string, string> {
  const rows = fields.map((field) => [
    `${field.section} ${field.label ?? field.key}`,
    formatValue(field, language),
  ]);
  return Object.fromEntries(rows.filter(([, shown]) => shown !== ''));
}

describe.each(LANGUAGES)('shared text in %s', (language) => {
  test('reads back with the same shown values', () => {
    fc.assert(
      fc.property(filledFields, (fields) => {
        const biodata = { ...createBiodata(() => 'id', SAMPLE_TIMESTAMP, fields), language };
        const result = shareAndPaste(biodata);
        expect(listShownValues(result.fields, result.language)).toEqual(
          listShownValues(biodata.fields, language),
        );
      }),
      { seed: 1956, numRuns: 30 },
    );
  });

  test('of the sample biodata reads back whole', () => {
    const biodata = createSampleBiodata({ language });
    const { fields, leftover } = shareAndPaste(biodata);
    expect(listShownValues(fields, language)).toEqual(listShownValues(biodata.fields, language));
    expect(leftover).toEqual([]);
  });

  test.each(['namo', 'jaibhim_namo', 'buddham', 'bhavatu'] as const)(
    'keeps the invocation %s',
    (headerLineKey) => {
      expect(shareAndPaste(createSampleBiodata({ language, headerLineKey })).header).toEqual({
        headerLineKey,
      });
    },
  );
});
