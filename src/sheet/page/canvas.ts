import { stage } from './stage';

export function getContext(canvas: HTMLCanvasElement): CanvasRenderingContext2D {
  // A software canvas needs no readback from the GPU, and cannot lose its context.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No 2D context for a ${canvas.width}x${canvas.height} canvas`);
  context.textRendering = 'geometricPrecision';
  context.imageSmoothingQuality = 'high';
  return context;
}

/** Runs `draw` on a temporary canvas whose text has the letter forms of `language`. */
export function withCanvas<Result>(
  { width, height, language = '' }: { width: number; height: number; language?: string },
  draw: (context: CanvasRenderingContext2D) => Result,
): Result {
  const canvas = Object.assign(document.createElement('canvas'), { width, height, lang: language });
  // A canvas takes its language from its computed style, which it has only while attached.
  stage.append(canvas);
  try {
    return draw(getContext(canvas));
  } finally {
    canvas.remove();
    // WebKit limits the total canvas memory, and frees it late unless the canvas is emptied.
    canvas.width = 0;
  }
}

const JPEG_QUALITY_STEP = 0.08;
const MIN_JPEG_QUALITY = 0.2;
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

/** Returns a JPEG `data:` URI at `quality`, or at the highest lower quality that fits in `maxBytes`. */
export function encodeJpeg(canvas: HTMLCanvasElement, quality: number, maxBytes: number): string {
  const dataUri = canvas.toDataURL('image/jpeg', quality);
  const fits = dataUri.length * BYTES_PER_BASE64_CHARACTER <= maxBytes;
  return fits || quality <= MIN_JPEG_QUALITY
    ? dataUri
    : encodeJpeg(canvas, quality - JPEG_QUALITY_STEP, maxBytes);
}
