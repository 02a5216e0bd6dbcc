import type { Field } from './model';

/** What a copy for a group or a bureau leaves out. */
export const OMISSIONS = ['contact', 'income', 'photo'] as const;
export type Omission = (typeof OMISSIONS)[number];

const INCOME_LABEL =
  /उत्पन्न|पगार|वेतन|मिळकत|पॅकेज|पैकेज|सैलरी|तनख्वाह|आमदनी|(?:^|\s)आय(?:$|\s)|income|salary|package|\bctc\b/i;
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

export function isFieldOmitted(field: Field, omissions: readonly Omission[]): boolean {
  const label = field.label ?? '';
  if (omissions.includes('contact') && (field.section === 'contact' || CONTACT_LABEL.test(label)))
    return true;
  return omissions.includes('income') && (field.key === 'income' || INCOME_LABEL.test(label));
}

function removeContactsFromLine(line: string): string {
  const remainder = line.replace(EMAIL_IN_TEXT, '').replace(PHONE_IN_TEXT, '');
  if (remainder === line) return line;
  return remainder
    .replace(/\([ ,/]*\)/g, '')
    .replace(/ {2,}/g, ' ')
    .replace(/^[ ,:;/-]+|[ ,:;/-]+$/g, '');
}

/** Removes phone numbers and email addresses, which families often type after a relative's name. */
export function removeContacts(text: string): string {
  return text
    .split('\n')
    .map(removeContactsFromLine)
    .filter((line) => line !== '')
    .join('\n');
}
