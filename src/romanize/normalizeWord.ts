/** Applied in order. */
const REPLACEMENTS: readonly [pattern: RegExp, replacement: string][] = [
  // Joiners select a letter's shape, not its sound.
  [/[\u200C\u200D]/g, ''],
  // A nukta changes the English spelling of ज and फ only. Those two become single characters.
  [/ज\u093C/g, '\u095B'],
  [/फ\u093C/g, '\u095E'],
  [/\u093C/g, ''],
  // Vowels that keyboards compose from two parts.
  [/\u093E\u0945/g, 'ॉ'],
  [/\u093E\u0947/g, 'ो'],
  [/\u093E\u0948/g, 'ौ'],
  [/अ\u093E/g, 'आ'],
  [/अ\u0945|ऍ/g, 'ॲ'],
  [/अ\u0949|आ\u0945/g, 'ऑ'],
  [/अ\u094B|आ\u0947/g, 'ओ'],
  [/अ\u094C|आ\u0948/g, 'औ'],
  // A half nasal before a stop is another way to write the anusvara: आनन्द, आनंद.
  [/[ङञ]्(?=[क-झ])|[णन]्(?=[टठडढतथदध])|म्(?=[पफबभ])/g, 'ं'],
  [/ँ/g, 'ं'],
];

/** Reduces the ways of typing one Devanagari word to a single form. */
export function normalizeWord(word: string): string {
  const decomposed = Array.from(word, (character) => character.normalize('NFD')).join('');
  return REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    decomposed,
  );
}
