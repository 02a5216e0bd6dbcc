// The messages between the app and the sheet page. Each crosses the bridge as chunks (chunks.ts).
import type { Face } from '../designs/fonts';
import type { FitResult, Picture, SheetContent } from './content';
import type { Scene } from './scene';

export type PictureReference = Omit<Picture, 'dataUri'>;

/** A `SheetInput` without the pictures' data. */
export interface PageInput {
  designId: string;
  content: Omit<SheetContent, 'emblems' | 'photo'> & {
    emblems: PictureReference[];
    photo: PictureReference | null;
  };
}

export interface FrozenPages {
  css: string;
  pagesHtml: string;
  faces: Face[];
}

export interface PageMethods {
  showPages: { params: { input: PageInput }; result: FitResult };
  clearPages: { params: Record<string, never>; result: null };
  zoomBy: { params: { factor: number }; result: null };
  fitPages: { params: { input: PageInput }; result: FitResult };
  /** The result is a PNG `data:` URI. */
  renderThumbnail: { params: { input: PageInput; widthPx: number }; result: string };
  /** The result has one JPEG `data:` URI a page. */
  renderJpegs: { params: { input: PageInput }; result: string[] };
  freezePages: { params: { input: PageInput }; result: FrozenPages };
  readScene: { params: { input: PageInput }; result: Scene };
}

export type MethodName = keyof PageMethods;
export type MethodParams<Name extends MethodName> = PageMethods[Name]['params'];
export type MethodResult<Name extends MethodName> = PageMethods[Name]['result'];

/** `data:` URIs by face id or picture id. */
export type Assets = Record<string, string>;

export interface PageRequest<Name extends MethodName = MethodName> {
  requestId: number;
  method: Name;
  params: MethodParams<Name>;
  /** The page keeps these for later requests. */
  assets: Assets;
}

export type PageReply<Name extends MethodName = MethodName> =
  | { kind: 'result'; requestId: number; result: MethodResult<Name> }
  /** The method did not run. The app repeats the request with these assets. */
  | { kind: 'missing-assets'; requestId: number; assetIds: string[] }
  | { kind: 'error'; requestId: number; message: string };

export type PageMessage = { kind: 'ready' } | PageReply;
