import { MAX_LABEL_LENGTH } from '../../biodata/limits';
import { parsePhone, parsePhoneList } from '../../biodata/phone';
import { toLatinDigits } from '../../i18n/digits';
import { findPerson, hasTopic, matchLabel } from '../labels';
import { foldWords } from '../phrases';
import { hasContent, hasDigit } from '../punctuation';
import { removeBracketed } from './reading';

const DIGIT_RUN = /\+?\d(?:[ ().–-]{0,3}\+?\d)*/g;
const SERIAL_NUMBER = /(^|\s)\(?[1-4](?:\)|\. )/g;
/** "0091" and ten digits, with a plus sign. */
const MAX_NUMBER_LENGTH = 15;

/** Splits groups of digits into whole numbers. Returns none if any digit is left over. */
function splitNumbers(run: string): string[] {
  const wholeNumber = parsePhone(run);
  if (wholeNumber) return [wholeNumber];
  const numbers: string[] = [];
  let pending = '';
  for (const group of run.match(/\+?\d+/g) ?? []) {
    pending += group;
    if (pending.length > MAX_NUMBER_LENGTH) return [];
    const number = parsePhone(pending);
    if (number) {
      numbers.push(number);
      pending = '';
    }
  }
  return pending === '' ? numbers : [];
}

function mentionsRelative(text: string): boolean {
  return foldWords(text).some((word) => (findPerson(word) ?? 'candidate') !== 'candidate');
}

/** Whether `text` holds only numbers and whose they are, as in "90000 00101 (Father)". */
export function isPhoneLine(text: string): boolean {
  return parsePhoneList(text) !== null || parsePhoneList(removeBracketed(text)) !== null;
}

/** Returns the valid numbers in `text`, those marked as a relative's last, and whether it says anything else. */
export function findPhones(text: string): { numbers: string[]; hasOtherContent: boolean } {
  const parts = toLatinDigits(text)
    .replace(SERIAL_NUMBER, ',')
    .split(/[,;/\n]/);
  const orderedText = [
    ...parts.filter((part) => !mentionsRelative(part)),
    ...parts.filter(mentionsRelative),
  ].join(',');
  const numbers = (orderedText.match(DIGIT_RUN) ?? []).flatMap(splitNumbers);
  const remainder = orderedText.replace(DIGIT_RUN, (run) => (splitNumbers(run).length > 0 ? '' : run));
  const isOnlyLabel =
    remainder.length <= MAX_LABEL_LENGTH &&
    !hasDigit(remainder) &&
    !mentionsRelative(remainder) &&
    hasTopic(matchLabel(remainder.replace(/[()]/g, ' ')), 'phone');
  return { numbers, hasOtherContent: hasContent(remainder) && !isOnlyLabel };
}
