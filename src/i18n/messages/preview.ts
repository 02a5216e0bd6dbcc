import type { Localized } from '../language';

export const PREVIEW = {
  title: { mr: 'बायोडाटा', hi: 'बायोडाटा', en: 'Preview' },
  home: { mr: 'यादी', hi: 'सूची', en: 'Home' },
  proofread: { mr: 'मोठ्या अक्षरात तपासा', hi: 'बड़े अक्षरों में जाँचें', en: 'Check in large text' },
  proofreadHint: {
    mr: 'चूक दिसल्यास त्या ओळीवर दाबा.',
    hi: 'गलती दिखे तो उस पंक्ति को दबाएँ।',
    en: 'Press a row to change it.',
  },
  showPage: { mr: 'पान पहा', hi: 'पन्ना देखें', en: 'Show the page' },
  zoomIn: { mr: 'मोठे', hi: 'बड़ा', en: 'Zoom in' },
  zoomOut: { mr: 'लहान', hi: 'छोटा', en: 'Zoom out' },
  pageCount: {
    mr: 'हा बायोडाटा {count} पानांचा आहे. एकच पान हवे असल्यास काही ओळी लपवा.',
    hi: 'यह बायोडाटा {count} पन्नों का है। एक ही पन्ना चाहिए तो कुछ पंक्तियाँ छिपाएँ।',
    en: 'This biodata takes {count} pages. Hide some rows to fit it on one.',
  },
  savePdf: { mr: 'PDF जतन', hi: 'PDF सहेजें', en: 'Save PDF' },
  savePdfHint: { mr: 'छापण्यासाठी', hi: 'छपाई के लिए', en: 'For printing' },
  saveJpg: { mr: 'JPG जतन', hi: 'JPG सहेजें', en: 'Save JPG' },
  saveJpgHint: { mr: 'WhatsApp साठी', hi: 'WhatsApp के लिए', en: 'For WhatsApp' },
  saveWord: { mr: 'Word जतन', hi: 'Word सहेजें', en: 'Save DOC' },
  saveWordHint: { mr: 'बदल करण्यासाठी', hi: 'बदलाव के लिए', en: 'To edit in Word' },
  wordTitle: { mr: 'Word मध्ये बदल करण्यासाठी', hi: 'Word में बदलाव के लिए', en: 'To edit in Word' },
  docx: { mr: 'Word फाईल (.docx)', hi: 'Word फ़ाइल (.docx)', en: 'Word file (.docx)' },
  docxHint: {
    mr: 'हीच निवडा. फोनवर आणि संगणकावर उघडते.',
    hi: 'यही चुनें। फ़ोन और कंप्यूटर पर खुलती है।',
    en: 'Choose this one. It is for phones and computers.',
  },
  doc: { mr: 'जुन्या प्रकारची फाईल (.doc)', hi: 'पुराने प्रकार की फ़ाइल (.doc)', en: 'Older kind of file (.doc)' },
  docHint: {
    mr: 'काही ॲपमध्ये यातील फोटो दिसत नाही.',
    hi: 'कुछ ऐप में इसका फ़ोटो नहीं दिखता।',
    en: 'Some apps do not show its photo.',
  },
  print: { mr: 'छापा', hi: 'छापें', en: 'Print' },
} satisfies Record<string, Localized>;

export const SHARE = {
  title: { mr: 'बायोडाटा पाठवा', hi: 'बायोडाटा भेजें', en: 'Share the biodata' },
  omissions: {
    mr: 'ग्रुप किंवा वधू-वर केंद्रासाठी वगळा:',
    hi: 'ग्रुप या मैरिज ब्यूरो के लिए छोड़ दें:',
    en: 'For a group or a bureau, leave out:',
  },
  jpg: { mr: 'WhatsApp साठी चित्र (JPG)', hi: 'WhatsApp के लिए चित्र (JPG)', en: 'Picture for WhatsApp (JPG)' },
  jpgPage: {
    mr: 'पान {number} चे चित्र (JPG)',
    hi: 'पन्ना {number} का चित्र (JPG)',
    en: 'Picture of page {number} (JPG)',
  },
  pdfAllPages: { mr: 'सर्व पाने एकत्र (PDF)', hi: 'सभी पन्ने एक साथ (PDF)', en: 'All pages in one file (PDF)' },
  pdf: { mr: 'छापण्यासाठी (PDF)', hi: 'छपाई के लिए (PDF)', en: 'For printing (PDF)' },
  docx: { mr: 'बदल करण्यासाठी (Word)', hi: 'बदलाव के लिए (Word)', en: 'To edit in Word (DOC)' },
  text: { mr: 'फक्त मजकूर (मेसेज)', hi: 'सिर्फ़ लिखित संदेश', en: 'As a text message' },
  textCopied: {
    mr: 'मजकूर कॉपी झाला. तो WhatsApp मध्ये पेस्ट करा.',
    hi: 'संदेश कॉपी हो गया। उसे WhatsApp में पेस्ट करें।',
    en: 'The text is copied. Paste it in WhatsApp.',
  },
} satisfies Record<string, Localized>;

export const OMISSION_NAMES = {
  contact: { mr: 'संपर्क', hi: 'संपर्क', en: 'Contact details' },
  income: { mr: 'उत्पन्न', hi: 'आय', en: 'Income' },
  photo: { mr: 'फोटो', hi: 'फ़ोटो', en: 'Photo' },
} satisfies Record<string, Localized>;
