// English letters written by their names: एस. is S., and एमबीए is MBA.
import { isJoinedToNext, type Token } from './tokens';

// prettier-ignore
const LETTERS_BY_NAME: Readonly<Record<string, string>> = {
  ए: 'A', बी: 'B', सी: 'C', डी: 'D', ई: 'E', इ: 'E', एफ: 'F', जी: 'G', एच: 'H', आय: 'I', आई: 'I',
  जे: 'J', के: 'K', एल: 'L', एम: 'M', एन: 'N', ओ: 'O', पी: 'P', क्यू: 'Q', आर: 'R', एस: 'S', टी: 'T',
  यू: 'U', यु: 'U', व्ही: 'V', वी: 'V', डब्ल्यू: 'W', डब्ल्यु: 'W', डब्लू: 'W', एक्स: 'X',
  वाय: 'Y', झेड: 'Z', जेड: 'Z',
};

/** Letter names that are also ordinary words. */
const AMBIGUOUS_NAMES = ['आई', 'आय', 'के', 'जी'];
/** A dot makes these initials. आई and आय can end a sentence. */
const DOTTED_INITIALS = ['के.', 'जी.'];

const NAMES_LONGEST_FIRST = Object.keys(LETTERS_BY_NAME).sort(
  (first, second) => second.length - first.length,
);
/** A name cannot end before a vowel sign or virama: एसी is ए + सी. */
const LETTER_NAME_PATTERN = new RegExp(`(?:${NAMES_LONGEST_FIRST.join('|')})(?![\\u093E-\\u094D])`, 'g');

function parseLetters(word: string): string | undefined {
  const names = word.match(LETTER_NAME_PATTERN);
  return names?.join('') === word ? names.map((name) => LETTERS_BY_NAME[name]).join('') : undefined;
}

/** Returns the letters of a word that consists of letter names and is no ordinary word. */
export function parseAcronym(word: string): string | undefined {
  return AMBIGUOUS_NAMES.includes(word) ? undefined : parseLetters(word);
}

/** Whether `token` is a name shortened to its first syllable, like ना. and म. in ना.म. जोशी. */
export function isSyllableInitial(token: Token, next?: Token): boolean {
  return (
    next !== undefined &&
    /^\. ?$/.test(token.separator) &&
    /^[क-ह](?:\u094Dर)?[\u093E-\u094C]?\u0902?$/.test(token.word)
  );
}

/** Returns the letter of an ambiguous name that is a dotted initial or has a letter beside it, like आय in आय.टी. */
export function parseAmbiguousLetter(token: Token, previous?: Token, next?: Token): string | undefined {
  if (!AMBIGUOUS_NAMES.includes(token.word)) return undefined;
  const followsLetter = previous && isJoinedToNext(previous) && previous.word in LETTERS_BY_NAME;
  const precedesLetter = next && /^(\. ?| )$/.test(token.separator) && next.word in LETTERS_BY_NAME;
  const isInitial = DOTTED_INITIALS.includes(token.word + token.separator.charAt(0));
  return isInitial || followsLetter || precedesLetter ? LETTERS_BY_NAME[token.word] : undefined;
}
