import { expect, test } from '@playwright/test';
import type { GlyphPosition } from 'fontkit';
import subsetFont from 'subset-font';
import { FACES } from '../../src/designs/fonts';
import { decodeDataUri } from '../../src/sheet/dataUri';
import { FACE_CHARACTERS } from '../../src/sheet/generated/fonts/characters';
import { requireBundled } from '../support/sheetHarnessBundle';

const { loadFace } = requireBundled<typeof import('../../src/sheet/loadFace')>('src/sheet/loadFace.ts');
const { loadShapingFont, splitScriptRuns } =
  requireBundled<typeof import('../../web/pdf/shaping')>('web/pdf/shaping.ts');

const HARD_WORDS = `प्रज्ञा सिद्धार्थ कुऱ्हाडे सुर्\u200dया ॲड. ऋतुजा श्री पार्श्व विद्यार्थ्यांसाठी लक्ष्मीनगर निर्व्यसनी धर्मेंद्र
  कौटुंबिक वैयक्तिक स्थिती अभियांत्रिकी महाराष्ट्र ट्रॅक्टर डॉक्टर उद्ध्वस्त ब्रह्मपुरी हृदय वार्षिक कीर्ती रुपये शालिनी
  वाङ्मय दुःख बुद्धं गच्छामि ज़िला पाँच विठ्ठल उद्\u200cघाटन TCSमध्ये B.A.(शिक्षण) office AVATAR ₹८,४०,०००`.split(/\s+/);

async function createHarfBuzzShaper(faceId: string) {
  const harfbuzz = await import('harfbuzzjs');
  const woff = Buffer.from(decodeDataUri(await loadFace(faceId)));
  // HarfBuzz does not read WOFF.
  const sfnt = await subsetFont(woff, FACE_CHARACTERS[faceId]!, { targetFormat: 'sfnt' });
  const font = new harfbuzz.Font(new harfbuzz.Face(new harfbuzz.Blob(new Uint8Array(sfnt).buffer)));
  return (text: string, language: string) => {
    const buffer = new harfbuzz.Buffer();
    buffer.addText(text);
    buffer.setLanguage(language);
    buffer.guessSegmentProperties();
    harfbuzz.shape(font, buffer);
    const positions = buffer.getGlyphPositions();
    return buffer
      .getGlyphInfos()
      .map(({ codepoint }, index) => createGlyphMatcher(codepoint, positions[index]!));
  };
}

/** The shapers kern differently across a non-joiner, by up to 25 of the 1000 units of an em. */
function createGlyphMatcher(id: number, { xAdvance, xOffset, yOffset }: Omit<GlyphPosition, 'yAdvance'>) {
  return { id, xAdvance: expect.closeTo(xAdvance, -2), xOffset: expect.closeTo(xOffset, -2), yOffset };
}

for (const { id } of FACES) {
  test(`fontkit shapes hard words in ${id} as HarfBuzz does`, async () => {
    const shapeWithHarfBuzz = await createHarfBuzzShaper(id);
    // Baloo's Marathi rules break this word in HarfBuzz, which is why Baloo sets only fixed headings.
    const words = HARD_WORDS.filter((word) => id !== 'baloo-700' || word !== 'पार्श्व');

    for (const language of ['mr', 'hi'] as const) {
      const font = await loadShapingFont(id, language);
      const actualWords = words.map((word) => {
        const { glyphs, positions } = font.layout(word);
        return [word, glyphs.map((glyph, index) => ({ id: glyph.id, ...positions[index] }))];
      });

      expect(actualWords).toMatchObject(
        words.map((word) => [word, splitScriptRuns(word).flatMap((run) => shapeWithHarfBuzz(run, language))]),
      );
    }
  });
}

test('a mixed word is split where its script changes', () => {
  expect(splitScriptRuns('(B.A.)शिक्षण-2ndवर्ष')).toEqual(['(B.A.)', 'शिक्षण-2', 'nd', 'वर्ष']);
});
