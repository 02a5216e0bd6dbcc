import type { Design } from '../../../designs/design';
import type { SheetContent } from '../../content';

export interface Layout {
  /** The class of the page element. */
  className: string;
  /** Short content grows up to this body size. */
  maxBodySizePt: number;
  /** Without a photo, short content leaves this layout half empty, and is set in one column instead. */
  needsPhoto?: boolean;
  /** Returns the children of the first page's text area. */
  render(content: SheetContent, design: Design): string;
  css: string;
}
