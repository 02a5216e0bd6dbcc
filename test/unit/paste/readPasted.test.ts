import { createBiodata } from '../../../src/biodata/createBiodata';
import { MAX_FIELD_COUNT } from '../../../src/biodata/limits';
import { MAX_PASTE_LENGTH, readPasted } from '../../../src/paste';

const NAME_ROW = 'नाव : प्रज्ञा कांबळे';

function readShownValues(text: string): Record<string, string> {
  return Object.fromEntries(readPasted(text).fields.map(({ key, label, shown }) => [label ?? key, shown]));
}

describe('problems', () => {
  test('reads text of exactly the maximum length', () => {
    expect(readPasted(NAME_ROW.padEnd(MAX_PASTE_LENGTH)).problem).toBeNull();
  });

  test('refuses longer text', () => {
    expect(readPasted(NAME_ROW.padEnd(MAX_PASTE_LENGTH + 1))).toMatchObject({
      problem: 'too-long',
      fields: [],
    });
  });

  test('reports empty text as no biodata', () => {
    expect(readPasted(' \n')).toMatchObject({ problem: 'not-a-biodata', fields: [], leftover: [] });
  });

  test('reports a legacy font whose labels resemble Roman-script ones', () => {
    const text =
      'naava : rahula kaMbaLo\njanma taarIK : 12/05/1995\njanma vaoL : sakaLI\njanma sqaL : pauNao\njanma gaava : baID';
    expect(readPasted(text).problem).toBe('legacy-font');
  });

  test('does not take degrees for a legacy font', () => {
    expect(readPasted('Name: Tanvi\nEducation: PhD, PharmD').problem).toBeNull();
  });
});

describe('language', () => {
  test.each([
    ['नाव : Tanvi Dhoke\nशिक्षण : Master of Arts', 'mr'],
    ['नाम : विकास\nधर्म : बौद्ध', 'hi'],
    ['Name : प्रज्ञा कांबळे', 'en'],
  ])('follows the labels of %j', (text, expected) => {
    expect(readPasted(text).language).toBe(expected);
  });
});

describe('header', () => {
  test.each([
    ['|| जय भीम ||\n|| नमो बुद्धाय ||', { headerLineKey: 'jaibhim_namo' }],
    ['जय भीम', { headerLineKey: 'custom', customHeaderLine: 'जय भीम' }],
    ['*परिचय पत्र*', { titleLine: 'परिचय पत्र' }],
    ['बौद्ध विवाह बायोडाटा', {}],
  ])('reads %j', (text, expected) => {
    expect(readPasted(`${text}\n${NAME_ROW}`).header).toEqual(expected);
  });

  test('keeps an address that starts with an invocation', () => {
    expect(readShownValues(`${NAME_ROW}\nपत्ता :\nजय भीम नगर`).address).toBe('जय भीम नगर');
  });
});

describe('fields', () => {
  test("keeps the period from an income's label", () => {
    expect(readShownValues('मासिक पगार : ४०,०००').income).toBe('४०,००० (मासिक)');
  });

  test('leaves over a date that contradicts an earlier one', () => {
    expect(readPasted('DOB: 1/2/1995\nDOB: 3/4/1996').leftover).toEqual(['DOB: 3/4/1996']);
  });

  test('leaves over a line with a third number', () => {
    const phoneRow = 'मो. : 9000000101, 9000000102, 9000000103';
    expect(readPasted(`${NAME_ROW}\n${phoneRow}`).leftover).toEqual([phoneRow]);
  });

  test("keeps a parent's number in a contact row with its label", () => {
    expect(readPasted(`${NAME_ROW}\nवडिलांचा नंबर 9000000101`).fields[1]).toMatchObject({
      label: 'वडिलांचा नंबर',
      section: 'contact',
    });
  });

  test.each(['मुलगा पुण्यात असतो', 'संबोधी वधू-वर सूचक केंद्र'])('leaves over the opening line %s', (line) => {
    expect(readPasted(`${line}\n${NAME_ROW}`).leftover).toEqual([line]);
  });

  test.each(['जन्म दिनांक : २३/१०/१९९४ (वेळ : सायं. ६.४०)', 'जन्मवेळ (Time) : दु. १२.२०'])(
    'leaves nothing of %s over',
    (row) => {
      expect(readPasted(`${NAME_ROW}\n${row}`).leftover).toEqual([]);
    },
  );

  test('keeps no leader dot in a label', () => {
    expect(readPasted('नाव...... प्रज्ञा\nवाहन...... दुचाकी').fields[1]?.label).toBe('वाहन');
  });

  test('puts an unknown label in the section of the row above', () => {
    expect(readPasted('वडील : अशोक\nवाहन : दुचाकी').fields[1]).toMatchObject({
      key: 'custom',
      label: 'वाहन',
      section: 'family',
    });
  });

  test('reads a biodata that was pasted twice once', () => {
    const text = `${NAME_ROW}\nनोकरी : तलाठी\nवडील : अशोक\nभाऊ : अमोल\nरास : सिंह\nमोबाईल : 9000000101\n`;
    expect(readPasted(text + text)).toEqual(readPasted(text));
  });

  test('returns no more fields than a biodata can hold', () => {
    const letters = [...'abcdefghijklmnopqrstuvwxyz'];
    const rows = letters.flatMap((first) => letters.map((second) => `xq${first}${second}: value`));
    const { fields, leftover } = readPasted([NAME_ROW, ...rows].join('\n'));
    expect(createBiodata(() => 'id', '', fields).fields.length).toBeLessThanOrEqual(MAX_FIELD_COUNT);
    expect(fields.length + leftover.length).toBe(rows.length + 1);
  });
});
