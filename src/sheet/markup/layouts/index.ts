import type { Design, LayoutId } from '../../../designs/design';
import type { SheetContent } from '../../content';
import { estimateLineCount } from '../lineCount';
import { banner } from './banner';
import { cards } from './cards';
import { cover } from './cover';
import { isShortContent, type Layout } from './layout';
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
export function selectLayout(content: SheetContent, design: Design): Layout {
  if (estimateLineCount(content.sections) <= MAX_COVER_LINE_COUNT) return cover;
  const layout = LAYOUTS[design.layout];
  return layout.needsPhoto && !content.photo && isShortContent(content) ? photoRight : layout;
}

export function getMaxBodySizePt(content: SheetContent, design: Design): number {
  const { maxBodySizePt, maxShortBodySizePt = maxBodySizePt } = selectLayout(content, design);
  const sizePt = isShortContent(content) ? maxShortBodySizePt : maxBodySizePt;
  return content.language === 'en' ? sizePt - ENGLISH_SIZE_REDUCTION_PT : sizePt;
}
