import { EventEmitter } from 'node:events';
import type { FilePrintOptions } from 'expo-print';
import { type AppStateStatus, Platform } from 'react-native';
import { FakeDisk } from './FakeDisk';

const IOS_CONTAINERS_URI = 'file:///var/mobile/Containers/Data/Application';

export const ANDROID_EXTERNAL_APP_URI = 'file:///storage/emulated/0/Android/data/app.buddhistbiodata.maker';
/** Where the picture that the user picks is stored. */
export const GALLERY_ORIGINAL_URI = 'file:///storage/emulated/0/DCIM/Camera/original.jpg';
/** Where the document that the user opens is stored. */
export const USER_DOCUMENT_URI = 'content://com.android.providers.downloads.documents/document/7';
export const PICKED_DIRECTORY_URI =
  Platform.OS === 'ios'
    ? 'file:///private/var/mobile/Containers/Shared/AppGroup/files/Documents'
    : 'content://com.android.externalstorage.documents/tree/primary%3ADocuments/document/primary%3ADocuments';

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

class FakePhone {
  disk = new FakeDisk();
  asyncStorage = new Map<string, string>();
  containerUri =
    Platform.OS === 'ios' ? `${IOS_CONTAINERS_URI}/first` : 'file:///data/user/0/app.buddhistbiodata.maker';
  androidApiLevel = 34;
  languageCode = 'mr';
  clipboard = '';
  hasMailApp = true;
  /** Setting this sends no event; `setInternetReachable` does. */
  isInternetReachable: boolean | undefined = true;
  /** The system's print engine. The default renders nothing: a PDF header, then the HTML. */
  renderPdf = async ({ html }: FilePrintOptions): Promise<Uint8Array> => Buffer.from(`%PDF-1.4\n${html}`);

  // How the user, or the system, answers each dialog. `hang` never settles.
  permissionAnswer: 'grant' | 'deny' = 'grant';
  picturePickerAnswer: Uint8Array | 'cancel' | 'hang' = 'cancel';
  cropperAnswer: 'confirm' | 'cancel' | 'hang' = 'confirm';
  filePickerAnswer: Uint8Array | 'cancel' = 'cancel';
  directoryPickerAnswer: 'pick' | 'cancel' | 'fail' = 'pick';
  isPickedDirectoryWritable = true;
  printToFileAnswer: 'succeed' | 'fail' | 'hang' = 'succeed';
  printDialogAnswer: 'print' | 'cancel' = 'print';
  /** The share sheet stays open until this resolves. */
  shareSheetDismissal = Promise.resolve();

  // What the app did.
  permissionRequestCount = 0;
  directoryPickerCount = 0;
  galleryFiles: NamedFile[] = [];
  sharedFiles: (NamedFile & { mimeType?: string; UTI?: string })[] = [];
  sharedTexts: string[] = [];
  composedEmails: { recipients?: string[]; subject?: string }[] = [];
  printToFileCalls: FilePrintOptions[] = [];
  printedFiles: NamedFile[] = [];
  settingsOpenCount = 0;

  private events = new EventEmitter();

  reset(): void {
    Object.assign(this, new FakePhone());
  }

  addListener<Payload>(eventName: string, listener: (payload: Payload) => void) {
    this.events.on(eventName, listener);
    return { remove: () => void this.events.off(eventName, listener) };
  }

  setAppState(state: AppStateStatus): void {
    this.events.emit('appState.change', state);
  }

  setInternetReachable(isInternetReachable: boolean | undefined): void {
    this.isInternetReachable = isInternetReachable;
    this.events.emit('network', { isInternetReachable });
  }

  /** Shows the permission dialog, and tells whether the user granted it. */
  requestPermission(): boolean {
    this.permissionRequestCount += 1;
    return this.permissionAnswer === 'grant';
  }

  /** Moves the app's directories with their files, as iOS does on an update. */
  moveContainer(): void {
    const newUri = `${this.containerUri}-moved`;
    this.disk.move(this.containerUri, newUri);
    this.containerUri = newUri;
  }

  /** Lists the URIs of the app's files outside its documents directory. */
  listTemporaryFiles(): string[] {
    const directoryUris = [
      `${this.containerUri}/cache`,
      `${this.containerUri}/tmp`,
      ANDROID_EXTERNAL_APP_URI,
    ];
    return directoryUris.flatMap((uri) => this.disk.listFiles(uri));
  }

  listPickedDirectoryFiles(): NamedFile[] {
    return this.disk.listFiles(PICKED_DIRECTORY_URI).map((uri) => this.readNamedFile(uri));
  }

  readNamedFile(uri: string): NamedFile {
    return { name: getBaseName(uri), bytes: this.disk.read(uri) };
  }
}

/** The state behind every fake. Tests set its answers and read its logs. It is reset before each test. */
export const fakePhone = new FakePhone();

export function getBaseName(uri: string): string {
  return decodeURIComponent(uri).split('/').filter(Boolean).at(-1) ?? '';
}
