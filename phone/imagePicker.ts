import { Platform } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import { PHOTO_HEIGHT_PX, PHOTO_WIDTH_PX } from '../src/biodata/limits';
import type { CropLabels, ImagePicker, PickResult } from '../src/host';
import { LIGHT_COLORS } from '../src/ui/colors';
import { assertFreeSpace } from './diskSpace';
import { getErrorCode } from './errorCode';
import { deleteIfExists } from './fileSystem';
import { consumePickerOutput } from './pickerOutput';
import { writeTemporaryFile } from './temporaryFiles';

/** iOS never shows a cropper that is opened while the picker is still closing. */
const IOS_DISMISSAL_DELAY_MS = 500;

async function pickImage(maxSidePx: number): Promise<PickResult> {
  assertFreeSpace();
  try {
    const { path } = await ImageCropPicker.openPicker({
      mediaType: 'photo',
      // Android subsamples while decoding, so a 48-megapixel photo is never in memory in full.
      compressImageMaxWidth: maxSidePx,
      compressImageMaxHeight: maxSidePx,
      // Below 1, so that `path` is always a copy. Otherwise Android 9 returns the user's own file.
      compressImageQuality: 0.95,
    });
    return { kind: 'picked', image: await consumePickerOutput(path) };
  } catch (error) {
    switch (getErrorCode(error)) {
      case 'E_PICKER_CANCELLED':
        return { kind: 'cancelled' };
      case 'E_NO_LIBRARY_PERMISSION':
        return { kind: 'denied' };
      case 'E_NO_IMAGE_DATA_FOUND':
        return { kind: 'not-an-image' };
      default:
        throw error;
    }
  }
}

async function cropImage(jpeg: Uint8Array, labels: CropLabels): Promise<Uint8Array | null> {
  assertFreeSpace(jpeg.byteLength);
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DELAY_MS));
  const source = writeTemporaryFile('crop', 'source.jpg', jpeg);
  try {
    const { path } = await ImageCropPicker.openCropper({
      path: source.uri,
      mediaType: 'photo',
      width: PHOTO_WIDTH_PX,
      height: PHOTO_HEIGHT_PX,
      // `consumePickerOutput` compresses the crop. The default on iOS is 0.8.
      compressImageQuality: 1,
      cropperToolbarTitle: labels.title,
      cropperChooseText: labels.done,
      cropperCancelText: labels.cancel,
      cropperToolbarColor: LIGHT_COLORS.appBar,
      cropperToolbarWidgetColor: LIGHT_COLORS.onAppBar,
      cropperActiveWidgetColor: LIGHT_COLORS.gold,
      cropperStatusBarLight: false,
    });
    return (await consumePickerOutput(path)).bytes;
  } catch (error) {
    if (getErrorCode(error) === 'E_PICKER_CANCELLED') return null;
    throw error;
  } finally {
    deleteIfExists(source);
  }
}

export const imagePicker: ImagePicker = { pickImage, cropImage };
