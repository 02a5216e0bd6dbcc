import { fromUint8Array } from 'js-base64';
import type { PhotoStore } from '../host';

export type PhotoReader = Pick<PhotoStore, 'read'>;

/** Resolves to the stored JPEG as a `data:` URI, or `null` if its file is missing. */
export async function readDataUri(photos: PhotoReader, uri: string): Promise<string | null> {
  const jpeg = await photos.read(uri);
  return jpeg && `data:image/jpeg;base64,${fromUint8Array(jpeg)}`;
}
