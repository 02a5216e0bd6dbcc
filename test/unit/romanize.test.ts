import { romanize } from '../../src/romanize';

describe('spelling', () => {
  test.each([
    ['drops the final schwa', 'सिद्धार्थ', 'Siddharth'],
    ['keeps the final schwa after a conjunct with र', 'महेंद्र', 'Mahendra'],
    ['drops a medial schwa', 'रामटेके', 'Ramteke'],
    ['keeps the schwa before a final ना', 'वंदना', 'Vandana'],
    ['spells the anusvara as m before a labial', 'कांबळे', 'Kamble'],
    ['spells the anusvara as n elsewhere', 'शेंडे', 'Shende'],
    ['spells ज्ञ as in Marathi', 'प्रज्ञा', 'Pradnya'],
    ['spells व as w before a', 'सावंत', 'Sawant'],
    ['spells व as v before i', 'विशाखा', 'Vishakha'],
    ['splits a compound at its suffix', 'अचलपूर', 'Achalpur'],
    ['splits a compound with two suffixes', 'पिंपळगावकर', 'Pimpalgaonkar'],
    ['uses a conventional spelling', 'गायकवाड', 'Gaikwad'],
    ['uses a conventional spelling in a compound', 'चव्हाणवाडी', 'Chavanwadi'],
    ['keeps a surname that ends like a postposition', 'शेजवळ', 'Shejwal'],
  ])('%s', (_, text, expected) => {
    expect(romanize(text)).toBe(expected);
  });
});

describe('typing variants', () => {
  test.each([
    ['eyelash ra with a nukta', 'कु\u0931्हाडे', 'Kurhade'],
    ['eyelash ra with a joiner', 'कुर्\u200Dहाडे', 'Kurhade'],
    ['a vowel composed of two parts', 'अ\u0945ड. मोरे', 'Adv. More'],
    ['a half nasal for the anusvara', 'अभियन्ता', 'Engineer'],
    ['a short vowel for a long one', 'वडिल', 'Father'],
    ['a colon for the visarga', 'स्वत:चे घर', 'Own House'],
    ['a visarga for the colon', 'भाऊः राहुल', 'Brother: Rahul'],
    ['a visarga for the colon after म', 'नामः राहुल', 'Name: Rahul'],
    ['a visarga that is part of its word', 'नमः', 'Namah'],
    ['two dandas for a double danda', '।। नमो बुद्धाय ।।', '|| Namo Buddhaya ||'],
    ['an hour without its dot, which is no ordinal', '७ वा २० मि', '7 Wa 20 Mi'],
  ])('reads %s', (_, text, expected) => {
    expect(romanize(text)).toBe(expected);
  });
});

describe('abbreviations', () => {
  test.each([
    ['बी.ई.', 'B.E.'],
    ['एमबीए', 'MBA'],
    ['बी. एस्सी', 'B.Sc.'],
    ['आई.टी.आई.', 'I.T.I.'],
    ['एस. के. मेश्राम', 'S. K. Meshram'],
    ['अशोक जी. मोरे', 'Ashok G. More'],
    ['जि.नागपूर', 'Dist. Nagpur'],
    ['ना.म. जोशी मार्ग', 'N.M. Joshi Marg'],
    ['मु.पो.', 'At Post'],
  ])('%s is %s', (text, expected) => {
    expect(romanize(text)).toBe(expected);
  });
});

describe('words with two meanings', () => {
  test.each([
    ['अपेक्षा', 'Expectations'],
    ['अपेक्षा कांबळे', 'Apeksha Kamble'],
    ['व्यवसाय: शेती', 'Occupation: Farming'],
    ['स्वतःचा व्यवसाय', 'Own Business'],
    ['आई - एस. मोरे', 'Mother - S. More'],
    ['माता रमाई नगर', 'Mata Ramai Nagar'],
    ['मंगळवार पेठ', 'Mangalwar Peth'],
  ])('%s is %s', (text, expected) => {
    expect(romanize(text)).toBe(expected);
  });
});

describe('whole rows', () => {
  test.each([
    ['आयु. सिद्धार्थ नामदेव कांबळे (निवृत्त मुख्याध्यापक)', 'Ayu. Siddharth Namdev Kamble (Retired Headmaster)'],
    ['कालकथित भीमराव गायकवाड, मध्य रेल्वेतून सेवानिवृत्त', 'Late Bhimrao Gaikwad, Retired from Central Railway'],
    ['सार्वजनिक बांधकाम विभागात कनिष्ठ अभियंता', 'Public Works Department, Junior Engineer'],
    ['TCSमध्ये कार्यरत', 'Working at TCS'],
    ['दोन भाऊ आहेत\n१ मोठी बहीण (मुंबई येथे स्थायिक)', 'Two Brothers\n1 Elder Sister (Settled in Mumbai)'],
    ['मु.पो. देवळी, ता. हिंगणघाट, जि. वर्धा - ४४२१०१', 'At Post Deoli, Tal. Hinganghat, Dist. Wardha - 442101'],
    ['प्लॉट नं. १२ बुद्ध विहाराजवळ, २ रा मजला', 'Plot No. 12 Near Buddha Vihar, 2nd Floor'],
    ['SBI बँकेच्या मागे, कल्याण (प.)', 'Behind SBI Bank, Kalyan (West)'],
    ['वार्षिक ₹ ८,४०,०००', 'Yearly ₹ 8,40,000'],
    ['४५००० रु. महिना', '45000 Rs. per month'],
    ['सुशिक्षित व समजूतदार, वय २८ ते ३२', 'Educated and Understanding, Age 28 to 32'],
    [
      'स्व. श्री रामप्रसाद गौतम। दो भाई और एक छोटी बहन है।',
      'Late Shri Ramprasad Gautam. Two Brothers and One Younger Sister.',
    ],
    [
      'मकान नं. ४५, बुद्ध विहार के पास, जिला छिंदवाड़ा (म.प्र.)',
      'House No. 45, Near Buddha Vihar, District Chhindwara (M.P.)',
    ],
    ['॥ जय भीम ॥ नमो बुद्धाय ॥', '|| Jai Bhim || Namo Buddhaya ||'],
  ])('%j is %j', (text, expected) => {
    expect(romanize(text)).toBe(expected);
  });
});
