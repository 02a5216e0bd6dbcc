// The visible preview: copies of the fitted pages, scaled by a transform so that their layout never changes.
import { getDocumentTitle, type DocumentInfo } from '../documentTitle';
import { SHEET_CSS } from '../markup';
import { PAGE_HEIGHT_PX, PAGE_WIDTH_PX } from '../scene';
import { cloneWithVectorDrawings } from './deferredDrawings';
import { watchPinch, type Point } from './pinch';
import { cloneWithRasterDrawings } from './rasterDrawings';

const MAX_ZOOM = 4;
const MAX_RASTER_WIDTH_PX = 1800;
/** A canvas is resampled on its way to the screen, which visibly softens it at a lower ratio. */
const MIN_RASTER_PIXEL_RATIO = 2;
const MIN_WHOLE_PAGE_HEIGHT_PX = 480;
const MARGIN_PX = 20;
const LIST_WIDTH_PX = PAGE_WIDTH_PX + 2 * MARGIN_PX;

const VIEWER_CSS = /* CSS */ `
.viewer { position: fixed; top: 0; left: 0; width: 100%; height: 100%; overflow: auto scroll; touch-action: pan-x pan-y; scrollbar-width: thin; scrollbar-color: #8888 transparent; }
.viewer:focus-visible { outline-offset: -2px; }
.page canvas { display: block; flex: none; }
.viewer-extent { margin: 0 auto; overflow: hidden; }
.viewer-list { width: ${LIST_WIDTH_PX}px; padding-top: ${MARGIN_PX}px; transform-origin: 0 0; pointer-events: none; }
.viewer-list > .page { margin: 0 ${MARGIN_PX}px ${MARGIN_PX}px; box-shadow: 0 2px 12px #0004; }`;

function appendBox(parent: HTMLElement, className: string): HTMLElement {
  return parent.appendChild(Object.assign(document.createElement('div'), { className }));
}

document.head.appendChild(document.createElement('style')).textContent = SHEET_CSS + VIEWER_CSS;
const viewer = appendBox(document.body, 'viewer');
/** Has the list's scaled size, since a transform does not change the scrollable area. */
const extent = appendBox(viewer, 'viewer-extent');
/** Not a touch target: a pinch would end when its target is replaced. */
const pageList = appendBox(extent, 'viewer-list');
let zoom = 1;
/** Set while the drawings are canvases, which appear much sooner than SVG images but blur when enlarged. */
let raster: { scale: number; pages: HTMLElement[] } | null = null;

/** Zoom 1 shows a whole page in a tall viewer, and fills the width of a short one. */
function getScale(): number {
  const { clientWidth, clientHeight } = viewer;
  const heightScale =
    clientHeight >= MIN_WHOLE_PAGE_HEIGHT_PX ? clientHeight / (PAGE_HEIGHT_PX + 2 * MARGIN_PX) : Infinity;
  return Math.min(clientWidth / LIST_WIDTH_PX, heightScale) * zoom;
}

function replacePages(copies: HTMLElement[]): void {
  pageList.textContent = '';
  pageList.append(...copies);
}

function applyScale(): void {
  const scale = getScale();
  if (raster && scale > raster.scale) {
    replacePages(raster.pages.map((page) => cloneWithVectorDrawings(page)));
    raster = null;
  }
  const listHeight = MARGIN_PX + pageList.childElementCount * (PAGE_HEIGHT_PX + MARGIN_PX);
  extent.style.width = `${LIST_WIDTH_PX * scale}px`;
  extent.style.height = `${listHeight * scale}px`;
  pageList.style.transform = `scale(${scale})`;
}

/** Keeps the content under `center` in position. */
export function zoomBy(
  factor: number,
  center: Point = { x: viewer.clientWidth / 2, y: viewer.clientHeight / 2 },
): void {
  const { scrollTop } = viewer;
  const scrollLeft = viewer.scrollLeft - extent.offsetLeft;
  const nextZoom = Math.min(MAX_ZOOM, Math.max(1, zoom * factor));
  const ratio = nextZoom / zoom;
  zoom = nextZoom;
  applyScale();
  viewer.scrollTo((scrollLeft + center.x) * ratio - center.x, (scrollTop + center.y) * ratio - center.y);
}

export function showPages(pages: HTMLElement[], content: DocumentInfo): void {
  if (raster?.pages === pages) return;
  document.documentElement.lang = content.language;
  document.title = `${getDocumentTitle(content)} (A4)`;
  viewer.tabIndex = 0;
  viewer.setAttribute('role', 'region');
  viewer.setAttribute('aria-label', document.title);
  const pixelRatio = Math.max(devicePixelRatio, MIN_RASTER_PIXEL_RATIO);
  const scale = Math.min(getScale(), MAX_RASTER_WIDTH_PX / PAGE_WIDTH_PX / pixelRatio);
  raster = { scale, pages };
  replacePages(pages.map((page) => cloneWithRasterDrawings(page, scale * pixelRatio)));
  applyScale();
}

export function clearPages(): void {
  zoom = 1;
  raster = null;
  replacePages([]);
  applyScale();
}

window.addEventListener('resize', applyScale);
watchPinch(viewer, zoomBy);
