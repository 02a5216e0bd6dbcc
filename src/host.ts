// The interfaces that an entry point (phone/, web/, dev/) implements and passes to `start`.
import type { ComponentType } from 'react';
import type { SheetFrameProps } from './sheet/frame';
import type { Sheet, SheetInput } from './sheet/sheet';
import type { StudioApi } from './studio/api';

export type Unsubscribe = () => void;

/** Durable text by key. A write is atomic: it stores all of `text` or rejects. */
export interface RecordStore {
  listKeys(): Promise<string[]>;
  /** Resolves to `null` for a missing key. */
  read(key: string): Promise<string | null>;
  write(key: string, text: string): Promise<void>;
  /** Succeeds for a missing key. */
  remove(key: string): Promise<void>;
  /** Runs `task` while no other task runs, in this or another browser tab. Not reentrant. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Reports keys that another browser tab wrote or removed. */
  onExternalChange(listener: (key: string) => void): Unsubscribe;
}

/** Synchronous text by key, for unsaved edits when the process may end before a promise settles. */
export interface Journal {
  listKeys(): string[];
  read(key: string): string | null;
  /** `key` has only letters, digits, `-` and `_`. */
  write(key: string, text: string): void;
  remove(key: string): void;
}

/** JPEG files by relative URI (a file name). A file is never rewritten with other content. */
export interface PhotoStore {
  listUris(): Promise<string[]>;
  /** Resolves to `null` for a missing file. */
  read(uri: string): Promise<Uint8Array | null>;
  /** Leaves no partial file on failure. */
  write(uri: string, jpeg: Uint8Array): Promise<void>;
  /** Succeeds for a missing file. */
  remove(uri: string): Promise<void>;
}

/** An upright JPEG at quality 0.85 with no metadata. */
export interface JpegImage {
  bytes: Uint8Array;
  width: number;
  height: number;
}

export type PickResult =
  { kind: 'picked'; image: JpegImage } | { kind: 'cancelled' | 'denied' | 'not-an-image' | 'too-large' };

export interface CropLabels {
  title: string;
  hint: string;
  done: string;
  cancel: string;
  zoom: string;
  rotate: string;
}

/** Both calls leave no temporary file behind. */
export interface ImagePicker {
  /** Opens the gallery, and scales the chosen picture down to `maxSidePx`. */
  pickImage(maxSidePx: number): Promise<PickResult>;
  /** Opens the 3:4 cropper. Resolves to a JPEG of at most 900x1200, or `null` if cancelled. */
  cropImage(jpeg: Uint8Array, labels: CropLabels): Promise<Uint8Array | null>;
}

export interface OutputFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export type SaveResult =
  | { kind: 'saved'; location: 'downloads' | 'gallery' }
  | { kind: 'saved'; location: 'directory'; directoryName: string }
  | { kind: 'cancelled' }
  /** Nothing was saved (refused permission, failed directory picker); sharing still works. */
  | { kind: 'unavailable' };

/** `opened` covers sending and cancelling, which a share sheet does not tell apart. */
export type ShareResult = 'opened' | 'unavailable';

export type OpenFileResult = { kind: 'opened'; bytes: Uint8Array } | { kind: 'cancelled' | 'too-large' };

export interface FileExchange {
  /** Saves files of one type: on a phone JPEGs to the gallery, others to a picked directory. */
  saveFiles(files: readonly OutputFile[]): Promise<SaveResult>;
  shareFile(file: OutputFile): Promise<ShareResult>;
  shareText(text: string): Promise<ShareResult>;
  /** Lets the user choose a file. A file over `maxBytes` is refused before it is read. */
  openFile(maxBytes: number): Promise<OpenFileResult>;
  /** Deletes the temporary copies made for sharing and printing. */
  clearCache(): Promise<void>;
}

export interface Printer {
  /** Loads the code and fonts that `createPdf` needs, where there are any. Never rejects. */
  preparePdf?(designId: string): Promise<void>;
  createPdf(sheet: Sheet, input: SheetInput): Promise<Uint8Array>;
  /** Opens the system's print dialog. Cancelling resolves normally. */
  printPages(sheet: Sheet, input: SheetInput): Promise<void>;
}

export interface Device {
  /** The ISO 639-1 code of the device's first language. */
  getLanguageCode(): string | undefined;
  /** Tells a browser's screen reader which language the interface is in. */
  declareLanguage?(languageCode: string): void;
  /** Makes a browser's Back call `listener` instead. On a phone, a `Modal` receives Back itself. */
  interceptBack?(listener: () => void): Unsubscribe;
  /** Returns a random UUID. */
  createId(): string;
  /** Calls `listener` with the current state and on each change. `false` means certainly offline. */
  watchOnline(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Calls `listener` when the app goes to the background or the tab is hidden or closed. */
  onSuspend(listener: () => void): Unsubscribe;
  /** Tells whether a rejection from this host was caused by a full disk or quota. */
  isStorageFullError(error: unknown): boolean;
  readClipboard(): Promise<string>;
  writeClipboard(text: string): Promise<void>;
  openSettings(): Promise<void>;
  composeEmail(recipient: string | undefined, subject: string): Promise<ShareResult>;
}

/** Crash reports and traces. Without a DSN it sends nothing. It never throws errors of its own. */
export interface Monitor {
  startReporting(installId: string): void;
  reportError(error: unknown): void;
  /** `name` is a constant such as `export.pdf`, never user text. */
  traceTask<Result>(name: string, task: () => Promise<Result>): Promise<Result>;
}

export interface Host {
  records: RecordStore;
  journal: Journal;
  photos: PhotoStore;
  imagePicker: ImagePicker;
  files: FileExchange;
  printer: Printer;
  SheetFrame: ComponentType<SheetFrameProps>;
  device: Device;
  monitor: Monitor;
  /** `null` when the build has no studio address. */
  studio: StudioApi | null;
  feedbackEmail: string | undefined;
}
