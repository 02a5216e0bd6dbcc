import type { Localized } from '../language';

export const PHOTO = {
  current: { mr: 'बायोडाटावरील फोटो', hi: 'बायोडाटा पर लगा फ़ोटो', en: 'The photo on the biodata' },
  optional: {
    mr: 'चेहरा स्पष्ट दिसणारा फोटो निवडा. फोटो नको असल्यास “पुढे” दाबा.',
    hi: 'ऐसा फ़ोटो चुनें जिसमें चेहरा साफ़ दिखे। फ़ोटो न चाहिए तो “आगे” दबाएँ।',
    en: 'Choose a photo that shows the face clearly, or press Next to go without one.',
  },
  pick: { mr: 'गॅलरीतून फोटो निवडा', hi: 'गैलरी से फ़ोटो चुनें', en: 'Choose from the gallery' },
  replace: { mr: 'दुसरा फोटो', hi: 'दूसरा फ़ोटो', en: 'Change' },
  recrop: { mr: 'पुन्हा कापा', hi: 'क्रॉप करें', en: 'Crop again' },
  removeTitle: {
    mr: 'बायोडाटावरील फोटो काढून टाकायचा?',
    hi: 'बायोडाटा से फ़ोटो हटाएँ?',
    en: 'Remove the photo from the biodata?',
  },
  removeBody: {
    mr: 'तुमच्या गॅलरीतील फोटो तसाच राहील.',
    hi: 'आपकी गैलरी का फ़ोटो वैसा ही रहेगा।',
    en: 'The photo in your gallery stays as it is.',
  },
  openSettings: { mr: 'सेटिंग्ज उघडा', hi: 'सेटिंग खोलें', en: 'Open Settings' },
  cropTitle: { mr: 'फोटो चौकटीत बसवा', hi: 'फ़ोटो को फ़्रेम में सेट करें', en: 'Fit the photo in the frame' },
  cropHint: {
    mr: 'चेहरा मध्यभागी येईल असा फोटो सरकवा.',
    hi: 'फ़ोटो खिसकाकर चेहरा बीच में लाएँ।',
    en: 'Drag the photo until the face is in the middle.',
  },
  cropDone: { mr: 'झाले', hi: 'हो गया', en: 'Done' },
  cropZoom: { mr: 'लहान-मोठा करा', hi: 'छोटा-बड़ा करें', en: 'Zoom' },
  cropRotate: { mr: 'फिरवा', hi: 'घुमाएँ', en: 'Rotate' },
} satisfies Record<string, Localized>;

export const PICK_PROBLEMS = {
  denied: {
    mr: 'फोटो निवडण्यासाठी ॲपला गॅलरीची परवानगी द्या. फोटोशिवायही बायोडाटा बनतो.',
    hi: 'फ़ोटो चुनने के लिए ऐप को गैलरी की अनुमति दें। फ़ोटो के बिना भी बायोडाटा बनता है।',
    en: 'To choose a photo, allow the app to use your gallery. The biodata also works without one.',
  },
  'not-an-image': {
    mr: 'ही फाईल फोटो म्हणून उघडत नाही. JPG किंवा PNG फोटो निवडा.',
    hi: 'यह फ़ाइल फ़ोटो के रूप में नहीं खुलती। JPG या PNG फ़ोटो चुनें।',
    en: 'This file is not a picture that can be opened. Choose a JPG or PNG photo.',
  },
  'too-large': {
    mr: 'हा फोटो खूप मोठा आहे. {megabytes} MB आणि {megapixels} मेगापिक्सेलपर्यंतचा फोटो निवडा.',
    hi: 'यह फ़ोटो बहुत बड़ा है। {megabytes} MB और {megapixels} मेगापिक्सेल तक का फ़ोटो चुनें।',
    en: 'This picture is too large. Choose one of up to {megabytes} MB and {megapixels} megapixels.',
  },
} satisfies Record<string, Localized>;
