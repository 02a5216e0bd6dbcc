import type { ImageItem, Rect } from '../../scene';
import { insetBox, readBorderWidths, readSideLengths, traceBox, type Box } from './box';

/** Returns the rectangle of the whole image, which exceeds the given content box under `object-fit: cover`. */
export function getImageRect(image: HTMLImageElement, { x, y, width, height }: Rect): Rect {
  const { objectFit, objectPosition } = getComputedStyle(image);
  if (objectFit !== 'cover') return { x, y, width, height };
  const scale = Math.max(width / image.naturalWidth, height / image.naturalHeight);
  const [percentX = 50, percentY = 50] = objectPosition.split(' ').map(parseFloat);
  const imageWidth = image.naturalWidth * scale;
  const imageHeight = image.naturalHeight * scale;
  return {
    x: x + ((width - imageWidth) * percentX) / 100,
    y: y + ((height - imageHeight) * percentY) / 100,
    width: imageWidth,
    height: imageHeight,
  };
}

export function readImage(
  image: HTMLImageElement,
  style: CSSStyleDeclaration,
  borderBox: Box,
): ImageItem<HTMLImageElement> {
  const paddingBox = insetBox(borderBox, readBorderWidths(style));
  const contentBox = insetBox(
    paddingBox,
    readSideLengths(style, (side) => `padding-${side}`),
  );
  return {
    kind: 'image',
    source: image,
    rect: getImageRect(image, contentBox),
    clipPath: traceBox(contentBox),
  };
}
