import type { HarfBuzz } from 'harfbuzzjs/hbjs.js';
import type { Language } from '../../src/i18n/language';
import { getTextsByCluster } from './clusterTexts';
import { loadHarfBuzz } from './generated/harfbuzz';

/** HB_BUFFER_CLUSTER_LEVEL_CHARACTERS: a reordered vowel sign keeps its own offset into the text. */
const CLUSTER_LEVEL_CHARACTERS = 2;

/** Lengths are in font units. */
export interface ShapedText {
  /** `codePoints` are the characters that the glyph stands for. */
  glyphs: { id: number; advanceWidth: number; codePoints: number[] }[];
  positions: { xAdvance: number; xOffset: number; yOffset: number }[];
}

export type WordShaper = (word: string, language: Language) => ShapedText;

let harfbuzzPromise: Promise<HarfBuzz> | undefined;

/** Splits `word` between Latin and Devanagari. Digits and punctuation stay with the preceding letters. */
export function splitScriptRuns(word: string): string[] {
  return word.split(
    /(?=\p{sc=Latn})(?<=\p{sc=Deva}\P{sc=Latn}*)|(?=\p{sc=Deva})(?<=\p{sc=Latn}\P{sc=Deva}*)/u,
  );
}

function listCodePoints(text: string): number[] {
  return Array.from(text, (character) => character.codePointAt(0) ?? 0);
}

/** Resolves to a function that shapes a word in the TrueType font `sfnt`. */
export async function createWordShaper(sfnt: Uint8Array): Promise<WordShaper> {
  harfbuzzPromise ??= loadHarfBuzz();
  const harfbuzz = await harfbuzzPromise;
  const font = harfbuzz.createFont(harfbuzz.createFace(harfbuzz.createBlob(sfnt), 0));

  function shapeRun(text: string, language: Language): ShapedText {
    const buffer = harfbuzz.createBuffer();
    buffer.addText(text);
    buffer.setLanguage(language);
    buffer.setClusterLevel(CLUSTER_LEVEL_CHARACTERS);
    buffer.setFlags(['REMOVE_DEFAULT_IGNORABLES']);
    buffer.guessSegmentProperties();
    harfbuzz.shape(font, buffer);
    const infos = buffer.getGlyphInfos();
    const positions = buffer.getGlyphPositions();
    buffer.destroy();

    const clusters = infos.map(({ cluster }) => cluster);
    const textsByCluster = getTextsByCluster(text, clusters);
    return {
      glyphs: infos.map(({ codepoint: id, cluster }) => ({
        id,
        advanceWidth: font.glyphHAdvance(id),
        codePoints: listCodePoints(textsByCluster.get(cluster) ?? ''),
      })),
      positions: positions.map((position) => ({
        xAdvance: position.x_advance,
        xOffset: position.x_offset,
        yOffset: position.y_offset,
      })),
    };
  }

  return (word, language) => {
    const runs = splitScriptRuns(word).map((text) => shapeRun(text, language));
    return { glyphs: runs.flatMap((run) => run.glyphs), positions: runs.flatMap((run) => run.positions) };
  };
}
