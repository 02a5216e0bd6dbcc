import type { Design } from '../../designs/design';
import { PAGE_HEIGHT_MM, PAGE_WIDTH_MM, type Ornament, type Palette } from '../../designs/frame';
import { FRAMES } from '../../designs/frames';
import { ORNAMENTS } from '../../designs/ornaments';
import type { SheetContent } from '../content';
import { renderStyle } from './html';

type DrawingKey = 'frame' | 'divider' | 'bullet';
export type ImageKey = DrawingKey | 'photo' | `emblem-${number}`;
type ImageSources = Partial<Record<ImageKey, string>>;

const drawingSourcesByDesign = new WeakMap<Design, ImageSources>();

function toSvgDataUri({ width, height, draw }: Ornament, palette: Palette): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}mm" height="${height}mm" viewBox="0 0 ${width} ${height}" preserveAspectRatio="none">${draw(palette)}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

function createDrawingSources({ frame, divider, bullet, palette }: Design): ImageSources {
  return {
    frame: toSvgDataUri({ width: PAGE_WIDTH_MM, height: PAGE_HEIGHT_MM, draw: FRAMES[frame].draw }, palette),
    divider: divider && toSvgDataUri(ORNAMENTS[divider], palette),
    bullet: bullet && toSvgDataUri(ORNAMENTS[bullet], palette),
  };
}

function getDrawingSources(design: Design): ImageSources {
  const sources = drawingSourcesByDesign.get(design) ?? createDrawingSources(design);
  drawingSourcesByDesign.set(design, sources);
  return sources;
}

/** Returns the `data:` URI of the image that `renderImage` marked with `key`. */
export function getImageSource(key: ImageKey, { photo, emblems }: SheetContent, design: Design): string {
  const pictureSources: ImageSources = {
    photo: photo?.dataUri,
    'emblem-0': emblems[0]?.dataUri,
    'emblem-1': emblems[1]?.dataUri,
  };
  const source = pictureSources[key] ?? getDrawingSources(design)[key];
  if (!source) throw new Error(`Design "${design.id}" has no image source for key "${key}"`);
  return source;
}

/** Returns an `img` with no `src`. The stylesheet sizes it, and its source is assigned after fitting. */
export function renderImage(key: ImageKey, className: string, style: Record<string, number> = {}): string {
  return `<img class="${className}" data-image="${key}" alt=""${renderStyle(style)}>`;
}

export function renderOrnament(key: 'divider' | 'bullet', design: Design): string {
  const ornamentId = design[key];
  if (!ornamentId) return '';
  const { width, height } = ORNAMENTS[ornamentId];
  return renderImage(key, `ornament ${key}`, { '--width-mm': width, '--height-mm': height });
}
