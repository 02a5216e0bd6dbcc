import * as fc from 'fast-check';
import { createCustomField } from '../../../src/biodata/fields';
import { toDocument } from '../../../src/biodata/toDocument';
import { listDevanagariTexts, toEnglishBiodata } from '../../../src/biodata/typedTexts';
import { createSampleBiodata, SAMPLE_NAME, SAMPLE_TODAY, updateField } from '../../support/sampleBiodata';

const sample = createSampleBiodata();

function listRows(biodata, omissions = []) {
  return toDocument(biodata, SAMPLE_TODAY, omissions).sections.flatMap(({ rows }) => rows);
}

function addCustomField(label, value) {
  return {
    ...sample,
    fields: [...sample.fields, { ...createCustomField(label, 'family', 'text'), id: 'custom', value }],
  };
}

test('a name alone gives no rows and no headings', () => {
  expect(toDocument(createSampleBiodata({ rowCount: 1 }), SAMPLE_TODAY)).toMatchObject({
    name: SAMPLE_NAME,
    sections: [],
  });
});

test('a language switch translates defaults', () => {
  const english = { ...sample, language: 'en' };
  expect(toDocument(english, SAMPLE_TODAY)).toMatchObject({
    headerLine: 'Namo Buddhaya',
    title: 'Buddhist Marriage Biodata',
  });
  expect(listRows(english)).toContainEqual(expect.objectContaining({ label: 'Religion', value: 'Buddhist' }));
});

test('a language switch leaves typed text', () => {
  expect(toDocument({ ...sample, language: 'en' }, SAMPLE_TODAY).name).toBe(SAMPLE_NAME);
});

test('exactly the hidden rows are absent', () => {
  const allIds = listRows(sample).map(({ fieldId }) => fieldId);
  fc.assert(
    fc.property(fc.subarray(allIds), (hiddenIds) => {
      const fields = sample.fields.map((field) => ({ ...field, hidden: hiddenIds.includes(field.id) }));
      expect(listRows({ ...sample, fields }).map(({ fieldId }) => fieldId)).toEqual(
        allIds.filter((id) => !hiddenIds.includes(id)),
      );
    }),
    { seed: 18910414 },
  );
});

test.each([
  [true, 'sample_studio.jpg'],
  [false, 'sample_cropped.jpg'],
])('with useStudio %s the photo is %s', (useStudio, expectedUri) => {
  const photo = { ...sample.photo, studioUri: 'sample_studio.jpg', useStudio };
  expect(toDocument({ ...sample, photo }, SAMPLE_TODAY).photoUri).toBe(expectedUri);
});

test.each([
  ['contact', '90000 00101', sample],
  ['contact', 'मैत्री निवास', sample],
  ['contact', '9000000199', updateField(sample, 'maternalUncle', { value: 'विलास सरवदे मो. 9000000199' })],
  ['contact', 'शांती नगर', addCustomField('मामाचा पत्ता', 'शांती नगर')],
  ['contact', 'प्लॉट', updateField(sample, 'maternalUncle', { value: 'विलास सरवदे, प्लॉट नं. १२, वर्धा' })],
  ['contact', 'शांती नगर', addCustomField('मावशी', 'लता, शांती नगर, वर्धा')],
  ['contact', '9000000199', addCustomField('मावशी 9000000199', 'लता')],
  ['income', '८,४०,०००', sample],
  ['income', '45000', addCustomField('वडिलांचा पगार', '45000')],
  ['photo', 'sample_cropped.jpg', sample],
])('omitting %s removes %s', (omission, privateText, biodata) => {
  expect(JSON.stringify(toDocument(biodata, SAMPLE_TODAY))).toContain(privateText);
  expect(JSON.stringify(toDocument(biodata, SAMPLE_TODAY, [omission]))).not.toContain(privateText);
});

test('omitting contact leaves the rows outside the contact section as they are', () => {
  const { sections } = toDocument(sample, SAMPLE_TODAY);
  expect(toDocument(sample, SAMPLE_TODAY, ['contact']).sections).toEqual(sections.slice(0, -1));
});

test('respelling every listed text leaves no Devanagari in an English copy', () => {
  const biodata = {
    ...addCustomField('आजोबा', 'नामदेव'),
    headerLineKey: 'custom',
    customHeaderLine: 'जय भीम',
    titleLine: 'परिचय पत्र',
  };
  const spellings = Object.fromEntries(listDevanagariTexts(biodata).map(({ id }) => [id, 'Latin']));
  const printed = JSON.stringify(toDocument(toEnglishBiodata(biodata, spellings), SAMPLE_TODAY));
  expect(printed).toContain('"name":"Latin"');
  expect(printed).not.toMatch(/[\u0900-\u097F]/);
});
