import type { Biodata, Photo } from '../../biodata/model';
import { buildPhotoUri, listPhotoUris, mapPhotoUris } from '../../biodata/photoUris';
import type { PhotoStore } from '../../host';
import type { PhotoFiles } from './repository';

/** A biodata with every file that it refers to: the unit that is duplicated, backed up and restored. */
export interface BiodataBundle {
  biodata: Biodata;
  files: PhotoFiles;
}

function keepAvailableFiles(photo: Photo | null, files: PhotoFiles): Photo | null {
  if (!photo || !files.has(photo.croppedUri)) return null;
  const hasStudioFile = photo.studioUri !== null && files.has(photo.studioUri);
  return {
    originalUri: files.has(photo.originalUri) ? photo.originalUri : photo.croppedUri,
    croppedUri: photo.croppedUri,
    studioUri: hasStudioFile ? photo.studioUri : null,
    useStudio: hasStudioFile && photo.useStudio,
    studioJob: null,
  };
}

/** Drops the studio job, which belongs to this device, and references to missing files. */
export async function readBundle(photos: PhotoStore, biodata: Biodata): Promise<BiodataBundle> {
  const files = new Map<string, Uint8Array>();
  for (const uri of listPhotoUris(biodata)) {
    const jpeg = await photos.read(uri);
    if (jpeg) files.set(uri, jpeg);
  }
  const { photo, customHeaderImage } = biodata;
  return {
    biodata: {
      ...biodata,
      photo: keepAvailableFiles(photo, files),
      customHeaderImage: customHeaderImage && files.has(customHeaderImage.uri) ? customHeaderImage : null,
    },
    files,
  };
}

/** Returns `bundle` under `id`, with its files renamed so that it shares none with another biodata. */
export function reassignBundle(bundle: BiodataBundle, id: string, createId: () => string): BiodataBundle {
  const newUris = new Map<string, string>();
  const files = new Map<string, Uint8Array>();
  for (const [uri, jpeg] of bundle.files) {
    const newUri = buildPhotoUri(id, createId());
    newUris.set(uri, newUri);
    files.set(newUri, jpeg);
  }
  return { biodata: mapPhotoUris({ ...bundle.biodata, id }, (uri) => newUris.get(uri) ?? uri), files };
}
