import type { Locator } from '@playwright/test';

/** The mean difference of a colour channel, out of 255, that rescaling and JPEG encoding can cause. */
const MAX_MEAN_DIFFERENCE = 4;

/** Runs in the page: returns the pixels of `source`, then of each of `images`, scaled to 16x16. */
function readPixels(images: HTMLImageElement[], source: string): Promise<Uint8ClampedArray[]> {
  return Promise.all(
    [Object.assign(new Image(), { src: source }), ...images].map(async (image) => {
      await image.decode();
      const context = new OffscreenCanvas(16, 16).getContext('2d')!;
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, 0, 0, 16, 16);
      return context.getImageData(0, 0, 16, 16).data;
    }),
  );
}

function getMeanDifference(first: Uint8ClampedArray, second: Uint8ClampedArray): number {
  return first.reduce((sum, value, index) => sum + Math.abs(value - second[index]!), 0) / first.length;
}

/** Returns the `<img>` in `container` that shows the picture at `source`, at any resolution, or `null`. */
export async function findPicture(container: Locator, source: string): Promise<Locator | null> {
  await container.waitFor();
  const images = container.locator('img');
  const [expected, ...candidates] = await images.evaluateAll(readPixels, source);
  const index = candidates.findIndex((pixels) => getMeanDifference(pixels, expected!) < MAX_MEAN_DIFFERENCE);
  return index === -1 ? null : images.nth(index);
}
