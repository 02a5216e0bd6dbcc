import type { Biodata, Photo } from './model';

export const PHOTO_URI_PATTERN = /^[A-Za-z0-9-]+_[A-Za-z0-9-]+\.jpg$/;

/** A photo's file name starts with its biodata's id, so its owner is known even if the record is unreadable. */
export function buildPhotoUri(biodataId: string, photoId: string): string {
  return `${biodataId}_${photoId}.jpg`;
}

export function getPhotoOwnerId(uri: string): string {
  return uri.split('_')[0] ?? '';
}

export function getActivePhotoUri(photo: Photo | null): string | null {
  if (!photo) return null;
  return photo.useStudio && photo.studioUri ? photo.studioUri : photo.croppedUri;
}

/** Lists every file that `biodata` refers to. */
export function listPhotoUris({ photo, customHeaderImage }: Biodata): string[] {
  const uris = [photo?.originalUri, photo?.croppedUri, photo?.studioUri, customHeaderImage?.uri];
  return uris.filter((uri) => typeof uri === 'string');
}

/** Returns `biodata` with each file reference replaced by `mapUri(uri)`. */
export function mapPhotoUris(biodata: Biodata, mapUri: (uri: string) => string): Biodata {
  const { photo, customHeaderImage } = biodata;
  return {
    ...biodata,
    photo: photo && {
      ...photo,
      originalUri: mapUri(photo.originalUri),
      croppedUri: mapUri(photo.croppedUri),
      studioUri: photo.studioUri && mapUri(photo.studioUri),
    },
    customHeaderImage: customHeaderImage && { ...customHeaderImage, uri: mapUri(customHeaderImage.uri) },
  };
}
