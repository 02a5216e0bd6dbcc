// Text around the rows of a biodata, in any of the three languages.
import type { Section } from '../../biodata/model';

export const INVOCATIONS = {
  namo: 'नमो बुद्धाय|बुध्दाय|बुद्धा|बुधाय, namo buddhaya|buddhay|buddha',
  jaibhim: '[सप्रेम|सविनय] जय भीम, jai|jay bhim',
  buddham: 'बुद्धं|बुध्दं|बुद्धम् सरणं|सरणम् गच्छामि, buddham saranam gacchami',
  bhavatu: 'भवतु सब्ब|सर्व मंगलं|मंगलम्, bhavatu sabba mangalam',
  other: `धम्मं|संघं सरणं गच्छामि, dhammam|sangham saranam gacchami, जय संविधान|भारत|बुद्ध,
    नमो तस्स भगवतो अरहतो सम्मासम्बुद्धस्स|सम्मासंबुद्धस्स`,
};

export const TITLES = `[बौद्ध] [विवाह|वैवाहिक|विवाहासाठी|लग्नाचा|लग्नासाठी|मुलाचा|मुलीचा|वधू|वर] बायोडाटा|बायोडेटा|परिचय|परिचयपत्र|परिचयपत्रिका,
  मंगल परिणय|परिणयासाठी [परिचय|परिचयपत्र|बायोडाटा], शादी|विवाह का|हेतु बायोडाटा|परिचय,
  [buddhist] [marriage|matrimonial] biodata|profile, biodata for marriage`;

/** Headings in addition to those in `SECTION_HEADINGS`. */
export const HEADING_SYNONYMS: Record<Section, string> = {
  personal: `वैयक्तिक|व्यक्तिगत|निजी|मुलाची|मुलीची|वधूची|वराची|स्वतःची माहिती|तपशील|विवरण|जानकारी|परिचय,
    personal|basic [details|detail|information|info|profile], vaiyaktik mahiti`,
  education: `शिक्षण|शिक्षा|शैक्षणिक व|आणि|और|एवं नोकरी|व्यवसाय|व्यावसायिक [माहिती|विवरण],
    education|educational [and] career|work|profession|professional|occupation [details],
    educational|professional|career information|info`,
  family: `कौटुंबिक|कुटुंबाची|कुटुंब|पारिवारिक|परिवार [माहिती|तपशील|विवरण|जानकारी|परिचय|पार्श्वभूमी|पृष्ठभूमि],
    family [details|detail|information|info|background|profile], kautumbik mahiti`,
  contact: 'संपर्क|संपर्काची माहिती|तपशील|विवरण|जानकारी, contact details|detail|information|info',
};

/** Words of a sender's or a bureau's own message, which is neither a name nor part of a value. */
export const MESSAGE_WORDS = `कृपया, धन्यवाद, आभार, नमस्कार, नमस्ते, टीप, सूचना, नोट, पहा, बघा, पाठवा, कळवा, कळवावे, साधावा,
  इच्छुकांनी, देखें, देखिए, भेजें, बताएं, बताइए, फोटो, स्थळ, रिश्ता, बायोडाटा, सूचक, मेळावा, please, pls, plz, kindly,
  thanks, thank, regards, hello, dear, morning, note, photo, photos, sent, biodata, profile, matrimony, bureau`;

export const HONORIFICS = `आयु, आयुष्मान, आयुष्यमान, आयुष्मती, आयुष्यमती, आयुनी, उपासक, उपासिका, कु, कुमार, कुमारी, चि, सुश्री,
  डॉ, ॲड, mr, ms, miss, dr, adv, er, ku, kum, ayu`;

export const CONJUNCTIONS = ['व', 'आणि', 'और', 'एवं', 'तथा', 'किंवा', 'and', 'or', 'va'];

/** Words that can be dropped from any label without changing its topic or its person. */
export const NEUTRAL_LABEL_WORDS = `सध्या, सध्याचा, सध्याची, सध्याचे, सद्याचा, हल्लीचा, माझा, माझी, माझे, संपूर्ण, पूर्ण, एकूण,
  अंदाजे, वैयक्तिक, संपर्कासाठी, अधिक, माहितीसाठी, जानकारी, लिए, for, more, तपशील, माहिती, वर्तमान, में, का, की, के, मेरा, मेरी, पूरा, कुल, उच्चतम, विवरण, हेतु,
  current, currently, present, presently, my, his, her, the, own, personal, primary, full, complete, exact,
  total, approx, details, detail, info, sadhyacha, sadhyachi, vartaman`;

/** Labels that are also a common answer, as in "Occupation: Business". */
export const LABELS_USED_AS_VALUES =
  'शेती, खेती, घर, नोकरी, नौकरी, व्यवसाय, व्यापार, जॉब, पदवी, पढ़ाई, business, service, job, working, degree, sheti';

/** Labels for the number that the other family should call, whoever is named above it. */
export const CONTACT_WORDS = 'संपर्क, सम्पर्क, संपर्कासाठी, contact, sampark';
