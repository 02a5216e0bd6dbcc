import type { Localized } from '../language';

export const ENGLISH_COPY = {
  title: { mr: 'इंग्रजी प्रत', hi: 'अंग्रेज़ी प्रति', en: 'English copy' },
  introduction: {
    mr: 'नावे आणि शब्द इंग्रजी अक्षरांत लिहिले आहेत; वाक्यांचे भाषांतर होत नाही. स्पेलिंग तपासा. मूळ बायोडाटा तसाच राहतो.',
    hi: 'नाम और शब्द अंग्रेज़ी अक्षरों में लिखे गए हैं; वाक्यों का अनुवाद नहीं होता। स्पेलिंग जाँच लें। मूल बायोडाटा वैसा ही रहता है।',
    en: 'Names and words are spelt in English letters; sentences are not translated. Check each spelling. The original stays as it is.',
  },
  save: { mr: 'इंग्रजी प्रत जतन करा', hi: 'अंग्रेज़ी प्रति सहेजें', en: 'Save the English copy' },
} satisfies Record<string, Localized>;
