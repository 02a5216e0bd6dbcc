import type { Localized } from '../language';

export const HEADER = {
  image: { mr: 'पानाच्या वरचे चित्र', hi: 'पन्ने के ऊपर का चित्र', en: 'Picture at the top of the page' },
  line: { mr: 'वंदनेची ओळ', hi: 'वंदना की पंक्ति', en: 'Top line' },
  customLine: { mr: 'स्वतःची ओळ', hi: 'अपनी पंक्ति', en: 'Custom' },
  customLineLabel: { mr: 'तुमची ओळ लिहा', hi: 'अपनी पंक्ति लिखें', en: 'Your own line' },
  customLineHint: { mr: 'उदा. जय भीम', hi: 'जैसे जय भीम', en: 'For example, Jai Bhim' },
  title: { mr: 'शीर्षक', hi: 'शीर्षक', en: 'Title' },
  titleHint: { mr: 'उदा. परिचय पत्र', hi: 'जैसे वैवाहिक परिचय पत्र', en: 'For example, Marriage Biodata' },
  resetTitle: { mr: 'नेहमीचे शीर्षक ठेवा', hi: 'सामान्य शीर्षक रखें', en: 'Use the usual title' },
  replaceImage: { mr: 'गॅलरीतून दुसरे चित्र निवडा', hi: 'गैलरी से दूसरा चित्र चुनें', en: 'Choose another picture' },
} satisfies Record<string, Localized>;

export const HEADER_IMAGE_NAMES = {
  buddha1: { mr: 'तथागत बुद्ध', hi: 'तथागत बुद्ध', en: 'Tathagata Buddha' },
  buddha2: { mr: 'ध्यानस्थ बुद्ध', hi: 'ध्यानस्थ बुद्ध', en: 'Buddha in meditation' },
  buddha3: { mr: 'बोधिपर्णातील बुद्ध', hi: 'बोधिपत्र में बुद्ध', en: 'Buddha in a Bodhi leaf' },
  ambedkar1: { mr: 'डॉ. बाबासाहेब आंबेडकर', hi: 'डॉ. बाबासाहेब आंबेडकर', en: 'Dr. Babasaheb Ambedkar' },
  ambedkar2: {
    mr: 'डॉ. बाबासाहेब आंबेडकर (निळे)',
    hi: 'डॉ. बाबासाहेब आंबेडकर (नीला)',
    en: 'Dr. Babasaheb Ambedkar (blue)',
  },
  none: { mr: 'चित्र नको', hi: 'कोई चित्र नहीं', en: 'None' },
  pair: { mr: 'बुद्ध आणि बाबासाहेब', hi: 'बुद्ध और बाबासाहेब', en: 'Buddha and Babasaheb' },
  custom: { mr: 'गॅलरीतील चित्र', hi: 'गैलरी का चित्र', en: 'Your own picture' },
} satisfies Record<string, Localized>;
