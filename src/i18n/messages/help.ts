import type { Localized } from '../language';

export const HELP = {
  feedback: { mr: 'आम्हाला अभिप्राय लिहा', hi: 'हमें सुझाव लिखें', en: 'Send feedback' },
  feedbackSubject: {
    mr: 'बौद्ध बायोडाटा ॲप: अभिप्राय',
    hi: 'बौद्ध बायोडाटा ऐप: सुझाव',
    en: 'Buddhist Biodata app: feedback',
  },
  noMailApp: {
    mr: 'या फोनवर ईमेल ॲप सुरू केलेले नाही.',
    hi: 'इस फ़ोन पर ईमेल ऐप चालू नहीं है।',
    en: 'No email app is set up on this phone.',
  },
  writeTo: { mr: 'आमचा पत्ता: {address}', hi: 'हमारा पता: {address}', en: 'Our address: {address}' },
} satisfies Record<string, Localized>;

export const HELP_TOPICS = {
  typing: {
    question: {
      mr: 'मराठीत किंवा बोलून कसे लिहायचे?',
      hi: 'हिंदी में या बोलकर कैसे लिखें?',
      en: 'How do I type in Marathi, or by voice?',
    },
    answer: {
      mr: 'कीबोर्डवरील ⚙ दाबा, “Languages” मध्ये “Marathi” जोडा. “abc → मराठी” निवडल्यास kamble लिहिले की कांबळे होते. बोलून लिहिण्यासाठी कीबोर्डवरील माईक दाबा.',
      hi: 'कीबोर्ड पर ⚙ दबाएँ, “Languages” में “Hindi” जोड़ें। “abc → हिंदी” चुनने पर gautam लिखने से गौतम बनता है। बोलकर लिखने के लिए कीबोर्ड का माइक दबाएँ।',
      en: 'Press ⚙ on the keyboard and add Marathi under “Languages”. With “abc → मराठी”, typing kamble gives कांबळे. To dictate, press the microphone on the keyboard.',
    },
  },
  paste: {
    question: {
      mr: 'जुना बायोडाटा पुन्हा टाइप करावा लागेल का?',
      hi: 'क्या पुराना बायोडाटा फिर से टाइप करना होगा?',
      en: 'Must I retype an old biodata?',
    },
    answer: {
      mr: 'नाही. WhatsApp मेसेजवर बोट दाबून धरा आणि कॉपी करा. मग पहिल्या पानावर “जुना बायोडाटा पेस्ट करा” दाबा. फोटोमधील मजकूर मात्र वाचता येत नाही.',
      hi: 'नहीं। WhatsApp संदेश पर उँगली दबाए रखें और कॉपी करें। फिर पहले पन्ने पर “पुराना बायोडाटा पेस्ट करें” दबाएँ। फ़ोटो में लिखा पाठ नहीं पढ़ा जा सकता।',
      en: 'No. Press and hold the WhatsApp message and copy it. Then press “Paste an old biodata” on the first screen. Text inside a photo cannot be read.',
    },
  },
  formats: {
    question: {
      mr: 'WhatsApp साठी आणि छापण्यासाठी काय पाठवायचे?',
      hi: 'WhatsApp और छपाई के लिए क्या भेजें?',
      en: 'Which file is for WhatsApp, and which for printing?',
    },
    answer: {
      mr: 'WhatsApp साठी चित्र (JPG) किंवा फक्त मजकूर पाठवा. झेरॉक्स दुकानात PDF द्या आणि A4 कागदावर छापायला सांगा. दुकानात बदल करून हवे असल्यास Word फाईल द्या.',
      hi: 'WhatsApp के लिए चित्र (JPG) या सिर्फ़ लिखित संदेश भेजें। दुकान पर PDF दें और A4 कागज़ पर छपवाएँ। दुकान पर बदलाव कराने हों तो Word फ़ाइल दें।',
      en: 'For WhatsApp, share the picture (JPG) or the text. Give a print shop the PDF, and ask for A4 paper. If the shop should make changes, give it the Word file.',
    },
  },
  files: {
    question: {
      mr: 'जतन केलेली फाईल कुठे जाते?',
      hi: 'सहेजी हुई फ़ाइल कहाँ जाती है?',
      en: 'Where does a saved file go?',
    },
    answer: {
      mr: 'फोनवर JPG गॅलरीत जाते. PDF, Word आणि बॅकअपसाठी फोल्डर निवडा, उदा. Documents. ब्राउझरमध्ये सर्व फाईल Downloads मध्ये जातात.',
      hi: 'फ़ोन पर JPG गैलरी में जाती है। PDF, Word और बैकअप के लिए फ़ोल्डर चुनें, जैसे Documents। ब्राउज़र में सभी फ़ाइलें Downloads में जाती हैं।',
      en: 'On a phone, a JPG goes to the Gallery. For PDF, Word and backups you choose a folder, such as Documents. In a browser, every file goes to Downloads.',
    },
  },
  omissions: {
    question: {
      mr: 'ग्रुपमध्ये मोबाईल नंबरशिवाय कसा पाठवायचा?',
      hi: 'ग्रुप में मोबाइल नंबर के बिना कैसे भेजें?',
      en: 'How do I send it to a group without our number?',
    },
    answer: {
      mr: '“पाठवा” दाबा आणि संपर्क, उत्पन्न किंवा फोटो यांपैकी जे वगळायचे ते निवडा. तुमचा बायोडाटा बदलत नाही.',
      hi: '“भेजें” दबाएँ और संपर्क, आय या फ़ोटो में से जो नहीं भेजना हो उसे चुनें। आपका बायोडाटा नहीं बदलता।',
      en: 'Press Share and choose what to leave out: contact details, income or the photo. Your biodata does not change.',
    },
  },
  fields: {
    question: {
      mr: 'ओळ कशी जोडायची, लपवायची किंवा हलवायची?',
      hi: 'पंक्ति कैसे जोड़ें, छिपाएँ या खिसकाएँ?',
      en: 'How do I add, hide or move a row?',
    },
    answer: {
      mr: 'प्रत्येक विभागाच्या शेवटी “नवीन ओळ जोडा” आहे. “लपवा” दाबलेली ओळ आणि रिकाम्या ओळी छापल्या जात नाहीत. ओळ हलवण्यासाठी किंवा काढण्यासाठी “आणखी” दाबा.',
      hi: 'हर भाग के अंत में “नई पंक्ति जोड़ें” है। छिपाई हुई और खाली पंक्तियाँ नहीं छपतीं। पंक्ति खिसकाने या हटाने के लिए “विकल्प” दबाएँ।',
      en: 'Each section ends with “Add field”. Hidden and empty rows are not printed. To move or delete a row, press More.',
    },
  },
  proofread: {
    question: {
      mr: 'पानावरील अक्षरे बारीक दिसतात. कसे तपासायचे?',
      hi: 'पन्ने के अक्षर छोटे दिखते हैं। कैसे जाँचें?',
      en: 'The page is too small to read. How do I check it?',
    },
    answer: {
      mr: 'बायोडाटा पाहताना “मोठ्या अक्षरात तपासा” दाबा. चुकलेल्या ओळीवर दाबले की ती दुरुस्त करता येते.',
      hi: 'बायोडाटा देखते समय “बड़े अक्षरों में जाँचें” दबाएँ। गलत पंक्ति को दबाकर उसे ठीक कर सकते हैं।',
      en: 'In Preview, press “Check in large text”. Press any row to correct it.',
    },
  },
  english: {
    question: {
      mr: 'इंग्रजी बायोडाटा कसा बनवायचा?',
      hi: 'अंग्रेज़ी बायोडाटा कैसे बनाएँ?',
      en: 'How do I make an English biodata?',
    },
    answer: {
      mr: 'यादीत बायोडाटाजवळ “आणखी” दाबा, मग “इंग्रजी प्रत बनवा”. नावे इंग्रजी अक्षरांत लिहिली जातात; वाक्यांचे भाषांतर होत नाही, म्हणून जतन करण्याआधी तपासा.',
      hi: 'सूची में बायोडाटा के पास “विकल्प” दबाएँ, फिर “अंग्रेज़ी प्रति बनाएँ”। नाम अंग्रेज़ी अक्षरों में लिखे जाते हैं; वाक्यों का अनुवाद नहीं होता, इसलिए सहेजने से पहले जाँच लें।',
      en: 'In the list, press More beside the biodata, then “Make an English copy”. Names are spelt in English letters. Sentences are not translated, so check them before saving.',
    },
  },
  privacy: {
    question: {
      mr: 'आमची माहिती कोणाला दिसते?',
      hi: 'हमारी जानकारी किसे दिखती है?',
      en: 'Who can see our details?',
    },
    answer: {
      mr: 'तुम्ही ज्यांना पाठवाल त्यांनाच. माहिती फक्त या फोनमध्ये किंवा ब्राउझरमध्ये राहते. AI स्टुडिओ वापरल्यास, तुमच्या परवानगीनंतर फक्त फोटो सर्व्हरवर जातो आणि नंतर पुसला जातो. ॲपमधील बिघाडाच्या अहवालात तुमची माहिती नसते.',
      hi: 'सिर्फ़ उन्हें, जिन्हें आप भेजेंगे। जानकारी इसी फ़ोन या ब्राउज़र में रहती है। AI स्टूडियो में आपकी अनुमति के बाद सिर्फ़ फ़ोटो सर्वर पर जाता है और फिर मिटा दिया जाता है। ऐप की खराबी की रिपोर्ट में आपकी जानकारी नहीं होती।',
      en: 'Only the people you send them to. The details stay in this phone or browser. The AI studio sends only the photo, after you agree, and then erases it. Crash reports hold none of your details.',
    },
  },
  backup: {
    question: {
      mr: 'फोन बदलला किंवा ॲप काढले तर?',
      hi: 'फ़ोन बदलने या ऐप हटाने पर क्या होगा?',
      en: 'What if I change phones or remove the app?',
    },
    answer: {
      mr: 'ॲप काढल्यास किंवा ब्राउझरचा डेटा पुसल्यास बायोडाटाही पुसले जातात. म्हणून पहिल्या पानावरून बॅकअप घ्या आणि घरच्या कोणाला पाठवून ठेवा. नव्या फोनवर “बॅकअपमधून परत आणा” दाबा.',
      hi: 'ऐप हटाने या ब्राउज़र का डेटा मिटाने पर बायोडाटा भी मिट जाते हैं। इसलिए पहले पन्ने से बैकअप लें और घर में किसी को भेज दें। नए फ़ोन पर “बैकअप से वापस लाएँ” दबाएँ।',
      en: 'Removing the app, or clearing the browser’s data, erases the biodatas. So make a backup on the first screen and send it to someone at home. On the new phone, press “Restore a backup”.',
    },
  },
  photo: {
    question: { mr: 'चांगला फोटो कसा काढायचा?', hi: 'अच्छा फ़ोटो कैसे लें?', en: 'How do I get a good photo?' },
    answer: {
      mr: 'दिवसाच्या उजेडात, साध्या फिकट भिंतीसमोर, समोरून फोटो काढा. AI स्टुडिओ फक्त मागचा भाग बदलतो; त्याला इंटरनेट लागते आणि दिवसाला पाच फोटो होतात. मूळ फोटो कधीही परत निवडता येतो.',
      hi: 'दिन की रोशनी में, सादी हल्की दीवार के आगे, सामने से फ़ोटो लें। AI स्टूडियो सिर्फ़ पीछे का हिस्सा बदलता है; उसे इंटरनेट चाहिए और दिन में पाँच फ़ोटो बनते हैं। मूल फ़ोटो कभी भी वापस चुन सकते हैं।',
      en: 'Take it from the front, in daylight, against a plain light wall. The AI studio changes only the background; it needs internet and makes five photos a day. You can go back to the original at any time.',
    },
  },
  age: {
    question: {
      mr: 'लग्नाचे कायदेशीर वय किती?',
      hi: 'विवाह की कानूनी उम्र क्या है?',
      en: 'What is the legal age for marriage?',
    },
    answer: {
      mr: 'भारतात मुलीचे वय किमान १८ आणि मुलाचे किमान २१ वर्षे हवे. वय १८ पेक्षा कमी असल्यास ॲप फाईल बनवत नाही.',
      hi: 'भारत में लड़की की उम्र कम से कम १८ और लड़के की २१ वर्ष होनी चाहिए। उम्र १८ से कम हो तो ऐप फ़ाइल नहीं बनाता।',
      en: 'In India, a woman must be at least 18 and a man at least 21. The app makes no file for an age under 18.',
    },
  },
} satisfies Record<string, { question: Localized; answer: Localized }>;
