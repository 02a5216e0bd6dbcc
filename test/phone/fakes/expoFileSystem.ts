// Follows expo-file-system 57.0.7.
import { Platform } from 'react-native';
import { fakePhone, getBaseName, PICKED_DIRECTORY_URI, USER_DOCUMENT_URI } from './fakePhone';
import { createCodedError } from './nativeResults';

function joinUri(base: string | Directory, segments: string[]): string {
  const baseUri = typeof base === 'string' ? base : base.uri;
  const encodedSegments = segments.flatMap((segment) => segment.split('/')).map(encodeURIComponent);
  return [baseUri.replace(/\/$/, ''), ...encodedSegments].join('/');
}

abstract class Entry {
  constructor(public uri: string) {}

  get name(): string {
    return getBaseName(this.uri);
  }

  delete(): void {
    fakePhone.disk.delete(this.uri);
  }
}

export class File extends Entry {
  constructor(base: string | Directory, ...segments: string[]) {
    super(joinUri(base, segments));
  }

  /** iOS returns a copy of the user's file, and Android the file itself. */
  static async pickFileAsync() {
    const answer = fakePhone.filePickerAnswer;
    if (answer === 'cancel') return { result: null, canceled: true };
    fakePhone.disk.write(USER_DOCUMENT_URI, answer);
    if (Platform.OS === 'android') return { result: new File(USER_DOCUMENT_URI), canceled: false };
    const copy = new File(fakePhone.containerUri, 'tmp/Inbox/document');
    fakePhone.disk.write(copy.uri, answer);
    return { result: copy, canceled: false };
  }

  get exists(): boolean {
    return fakePhone.disk.isFile(this.uri);
  }

  get size(): number {
    return fakePhone.disk.read(this.uri).byteLength;
  }

  get parentDirectory(): Directory {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  async bytes(): Promise<Uint8Array> {
    return fakePhone.disk.read(this.uri);
  }

  textSync(): string {
    return Buffer.from(fakePhone.disk.read(this.uri)).toString();
  }

  /** Truncates first, so a failure leaves a partial file. */
  write(content: string | Uint8Array): void {
    if (!this.parentDirectory.exists) throw new Error('No such file or directory');
    fakePhone.disk.write(this.uri, typeof content === 'string' ? Buffer.from(content) : content);
  }

  moveSync(destination: File, { overwrite = false } = {}): void {
    if (!destination.parentDirectory.exists) throw new Error('The destination path does not exist');
    if (destination.exists && !overwrite) throw new Error('Destination already exists');
    fakePhone.disk.move(this.uri, destination.uri);
    this.uri = destination.uri;
  }
}

export class Directory extends Entry {
  constructor(base: string | Directory, ...segments: string[]) {
    super(`${joinUri(base, segments)}/`);
  }

  static async pickDirectoryAsync(): Promise<Directory> {
    fakePhone.directoryPickerCount += 1;
    if (fakePhone.directoryPickerAnswer === 'cancel')
      throw Platform.OS === 'ios'
        ? createCodedError('ERR_FILE_PICKING_CANCELLED', 'File picking was cancelled by the user')
        : createCodedError('ERR_PICKER_CANCELLED', 'The file picker was cancelled by the user');
    if (fakePhone.directoryPickerAnswer === 'fail')
      throw createCodedError('ERR_UNEXPECTED', 'No Activity found to handle Intent OPEN_DOCUMENT_TREE');
    fakePhone.disk.createDirectory(PICKED_DIRECTORY_URI);
    return new Directory(PICKED_DIRECTORY_URI);
  }

  get exists(): boolean {
    return fakePhone.disk.isDirectory(this.uri);
  }

  create({ idempotent = false } = {}): void {
    if (this.exists && !idempotent) throw new Error('Unable to create file or directory: it already exists');
    fakePhone.disk.createDirectory(this.uri);
  }

  list(): File[] {
    if (!this.exists) throw new Error(`The folder ${this.name} does not exist`);
    return fakePhone.disk.listFiles(this.uri).map((uri) => new File(uri));
  }

  /** If `name` is taken, iOS throws and Android's document provider numbers it. */
  createFile(name: string): File {
    if (!fakePhone.isPickedDirectoryWritable)
      throw createCodedError('ERR_UNABLE_TO_CREATE', 'file could not be created');
    let file = new File(this, name);
    if (file.exists && Platform.OS === 'ios')
      throw createCodedError('ERR_FILE_ALREADY_EXISTS', `${file.uri} already exists`);
    for (let number = 1; file.exists; number += 1)
      file = new File(this, name.replace(/\.\w+$/, ` (${number})$&`));
    file.write('');
    return file;
  }
}

export const Paths = {
  get document(): Directory {
    return new Directory(fakePhone.containerUri, 'documents');
  },
  get cache(): Directory {
    return new Directory(fakePhone.containerUri, 'cache');
  },
  get availableDiskSpace(): number {
    return fakePhone.disk.freeBytes;
  },
};
