import { HEADER_CSS } from './header';
import { HEADINGS_CSS } from './headings';
import { LAYOUTS } from './layouts';
import { PHOTO_CSS } from './photo';
import { SECTIONS_CSS } from './sections';

export const MIN_BODY_SIZE_PT = 9;

const PAGE_CSS = /* CSS */ `
.page, .page * { box-sizing: border-box; }
.page {
  --body-size: ${MIN_BODY_SIZE_PT}pt;
  --unit: calc(5.5pt + var(--body-size) / 2);
  --heading-color: var(--primary);
  position: relative; width: 595pt; height: 841pt; overflow: hidden;
  background-color: var(--paper); color: var(--ink);
  font: 400 var(--body-size)/1.42 var(--body-font);
  overflow-wrap: break-word; text-rendering: geometricPrecision;
  -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact;
}
.page img { display: block; flex: none; }
.frame { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
.text-area { position: relative; height: 100%; }
.content { display: flex; flex-direction: column; }
.is-justified .content { min-height: 100%; }
.content > .section, .content > .split { flex-grow: calc(var(--weight) / 28); }
.ornament {
  width: calc(var(--unit) * 0.25 * var(--width-mm));
  height: calc(var(--unit) * 0.25 * var(--height-mm));
}
`;

export const SHEET_CSS = [
  PAGE_CSS,
  HEADER_CSS,
  PHOTO_CSS,
  SECTIONS_CSS,
  HEADINGS_CSS,
  ...Object.values(LAYOUTS).map((layout) => layout.css),
].join('');
