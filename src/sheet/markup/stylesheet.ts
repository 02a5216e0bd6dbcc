import { COLUMNS_CSS } from './columns';
import { css } from './css';
import { FOOTER_CSS } from './footer';
import { HEADER_CSS } from './header';
import { HEADINGS_CSS } from './headings';
import { LAYOUTS_CSS } from './layouts';
import { CONTINUATION_CSS } from './layouts/continuation';
import { LETTERHEAD_CSS } from './letterhead';
import { PHOTO_CSS } from './photo';
import { ROWS_CSS } from './rows';
import { SECTIONS_CSS } from './sections';
import { SPRAYS_CSS } from './sprays';

export const MIN_BODY_SIZE_PT = 9;

/**
 * Fitting sets `--body-size`. The header and pictures are sized in `--unit`, which changes half as fast.
 * `is-justified` then shares the spare height among the rows; the flex factors of a short page sum to less
 * than 1, so it takes only part of that height and is centred in the rest.
 */
const PAGE_CSS = css`
  .page,
  .page * {
    box-sizing: border-box;
  }
  .page {
    --body-size: ${MIN_BODY_SIZE_PT}pt;
    --unit: calc((5.5pt + var(--body-size) / 2) * var(--header-scale, 1));
    --side-margin: 4mm;
    --margin-left: calc(var(--inset-left) + var(--side-margin));
    --margin-right: calc(var(--inset-right) + var(--side-margin));
    --margin-top: calc(var(--inset-top) + 0.5mm);
    --margin-bottom: calc(var(--inset-bottom) + 1mm);
    --heading-color: var(--primary);
    --text-color: var(--ink);
    position: relative;
    width: 595pt;
    height: 841pt;
    overflow: hidden;
    padding: var(--margin-top) var(--margin-right) var(--margin-bottom) var(--margin-left);
    background-color: var(--paper);
    font: 400 var(--body-size)/var(--line-height) var(--body-font);
    text-align: left;
    overflow-wrap: break-word;
    text-rendering: geometricPrecision;
    -webkit-text-size-adjust: none;
    -webkit-print-color-adjust: exact;
  }
  .page img {
    display: block;
    flex: none;
  }
  .frame {
    position: absolute;
    top: 0;
    left: 0;
    width: 100%;
    height: 100%;
  }
  .text-area {
    position: relative;
    height: 100%;
  }
  .content {
    display: flex;
    flex-direction: column;
    justify-content: center;
  }
  .is-justified .content {
    min-height: 100%;
  }
  .content > .section,
  .content > .split {
    flex-grow: calc(var(--weight) / 30);
  }
`;

export const SHEET_CSS = [
  PAGE_CSS,
  HEADER_CSS,
  PHOTO_CSS,
  LETTERHEAD_CSS,
  SPRAYS_CSS,
  SECTIONS_CSS,
  COLUMNS_CSS,
  HEADINGS_CSS,
  ROWS_CSS,
  FOOTER_CSS,
  LAYOUTS_CSS,
  CONTINUATION_CSS,
].join('');
