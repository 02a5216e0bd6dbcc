import type { Localized } from '../language';

export const STEP_NAMES = {
  form: { mr: 'माहिती', hi: 'जानकारी', en: 'Details' },
  photo: { mr: 'फोटो', hi: 'फ़ोटो', en: 'Photo' },
  header: { mr: 'शीर्षक', hi: 'शीर्षक', en: 'Header' },
  design: { mr: 'डिझाइन', hi: 'डिज़ाइन', en: 'Design' },
} satisfies Record<string, Localized>;

export const EDITOR = {
  stepTitle: {
    mr: 'पायरी {number} / {count}: {name}',
    hi: 'चरण {number} / {count}: {name}',
    en: 'Step {number} of {count}: {name}',
  },
  next: { mr: 'पुढे: {name}', hi: 'आगे: {name}', en: 'Next: {name}' },
  finish: { mr: 'पुढे: बायोडाटा पहा', hi: 'आगे: बायोडाटा देखें', en: 'Next: Preview' },
  fixLater: { mr: 'नंतर दुरुस्त करू, पुढे चला', hi: 'बाद में ठीक करेंगे, आगे चलें', en: 'Go on, and fix it later' },
  saved: { mr: '✓ जतन झाले', hi: '✓ सहेजा गया', en: '✓ Saved' },
  page: { mr: 'बायोडाटाचे पान', hi: 'बायोडाटा का पन्ना', en: 'The biodata page' },
  textTooLong: {
    mr: 'एका ओळीत {limit} पेक्षा जास्त अक्षरे आहेत, म्हणून पान दाखवता येत नाही. ती ओळ लहान करा.',
    hi: 'एक पंक्ति में {limit} से ज़्यादा अक्षर हैं, इसलिए पन्ना नहीं दिख सकता। उसे छोटा करें।',
    en: 'One row has more than {limit} characters, so the page cannot be shown. Shorten it.',
  },
  pageFailed: {
    mr: 'पान दाखवता आले नाही. तुमची माहिती सुरक्षित आहे.',
    hi: 'पन्ना दिखाया नहीं जा सका। आपकी जानकारी सुरक्षित है।',
    en: 'The page could not be shown. Your details are safe.',
  },
} satisfies Record<string, Localized>;
