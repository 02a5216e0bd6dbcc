import { readBloodGroup } from '../../../src/paste/values/bloodGroup';
import { readDate } from '../../../src/paste/values/date';
import { readHeight } from '../../../src/paste/values/height';
import { findPhones } from '../../../src/paste/values/phones';
import { readPicker } from '../../../src/paste/values/picker';
import { readTime } from '../../../src/paste/values/time';

describe('readDate', () => {
  test.each([
    ['०३/०४/१९९८', '1998-04-03'],
    ['3 4 1998', '1998-04-03'],
    ['1998-04-03', '1998-04-03'],
    ['3rd April, 1998', '1998-04-03'],
    ['Apr. 3, 1998', '1998-04-03'],
    ['03APR1998', '1998-04-03'],
    ['३ अप्रैल सन् १९९८', '1998-04-03'],
    ['3/4/98', '1998-04-03'],
    ['3/4/01', '2001-04-03'],
    ['3 Febuary 1998', '1998-02-03'],
  ])('reads %s', (text, expected) => {
    expect(readDate(text)).toEqual({ value: expected, remainder: '' });
  });

  test.each([
    '29/02/1997',
    '04/23/1998',
    '3/4/998',
    '3/4/19988',
    '3/4/30',
    'April 1998',
    '1998',
    '3 or 4 April 1998',
    '3/4 April 1998',
    '3/4/1998, 1/6/1998',
  ])('refuses %s', (text) => {
    expect(readDate(text)).toBeNull();
  });

  test('returns a remark beside the date', () => {
    expect(readDate('3/4/1998 (शाळेनुसार 1/6/1998)')).toEqual({
      value: '1998-04-03',
      remainder: '(शाळेनुसार 1/6/1998)',
    });
  });
});

describe('readTime', () => {
  test.each([
    ['रात्री १२.४०', '00:40'],
    ['रात 2:15 बजे', '02:15'],
    ['रात्री ९ वा. ४५ मि.', '21:45'],
    ['सायं. ६ वाजता', '18:00'],
    ['सकाळी साडेसात वाजता', '07:30'],
    ['दुपारी पावणे एक', '12:45'],
    ['12:05 a.m.', '00:05'],
    ['7:20 in the morning', '07:20'],
    ['07:20', '07:20'],
    ['19:20:00', '19:20'],
    ['सकाळी 7:20 AM', '07:20'],
  ])('reads %s', (text, expected) => {
    expect(readTime(text)).toEqual({ value: expected, remainder: '' });
  });

  test.each([
    '7:20',
    '25:10',
    '7:75 am',
    '7.5 am',
    '14:00 am',
    'सकाळी 7:20 pm',
    'सकाळी ७ ते ८',
    '7-8 am',
    '10-11 am',
    'पहाटे',
  ])('refuses %s', (text) => {
    expect(readTime(text)).toBeNull();
  });
});

describe('readHeight', () => {
  test.each([
    ['5.1', '61'],
    ['5.10', '70'],
    ['5.4 ft', '64'],
    ['5′4″', '64'],
    ['पाच फूट चार इंच', '64'],
    ['163 cm (5 ft 4 in)', '64'],
    ['१६३ सें.मी.', '64'],
    ['64 inches', '64'],
    ['6', '72'],
  ])('reads %s', (text, expected) => {
    expect(readHeight(text)).toEqual({ value: expected, remainder: '' });
  });

  test.each([
    '5.12',
    '9 ft',
    '3.5',
    '8 ft 4 in',
    '54',
    '300 cm',
    '5 ft 4.5 in',
    '5.2 to 5.4',
    '5.4 (180 cm)',
    'मध्यम',
  ])('refuses %s', (text) => {
    expect(readHeight(text)).toBeNull();
  });
});

describe('readBloodGroup', () => {
  test.each([
    ['b +ve', 'B+'],
    ['B-positive', 'B+'],
    ['0+', 'O+'],
    ['AB (-)', 'AB-'],
    ['ए.बी. निगेटिव्ह', 'AB-'],
  ])('reads %s', (text, expected) => {
    expect(readBloodGroup(text)).toEqual({ value: expected, remainder: '' });
  });

  test.each(['B', 'C+', 'A+ / B+', 'B+ negative', 'awaited'])('refuses %s', (text) => {
    expect(readBloodGroup(text)).toBeNull();
  });
});

describe('findPhones', () => {
  test('splits two numbers that only spaces separate', () => {
    expect(findPhones('90000 00101 +91 90000 00102').numbers).toEqual(['9000000101', '9000000102']);
  });

  test("puts a relative's number last", () => {
    expect(findPhones('मामा 9000000801, स्वतः 9000000101').numbers).toEqual(['9000000101', '9000000801']);
  });

  test.each(['900000010', '90000001011', '+44 7700 900123'])('finds no number in %s', (text) => {
    expect(findPhones(text)).toEqual({ numbers: [], hasOtherContent: true });
  });
});

describe('readPicker', () => {
  test('splits an option from its detail', () => {
    expect(readPicker('education', 'B.E. (Civil)', 'en')).toEqual({ value: 'be', detail: '(Civil)' });
  });

  test('does not respell a Latin degree in a Marathi biodata', () => {
    expect(readPicker('education', 'MBA', 'mr')).toEqual({ value: 'other', detail: 'MBA' });
  });

  test("accepts an option's feminine form", () => {
    expect(readPicker('complexion', 'सावळी', 'mr')).toEqual({ value: 'dusky' });
  });

  test("keeps an option's synonym as its detail", () => {
    expect(readPicker('maritalStatus', 'विधुर', 'mr')).toEqual({ value: 'widowed', detail: '(विधुर)' });
  });
});
