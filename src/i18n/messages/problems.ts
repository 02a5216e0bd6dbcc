import type { Localized } from '../language';

export const PROBLEMS = {
  summary: { mr: 'आधी हे दुरुस्त करा', hi: 'पहले इसे ठीक करें', en: 'Please fix this first' },
  nameEmpty: {
    mr: 'वधू किंवा वराचे नाव लिहा.',
    hi: 'वधू या वर का नाम लिखें।',
    en: 'Enter the bride’s or groom’s name.',
  },
  nameRemoved: {
    mr: 'बायोडाटावर नाव हवेच. नावाची ओळ परत आणण्यासाठी येथे दाबा.',
    hi: 'बायोडाटा पर नाम ज़रूरी है। नाम की पंक्ति वापस लाने के लिए यहाँ दबाएँ।',
    en: 'The biodata needs a name. Press here to bring the name row back.',
  },
  tooLong: {
    mr: 'मजकूर {limit} अक्षरांपेक्षा मोठा आहे.',
    hi: 'यह {limit} अक्षरों से लंबा है।',
    en: 'This is longer than {limit} characters.',
  },
  phoneInvalid: {
    mr: '१० अंकी मोबाईल नंबर लिहा.',
    hi: '१० अंकों का मोबाइल नंबर लिखें।',
    en: 'Enter a mobile number with 10 digits.',
  },
  dateIncomplete: {
    mr: 'तारीख, महिना आणि वर्ष तिन्ही लिहा.',
    hi: 'तारीख, महीना और वर्ष तीनों लिखें।',
    en: 'Enter the day, the month and the year.',
  },
  yearTooShort: {
    mr: 'वर्ष चार अंकी लिहा, उदा. १९९८.',
    hi: 'वर्ष चार अंकों में लिखें, जैसे १९९८।',
    en: 'Write the year with four digits, such as 1998.',
  },
  dateImpossible: {
    mr: 'अशी तारीख कॅलेंडरमध्ये नाही. तारीख आणि महिना तपासा.',
    hi: 'ऐसी तारीख कैलेंडर में नहीं है। तारीख और महीना जाँचें।',
    en: 'There is no such date. Check the day and the month.',
  },
  dateInFuture: {
    mr: 'ही तारीख अजून यायची आहे. वर्ष तपासा.',
    hi: 'यह तारीख अभी आई नहीं है। वर्ष जाँचें।',
    en: 'This date is in the future. Check the year.',
  },
  tooYoung: {
    mr: 'वय किमान {limit} वर्षे हवे. वर्ष तपासा.',
    hi: 'उम्र कम से कम {limit} वर्ष होनी चाहिए। वर्ष जाँचें।',
    en: 'The age must be at least {limit}. Check the year.',
  },
  tooOld: {
    mr: 'वय {limit} वर्षांपेक्षा जास्त येते. वर्ष तपासा.',
    hi: 'उम्र {limit} वर्ष से अधिक आ रही है। वर्ष जाँचें।',
    en: 'The age comes to more than {limit}. Check the year.',
  },
  timeImpossible: {
    mr: 'तास (१ ते १२) आणि मिनिटे (० ते ५९) तपासा.',
    hi: 'घंटा (१ से १२) और मिनट (० से ५९) जाँचें।',
    en: 'Check the hour (1 to 12) and the minute (0 to 59).',
  },
  periodMissing: {
    mr: 'सकाळी, दुपारी की रात्री ते निवडा.',
    hi: 'सुबह, दोपहर या रात चुनें।',
    en: 'Choose the time of day.',
  },
  periodMismatch: {
    mr: 'तास आणि निवडलेली वेळ जुळत नाही. दोन्ही तपासा.',
    hi: 'घंटा और चुना हुआ समय मेल नहीं खाते। दोनों जाँचें।',
    en: 'The hour does not match the time of day. Check both.',
  },
  labelEmpty: { mr: 'ओळीचे नाव लिहा.', hi: 'पंक्ति का नाम लिखें।', en: 'Enter a label.' },
  labelTooLong: {
    mr: 'ओळीचे नाव {limit} अक्षरांपर्यंतच लिहा.',
    hi: 'पंक्ति का नाम {limit} अक्षरों तक ही लिखें।',
    en: 'Keep the label to {limit} characters.',
  },
  labelRepeated: {
    mr: 'या विभागात या नावाची ओळ आधीच आहे.',
    hi: 'इस भाग में इस नाम की पंक्ति पहले से है।',
    en: 'This section already has a field with that label.',
  },
  titleTooLong: {
    mr: 'शीर्षक {limit} अक्षरांपर्यंतच लिहा.',
    hi: 'शीर्षक {limit} अक्षरों तक ही लिखें।',
    en: 'Keep the title to {limit} characters.',
  },
  headerLineTooLong: {
    mr: 'वंदनेची ओळ {limit} अक्षरांपर्यंतच लिहा.',
    hi: 'वंदना की पंक्ति {limit} अक्षरों तक ही लिखें।',
    en: 'Keep the top line to {limit} characters.',
  },
} satisfies Record<string, Localized>;
