import type { BiodataDocument, Emblem } from '../biodata/document';
import { PHOTO_HEIGHT_PX, PHOTO_WIDTH_PX } from '../biodata/limits';
import { PORTRAIT_DATA_URIS } from '../designs/generated/portraits';
import type { Picture, SheetContent } from '../sheet/content';
import { readDataUri, type PhotoReader } from './dataUri';

export type Pictures = Pick<SheetContent, 'emblems' | 'photo'>;
export type PictureReferences = Pick<BiodataDocument, 'emblems' | 'photoUri'>;

async function loadStoredPicture(
  photos: PhotoReader,
  uri: string,
  aspectRatio: number,
): Promise<Picture | null> {
  const dataUri = await readDataUri(photos, uri);
  return dataUri === null ? null : { id: uri, dataUri, aspectRatio, shape: 'rectangle' };
}

async function loadEmblem(photos: PhotoReader, emblem: Emblem): Promise<Picture | null> {
  if (emblem.kind === 'custom') return loadStoredPicture(photos, emblem.uri, emblem.aspectRatio);
  return { id: emblem.id, dataUri: PORTRAIT_DATA_URIS[emblem.id], aspectRatio: 1, shape: 'disc' };
}

/** A picture whose file is missing is left out. */
export async function loadPictures(
  { emblems, photoUri }: PictureReferences,
  photos: PhotoReader,
): Promise<Pictures> {
  const [photo, ...emblemPictures] = await Promise.all([
    photoUri === null ? null : loadStoredPicture(photos, photoUri, PHOTO_WIDTH_PX / PHOTO_HEIGHT_PX),
    ...emblems.map((emblem) => loadEmblem(photos, emblem)),
  ]);
  return { photo, emblems: emblemPictures.filter((picture) => picture !== null) };
}

export function toSheetContent(
  { language, headerLine, title, name, sections }: BiodataDocument,
  pictures: Pictures,
): SheetContent {
  return { language, headerLine, title, name, sections, ...pictures };
}
