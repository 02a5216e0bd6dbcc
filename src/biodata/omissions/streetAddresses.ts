// Finds the house, street and PIN code of an unlabelled address. Its village, town and district stay.
import {
  AMBIGUOUS_WORD,
  BARE_NUMBER,
  BARE_PLACE_NAME,
  HOUSE_NUMBER,
  LANDMARK_WORD,
  NOT_A_STREET,
  RESIDENT_MARKER,
  STREET_WORD,
  TOWN_WITH_STREET_WORD,
  UNLABELLED_HOUSE_NUMBER,
  VILLAGE_MARKER,
} from './addressPatterns';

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
