// Subsets each face, and writes it as a module with a WOFF data URI, which the app imports on demand.
// Also bundles HarfBuzz, which shapes those faces for the browser's PDF.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';
import { create, type Font } from 'fontkit';
import subsetFont from 'subset-font';
import { FACES, type Face, type FontId } from '../src/designs/fonts';

const OUTPUT_DIRECTORY = 'src/sheet/generated/fonts';
const HARFBUZZ_OUTPUT_DIRECTORY = 'web/pdf/generated';

interface FontSource {
  packageName: string;
  filePrefix: string;
  /** The style that CSS weight 700 maps to. */
  boldStyle: '600SemiBold' | '700Bold';
}

const FONT_SOURCES: Record<FontId, FontSource> = {
  'noto-sans': {
    packageName: 'noto-sans-devanagari',
    filePrefix: 'NotoSansDevanagari',
    boldStyle: '600SemiBold',
  },
  'noto-serif': {
    packageName: 'noto-serif-devanagari',
    filePrefix: 'NotoSerifDevanagari',
    boldStyle: '700Bold',
  },
  mukta: { packageName: 'mukta', filePrefix: 'Mukta', boldStyle: '700Bold' },
  baloo: { packageName: 'baloo-2', filePrefix: 'Baloo2', boldStyle: '700Bold' },
  poppins: { packageName: 'poppins', filePrefix: 'Poppins', boldStyle: '600SemiBold' },
  kalam: { packageName: 'kalam', filePrefix: 'Kalam', boldStyle: '700Bold' },
  inknut: { packageName: 'inknut-antiqua', filePrefix: 'InknutAntiqua', boldStyle: '600SemiBold' },
};

/** Inclusive. A face keeps the code points that its source file has. */
const CODE_POINT_RANGES: Record<string, [first: number, last: number]> = {
  basicLatin: [0x20, 0x7e],
  latin1: [0xa0, 0xff],
  aMacron: [0x100, 0x101],
  iMacron: [0x12a, 0x12b],
  sAcute: [0x15a, 0x15b],
  uMacron: [0x16a, 0x16b],
  devanagari: [0x900, 0x97f],
  dottedPaliConsonants: [0x1e0c, 0x1e6d],
  joinersAndPunctuation: [0x200b, 0x2033],
  rupeeSign: [0x20b9, 0x20b9],
  dottedCircle: [0x25cc, 0x25cc],
};

const SUBSET_TEXT = Object.values(CODE_POINT_RANGES)
  .flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)),
  )
  .join('');

/** The OpenType features that a shaper applies unasked to Latin and Devanagari. */
const DEFAULT_FEATURES = [
  'ccmp locl rlig rclt calt clig liga curs dist kern mark mkmk',
  'nukt akhn rphf rkrf pref blwf abvf half pstf vatu cjct pres abvs blws psts haln abvm blwm',
].flatMap((tags) => tags.split(' '));

const SUBSET_OPTIONS = {
  targetFormat: 'woff' as const,
  noHinting: true,
  keepFeatures: DEFAULT_FEATURES,
  // The name records with the copyright, the licence and its URL.
  preserveNameIds: [0, 13, 14],
};

async function subsetFace({ family, weight }: Face): Promise<Buffer> {
  const { packageName, filePrefix, boldStyle } = FONT_SOURCES[family];
  const style = weight === 700 ? boldStyle : '400Regular';
  const sourcePath = require.resolve(`@expo-google-fonts/${packageName}/${style}/${filePrefix}_${style}.ttf`);
  return subsetFont(await readFile(sourcePath), SUBSET_TEXT, SUBSET_OPTIONS);
}

function writeModule(name: string, source: string): Promise<void> {
  return writeFile(`${OUTPUT_DIRECTORY}/${name}.ts`, `${source}\n`);
}

async function generateFonts(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const charactersByFaceId: Record<string, string> = {};
  for (const face of FACES) {
    const woff = await subsetFace(face);
    charactersByFaceId[face.id] = String.fromCodePoint(...(create(woff) as Font).characterSet);
    await writeModule(
      face.id,
      `export const DATA_URI: string = 'data:font/woff;base64,${woff.toString('base64')}';`,
    );
  }
  await writeModule(
    'characters',
    `export const FACE_CHARACTERS: Record<string, string> = ${JSON.stringify(charactersByFaceId)};`,
  );
  const imports = FACES.map(({ id }) => `'${id}': () => import('./${id}')`).join(',\n');
  await writeModule(
    'index',
    `export const FACE_MODULES: Record<string, () => Promise<{ DATA_URI: string }>> = {\n${imports}\n};`,
  );
}

async function bundleHarfBuzz(): Promise<void> {
  await build({
    entryPoints: ['web/pdf/harfbuzzEntry.ts'],
    outfile: `${HARFBUZZ_OUTPUT_DIRECTORY}/harfbuzz.js`,
    bundle: true,
    format: 'esm',
    target: 'es2020',
    loader: { '.wasm': 'binary' },
    // harfbuzzjs requires this module only when it runs in Node.
    external: ['fs'],
    define: { process: 'undefined' },
  });
  await writeFile(`${HARFBUZZ_OUTPUT_DIRECTORY}/harfbuzz.d.ts`, "export * from '../harfbuzzEntry';\n");
}

void generateFonts();
void bundleHarfBuzz();
