import type { FitResult, SheetContent } from './content';
import type { Scene } from './scene';

export interface SheetInput {
  content: SheetContent;
  designId: string;
}

/** The app's handle on one sheet page. Every call rejects on a timeout or a terminated renderer. */
export interface Sheet {
  /** Shows the fitted pages, scaled to the frame. Queued calls all use the newest `input`. */
  showPages(input: SheetInput): Promise<FitResult>;
  /** Removes the pages that are shown, and resets the zoom. */
  clearPages(): Promise<void>;
  /** Multiplies the zoom by `factor`, between 1 and 4. */
  zoomBy(factor: number): Promise<void>;
  /** Fits the pages without showing them. */
  fitPages(input: SheetInput): Promise<FitResult>;
  /** Returns page one without its paper and frame, as a transparent PNG `data:` URI that is `widthPx` wide. */
  renderThumbnail(input: SheetInput, widthPx: number): Promise<string>;
  /** Returns one 1240x1754 JPEG a page. */
  renderJpegs(input: SheetInput): Promise<Uint8Array[]>;
  /** Returns the fitted pages as HTML with no script, and with fonts and pictures inlined. */
  freezeHtml(input: SheetInput): Promise<string>;
  /** Returns the fitted pages as positioned shapes, images and words. */
  readScene(input: SheetInput): Promise<Scene>;
}
