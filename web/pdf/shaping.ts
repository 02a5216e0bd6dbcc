import { create, type Font, type GlyphRun } from 'fontkit';
import type { Language } from '../../src/i18n/language';
import { decodeDataUri } from '../../src/sheet/dataUri';
import { loadFace } from '../../src/sheet/loadFace';

/** OpenType language tags. Marathi has its own forms of ल and श. */
const LANGUAGE_TAGS: Record<Language, string> = { mr: 'MAR ', hi: 'HIN ', en: 'ENG ' };

const fontsByFaceId = new Map<string, Font>();

/** Splits `word` between Latin and Devanagari. Digits and punctuation stay with the preceding letters. */
export function splitScriptRuns(word: string): string[] {
  return word.split(
    /(?=\p{sc=Latn})(?<=\p{sc=Deva}\P{sc=Latn}*)|(?=\p{sc=Deva})(?<=\p{sc=Latn}\P{sc=Deva}*)/u,
  );
}

/** Resolves to a font whose `layout` shapes each script run of a word separately, in `language`. */
export async function loadShapingFont(faceId: string, language: Language): Promise<Font> {
  const font = fontsByFaceId.get(faceId) ?? (create(decodeDataUri(await loadFace(faceId))) as Font);
  fontsByFaceId.set(faceId, font);

  function shapeWord(word: string): Pick<GlyphRun, 'glyphs' | 'positions'> {
    const runs = splitScriptRuns(word).map((text) => font.layout(text, [], null, LANGUAGE_TAGS[language]));
    return { glyphs: runs.flatMap((run) => run.glyphs), positions: runs.flatMap((run) => run.positions) };
  }

  return Object.create(font, { layout: { value: shapeWord } });
}
