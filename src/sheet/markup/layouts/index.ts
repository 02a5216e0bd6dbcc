import type { Design, LayoutId } from '../../../designs/design';
import type { SheetContent } from '../../content';
import { estimateLineCount } from '../lineCount';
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

export const LAYOUTS_CSS = [...Object.values(LAYOUTS), cover].map((layout) => layout.css).join('');

/** Returns the design's layout, or the cover if `content` has too few rows to fill any layout. */
export function selectLayout({ sections }: SheetContent, design: Design): Layout {
  return estimateLineCount(sections) <= MAX_COVER_LINE_COUNT ? cover : LAYOUTS[design.layout];
}
