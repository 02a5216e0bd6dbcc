import type { Localized } from '../language';

export const PASTE = {
  title: { mr: 'जुना बायोडाटा', hi: 'पुराना बायोडाटा', en: 'An old biodata' },
  introduction: {
    mr: 'WhatsApp किंवा Word मधील बायोडाटा कॉपी करा, मग येथे पेस्ट करा.',
    hi: 'WhatsApp या Word से बायोडाटा कॉपी करें, फिर यहाँ पेस्ट करें।',
    en: 'Copy the biodata in WhatsApp or Word, then paste it here.',
  },
  fromClipboard: { mr: 'कॉपी केलेले पेस्ट करा', hi: 'कॉपी किया हुआ पेस्ट करें', en: 'Paste what I copied' },
  inputLabel: { mr: 'बायोडाटाचा मजकूर', hi: 'बायोडाटा का टेक्स्ट', en: 'The biodata’s text' },
  read: { mr: 'पुढे: माहिती तपासा', hi: 'आगे: जानकारी जाँचें', en: 'Next: check the details' },
  reviewTitle: { mr: 'माहिती तपासा', hi: 'जानकारी जाँचें', en: 'Check the details' },
  understood: {
    mr: '{count} ओळी समजल्या. चूक असल्यास येथेच दुरुस्त करा.',
    hi: '{count} पंक्तियाँ समझ आईं। गलती हो तो यहीं ठीक करें।',
    en: 'Rows understood: {count}. Correct any mistake here.',
  },
  hasLeftover: {
    mr: 'काही मजकूर समजला नाही. तो सर्वात खाली दिला आहे.',
    hi: 'कुछ टेक्स्ट समझ नहीं आया। वह सबसे नीचे दिया है।',
    en: 'Some text was not understood. It is at the end.',
  },
  leftover: { mr: 'उरलेला मजकूर', hi: 'बचा हुआ टेक्स्ट', en: 'Left over' },
  leftoverHint: {
    mr: 'हा मजकूर कुठे बसतो ते समजले नाही. तो लपवलेल्या ओळीत राहील आणि छापला जाणार नाही.',
    hi: 'यह टेक्स्ट कहाँ जाएगा, समझ नहीं आया। यह एक छिपी पंक्ति में रहेगा और छपेगा नहीं।',
    en: 'This text was not understood. It is kept in a hidden row, and is not printed.',
  },
  create: { mr: 'बायोडाटा बनवा', hi: 'बायोडाटा बनाएँ', en: 'Create the biodata' },
} satisfies Record<string, Localized>;

export const PASTE_PROBLEMS = {
  empty: {
    mr: 'मजकूर मिळाला नाही. बायोडाटा कॉपी करा, मग खालच्या चौकटीत बोट दाबून धरा आणि Paste निवडा.',
    hi: 'टेक्स्ट नहीं मिला। बायोडाटा कॉपी करें, फिर नीचे के खाने में उँगली दबाए रखें और Paste चुनें।',
    en: 'There is no text. Copy the biodata, then press and hold in the box and choose Paste.',
  },
  'too-long': {
    mr: 'मजकूर {limit} अक्षरांपेक्षा मोठा आहे. एका वेळी एकच बायोडाटा पेस्ट करा.',
    hi: 'टेक्स्ट {limit} अक्षरों से लंबा है। एक बार में एक ही बायोडाटा पेस्ट करें।',
    en: 'The text is longer than {limit} characters. Paste one biodata at a time.',
  },
  'legacy-font': {
    mr: 'हा मजकूर जुन्या फॉन्टमध्ये (उदा. Kruti Dev, Shivaji) लिहिला आहे, म्हणून वाचता येत नाही. युनिकोड प्रत मागवा किंवा नवीन बायोडाटा बनवा.',
    hi: 'यह टेक्स्ट पुराने फ़ॉन्ट (जैसे Kruti Dev, Shivaji) में लिखा है, इसलिए पढ़ा नहीं जा सकता। यूनिकोड प्रति मँगाएँ या नया बायोडाटा बनाएँ।',
    en: 'This text was typed in an old font (such as Kruti Dev or Shivaji) and cannot be read. Ask for a Unicode copy, or create a new biodata.',
  },
  'not-a-biodata': {
    mr: 'हा मजकूर बायोडाटासारखा दिसत नाही. “नाव : …” अशा ओळी असलेला मजकूर पेस्ट करा.',
    hi: 'यह टेक्स्ट बायोडाटा जैसा नहीं लगता। “नाम : …” जैसी पंक्तियों वाला टेक्स्ट पेस्ट करें।',
    en: 'This does not look like a biodata. Paste text with lines such as “Name : …”.',
  },
} satisfies Record<string, Localized>;
