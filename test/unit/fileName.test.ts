import * as fc from 'fast-check';
import { buildBaseName } from '../../src/export/fileName';

fc.configureGlobal({ seed: 18910414 });

describe('a file name', () => {
  test.each([
    ['आयु. प्रज्ञा कुऱ्हाडे', 'mr', 'आयु प्रज्ञा कुऱ्हाडे बायोडाटा'],
    ['../A/B: "C" 100%#?', 'en', 'A B C 100 Biodata'],
    ['🙏', 'en', 'Biodata'],
  ])('for %s in %s is %s', (name, language, expected) => {
    expect(buildBaseName(name, language)).toBe(expected);
  });

  test('fits a file system, whatever the name', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), (name) => {
        const baseName = buildBaseName(name, 'mr');
        expect(baseName).not.toMatch(/[/\\:*?"<>|#%.\p{Cc}]/u);
        expect(Buffer.byteLength(`${baseName} 10.docx`)).toBeLessThanOrEqual(255);
      }),
    );
  });
});
