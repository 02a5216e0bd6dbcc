// Finds the house, street and PIN code of an unlabelled address. Its village, town and district stay.
import { buildWordPattern } from './wordPattern';

const HOUSE_NUMBER = buildWordPattern(
  /(?:घर|मकान|खोली|गट|सर्व्?हे|house|h|door|survey|gat)[ .]*(?:नंबर|नं|न|क्रमांक|क्र|number|no)[ .:-]*[a-z]?-?[0-9०-९]+[a-z]?/,
  // A number with a unit is the size of a property, as in "Flat 2 BHK".
  /(?:प्ल[ॉा]ट|फ़?्ल[ॅै]ट|रूम|क्व[ाॉ]र्टर|ब्लॉक|बिल्डिंग|सेक्टर|व[ाॉ]र्ड|गल्ली|गली|plot|flat|room|quarter|qtr|block|building|bldg|sector|ward|lane|galli)[ .]*(?:नंबर|नं|न|क्रमांक|क्र|number|no)?[ .:#-]*(?:[a-z]|ए|बी|सी|डी)?[ /-]?[0-9०-९]+[a-z]?(?![0-9०-९]| ?(?:bhk|rk|sq|बी\.?एच|चौ[.र]|स्क्|वर्ग|गुंठ))/,
);
const STREET_WORD = buildWordPattern(
  /(?:नगर|nagar)(?! (?:परिषद|पालिक|निगम|पंचायत|सेव|रचना|parishad|palika|nigam|panchayat|sevak))/,
  /(?:रोड|मार्ग|road|rd|marg)(?! (?:कॉन्ट्रॅक्टर|ठेकेदार|परिवहन|पर|contractor|transport|construction|development|organi))/,
  /क[ॉा]लो?नी|वसाहत|ले[ -]?आ[उऊ]ट|चौक|गल्ली|गली|चाळ|चॉल|म[ोु]हल्ला|अपार्टमेंट|रेसिडेन्सी|हाइट्स|निवास|सदन|मजला|मजल्यावर/,
  /(?:व[ाॉ]र्ड|ward)(?! (?:बॉय|ऑफिसर|अधिकारी|boy|officer))/,
  /colony|lay[ -]?out|chowk|galli|lane|street|chawl|mohalla|apartments?|apts?|residency|enclave|heights|chs|ni[vw]as|sadan/,
);
/** This and `AMBIGUOUS_WORD` are common outside addresses too, so they count only in a text that has one. */
const LANDMARK_WORD = buildWordPattern(
  /\S{0,20}(?:जवळ|समोर|मागे|शेजारी)|के (?:पास|सामने|पीछे)|near|behind|opp|opposite/,
);
const AMBIGUOUS_WORD = buildWordPattern(
  /\S{0,20}नगर|सोसा[यइ]टी|विहार|भवन|पार्क|टॉवर|बिल्डिंग|विंग|पेठ/,
  /\w{0,20}nagar|society|vihar|bhavan|park|towers?|building|floor|wing|peth/,
);
/** A street word after one of these names no street: "own apartment", "मूल निवास". */
const NOT_A_STREET = buildWordPattern(
  /(?:मू[ळल]|स्वत[ः:]च[ाेी]|अपना|खुद का|बीएचके|धम्म|अष्टांगिक|own|an|bhk|\w{1,12}ing) (?:निवास|अपार्टमेंट|मार्ग|apartment|residency)/,
);
const TOWN_WITH_STREET_WORD =
  /(?:(?:संभाजी|अहमद|अहिल्या|उल्हास|मुक्ताई|राजगुर[ुू]) ?नगर|(?:नाशिक|म[िी]रा|देहू) रोड|(?:sambhaji|ahmed|ahilya|ulhas|muktai|rajguru) ?nagar|(?:nashik|mira|dehu) road)[ .]*$/i;
const VILLAGE_MARKER = buildWordPattern(
  /(?:मु|पो|ता|तह|जि)(?=\.)|मुक्काम|तालुका|तहसील|जिल्हा|जिला|जनपद|ग्राम|गाव|गाँव/,
  /at[ .]+po(?:st)?|a\/p|village|tal|taluka|tq|tah|tehsil|dist|district/,
);
/** "Resident of", which separates a name from an address as a comma does. */
const RESIDENT_MARKER = /(?:^| )(?:रा\.|राहणार |निवासी |r\/o\.? |(?:lives|residing) (?:at|in) )/i;
const BARE_NUMBER =
  /^ ?#?(?!(?:19|20|१९|२०)..(?: |$))(?:[a-z][ /-]?)?[0-9०-९]{1,4}(?:[/-]?[0-9०-९a-z])?[0-9०-९]? ?$/i;
/** "B-302," or a number before a building or locality, as in "14, Laxminagar". */
const UNLABELLED_HOUSE_NUMBER = new RegExp(
  `(?:^|[,:(] ?)(?:[a-z][/-][0-9]{2,4},|[0-9०-९]{1,3},?(?: [^\\s,]+){0,3}${AMBIGUOUS_WORD.source})`,
  'im',
);
const BARE_PLACE_NAME = /^[^\s,]+ (?:नगर|रोड|nagar|road)$/i;

const LABELLED_PIN_CODE =
  /(?:पिन(?: ?कोड)?|\bpin(?: ?code)?)[ .:-]*(?:नं|no)?[ .:-]*[0-9०-९]{3} ?[0-9०-९]{3}/gi;
/** Six digits that end a phrase after a word. A round number is an amount. */
const PIN_CODE =
  /([a-z\u0900-\u0963]{1,30}\)?)[ ,.–-]{1,4}[1-8१-८][0-9०-९]{2} ?[0-9०-९](?![0०]{2})[0-9०-९]{2}(?=\.?(?:$| ?[,;()]))/gim;
const PIN_CODE_LINE = /^[0-9०-९]{3} ?[0-9०-९]{3}\.?$/gm;
const AMOUNT_WORD =
  /^(?:रु|रुपये|पगार|वेतन|उत्पन्न|आय|वार्षिक|मासिक|अंदाजे|rs|inr|ctc|salary|income|package|annual|monthly|approx)$/i;

/** Splits a line into phrases at the even indexes and their delimiters at the odd ones. */
const DELIMITER = /([,;()|]|:(?![ -]*[0-9०-९])| [-–](?= \D))/;

function hasStreetName(phrase: string): boolean {
  return (
    phrase.trim().search(STREET_WORD) > 0 && !NOT_A_STREET.test(phrase) && !TOWN_WITH_STREET_WORD.test(phrase)
  );
}

/** Splits `phrase` where its village, taluka or district starts. */
function splitAtVillage(phrase: string): [street: string, village: string] {
  const index = phrase.search(VILLAGE_MARKER);
  return index === -1 ? [phrase, ''] : [phrase.slice(0, index), phrase.slice(index)];
}

function isStreetPhrase(phrase: string): boolean {
  return HOUSE_NUMBER.test(phrase) || hasStreetName(splitAtVillage(phrase)[0]);
}

/** Keeps the name before the address, where a marker shows its end, and the village after it. */
function removeStreet(phrase: string): string {
  const startIndexes = [RESIDENT_MARKER, HOUSE_NUMBER, / [0-9०-९]/].map((pattern) => phrase.search(pattern));
  const startIndex =
    startIndexes.find((index) => index !== -1 && !isStreetPhrase(phrase.slice(0, index))) ?? 0;
  return phrase.slice(0, startIndex) + splitAtVillage(phrase.slice(startIndex))[1];
}

function removeFromLine(line: string): string {
  const parts = line.split(DELIMITER);

  function isAddressPhrase(phrase: string, index: number): boolean {
    if (isStreetPhrase(phrase) || LANDMARK_WORD.test(phrase)) return true;
    // The last phrase of an address is its town.
    if (parts[index + 1] !== ',' || TOWN_WITH_STREET_WORD.test(phrase)) return false;
    const previousPhrase = parts[index - 1] === ',' ? (parts[index - 2] ?? '') : '';
    const isBuildingName = HOUSE_NUMBER.test(previousPhrase) || BARE_NUMBER.test(previousPhrase);
    return isBuildingName || BARE_NUMBER.test(phrase) || AMBIGUOUS_WORD.test(phrase);
  }

  return parts
    .map((part, index) => (index % 2 === 0 && isAddressPhrase(part, index) ? removeStreet(part) : part))
    .join('');
}

function removePinCodes(text: string): string {
  return text
    .replace(LABELLED_PIN_CODE, '')
    .replace(PIN_CODE, (match, word: string) => (AMOUNT_WORD.test(word) ? match : word));
}

export function removeStreetAddresses(text: string): string {
  if (BARE_PLACE_NAME.test(text)) return text;
  const remainder = removePinCodes(text);
  const phrases = text.split('\n').flatMap((line) => line.split(DELIMITER));
  const hasAddress = remainder !== text || UNLABELLED_HOUSE_NUMBER.test(text) || phrases.some(isStreetPhrase);
  return hasAddress ? remainder.replace(PIN_CODE_LINE, '').replace(/.+/g, removeFromLine) : text;
}
