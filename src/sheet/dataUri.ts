import { toUint8Array } from 'js-base64';

/** Returns the bytes of a base64 `data:` URI. */
export function decodeDataUri(dataUri: string): Uint8Array<ArrayBuffer> {
  return toUint8Array(dataUri.slice(dataUri.indexOf(',') + 1)) as Uint8Array<ArrayBuffer>;
}
