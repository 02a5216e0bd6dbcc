import type { Design } from '../../../designs/design';
import type { SheetContent } from '../../content';
import { estimateLineCount, FULL_PAGE_LINE_COUNT } from '../lineCount';

export interface Layout {
  /** The class of the page element. */
  className: string;
  /** Fitting enlarges the text up to this body size. */
  maxBodySizePt: number;
  /** Replaces `maxBodySizePt` for short content. */
  maxShortBodySizePt?: number;
  /** Without a photo, short content leaves this layout half empty, and is set in one column instead. */
  needsPhoto?: boolean;
  /** Returns the children of the first page's text area. */
  render(content: SheetContent, design: Design): string;
  css: string;
}

export function isShortContent({ sections }: SheetContent): boolean {
  return estimateLineCount(sections) < FULL_PAGE_LINE_COUNT;
}
