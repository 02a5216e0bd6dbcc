// Schwa deletion: which inherent vowels are silent, and so not written in English.
import { ANUSVARA, countSyllables, isConsonant, isVowel, SCHWA, type Phonemes } from './phonemes';

/** Endings whose last schwa is written. */
const VOICED_FINAL_SCHWA: readonly RegExp[] = [
  /[क-ह][यरवनणमलञ]अ$/, // Aditya, Mahendra, Krishna, Dhamma
  /(दध|तत)अ$/, // Aniruddha, Datta
  /[इई]यअ$/, // Priya, Bharatiya
];

/** Endings whose schwa before the last syllable is written. */
const VOICED_PENULTIMATE_SCHWA: readonly RegExp[] = [
  /अनआ$/, // Vandana, Sadhana
  /ं[जग]अल[आइई]$/, // Anjali, Mangala
  /[अ-औ]वअ[क-ह][आइईए]$/, // Revati, Dhawale
  /हअ[क-ह]ए$/, // Wahane
  /[धघ]अव[इई]$/, // Madhavi
  /[अ-औ]ं?[क-ह]{1,2}[आ-औ]ं?[क-ह]अ[रलमत][आइई]$/, // Yashodhara, Shakuntala
  /[अ-औ]ं?[क-ह]अ[क-ह]अ[क-ह][आइईए]$/, // Parbhani, Narnaware
  /[अइउ][क-ह]अ(त[इई]|दआ)$|तअम[इई]$/, // Pragati, Shubhada, Gautami
  /ं[घधभ]अ[लळ]ए$/, // Jondhale
];

function deleteFinalSchwa(phonemes: Phonemes): Phonemes {
  const isSilent =
    phonemes.endsWith(SCHWA) &&
    countSyllables(phonemes) > 1 &&
    !VOICED_FINAL_SCHWA.some((pattern) => pattern.test(phonemes));
  return isSilent ? phonemes.slice(0, -1) : phonemes;
}

/** A medial schwa is silent in the context vowel, consonant, schwa, consonant, vowel. */
function isSilentMedialSchwa(sounds: readonly string[], index: number): boolean {
  const followsVowel = isVowel(sounds[index - 2]) || sounds[index - 2] === ANUSVARA;
  return (
    sounds[index] === SCHWA &&
    followsVowel &&
    isConsonant(sounds[index - 1]) &&
    isConsonant(sounds[index + 1]) &&
    sounds[index + 1] !== 'य' && // Vijaya
    isVowel(sounds[index + 2])
  );
}

export function deleteSilentSchwas(phonemes: Phonemes): Phonemes {
  const sounds = Array.from(deleteFinalSchwa(phonemes));
  const keepsPenultimate = VOICED_PENULTIMATE_SCHWA.some((pattern) => pattern.test(phonemes));
  const endIndex = keepsPenultimate ? sounds.lastIndexOf(SCHWA) : sounds.length;
  // Right to left, because each deletion protects the schwa before it.
  for (let index = endIndex - 1; index > 0; index--) {
    if (isSilentMedialSchwa(sounds, index)) sounds[index] = '';
  }
  return sounds.join('');
}
