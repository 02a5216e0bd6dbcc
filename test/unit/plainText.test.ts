import type { BiodataDocument } from '../../src/biodata/document';
import { toPlainText } from '../../src/export/plainText';

const EMPTY_DOCUMENT: BiodataDocument = {
  language: 'mr',
  emblems: [],
  headerLine: '',
  title: '',
  name: '',
  photoUri: null,
  sections: [],
};

function createDocumentWithRow(label: string, value: string): BiodataDocument {
  return {
    ...EMPTY_DOCUMENT,
    sections: [{ id: 'contact', heading: 'संपर्क', rows: [{ fieldId: 'row', label, value }] }],
  };
}

test('separates the header, the name and each section by a blank line', () => {
  const document = {
    ...createDocumentWithRow('पत्ता', 'नागपूर'),
    headerLine: '॥ नमो बुद्धाय ॥',
    title: 'परिचय पत्र',
    name: 'प्रज्ञा कांबळे',
  };
  expect(toPlainText(document)).toBe(
    '॥ नमो बुद्धाय ॥\n*परिचय पत्र*\n\nनाव : प्रज्ञा कांबळे\n\n*संपर्क*\nपत्ता : नागपूर',
  );
});

test("labels the name in the document's language", () => {
  expect(toPlainText({ ...EMPTY_DOCUMENT, language: 'en', name: 'Pradnya' })).toBe('Name : Pradnya');
});

test('indents a multi-line value below its label', () => {
  expect(toPlainText(createDocumentWithRow('पत्ता', 'मैत्री निवास\nनागपूर'))).toBe(
    '*संपर्क*\nपत्ता :\n    मैत्री निवास\n    नागपूर',
  );
});

test('prints no colon for a row without a label', () => {
  expect(toPlainText(createDocumentWithRow('', 'नागपूर'))).toBe('*संपर्क*\nनागपूर');
});
