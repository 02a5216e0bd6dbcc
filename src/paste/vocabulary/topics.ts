// Patterns are described at `buildPhraseSet`. Roman-script Marathi and Hindi are listed under `en`.
import type { FieldKey } from '../../biodata/model';
import type { Localized } from '../../i18n/language';

/** Labels of built-in fields, in addition to those in `FIELD_LABELS`. */
export const FIELD_SYNONYMS = {
  name: {
    mr: '[माझे] [संपूर्ण|पूर्ण] नाव',
    hi: '[मेरा] [पूरा|शुभ] नाम, [फुल] नेम',
    en: '[full] name, name in full, biodata of, [purna|sampurna|pura] nav|nam|naw|nanv',
  },
  birthDate: {
    mr: 'जन्म|जन्माची|जन्माचा|ज तारीख|दिनांक|दि|ता, जन्मदिवस, डेट ऑफ बर्थ, बर्थ डेट',
    hi: 'जन्म [की] तिथि|तारीख|दिनांक',
    en: 'dob, birth|b date, birthday, born on, janm|janma|janam tarikh|dinank|tithi|date',
  },
  birthTime: {
    mr: 'जन्म|जन्माची|ज वेळ|टाईम, बर्थ टाईम, टाईम ऑफ बर्थ',
    hi: 'जन्म [का] समय',
    en: 'tob, birth time|timing, janm|janma|janam|janmachi vel|samay|time',
  },
  birthPlace: {
    mr: 'जन्म|जन्माचे ठिकाण|स्थळ|गाव|स्थान|भूमी, बर्थ प्लेस, प्लेस ऑफ बर्थ',
    hi: 'जन्म [का] स्थान|स्थल',
    en: 'pob, birth place|city|town|location, born in|at, janm|janma|janam thikan|sthal|sthan|gav|gaon|place',
  },
  height: { mr: 'हाईट', hi: 'ऊँचाई, लंबाई, लम्बाई, हाइट', en: 'ht, hight, unchi, uchi, unchai, lambai, kad' },
  complexion: {
    mr: 'रंग [रूप]',
    hi: 'वर्ण, रंगत, कलर',
    en: '[skin] colour|color|complexion, skin [tone], varn, varna, rang',
  },
  bloodGroup: {
    mr: 'रक्त|रक्ताचा|ब्लड गट|ग्रुप|गृप',
    hi: 'रक्त|ब्लड वर्ग|ग्रुप',
    en: 'blood [grp|gr|type], b group, bg, rakt|rakta gat|samuh',
  },
  religion: {
    mr: 'धम्म, धर्म जात, जात धर्म, रिलिजन',
    hi: 'धम्म, धर्म जाति, जाति धर्म',
    en: 'dharm, dharma, dharam, dhamma, religion caste',
  },
  maritalStatus: {
    mr: 'वैवाहिक|विवाह स्थिती|दर्जा, मॅरिटल स्टेटस',
    hi: 'वैवाहिक|विवाह स्थिति',
    en: 'marital, [marriage|martial|married] status, vaivahik sthiti',
  },
  expectations: {
    mr: `[जोडीदाराबद्दल|जोडीदाराकडून|जोडीदाराविषयी|जोडीदाराबाबत|जोडीदाराच्या] अपेक्षा, अपेक्षित जोडीदार|वधू|वर|स्थळ,
      वधू|वरा|मुला|मुली|स्थळा बद्दल|कडून|विषयी|बाबत अपेक्षा`,
    hi: '[जीवनसाथी|वर|वधू] [से] अपेक्षा|अपेक्षाएँ|अपेक्षायें, अपेक्षित जीवनसाथी, कैसा|कैसी वर|वधू|जीवनसाथी चाहिए',
    en: '[partner] expectation|expectations|preference|preferences, looking for, desired partner, apeksha',
  },
  hobbies: {
    mr: 'आवड, आवडी [निवडी]',
    hi: 'रुचि, अभिरुचि, शौक, हॉबी',
    en: 'hobby, interest, interests, likes, chhand, avad, shauk, ruchi',
  },
  diet: { mr: '', hi: 'खानपान, भोजन', en: 'food|eating|diet|dietary habit|habits|preference, ahar' },
  weight: { mr: '', hi: 'वजन, भार, वेट', en: 'wt, vajan' },
  education: {
    mr: 'शैक्षणिक पात्रता|अर्हता|माहिती, पात्रता, पदवी, उच्च|सर्वोच्च|इतर|व्यावसायिक शिक्षण, एज्युकेशन',
    hi: '[शैक्षणिक|शैक्षिक|व्यावसायिक|तकनीकी|अंतिम] योग्यता|शिक्षा, शैक्षणिक|शैक्षिक विवरण, पढ़ाई, डिग्री, एजुकेशन, क्वालिफिकेशन',
    en: `[highest|educational|education|academic|edu|professional|other] qualification|qualifications|qual, edu, academics,
      [highest|higher] degree|education, studied, studies, educational|education|academic details|background,
      [post] graduation, shaikshanik patrata, shikshan, shiksha, padhai, yogyata`,
  },
  occupation: {
    mr: `[सध्याची|सध्याचा|सध्या] नोकरी|व्यवसाय|जॉब, व्यवसाय नोकरी, धंदा, काम, कार्यरत, पद, हुद्दा, सर्व्हिस,
      व्यावसायिक|नोकरीची माहिती, नोकरीचे|कामाचे|व्यवसायाचे स्वरूप|पद, जॉब प्रोफाइल|रोल, डेसिग्नेशन`,
    hi: '[वर्तमान] नौकरी|व्यवसाय|पेशा|कार्य|पद|जॉब, पदनाम, संप्रति, काम, कार्यरत, रोजगार, सर्विस, प्रोफेशन, ऑक्युपेशन, बिजनेस, व्यापार, व्यावसायिक विवरण',
    en: `[current|present] occupation|occ|profession|job|designation|position|role, job title|profile|role, career,
      work, service, business, employment, working|works|employed [as|at|in|with],
      professional|job|work|career|occupation|employment details, nokri, nokari, naukri, naukari,
      vyavsay, vyavasay, pesha, kam, dhanda, pad`,
  },
  income: {
    mr: '[वार्षिक|मासिक|दरमहा|महिना|महिन्याचे|महिन्याचा|मंथली|एकूण] उत्पन्न|उत्पन|पगार|वेतन|मिळकत|पॅकेज|इन्कम|मानधन|पेमेंट',
    hi: '[वार्षिक|मासिक|सालाना] आय|वेतन|आमदनी|सैलरी|तनख्वाह|कमाई',
    en: `[annual|monthly|yearly|current|gross] income|salary|sal|pay|package|pkg|ctc|earnings, income|salary per month|year|annum,
      [varshik|masik] utpanna|utpann|pagar|vetan|aay|kamai`,
  },
  workLocation: {
    mr: 'नोकरीचे|नोकरी|कामाचे|व्यवसायाचे|कार्यरत|नियुक्तीचे ठिकाण|स्थळ|शहर, जॉब|वर्क लोकेशन|प्लेस, पोस्टिंग, नेमणूक',
    hi: 'कार्य|नौकरी [का] स्थान|स्थल, पदस्थापना, पदस्थ, तैनाती',
    en: 'job|work|working|office location|place|city, place of work|posting, posting, posted|based at|in, nokriche thikan',
  },
  nativeVillage: {
    mr: '[मूळ] गाव, मूळ ठिकाण|रहिवासी',
    hi: 'मूल|पैतृक निवास|निवासी|गाँव|स्थान|ग्राम, गृह नगर|ग्राम|जिला, नेटिव [प्लेस]',
    en: 'native [place|town|city|district], ancestral|family origin|place|village, home town, [mul] gav|gaon, mul nivas',
  },
  relatives: {
    mr: `[इतर|जवळचे] नातेवाईक|नातेसंबंध|पाहुणे, नातलग, आप्तेष्ट, सोयरे, सोयरेसंबंध, सगेसोयरे, नातेगोते, गणगोत,
      सोयरेपण, पै पाहुणे, नातेसंबंधातील|नात्यातील|नातेवाईकांची|पाहुण्यांची|संबंधित आडनावे`,
    hi: '[अन्य] रिश्तेदार|रिश्तेदारी|संबंधी',
    en: '[other|close] relatives|relative|relations, related surnames, natevaik, natesambandh, pahune, rishtedar',
  },
  motherNativePlace: { mr: 'आईचे माहेर', hi: '', en: 'ajol, nanihal' },
  property: {
    mr: 'शेती, घर, शेतजमीन, जमीन, [स्थावर] मालमत्ता, स्थावर, इस्टेट, प्रॉपर्टी',
    hi: 'खेती, मकान, [चल] [अचल] संपत्ति, कृषि भूमि, जमीन, जायदाद',
    en: 'properties, assets, land, sheti',
  },
  address: {
    mr: `[सध्याचा|घरचा|घराचा|राहण्याचा|राहता|निवासी|निवासाचा|संपर्क|संपर्काचा|संपर्कासाठी|संपूर्ण|पूर्ण|हल्लीचा] पत्ता,
      पत्रव्यवहाराचा|स्थानिक|शहरातील|मुंबईचा|पुण्याचा पत्ता, निवास [स्थान], [सध्या|सध्याचे|हल्ली] राहणार|वास्तव्य, हल्ली मुक्काम, ॲड्रेस, राहण्याचे|वास्तव्याचे ठिकाण`,
    hi: '[वर्तमान|निवास|स्थानीय|पूरा|संपर्क] पता, घर|निवास|पत्राचार|पत्रव्यवहार का पता, [वर्तमान] निवास, एड्रेस',
    en: `[current|present|residential|residence|home|postal|contact|local|full|correspondence|res] address|add|addr,
      [current] residence, address for correspondence|communication,
      residing|lives|living|staying at|in, [sadhyacha|gharcha] patta|rahnar|nivas`,
  },
  phone: {
    mr: `[संपर्क|संपर्कासाठी] [मोबाईल|मोबा|मोब|मो|फोन|भ्रमणध्वनी|दूरध्वनी],
      संपर्क|संपर्कासाठी|मोबाईल|मोबा|मोब|मो|फोन|भ्रमणध्वनी|दूरध्वनी नं|नंबर|क्र|क्रमांक,
      व्हॉट्सॲप|व्हॉट्सअप|व्हाट्सएप [नं|नंबर|क्रमांक], नंबर, [कृपया|इच्छुकांनी] संपर्क करा|करावा|साधा|साधावा`,
    hi: 'संपर्क|सम्पर्क|कॉन्टैक्ट|कांटेक्ट|चलभाष|मोबाइल|मो|फोन|दूरभाष|व्हाट्सऐप|वॉट्सऐप [नं|नंबर|नम्बर|सूत्र|संख्या|करें]',
    en: `contact|mobile|mobail|mob|mo|phone|ph|cell|tel|telephone|whatsapp|sampark [no|nos|number|numbers|num|kramank],
      m no, call, call|contact|reach us [at|on], [please] call|contact at|on`,
  },
  secondPhone: {
    mr: 'दुसरा|पर्यायी मोबाईल|संपर्क|फोन|नंबर|क्रमांक [नं|नंबर|क्रमांक]',
    hi: 'दूसरा|वैकल्पिक|अन्य मोबाइल|संपर्क|फोन|नंबर [नं|नंबर]',
    en: 'second|alternate|alternative|alt|other mobile|contact|phone|no|number [no|number]',
  },
  permanentAddress: {
    mr: 'कायम|कायमस्वरूपी|मूळ|गावचा|गावाकडील पत्ता',
    hi: 'स्थाई|स्थायी|मूल पता, स्थाई|स्थायी निवास',
    en: 'permanent add|addr, kayamcha|sthayi patta',
  },
  email: { mr: 'ईमेल|मेल [आयडी]', hi: 'ईमेल|मेल [आईडी]', en: 'email|mail|gmail [id|address]' },
} satisfies Partial<Record<FieldKey, Localized>>;

/** Labels without a built-in field. Listing one also stops it from being read as a misspelt built-in label. */
export const OTHER_TOPICS = {
  /** The date, optionally followed by the time and the place. */
  birth: { mr: 'जन्म [तपशील|माहिती]', hi: 'जन्म [विवरण]', en: 'born, birth [details], janm, janma, janam' },
  date: { mr: 'तारीख, दिनांक', hi: 'तिथि, तारीख, दिनांक', en: 'date, tarikh' },
  time: { mr: 'वेळ', hi: 'समय', en: 'time, vel, samay' },
  place: { mr: 'ठिकाण, स्थळ, स्थान', hi: 'स्थान', en: 'place, location, thikan' },
  age: { mr: 'वय', hi: 'आयु, उम्र', en: 'age, vay, umar, umra' },
  caste: { mr: '[पोट|उप] जात', hi: '[उप] जाति', en: '[sub] caste|cast, community, jat, jati' },
  horoscope: {
    mr: `[जन्म] रास|राशी|नक्षत्र|वार, नावरस|रास|राशी|राशीचे|जन्म नाव, नावरस, गण, नाडी, चरण, गोत्र, देवक,
      कुलदैवत, कुलदेवता, पत्रिका`,
    hi: 'राशि|जन्म [का] नाम, नक्षत्र, गोत्र, गण, मांगलिक, कुंडली',
    en: 'rashi, ras, zodiac|sun|moon [sign], nakshatra, gotra, gan, nadi, manglik, horoscope, birth name, day',
  },
  personalDetail: {
    mr: 'टोपण नाव, आडनाव, मातृभाषा, [अवगत] भाषा, चष्मा, बांधा, स्वभाव, व्यसन, राष्ट्रीयत्व, नोंदणी क्र|क्रमांक',
    hi: 'उपनाम, मातृभाषा, भाषा, भाषाएँ, स्वभाव, राष्ट्रीयता, लिंग',
    en: `nick|pet|last|middle name, surname, mother tongue, language|languages [known], gender, sex,
      nationality, nature, body type, about [me|myself], reg|registration no`,
  },
  educationDetail: {
    mr: 'शाळा, कॉलेज, महाविद्यालय, विद्यापीठ',
    hi: 'कॉलेज, महाविद्यालय, विश्वविद्यालय',
    en: 'school|college|university|institute [name]',
  },
  workDetail: {
    mr: 'कंपनी, कार्यालय, ऑफिस, विभाग, अनुभव, कंपनीचे नाव, कंपनीचा|कार्यालयाचा|ऑफिसचा|नोकरीचा पत्ता',
    hi: 'कंपनी, कार्यालय, ऑफिस, विभाग, अनुभव, संस्थान, कंपनी|कार्यालय का नाम|पता',
    en: 'company|employer|organisation|organization|office [name|address], department, [work] experience, current|present status',
  },
  familyDetail: {
    mr: 'मामकुळ, मामेकुळ, माहेर, कौटुंबिक|कुटुंबाचे उत्पन्न',
    hi: 'पारिवारिक आय',
    en: 'family type|income|status|values|members',
  },
  contactDetail: { mr: '', hi: '', en: 'instagram|facebook|linkedin [id], website, landline' },
  addressPart: {
    mr: 'मु [पो|पोस्ट], मुक्काम [पोस्ट], पो, पोस्ट, ता [जि], तालुका, जि, जिल्हा, रा, पिन [कोड], राज्य, शहर, घर|प्लॉट|फ्लॅट नं|क्र',
    hi: 'ग्राम [पोस्ट], पोस्ट, तह, तहसील, जिला, जनपद, थाना, पिन [कोड], राज्य, शहर, मकान|वार्ड नं|नंबर',
    en: `at [post|po], post, po, ap, mu po|post, village, tal, tq, ta, taluka, tehsil, dist, district, jilha, city,
      state, pin [code], landmark, near, flat|plot|house|room|ward [no]`,
  },
  /** A URL scheme, or a frequent value that is one letter away from a label. */
  notLabel: { mr: 'शिक्षक, शिक्षिका', hi: 'शिक्षक, शिक्षिका, शिक्षित', en: 'contract, worker, http, https' },
} satisfies Record<string, Localized>;

export type Topic = FieldKey | keyof typeof OTHER_TOPICS;
