// Changes to the photo and the header picture. Each rejects on failure and leaves the old picture in place.
import type { Biodata, Photo } from '../biodata/model';
import { buildPhotoUri } from '../biodata/photoUris';
import type { JpegImage } from '../host';
import { saveBiodata } from './saving';
import type { PhotoFiles } from './storage/repository';
import { abortStudioJob } from './studioSlice';
import type { AppThunk } from './types';

function changePictures(
  id: string,
  getChanges: (biodata: Biodata) => Partial<Biodata>,
  newFiles?: PhotoFiles,
): AppThunk {
  return saveBiodata(id, {
    apply: (biodata) => ({ ...biodata, ...getChanges(biodata), updatedAt: new Date().toISOString() }),
    newFiles,
  });
}

/** Applies `changes` only if the stored photo is still the one with `croppedUri`. */
export function updatePhoto(
  id: string,
  croppedUri: string,
  changes: Partial<Photo>,
  newFiles?: PhotoFiles,
): AppThunk {
  return changePictures(
    id,
    ({ photo }) => (photo?.croppedUri === croppedUri ? { photo: { ...photo, ...changes } } : {}),
    newFiles,
  );
}

export function replacePhoto(id: string, original: Uint8Array, cropped: Uint8Array): AppThunk {
  return (dispatch, _getState, { device }) => {
    dispatch(abortStudioJob(id));
    const originalUri = buildPhotoUri(id, device.createId());
    const croppedUri = buildPhotoUri(id, device.createId());
    const photo = { originalUri, croppedUri, studioUri: null, useStudio: false, studioJob: null };
    const newFiles = new Map([
      [originalUri, original],
      [croppedUri, cropped],
    ]);
    return dispatch(changePictures(id, () => ({ photo }), newFiles));
  };
}

export function removePhoto(id: string): AppThunk {
  return (dispatch) => {
    dispatch(abortStudioJob(id));
    return dispatch(changePictures(id, () => ({ photo: null })));
  };
}

export function replaceHeaderImage(id: string, { bytes, width, height }: JpegImage): AppThunk {
  return (dispatch, _getState, { device }) => {
    const uri = buildPhotoUri(id, device.createId());
    const customHeaderImage = { uri, aspectRatio: width / height };
    return dispatch(
      changePictures(id, () => ({ headerImageId: 'custom', customHeaderImage }), new Map([[uri, bytes]])),
    );
  };
}
