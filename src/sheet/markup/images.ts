import type { Design } from '../../designs/design';
import { PAGE_HEIGHT_MM, PAGE_WIDTH_MM, type Ornament, type Palette } from '../../designs/frame';
import { FRAMES } from '../../designs/frames';
import { ORNAMENTS } from '../../designs/ornaments';
import type { SheetContent } from '../content';
import { HEADING_ENDS } from './drawings/headingEnds';
import { LAYOUT_ORNAMENTS } from './drawings/layoutOrnaments';
import { PHOTO_MOUNTS } from './drawings/photoMounts';
import { renderStyle, type Style } from './html';

export type ImageKey =
  | 'photo'
  | `emblem-${number}`
  | 'frame'
  | 'divider'
  | 'bullet'
  | 'photo-mount'
  | keyof typeof HEADING_ENDS
  | keyof typeof LAYOUT_ORNAMENTS;
type ByImageKey<Value> = Partial<Record<ImageKey, Value>>;

const drawingSourceCache = new WeakMap<Design, ByImageKey<string>>();

function toSvgDataUri({ width, height, draw }: Ornament, palette: Palette): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}mm" height="${height}mm" viewBox="0 0 ${width} ${height}" preserveAspectRatio="none">${draw(palette)}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

function getDrawing(key: ImageKey, { id, frame, divider, bullet, photoShape }: Design): Ornament {
  const drawings: ByImageKey<Ornament> = {
    ...HEADING_ENDS,
    ...LAYOUT_ORNAMENTS,
    frame: { width: PAGE_WIDTH_MM, height: PAGE_HEIGHT_MM, draw: FRAMES[frame].draw },
    divider: divider && ORNAMENTS[divider],
    bullet: bullet && ORNAMENTS[bullet],
    'photo-mount': PHOTO_MOUNTS[photoShape].drawing,
  };
  const drawing = drawings[key];
  if (!drawing) throw new Error(`Design "${id}" has no drawing for key "${key}"`);
  return drawing;
}

function getDrawingSource(key: ImageKey, design: Design): string {
  const sources = drawingSourceCache.get(design) ?? {};
  const source = sources[key] ?? toSvgDataUri(getDrawing(key, design), design.palette);
  drawingSourceCache.set(design, { ...sources, [key]: source });
  return source;
}

/** Returns the `data:` URI of the image that `renderImage` marked with `key`. */
export function getImageSource(key: ImageKey, { photo, emblems }: SheetContent, design: Design): string {
  const pictureSources: ByImageKey<string> = {
    photo: photo?.dataUri,
    'emblem-0': emblems[0]?.dataUri,
    'emblem-1': emblems[1]?.dataUri,
  };
  return pictureSources[key] ?? getDrawingSource(key, design);
}

/** Returns an `img` with no `src`. The stylesheet sizes it, and its source is assigned after fitting. */
export function renderImage(key: ImageKey, className: string = key, style: Style = {}): string {
  return `<img class="${className}" data-image="${key}" alt=""${renderStyle(style)}>`;
}

/** Returns the design's divider or bullet, or nothing if it has none. */
export function renderOrnament(key: 'divider' | 'bullet', design: Design): string {
  const ornamentId = design[key];
  if (!ornamentId) return '';
  const { width, height } = ORNAMENTS[ornamentId];
  return renderImage(key, key, { '--aspect-ratio': width / height });
}
