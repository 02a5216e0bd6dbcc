// Renders every design (or those whose ids are given), checks its files, and writes pages and contact sheets.
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { DESIGNS } from '../src/designs/catalogue';
import { DESIGN_CATEGORIES, type Design } from '../src/designs/design';
import { CHROMIUM_LAUNCH_OPTIONS } from '../test/support/chromium';
import { createSampleContent } from '../test/support/sampleContent';
import { openSheet } from '../test/support/sheetHarness';
import { createNoisyContent } from '../test/support/sheetHarnessInputs';
import {
  compareRenderings,
  COMPARISON_VIEWPORT,
  MAX_DIFFERENT_PIXELS,
  MAX_JPEG_BYTES,
  MAX_PDF_BYTES,
} from '../test/support/sheetHarnessPixels';

const OUTPUT_DIRECTORY = 'output/designs';
const CONTACT_SHEET_WIDTH_PX = 2000;

/** Resolves to the ids of the designs that exceed a limit. */
async function renderPages(page: Page, designs: Design[]): Promise<string[]> {
  const sheet = await openSheet(page);
  const content = await createSampleContent();
  const noisyContent = await createNoisyContent();
  const failedIds: string[] = [];

  for (const { id } of designs) {
    const { jpeg, pdf, differentPixelCounts } = await compareRenderings(page, sheet, {
      content,
      designId: id,
    });
    await writeFile(`${OUTPUT_DIRECTORY}/pages/${id}.jpg`, jpeg);
    await writeFile(`${OUTPUT_DIRECTORY}/pages/${id}.pdf`, pdf);

    const noisyInput = { content: noisyContent, designId: id };
    const pdfBytes = (await sheet.createPdf(noisyInput)).length;
    const jpegBytes = Math.max(...(await sheet.renderJpegs(noisyInput)).map(({ length }) => length));
    const isWithinLimits =
      pdfBytes <= MAX_PDF_BYTES &&
      jpegBytes <= MAX_JPEG_BYTES &&
      Math.max(...Object.values(differentPixelCounts)) <= MAX_DIFFERENT_PIXELS;
    if (!isWithinLimits) failedIds.push(id);
    console.log(
      isWithinLimits ? 'ok  ' : 'FAIL',
      id.padEnd(24),
      JSON.stringify({ pdfBytes, jpegBytes, differentPixelCounts }),
    );
  }
  return failedIds;
}

async function writeContactSheet(name: string, designs: Design[], columnCount: number): Promise<void> {
  // sharp joins two or more images.
  if (designs.length < 2) return;
  const tiles = await Promise.all(
    designs.map(({ id }) =>
      sharp(`${OUTPUT_DIRECTORY}/pages/${id}.jpg`)
        .resize(CONTACT_SHEET_WIDTH_PX / columnCount)
        .png()
        .toBuffer(),
    ),
  );
  await sharp(tiles, { join: { across: columnCount, shim: 12, background: '#888888' } })
    .jpeg({ quality: 85 })
    .toFile(`${OUTPUT_DIRECTORY}/${name}.jpg`);
}

async function renderDesigns(designIds: string[]): Promise<void> {
  const designs = DESIGNS.filter(({ id }) => designIds.length === 0 || designIds.includes(id));
  if (designs.length < designIds.length) throw new Error(`Unknown design id among: ${designIds.join(', ')}`);
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(`${OUTPUT_DIRECTORY}/pages`, { recursive: true });

  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage({ viewport: COMPARISON_VIEWPORT });
  const failedIds = await renderPages(page, designs).finally(() => browser.close());

  await writeContactSheet('all', designs, 8);
  for (const category of DESIGN_CATEGORIES) {
    await writeContactSheet(
      category,
      designs.filter((design) => design.category === category),
      4,
    );
  }
  if (failedIds.length > 0) throw new Error(`Designs over a limit: ${failedIds.join(', ')}`);
}

void renderDesigns(process.argv.slice(2));
