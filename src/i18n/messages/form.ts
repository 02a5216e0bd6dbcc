import type { Localized } from '../language';
import type { FIELD_LABELS } from '../words/fieldLabels';

export const FORM = {
  language: { mr: 'बायोडाटाची भाषा', hi: 'बायोडाटा की भाषा', en: 'Language of the biodata' },
  languageChanged: {
    mr: 'ओळींची नावे बदलली. तुम्ही लिहिलेले शब्द तसेच राहतात.',
    hi: 'पंक्तियों के नाम बदल गए। आपके लिखे शब्द वैसे ही रहते हैं।',
    en: 'The labels have changed. The words you typed stay as they are.',
  },
  introduction: {
    mr: 'वधू किंवा वराची माहिती भरा. फक्त नाव आवश्यक आहे.',
    hi: 'वधू या वर की जानकारी भरें। सिर्फ़ नाम ज़रूरी है।',
    en: 'Fill in the bride’s or groom’s details. Only the name is needed.',
  },
  typingHelp: {
    mr: 'मराठीत किंवा बोलून कसे लिहायचे?',
    hi: 'हिंदी में या बोलकर कैसे लिखें?',
    en: 'How to type in Marathi or by voice',
  },
  filledCount: {
    mr: '{count} पैकी {filledCount} भरले',
    hi: '{count} में से {filledCount} भरे',
    en: '{filledCount} of {count} filled',
  },
  hide: { mr: 'लपवा', hi: 'छिपाएँ', en: 'Hide' },
  show: { mr: 'दाखवा', hi: 'दिखाएँ', en: 'Show' },
  hiddenNote: {
    mr: 'ही ओळ लपवली आहे; ती छापली जाणार नाही.',
    hi: 'यह पंक्ति छिपी है; यह नहीं छपेगी।',
    en: 'Hidden: this row will not be printed.',
  },
  drag: { mr: 'ओढा', hi: 'खींचें', en: 'Drag' },
  moveUp: { mr: 'वर न्या', hi: 'ऊपर ले जाएँ', en: 'Move up' },
  moveDown: { mr: 'खाली न्या', hi: 'नीचे ले जाएँ', en: 'Move down' },
  relabel: { mr: 'ओळीचे नाव बदला', hi: 'पंक्ति का नाम बदलें', en: 'Change the label' },
  label: { mr: 'ओळीचे नाव', hi: 'पंक्ति का नाम', en: 'Label' },
  removed: { mr: '“{label}” ही ओळ काढली.', hi: '“{label}” पंक्ति हटाई गई।', en: '“{label}” was deleted.' },
  undo: { mr: 'परत आणा', hi: 'वापस लाएँ', en: 'Undo' },
  addField: { mr: 'नवीन ओळ जोडा', hi: 'नई पंक्ति जोड़ें', en: 'Add field' },
  addFieldSection: { mr: 'कोणत्या विभागात?', hi: 'किस भाग में?', en: 'Section' },
  ownLabel: { mr: 'किंवा ओळीचे नाव स्वतः लिहा', hi: 'या पंक्ति का नाम खुद लिखें', en: 'Or write your own label' },
  ownLabelHint: {
    mr: 'उदा. मातृभाषा, आजोबा',
    hi: 'जैसे मातृभाषा, दादाजी',
    en: 'For example, Mother tongue or Grandfather',
  },
  fieldType: { mr: 'किती मजकूर?', hi: 'कितना लिखना है?', en: 'Type' },
  singleLine: { mr: 'एक ओळ', hi: 'एक पंक्ति', en: 'One line' },
  multiline: { mr: 'अनेक ओळी', hi: 'कई पंक्तियाँ', en: 'Several lines' },
  add: { mr: 'जोडा', hi: 'जोड़ें', en: 'Add' },
  fieldLimit: {
    mr: 'एका बायोडाटात जास्तीत जास्त {limit} ओळी असू शकतात.',
    hi: 'एक बायोडाटा में अधिकतम {limit} पंक्तियाँ हो सकती हैं।',
    en: 'A biodata can have up to {limit} fields.',
  },
  choose: { mr: 'निवडा', hi: 'चुनें', en: 'Choose' },
  clearChoice: { mr: 'रिकामे ठेवा', hi: 'खाली रखें', en: 'Leave empty' },
  detail: { mr: 'तपशील', hi: 'विवरण', en: 'Details' },
  day: { mr: 'तारीख', hi: 'तारीख', en: 'Day' },
  month: { mr: 'महिना', hi: 'महीना', en: 'Month' },
  year: { mr: 'वर्ष', hi: 'वर्ष', en: 'Year' },
  hour: { mr: 'तास', hi: 'घंटा', en: 'Hour' },
  minute: { mr: 'मिनिटे', hi: 'मिनट', en: 'Minute' },
  continueInNewRow: {
    mr: 'उरलेला मजकूर नव्या ओळीत न्या',
    hi: 'बाकी हिस्सा नई पंक्ति में ले जाएँ',
    en: 'Continue in a new row',
  },
} satisfies Record<string, Localized>;

export const FIELD_HINTS: Partial<Record<keyof typeof FIELD_LABELS, Localized>> = {
  name: {
    mr: 'पूर्ण नाव, उदा. प्रज्ञा अशोक जाधव',
    hi: 'पूरा नाम, जैसे प्रज्ञा अशोक जाधव',
    en: 'Full name, such as Pradnya Ashok Jadhav',
  },
  birthDate: { mr: 'उदा. ९ / ६ / १९९८', hi: 'जैसे ९ / ६ / १९९८', en: 'For example, 9 / 6 / 1998' },
  birthTime: {
    mr: 'उदा. सकाळी ७ वाजून २० मिनिटे',
    hi: 'जैसे सुबह ७ बजकर २० मिनट',
    en: 'For example, 7:20 in the morning',
  },
  birthPlace: { mr: 'गाव किंवा शहर', hi: 'गाँव या शहर', en: 'Village or city' },
  income: { mr: 'उदा. वार्षिक ₹ ६ लाख', hi: 'जैसे ₹ ६ लाख वार्षिक', en: 'For example, ₹6,00,000 a year' },
  father: { mr: 'नाव आणि व्यवसाय', hi: 'नाम और व्यवसाय', en: 'Name and occupation' },
  mother: { mr: 'नाव आणि व्यवसाय', hi: 'नाम और व्यवसाय', en: 'Name and occupation' },
  siblings: {
    mr: 'एका ओळीत एक भाऊ किंवा बहीण',
    hi: 'एक पंक्ति में एक भाई या बहन',
    en: 'One brother or sister on each line',
  },
  maternalUncle: { mr: 'नाव आणि गाव', hi: 'नाम और गाँव', en: 'Name and town' },
  relatives: {
    mr: 'आडनावे, उदा. मेश्राम, गायकवाड',
    hi: 'उपनाम, जैसे मेश्राम, गायकवाड',
    en: 'Such as Meshram, Gaikwad',
  },
  address: {
    mr: 'घर, वस्ती, गाव आणि पिन कोड',
    hi: 'मकान, मोहल्ला, शहर और पिन कोड',
    en: 'House, area, town and PIN code',
  },
  phone: { mr: '१० अंकी नंबर', hi: '१० अंकों का नंबर', en: '10 digits' },
  secondPhone: { mr: '१० अंकी नंबर', hi: '१० अंकों का नंबर', en: '10 digits' },
};

export const DETAIL_HINTS = {
  education: {
    mr: 'तपशील, उदा. सिव्हिल, नागपूर विद्यापीठ',
    hi: 'विवरण, जैसे सिविल, नागपुर विश्वविद्यालय',
    en: 'Details, such as Civil, Nagpur University',
  },
  occupation: {
    mr: 'तपशील, उदा. लिपिक, जिल्हा परिषद',
    hi: 'विवरण, जैसे लिपिक, ज़िला परिषद',
    en: 'Details, such as Clerk, Zilla Parishad',
  },
} satisfies Record<string, Localized>;
