import type { Field } from './model';

/** What a copy for a group or a bureau leaves out. */
export const OMISSIONS = ['contact', 'income', 'photo'] as const;
export type Omission = (typeof OMISSIONS)[number];

const INCOME_LABEL =
  /उत्पन्न|पगार|वेतन|मिळकत|पॅकेज|पैकेज|सैलरी|तनख्वाह|आमदनी|(?:^|(?:की|वार्षिक|मासिक) )आय(?=$|[ :-]+[₹र0-9०-९])|income|salary|package|\bctc\b/i;
const CONTACT_LABEL =
  /पत्ता|(?:^|\s)पता(?:$|\s)|मोबा[ईइ]ल|फोन|फ़ोन|संपर्क|भ्रमणध्वनी|ई-?मेल|address|mobile|phone|contact|whatsapp|e-?mail/i;

const PHONE_PREFIX = /(?:(?:मोबा[ईइ]ल|मो\.|फोन|mobile|mob\.?|phone|ph\.)(?: ?(?:नं\.?|no\.?))?[ :-]{0,3})?/
  .source;
const COUNTRY_CODE = /(?:\+?(?:91|९१)[ -]?|[0०])?/.source;
/** Ten digits, whole or grouped 5-5, 3-3-4, 4-3-3, 2-4-4, in pairs, or as an area code and a number. */
const TEN_DIGITS = [[10], [5, 5], [3, 3, 4], [4, 3, 3], [2, 4, 4], [2, 2, 2, 2, 2], [2, 8], [3, 7], [4, 6]]
  .map((groupLengths) => groupLengths.map((length) => `[0-9०-९]{${length}}`).join('[ .-]'))
  .join('|');
const PHONE_IN_TEXT = new RegExp(`${PHONE_PREFIX}${COUNTRY_CODE}(?:${TEN_DIGITS})(?![0-9०-९])`, 'gi');
const EMAIL_IN_TEXT = /[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+/g;

const PERIOD =
  /(?:वार्षिक|मासिक|दरमहा|प्रतिमाह|प्रति (?:माह|महिना|वर्ष)|सालाना|annual(?:ly)?|monthly|(?:per|a) (?:month|year|annum)|p\.[am]\.?)/
    .source;
const CURRENCY = /(?:₹|रुपये|रु\.?|\brs\.?|\binr)/.source;
const AMOUNT =
  /[0-9०-९](?:[0-9०-९,.]{0,14}[0-9०-९])?(?: ?(?:लाख|हजार|हज़ार|lakhs?|lacs?|k\b))?(?: ?(?:रुपये|रु\.|\/-))?/
    .source;
const MONEY = `(?:${CURRENCY} ?)?${AMOUNT}`;
/** An amount after a word for income, or with a period such as "a year". */
const INCOME_IN_TEXT = new RegExp(
  [
    `(?:${PERIOD} ?)?(?:${INCOME_LABEL.source})[ :-]{0,4}(?:${PERIOD} )?${MONEY}(?: ?lpa)?(?: ${PERIOD})?`,
    `${MONEY} ?(?:lpa\\b|${PERIOD})`,
    `${PERIOD} ${MONEY}`,
  ].join('|'),
  'gi',
);

const TEXT_PATTERNS: Record<Omission, RegExp[]> = {
  contact: [EMAIL_IN_TEXT, PHONE_IN_TEXT],
  income: [INCOME_IN_TEXT],
  photo: [],
};

export function isFieldOmitted(field: Field, omissions: readonly Omission[]): boolean {
  const label = field.label ?? '';
  if (omissions.includes('contact') && (field.section === 'contact' || CONTACT_LABEL.test(label)))
    return true;
  return omissions.includes('income') && (field.key === 'income' || INCOME_LABEL.test(label));
}

function removeMatches(line: string, patterns: readonly RegExp[]): string {
  const remainder = patterns.reduce((text, pattern) => text.replace(pattern, ''), line);
  if (remainder === line) return line;
  return remainder
    .replace(/\([ ,/]*\)/g, '')
    .replace(/[ ,]+(?=[,)])/g, '')
    .replace(/ {2,}/g, ' ')
    .replace(/^[ ,:;/-]+|[ ,:;/-]+$/g, '');
}

/** Removes what families type inside other rows: a relative's phone or email, or a salary after a job. */
export function removeOmittedText(text: string, omissions: readonly Omission[]): string {
  const patterns = omissions.flatMap((omission) => TEXT_PATTERNS[omission]);
  return text
    .split('\n')
    .map((line) => removeMatches(line, patterns))
    .filter((line) => line !== '')
    .join('\n');
}
