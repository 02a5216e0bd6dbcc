import { MAX_PICTURE_MEGABYTES, MAX_PICTURE_MEGAPIXELS } from '../src/biodata/limits';

export interface PixelSize {
  width: number;
  height: number;
}

export function exceedsByteLimit(byteCount: number): boolean {
  return byteCount > MAX_PICTURE_MEGABYTES * 1024 * 1024;
}

export function exceedsPixelLimit({ width, height }: PixelSize): boolean {
  return width * height > MAX_PICTURE_MEGAPIXELS * 1_000_000;
}

/** Scales a size down, never up, until its longer side is at most `maxSidePx`. */
export function limitSize({ width, height }: PixelSize, maxSidePx: number): PixelSize {
  const scale = Math.min(1, maxSidePx / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
