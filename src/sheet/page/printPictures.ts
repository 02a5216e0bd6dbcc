import { encodeJpeg, withCanvas } from './canvas';
import { getImageRect } from './scene/images';

/** Image pixels per CSS pixel at 300 dpi. */
export const PRINT_SCALE = 300 / 96;
const PICTURE_QUALITY = 0.82;
/** For all the pictures of a document. It leaves room for fonts and frames in a PDF of 210 KB. */
const MAX_TOTAL_BYTES = 120_000;

function getPrintSize(picture: HTMLImageElement): { width: number; height: number } {
  const printWidth = getImageRect(picture, picture.getBoundingClientRect()).width * PRINT_SCALE;
  const scale = Math.min(1, printWidth / picture.naturalWidth);
  return { width: Math.ceil(picture.naturalWidth * scale), height: Math.ceil(picture.naturalHeight * scale) };
}

/** Scales the JPEGs of `pages` down to 300 dpi, and returns the new `data:` URIs by element. */
export function encodePrintPictures(pages: HTMLElement[]): Map<HTMLImageElement, string> {
  const pictures = pages
    .flatMap((page) => Array.from(page.querySelectorAll<HTMLImageElement>('img[src^="data:image/jpeg"]')))
    .map((element) => ({ element, ...getPrintSize(element) }));
  const totalPixelCount = pictures.reduce((sum, { width, height }) => sum + width * height, 0);

  return new Map(
    pictures.map(({ element, width, height }) => {
      const maxBytes = (MAX_TOTAL_BYTES * width * height) / totalPixelCount;
      const dataUri = withCanvas({ width, height }, (context) => {
        context.drawImage(element, 0, 0, width, height);
        return encodeJpeg(context.canvas, PICTURE_QUALITY, maxBytes);
      });
      return [element, dataUri];
    }),
  );
}
