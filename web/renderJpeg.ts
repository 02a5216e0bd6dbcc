import { PHOTO_JPEG_QUALITY } from '../src/biodata/limits';
import type { PixelSize } from './pictureSize';
import { readBlob } from './blobs';

/** Encodes what `draw` paints on a white canvas. Only pixels reach the file, so it has no EXIF. */
export async function renderJpeg(
  { width, height }: PixelSize,
  draw: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D context for a canvas of ${width}x${height} px`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  draw(context);
  return readBlob(await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY }));
}
