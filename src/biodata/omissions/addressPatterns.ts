import { buildWordPattern } from './wordPattern';

const BLOCK_LETTER = '(?:[a-z]|ए|बी|सी|डी|एन)';

export const HOUSE_NUMBER = buildWordPattern(
  /(?:घर|मकान|खोली|गट|सर्व्?हे|house|h|door|survey|gat)[ .]*(?:नंबर|नं|न|क्रमांक|क्र|number|no)[ .:-]*[a-z]?-?[0-9०-९]+[a-z]?/,
  // A number with a unit is the size of a property, as in "Flat 2 BHK".
  /(?:प्ल[ॉा]ट|फ़?्ल[ॅै]ट|रूम|क्व[ाॉ]र्टर|ब्लॉक|बिल्डिंग|सेक्टर|व[ाॉ]र्ड|गल्ली|गली|plot|flat|room|quarter|qtr|block|building|bldg|sector|ward|lane|galli)[ .]*(?:नंबर|नं|न|क्रमांक|क्र|number|no)?[ .:#-]*(?:[a-z]|ए|बी|सी|डी)?[ /-]?[0-9०-९]+[a-z]?(?![0-9०-९]| ?(?:bhk|rk|sq|बी\.?एच|चौ[.र]|स्क्|वर्ग|गुंठ))/,
);
export const STREET_WORD = buildWordPattern(
  /(?:नगर|nagar)(?! (?:परिषद|पालिक|निगम|पंचायत|सेव|रचना|parishad|palika|nigam|panchayat|sevak))/,
  /(?:रोड|मार्ग|road|rd|marg)(?! (?:कॉन्ट्रॅक्टर|ठेकेदार|परिवहन|पर|contractor|transport|construction|development|organi))/,
  /क[ॉा]लो?नी|वसाहत|ले[ -]?आ[उऊ]ट|चौक|गल्ली|गली|चाळ|चॉल|म[ोु]हल्ला|अपार्टमेंट|रेसिडेन्सी|हाइट्स|सोसा[यइ]टी|मजला|मजल्यावर/,
  /(?:व[ाॉ]र्ड|ward)(?! (?:बॉय|ऑफिसर|अधिकारी|boy|officer))/,
  /colony|lay[ -]?out|chowk|galli|lane|street|chawl|mohalla|apartments?|apts?|residency|enclave|heights|chs|society(?! of)/,
  // Before a surname, these are given names: राम निवास गौतम.
  /(?:निवास|सदन|ni[vw]as|sadan)(?=[ .]*$)/,
);
/** This and `AMBIGUOUS_WORD` are common outside addresses too, so they count only in a text that has one. */
export const LANDMARK_WORD = buildWordPattern(
  /\S{0,20}(?:जवळ|समोर|मागे|शेजारी)|के (?:पास|सामने|पीछे)|near|behind|opp|opposite/,
);
export const AMBIGUOUS_WORD = buildWordPattern(
  /\S{0,20}नगर|निवास|सदन|विहार|भवन|पार्क|टॉवर|बिल्डिंग|विंग|पेठ/,
  /\w{0,20}nagar|ni[vw]as|sadan|vihar|bhavan|park|towers?|building|floor|wing|peth/,
);
/** A street word after one of these names no street: "own apartment", "मूल निवास". */
export const NOT_A_STREET = buildWordPattern(
  /(?:मू[ळल]|स्वत[ः:]च[ाेी]|अपना|खुद का|बीएचके|धम्म|अष्टांगिक|own|an|bhk|\w{1,12}ing) (?:निवास|अपार्टमेंट|मार्ग|apartment|residency)/,
  /(?:क्रेडिट|पत|एज्युकेशन|कार्यकारी|बुद्धिस्ट|credit|education|educational|buddhist|in|the) (?:सोसा[यइ]टी|society)/,
);
export const TOWN_WITH_STREET_WORD =
  /(?:(?:संभाजी|अहमद|अहिल्या|उल्हास|मुक्ताई|राजगुर[ुू]) ?नगर|(?:नाशिक|म[िी]रा|देहू) रोड|(?:sambhaji|ahmed|ahilya|ulhas|muktai|rajguru) ?nagar|(?:nashik|mira|dehu) road)[ .]*$/i;
export const VILLAGE_MARKER = buildWordPattern(
  /(?:मु|पो|ता|तह|जि)(?=\.)|मुक्काम|तालुका|तहसील|जिल्हा|जिला|जनपद|ग्राम|गाव|गाँव/,
  /at[ .]+po(?:st)?|a\/p|village|tal|taluka|tq|tah|tehsil|dist|district/,
);
/** "Resident of", which separates a name from an address as a comma does. */
export const RESIDENT_MARKER = /(?:^| )(?:रा\.|राहणार |निवासी |r\/o\.? |(?:lives|residing) (?:at|in) )/i;
export const BARE_NUMBER = new RegExp(
  `^ ?#?(?!(?:19|20|१९|२०)..(?: |$))(?:${BLOCK_LETTER}[ /-]?)?[0-9०-९]{1,4}(?:[/-]?[0-9०-९a-z])?[0-9०-९]? ?$`,
  'i',
);
/** "B-302," or a number before a building or locality, as in "14, Laxminagar". */
export const UNLABELLED_HOUSE_NUMBER = new RegExp(
  `(?:^|[,:(] ?)(?:${BLOCK_LETTER}[/-][0-9०-९]{1,4},|[0-9०-९]{1,3},?(?: [^\\s,]+){0,3}${AMBIGUOUS_WORD.source})`,
  'im',
);
export const BARE_PLACE_NAME = /^[^\s,]+ (?:नगर|रोड|nagar|road)$/i;
