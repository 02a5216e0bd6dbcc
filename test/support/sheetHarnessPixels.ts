// Compares the renderings of a page by their pixels.
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { SheetInput } from '../../src/sheet/sheet';
import { rasterizePdf } from './readPdf';
import { printFrozenHtml, type SheetHarness } from './sheetHarness';

export const MAX_PDF_BYTES = 210_000;
export const MAX_JPEG_BYTES = 500_000;
/** Of the 500,395 compared pixels. One missing word exceeds it. */
export const MAX_DIFFERENT_PIXELS = 20;
/** At this width the preview has two pixels a point. */
export const COMPARISON_VIEWPORT = { width: 1250, height: 1750 };

const WIDTH = 595;
const HEIGHT = 841;
const CHANNEL_TOLERANCE = 51;
/** Hides how renderers differ in anti-aliasing thin lines. */
const BLUR_SIGMA = 1.5;
const STEPS = [-1, 0, 1];
const NEIGHBOR_OFFSETS = STEPS.flatMap((y) => STEPS.map((x) => (y * WIDTH + x) * 3));

function readPixels(image: Buffer): Promise<Buffer> {
  return sharp(image)
    .resize(WIDTH, HEIGHT, { fit: 'fill', kernel: 'linear', fastShrinkOnLoad: false })
    .blur(BLUR_SIGMA)
    .removeAlpha()
    .raw()
    .toBuffer();
}

function isOutsideNeighborRange(value: number, pixels: Buffer, index: number): boolean {
  if (Math.abs(value - pixels[index]!) <= CHANNEL_TOLERANCE) return false;
  const neighbors = NEIGHBOR_OFFSETS.map((offset) => pixels[index + offset]!);
  return (
    value < Math.min(...neighbors) - CHANNEL_TOLERANCE || value > Math.max(...neighbors) + CHANNEL_TOLERANCE
  );
}

/**
 * Scales two page images to one pixel a point, blurs them, and counts the pixels at which a channel of either is more than
 * 20% outside the range of the other's 3x3 neighbourhood. The outermost two points are not compared.
 */
export async function countDifferentPixels(firstImage: Buffer, secondImage: Buffer): Promise<number> {
  const [first, second] = await Promise.all([readPixels(firstImage), readPixels(secondImage)]);
  const differsAt = (index: number) =>
    isOutsideNeighborRange(first[index]!, second, index) ||
    isOutsideNeighborRange(second[index]!, first, index);
  let count = 0;
  for (let y = 2; y < HEIGHT - 2; y++) {
    for (let x = 2; x < WIDTH - 2; x++) {
      const index = (y * WIDTH + x) * 3;
      if (differsAt(index) || differsAt(index + 1) || differsAt(index + 2)) count++;
    }
  }
  return count;
}

/** `page` must have `COMPARISON_VIEWPORT`. */
export function capturePreview(page: Page, pageIndex = 0): Promise<Buffer> {
  return page
    .frameLocator('iframe')
    .locator('.page')
    .nth(pageIndex)
    .screenshot({ type: 'jpeg', quality: 100 });
}

/** Renders `input` in all four ways, and compares one page of each file with the preview. */
export async function compareRenderings(page: Page, sheet: SheetHarness, input: SheetInput, pageIndex = 0) {
  await sheet.showPages(input);
  const preview = await capturePreview(page, pageIndex);
  const jpeg = (await sheet.renderJpegs(input))[pageIndex]!;
  const pdf = await sheet.createPdf(input);
  const frozenPdf = await printFrozenHtml(page.context().browser()!, await sheet.freezeHtml(input));
  // The paper is up to two points larger than the frozen page box.
  const frozenPage = await sharp(await rasterizePdf(frozenPdf, pageIndex, 2))
    .extract({ left: 0, top: 0, width: 2 * WIDTH, height: 2 * HEIGHT })
    .png({ compressionLevel: 0 })
    .toBuffer();
  const differentPixelCounts = {
    jpeg: await countDifferentPixels(preview, jpeg),
    pdf: await countDifferentPixels(preview, await rasterizePdf(pdf, pageIndex, 2)),
    frozenHtml: await countDifferentPixels(preview, frozenPage),
  };
  return { jpeg, pdf, frozenPdf, differentPixelCounts };
}
