import { expect, test } from '@playwright/test';
import { create, type Font, type GlyphPosition } from 'fontkit';
import { FACES } from '../../src/designs/fonts';
import { decodeDataUri } from '../../src/sheet/dataUri';
import { requireBundled } from '../support/sheetHarnessBundle';

const { loadFace } = requireBundled<typeof import('../../src/sheet/loadFace')>('src/sheet/loadFace.ts');
const { loadPdfFont } = requireBundled<typeof import('../../web/pdf/loadPdfFont')>('web/pdf/loadPdfFont.ts');
const { splitScriptRuns } = requireBundled<typeof import('../../web/pdf/shaping')>('web/pdf/shaping.ts');

const OPENTYPE_LANGUAGE_TAGS = { mr: 'MAR ', hi: 'HIN ' };
const HARD_WORDS = `प्रज्ञा सिद्धार्थ कुऱ्हाडे सुर्\u200dया ॲड. ऋतुजा श्री पार्श्व विद्यार्थ्यांसाठी लक्ष्मीनगर निर्व्यसनी धर्मेंद्र
  कौटुंबिक वैयक्तिक स्थिती अभियांत्रिकी महाराष्ट्र ट्रॅक्टर डॉक्टर उद्ध्वस्त ब्रह्मपुरी हृदय वार्षिक कीर्ती रुपये शालिनी
  वाङ्मय दुःख बुद्धं गच्छामि ज़िला पाँच विठ्ठल उद्\u200cघाटन TCSमध्ये B.A.(शिक्षण) office AVATAR ₹८,४०,०००`.split(/\s+/);

/** The shapers kern differently across a non-joiner, by up to 25 of the 1000 units of an em. */
function createGlyphMatcher(id: number, { xAdvance, xOffset, yOffset }: Omit<GlyphPosition, 'yAdvance'>) {
  return { id, xAdvance: expect.closeTo(xAdvance, -2), xOffset: expect.closeTo(xOffset, -2), yOffset };
}

/** fontkit keeps a joiner as a space glyph, which the PDF omits. */
function shapeWithFontkit(font: Font, word: string, languageTag: string) {
  const spaceId = font.glyphForCodePoint(0x20).id;
  return splitScriptRuns(word)
    .map((run) => font.layout(run, [], null, languageTag))
    .flatMap(({ glyphs, positions }) =>
      glyphs.map(({ id }, index) => createGlyphMatcher(id, positions[index]!)),
    )
    .filter(({ id }) => id !== spaceId);
}

for (const { id } of FACES) {
  test(`the PDF's shaper and fontkit agree on hard words in ${id}`, async () => {
    const referenceFont = create(decodeDataUri(await loadFace(id))) as Font;
    // Baloo's Marathi rules break this word in HarfBuzz, which is why Baloo sets only fixed headings.
    const words = HARD_WORDS.filter((word) => id !== 'baloo-700' || word !== 'पार्श्व');

    for (const language of ['mr', 'hi'] as const) {
      const font = await loadPdfFont(id, language);
      const actualWords = words.map((word) => {
        const { glyphs, positions } = font.layout(word);
        return [word, glyphs.map((glyph, index) => ({ id: glyph.id, ...positions[index] }))];
      });

      expect(actualWords).toMatchObject(
        words.map((word) => [word, shapeWithFontkit(referenceFont, word, OPENTYPE_LANGUAGE_TAGS[language])]),
      );
    }
  });
}

for (const [word, expectedTexts] of Object.entries({
  शिक्षण: ['ि', 'श', 'क्ष', 'ण'],
  धर्म: ['ध', 'म', 'र्'],
  कीर्ती: ['क', 'ी', 'त', 'ीर्'],
})) {
  test(`each glyph of ${word} maps to its own characters`, async () => {
    const { glyphs } = (await loadPdfFont('mukta-400', 'mr')).layout(word);

    expect(glyphs.map(({ codePoints }) => String.fromCodePoint(...codePoints))).toEqual(expectedTexts);
  });
}

test('a mixed word is split where its script changes', () => {
  expect(splitScriptRuns('(B.A.)शिक्षण-2ndवर्ष')).toEqual(['(B.A.)', 'शिक्षण-2', 'nd', 'वर्ष']);
});
