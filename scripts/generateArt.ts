import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';

import { drawMark, drawSamplePortrait, drawStudy } from '../art/studies';

async function writeOutput(path: string, content: Buffer | string): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
}

async function generateArt(): Promise<void> {
  const portraits = {
    buddha1: drawStudy('buddha-bust', 850),
    buddha2: drawStudy('buddha-dhyana', 640),
    buddha3: drawStudy('buddha-dhyana', 600),
    ambedkar1: drawStudy('ambedkar-painted', 850),
    ambedkar2: drawStudy('ambedkar-stencil', 850),
  };
  const dataUris: Record<string, string> = {};
  for (const [id, svg] of Object.entries(portraits)) {
    const jpeg = await sharp(Buffer.from(svg)).resize(420).jpeg({ quality: 76, mozjpeg: true }).toBuffer();
    dataUris[id] = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  }
  const idType = Object.keys(portraits)
    .map((id) => `'${id}'`)
    .join(' | ');
  await writeOutput(
    'src/designs/generated/portraits.ts',
    `export const PORTRAIT_DATA_URIS: Record<${idType}, string> = ${JSON.stringify(dataUris, null, 2)};\n`,
  );
  await writeOutput(
    'assets/generated/sample-portrait.jpg',
    await sharp(Buffer.from(drawSamplePortrait())).jpeg().toBuffer(),
  );
  const icon = drawMark(3, '#00594f');
  const images: [string, string, number, number?][] = [
    ['assets/generated/icon.png', icon, 1024],
    ['assets/generated/adaptive-icon.png', drawMark(2.4), 1024],
    ['assets/generated/splash-icon.png', drawMark(3), 512],
    ['assets/generated/mark.png', drawMark(4.2), 128],
    ['assets/generated/empty-state.png', drawMark(3), 600, 450],
    ['web/public/generated/icon-192.png', icon, 192],
    ['web/public/generated/icon-512.png', icon, 512],
    ['web/public/generated/favicon.png', icon, 64],
  ];
  for (const [path, svg, width, height] of images) {
    await writeOutput(path, await sharp(Buffer.from(svg)).resize(width, height).png().toBuffer());
  }
}

void generateArt();
