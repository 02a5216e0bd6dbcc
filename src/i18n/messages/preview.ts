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
    mr: 'हा बायोडाटा {count} पानांचा आहे. एकच पान हवे असल्यास दुसरे डिझाइन निवडा किंवा काही ओळी लपवा.',
    hi: 'यह बायोडाटा {count} पन्नों का है। एक ही पन्ना चाहिए तो दूसरा डिज़ाइन चुनें या कुछ पंक्तियाँ छिपाएँ।',
    en: 'This biodata takes {count} pages. For one page, try another design or hide some rows.',
  },
  savePdf: { mr: 'PDF जतन', hi: 'PDF सहेजें', en: 'Save PDF' },
  savePdfHint: { mr: 'छापण्यासाठी', hi: 'छपाई के लिए', en: 'For printing' },
  saveJpg: { mr: 'JPG जतन', hi: 'JPG सहेजें', en: 'Save JPG' },
  saveJpgHint: { mr: 'WhatsApp साठी', hi: 'WhatsApp पर', en: 'For WhatsApp' },
  saveWord: { mr: 'Word जतन', hi: 'Word सहेजें', en: 'Save Word' },
  saveWordHint: { mr: 'बदल करण्यासाठी', hi: 'बदलाव के लिए', en: 'To edit in Word' },
  wordTitle: { mr: 'Word मध्ये बदल करण्यासाठी', hi: 'Word में बदलाव के लिए', en: 'To edit in Word' },
  docx: { mr: 'Word फाईल (.docx)', hi: 'Word फ़ाइल (.docx)', en: 'Word file (.docx)' },
  docxHint: {
    mr: 'हीच निवडा. यात रंग येतात; पूर्ण नक्षी हवी असल्यास PDF घ्या.',
    hi: 'यही चुनें। इसमें रंग आते हैं; पूरा डिज़ाइन चाहिए तो PDF लें।',
    en: 'Choose this one. It has the design’s colours; for its full border, use the PDF.',
  },
  doc: { mr: 'जुन्या प्रकारची फाईल (.doc)', hi: 'पुराने प्रकार की फ़ाइल (.doc)', en: 'Older kind of file (.doc)' },
  docHint: {
    mr: 'काही ॲपमध्ये यातील फोटो दिसत नाही.',
    hi: 'कुछ ऐप में इसका फ़ोटो नहीं दिखता।',
    en: 'Some apps do not show its photo.',
  },
  print: { mr: 'प्रिंट', hi: 'प्रिंट', en: 'Print' },
} satisfies Record<string, Localized>;

export const SHARE = {
  title: { mr: 'बायोडाटा पाठवा', hi: 'बायोडाटा भेजें', en: 'Share the biodata' },
  omissions: {
    mr: 'ग्रुप किंवा वधू-वर केंद्राला पाठवत असल्यास:',
    hi: 'ग्रुप या मैरिज ब्यूरो को भेज रहे हों तो:',
    en: 'For a group or a bureau:',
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
  contact: { mr: 'संपर्क नको', hi: 'संपर्क के बिना', en: 'Without contact details' },
  income: { mr: 'उत्पन्न नको', hi: 'आय के बिना', en: 'Without income' },
  photo: { mr: 'फोटो नको', hi: 'फ़ोटो के बिना', en: 'Without photo' },
} satisfies Record<string, Localized>;
