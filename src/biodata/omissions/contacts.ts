// Phone numbers, email addresses, links and social media handles.
import { toLatinDigits } from '../../i18n/digits';
import { buildWordPattern } from './wordPattern';

const CONTACT_WORD = buildWordPattern(
  /(?:मोबा[ईइय]ल|फ़?ोन|संपर्क|भ्रमणध्वनी|दूरध्वनी|दूरभाष|[ईइ][ -]?मेल|व्ह?[ाॉ]ट्?स)[\u0900-\u0963\u0972]{0,12}/,
  /मो|मोब|टेल[िी]फोन|इं(?:स्टा|स्टाग्राम)|इन्स्टाग्राम|फेसबुक/,
  /mobiles?|mob|mo|(?:tele|cell)?phones?|ph(?!\.? ?d)|tel|cell|landline|contacts?|whats? ?app/,
  /(?:e-?|g)?mail|insta(?:gram)?|facebook|linkedin|telegram/,
);
const TRAILING_CONTACT_LABEL = new RegExp(
  `${CONTACT_WORD.source}\\.?(?: ?(?:नंबर|नं|क्रमांक|क्र|आयडी|number|no|id)\\.?)?[ :=–-]{0,5}$`,
  'i',
);

const EMAIL = /[^\s,;:()@]{1,64} ?@ ?[a-z][\w-]*(?:\.[\w-]+)*\.[a-z]{2,}/gi;
const LINK = /(?:https?:\/\/|www\.|\b(?:[\w-]{1,63}\.){1,3}(?:com|me|gl)\/)[^\s,;)]{4,}/gi;
const HANDLE = /\b(?:insta(?:gram)?|facebook|telegram)(?: id)? ?[:@-][ :@-]*[\w.]+/gi;
/** Six or more digits of any script, however they are grouped. */
const DIGIT_RUN = /(?:\(\+?\p{Nd}{2,5}\)|\+?\p{Nd})(?:[ .\u2010-\u2015-]{0,3}\p{Nd}| ?\(\p{Nd}{2,5}\)){5,}/gu;

const MIN_UNLABELLED_DIGIT_COUNT = 10;
const AMOUNT_RANGE = /^\d{1,4}000 ?[–-] ?\d{1,4}000$/;
const DATE_OR_YEAR_RANGE = /\b\d\d?[.-]\d\d?[.-](?:19|20)\d\d\b|\b(?:19|20)\d\d ?[–-] ?(?:19|20)\d\d\b/g;
const DECIMAL = /(?:^| )\d\d?\.\d\d?(?= |$)/g;

function isPhoneNumber(digitRun: string): boolean {
  const text = toLatinDigits(digitRun);
  const digits =
    text
      .replace(DATE_OR_YEAR_RANGE, '')
      .replace(DECIMAL, '')
      .match(/\p{Nd}/gu) ?? [];
  return digits.length >= MIN_UNLABELLED_DIGIT_COUNT && !AMOUNT_RANGE.test(text);
}

/** Removes each match of `pattern` that follows a contact label, with that label, or that satisfies `isContact`. */
function removeMatches(line: string, pattern: RegExp, isContact: (match: string) => boolean): string {
  let remainder = '';
  let position = 0;
  for (const { 0: match, index } of line.matchAll(pattern)) {
    const precedingText = line.slice(position, index);
    const isRemoved = TRAILING_CONTACT_LABEL.test(precedingText) || isContact(match);
    remainder += isRemoved ? precedingText.replace(TRAILING_CONTACT_LABEL, '$1') : precedingText + match;
    position = index + match.length;
  }
  return remainder + line.slice(position);
}

export function isContactLabel(label: string): boolean {
  return CONTACT_WORD.test(label);
}

export function removeContacts(text: string): string {
  return text.replace(/.+/g, (line) => {
    const remainder = [EMAIL, LINK, HANDLE].reduce(
      (current, pattern) => removeMatches(current, pattern, () => true),
      line,
    );
    return removeMatches(remainder, DIGIT_RUN, isPhoneNumber);
  });
}
