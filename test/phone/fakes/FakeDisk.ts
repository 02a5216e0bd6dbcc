import { Platform } from 'react-native';

function normalizeUri(uri: string): string {
  return uri.replace(/\/$/, '');
}

function isWithin(uri: string, ancestorUri: string): boolean {
  return `${uri}/`.startsWith(`${normalizeUri(ancestorUri)}/`);
}

/** Files and directories in memory, by percent-encoded URI. */
export class FakeDisk {
  /** Writes do not reduce it. A larger write stores this many bytes and throws. */
  freeBytes = 1024 * 1024 * 1024;
  private entries = new Map<string, Uint8Array | 'directory'>();

  isFile(uri: string): boolean {
    return this.entries.get(uri) instanceof Uint8Array;
  }

  isDirectory(uri: string): boolean {
    return !this.isFile(normalizeUri(uri)) && this.listEntries(uri).length > 0;
  }

  /** Lists the files at any depth under `directoryUri`. */
  listFiles(directoryUri: string): string[] {
    return this.listEntries(directoryUri).filter((uri) => this.isFile(uri));
  }

  createDirectory(uri: string): void {
    this.entries.set(normalizeUri(uri), 'directory');
  }

  read(uri: string): Uint8Array {
    const entry = this.entries.get(uri);
    if (!(entry instanceof Uint8Array)) throw new Error(`${uri}: open failed: ENOENT`);
    return entry.slice();
  }

  write(uri: string, bytes: Uint8Array): void {
    this.entries.set(uri, new Uint8Array(bytes.subarray(0, this.freeBytes)));
    if (bytes.byteLength <= this.freeBytes) return;
    // iOS localizes the message.
    throw new Error(
      Platform.OS === 'ios' ? 'पर्याप्त स्थान नहीं है।' : 'write failed: ENOSPC (No space left on device)',
    );
  }

  delete(uri: string): void {
    const entryUris = this.listEntries(uri);
    if (entryUris.length === 0) throw new Error(`Unable to delete: uri '${uri}' does not exist`);
    entryUris.forEach((entryUri) => this.entries.delete(entryUri));
  }

  move(sourceUri: string, destinationUri: string): void {
    for (const [uri, entry] of [...this.entries].filter(([uri]) => isWithin(uri, sourceUri))) {
      this.entries.delete(uri);
      this.entries.set(destinationUri + uri.slice(sourceUri.length), entry);
    }
  }

  private listEntries(ancestorUri: string): string[] {
    return [...this.entries.keys()].filter((uri) => isWithin(uri, ancestorUri));
  }
}
