import type { Localized } from '../language';

export const STUDIO = {
  start: { mr: 'AI स्टुडिओ फोटो', hi: 'AI स्टूडियो फ़ोटो', en: 'AI studio photo' },
  description: {
    mr: 'फोटोची पार्श्वभूमी स्टुडिओसारखी होते. चेहरा आणि रंग बदलत नाही.',
    hi: 'पीछे की चीज़ें हटाकर स्टूडियो जैसा परदा लगाता है। चेहरा और रंग नहीं बदलता।',
    en: 'Replaces the background with a studio backdrop. The face and skin stay as they are.',
  },
  offline: { mr: 'इंटरनेट हवे', hi: 'इंटरनेट चाहिए', en: 'Needs internet' },
  notConfigured: {
    mr: 'ॲपच्या या आवृत्तीत स्टुडिओ सेवा जोडलेली नाही.',
    hi: 'ऐप के इस संस्करण में स्टूडियो सेवा जुड़ी नहीं है।',
    en: 'This version of the app has no studio service.',
  },
  consentTitle: {
    mr: 'स्टुडिओ फोटो बनवण्यासाठी फोटो पाठवायचा?',
    hi: 'स्टूडियो फ़ोटो बनाने के लिए फ़ोटो भेजें?',
    en: 'Send the photo to the studio?',
  },
  consentBody: {
    mr: 'फक्त कापलेला फोटो आणि ॲपचा एक कोड (ज्यातून तुमची ओळख कळत नाही) आमच्या सर्व्हरवर जातो. नाव किंवा इतर माहिती जात नाही. नवा फोटो मिळताच दोन्ही फोटो तेथून पुसले जातात; काही अडचण आली तरी २४ तासांनी पुसले जातात.',
    hi: 'सिर्फ़ काटा हुआ फ़ोटो और ऐप का एक कोड (जिससे आपकी पहचान नहीं होती) हमारे सर्वर पर जाता है। नाम या दूसरी जानकारी नहीं जाती। नया फ़ोटो मिलते ही दोनों फ़ोटो वहाँ से मिटा दिए जाते हैं; कोई अड़चन आए तो भी २४ घंटे बाद मिट जाते हैं।',
    en: 'Only the cropped photo and an anonymous app code go to our server. No name or other detail is sent. Both photos are erased there as soon as you have the new one, or after 24 hours if anything goes wrong.',
  },
  consentAgree: { mr: 'हो, फोटो पाठवा', hi: 'हाँ, फ़ोटो भेजें', en: 'Yes, send the photo' },
  uploading: { mr: 'फोटो पाठवत आहे…', hi: 'फ़ोटो भेजा जा रहा है…', en: 'Sending the photo…' },
  processing: { mr: 'स्टुडिओ फोटो बनत आहे…', hi: 'स्टूडियो फ़ोटो बन रहा है…', en: 'Making the studio photo…' },
  choose: { mr: 'कोणता फोटो वापरायचा?', hi: 'कौन सा फ़ोटो लगाएँ?', en: 'Which photo should be used?' },
  chooseHint: {
    mr: 'चेहरा, केस आणि दागिने नीट दिसतात का ते पहा.',
    hi: 'देख लें कि चेहरा, बाल और गहने ठीक दिख रहे हैं।',
    en: 'Check that the face, hair and any jewellery look right.',
  },
  useOriginal: { mr: 'मूळ फोटो वापरा', hi: 'मूल फ़ोटो लगाएँ', en: 'Use original' },
  useStudio: { mr: 'स्टुडिओ फोटो वापरा', hi: 'स्टूडियो फ़ोटो लगाएँ', en: 'Use studio' },
} satisfies Record<string, Localized>;

export const STUDIO_ERRORS = {
  upload: {
    mr: 'फोटो पाठवता आला नाही. इंटरनेट तपासून पुन्हा प्रयत्न करा.',
    hi: 'फ़ोटो भेजा नहीं जा सका। इंटरनेट जाँचकर फिर कोशिश करें।',
    en: 'The photo could not be sent. Check the internet and try again.',
  },
  limit: {
    mr: 'आजची स्टुडिओ फोटोंची मर्यादा संपली. उद्या पुन्हा प्रयत्न करा.',
    hi: 'आज के स्टूडियो फ़ोटो की सीमा पूरी हो गई। कल फिर कोशिश करें।',
    en: 'Today’s limit of studio photos is used up. Try again tomorrow.',
  },
  timeout: {
    mr: 'स्टुडिओला खूप वेळ लागला. थोड्या वेळाने पुन्हा प्रयत्न करा.',
    hi: 'स्टूडियो को बहुत समय लगा। थोड़ी देर बाद फिर कोशिश करें।',
    en: 'The studio took too long. Try again in a while.',
  },
  network: {
    mr: 'स्टुडिओशी संपर्क झाला नाही. इंटरनेट तपासून पुन्हा प्रयत्न करा.',
    hi: 'स्टूडियो से संपर्क नहीं हुआ। इंटरनेट जाँचकर फिर कोशिश करें।',
    en: 'The studio could not be reached. Check the internet and try again.',
  },
  server: {
    mr: 'स्टुडिओत अडचण आली. थोड्या वेळाने पुन्हा प्रयत्न करा.',
    hi: 'स्टूडियो में दिक्कत आई। थोड़ी देर बाद फिर कोशिश करें।',
    en: 'The studio had a problem. Try again in a while.',
  },
  interrupted: {
    mr: 'ॲप बंद झाल्यामुळे स्टुडिओ फोटो अर्धवट राहिला.',
    hi: 'ऐप बंद होने से स्टूडियो फ़ोटो अधूरा रह गया।',
    en: 'The app was closed before the studio photo was ready.',
  },
  storage: {
    mr: 'स्टुडिओ फोटो जतन करता आला नाही. थोडी जागा मोकळी करा.',
    hi: 'स्टूडियो फ़ोटो सहेजा नहीं जा सका। थोड़ी जगह खाली करें।',
    en: 'The studio photo could not be stored. Free some space.',
  },
  bad_image: {
    mr: 'स्टुडिओला हा फोटो उघडता आला नाही. दुसरा फोटो निवडा.',
    hi: 'स्टूडियो यह फ़ोटो खोल नहीं सका। दूसरा फ़ोटो चुनें।',
    en: 'The studio could not open this photo. Choose another.',
  },
  no_face: {
    mr: 'फोटोत चेहरा सापडला नाही. चेहऱ्याजवळ कापा किंवा समोरून काढलेला फोटो निवडा.',
    hi: 'फ़ोटो में चेहरा नहीं मिला। चेहरे के पास से काटें या सामने से लिया फ़ोटो चुनें।',
    en: 'No face was found. Crop closer, or choose a photo taken from the front.',
  },
  many_faces: {
    mr: 'फोटोत एकापेक्षा जास्त व्यक्ती आहेत. एकच व्यक्ती दिसेल असा कापा.',
    hi: 'फ़ोटो में एक से ज़्यादा लोग हैं। ऐसे काटें कि एक ही व्यक्ति दिखे।',
    en: 'There is more than one person in the photo. Crop it to show only one.',
  },
  face_too_small: {
    mr: 'चेहरा खूप लहान दिसतो. जवळून काढलेला फोटो निवडा.',
    hi: 'चेहरा बहुत छोटा दिख रहा है। पास से लिया फ़ोटो चुनें।',
    en: 'The face is too small. Choose a photo taken from closer.',
  },
  head_cut: {
    mr: 'डोक्याचा वरचा भाग कापला गेला आहे. वर थोडी जागा ठेवून पुन्हा कापा.',
    hi: 'सिर का ऊपरी हिस्सा कट गया है। ऊपर थोड़ी जगह छोड़कर फिर काटें।',
    en: 'The top of the head is cut off. Crop again with some room above it.',
  },
} satisfies Record<string, Localized>;
