import { createCustomField, createField } from '../../../src/biodata/fields';
import { validateBiodata, validateField, validateLabel } from '../../../src/biodata/validation';
import { createSampleBiodata, SAMPLE_TODAY, updateField } from '../../support/sampleBiodata';

test.each([
  ['name', { value: ' \u200B ' }, 'nameEmpty'],
  ['phone', { value: '98765' }, 'phoneInvalid'],
  ['phone', { value: '98765', hidden: true }, null],
  ['phone', { value: '+91 98765-43210' }, null],
  ['phone', { value: ' ' }, null],
  ['birthDate', { value: '2027-01-09' }, 'dateInFuture'],
  ['birthDate', { value: '2009-01-09' }, 'tooYoung'],
  ['birthDate', { value: '2009-01-08' }, null],
  ['birthDate', { value: '1098-06-09' }, 'tooOld'],
  ['birthDate', { draft: ['30', '2', '2001'] }, 'dateImpossible'],
  ['birthDate', { draft: ['9', '6', '98'] }, 'yearTooShort'],
  ['birthDate', { draft: ['9', '', '1998'] }, 'dateIncomplete'],
  ['birthTime', { draft: ['7', '20', ''] }, 'periodMissing'],
  ['birthTime', { draft: ['8', '0', 'afternoon'] }, 'periodMismatch'],
  ['birthTime', { draft: ['7', '60', 'morning'] }, 'timeImpossible'],
])('%s with %j has the problem %s', (key, content, expectedCode) => {
  expect(validateField({ ...createField(key), ...content }, SAMPLE_TODAY)).toBe(expectedCode);
});

test.each([
  ['address', 'value', 300, null],
  ['address', 'value', 301, 'tooLong'],
  ['education', 'detail', 301, 'tooLong'],
])('%s with a %s of %i characters has the problem %s', (key, property, length, expectedCode) => {
  expect(validateField({ ...createField(key), [property]: '🙏'.repeat(length) }, SAMPLE_TODAY)).toBe(
    expectedCode,
  );
});

test.each([
  ['  ', 'labelEmpty'],
  [' वडील ', 'labelRepeated'],
  ['native  VILLAGE', 'labelRepeated'],
  ['क'.repeat(41), 'labelTooLong'],
  ['आजोबा', null],
  ['{{#label}}', null],
])('the label %j has the problem %s', (label, expectedCode) => {
  const siblingFields = [createField('father'), createCustomField('Native village', 'family', 'text')];
  expect(validateLabel(label, siblingFields, 'mr')).toBe(expectedCode);
});

test.each([
  ['the sample', createSampleBiodata(), []],
  ['a hidden name', updateField(createSampleBiodata(), 'name', { hidden: true }), ['nameRemoved']],
  ['a deleted name', createSampleBiodata({ fields: [] }), ['nameRemoved']],
  ['a long title', createSampleBiodata({ titleLine: 'क'.repeat(41) }), ['titleTooLong']],
  [
    'a long custom line',
    createSampleBiodata({ headerLineKey: 'custom', customHeaderLine: 'क'.repeat(61) }),
    ['headerLineTooLong'],
  ],
  ['a long custom line that is not in use', createSampleBiodata({ customHeaderLine: 'क'.repeat(61) }), []],
])('%s is checked before export', (_description, biodata, expectedCodes) => {
  expect(validateBiodata(biodata, SAMPLE_TODAY).map(({ code }) => code)).toEqual(expectedCodes);
});
