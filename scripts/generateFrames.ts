// Draws each design's paper and frame as a small picture, which the gallery shows under the live content.
import { mkdir, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { DESIGNS } from '../src/designs/catalogue';
import type { Design } from '../src/designs/design';
import { PAGE_HEIGHT_MM, PAGE_WIDTH_MM } from '../src/designs/frame';
import { FRAMES } from '../src/designs/frames';

const OUTPUT_DIRECTORY = 'src/screens/design/generated';
const PIXELS_PER_MM = 2;

async function writeFrameImage({ id, frame, palette }: Design): Promise<void> {
  const size = `width="${PAGE_WIDTH_MM * PIXELS_PER_MM}" height="${PAGE_HEIGHT_MM * PIXELS_PER_MM}"`;
  const viewBox = `viewBox="0 0 ${PAGE_WIDTH_MM} ${PAGE_HEIGHT_MM}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size} ${viewBox}>${FRAMES[frame].draw(palette)}</svg>`;
  await sharp(Buffer.from(svg))
    .flatten({ background: palette.paper })
    .webp({ quality: 80, smartSubsample: true, effort: 2 })
    .toFile(`${OUTPUT_DIRECTORY}/${id}.webp`);
}

async function generateFrames(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all(DESIGNS.map(writeFrameImage));
  const entries = DESIGNS.map(({ id }) => `'${id}': require('./${id}.webp')`).join(',\n');
  await writeFile(
    `${OUTPUT_DIRECTORY}/frameImages.ts`,
    `import type { ImageRequireSource } from 'react-native';
export const FRAME_IMAGES: Record<string, ImageRequireSource> = {\n${entries}\n};\n`,
  );
}

void generateFrames();
