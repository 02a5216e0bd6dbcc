import type { Localized } from '../language';

export const COMMON = {
  back: { mr: 'मागे', hi: 'वापस', en: 'Back' },
  close: { mr: 'बंद करा', hi: 'बंद करें', en: 'Close' },
  cancel: { mr: 'रद्द करा', hi: 'रद्द करें', en: 'Cancel' },
  save: { mr: 'जतन करा', hi: 'सहेजें', en: 'Save' },
  delete: { mr: 'काढून टाका', hi: 'हटाएँ', en: 'Delete' },
  keep: { mr: 'राहू द्या', hi: 'रहने दें', en: 'Keep' },
  retry: { mr: 'पुन्हा प्रयत्न करा', hi: 'फिर कोशिश करें', en: 'Try again' },
  more: { mr: 'आणखी', hi: 'विकल्प', en: 'More' },
  edit: { mr: 'बदला', hi: 'बदलें', en: 'Edit' },
  preview: { mr: 'पहा', hi: 'देखें', en: 'Preview' },
  share: { mr: 'पाठवा', hi: 'भेजें', en: 'Share' },
  help: { mr: 'मदत', hi: 'मदद', en: 'Help' },
  notNow: { mr: 'आत्ता नको', hi: 'अभी नहीं', en: 'Not now' },
  loading: { mr: 'थोडे थांबा…', hi: 'थोड़ा रुकें…', en: 'Please wait…' },
  selected: { mr: '(निवडले आहे)', hi: '(चुना गया)', en: '(selected)' },
  englishCopy: { mr: 'इंग्रजी प्रत बनवा', hi: 'अंग्रेज़ी प्रति बनाएँ', en: 'Make an English copy' },
  savedToDownloads: {
    mr: 'Downloads मध्ये जतन झाले: {file}',
    hi: 'Downloads में सहेजा गया: {file}',
    en: 'Saved in Downloads: {file}',
  },
  savedToGallery: {
    mr: 'गॅलरीत जतन झाले: {file}',
    hi: 'गैलरी में सहेजा गया: {file}',
    en: 'Saved in the Gallery: {file}',
  },
  savedToDirectory: {
    mr: '“{directory}” फोल्डरमध्ये जतन झाले: {file}',
    hi: '“{directory}” फ़ोल्डर में सहेजा गया: {file}',
    en: 'Saved in the “{directory}” folder: {file}',
  },
  shareUnavailable: {
    mr: 'येथून थेट पाठवता येत नाही. WhatsApp उघडून जतन केलेली फाईल जोडा.',
    hi: 'यहाँ से सीधे नहीं भेजा जा सकता। WhatsApp खोलकर सहेजी हुई फ़ाइल जोड़ें।',
    en: 'It cannot be shared from here. Open WhatsApp and attach the saved file.',
  },
  saveUnavailable: {
    mr: 'फाईल फोनवर ठेवता आली नाही. तरीही तुम्ही ती पाठवू शकता.',
    hi: 'फ़ाइल फ़ोन में नहीं रखी जा सकी। फिर भी आप उसे भेज सकते हैं।',
    en: 'The file could not be stored on this phone. You can still share it.',
  },
} satisfies Record<string, Localized>;

export const ERRORS = {
  failed: {
    mr: 'हे काम झाले नाही. तुमची माहिती सुरक्षित आहे. पुन्हा प्रयत्न करा.',
    hi: 'यह काम नहीं हो सका। आपकी जानकारी सुरक्षित है। फिर कोशिश करें।',
    en: 'That did not work. Your details are safe. Please try again.',
  },
  storageFull: {
    mr: 'जागा शिल्लक नाही. थोडी जागा मोकळी करून पुन्हा प्रयत्न करा. तुमची माहिती सुरक्षित आहे.',
    hi: 'जगह नहीं बची है। थोड़ी जगह खाली करके फिर कोशिश करें। आपकी जानकारी सुरक्षित है।',
    en: 'Storage is full. Free some space and try again. Your details are safe.',
  },
  biodataLimit: {
    mr: 'जास्तीत जास्त {limit} बायोडाटा ठेवता येतात. आधी काही जुने काढून टाका.',
    hi: 'अधिकतम {limit} बायोडाटा रखे जा सकते हैं। पहले कुछ पुराने हटाएँ।',
    en: 'You can keep up to {limit} biodatas. Delete some old ones first.',
  },
  saveFailed: {
    mr: 'नवे बदल जतन झाले नाहीत. ॲप बंद करू नका.',
    hi: 'नए बदलाव सहेजे नहीं गए। ऐप बंद न करें।',
    en: 'Your latest changes are not saved. Keep the app open.',
  },
  saveFailedStorageFull: {
    mr: 'जागा संपल्यामुळे नवे बदल जतन झाले नाहीत. थोडी जागा मोकळी करा.',
    hi: 'जगह न होने से नए बदलाव सहेजे नहीं गए। थोड़ी जगह खाली करें।',
    en: 'Storage is full, so your latest changes are not saved. Free some space.',
  },
  crashTitle: { mr: 'काहीतरी चुकले', hi: 'कुछ गड़बड़ हो गई', en: 'Something went wrong' },
  crashBody: {
    mr: 'तुमची चूक नाही. तुमचे बायोडाटा सुरक्षित आहेत.',
    hi: 'आपकी कोई गलती नहीं है। आपके बायोडाटा सुरक्षित हैं।',
    en: 'It is not your fault. Your biodatas are safe.',
  },
} satisfies Record<string, Localized>;
