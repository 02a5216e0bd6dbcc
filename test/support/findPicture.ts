import type { Locator } from '@playwright/test';

/** The mean difference of a colour channel, out of 255, that rescaling and JPEG encoding can cause. */
const MAX_MEAN_DIFFERENCE = 4;

/** Returns the `<img>` in `container` that shows the picture at `source`, at any resolution, or `null`. */
export async function findPicture(container: Locator, source: string): Promise<Locator | null> {
  await container.waitFor();
  const differences = await container.locator('img').evaluateAll(async (images, expectedSource) => {
    async function readPixels(image) {
      await image.decode();
      const context = new OffscreenCanvas(16, 16).getContext('2d');
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, 0, 0, 16, 16);
      return context.getImageData(0, 0, 16, 16).data;
    }
    const expected = await readPixels(Object.assign(new Image(), { src: expectedSource }));
    const candidates = await Promise.all(images.map(readPixels));
    return candidates.map(
      (pixels) =>
        pixels.reduce((sum, value, index) => sum + Math.abs(value - expected[index]), 0) / pixels.length,
    );
  }, source);
  const index = differences.findIndex((difference) => difference < MAX_MEAN_DIFFERENCE);
  return index === -1 ? null : container.locator('img').nth(index);
}
