import type { Localized } from '../language';

export const HOME = {
  title: { mr: 'माझे बायोडाटा', hi: 'मेरे बायोडाटा', en: 'My Biodatas' },
  emptyTitle: { mr: 'अजून एकही बायोडाटा नाही', hi: 'अभी कोई बायोडाटा नहीं है', en: 'No biodata yet' },
  emptyBody: {
    mr: 'नोंदणी नको, इंटरनेट नको.\nमाहिती फक्त तुमच्याकडेच राहते.',
    hi: 'न पंजीकरण, न इंटरनेट।\nजानकारी सिर्फ़ आपके पास रहती है।',
    en: 'No sign-up, no internet.\nThe details stay with you alone.',
  },
  create: { mr: 'नवीन बायोडाटा बनवा', hi: 'नया बायोडाटा बनाएँ', en: 'Create a biodata' },
  paste: { mr: 'जुना बायोडाटा पेस्ट करा', hi: 'पुराना बायोडाटा पेस्ट करें', en: 'Paste an old biodata' },
  appLanguage: { mr: 'ॲपची भाषा', hi: 'ऐप की भाषा', en: 'App language' },
  cardDesign: { mr: 'डिझाइन: {name}', hi: 'डिज़ाइन: {name}', en: 'Design: {name}' },
  cardDate: { mr: 'बदल: {date}', hi: 'बदलाव: {date}', en: 'Edited {date}' },
  untitled: { mr: 'नाव लिहिलेले नाही', hi: 'नाम नहीं लिखा है', en: 'No name yet' },
  previewAndShare: { mr: 'पहा आणि पाठवा', hi: 'देखें और भेजें', en: 'Preview and share' },
  rename: { mr: 'यादीतील नाव बदला', hi: 'सूची में नाम बदलें', en: 'Rename' },
  renameLabel: { mr: 'यादीतील नाव', hi: 'सूची में नाम', en: 'Name in this list' },
  renameHint: {
    mr: 'हे नाव बायोडाटावर छापले जात नाही.',
    hi: 'यह नाम बायोडाटा पर नहीं छपता।',
    en: 'This name is not printed on the biodata.',
  },
  duplicate: { mr: 'दुसरी प्रत बनवा', hi: 'दूसरी प्रति बनाएँ', en: 'Duplicate' },
  deleteTitle: {
    mr: '“{title}” हा बायोडाटा काढून टाकायचा?',
    hi: '“{title}” बायोडाटा हटाएँ?',
    en: 'Delete “{title}”?',
  },
  deleteBody: {
    mr: 'माहिती आणि फोटो कायमचे पुसले जातील. ते परत मिळणार नाहीत.',
    hi: 'जानकारी और फ़ोटो हमेशा के लिए मिट जाएँगे। वे वापस नहीं मिलेंगे।',
    en: 'Its details and photos will be erased for good.',
  },
  loadFailed: {
    mr: 'तुमचे बायोडाटा उघडता आले नाहीत. काहीही पुसलेले नाही.',
    hi: 'आपके बायोडाटा खुल नहीं सके। कुछ भी मिटाया नहीं गया है।',
    en: 'Your biodatas could not be opened. Nothing has been erased.',
  },
} satisfies Record<string, Localized>;

export const UNREADABLE_RECORDS = {
  damaged: {
    mr: '{count} बायोडाटा उघडत नाही. ती माहिती पुसलेली नाही; बॅकअप असल्यास त्यातून परत आणा.',
    hi: '{count} बायोडाटा खुल नहीं रहा। वह जानकारी मिटाई नहीं गई है; बैकअप हो तो उससे वापस लाएँ।',
    en: 'Biodatas that could not be read: {count}. Nothing was erased. Restore a backup if you have one.',
  },
  slow: {
    mr: '{count} बायोडाटा उघडायला वेळ लागत आहे.',
    hi: '{count} बायोडाटा खुलने में समय लग रहा है।',
    en: 'Biodatas that are slow to open: {count}.',
  },
  'newer-version': {
    mr: '{count} बायोडाटा उघडण्यासाठी ॲप अपडेट करा.',
    hi: '{count} बायोडाटा खोलने के लिए ऐप अपडेट करें।',
    en: 'Biodatas that need a newer version of the app: {count}. Please update it.',
  },
} satisfies Record<string, Localized>;
