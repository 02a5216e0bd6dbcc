import type { Rgb } from './contrast';

/** Returns the distinct colours of the paper and frame inside `rect`, which is relative to the page. */
export type FrameSampler = (rect: DOMRect) => Rgb[];

const SAMPLE_SPACING_PX = 2;

export async function createFrameSampler(page: HTMLElement): Promise<FrameSampler> {
  const frame = page.querySelector('.frame') as HTMLImageElement;
  await frame.decode();
  const width = Math.round(page.offsetWidth / SAMPLE_SPACING_PX);
  const height = Math.round(page.offsetHeight / SAMPLE_SPACING_PX);
  const context = new OffscreenCanvas(width, height).getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.fillStyle = getComputedStyle(page).backgroundColor;
  context.fillRect(0, 0, width, height);
  context.drawImage(frame, 0, 0, width, height);
  const pixels = new Uint32Array(context.getImageData(0, 0, width, height).data.buffer);
  const toIndex = (px: number): number => Math.round(px / SAMPLE_SPACING_PX);

  return ({ left, right, top, bottom }) => {
    const colors = new Set<number>();
    for (let row = toIndex(top); row < toIndex(bottom); row++) {
      pixels
        .subarray(row * width + toIndex(left), row * width + toIndex(right))
        .forEach((color) => colors.add(color));
    }
    return Array.from(colors, (color) => [color & 0xff, (color >> 8) & 0xff, (color >> 16) & 0xff]);
  };
}
