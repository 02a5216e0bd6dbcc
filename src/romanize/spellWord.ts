import { splitCompound } from './compounds';
import { PROPER_NAMES, toKey } from './glossary';
import { toPhonemes } from './phonemes';
import { deleteSilentSchwas } from './schwa';
import { spellPhonemes } from './spellPhonemes';

/** पिंपळगावकर has two. The limit keeps the time linear for a word that repeats an affix. */
const MAX_AFFIX_COUNT = 3;

/** Returns the lower-case English spelling of `word`, which must come from `normalizeWord`. */
export function spellWord(word: string, maxAffixCount: number = MAX_AFFIX_COUNT): string {
  const compound = maxAffixCount > 0 ? splitCompound(word) : undefined;
  if (!compound) return spellPhonemes(deleteSilentSchwas(toPhonemes(word)));
  const conventionalStem = PROPER_NAMES.get(toKey(compound.stem))?.english.toLowerCase();
  return (
    compound.prefix + (conventionalStem ?? spellWord(compound.stem, maxAffixCount - 1)) + compound.suffix
  );
}
