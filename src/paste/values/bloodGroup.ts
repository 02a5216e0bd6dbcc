import { buildPhraseIndex, findNearestMeaning, foldText } from '../phrases';
import { BLOOD_TYPES, RH_FACTORS } from '../vocabulary/values';
import { MAX_READING_LENGTH, offersAlternative, removeRange, type Reading } from './reading';

const TYPE_INDEX = buildPhraseIndex(BLOOD_TYPES);
const FACTOR_INDEX = buildPhraseIndex(RH_FACTORS);

const TYPE = /^["'‘“(]?(a ?b|ए\.? ?बी|[abo0]|ए|ब[ीि]|ओ)["'’”.]? ?(?:rh ?)?/i;
const SIGN = /^\(? ?([+＋\-–−])(?: ?(?:ive|ve|व्ही)(?![a-z]))?\)?/i;
const FACTOR_WORD = /^ ?\(?([a-z\u0900-\u0963]+)\)?/i;

/** Reads a blood type with its Rh factor. Returns `null` if either is missing. */
export function readBloodGroup(text: string): Reading | null {
  const typeMatch = text.length <= MAX_READING_LENGTH ? TYPE.exec(text) : null;
  if (!typeMatch) return null;
  const type = TYPE_INDEX.get(foldText(typeMatch[1]?.replace('0', 'o') ?? ''));
  const [signText = '', sign] = SIGN.exec(text.slice(typeMatch[0].length)) ?? [];
  const signEnd = typeMatch[0].length + signText.length;
  const [wordText = '', word = ''] = FACTOR_WORD.exec(text.slice(signEnd)) ?? [];
  const spelledFactor = findNearestMeaning(FACTOR_INDEX, foldText(word));
  const signedFactor = sign && (/[+＋]/.test(sign) ? '+' : '-');
  // The dash in "B-positive" is a hyphen, but a plus sign before "negative" is a contradiction.
  if (signedFactor === '+' && spelledFactor === '-') return null;
  const factor = spelledFactor ?? signedFactor;
  const end = signEnd + (spelledFactor ? wordText.length : 0);
  const remainder = removeRange(text, 0, end);
  if (!type || !factor || offersAlternative(remainder) || /\+|\b[abo]-/i.test(text.slice(end))) return null;
  return { value: type + factor, remainder };
}
