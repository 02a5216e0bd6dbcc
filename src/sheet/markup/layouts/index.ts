import type { Design, LayoutId } from '../../../designs/design';
import type { SheetContent } from '../../content';
import { estimateLineCount, FULL_PAGE_LINE_COUNT } from '../lineCount';
import { banner } from './banner';
import { cards } from './cards';
import { cover } from './cover';
import type { Layout } from './layout';
import { marginHeadings } from './marginHeadings';
import { medallion } from './medallion';
import { photoLeft } from './photoLeft';
import { photoRight } from './photoRight';
import { sideColumn } from './sideColumn';
import { sidePanel } from './sidePanel';
import { table } from './table';
import { triptych } from './triptych';
import { twoColumns } from './twoColumns';

const LAYOUTS: Record<LayoutId, Layout> = {
  'photo-right': photoRight,
  'photo-left': photoLeft,
  medallion,
  triptych,
  'two-columns': twoColumns,
  table,
  'margin-headings': marginHeadings,
  cards,
  'side-panel': sidePanel,
  'side-column': sideColumn,
  banner,
};

/** A biodata with only its name typed has a heading and one line, the default religion. */
const MAX_COVER_LINE_COUNT = 3;

/** English runs wider than Devanagari at the same size. */
const ENGLISH_SIZE_REDUCTION_PT = 1;

export const LAYOUTS_CSS = [...Object.values(LAYOUTS), cover].map((layout) => layout.css).join('');

/** Returns the design's layout, or a plainer one if `content` is too short to fill it. */
export function selectLayout({ sections, photo }: SheetContent, design: Design): Layout {
  const lineCount = estimateLineCount(sections);
  if (lineCount <= MAX_COVER_LINE_COUNT) return cover;
  const layout = LAYOUTS[design.layout];
  return layout.needsPhoto && !photo && lineCount < FULL_PAGE_LINE_COUNT ? photoRight : layout;
}

export function getMaxBodySizePt(content: SheetContent, design: Design): number {
  const { maxBodySizePt } = selectLayout(content, design);
  return content.language === 'en' ? maxBodySizePt - ENGLISH_SIZE_REDUCTION_PT : maxBodySizePt;
}
