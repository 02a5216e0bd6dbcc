import type { Phonemes } from './phonemes';
import { CONTEXT_LENGTH, DEFAULT_SPELLINGS, SPELLING_RULES, type SpellingRule } from './spellingRules';

function matchesRule(rule: SpellingRule, phonemes: Phonemes, index: number): boolean {
  if (!phonemes.startsWith(rule.phonemes, index)) return false;
  const endIndex = index + rule.phonemes.length;
  const before = phonemes.slice(Math.max(0, index - CONTEXT_LENGTH), index);
  const after = phonemes.slice(endIndex, endIndex + CONTEXT_LENGTH);
  return (rule.before?.test(before) ?? true) && (rule.after?.test(after) ?? true);
}

/** Returns lower-case Latin letters. Signs without a spelling, such as Vedic accents, are dropped. */
export function spellPhonemes(phonemes: Phonemes): string {
  const spellings: string[] = [];
  let index = 0;
  while (index < phonemes.length) {
    const rule = SPELLING_RULES.find((candidate) => matchesRule(candidate, phonemes, index));
    spellings.push(rule?.spelling ?? DEFAULT_SPELLINGS[phonemes.charAt(index)] ?? '');
    index += rule?.phonemes.length ?? 1;
  }
  return spellings.join('');
}
