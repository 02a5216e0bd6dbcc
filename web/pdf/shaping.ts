import { create, type Font, type GlyphRun } from 'fontkit';
import type { Language } from '../../src/i18n/language';
import { decodeDataUri } from '../../src/sheet/dataUri';
import { loadFace } from '../../src/sheet/loadFace';

/** OpenType language tags. Marathi has its own forms of ल and श. */
const LANGUAGE_TAGS: Record<Language, string> = { mr: 'MAR ', hi: 'HIN ', en: 'ENG ' };

type ShapedWord = Pick<GlyphRun, 'glyphs' | 'positions'>;

const shapingFontsByKey = new Map<string, Font>();

/** Splits `word` between Latin and Devanagari. Digits and punctuation stay with the preceding letters. */
export function splitScriptRuns(word: string): string[] {
  return word.split(
    /(?=\p{sc=Latn})(?<=\p{sc=Deva}\P{sc=Latn}*)|(?=\p{sc=Deva})(?<=\p{sc=Latn}\P{sc=Deva}*)/u,
  );
}

function shapeWord(font: Font, word: string, language: Language): ShapedWord {
  const runs = splitScriptRuns(word).map((text) => font.layout(text, [], null, LANGUAGE_TAGS[language]));
  return { glyphs: runs.flatMap((run) => run.glyphs), positions: runs.flatMap((run) => run.positions) };
}

function createShapingFont(woffDataUri: string, language: Language): Font {
  const font = create(decodeDataUri(woffDataUri)) as Font;
  const shapedWords = new Map<string, ShapedWord>();

  function getShapedWord(word: string): ShapedWord {
    const shaped = shapedWords.get(word) ?? shapeWord(font, word, language);
    shapedWords.set(word, shaped);
    // pdfkit modifies the positions that it is given.
    return { glyphs: shaped.glyphs, positions: shaped.positions.map((position) => ({ ...position })) };
  }

  return Object.create(font, { layout: { value: getShapedWord } });
}

/** Resolves to a font whose `layout` shapes a word by script runs, in `language`, and caches the result. */
export async function loadShapingFont(faceId: string, language: Language): Promise<Font> {
  const key = `${faceId}/${language}`;
  const font = shapingFontsByKey.get(key) ?? createShapingFont(await loadFace(faceId), language);
  shapingFontsByKey.set(key, font);
  return font;
}
