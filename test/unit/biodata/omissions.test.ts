import { createCustomField } from '../../../src/biodata/fields';
import { isFieldOmitted, removeOmittedText } from '../../../src/biodata/omissions';

function isLabelOmitted(label: string): boolean {
  return isFieldOmitted({ ...createCustomField(label, 'family', 'text'), id: 'custom' }, ['contact']);
}

describe('omitting contact', () => {
  test.each([
    'मामाचा पत्ता',
    'पता/ठिकाना',
    'निवासस्थान',
    'पिन कोड',
    'घर क्र.',
    'मो. नं.',
    'संपर्कासाठी',
    'व्हॉट्सॲप',
    'दूरध्वनी',
    'Residence',
    'Office Addr.',
    'Mob No',
    'Tel',
    'Instagram',
    'E-mail ID',
  ])('removes the custom row %s', (label) => {
    expect(isLabelOmitted(label)).toBe(true);
  });

  test.each([
    'मूळ गाव',
    'मूल निवास',
    'राहणार',
    'मोठा भाऊ',
    'श्रीनिवास काका',
    'Ph.D. topic',
    'Hotel',
    'Additional degree',
  ])('keeps the custom row %s', (label) => {
    expect(isLabelOmitted(label)).toBe(false);
  });

  test.each([
    'मो. ९८७६५ ४३२१०',
    'मो.नं.:- 9876543210',
    '+91-98765-43210',
    '(+91) 98765 – 43210',
    '9876 54 3210',
    '98.76.54.32.10',
    '9876543210 / 9000000101',
    '૯૮૭૬૫ ૪૩૨૧૦',
    '۹۸۷۶۵۴۳۲۱۰',
    '𝟗𝟖𝟕𝟔𝟓𝟒𝟑𝟐𝟏𝟎',
    '(0712) 234 5678',
    'फोन: २३४५६७८',
    '+1 (415) 555-0123',
    'Email: vilas@example.com',
    'vilas @ example.com',
    'https://maps.example.com/a1b2',
    'wa.me/919876543210',
    'Insta: @vilas_s',
  ])('removes %s after a name', (contact) => {
    expect(removeOmittedText(`विलास, ${contact}, वर्धा`, ['contact'])).toBe('विलास, वर्धा');
  });

  test.each([
    ['विलास सरवदे, पत्ता: साईकृपा, कोथरूड, पुणे', 'विलास सरवदे'],
    ['विलास सरवदे सध्याचा पत्ताः साईकृपा, कल्याण (पूर्व), ठाणे', 'विलास सरवदे'],
    ['रमेश पत्ता साईकृपा, कोथरूड', 'रमेश'],
    ['रमेश (पता - साईकृपा, इंदौर), सुरेश (भोपाल)', 'रमेश, सुरेश (भोपाल)'],
    ['Vilas, Add:- Sai Krupa, Pune; Suresh, Wardha', 'Vilas; Suresh, Wardha'],
    ['Vilas\nAddress:\nSai Krupa,\nKothrud\nSuresh, Wardha', 'Vilas\nSuresh, Wardha'],
  ])('removes the labelled address in %j', (text, expected) => {
    expect(removeOmittedText(text, ['contact'])).toBe(expected);
  });

  test.each([
    ['विलास सरवदे, प्लॉट नं. १२, शांती नगर, नागपूर ४४००२२', 'विलास सरवदे, नागपूर'],
    ['विलास सरवदे रा. डॉ. आंबेडकर चौक, वर्धा', 'विलास सरवदे, वर्धा'],
    ['विलास, १४, मैत्री निवास, लक्ष्मीनगर, नागपूर', 'विलास, नागपूर'],
    ['विलास, बुद्ध विहाराजवळ, भीम नगर, छत्रपती संभाजीनगर', 'विलास, छत्रपती संभाजीनगर'],
    ['घर क्र. ४५, मु.पो. देवळी, जि. वर्धा, पिन कोड: ४४२१०१', 'मु.पो. देवळी, जि. वर्धा'],
    ['मु.पो. देवळी वॉर्ड नं. ३ जि. वर्धा', 'मु.पो. देवळी जि. वर्धा'],
    ['भाई: राहुल (मकान नं. 7, गांधी कॉलोनी, भोपाल)', 'भाई: राहुल (भोपाल)'],
    ['रमेश, शांती नगर, सुरेश, भीम नगर', 'रमेश, सुरेश'],
    ['Vilas, Flat B-302, Sai Krupa, Pune - 411 038', 'Vilas, Pune'],
    ['Vilas, B-302, Sai Krupa, Pune', 'Vilas, Pune'],
    ['Vilas, 302, Sai Krupa Society, Pune', 'Vilas, Pune'],
    ['Vilas, 14 Laxminagar, Nagpur', 'Vilas, Nagpur'],
    ['Vilas Sarvade H.No. 12 Sai Krupa', 'Vilas Sarvade'],
    ['Vilas - 12 M.G. Road, Pune', 'Vilas, Pune'],
    ['Vilas, Shanti Nagar Plot 12, Pune', 'Vilas, Pune'],
    ['विलास, दुसरा मजला, बोधी सदन, तुकडोजी वॉर्ड, हिंगणघाट', 'विलास, हिंगणघाट'],
    ['Vilas, Maitri Society, Pune', 'Vilas, Pune'],
    ['रमेश, एन-७, सिडको, नांदेड', 'रमेश, नांदेड'],
    ['Vilas, Plot No: 5, near Buddha Vihar', 'Vilas'],
    ['Vilas\nPlot 12,\nShanti Nagar,\nNagpur\n440022', 'Vilas\nNagpur'],
  ])('removes the house, street and PIN code in %j', (text, expected) => {
    expect(removeOmittedText(text, ['contact'])).toBe(expected);
  });

  test.each([
    'विलास सरवदे, रा. वर्धा',
    'मु.पो. शिवाजी नगर, ता. राहुरी, जि. नगर',
    'विलास, छत्रपती संभाजी नगर',
    'विलास रा. अहमद नगर',
    'राम नगर',
    'मूल निवास: बालाघाट',
    'श्रीनिवास - शिक्षक',
    'लिपिक नगर परिषद, वर्धा',
    'स्वतःचा फ्लॅट, प्लॉट २००० चौ. फूट, ५ एकर शेती',
    'राम निवास गौतम',
    'पता नहीं',
    'Clerk, Teachers Credit Society',
    'Deoli, near Wardha',
    'Hospital ward boy',
    'Vilas, Nashik Road',
    'Own apartment, flat 2 BHK',
    'Engineer, Border Road Organisation',
    'B.E. 2016-2020 85%, ₹ 12,00,000',
    'SSC 2012 85.40 78.20',
    '12.05.1990 10.30',
    '40000-50000',
    'CTC 456780',
    '456780',
  ])('keeps %s', (text) => {
    expect(removeOmittedText(text, ['contact'])).toBe(text);
  });
});

describe('omitting income', () => {
  test.each([
    ['लिपिक (मासिक पगार ₹ ४५,०००)', 'लिपिक'],
    ['लिपिक, पगार ३० ते ३५ हजार', 'लिपिक'],
    ['अशोक कांबळे\nवार्षिक उत्पन्न : 5 लाख', 'अशोक कांबळे'],
    ['अशोक\nआय: 5 लाख', 'अशोक'],
    ['Engineer, 12 LPA, Pune', 'Engineer, Pune'],
  ])('removes the salary in %j', (text, expected) => {
    expect(removeOmittedText(text, ['income'])).toBe(expected);
  });

  test.each(['B.E. 2016-2020 85%, ₹ 12,00,000', 'आय टी आय २०१५'])('keeps %s', (text) => {
    expect(removeOmittedText(text, ['income'])).toBe(text);
  });
});

test.each([
  ['विलास सरवदे (मो. ९८७६५ ४३२१०)', 'विलास सरवदे'],
  ['Vilas, +91-98765-43210, vilas@example.com\nPune', 'Vilas\nPune'],
])('without contacts and income, %j is %j', (text, expected) => {
  expect(removeOmittedText(text, ['contact', 'income'])).toBe(expected);
});
