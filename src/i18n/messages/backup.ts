import type { Localized } from '../language';

export const BACKUP = {
  hint: {
    mr: 'सर्व बायोडाटा आणि फोटो एका फाईलमध्ये.',
    hi: 'सभी बायोडाटा और फ़ोटो एक फ़ाइल में।',
    en: 'Every biodata and photo in one file.',
  },
  save: { mr: 'बॅकअप जतन करा', hi: 'बैकअप सहेजें', en: 'Save a backup' },
  share: { mr: 'बॅकअप पाठवा', hi: 'बैकअप भेजें', en: 'Share a backup' },
  shareHint: {
    mr: 'यात लपवलेली माहितीही असते. फक्त घरच्यांना पाठवा.',
    hi: 'इसमें छिपाई हुई जानकारी भी होती है। सिर्फ़ घरवालों को भेजें।',
    en: 'It holds hidden details too. Send it only to your own family.',
  },
  restore: { mr: 'बॅकअपमधून परत आणा', hi: 'बैकअप से वापस लाएँ', en: 'Restore a backup' },
  suggestion: {
    mr: 'फोन हरवला किंवा बदलला तरी बायोडाटा राहावा, म्हणून बॅकअप घ्या.',
    hi: 'फ़ोन खोने या बदलने पर भी बायोडाटा बचा रहे, इसलिए बैकअप लें।',
    en: 'Make a backup, in case this device is lost or replaced.',
  },
  restored: {
    mr: '{addedCount} बायोडाटा परत आणले. {skippedCount} आधीपासूनच होते.',
    hi: '{addedCount} बायोडाटा वापस लाए गए। {skippedCount} पहले से थे।',
    en: 'Biodatas restored: {addedCount}. Already here: {skippedCount}.',
  },
} satisfies Record<string, Localized>;

export const BACKUP_PROBLEMS = {
  'not-a-backup': {
    mr: 'ही या ॲपची बॅकअप फाईल नाही. “biodata-backup” नावाची फाईल निवडा.',
    hi: 'यह इस ऐप की बैकअप फ़ाइल नहीं है। “biodata-backup” नाम की फ़ाइल चुनें।',
    en: 'This is not a backup from this app. Choose the file named “biodata-backup”.',
  },
  damaged: {
    mr: 'ही बॅकअप फाईल अर्धवट किंवा खराब आहे. काहीही बदललेले नाही.',
    hi: 'यह बैकअप फ़ाइल अधूरी या खराब है। कुछ भी नहीं बदला गया।',
    en: 'This backup is cut off or damaged. Nothing was changed.',
  },
  'newer-version': {
    mr: 'हा बॅकअप उघडण्यासाठी ॲप अपडेट करा.',
    hi: 'यह बैकअप खोलने के लिए ऐप अपडेट करें।',
    en: 'Update the app to open this backup.',
  },
  'too-large': {
    mr: 'बॅकअप {limit} MB पेक्षा मोठा असू शकत नाही. काहीही बदललेले नाही.',
    hi: 'बैकअप {limit} MB से बड़ा नहीं हो सकता। कुछ भी नहीं बदला गया।',
    en: 'A backup cannot be larger than {limit} MB. Nothing was changed.',
  },
} satisfies Record<string, Localized>;
