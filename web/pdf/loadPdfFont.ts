import type { Font } from 'fontkit';
import { create, registerFormat } from 'fontkit/core';
import { TTFFont } from 'fontkit/formats/TTFFont';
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

const parsedFacesById = new Map<string, ParsedFace>();

async function parseFace(faceId: string): Promise<ParsedFace> {
  const sfnt = await unpackWoff(decodeDataUri(await loadFace(faceId)));
  return { font: create(sfnt) as Font, shapeWord: await createWordShaper(sfnt) };
}

/** Resolves to a font for pdfkit, which fontkit subsets and whose `layout` shapes with HarfBuzz in `language`. */
export async function loadPdfFont(faceId: string, language: Language): Promise<Font> {
  const face = parsedFacesById.get(faceId) ?? (await parseFace(faceId));
  parsedFacesById.set(faceId, face);
  return Object.create(face.font, { layout: { value: (word: string) => face.shapeWord(word, language) } });
}
