// Marathi attaches a postposition to the oblique form of its noun: शाळा, शाळेजवळ.
import { TERMS, toKey } from './glossary';
import { parseAcronym } from './initials';

/** These are detached from any stem. */
const POSTPOSITION = /(?:च्या)?(जवळ|शेजारी|समोर|पाठीमागे|मागे|मध्ये|मधून|येथे)$/;
/** Names can end like these, so they are detached from glossary nouns and acronyms only. */
const CASE_ENDINGS: readonly { pattern: RegExp; postposition: string }[] = [
  { pattern: /^(.+(?:ा|ी|े))(?:त|तील)$/, postposition: ' मध्ये' },
  { pattern: /^(.+)तून$/, postposition: ' मधून' },
  // English needs no genitive between two nouns: कंपनीचे नाव is Company Name.
  { pattern: /^(.+)(?:चा|ची|चे|च्या)$/, postposition: '' },
];
/** A shorter stem is part of a name: शेजवळ, रुची. */
const MIN_STEM_LENGTH = 3;

function isTerm(word: string): boolean {
  return TERMS.has(toKey(word)) || parseAcronym(word) !== undefined;
}

function findDirectForm(stem: string): string | undefined {
  if (stem.length < MIN_STEM_LENGTH) return undefined;
  const base = stem.replace(/(?:्या|ा|े)$/, '');
  return [stem, base, `${base}ा`, `${base}े`].find(isTerm);
}

/** Returns an inflected noun as its dictionary form and a separate postposition. Other words are unchanged. */
export function detachPostposition(word: string): string {
  if (isTerm(word)) return word;

  const match = POSTPOSITION.exec(word);
  if (match && match.index >= MIN_STEM_LENGTH) {
    const stem = word.slice(0, match.index);
    return `${findDirectForm(stem) ?? stem.replace(/ा$/, '').replace(/्य$/, 'ा')} ${match[1]}`;
  }

  for (const { pattern, postposition } of CASE_ENDINGS) {
    const noun = findDirectForm(pattern.exec(word)?.[1] ?? '');
    if (noun) return noun + postposition;
  }
  return word;
}
