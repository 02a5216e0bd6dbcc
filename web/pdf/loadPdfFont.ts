import type { Font } from 'fontkit';
import { create, registerFormat } from 'fontkit/core';
import { TTFFont } from 'fontkit/formats/TTFFont';
import type { Face } from '../../src/designs/fonts';
import type { Language } from '../../src/i18n/language';
import { decodeDataUri } from '../../src/sheet/dataUri';
import { loadFace } from '../../src/sheet/loadFace';
import { createWordShaper, type WordShaper } from './shaping';
import { unpackWoff } from './unpackWoff';

interface ParsedFace {
  font: Font;
  shapeWord: WordShaper;
}

// fontkit's main entry would also unpack the tables of its own shapers, which HarfBuzz replaces.
registerFormat(TTFFont);

const parsedFacesById = new Map<string, Promise<ParsedFace>>();

async function parseFace(faceId: string): Promise<ParsedFace> {
  const sfnt = await unpackWoff(decodeDataUri(await loadFace(faceId)));
  return { font: create(sfnt) as Font, shapeWord: await createWordShaper(sfnt) };
}

function getParsedFace(faceId: string): Promise<ParsedFace> {
  const parsedFace = parsedFacesById.get(faceId) ?? parseFace(faceId);
  parsedFacesById.set(faceId, parsedFace);
  parsedFace.catch(() => parsedFacesById.delete(faceId));
  return parsedFace;
}

/** Does the slow part of `loadPdfFont` in advance. */
export async function parseFaces(faces: readonly Face[]): Promise<void> {
  await Promise.all(faces.map(({ id }) => getParsedFace(id)));
}

/** Resolves to a font for pdfkit, which fontkit subsets and whose `layout` shapes with HarfBuzz in `language`. */
export async function loadPdfFont(faceId: string, language: Language): Promise<Font> {
  const face = await getParsedFace(faceId);
  return Object.create(face.font, { layout: { value: (word: string) => face.shapeWord(word, language) } });
}
