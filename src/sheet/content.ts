import type { BiodataDocument } from '../biodata/document';

export interface Picture {
  /** Equal ids mean equal pixels, so a picture crosses the WebView bridge once. */
  id: string;
  /** A JPEG as a `data:` URI. */
  dataUri: string;
  /** Width divided by height. */
  aspectRatio: number;
  /** A disc is a square picture with white corners, to be clipped to its inscribed circle. */
  shape: 'rectangle' | 'disc';
}

/** A document with its pictures loaded: the input of every renderer. */
export interface SheetContent extends Omit<BiodataDocument, 'emblems' | 'photoUri'> {
  emblems: Picture[];
  photo: Picture | null;
}

export interface FitResult {
  pageCount: number;
  bodySizePt: number;
}
